import type { MediaFolder, Piece } from '../ports';
import { EmptyCaptureError } from './capturing';
import { hashFile } from './hashing';
import { folderNameOf, type MediaSource, type ServerFile } from './mediaSource';

function nullIfMissing(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

/** XMLHttpRequest, because fetch reports no upload progress. */
function upload(body: Blob, { url, headers, signal, onProgress }: Piece) {
  return new Promise<{ status: number; body: string }>((resolve, reject) => {
    signal.throwIfAborted();
    const request = new XMLHttpRequest();
    const abort = () => request.abort();
    request.open('PUT', url);
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.upload.onprogress = ({ loaded }) => onProgress(loaded);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = () => reject(new Error('The server could not be reached.'));
    request.onabort = () => reject(new Error('The upload was stopped.'));
    request.onloadend = () => signal.removeEventListener('abort', abort);
    signal.addEventListener('abort', abort);
    request.send(body);
  });
}

export function openMediaFolder(profileKey: string): MediaFolder {
  const folder = async () =>
    (await navigator.storage.getDirectory()).getDirectoryHandle(`evidence-${folderNameOf(profileKey)}`, {
      create: true,
    });
  const fileAt = async (localPath: string) => (await (await folder()).getFileHandle(localPath)).getFile();

  return {
    async keep(capture, fileName) {
      const captured = await fetch(capture.uri).then(
        (reply) => reply.blob(),
        () => null,
      );
      if (!captured?.size) throw new EmptyCaptureError();
      const handle = await (await folder()).getFileHandle(fileName, { create: true });
      // The file takes its contents all at once, when the pipe closes it.
      await captured.stream().pipeTo(await handle.createWritable());
      const kept = await handle.getFile();
      const sha256 = await hashFile(
        kept.size,
        async (start, end) => new Uint8Array(await kept.slice(start, end).arrayBuffer()),
      );
      return { localPath: fileName, sizeBytes: kept.size, sha256 };
    },

    sizeOf: (localPath) => fileAt(localPath).then((file) => file.size, nullIfMissing),

    async uriOf(localPath, mimeType) {
      return URL.createObjectURL(new Blob([await fileAt(localPath)], { type: mimeType }));
    },

    async list() {
      const names: string[] = [];
      for await (const [name] of (await folder()) as unknown as AsyncIterable<[string]>) names.push(name);
      // Chromium lists the scratch file of a write that is under way.
      return names.filter((name) => !name.endsWith('.crswap'));
    },

    async remove(localPath) {
      await (await folder()).removeEntry(localPath).catch(nullIfMissing);
    },

    async sendPiece(piece) {
      return upload((await fileAt(piece.localPath)).slice(piece.start, piece.end), piece);
    },
  };
}

/** Rejects when the site may not store files, as in some private windows. */
export async function freeBytes(): Promise<number> {
  await navigator.storage.getDirectory();
  const { quota = 0, usage = 0 } = await navigator.storage.estimate();
  return quota - usage;
}

export const discardCapture = (uri: string): void => URL.revokeObjectURL(uri);

/** An image or a player in a browser cannot send a bearer token, so the file is fetched first. */
export async function openServerFile({ url, headers }: ServerFile): Promise<MediaSource> {
  const reply = await fetch(url, { headers, redirect: 'error', credentials: 'omit' });
  if (!reply.ok) throw new Error(`The server answered ${reply.status}.`);
  return { uri: URL.createObjectURL(await reply.blob()) };
}

export const releaseSource = (uri: string): void => URL.revokeObjectURL(uri);
