import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** What outlives the app's process. Each test starts with a new one. */
export const phone = {
  /** Holds the SQLite files. */
  folder: '',
  asyncStorage: new Map<string, string>(),
  keychain: new Map<string, string>(),
  apiUrl: '',
  locale: { languageTag: 'en-US', decimalSeparator: '.' },
};

export function wipePhone() {
  if (phone.folder) rmSync(phone.folder, { recursive: true, force: true });
  phone.asyncStorage.clear();
  phone.keychain.clear();
}

export function unboxPhone() {
  phone.folder = mkdtempSync(path.join(tmpdir(), 'internal-audit-phone-'));
  phone.locale = { languageTag: 'en-US', decimalSeparator: '.' };
}
