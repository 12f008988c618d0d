import path from 'node:path';
import { accessibilityViolations, DESK_SIZE, PHONE_SIZE } from '../support/browser';
import type { User } from './user';

/** Name a folder in SCREENSHOTS to keep a picture of every screen. */
const pictures = process.env.SCREENSHOTS;

/** Waits for the words that show a screen is ready, and inspects it at both widths. */
export type Inspect = (screen: string, words: string | RegExp) => Promise<void>;

/** Collects in `faults` what axe finds, and any screen that is wider than the window. */
export function inspectorOf(user: User, username: string) {
  const faults: string[] = [];
  const inspect: Inspect = async (screen, words) => {
    const { page } = user;
    for (const size of [DESK_SIZE, PHONE_SIZE]) {
      await page.setViewportSize(size);
      await user.sees(words);
      const found = await accessibilityViolations(page);
      if (await page.evaluate(() => document.documentElement.scrollWidth > innerWidth))
        found.push('too wide');
      faults.push(...found.map((fault) => `${screen} at ${size.width}: ${fault}`));
      if (pictures)
        await page.screenshot({ path: path.join(pictures, `${username}-${screen}-${size.width}.png`) });
    }
  };
  return { inspect, faults };
}
