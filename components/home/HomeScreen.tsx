import { router } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import { EmptyState, Fab, Pager, QueryState, Screen, Segmented } from '@/components/ui';
import { manages } from '@/domain/access';
import { usePastAudits, useUpcomingAudits } from '@/hooks/useLists';
import { useSignedIn } from '@/hooks/useSession';
import { AuditList } from './AuditList';

const PAST_PAGE = 50;
const views = [
  { value: '0', label: 'Upcoming' },
  { value: '1', label: 'Past' },
];

function Upcoming({ canSchedule }: { canSchedule: boolean }) {
  const message = canSchedule
    ? 'Tap + to schedule one.'
    : 'Audits that a lead assigns to you will appear here.';
  return (
    <QueryState query={useUpcomingAudits()}>
      {(listings) => (
        <AuditList
          listings={listings}
          whenEmpty={<EmptyState icon="calendar-outline" title="No audits scheduled" message={message} />}
        />
      )}
    </QueryState>
  );
}

function Past() {
  const [limit, setLimit] = useState(PAST_PAGE);
  return (
    <QueryState query={usePastAudits(limit)}>
      {(listings) => (
        <AuditList
          listings={listings}
          isNewestFirst
          onEndReached={() => listings.length >= limit && setLimit(limit + PAST_PAGE)}
          whenEmpty={
            <EmptyState
              icon="archive-outline"
              title="No past audits"
              message="An audit moves here once it is submitted."
            />
          }
        />
      )}
    </QueryState>
  );
}

export function HomeScreen() {
  const canSchedule = manages(useSignedIn().user.role);
  const [page, setPage] = useState(0);
  return (
    <Screen scroll={false}>
      <View className="px-4 pb-1 pt-3">
        <Segmented
          label="Audits"
          options={views}
          value={String(page)}
          onChange={(value) => setPage(Number(value))}
        />
      </View>
      <Pager page={page} onPageChange={setPage}>
        <Upcoming canSchedule={canSchedule} />
        <Past />
      </Pager>
      {canSchedule && <Fab label="New schedule" onPress={() => router.push('/schedule/new')} />}
    </Screen>
  );
}
