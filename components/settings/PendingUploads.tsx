import { useState } from 'react';
import { View } from 'react-native';
import { CardList } from '@/components/shell/CardList';
import {
  Button,
  Card,
  Chip,
  ConfirmDialog,
  EmptyState,
  FailureBanner,
  Screen,
  Text,
  useAttempt,
} from '@/components/ui';
import { counted } from '@/domain/wording';
import { useQueue, useSyncNow } from '@/hooks/useSync';
import { useWork } from '@/hooks/useWork';
import type { QueueItem } from '@/services/work/queue';
import { StorageWarning } from './StorageWarning';

function PendingItem({
  item,
  onRetry,
  onDiscard,
}: {
  item: QueueItem;
  onRetry: () => unknown;
  onDiscard: () => void;
}) {
  const hasFailed = item.state === 'failed';
  const tone = hasFailed ? 'danger' : 'warning';
  const facts = [item.unitName, item.attempts > 0 && `Tried ${counted(item.attempts, 'time')}`].filter(
    Boolean,
  );
  return (
    <Card stripe={tone}>
      <View className="flex-row items-start gap-2">
        <Text variant="strong" numberOfLines={3} className="flex-1">
          {item.title}
        </Text>
        <Chip label={hasFailed ? 'Failed' : 'Waiting'} tone={tone} />
      </View>
      <Text variant="small" color="muted">
        {facts.join(' · ')}
      </Text>
      {item.error && (
        <Text variant="small" color={tone}>
          {item.error.detail}
          {item.error.kept && ' The server has kept it for the lead to see.'}
        </Text>
      )}
      {hasFailed && (
        <View className="flex-row flex-wrap justify-end gap-2">
          <Button variant="danger" label="Discard" aria-label={`Discard ${item.title}`} onPress={onDiscard} />
          <Button variant="secondary" label="Retry" aria-label={`Retry ${item.title}`} onPress={onRetry} />
        </View>
      )}
    </Card>
  );
}

export function PendingUploads() {
  const { items, total, failed } = useQueue();
  const work = useWork();
  const syncNow = useSyncNow();
  const [discarding, setDiscarding] = useState<QueueItem>();
  const { failure, attempt } = useAttempt();

  async function retry(keys?: string[]) {
    await attempt(() => work.retryItems(keys))();
    await syncNow();
  }

  return (
    <Screen
      scroll={false}
      footer={
        total > 0 && (
          <Button
            icon="sync-outline"
            label={failed > 0 ? 'Retry all' : 'Sync now'}
            onPress={failed > 0 ? () => retry() : syncNow}
          />
        )
      }
    >
      <FailureBanner flush message={failure} />
      <CardList
        items={items}
        keyOf={({ key }) => key}
        header={
          <>
            <StorageWarning />
            {total > 0 && (
              <Text variant="small" color="muted">
                {counted(total, 'item')} saved here and not yet sent.
                {total > items.length && ` The first ${items.length} are listed.`}
              </Text>
            )}
          </>
        }
        cardOf={(item) => (
          <PendingItem item={item} onRetry={() => retry([item.key])} onDiscard={() => setDiscarding(item)} />
        )}
        empty={
          <EmptyState
            icon="cloud-done-outline"
            title="Everything has been sent"
            message="Work done offline waits here until there is a connection."
          />
        }
      />
      {discarding && (
        <ConfirmDialog
          danger
          title="Discard this work?"
          message={`“${discarding.title}” will be erased from this device, with any responses and evidence that depend on it. This cannot be undone.`}
          confirmLabel="Discard for good"
          onConfirm={() => work.discardItems([discarding.key])}
          onClose={() => setDiscarding(undefined)}
        />
      )}
    </Screen>
  );
}
