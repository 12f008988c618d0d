import fs from 'node:fs';
import http from 'node:http';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { Platform } from 'react-native';
import { codedError, emit, emitter, phone, uriOf } from './state';

const FOREGROUND_SESSION = 1;
const PROGRESS_BYTES = 64 * 1024;

function needSpace(bytes: number) {
  if (phone().isStorageDenied) throw new Error('Missing permission to write the file');
  if (bytes > phone().freeBytes) throw new Error('No space left on device');
}

function noteRead(bytes: Uint8Array) {
  phone().largestRead = Math.max(phone().largestRead, bytes.length);
  return new Uint8Array(bytes);
}

class Entry {
  constructor(private location: string) {}
  get uri() {
    return this.location;
  }
  protected get path() {
    return fileURLToPath(this.location);
  }
  protected get stats() {
    return fs.statSync(this.path, { throwIfNoEntry: false });
  }
  validatePath() {
    if (!this.location.startsWith('file://')) throw new Error('URI is not absolute');
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

class FileSystemFile extends Entry {
  get exists() {
    return this.stats?.isFile() ?? false;
  }
  get size() {
    return this.stats?.size ?? null;
  }
  create({ overwrite = false, intermediates = false } = {}) {
    if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }
  write(content: string | Uint8Array) {
    needSpace(content.length);
    fs.writeFileSync(this.path, content);
  }
  async bytes() {
    return noteRead(fs.readFileSync(this.path));
  }
  async text() {
    return fs.readFileSync(this.path, 'utf8');
  }
  open() {
    // Android opens for reading and writing, which creates a missing file.
    const descriptor = fs.openSync(this.path, Platform.OS === 'android' ? 'a+' : 'r');
    return {
      offset: 0,
      readBytes(length: number) {
        const buffer = Buffer.alloc(length);
        const count = fs.readSync(descriptor, buffer, 0, length, this.offset);
        this.offset += count;
        return noteRead(buffer.subarray(0, count));
      },
      close: () => fs.closeSync(descriptor),
    };
  }
}

class FileSystemDirectory extends Entry {
  get exists() {
    return this.stats?.isDirectory() ?? false;
  }
  create({ intermediates = false, idempotent = false } = {}) {
    if (this.exists && idempotent) return;
    if (this.exists) throw new Error('The directory already exists');
    fs.mkdirSync(this.path, { recursive: intermediates });
  }
  listAsRecords() {
    return fs
      .readdirSync(this.path, { withFileTypes: true })
      .map((entry) => ({ isDirectory: entry.isDirectory(), uri: uriOf(join(this.path, entry.name)) }));
  }
}

export const fileSystem = {
  FileSystemFile,
  FileSystemDirectory,
  get documentDirectory() {
    return `${uriOf(phone().documents)}/`;
  },
  get cacheDirectory() {
    return `${uriOf(phone().cache)}/`;
  },
  get availableDiskSpace() {
    if (phone().isStorageDenied) throw new Error('Missing permission to read the volume');
    return phone().freeBytes;
  },
};

/** Resolves on any HTTP status, and with null once cancelled, as both native modules do. */
function uploadTaskStartAsync(url: string, fileUri: string, uuid: string, options: any) {
  if (Platform.OS === 'ios' && options.sessionType !== FOREGROUND_SESSION) {
    throw new Error('A background session never fails, so this fake does not offer one.');
  }
  const { uploads, isInAirplaneMode } = phone();
  return new Promise((resolve, reject) => {
    if (isInAirplaneMode) throw codedError('ERR_FILESYSTEM_CANNOT_UPLOAD', 'The network is offline.');
    const body = fs.readFileSync(fileURLToPath(fileUri));
    const headers = { ...options.headers, 'Content-Length': body.length };
    const request = http.request(url, { method: options.httpMethod, headers }, (reply) => {
      const parts: Buffer[] = [];
      reply.on('data', (part) => parts.push(part));
      reply.on('error', reject);
      reply.on('end', () =>
        resolve({ status: reply.statusCode, headers: reply.headers, body: Buffer.concat(parts).toString() }),
      );
    });
    request.on('error', reject).on('close', () => uploads.delete(uuid));
    uploads.set(uuid, {
      cancel() {
        resolve(null);
        request.destroy();
      },
      cut: () => request.destroy(new Error('The network connection was lost.')),
      abandon() {
        resolve(new Promise(() => {}));
        request.destroy();
      },
    });
    const sendFrom = (start: number) => {
      if (start >= body.length) return void request.end();
      const totalBytesSent = Math.min(start + PROGRESS_BYTES, body.length);
      request.write(body.subarray(start, totalBytesSent), (error) => {
        if (error || request.destroyed) return;
        const data = { totalBytesSent, totalBytesExpectedToSend: body.length };
        emit('expo-file-system.uploadProgress', { uuid, data });
        sendFrom(totalBytesSent);
      });
    };
    sendFrom(0);
  });
}

export const legacyFileSystem = {
  ...emitter,
  uploadTaskStartAsync,
  networkTaskCancelAsync: async (uuid: string) => phone().uploads.get(uuid)?.cancel(),
  async copyAsync({ from, to }: { from: string; to: string }) {
    needSpace(fs.statSync(fileURLToPath(from)).size);
    await fs.promises.copyFile(fileURLToPath(from), fileURLToPath(to));
  },
};
