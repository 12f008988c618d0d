import { useState } from 'react';
import { View } from 'react-native';
import { CardList } from '@/components/shell/CardList';
import {
  EmptyState,
  FilterChips,
  matchesSearch,
  optionsOf,
  QueryState,
  Screen,
  SearchBox,
} from '@/components/ui';
import { isOverdue, openIssueStatuses } from '@/domain/issues';
import type { IssueStatus } from '@/domain/schemas/issue';
import { useIssues } from '@/hooks/useLists';
import { usePersonName, useUnitName } from '@/hooks/useNames';
import { useToday } from '@/hooks/useSession';
import type { IssueView } from '@/services/work/views';
import { IssueCard } from './IssueCard';

const filterLabels = { open: 'Open', overdue: 'Overdue', complied: 'Complied', closed: 'Closed' };
type Filter = keyof typeof filterLabels;

const filters: Record<Filter, { statuses: readonly IssueStatus[]; whenEmpty: string }> = {
  open: {
    statuses: openIssueStatuses,
    whenEmpty: 'An issue appears here when it is flagged during an audit.',
  },
  overdue: { statuses: openIssueStatuses, whenEmpty: 'No open issue is past its due date.' },
  complied: {
    statuses: ['complied'],
    whenEmpty: 'An issue waits here for a lead once its unit has complied.',
  },
  closed: { statuses: ['closed'], whenEmpty: 'An issue moves here when a lead closes it.' },
};

const dueFirst = (a: IssueView, b: IssueView) =>
  a.dueDate.localeCompare(b.dueDate) || a.id.localeCompare(b.id);

function FoundIssues({ filter, search }: { filter: Filter; search: string }) {
  const query = useIssues(filters[filter].statuses);
  const today = useToday();
  const nameOf = usePersonName();
  const unitNameOf = useUnitName();
  const isSearching = search.trim() !== '';

  const isFound = ({ title, description, unitId, ownerId }: IssueView) =>
    !isSearching ||
    matchesSearch(search, title, description, unitNameOf(unitId), ownerId ? nameOf(ownerId) : '');
  const shownOf = (issues: IssueView[]) =>
    issues
      .filter((issue) => (filter !== 'overdue' || isOverdue(issue, today)) && isFound(issue))
      .sort((a, b) => (filter === 'closed' ? dueFirst(b, a) : dueFirst(a, b)));

  return (
    <QueryState query={query}>
      {(issues) => (
        <CardList
          items={shownOf(issues)}
          keyOf={(issue) => issue.id}
          cardOf={(issue) => <IssueCard issue={issue} />}
          empty={
            isSearching ? (
              <EmptyState
                icon="search-outline"
                title="No matches"
                message="Try other words, or another status."
              />
            ) : (
              <EmptyState
                icon="flag-outline"
                title={`No ${filter} issues`}
                message={filters[filter].whenEmpty}
              />
            )
          }
        />
      )}
    </QueryState>
  );
}

export function IssueList() {
  const [filter, setFilter] = useState<Filter>('open');
  const [search, setSearch] = useState('');
  return (
    <Screen scroll={false}>
      <View className="gap-1 px-4 pt-4">
        <SearchBox label="Search issues" value={search} onChangeText={setSearch} />
        <FilterChips label="Status" options={optionsOf(filterLabels)} value={filter} onChange={setFilter} />
      </View>
      <FoundIssues key={filter} filter={filter} search={search} />
    </Screen>
  );
}
