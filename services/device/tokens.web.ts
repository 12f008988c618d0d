import type { Tokens, TokenStore } from '../ports';

const inMemory = new Map<string, Tokens>();

/** The access token lives only as long as the page. The refresh token is a cookie that scripts cannot read. */
export const openTokenStore = (profileKey: string): TokenStore => ({
  read: async () => inMemory.get(profileKey) ?? {},
  write: async (tokens) => void inMemory.set(profileKey, tokens),
  clear: async () => void inMemory.delete(profileKey),
});
