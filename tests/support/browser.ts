import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { chromium, type BrowserContext, type Page } from 'playwright-core';
import { findChromium } from '../../scripts/chromium.mjs';

export const PHONE_SIZE = { width: 390, height: 844 };
export const DESK_SIZE = { width: 1280, height: 800 };

export interface BrowserOptions {
  viewport?: { width: number; height: number };
  geolocation?: { latitude: number; longitude: number; accuracy?: number };
  permissions?: string[];
  locale?: string;
  timezoneId?: string;
  /** The browser's text size setting: 2 is 200%. */
  textScale?: number;
}

/** One person's Chromium, with a fake camera and microphone, on a profile that survives `restart`. */
export class Browser {
  context!: BrowserContext;
  page!: Page;
  /** Requests to any origin but the app's. There should be none, and none can leave the machine. */
  readonly foreignRequests: string[] = [];
  /** Uncaught exceptions and breaches of the content security policy. */
  readonly pageErrors: string[] = [];
  private readonly profile = mkdtempSync(path.join(tmpdir(), 'internal-audit-browser-'));
  private isOffline = false;

  private constructor(
    readonly origin: string,
    private readonly options: BrowserOptions,
  ) {}

  /** Opens the app at `url`. */
  static async open(url: string, options: BrowserOptions = {}) {
    const browser = new Browser(new URL(url).origin, options);
    await browser.launch(url);
    return browser;
  }

  private async launch(url: string) {
    const { textScale = 1, ...options } = this.options;
    this.context = await chromium.launchPersistentContext(this.profile, {
      executablePath: findChromium(),
      viewport: PHONE_SIZE,
      locale: 'en-GB',
      permissions: ['camera', 'microphone', 'geolocation'],
      offline: this.isOffline,
      args: [
        '--use-fake-device-for-media-stream',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-quic',
        '--disable-sync',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
        `--blink-settings=defaultFontSize=${16 * textScale}`,
      ],
      ...options,
    });
    this.context.setDefaultTimeout(20_000);
    this.context.on('request', (request) => {
      const { protocol, origin } = new URL(request.url());
      if (protocol.startsWith('http') && origin !== this.origin) this.foreignRequests.push(request.url());
    });
    this.context.on('weberror', (error) => this.pageErrors.push(String(error.error())));
    this.context.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) this.pageErrors.push(message.text());
    });
    this.page = this.context.pages()[0]!;
    await this.page.goto(url);
  }

  /** Holds across a restart. */
  async setOffline(isOffline: boolean) {
    this.isOffline = isOffline;
    await this.context.setOffline(isOffline);
  }

  /** Resolves once the app can be started with no network. */
  async waitForOfflineShell() {
    await this.page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');
  }

  /** Quits and starts again. `page` and `context` are new afterwards. */
  async restart(at = '/') {
    await this.context.close();
    await this.launch(new URL(at, this.origin).href);
  }

  async close() {
    await this.context.close();
    rmSync(this.profile, { recursive: true, force: true, maxRetries: 5 });
  }
}

const axeSource = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

/** What axe finds against WCAG 2.2 A and AA, one line an element. */
export async function accessibilityViolations(page: Page): Promise<string[]> {
  await page.evaluate(axeSource);
  const tags = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
  const { violations } = await page.evaluate<import('axe-core').AxeResults>(
    `axe.run({ runOnly: ${JSON.stringify(tags)} })`,
  );
  return violations.flatMap(({ id, help, nodes }) =>
    nodes.map((node) => `${id}: ${help}: ${node.html.slice(0, 300)}`),
  );
}
