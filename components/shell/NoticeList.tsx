import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { Banner, Button, Card, EmptyState, errorMessage, QueryState, Screen, Text } from '@/components/ui';
import type { Notice } from '@/domain/schemas/pull';
import { useNotices } from '@/hooks/useLists';
import { useWork } from '@/hooks/useWork';
import { describeMoment } from './moment';

export function NoticeList() {
  const notices = useNotices();
  const work = useWork();
  const [failure, setFailure] = useState<string>();
  const markRead = (read: Notice[]) =>
    work.markNoticesRead(read.map(({ id }) => id)).catch((error: unknown) => setFailure(errorMessage(error)));

  function open(notice: Notice) {
    void markRead([notice]);
    if (notice.issueId) router.push(`/issue/${notice.issueId}`);
    else if (notice.auditId && notice.kind !== 'unassigned') router.push(`/audit/${notice.auditId}`);
  }

  const unread = notices.data ?? [];
  return (
    <Screen
      scroll={false}
      footer={
        unread.length > 0 && (
          <Button variant="secondary" label="Mark all as read" onPress={() => markRead(unread)} />
        )
      }
    >
      {failure !== undefined && <Banner flush tone="danger" message={failure} />}
      <QueryState query={notices}>
        {(data) => (
          <FlashList
            data={data}
            keyExtractor={({ id }) => id}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={{ paddingVertical: 10 }}
            renderItem={({ item }) => (
              <View className="px-4 py-1.5">
                <Card stripe="info" onPress={() => open(item)}>
                  <Text>{item.text}</Text>
                  <Text variant="small" color="muted">
                    {describeMoment(item.createdAt)}
                  </Text>
                </Card>
              </View>
            )}
            ListEmptyComponent={
              <EmptyState
                icon="notifications-outline"
                title="No unread notices"
                message="Assignments, rejections and changes of schedule appear here."
              />
            }
          />
        )}
      </QueryState>
    </Screen>
  );
}
