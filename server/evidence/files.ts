import { createHash, randomUUID } from 'node:crypto';
import { constants } from 'node:fs';
import { type FileHandle, mkdir, open, rename, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { ServerContext } from '../context';
import { type EvidenceRow, remoteKeyOf } from './store';

type Media = Pick<ServerContext, 'mediaFolder'>;

export const filePath = ({ mediaFolder }: Media, remoteKey: string): string => join(mediaFolder, remoteKey);

/** Holds unfinished uploads, each under its evidence's id. */
export const incomingFolder = ({ mediaFolder }: Media): string => join(mediaFolder, 'incoming');
const partPath = (media: Media, id: string) => join(incomingFolder(media), id);

/** For a `catch`: a missing file gives undefined. */
export function unlessMissing(error: NodeJS.ErrnoException): undefined {
  if (error.code !== 'ENOENT') throw error;
}

async function withFile<Result>(
  path: string,
  flags: string | number,
  use: (file: FileHandle) => Promise<Result>,
) {
  const file = await open(path, flags, 0o600);
  try {
    return await use(file);
  } finally {
    await file.close();
  }
}

/** Puts a file, or a folder's list of names, on the disk. */
export const syncPath = (path: string): Promise<void> => withFile(path, 'r', (file) => file.sync());

export async function withPart<Result>(media: Media, id: string, use: (part: FileHandle) => Promise<Result>) {
  await mkdir(incomingFolder(media), { recursive: true, mode: 0o700 });
  return withFile(partPath(media, id), constants.O_RDWR | constants.O_CREAT, use);
}

/** How many bytes of a part would survive a power cut. */
export async function durableSize(media: Media, part: FileHandle): Promise<number> {
  const { size } = await part.stat();
  if (size > 0) await Promise.all([part.sync(), syncPath(incomingFolder(media))]);
  return size;
}

/** Whether the part is still the upload's own, and not one that was dropped while a request hung on it. */
export async function isCurrent(media: Media, id: string, part: FileHandle): Promise<boolean> {
  return (await stat(partPath(media, id)).catch(unlessMissing))?.ino === (await part.stat()).ino;
}

export const dropPart = (media: Media, id: string): Promise<void> => rm(partPath(media, id), { force: true });

export async function writeAt(file: FileHandle, bytes: Uint8Array, position: number): Promise<void> {
  for (let done = 0; done < bytes.length;) {
    done += (await file.write(bytes, done, bytes.length - done, position + done)).bytesWritten;
  }
}

/** Reads a file through one buffer, into `copy` if given, and says whether it is the recorded one. */
async function matchesRecord(file: FileHandle, record: EvidenceRow, copy?: FileHandle): Promise<boolean> {
  const hash = createHash('sha256');
  const buffer = Buffer.allocUnsafe(Math.min(record.sizeBytes, 1024 * 1024));
  for (let size = 0; ;) {
    const { bytesRead } = await file.read(buffer, 0, buffer.length, size);
    if (bytesRead === 0) return size === record.sizeBytes && hash.digest('hex') === record.sha256;
    hash.update(buffer.subarray(0, bytesRead));
    if (copy) await writeAt(copy, buffer.subarray(0, bytesRead), size);
    size += bytesRead;
  }
}

export async function holdsFile(media: Media, record: EvidenceRow): Promise<boolean> {
  const path = filePath(media, remoteKeyOf(record));
  return (await withFile(path, 'r', (file) => matchesRecord(file, record)).catch(unlessMissing)) ?? false;
}

/**
 * Makes a whole part the finished file, if it is the recorded one. What is checked and kept is a copy,
 * because a request that still hangs, perhaps on another server, could write to the part again.
 */
export async function promote(media: Media, part: FileHandle, record: EvidenceRow): Promise<boolean> {
  const draft = `${partPath(media, record.id)}.${randomUUID()}`;
  const target = filePath(media, remoteKeyOf(record));
  try {
    if (!(await withFile(draft, 'wx', (copy) => matchesRecord(part, record, copy)))) return false;
    await syncPath(draft);
    await mkdir(dirname(target), { recursive: true, mode: 0o700 });
    await rename(draft, target);
    await Promise.all([dirname(target), dirname(dirname(target)), media.mediaFolder].map(syncPath));
    return true;
  } finally {
    await rm(draft, { force: true });
  }
}

export async function removeFiles(media: Media, id: string, remoteKey: string): Promise<void> {
  await Promise.all([dropPart(media, id), rm(filePath(media, remoteKey), { force: true })]);
}
