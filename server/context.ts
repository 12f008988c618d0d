import { resolve } from 'node:path';
import { type DatabaseLocation, openDatabase } from './db/open';
import type { Db } from './db/tables';
import { WriteQueue } from './db/writeQueue';
import { type Notifier, pullNotifier } from './notices/notifier';
import { TemplateCache } from './templates/cache';

interface Settings {
  now: () => number;
  accessTokenLifetimeMs: number;
  /** scrypt's N, a power of two. */
  passwordCost: number;
  notifier: Notifier;
}

/** What every service is handed. */
export interface ServerContext extends Settings {
  db: Db;
  writes: WriteQueue;
  mediaFolder: string;
  templates: TemplateCache;
}

export interface ContextOptions extends Partial<Settings> {
  database: DatabaseLocation;
  mediaFolder: string;
}

/** Opens and migrates the database. Close it with `context.db.destroy()`. */
export async function openContext({
  database,
  mediaFolder,
  ...settings
}: ContextOptions): Promise<ServerContext> {
  const db = await openDatabase(database);
  const templates = new TemplateCache();
  return {
    now: Date.now,
    accessTokenLifetimeMs: 60 * 60_000,
    // 32 MB a hash. The allocator gives blocks of this size back to the system, and keeps smaller ones.
    passwordCost: 2 ** 15,
    notifier: pullNotifier,
    ...settings,
    db,
    // A failed commit can undo a version that was cached within it, whose number will be used again.
    writes: new WriteQueue(db, () => templates.clear()),
    mediaFolder: resolve(mediaFolder),
    templates,
  };
}
