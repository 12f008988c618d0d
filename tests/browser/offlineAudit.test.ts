import { createHash } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { accessibilityViolations, Browser, type BrowserOptions } from '../support/browser';
import { spawnServer } from '../support/server';
import { createWorld, type World } from '../support/world';
import { UNIT_PLACE } from '../support/worldMember';
import { signIn } from './signIn';

let server: Awaited<ReturnType<typeof spawnServer>>;
const browsers: Browser[] = [];
beforeAll(async () => void (server = await spawnServer()));
afterAll(async () => {
  await Promise.all(browsers.map((browser) => browser.close()));
  await server.stop();
});

const button = ({ page }: Browser, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).last();
const shown = ({ page }: Browser, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();
const question = ({ page }: Browser, number: number) => page.getByTestId(`question-${number}`);

async function answer(browser: Browser, number: number, choice: string) {
  await question(browser, number).getByRole('radio', { name: choice, exact: true }).click();
  await question(browser, number).getByRole('radio', { name: choice, exact: true, checked: true }).waitFor();
}

async function auditorAt(world: World, options?: BrowserOptions) {
  const geolocation = { latitude: UNIT_PLACE.lat, longitude: UNIT_PLACE.lng, accuracy: 8 };
  const browser = await Browser.open(server.url, { geolocation, ...options });
  browsers.push(browser);
  await signIn(browser, world, 'auditor-a');
  await button(browser, new RegExp(world.unit.name)).click();
  return browser;
}

test('an audit run offline, across a browser restart, reaches the server whole and rightly scored', async () => {
  const world = await createWorld(server);
  const audit = await world.accepted({
    template: [
      [
        { riskGrade: 'low', evidenceRequired: true },
        { riskGrade: 'high', weight: 2 },
        { type: 'rating', riskGrade: 'critical' },
        { type: 'number' },
      ],
    ],
  });
  const browser = await auditorAt(world);
  await browser.waitForOfflineShell();
  await browser.setOffline(true);

  await button(browser, 'Start').click();
  await shown(browser, /^GPS/);
  await answer(browser, 1, 'Yes');
  await answer(browser, 2, 'No');
  await question(browser, 1).getByRole('button', { name: 'Add evidence' }).click();
  await button(browser, 'Take photo').click();
  await shown(browser, 'Photo saved');
  await button(browser, 'Done').click();

  await browser.restart();
  await button(browser, new RegExp(world.unit.name)).click();
  await button(browser, 'Continue').click();
  await shown(browser, '2 of 4 answered');
  await shown(browser, /^GPS/);
  await answer(browser, 3, '4');
  await question(browser, 4).getByLabel('Number').pressSequentially('12.5');
  await button(browser, 'Submit section').click();
  await shown(browser, 'Provisional audit score');
  await button(browser, 'Submit section').click();
  await button(browser, 'Submit audit').click();
  await shown(browser, 'Submitting hands the audit to a lead');
  await button(browser, 'Submit audit').click();
  await shown(browser, 'In review');
  expect(await world.read(audit)).toMatchObject({ status: 'accepted', answers: [] });

  await browser.setOffline(false);
  await expect
    .poll(async () => (await world.read(audit)).evidence[0]?.uploadState, { timeout: 60_000 })
    .toBe('done');
  const held = await world.read(audit);
  // (1 × 1 + 0 × 6 + 0.75 × 5) / 12
  expect(held).toMatchObject({ status: 'in_review', score: 39.6, grade: 'D' });
  expect(
    audit.questions.map(({ id }) => held.answers.find((given) => given.questionId === id)),
  ).toMatchObject(
    ['yes', 'no', '4', '12.5'].map((value) => ({
      value,
      lat: UNIT_PLACE.lat,
      lng: UNIT_PLACE.lng,
      site: 'on',
    })),
  );
  const [photo] = held.evidence;
  const bytes: Buffer = (await world.lead.send('GET', `/evidence/${photo.id}/file`)).bytes;
  expect(bytes.subarray(0, 2)).toEqual(Buffer.from([0xff, 0xd8]));
  expect(createHash('sha256').update(bytes).digest('hex')).toBe(photo.sha256);
  expect(photo).toMatchObject({ site: 'on', sizeBytes: bytes.length });
  expect([...browser.foreignRequests, ...browser.pageErrors]).toEqual([]);
});

test('the runner works at 200% text size', async () => {
  const world = await createWorld(server);
  const audit = await world.started({ template: [[{}, { type: 'rating' }, { type: 'text' }]] });
  const browser = await auditorAt(world, { textScale: 2 });
  await button(browser, 'Continue').click();
  await answer(browser, 1, 'Yes');
  await answer(browser, 2, '5');
  await button(browser, 'Next unanswered').click();
  await question(browser, 3).getByLabel('Answer').pressSequentially('All in order');

  const overflowing = await browser.page.evaluate(() =>
    [...document.querySelectorAll('[role=radio], [role=button], [role=switch], button, textarea')]
      .filter((control) => control.getBoundingClientRect().right > innerWidth)
      .map((control) => control.textContent),
  );
  expect(overflowing).toEqual([]);
  expect(await accessibilityViolations(browser.page)).toEqual([]);

  await button(browser, 'Submit section').click();
  await shown(browser, 'Provisional audit score');
  await button(browser, 'Submit section').click();
  await expect.poll(async () => (await world.read(audit)).score, { timeout: 60_000 }).toBe(100);
  expect((await world.read(audit)).answers.map(({ value }) => value)).toContain('All in order');
});
