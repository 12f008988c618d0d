import { router } from 'expo-router';
import {
  Button,
  Card,
  EmptyState,
  FailureBanner,
  QueryState,
  Screen,
  Text,
  useAttempt,
} from '@/components/ui';
import type { Notice } from '@/domain/schemas/pull';
import { useNotices } from '@/hooks/useLists';
import { useWork } from '@/hooks/useWork';
import { CardList } from './CardList';
import { describeMoment } from './moment';

export function NoticeList() {
  const notices = useNotices();
  const work = useWork();
  const { failure, attempt } = useAttempt();
  const markRead = (read: Notice[]) => attempt(() => work.markNoticesRead(read.map(({ id }) => id)))();

  function open(notice: Notice) {
    void markRead([notice]);
    if (notice.issueId) router.push(`/issue/${notice.issueId}`);
    else if (notice.auditId && notice.kind !== 'unassigned') router.push(`/audit/${notice.auditId}`);
  }

  const unread = notices.data ?? [];
  return (
    <Screen
      scroll={false}
      className="pt-2.5"
      footer={
        unread.length > 0 && (
          <Button variant="secondary" label="Mark all as read" onPress={() => markRead(unread)} />
        )
      }
    >
      <FailureBanner flush message={failure} />
      <QueryState query={notices}>
        {(data) => (
          <CardList
            items={data}
            keyOf={({ id }) => id}
            cardOf={(notice) => (
              <Card stripe="info" onPress={() => open(notice)}>
                <Text>{notice.text}</Text>
                <Text variant="small" color="muted">
                  {describeMoment(notice.createdAt)}
                </Text>
              </Card>
            )}
            empty={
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
