import type { FileHandle } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { Problem } from '@/domain/problems';
import { touchAudit } from '../audits/store';
import type { Caller } from '../auth/caller';
import type { ServerContext } from '../context';
import { write } from '../db/change';
import { touchIssue } from '../issues/store';
import { log } from '../log/log';
import {
  dropPart,
  durableSize,
  holdsFile,
  isCurrent,
  promote,
  removeFiles,
  withPart,
  writeAt,
} from './files';
import { type EvidenceRow, ownEvidence, remoteKeyOf } from './store';

interface Progress {
  offset: number;
  done: boolean;
}

export interface Piece {
  /** From `Content-Range`. Without it the body is the whole file. */
  range?: { first: number; last: number; total: number };
  /** From `Content-Length`. */
  length?: number;
}

const finished = (record: EvidenceRow): Progress => ({ offset: record.sizeBytes, done: true });

async function markUploaded(server: ServerContext, caller: Caller, record: EvidenceRow): Promise<Progress> {
  const { id, auditId, issueId, kind, sha256 } = record;
  const isStillRecorded = await write(server, caller, async (change) => {
    const { db, revision } = change;
    const current = await db
      .selectFrom('evidence')
      .select('uploaded')
      .where('id', '=', id)
      .executeTakeFirst();
    if (!current || current.uploaded) return current !== undefined;
    await db.updateTable('evidence').set({ uploaded: 1 }).where('id', '=', id).execute();
    await (issueId
      ? touchIssue(change, issueId)
      : touchAudit(change, auditId, { evidenceRevision: revision }));
    await log(change, 'file_received', `Uploaded a ${kind} file with SHA-256 ${sha256}.`, auditId);
    return true;
  });
  if (!isStillRecorded) {
    await removeFiles(server, id, remoteKeyOf(record));
    throw new Problem('not_found', 'This evidence has been deleted.');
  }
  await dropPart(server, id);
  return finished(record);
}

/** Checks a part that should be whole. One that is not the recorded file is dropped. */
async function finish(server: ServerContext, caller: Caller, record: EvidenceRow, part: FileHandle) {
  if (await promote(server, part, record)) return markUploaded(server, caller, record);
  if (await isCurrent(server, record.id, part)) await dropPart(server, record.id);
  return undefined;
}

/** How far an upload has come. It takes no lock, so it answers while a piece is arriving. */
export async function uploadProgress(server: ServerContext, caller: Caller, id: string) {
  const record = await ownEvidence(server.db, caller, id);
  const progress = async (): Promise<Progress> => {
    if (record.uploaded) return finished(record);
    // The file outlives its record when an older database is restored.
    if (await holdsFile(server, record)) return markUploaded(server, caller, record);
    return withPart(server, id, async (part) => {
      const offset = await durableSize(server, part);
      if (offset < record.sizeBytes) return { offset, done: false };
      return (await finish(server, caller, record, part)) ?? { offset: 0, done: false };
    });
  };
  return { remoteKey: remoteKeyOf(record), ...(await progress()) };
}

const overlong = (bytes: number) =>
  new Problem('too_large', `The body is longer than the ${bytes} bytes expected.`);

/** Writes each chunk as it comes, so that a piece that breaks off keeps what arrived. Gives the end reached. */
async function writeBody(part: FileHandle, body: Readable, start: number, end: number): Promise<number> {
  let position = start;
  try {
    for await (const chunk of body.iterator({ destroyOnReturn: false }) as AsyncIterable<Buffer>) {
      if (position + chunk.length > end) throw overlong(end - start);
      await writeAt(part, chunk, position);
      position += chunk.length;
    }
  } catch (error) {
    throw body.readableAborted ? new Problem('bad_request', 'The upload broke off.') : error;
  }
  return position;
}

/**
 * Takes a piece of a file, or all of it. Requests for one file need no lock between them: each
 * writes the same bytes to the same places, and the hash has the last word.
 */
export async function receivePiece(
  server: ServerContext,
  caller: Caller,
  id: string,
  body: Readable,
  { range, length }: Piece = {},
): Promise<Progress> {
  const record = await ownEvidence(server.db, caller, id);
  const size = record.sizeBytes;
  if (record.uploaded) return finished(record);
  const [start, end] = range ? [range.first, range.last + 1] : [0, size];
  if (range && (range.total !== size || start >= end || end > size)) {
    throw new Problem('invalid_value', `Content-Range: This is not a range of a file of ${size} bytes.`);
  }
  if (length !== undefined && length > end - start) throw overlong(end - start);

  const progress = await withPart(server, id, async (part) => {
    if (range && start !== (await part.stat()).size) return undefined;
    const reached = await writeBody(part, body, start, end);
    if (!(await isCurrent(server, id, part))) return undefined;
    if (range && reached < size) {
      const offset = await durableSize(server, part);
      return offset < size ? { offset, done: false } : undefined;
    }
    const result = await finish(server, caller, record, part);
    if (!result) throw new Problem('hash_mismatch');
    return result;
  });
  // A piece that was out of turn, or was overtaken, learns where the upload stands.
  const { offset, done } = progress ?? (await uploadProgress(server, caller, id));
  return { offset, done };
}
