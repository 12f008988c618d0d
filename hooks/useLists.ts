import type { IssueStatus } from '@/domain/schemas/issue';
import { NOT_FOUND } from '@/store/failure';
import { localApi } from '@/store/localApi';
import { useAppSelector, useFocusedSelector } from './useStore';

const useLatest = <Argument>(argument: Argument) => ({
  version: useFocusedSelector((state) => state.sync.dataVersion),
  argument,
});

export const useUpcomingAudits = () => localApi.useUpcomingQuery(useLatest(undefined));
export const usePastAudits = (limit: number) => localApi.usePastQuery(useLatest(limit));
export const useAuditsAwaitingReview = () => localApi.useAwaitingReviewQuery(useLatest(undefined));
export const useIssues = (statuses: readonly IssueStatus[]) => localApi.useIssuesQuery(useLatest(statuses));
export const useNotices = () => localApi.useNoticesQuery(undefined);
export const useDraft = (draftKey: string, unitId: string) => localApi.useDraftQuery({ draftKey, unitId });

// Every row of a list shows names, so these two are subscribed to once, in `connectWorkspace`.
const selectPeople = localApi.endpoints.people.select(undefined);
const selectUnits = localApi.endpoints.units.select(undefined);
export const usePeople = () => useAppSelector((state) => selectPeople(state).data);
export const useLocalUnits = () => useAppSelector((state) => selectUnits(state).data);

export function useIssue(id: string) {
  const { currentData, error, refetch } = localApi.useIssueQuery(id);
  return { data: currentData ?? undefined, error: currentData === null ? NOT_FOUND : error, refetch };
}
