import { View } from 'react-native';
import { Banner, Button, Card, FailureBanner, Text, useAttempt } from '@/components/ui';
import { manages } from '@/domain/access';
import type { Audit, RescheduleRequest } from '@/domain/schemas/audit';
import { isPast } from '@/domain/status';
import { describeDates } from '@/domain/wording';
import { useDecideReschedule } from '@/hooks/detail/mutations';
import { usePersonName } from '@/hooks/useNames';
import { useSignedIn } from '@/hooks/useSession';
import { useIsOffline } from '@/hooks/useSync';

function Decision({ request: { auditId, id } }: { request: RescheduleRequest }) {
  const isOffline = useIsOffline();
  const decide = useDecideReschedule();
  const { failure, attempt } = useAttempt();
  return (
    <>
      {isOffline && <Banner tone="warning" message="Deciding needs a connection." />}
      <FailureBanner message={failure} />
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          label="Decline"
          className="grow"
          disabled={isOffline}
          onPress={attempt(() => decide({ auditId, id, decision: 'declined' }))}
        />
        <Button
          label="Approve"
          className="grow"
          disabled={isOffline}
          onPress={attempt(() => decide({ auditId, id, decision: 'approved' }))}
        />
      </View>
    </>
  );
}

/** The open requests, and the latest one if it was declined. An approved one shows in the dates. */
export function RescheduleRequests({ audit }: { audit: Audit }) {
  const { user } = useSignedIn();
  const nameOf = usePersonName();
  if (isPast(audit)) return null;
  const latest = audit.rescheduleRequests.at(-1);
  const wishOf = (request: RescheduleRequest) =>
    `${nameOf(request.byUserId)} asked to move this audit to ${describeDates(request.proposedStart, request.proposedEnd)}.`;

  return (
    <>
      {audit.rescheduleRequests
        .filter((request) => request.status === 'open')
        .map((request) => (
          <Card key={request.id} stripe="warning">
            <Text variant="strong">{wishOf(request)}</Text>
            <Text color="muted">“{request.reason}”</Text>
            {manages(user.role) ? (
              <Decision request={request} />
            ) : (
              <Text variant="small" color="muted">
                Waiting for a lead to decide.
              </Text>
            )}
          </Card>
        ))}
      {latest?.status === 'declined' && audit.startedAt === null && (
        <Banner tone="neutral" message={`${wishOf(latest)} The request was declined.`} />
      )}
    </>
  );
}
