import { useMemo, type ReactElement } from 'react';
import { CardList } from '@/components/shell/CardList';
import { ErrorState, Loading, SectionHeading } from '@/components/ui';
import { useToday } from '@/hooks/useSession';
import { useLink, useSyncNow } from '@/hooks/useSync';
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

const cardOf = (row: Row) =>
  typeof row === 'string' ? <SectionHeading title={row} /> : <AuditCard {...row} />;

export function AuditList({ listings, isNewestFirst = false, whenEmpty, onEndReached }: Props) {
  const today = useToday();
  const rows = useMemo(() => rowsByDay(listings, today, isNewestFirst), [listings, today, isNewestFirst]);

  return (
    <CardList
      isUnderFab
      items={rows}
      cardOf={cardOf}
      keyOf={(row) => (typeof row === 'string' ? row : row.audit.id)}
      kindOf={(row) => typeof row}
      onEndReached={onEndReached}
      empty={<Emptiness>{whenEmpty}</Emptiness>}
    />
  );
}
