import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from 'vitest';
import { accessibilityViolations, Browser } from '../support/browser';
import { spawnServer, type TestServer } from '../support/server';
import { createWorld, type World } from '../support/world';
import { signIn } from './signIn';

let server: TestServer;
let world: World;
let browser: Browser;

beforeAll(async () => void (server = await spawnServer()));
afterAll(() => server.stop());
beforeEach(async () => {
  world = await createWorld(server);
  browser = await Browser.open(server.url);
});
afterEach(() => browser.close());

test('a second tab says that the app is open in another, and works once that is closed', async () => {
  await signIn(browser, world, 'auditor-a');
  const second = await browser.context.newPage();
  await second.goto(server.url);
  await second.getByText(/open in another tab/).waitFor();
  expect(await accessibilityViolations(second)).toEqual([]);

  await browser.page.close();
  await second.getByRole('button', { name: 'Try again' }).click();
  await second.getByText('No audits scheduled').waitFor();
});

test('six people take turns in one browser, and each sees only their own audit', async () => {
  const { page } = browser;
  for (const letter of 'cdefgh') {
    const auditor = await world.addUser(`auditor-${letter}`);
    await world.scheduled({ auditors: [auditor], unitId: (await world.addUnit(`Shop ${letter}`)).id });
    await signIn(browser, world, auditor.username);
    await page.getByText(`Shop ${letter}`, { exact: true }).waitFor();
    expect(await page.getByText(/^Shop \w$/).count()).toBe(1);

    await page.getByRole('tab', { name: 'Settings' }).click();
    await page.getByRole('button', { name: 'Sign out' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  }
  expect(browser.pageErrors).toEqual([]);
});
