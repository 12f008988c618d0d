import { useIsFocused } from '@react-navigation/native';
import { useDispatch, useSelector, useStore } from 'react-redux';
import type { RootState, store } from '@/store';

export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppDispatch = useDispatch.withTypes<typeof store.dispatch>();
export const useAppStore = useStore.withTypes<typeof store>();

/** A screen under the runner keeps the value it had, so that a tap does not draw it again. */
export function useFocusedSelector<Value>(select: (state: RootState) => Value): Value {
  const isFocused = useIsFocused();
  return useAppSelector(select, (shown, next) => shown === next || !isFocused);
}
