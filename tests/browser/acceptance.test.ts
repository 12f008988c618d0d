import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from 'vitest';
import { spawnServer, type TestServer } from '../support/server';
import { createWorld, type Plan, type World } from '../support/world';
import { UNIT_PLACE } from '../support/worldMember';
import { eventually, User } from './user';

let server: TestServer;
let world: World;
beforeAll(async () => void (server = await spawnServer()));
beforeEach(async () => void (world = await createWorld(server)));
afterEach(User.allLeave);
afterAll(() => server?.stop());

const CARD = /Harbour branch/;

async function inRunner(plan?: Plan) {
  const audit = await world.started(plan);
  const auditor = await User.signedIn(world, 'auditor-a');
  await auditor.tap(CARD);
  await auditor.tap('Continue');
  await auditor.sees(/^GPS/);
  return { auditor, held: () => world.read(audit), audit };
}

test('Subscription block', async () => {
  await server.setSubscription(world.code, false);
  const user = await User.arrive(server.url);
  await user.fill('Organisation code', world.code);
  await user.tap('Continue');
  await user.sees("Your organisation's subscription is inactive");
  expect(await user.labelled('Password').count()).toBe(0);

  await user.page.goto(`${server.url}/settings`);
  await user.labelled('Organisation code').waitFor();
  expect(await user.page.getByRole('tab').count()).toBe(0);
});

test('Several audits on one day', async () => {
  await world.scheduled();
  await world.scheduled({ unitId: (await world.addUnit('Airport kiosk')).id });
  const auditor = await User.signedIn(world, 'auditor-a');
  await auditor.control(CARD).waitFor();
  await auditor.control(/Airport kiosk/).waitFor();
  expect(await auditor.page.getByRole('heading', { level: 2 }).allTextContents()).toEqual([
    expect.stringMatching(/^Today/),
  ]);
  expect(await auditor.control('Upcoming', 'tab').getAttribute('aria-selected')).toBe('true');
});

test('Reject needs a reason', async () => {
  const audit = await world.scheduled();
  const [auditor, lead] = [await User.signedIn(world, 'auditor-a'), await User.signedIn(world, 'lead')];
  await lead.control(CARD).waitFor();
  await auditor.tap(CARD);
  await auditor.tap('Reject');
  await auditor.tap('Reject assignment');
  await auditor.sees('Give a reason.');
  expect((await world.read(audit)).assignments).toMatchObject([{ response: 'pending' }]);

  await auditor.fill('Reason', 'I am on leave');
  await auditor.tap('Reject assignment');
  await auditor.sees('Rejected');
  await eventually(() => world.read(audit)).toMatchObject({
    status: 'scheduled',
    assignments: [{ response: 'rejected', reason: 'I am on leave' }],
  });
  await lead.refresh();
  await lead.sees(/Auditor A rejected .*I am on leave/);
  await lead.sees('Needs reassignment');
});

test('Offline run and sync', async () => {
  const { auditor, held } = await inRunner({ template: [[{}, {}, {}, {}, {}]] });
  await auditor.goOffline();
  await auditor.addPhoto(1);
  for (const number of [1, 2, 3, 4, 5]) await auditor.answer(number, 'Yes');
  await auditor.sees('6 to send');

  await auditor.browser.restart();
  await auditor.control(CARD).getByText('6 pending').waitFor();
  await auditor.tap(CARD);
  await auditor.tap(/^Section 1/);
  await auditor.sees('5 of 5 answered');
  await auditor.sees('6 to send');
  await auditor.control(/^Open photo 1/).waitFor();
  expect((await held()).answers).toEqual([]);

  await auditor.goOnline();
  await auditor.sees('All sent');
  expect(await held()).toMatchObject({
    answers: Array(5).fill({ value: 'yes' }),
    evidence: [{ kind: 'photo', uploadState: 'done' }],
  });
});

test('Offline geo-tag', async () => {
  const { auditor, held } = await inRunner();
  await auditor.goOffline();
  const moved = { lat: 52.5202, lng: UNIT_PLACE.lng };
  await auditor.browser.context.setGeolocation({ latitude: moved.lat, longitude: moved.lng, accuracy: 7 });
  await auditor.sees(/^GPS.*7 m/);
  await auditor.answer(1, 'Yes');
  await auditor.goOnline();
  await eventually(held).toMatchObject({ answers: [{ ...moved, locationSource: 'live' }] });
});

