import { router } from 'expo-router';
import { useState } from 'react';
import { Banner, Button, SectionHeading, type IconName } from '@/components/ui';
import { assignmentOf, manages } from '@/domain/access';
import type { Audit } from '@/domain/schemas/audit';
import { allSectionsSubmitted, canCallOff, isPast } from '@/domain/status';
import { useSignedIn } from '@/hooks/useSession';
import { useIsOffline } from '@/hooks/useSync';
import { CallOffDialog, RejectDialog } from './reasonDialogs';
import { ReassignDialog } from './ReassignDialog';
import { RescheduleDialog } from './RescheduleDialog';

const dialogs = {
  reschedule: RescheduleDialog,
  reassign: ReassignDialog,
  callOff: CallOffDialog,
  reject: RejectDialog,
};

export function ScheduleActions({ audit }: { audit: Audit }) {
  const { user } = useSignedIn();
  const isOffline = useIsOffline();
  const [opened, setOpened] = useState<keyof typeof dialogs>();
  if (isPast(audit) || allSectionsSubmitted(audit)) return null;

  const mine = assignmentOf(audit, user.id);
  const isManager = manages(user.role);
  const hasAsked = audit.rescheduleRequests.some(
    ({ byUserId, status }) => byUserId === user.id && status === 'open',
  );
  const openEditor = () => router.push(`/schedule/${audit.id}`);
  const online = (label: string, icon: IconName, onPress: () => void) => (
    <Button variant="secondary" label={label} icon={icon} disabled={isOffline} onPress={onPress} />
  );
  const OpenDialog = opened && dialogs[opened];

  return (
    <>
      <SectionHeading title="Schedule" />
      {isOffline && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message="Changing the schedule needs a connection."
        />
      )}
      {mine && (
        <Button
          variant="secondary"
          label="Request reschedule"
          icon="calendar-outline"
          disabled={isOffline || hasAsked}
          onPress={() => setOpened('reschedule')}
        />
      )}
      {isManager && online('Edit schedule', 'create-outline', openEditor)}
      {isManager && online('Add co-auditor', 'person-add-outline', openEditor)}
      {isManager && online('Reassign', 'swap-horizontal-outline', () => setOpened('reassign'))}
      {mine?.response === 'accepted' && (
        <Button variant="quiet" label="Reject" onPress={() => setOpened('reject')} />
      )}
      {isManager && canCallOff(audit) && (
        <Button variant="danger" label="Call off" disabled={isOffline} onPress={() => setOpened('callOff')} />
      )}
      {OpenDialog && <OpenDialog audit={audit} onClose={() => setOpened(undefined)} />}
    </>
  );
}
