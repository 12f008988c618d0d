import { useDispatch, useSelector, useStore } from 'react-redux';
import type { RootState, store } from '@/store';

export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppDispatch = useDispatch.withTypes<typeof store.dispatch>();
export const useAppStore = useStore.withTypes<typeof store>();