test('Partial submission', async () => {
  const { auditor, held } = await inRunner({ template: [[{}], [{}], [{}]] });
  await auditor.answer(1, 'Yes');
  await auditor.submitSection();
  await auditor.sees(/^Read-only: .*submitted this section/);
  expect(await auditor.control('No', 'radio').isDisabled()).toBe(true);
  await auditor.back();
  await auditor.sees('Partially submitted');
  await eventually(held).toMatchObject({ status: 'partially_submitted' });
});

test('Mandatory question gate', async () => {
  const { auditor, held } = await inRunner();
  await auditor.answer(1, 'Yes');
  await auditor.submitSection();
  await auditor.question(2).getByText('This question must be answered.').waitFor();
  await auditor.sees('All sent');
  expect(await held()).toMatchObject({ status: 'in_progress', sectionSubmissions: [] });
});

test('Weighted score', async () => {
  const { auditor, held } = await inRunner({ template: [[{ riskGrade: 'low' }, { riskGrade: 'critical' }]] });
  await auditor.answer(1, 'Yes');
  await auditor.answer(2, 'No');
  await auditor.tap('Dismiss');
  await auditor.sees(/^Issue dismissed/);
  await auditor.submitSection();
  await auditor.submitAudit();
  await auditor.sees('16.7 · Grade D · 1 critical failure');
  await eventually(held).toMatchObject({ status: 'in_review', score: 16.7, grade: 'D' });
});

test('Co-auditor sections', async () => {
  const auditors = [world.auditorA, world.auditorB];
  const { auditor } = await inRunner({ template: [[{}], [{}]], auditors, sections: [[], [1]] });
  await auditor.back();
  await auditor.tap(/^Section 2/);
  await auditor.sees('Read-only: this section is assigned to Auditor B.');
  expect(await auditor.control('Yes', 'radio').isDisabled()).toBe(true);
  expect(await auditor.control(/Add evidence|Submit section/).count()).toBe(0);
});

test('Issue lifecycle', async () => {
  const issue = await world.auditorA.raise(await world.started(), { ownerId: world.auditee.id });
  const held = () => world.lead.get(`/issues/${issue.id}`);
  const auditee = await User.signedIn(world, 'auditee');
  await auditee.tap(/Exit blocked/);
  await auditee.fill('Your response', 'The boxes have been moved.');
  await auditee.tap('Add response');
  await auditee.sees('Responded by Auditee');
  await auditee.tap('Mark complied');
  await eventually(held).toMatchObject({ status: 'complied' });

  const lead = await User.signedIn(world, 'lead');
  await lead.openTab('Issues');
  await lead.tap('Complied', 'radio');
  await lead.tap(/Exit blocked/);
  await lead.tap('Close issue');
  await lead.sees('Closed by Lead');
  expect(await lead.text(/^(Raised|Responded|Marked complied|Closed) by /).allTextContents()).toEqual([
    'Raised by Auditor A',
    'Responded by Auditee',
    'Marked complied by Auditee',
    'Closed by Lead',
  ]);
  await eventually(held).toMatchObject({ status: 'closed' });
});

test('Submitted evidence locked', async () => {
  const { auditor } = await inRunner({ template: [[{ evidenceRequired: true }], [{}]] });
  await auditor.answer(1, 'Yes');
  await auditor.addPhoto(1);
  await auditor.control('Delete photo 1').waitFor();
  await auditor.submitSection();
  await auditor.sees(/^Read-only/);
  await auditor.control(/^Open photo 1/).waitFor();
  expect(await auditor.control(/^Delete/).count()).toBe(0);
});

test('Reassign', async () => {
  await world.addUser('auditor-d');
  await world.accepted({ auditors: [await world.addUser('auditor-c')] });
  const auditorC = await User.signedIn(world, 'auditor-c');
  await auditorC.control(CARD).waitFor();

  const lead = await User.signedIn(world, 'lead');
  await lead.tap(CARD);
  await lead.tap('Reassign');
  await lead.choose('To', 'Auditor D');
  await lead.tap('Reassign audit');
  await lead.sees('Response pending');

  await auditorC.refresh();
  await auditorC.sees('No audits scheduled');
  const auditorD = await User.signedIn(world, 'auditor-d');
  await auditorD.tap(/Harbour branch.*Branch checklist/);
  await auditorD.control('Accept').waitFor();
  await auditorD.sees('Response pending');
});
