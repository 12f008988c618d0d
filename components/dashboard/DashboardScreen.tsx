import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { View } from 'react-native';
import { CardList } from '@/components/shell/CardList';
import {
  Banner,
  Card,
  EmptyState,
  Icon,
  QueryState,
  Screen,
  SectionHeading,
  Text,
  type Foreground,
  type IconName,
} from '@/components/ui';
import type { Dashboard } from '@/domain/schemas/dashboard';
import { describeMoment } from '@/components/shell/moment';
import { useDashboard } from '@/hooks/dashboard/useDashboard';
import { useIsOffline } from '@/hooks/useSync';
import { RiskChart } from './RiskChart';
import { UnitCard } from './UnitCard';

function Count({
  icon,
  label,
  count,
  color,
}: {
  icon: IconName;
  label: string;
  count: number;
  color: Foreground;
}) {
  return (
    <Card
      accessible
      role="group"
      aria-label={`${label}: ${count}`}
      className="grow basis-[9rem] items-center"
    >
      <Icon name={icon} size={32} color={color} />
      <Text variant="title">{count.toLocaleString('en')}</Text>
      <Text variant="label" color="muted" className="text-center">
        {label}
      </Text>
    </Card>
  );
}

function Overview({ month, completedThisMonth, overdueIssues, openIssuesByRisk }: Dashboard) {
  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <Count
          icon="checkmark-done-outline"
          color="primary"
          label={`Audits completed in ${format(parseISO(month), 'MMMM')}`}
          count={completedThisMonth}
        />
        <Count
          icon="alarm-outline"
          color={overdueIssues > 0 ? 'danger' : 'primary'}
          label="Overdue issues"
          count={overdueIssues}
        />
      </View>
      <SectionHeading title="Open issues by risk" />
      <Card>
        <RiskChart counts={openIssuesByRisk} />
      </Card>
      <SectionHeading title="Average score by unit" />
    </>
  );
}

export function DashboardScreen() {
  const query = useDashboard();
  const isStale = useIsOffline() || query.error !== undefined;
  return (
    <Screen scroll={false}>
      <QueryState query={query}>
        {(dashboard) => (
          <CardList
            items={dashboard.units}
            keyOf={(unit) => unit.unitId}
            cardOf={(unit) => <UnitCard {...unit} />}
            header={
              <>
                {isStale ? (
                  <Banner
                    tone="warning"
                    icon="time-outline"
                    message={`Not up to date. These figures are from ${describeMoment(dashboard.generatedAt)}.`}
                  />
                ) : (
                  <Text
                    variant="small"
                    color="muted"
                  >{`Updated ${describeMoment(dashboard.generatedAt)}`}</Text>
                )}
                <Overview {...dashboard} />
              </>
            }
            empty={
              <EmptyState
                icon="business-outline"
                title="No units yet"
                message="An admin adds them under Units."
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
