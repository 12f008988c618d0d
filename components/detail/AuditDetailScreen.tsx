import { Banner, errorMessage, Loading, QueryState, Screen } from '@/components/ui';
import { useAudit } from '@/hooks/useAudit';
import { useSignedIn } from '@/hooks/useSession';
import { IssueRows } from './IssueRows';
import { MainAction } from './MainAction';
import { nextActionOf } from './nextAction';
import { Refusals } from './Refusals';
import { RescheduleRequests } from './RescheduleRequests';
import { ResultRows } from './ResultRows';
import { ScheduleActions } from './ScheduleActions';
import { SectionRows } from './SectionRows';
import { Summary } from './Summary';
import { TeamRows } from './TeamRows';

export function AuditDetailScreen({ auditId }: { auditId: string }) {
  const query = useAudit(auditId);
  const { user } = useSignedIn();
  return (
    <QueryState query={query}>
      {(view) => {
        const { audit, template } = view;
        const action = nextActionOf(view, user);
        return (
          <Screen footer={action && <MainAction audit={audit} action={action} />}>
            <Summary audit={audit} unit={view.unit} />
            <Refusals view={view} />
            <RescheduleRequests audit={audit} />
            <ResultRows view={view} />
            {template ? (
              <SectionRows view={view} template={template} />
            ) : query.error ? (
              <Banner
                tone="warning"
                message={`The checklist is not on this device. ${errorMessage(query.error)}`}
                action={{ label: 'Try again', onPress: query.refetch }}
              />
            ) : (
              <Loading label="Loading the checklist…" />
            )}
            <TeamRows audit={audit} />
            <IssueRows issues={view.issues} />
            <ScheduleActions audit={audit} />
          </Screen>
        );
      }}
    </QueryState>
  );
}
