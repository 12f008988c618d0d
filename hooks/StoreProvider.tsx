import { useEffect, type ReactNode } from 'react';
import { Provider } from 'react-redux';
import { store } from '@/store';
import { sessionActions } from '@/store/sessionActions';

export function StoreProvider({ children }: { children: ReactNode }) {
  useEffect(() => void sessionActions.restore(), []);
  return <Provider store={store}>{children}</Provider>;
}
