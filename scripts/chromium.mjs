import { existsSync } from 'node:fs';
import path from 'node:path';
import { chromium } from 'playwright-core';

/** The Chromium on PATH, else the one that Playwright has installed, else undefined. */
export const findChromium = () =>
  (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((folder) => ['chromium', 'chromium-browser'].map((name) => path.join(folder, name)))
    .concat(chromium.executablePath())
    .find((candidate) => existsSync(candidate));
