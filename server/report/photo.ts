import { readFile } from 'node:fs/promises';
import { inflateSync } from 'node:zlib';
import type { Line } from './typesetter';

/** What pdfkit's `openImage` returns, which its typings leave out. */
interface OpenedImage {
  width: number;
  height: number;
  /** A JPEG's rotation tag: from 5 up, it lies on its side. */
  orientation?: number;
  /** A JPEG's colour space, if a PDF can hold it. */
  colorSpace?: string;
  /** A PNG's compressed pixels. */
  imgData?: Uint8Array;
  obj: { end(): void } | null;
  embed(doc: PDFKit.PDFDocument): void;
}

export const PHOTO_WIDTH = 150;
const PHOTO_HEIGHT = 150;
const MAX_PNG_BYTES = 100_000_000;
const JPEG_END = Buffer.from([0xff, 0xd9]);

/** pdfkit copies most images in unread, so a broken one would print as a blank with no word of why. */
function isWhole(image: OpenedImage, bytes: Buffer): boolean {
  if (!image.imgData)
    return Boolean(image.colorSpace && image.width && image.height) && bytes.includes(JPEG_END);
  return (
    image.width * image.height * 4 <= MAX_PNG_BYTES &&
    inflateSync(image.imgData, { maxOutputLength: MAX_PNG_BYTES }).length > 0
  );
}

/** A stored photo, upright, or null when it cannot be printed. */
export async function photoOf(doc: PDFKit.PDFDocument, path: string): Promise<Line | null> {
  let image: OpenedImage | undefined;
  try {
    const bytes = await readFile(path);
    image = (doc as unknown as { openImage(bytes: Buffer): OpenedImage }).openImage(bytes);
    if (!isWhole(image, bytes)) return null;
    image.embed(doc);
  } catch {
    // The document never ends while an object that it began is open.
    image?.obj?.end();
    return null;
  }
  const { width, height, orientation = 1 } = image;
  const shape = orientation > 4 ? width / height : height / width;
  return {
    height: Math.min(PHOTO_HEIGHT, PHOTO_WIDTH * shape),
    draw: (x, y) => doc.image(image as unknown as Buffer, x, y, { fit: [PHOTO_WIDTH, PHOTO_HEIGHT] }),
  };
}
