import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '../ports';
import { keepingStatements } from './statements';

const POOL_FOLDER = 'expo-sqlite';
const POOL_FILES = 16;

/** The databases can be open in one tab only. The lock is held until this one closes. */
const claimThisTab = () =>
  new Promise<void>((resolve, reject) => {
    // A page that is being reloaded lets go a moment after the new one starts.
    navigator.locks
      .request('databases', { signal: AbortSignal.timeout(2_000) }, () => new Promise(() => resolve()))
      .catch(() =>
        reject(new Error('Internal Audit is open in another tab. Close that tab, then try again.')),
      );
  });

/** expo-sqlite keeps databases in a pool of six files, too few for a shared computer. It adopts empty ones. */
async function enlargePool(): Promise<void> {
  const pool = await (
    await navigator.storage.getDirectory()
  ).getDirectoryHandle(POOL_FOLDER, { create: true });
  await Promise.all(
    Array.from({ length: POOL_FILES }, (_, n) => pool.getFileHandle(`slot-${n}`, { create: true })),
  );
}

let prepared: Promise<void> | undefined;

export async function openConnection(name: string): Promise<SqlConnection> {
  prepared ??= claimThisTab().then(enlargePool, (error: unknown) => {
    prepared = undefined;
    throw error;
  });
  await prepared;
  const connection = await openDatabaseAsync(name);
  // A browser has no shared memory, so SQLite can open a WAL database only on an exclusive connection.
  await connection.execAsync('PRAGMA locking_mode = EXCLUSIVE');
  return keepingStatements(connection);
}
