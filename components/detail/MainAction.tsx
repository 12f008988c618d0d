import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { Banner, Button, FailureBanner, useAttempt } from '@/components/ui';
import { assignmentOf } from '@/domain/access';
import type { Audit } from '@/domain/schemas/audit';
import { startWindowOf } from '@/domain/status';
import { describeDate } from '@/domain/wording';
import { useSignedIn, useToday } from '@/hooks/useSession';
import { useWork } from '@/hooks/useWork';
import type { NextAction } from './nextAction';
import { RejectDialog } from './reasonDialogs';

function Respond({ audit }: { audit: Audit }) {
  const { user } = useSignedIn();
  const work = useWork();
  const { failure, attempt } = useAttempt();
  const [isRejecting, setRejecting] = useState(false);
  const hasRejected = assignmentOf(audit, user.id)?.response === 'rejected';
  const accept = attempt(() => work.respondToAssignment(audit.id, { response: 'accepted' }));
  return (
    <>
      <FailureBanner message={failure} />
      {hasRejected ? (
        <Button variant="secondary" label="Accept after all" onPress={accept} />
      ) : (
        <View className="flex-row flex-wrap gap-2">
          <Button variant="secondary" label="Reject" className="grow" onPress={() => setRejecting(true)} />
          <Button label="Accept" icon="checkmark" className="grow" onPress={accept} />
        </View>
      )}
      {isRejecting && <RejectDialog audit={audit} onClose={() => setRejecting(false)} />}
    </>
  );
}

function whyNotToday(audit: Audit, today: string): string | undefined {
  const { opens, closes } = startWindowOf(audit);
  if (today < opens) return `You can start from ${describeDate(opens)}.`;
  if (today > closes) return `The last day to start was ${describeDate(closes)}. Request a reschedule.`;
}

function Start({ audit }: { audit: Audit }) {
  const work = useWork();
  const { failure, attempt } = useAttempt();
  const obstacle = whyNotToday(audit, useToday());
  const start = attempt(async () => {
    await work.startAudit(audit.id);
    router.push(`/audit/${audit.id}/run`);
  });
  return (
    <>
      {obstacle !== undefined && <Banner icon="calendar-outline" message={obstacle} />}
      <FailureBanner message={failure} />
      <Button label="Start" icon="play-outline" disabled={obstacle !== undefined} onPress={start} />
    </>
  );
}

export function MainAction({ audit, action }: { audit: Audit; action: NextAction }) {
  switch (action) {
    case 'respond':
      return <Respond audit={audit} />;
    case 'start':
      return <Start audit={audit} />;
    case 'continue':
      return (
        <Button label="Continue" icon="play-outline" onPress={() => router.push(`/audit/${audit.id}/run`)} />
      );
    case 'wait':
      return <Banner icon="people-outline" message="The sections still open belong to other auditors." />;
    case 'submit':
      return <Button label="Submit audit" onPress={() => router.push(`/audit/${audit.id}/submit`)} />;
    case 'review':
      return <Button label="Review" onPress={() => router.push(`/review/${audit.id}`)} />;
    case 'report':
      return <Button label="Open report" onPress={() => router.push(`/report/${audit.id}`)} />;
  }
}
