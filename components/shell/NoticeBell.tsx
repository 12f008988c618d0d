import { router } from 'expo-router';
import { View } from 'react-native';
import { IconButton, Text } from '@/components/ui';
import { useNotices } from '@/hooks/useLists';

export function NoticeBell() {
  const unread = useNotices().data?.length ?? 0;
  return (
    <View className="self-start">
      <IconButton
        icon="notifications-outline"
        label={`Notices, ${unread} unread`}
        onPress={() => router.navigate('/notices')}
      />
      {unread > 0 && (
        <View aria-hidden className="pointer-events-none absolute left-6 top-1 rounded-full bg-danger px-1.5">
          <Text variant="tag" color="inverse" numberOfLines={1}>
            {unread > 9 ? '9+' : unread}
          </Text>
        </View>
      )}
    </View>
  );
}
