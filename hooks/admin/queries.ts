import { skipToken } from '@reduxjs/toolkit/query';
import { adminApi } from '@/store/adminApi';
import { NOT_FOUND } from '@/store/failure';

// Others change these too, so each visit asks the server again.
const afresh = { refetchOnMountOrArgChange: true };

export const useUsers = () => adminApi.useUsersQuery(undefined, afresh);
export const useUnits = () => adminApi.useUnitsQuery(undefined, afresh);
export const useChecklists = () => adminApi.useChecklistsQuery(undefined, afresh);
export const useApiKeys = () => adminApi.useApiKeysQuery(undefined, afresh);
export const useOrganisationSettings = () => adminApi.useOrganisationQuery();

/** The latest version unless one is named. With an empty id nothing is loaded. */
export function useChecklist(id: string, version?: number) {
  const { currentData, error, refetch } = adminApi.useChecklistQuery(id ? { id, version } : skipToken);
  return { data: currentData, error, refetch };
}

interface ListQuery<Item> {
  data?: Item[];
  error?: unknown;
  refetch: () => unknown;
}

function itemOf<Item extends { id: string }>({ data, error, refetch }: ListQuery<Item>, id: string) {
  const item = data?.find((candidate) => candidate.id === id);
  return { data: item, error: data && !item ? NOT_FOUND : error, refetch };
}

export const useUser = (id: string) => itemOf(adminApi.useUsersQuery(), id);
export const useUnit = (id: string) => itemOf(adminApi.useUnitsQuery(), id);
