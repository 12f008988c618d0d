import { Directory, File, Paths } from 'expo-file-system';
import { copyAsync, createUploadTask, FileSystemSessionType } from 'expo-file-system/legacy';
import type { MediaFolder, Piece } from '../ports';
import { EmptyCaptureError } from './capturing';
import { hashFile } from './hashing';
import { folderNameOf, type MediaSource, type ServerFile } from './mediaSource';

let piecesCut = 0;

function readRange(file: File, start: number, end: number): Uint8Array<ArrayBuffer> {
  // Opening a missing file would create it on Android.
  if (!file.exists) throw new Error('The file is no longer on this phone.');
  const handle = file.open();
  try {
    handle.offset = start;
    return handle.readBytes(end - start);
  } finally {
    handle.close();
  }
}

function removeFile(file: File): void {
  if (file.exists) file.delete();
}

async function upload(file: File, { url, headers, signal, onProgress }: Piece) {
  const task = createUploadTask(
    url,
    file.uri,
    // A background session on iOS would retry for ever, out of reach of the stall timeout.
    { httpMethod: 'PUT', headers, sessionType: FileSystemSessionType.FOREGROUND },
    ({ totalBytesSent }) => onProgress(totalBytesSent),
  );
  let cancel = () => {};
  // Android never settles the task when the link breaks in the middle of the reply.
  const cancelled = new Promise<null>((resolve) => {
    cancel = () => {
      resolve(null);
      void task.cancelAsync();
    };
  });
  signal.addEventListener('abort', cancel);
  try {
    const reply = signal.aborted ? null : await Promise.race([task.uploadAsync(), cancelled]);
    if (!reply) throw new Error('The upload was stopped.');
    return { status: reply.status, body: reply.body };
  } finally {
    signal.removeEventListener('abort', cancel);
  }
}

export function openMediaFolder(profileKey: string): MediaFolder {
  // Looked up on every use: iOS moves the documents folder when the app is updated.
  const folder = () => new Directory(Paths.document, 'evidence', folderNameOf(profileKey));
  const fileAt = (localPath: string) => new File(folder(), localPath);

  return {
    async keep(capture, fileName) {
      const captured = new File(capture.uri);
      if (!captured.exists || !captured.size) throw new EmptyCaptureError();
      folder().create({ intermediates: true, idempotent: true });
      const kept = fileAt(fileName);
      await copyAsync({ from: captured.uri, to: kept.uri });
      const sizeBytes = kept.size;
      const sha256 = await hashFile(sizeBytes, async (start, end) => readRange(kept, start, end));
      return { localPath: fileName, sizeBytes, sha256 };
    },

    async sizeOf(localPath) {
      const file = fileAt(localPath);
      return file.exists ? file.size : null;
    },

    uriOf: async (localPath) => fileAt(localPath).uri,

    async list() {
      const entries = folder().exists ? folder().list() : [];
      return entries.map((entry) => entry.name);
    },

    remove: async (localPath) => removeFile(fileAt(localPath)),

    async sendPiece(piece) {
      // The upload task sends whole files only, so the piece becomes one for a moment.
      const pieceFile = new File(Paths.cache, `upload-piece-${piecesCut++}`);
      try {
        pieceFile.create({ overwrite: true });
        pieceFile.write(readRange(fileAt(piece.localPath), piece.start, piece.end));
        return await upload(pieceFile, piece);
      } finally {
        removeFile(pieceFile);
      }
    },
  };
}

/** Rejects when the app may not use the device's storage. */
export const freeBytes = async (): Promise<number> => Paths.availableDiskSpace;

/** Deletes a capture's temporary file, once it is saved or given up. */
export const discardCapture = (uri: string): void => removeFile(new File(uri));

/** Native images and players send the headers themselves, and stream. */
export const openServerFile = async ({ url, headers }: ServerFile): Promise<MediaSource> => ({
  uri: url,
  headers,
});

/** Frees what `uriOf` or `openServerFile` holds in a browser. A phone holds nothing. */
export function releaseSource(_uri: string): void {}
