import { createHash } from 'node:crypto';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { accessibilityViolations, type BrowserOptions } from '../support/browser';
import { spawnServer, type TestServer } from '../support/server';
import { createWorld, type World } from '../support/world';
import { UNIT_PLACE } from '../support/worldMember';
import { eventually, User } from './user';

let server: TestServer;
beforeAll(async () => void (server = await spawnServer()));
afterEach(User.allLeave);
afterAll(() => server?.stop());

async function auditorAt(world: World, options?: BrowserOptions) {
  const auditor = await User.signedIn(world, 'auditor-a', options);
  await auditor.tap(new RegExp(world.unit.name));
  return auditor;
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
  const auditor = await auditorAt(world);
  await auditor.goOffline();

  await auditor.tap('Start');
  await auditor.sees(/^GPS/);
  await auditor.answer(1, 'Yes');
  await auditor.answer(2, 'No');
  await auditor.addPhoto(1);

  await auditor.browser.restart();
  await auditor.tap(new RegExp(world.unit.name));
  await auditor.tap('Continue');
  await auditor.sees('2 of 4 answered');
  await auditor.sees(/^GPS/);
  await auditor.answer(3, '4');
  await auditor.question(4).getByLabel('Number').pressSequentially('12.5');
  await auditor.submitSection();
  await auditor.submitAudit();
  expect(await world.read(audit)).toMatchObject({ status: 'accepted', answers: [] });

  await auditor.goOnline();
  await eventually(async () => (await world.read(audit)).evidence[0]?.uploadState).toBe('done');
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
});

test('the runner works at 200% text size', async () => {
  const world = await createWorld(server);
  const audit = await world.started({ template: [[{}, { type: 'rating' }, { type: 'text' }]] });
  const auditor = await auditorAt(world, { textScale: 2 });
  await auditor.tap('Continue');
  await auditor.answer(1, 'Yes');
  await auditor.answer(2, '5');
  await auditor.tap('Next unanswered');
  await auditor.question(3).getByLabel('Answer').pressSequentially('All in order');

  const overflowing = await auditor.page.evaluate(() =>
    [...document.querySelectorAll('[role=radio], [role=button], [role=switch], button, textarea')]
      .filter((control) => control.getBoundingClientRect().right > innerWidth)
      .map((control) => control.textContent),
  );
  expect(overflowing).toEqual([]);
  expect(await accessibilityViolations(auditor.page)).toEqual([]);

  await auditor.submitSection();
  await eventually(async () => (await world.read(audit)).score).toBe(100);
  expect((await world.read(audit)).answers.map(({ value }) => value)).toContain('All in order');
});
