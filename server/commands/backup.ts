import { sql } from 'kysely';
import { copyFile, mkdir, readdir, rename } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import type { ServerContext } from '../context';
import { newNonce } from '../db/change';
import { openDatabase } from '../db/open';
import type { Db } from '../db/tables';
import { filePath, syncPath, unlessMissing } from '../evidence/files';
import { remoteKeyOf } from '../evidence/store';
import {
  type DataOption,
  databaseFile,
  mediaFolderIn,
  postgresUrl,
  requireDatabase,
  withDataFolder,
} from './dataFolder';

/** Phones that meet the copy must send their work again, so it knows none of the original's cursors. */
async function forgetCursors(copy: Db): Promise<void> {
  await copy.deleteFrom('revisions').execute();
  for (const { id, revision } of await copy
    .selectFrom('organisations')
    .select(['id', 'revision'])
    .execute()) {
    await copy.insertInto('revisions').values({ orgId: id, revision, nonce: newNonce() }).execute();
  }
}

/** Copies the files that the copy's records name, and gives the keys of those that should exist and do not. */
async function copyMedia(server: ServerContext, copy: Db, mediaFolder: string): Promise<string[]> {
  const missing: string[] = [];
  for (const record of await copy.selectFrom('evidence').selectAll().where('uploaded', '=', 1).execute()) {
    const key = remoteKeyOf(record);
    const target = filePath({ mediaFolder }, key);
    await mkdir(dirname(target), { recursive: true });
    const isCopied = await copyFile(filePath(server, key), target).then(() => true, unlessMissing);
    if (isCopied) await syncPath(target);
    else if (
      await server.db.selectFrom('evidence').select('id').where('id', '=', record.id).executeTakeFirst()
    ) {
      missing.push(key);
    } else {
      // Its author deleted it since the database was copied.
      await copy.deleteFrom('evidence').where('id', '=', record.id).execute();
    }
  }
  return missing;
}

export async function backUp(target: string, { data }: DataOption): Promise<void> {
  if (postgresUrl())
    throw new Error('DATABASE_URL is set. Back up PostgreSQL with pg_dump, then copy the media folder.');
  requireDatabase(data);
  await mkdir(target, { recursive: true, mode: 0o700 });
  if ((await readdir(target)).length > 0) throw new Error(`${resolve(target)} is not empty.`);

  // The database gets its name last, so that a backup that was cut short cannot be opened.
  const draft = `${databaseFile(target)}.unfinished`;
  const missing = await withDataFolder(data, async (server) => {
    await sql`vacuum into ${draft}`.execute(server.db);
    const copy = await openDatabase({ file: draft });
    try {
      await forgetCursors(copy);
      return await copyMedia(server, copy, mediaFolderIn(target));
    } finally {
      await copy.destroy();
    }
  });
  await syncPath(draft);
  await rename(draft, databaseFile(target));
  await syncPath(target);
  if (missing.length > 0)
    throw new Error(`The backup lacks files that the media folder has lost: ${missing.join(', ')}`);
  console.log(`Backed up to ${resolve(target)}.`);
}
