import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import { CryptoDigestAlgorithm, digest } from 'expo-crypto';
import { letScreenDraw } from './foreground';

/** Every photo and audio recording fits. The platform's digest is far faster, but takes only a whole file. */
const WHOLE_FILE_BYTES = 4 * 1024 * 1024;
const SLICE_BYTES = 64 * 1024;
const BUSY_MS = 25;

type ReadRange = (start: number, end: number) => Promise<Uint8Array<ArrayBuffer>>;

/** SHA-256 as hex, in little memory and without holding the screen still. */
export async function hashFile(sizeBytes: number, read: ReadRange): Promise<string> {
  if (sizeBytes <= WHOLE_FILE_BYTES) {
    return bytesToHex(new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, await read(0, sizeBytes))));
  }
  const hash = sha256.create();
  let busySince = performance.now();
  for (let start = 0; start < sizeBytes; start += SLICE_BYTES) {
    hash.update(await read(start, Math.min(start + SLICE_BYTES, sizeBytes)));
    if (performance.now() - busySince < BUSY_MS) continue;
    await letScreenDraw();
    busySince = performance.now();
  }
  return bytesToHex(hash.digest());
}
