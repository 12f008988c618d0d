import { useCallback, useState } from 'react';
import { session } from '@/services/session';
import { store } from '@/store';
import { adminApi, adminLists } from '@/store/adminApi';
import { noticeShown } from '@/store/sync';
import { useAppDispatch, useAppSelector, useFocusedSelector } from './useStore';

export const useLink = () => useAppSelector((state) => state.sync.link);

export const useIsOffline = (): boolean =>
  useAppSelector(({ sync }) => ['offline', 'timeout', 'busy'].includes(sync.link.failure?.code ?? ''));

async function syncNow(): Promise<void> {
  const { sync } = session.workspace;
  store.dispatch(adminApi.util.invalidateTags([...adminLists]));
  await sync.now();
  if (!sync.state.failure) void sync.uploadNow();
}

/** Resolves once answers have gone and news has come. Files follow on their own. */
export const useSyncNow = () => syncNow;

/** A list's props for pulling it down to sync. */
export function usePullToSync() {
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh() {
    setRefreshing(true);
    void syncNow().then(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}

export const useQueue = () => useAppSelector((state) => state.queue);

export const usePendingCount = (auditId?: string): number =>
  useFocusedSelector(({ queue }) =>
    auditId === undefined ? queue.total : (queue.countByAudit[auditId] ?? 0),
  );

export const useUploadProgress = (evidenceId: string) =>
  useAppSelector((state) => state.sync.uploads[evidenceId]);

export const useHasExpired = (): boolean =>
  useAppSelector(({ sync }) => sync.link.failure?.code === 'expired');

export const useBlockedBy = () => useAppSelector(({ sync }) => sync.link.blockedBy);

export function useIncomingNotice() {
  const dispatch = useAppDispatch();
  const notice = useAppSelector((state) => state.sync.incomingNotice);
  return { notice, dismiss: useCallback(() => void dispatch(noticeShown(null)), [dispatch]) };
}
