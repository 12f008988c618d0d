import type { Page } from 'playwright-core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { LIVE_FIX_MS } from '@/domain/location';
import { accessibilityViolations, Browser, type BrowserOptions } from '../support/browser';
import { spawnServer, type TestServer } from '../support/server';
import { createWorld, type World } from '../support/world';
import { UNIT_PLACE } from '../support/worldMember';
import { signIn } from './signIn';

let server: TestServer;
const browsers: Browser[] = [];
beforeAll(async () => void (server = await spawnServer()));
afterAll(async () => {
  await Promise.all(browsers.map((browser) => browser.close()));
  await server.stop();
});

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true }).last();
const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();

async function open(world: World, username: string, path: string, options?: BrowserOptions) {
  const geolocation = { latitude: UNIT_PLACE.lat, longitude: UNIT_PLACE.lng, accuracy: 8 };
  const browser = await Browser.open(server.url, { geolocation, ...options });
  browsers.push(browser);
  await signIn(browser, world, username);
  await browser.waitForOfflineShell();
  await browser.page.goto(server.url + path);
  return browser;
}

async function record(page: Page, kind: 'Video' | 'Audio', twoSecondsIn: RegExp) {
  await page.getByRole('tab', { name: kind }).click();
  await button(page, `Record ${kind.toLowerCase()}`).click();
  await shown(page, twoSecondsIn);
  await button(page, 'Stop recording').click();
  await shown(page, `${kind} saved`);
}

/** Ends this test's own Chromium with no chance to write anything more. */
async function kill({ context }: Browser) {
  const session = await context.browser()!.newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  const closed = context.waitForEvent('close');
  process.kill(processInfo.find(({ type }) => type === 'browser')!.id, 'SIGKILL');
  await closed;
}

/** Opens the photo, then plays the video and the audio after it. */
async function viewAll(page: Page) {
  const viewer = page.getByRole('dialog');
  await button(page, /^Open photo 1/).click();
  await expect
    .poll(() => viewer.locator('img').evaluate((image: HTMLImageElement) => image.naturalWidth))
    .toBeGreaterThan(600);
  await shown(page, 'On site · 0 m from the unit · ±8 m');
  await viewer.getByText('Auditor A').waitFor();

  for (const kind of ['video', 'audio']) {
    await viewer.getByRole('button', { name: 'Next' }).click();
    const played = await viewer.locator(kind).evaluate(async (player: HTMLVideoElement) => {
      await player.play();
      await new Promise((resolve, reject) => Object.assign(player, { onended: resolve, onerror: reject }));
      return { seconds: player.currentTime, height: player.videoHeight };
    });
    expect(played.seconds).toBeGreaterThan(0.5);
    expect(played.height).toBe(kind === 'video' ? 720 : undefined);
  }
  expect(await accessibilityViolations(page)).toEqual([]);
  await viewer.getByRole('button', { name: 'Close' }).click();
}

test('a photo, a video and audio captured offline survive a killed browser, upload, and play for the lead', async () => {
  const world = await createWorld(server);
  const audit = await world.started({ template: [[{}]] });
  const runner = `/audit/${audit.id}/run`;
  const auditor = await open(world, 'auditor-a', runner);
  await shown(auditor.page, 'GPS ±8 m');
  await auditor.setOffline(true);
  // Chromium writes cookies late. Quitting once puts the sign-in on disk, so that the kill tries the files alone.
  await auditor.restart(runner);
  await shown(auditor.page, 'GPS ±8 m');

  await button(auditor.page, 'Add evidence').click();
  await button(auditor.page, 'Take photo').click();
  await shown(auditor.page, 'Photo saved');
  await record(auditor.page, 'Video', /Recording · 0:5[0-8] left/);
  await record(auditor.page, 'Audio', /Recording · 4:5[0-8] left/);
  expect(await accessibilityViolations(auditor.page)).toEqual([]);

  await kill(auditor);
  await auditor.restart(runner);
  await button(auditor.page, /^Open audio 3, .*To upload/).waitFor();
  await viewAll(auditor.page);
  expect((await world.read(audit)).evidence).toEqual([]);

  await auditor.setOffline(false);
  await expect
    .poll(async () => (await world.read(audit)).evidence, { timeout: 60_000 })
    .toMatchObject(
      ['photo', 'video', 'audio'].map((kind) => ({ kind, uploadState: 'done', locationSource: 'live' })),
    );

  const lead = await open(world, 'lead', `/review/${audit.id}`);
  await shown(lead.page, '3 of 3 files received');
  await viewAll(lead.page);
  for (const browser of [auditor, lead])
    expect([browser.pageErrors, browser.foreignRequests]).toEqual([[], []]);
});

test('going back in the middle of a recording keeps it', async () => {
  const world = await createWorld(server);
  const audit = await world.started({ template: [[{}]] });
  const { page } = await open(world, 'auditor-a', `/audit/${audit.id}/run`);
  await button(page, 'Add evidence').click();
  await page.getByRole('tab', { name: 'Video' }).click();
  await button(page, 'Record video').click();
  await shown(page, /Recording · 0:5[0-8] left/);
  await page.goBack();
  await button(page, /^Open video 1, .*Received/).waitFor();
});

test('a browser that refuses the camera, the microphone and the position says how to allow them', async () => {
  const world = await createWorld(server);
  const audit = await world.started({ template: [[{}]] });
  const { page } = await open(world, 'auditor-a', `/audit/${audit.id}/run`, { permissions: [] });
  await shown(page, 'Location denied');
  await button(page, 'Add evidence').click();
  await shown(page, /Camera access is denied.*site's settings/);
  expect(await button(page, 'Take photo').isDisabled()).toBe(true);
  await page.getByRole('tab', { name: 'Audio' }).click();
  await shown(page, /Microphone access is denied/);
  expect(await button(page, 'Record audio').isDisabled()).toBe(true);
  expect(await accessibilityViolations(page)).toEqual([]);
});

test('a browser that does not move keeps a live fix', async () => {
  const world = await createWorld(server);
  const audit = await world.started({ template: [[{}]] });
  const { page } = await open(world, 'auditor-a', `/audit/${audit.id}/run`);
  await shown(page, 'GPS ±8 m');
  await page.waitForTimeout(LIVE_FIX_MS + 6000);
  expect(await page.getByText('GPS ±8 m').isVisible()).toBe(true);
});
