import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { dashboardCached } from '@/store/dashboard';
import { dashboardApi } from '@/store/dashboardApi';

/** The last figures this user received. They are asked for on arriving, and after every sync while in view. */
export function useDashboard() {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const lastSyncAt = useAppSelector((state) => state.sync.link.lastSyncAt);
  const cached = useAppSelector((state) => state.dashboard.data);
  const [load, { data, error }] = dashboardApi.useLazyDashboardQuery();

  useEffect(() => {
    if (isFocused) void load();
  }, [load, isFocused, lastSyncAt]);
  useEffect(() => {
    if (data) dispatch(dashboardCached(data));
  }, [dispatch, data]);

  return { data: cached ?? undefined, error, refetch: async () => void (await load()) };
}
