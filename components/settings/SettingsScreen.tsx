import { nativeApplicationVersion } from 'expo-application';
import Constants from 'expo-constants';
import { router } from 'expo-router';
import { useState } from 'react';
import { describeMoment } from '@/components/shell/moment';
import { Banner, Card, Divider, IconRow, Screen, SectionHeading, Text, ValueRow } from '@/components/ui';
import { counted, roleLabels } from '@/domain/wording';
import { useSignedIn } from '@/hooks/useSession';
import { useLink, useQueue, useSyncNow } from '@/hooks/useSync';
import { ConnectionCheck } from './ConnectionCheck';
import { PasswordDialog } from './PasswordDialog';
import { SignOutButton } from './SignOutButton';
import { StorageWarning } from './StorageWarning';

// A browser has no native version.
const version = nativeApplicationVersion ?? Constants.expoConfig?.version;

function SyncRows() {
  const { lastSyncAt } = useLink();
  const { total, failed } = useQueue();
  const syncNow = useSyncNow();
  const waiting = total === 0 ? 'Everything has been sent' : counted(total, 'item');
  return (
    <>
      <IconRow
        icon="sync-outline"
        title="Sync now"
        detail={lastSyncAt === null ? 'Not synced yet' : `Last synced ${describeMoment(lastSyncAt)}`}
        onPress={syncNow}
      />
      <Divider />
      <IconRow
        icon="cloud-upload-outline"
        title="Pending uploads"
        tone={failed > 0 ? 'danger' : total > 0 ? 'warning' : 'info'}
        detail={failed > 0 ? `${waiting}, ${failed} failed` : waiting}
        onPress={() => router.push('/pending-uploads')}
      />
    </>
  );
}

export function SettingsScreen() {
  const { user, profile } = useSignedIn();
  const [dialog, setDialog] = useState<'password' | 'connection'>();
  const [hasNewPassword, setHasNewPassword] = useState(false);
  const close = () => setDialog(undefined);

  return (
    <Screen>
      <StorageWarning />
      <Card>
        <Text variant="heading" color="primary">
          {user.displayName}
        </Text>
        <ValueRow label="Username" value={user.username} />
        <ValueRow label="Role" value={roleLabels[user.role]} />
        <ValueRow label="Organisation" value={profile.orgName} />
      </Card>

      <SectionHeading title="Sync" />
      <Card flush>
        <SyncRows />
        <Divider />
        <IconRow
          icon="pulse-outline"
          title="Check the connection"
          detail={profile.baseUrl}
          onPress={() => setDialog('connection')}
        />
      </Card>

      <SectionHeading title="Account" />
      <Card flush>
        <IconRow icon="lock-closed-outline" title="Change password" onPress={() => setDialog('password')} />
      </Card>
      {hasNewPassword && <Banner tone="success" message="Your password has been changed." />}
      <SignOutButton />
      <Text variant="caption" color="muted" className="text-center">
        Internal Audit {version}
      </Text>

      {dialog === 'password' && <PasswordDialog onChanged={() => setHasNewPassword(true)} onClose={close} />}
      {dialog === 'connection' && <ConnectionCheck onClose={close} />}
    </Screen>
  );
}
