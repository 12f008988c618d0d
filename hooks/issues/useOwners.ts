import { isAuditeeOf } from '@/domain/issues';
import type { Person } from '@/domain/schemas/organisation';
import { usePeople } from '@/hooks/useLists';
import { useSyncNow } from '@/hooks/useSync';
import { issueApi } from '@/store/issueApi';

/** Those who can own an issue at a unit. Undefined until the people are read. */
export const useOwnersOf = (unitId: string): Person[] | undefined =>
  usePeople()?.filter((person) => person.active && isAuditeeOf(person, unitId));

export function useSetOwner(issueId: string) {
  const [setOwner] = issueApi.useSetIssueOwnerMutation();
  const syncNow = useSyncNow();
  return async ({ ownerId }: { ownerId: string }) => {
    await setOwner({ issueId, ownerId }).unwrap();
    await syncNow();
  };
}
