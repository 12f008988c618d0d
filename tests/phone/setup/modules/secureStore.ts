import { currentProcess } from '../appProcess';
import { phone } from '../phone';

const app = currentProcess();

function checked(key: string, value = '') {
  if (!/^[\w.-]+$/.test(key)) throw new Error('Invalid key provided to SecureStore.');
  if (Buffer.byteLength(value) > 2048) throw new Error('SecureStore holds at most 2048 bytes a value.');
  return key;
}

export const getItemAsync = (key: string) => app.call(() => phone.keychain.get(checked(key)) ?? null);
export const setItemAsync = (key: string, value: string) =>
  app.call(() => void phone.keychain.set(checked(key, value), value));
export const deleteItemAsync = (key: string) => app.call(() => void phone.keychain.delete(checked(key)));
