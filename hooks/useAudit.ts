import { useCallback, useEffect, useState } from 'react';
import { NOT_FOUND } from '@/store/failure';
import { auditClosed } from '@/store/openAudits';
import { useAppDispatch, useAppSelector, useFocusedSelector } from './useStore';
import { useIsOffline } from './useSync';
import { useWorkspace } from './useWork';

const openScreens = new Map<string, number>();

/** Keeps an audit's view in the store while a screen shows it, and fetches what the phone lacks. */
export function useOpenAudit(auditId: string): { error: unknown; refetch: () => void } {
  const workspace = useWorkspace();
  const dispatch = useAppDispatch();
  const [error, setError] = useState<unknown>();
  const isOffline = useIsOffline();
  const isGone = useAppSelector((state) => state.openAudits[auditId] === null);
  const staleAt = useAppSelector(
    ({ openAudits: { [auditId]: view } }) => view?.needsFetch && view.audit.updatedAt,
  );

  useEffect(() => {
    const count = (step: number) =>
      openScreens.set(auditId, (openScreens.get(auditId) ?? 0) + step).get(auditId);
    count(1);
    const unwatch = workspace.store.watch(auditId, setError);
    return () => {
      unwatch();
      if (count(-1) === 0) dispatch(auditClosed(auditId));
    };
  }, [workspace, dispatch, auditId]);

  const fetchAudit = useCallback(
    () => void workspace.fetchAudit(auditId).then(() => setError(undefined), setError),
    [workspace, auditId],
  );
  useEffect(() => {
    if (staleAt) fetchAudit();
  }, [fetchAudit, staleAt, isOffline]);

  return {
    error: isGone ? NOT_FOUND : error,
    refetch: isGone ? () => void workspace.sync.now() : fetchAudit,
  };
}

export function useAudit(auditId: string) {
  const data = useFocusedSelector((state) => state.openAudits[auditId] ?? undefined);
  return { data, ...useOpenAudit(auditId) };
}
