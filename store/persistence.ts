import AsyncStorage from '@react-native-async-storage/async-storage';
import { persistReducer, persistStore } from 'redux-persist';
import type { Unsubscribe } from '@/services/ports';
import { rootReducer, store } from './index';

/** Keeps the listed queue and the cached dashboard under one user's key. Resolves once they are read back. */
export function persistFor(profileKey: string): Promise<Unsubscribe> {
  const config = {
    key: profileKey,
    storage: AsyncStorage,
    whitelist: ['queue', 'dashboard'],
    timeout: 0,
    // Both are copies, so nothing is lost when they cannot be written.
    writeFailHandler: () => undefined,
  };
  store.replaceReducer(persistReducer(config, rootReducer) as typeof rootReducer);
  return new Promise((resolve) => {
    const persistor = persistStore(store, null, () =>
      resolve(() => {
        persistor.pause();
        store.replaceReducer(rootReducer);
      }),
    );
  });
}
