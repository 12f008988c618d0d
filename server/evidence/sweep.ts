import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import type { ServerContext } from '../context';
import { incomingFolder, removeFiles, unlessMissing } from './files';

const ORPHAN_AGE_MS = 24 * 60 * 60_000;

async function sweepDeleted(server: ServerContext): Promise<void> {
  const { db } = server;
  const tombstones = await db
    .selectFrom('evidenceTombstones')
    .selectAll()
    .where('remoteKey', 'is not', null)
    .where('id', 'not in', db.selectFrom('evidence').select('id'))
    .$narrowType<{ remoteKey: string }>()
    .execute();
  for (const { id, userId, remoteKey } of tombstones) {
    await removeFiles(server, id, remoteKey);
    await db
      .updateTable('evidenceTombstones')
      .set({ remoteKey: null })
      .where((eb) => eb.and({ id, userId }))
      .execute();
  }
}

async function sweepIncoming(server: ServerContext): Promise<void> {
  const folder = incomingFolder(server);
  for (const name of (await readdir(folder).catch(unlessMissing)) ?? []) {
    const file = await stat(join(folder, name)).catch(unlessMissing);
    if (!file || server.now() - file.mtimeMs < ORPHAN_AGE_MS) continue;
    const awaited = server.db
      .selectFrom('evidence')
      .select('id')
      .where('id', '=', name)
      .where('uploaded', '=', 0);
    if (!(await awaited.executeTakeFirst())) await rm(join(folder, name), { force: true });
  }
}

/**
 * Removes the files of deleted evidence, and pieces that no record awaits. A finished file that merely
 * has no record stays: the database may be an older copy, and the file the only one there is.
 */
export async function sweepMedia(server: ServerContext): Promise<void> {
  await sweepDeleted(server);
  await sweepIncoming(server);
}
