import { router } from 'expo-router';
import { issueRow } from '@/components/issues/IssueCard';
import { CardList } from '@/components/shell/CardList';
import { describeChecklist, resultTone } from '@/components/report/result';
import { headed, mixedRows, type Row } from '@/components/shell/mixedRows';
import { Card, Chip, EmptyState, QueryState, Screen, Text } from '@/components/ui';
import { needsReassignment, nextStepOf } from '@/domain/status';
import { auditStatusLabels, describeScore } from '@/domain/wording';
import { useAuditsAwaitingReview, useIssues, useUpcomingAudits } from '@/hooks/useLists';
import type { AuditListing } from '@/services/work/views';
import { stepTitle } from './Workflow';

function WaitingAudit({ audit, unitName }: AuditListing) {
  const step = nextStepOf(audit);
  const scheduleNeed = needsReassignment(audit) ? 'Needs reassignment' : auditStatusLabels[audit.status];
  return (
    <Card
      stripe={step ? resultTone(audit) : 'warning'}
      onPress={() => router.push(step ? `/review/${audit.id}` : `/audit/${audit.id}`)}
    >
      <Text variant="strong">{unitName}</Text>
      <Text variant="small" color="muted">
        {describeChecklist({ audit })}
      </Text>
      {step !== undefined && <Text variant="label">{describeScore(audit)}</Text>}
      <Chip
        label={step ? `Waiting for: ${stepTitle(step)}` : scheduleNeed}
        tone={step ? 'info' : 'warning'}
      />
    </Card>
  );
}

const auditRow = (listing: AuditListing): Row => ({
  key: listing.audit.id,
  kind: 'audit',
  draw: () => <WaitingAudit {...listing} />,
});

const needsScheduling = ({ audit }: AuditListing) =>
  audit.status === 'reschedule_requested' || needsReassignment(audit);

/** Everything that waits for a lead's decision. */
export function ReviewQueue() {
  const awaiting = useAuditsAwaitingReview();
  const { data: upcoming = [] } = useUpcomingAudits();
  const { data: complied = [] } = useIssues(['complied']);
  return (
    <Screen scroll={false} className="pt-1">
      <QueryState query={awaiting}>
        {(listings) => (
          <CardList
            {...mixedRows}
            items={[
              ...headed('Audits to review', listings.filter(({ audit }) => nextStepOf(audit)).map(auditRow)),
              ...headed('Schedules to settle', upcoming.filter(needsScheduling).map(auditRow)),
              ...headed('Issues to close', complied.map(issueRow)),
            ]}
            empty={
              <EmptyState
                icon="checkmark-done-outline"
                title="Nothing awaits you"
                message="Submitted audits, schedule requests and complied issues appear here."
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
