// Draws the files in assets/. Usage: npx tsx scripts/draw-icons.mjs
import path from 'node:path';
import { chromium } from 'playwright-core';
import { palette } from '../constants/palette.ts';
import { findChromium } from './chromium.mjs';
import { root } from './shell.mjs';

const blue = palette.primary.DEFAULT;

/** A map pin that holds a tick: checked, on the spot. */
const mark = (scale) => `
  <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">
    <path fill="${palette.card}" d="M50 17a26 26 0 0 1 26 26c0 17-16 31-23.4 39a3.5 3.5 0 0 1-5.2 0C40 74 24 60 24 43a26 26 0 0 1 26-26z"/>
    <path fill="none" stroke="${blue}" stroke-width="6.5" stroke-linecap="round" stroke-linejoin="round" d="M38.5 44l8 8 15-16"/>
  </g>`;
const tile = (radius) => `<rect width="100" height="100" rx="${radius}" fill="${blue}"/>`;

const drawings = [
  { file: 'icon.png', size: 1024, shapes: tile(0) + mark(1), isOpaque: true },
  // Android crops a third of this away.
  { file: 'adaptive-icon.png', size: 1024, shapes: mark(0.68) },
  { file: 'logo.png', size: 512, shapes: tile(22) + mark(1) },
];

const browser = await chromium.launch({ executablePath: findChromium() });
for (const { file, size, shapes, isOpaque } of drawings) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin:0"><svg viewBox="0 0 100 100" style="display:block">${shapes}</svg>`,
  );
  await page.screenshot({ path: path.join(root, 'assets', file), omitBackground: !isOpaque });
}
await browser.close();
