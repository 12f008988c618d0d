import { limits } from '@/domain/limits';
import type { Capture } from '../ports';
import { discardCapture } from './media';

interface Size {
  width: number;
  height: number;
}

/** Quality gives way before pixels do: 2,560 along an A4 page is about 220 dpi, enough for small print. */
const attempts = [
  { longEdge: 2560, quality: 0.8 },
  { longEdge: 2560, quality: 0.6 },
  { longEdge: 2048, quality: 0.6 },
  { longEdge: 1600, quality: 0.5 },
  { longEdge: 1024, quality: 0.5 },
];

type EncodeJpeg = (size: Size, quality: number) => Promise<{ uri: string; sizeBytes: number }>;

/** The best JPEG of a picture that fits the limit. No encoder takes a target size, so it is found by trying. */
export async function fitPhoto({ width, height }: Size, encode: EncodeJpeg): Promise<Capture> {
  for (const { longEdge, quality } of attempts) {
    const scale = Math.min(1, longEdge / Math.max(width, height));
    const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
    const { uri, sizeBytes } = await encode(size, quality);
    if (sizeBytes <= limits.photoBytes) return { kind: 'photo', uri, mimeType: 'image/jpeg' };
    discardCapture(uri);
  }
  throw new Error('The photo could not be made small enough. Take it again.');
}
