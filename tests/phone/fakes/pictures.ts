import { readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { newCachePath, uriOf } from './state';

// Loaded by Node itself: inside jest's sandbox it is many times slower and cannot import its ES modules.
const jimp = () => process.getBuiltinModule('node:module').createRequire(__filename)('jimp').Jimp;

/** An EXIF block that holds only the orientation tag. */
function orientationTag(orientation: number) {
  const tiff = Buffer.from('4d4d002a00000008' + '0001' + '01120003000000010000' + '0000' + '00000000', 'hex');
  tiff.writeUInt16BE(orientation, 18);
  const payload = Buffer.concat([Buffer.from('Exif\0\0'), tiff]);
  return Buffer.concat([Buffer.from([0xff, 0xe1, 0, payload.length + 2]), payload]);
}

type Colour = [red: number, green: number, blue: number];

/** A real JPEG. An `orientation` of 6 is what a phone held upright writes: sideways pixels and a tag. */
export async function makeJpeg({
  width = 64,
  height = 48,
  orientation = 1,
  quality = 90,
  colourAt = (_x: number, _y: number): Colour => [46, 120, 183],
} = {}): Promise<Buffer> {
  const data = Buffer.alloc(width * height * 4, 255);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) data.set(colourAt(x, y), 4 * (y * width + x));
  }
  const jpeg = await jimp().fromBitmap({ width, height, data }).getBuffer('image/jpeg', { quality });
  return Buffer.concat([jpeg.subarray(0, 2), orientationTag(orientation), jpeg.subarray(2)]);
}

/** Applies the orientation tag, as both phones' decoders do. */
export const decodeJpeg = (bytes: Buffer) => jimp().fromBuffer(bytes);

class Releasable {
  private isReleased = false;
  release() {
    this.isReleased = true;
  }
  checkHeld() {
    if (this.isReleased) throw new Error('Cannot use shared object that was already released');
  }
}

class ImageRef extends Releasable {
  constructor(private image: any) {
    super();
  }
  get width() {
    return this.image.width;
  }
  get height() {
    return this.image.height;
  }
  /** Pixels alone, without the file's tags. */
  copy() {
    this.checkHeld();
    const { width, height, data } = this.image.bitmap;
    return jimp().fromBitmap({ width, height, data: Buffer.from(data) });
  }
  async saveAsync({ compress = 1 } = {}) {
    const bytes = await this.copy().getBuffer('image/jpeg', { quality: Math.round(compress * 100) });
    const path = newCachePath('ImageManipulator', '.jpg');
    writeFileSync(path, bytes);
    return { uri: uriOf(path), width: this.width, height: this.height };
  }
}

class Context extends Releasable {
  private size?: { w?: number; h?: number };
  constructor(private source: string | ImageRef) {
    super();
  }
  resize({ width, height }: { width?: number; height?: number }) {
    this.size = { w: width, h: height };
    return this;
  }
  async renderAsync() {
    this.checkHeld();
    const { source, size } = this;
    const image =
      typeof source === 'string' ? await decodeJpeg(readFileSync(fileURLToPath(source))) : source.copy();
    return new ImageRef(size ? image.resize({ ...size, mode: 'nearestNeighbor' }) : image);
  }
}

export const imageManipulator = {
  Context,
  Image: ImageRef,
  manipulate: (source: string | ImageRef) => new Context(source),
};
