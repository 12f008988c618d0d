import { crc32, deflateSync } from 'node:zlib';
import { palette } from '@/constants/palette';

const [WIDTH, HEIGHT] = [480, 360];
const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
const colours = [
  palette.edge,
  palette.muted,
  palette.card,
  palette.line,
  palette.primary.dark,
  palette.success.mark,
];
const [DESK, BOARD, PAPER, RULE, INK, TICK] = [0, 1, 2, 3, 4, 5];

function chunk(type: string, data: Buffer): Buffer {
  const framed = Buffer.concat([Buffer.alloc(4), Buffer.from(type), data, Buffer.alloc(4)]);
  framed.writeUInt32BE(data.length);
  framed.writeUInt32BE(crc32(framed.subarray(4, -4)), framed.length - 4);
  return framed;
}

/** A drawing of an inspection record on a clipboard, as a PNG. It stands for the sample's photos. */
export function drawRecord(variant: number): Buffer {
  // Each row of pixels starts with its filter type, 0.
  const pixels = Buffer.alloc((WIDTH + 1) * HEIGHT);
  const box = (colour: number, left: number, top: number, width: number, height: number) => {
    for (let y = top; y < top + height; y++) {
      const start = y * (WIDTH + 1) + 1 + left;
      pixels.fill(colour, start, start + width);
    }
  };
  box(DESK, 0, 0, WIDTH, HEIGHT);
  box(BOARD, 110, 20, 260, 325);
  box(PAPER, 124, 42, 232, 290);
  box(RULE, 205, 12, 70, 38);
  box(INK, 144, 68, 120, 10);
  for (let line = 0; line < 8; line++) {
    const top = 102 + line * 27;
    box(INK, 144, top + 4, 70 + (((line + variant) * 37) % 80), 4);
    box(TICK, 322, top, 12, 12);
    box(RULE, 144, top + 18, 192, 2);
  }

  // Eight bits a pixel, each an index into the palette.
  const header = Buffer.from([0, 0, 0, 0, 0, 0, 0, 0, 8, 3, 0, 0, 0]);
  header.writeUInt32BE(WIDTH, 0);
  header.writeUInt32BE(HEIGHT, 4);
  return Buffer.concat([
    PNG_SIGNATURE,
    chunk('IHDR', header),
    chunk('PLTE', Buffer.from(colours.join('').replaceAll('#', ''), 'hex')),
    chunk('IDAT', deflateSync(pixels)),
    chunk('IEND', Buffer.alloc(0)),
  ]);
}
