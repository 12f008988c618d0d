import * as SecureStore from 'expo-secure-store';
import type { Tokens, TokenStore } from '../ports';

const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function openTokenStore(profileKey: string): TokenStore {
  const key = `tokens.${profileKey}`;
  return {
    read: async () => JSON.parse((await SecureStore.getItemAsync(key, options)) ?? '{}') as Tokens,
    write: (tokens) => SecureStore.setItemAsync(key, JSON.stringify(tokens), options),
    clear: () => SecureStore.deleteItemAsync(key, options),
  };
}
