import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { ErrorState, Loading, SectionHeading } from '@/components/ui';
import { useToday } from '@/hooks/useSession';
import { useLink, usePullToSync, useSyncNow } from '@/hooks/useSync';
import type { AuditListing } from '@/services/work/views';
import { AuditCard } from './AuditCard';
import { rowsByDay, type Row } from './rows';

interface Props {
  listings: readonly AuditListing[];
  isNewestFirst?: boolean;
  whenEmpty: ReactElement;
  onEndReached?: () => void;
}

/** Before the first pull has ended, an empty list means nothing. */
function Emptiness({ children }: { children: ReactElement }) {
  const { lastSyncAt, failure } = useLink();
  const syncNow = useSyncNow();
  if (lastSyncAt !== null) return children;
  if (!failure) return <Loading label="Fetching your audits…" />;
  return (
    <ErrorState
      title="Your audits have not arrived yet"
      error={{ message: failure.detail }}
      onRetry={syncNow}
    />
  );
}

const renderRow = ({ item }: { item: Row }) => (
  <View className="px-4 py-1.5">
    {typeof item === 'string' ? <SectionHeading title={item} /> : <AuditCard {...item} />}
  </View>
);

export function AuditList({ listings, isNewestFirst = false, whenEmpty, onEndReached }: Props) {
  const today = useToday();
  const pullToSync = usePullToSync();
  const rows = useMemo(() => rowsByDay(listings, today, isNewestFirst), [listings, today, isNewestFirst]);

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => (typeof row === 'string' ? row : row.audit.id)}
      getItemType={(row) => typeof row}
      maintainVisibleContentPosition={{ disabled: true }}
      {...pullToSync}
      onEndReached={onEndReached}
      ListEmptyComponent={<Emptiness>{whenEmpty}</Emptiness>}
      ListFooterComponent={<View className="h-24" />}
    />
  );
}
