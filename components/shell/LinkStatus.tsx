import { router } from 'expo-router';
import { Pressable, View } from 'react-native';
import { Icon, softFills, Text } from '@/components/ui';
import { counted } from '@/domain/wording';
import { useIsOffline, useLink, useQueue } from '@/hooks/useSync';

const states = {
  online: { label: 'Online', icon: 'cloud-done-outline', color: 'success' },
  sending: { label: 'Online', icon: 'cloud-upload-outline', color: 'info' },
  offline: { label: 'Offline', icon: 'cloud-offline-outline', color: 'warning' },
  stopped: { label: 'Not syncing', icon: 'alert-circle-outline', color: 'danger' },
} as const;

/** The connection's state and the count of pending uploads. It leads to their list. */
export function LinkStatus({ withCount }: { withCount: boolean }) {
  const { failure } = useLink();
  const isOffline = useIsOffline();
  const { total, failed } = useQueue();
  const { label, icon, color } =
    states[isOffline ? 'offline' : failure ? 'stopped' : total > 0 ? 'sending' : 'online'];
  const tone = failed > 0 ? 'danger' : 'warning';

  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${total > 0 ? counted(total, 'pending upload') : 'nothing pending'}`}
      onPress={() => router.navigate('/pending-uploads')}
      className="min-h-target min-w-target flex-row flex-wrap content-center items-center justify-center gap-x-1 rounded-full px-1 active:bg-shade"
    >
      <Icon name={icon} size={22} color={color} />
      {withCount && total > 0 && (
        <View className={`rounded-full px-1.5 py-0.5 ${softFills[tone]}`}>
          <Text variant="tag" color={tone}>
            {total > 99 ? '99+' : total}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
