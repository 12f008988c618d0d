// The forms, dialogs and states that a walk through the sample does not reach, because they change it.
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { spawnServer, type TestServer } from '../support/server';
import { createWorld } from '../support/world';
import { inspectorOf } from './inspector';
import { User } from './user';

let server: TestServer;
beforeAll(async () => void (server = await spawnServer()));
afterEach(User.allLeave);
afterAll(() => server?.stop());

const LONG = { timeout: 400_000 };

test("an auditor's screens pass axe from sign-in to submission, offline and when blocked", LONG, async () => {
  const world = await createWorld(server);
  await world.started({
    template: [[{ riskGrade: 'critical' }, { type: 'number' }, { type: 'text', mandatory: false }]],
  });
  const user = await User.arrive(world.url);
  const { inspect, faults } = inspectorOf(user, 'auditor');

  await user.fill('Organisation code', world.code);
  await user.tap('Continue');
  await user.tap('Sign in');
  await inspect('credentials', 'Enter your password.');
  await user.fill('Username', 'auditor-a');
  await user.fill('Password', world.password);
  await user.tap('Sign in');
  await user.tap(new RegExp(`^${world.unit.name}`));
  await user.tap('Continue');
  await user.goOffline();

  await user.answer(1, 'No');
  await inspect('issue-proposal', /^A critical check failed/);
  await user.tap(/^Section 1 of 1/);
  await inspect('sections', 'Sections');
  await user.tap('Close');
  await user.tap('Search and filter');
  await inspect('runner-search', 'Needs attention');
  await user.tap('Close search');
  await user.submitSection();
  await inspect('runner-refused', 'This question must be answered.');
  await user.question(2).getByLabel('Number').fill('12');
  await user.tap('Dismiss');

  await user.question(1).getByRole('button', { name: 'Add evidence' }).click();
  await user.tap('Take photo');
  await user.sees('Photo saved');
  await user.tap('Audio', 'tab');
  await user.tap('Record audio');
  await inspect('recording', /^Recording · /);
  await user.tap('Stop recording');
  await user.sees('Audio saved');
  await user.tap('Done');
  await user.tap(/^Open photo 1/);
  await inspect('photo', 'SHA-256');
  await user.tap('Next');
  await inspect('audio', 'Length');
  await user.tap('Close');
  await user.tap('Delete photo 1');
  await inspect('delete-evidence', 'Delete this photo?');
  await user.tap('Cancel');

  await user.submitSection();
  await inspect('runner-sealed', /^Read-only/);
  await user.tap('Submit audit');
  await inspect('audit-summary', /^Submitting hands the audit/);
  await user.tap('Submit audit');
  await user.tap(/^Offline, /);
  await inspect('pending-work', /saved here and not yet sent/);

  await server.setSubscription(world.code, false);
  await user.goOnline();
  await inspect('blocked', /subscription is inactive$/);
  await user.tap('Sign out');
  await inspect('sign-out', 'Sign out with unsent work?');
  expect(faults).toEqual([]);
});

test("a lead's dialogs and the parts of a review pass axe", LONG, async () => {
  const world = await createWorld(server);
  const { auditorA, auditorB } = world;
  const shared = await world.accepted({ auditors: [auditorA, auditorB] });
  const finished = await world.started({ template: [[{}]] });
  await auditorA.answer(finished, finished.questions[0], 'no');
  const issue = await auditorA.raise(finished);
  await auditorA.submit(finished, finished.template.sections[0]);
  await auditorA.step(finished, 'submit');
  const user = await User.signedIn(world, 'lead');
  const { inspect, faults } = inspectorOf(user, 'lead');
  const open = (path: string) => user.page.goto(`${world.url}${path}`);

  await user.openTab('Settings');
  await user.tap(/^Check the connection/);
  await inspect('connection', 'Round trip');
  await user.tap('Close');
  await user.tap('Change password');
  await user.tap('Save password');
  await inspect('password', 'Enter your current password.');

  await open(`/audit/${shared.id}`);
  await user.tap('Call off');
  await inspect('call-off', 'Call off this audit?');
  await user.tap('Cancel');
  await user.tap('Edit schedule');
  await inspect('edit-schedule', 'Who does each section');

  await open(`/issue/${issue.id}`);
  await user.tap(/^(Set|Change) owner$/);
  await inspect('owner', 'Who owns this issue?');

  await open(`/review/${finished.id}`);
  await user.tap('All answers', 'tab');
  await inspect('review-answers', 'Section 1');
  await user.tap('Log', 'tab');
  await inspect('review-log', /^Took the step/);
  await user.tap(/^Next step/);
  await inspect('review-step', 'Note (optional)');

  await open('/admin/users');
  await inspect('forbidden', 'Your role does not allow this.');
  expect(faults).toEqual([]);
});

test("an admin's forms and dialogs pass axe", LONG, async () => {
  const world = await createWorld(server);
  const user = await User.signedIn(world, 'admin');
  const { inspect, faults } = inspectorOf(user, 'admin');
  const open = (path: string) => user.page.goto(`${world.url}/admin/${path}`);
  async function importFile(button: string | RegExp, text: string) {
    const [chooser] = await Promise.all([user.page.waitForEvent('filechooser'), user.tap(button)]);
    await chooser.setFiles({ name: 'Depot.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
  }

  await open('users/new');
  await user.choose('Role', 'Auditee');
  await user.tap('Save user');
  await inspect('new-user', 'Enter a name.');

  await open('api-keys');
  await user.tap('New API key');
  await user.fill('Name', 'Head office');
  await inspect('new-api-key', 'The system that will use it.');
  await user.tap('Create key');
  await inspect('api-key', 'Copy the key now');
  await user.tap('I have copied it');
  await inspect('api-key-list', 'Head office');
  await user.tap('Revoke Head office');
  await inspect('revoke-key', 'Revoke Head office?');

  await open('units/new');
  await inspect('new-unit', 'Radius in metres');

  await open('checklists/import');
  await importFile('Choose file', 'Question,Risk\nIs the gate locked?,Purple');
  await inspect('import-refused', /^Row 2:/);
  await importFile(/^Depot.csv/, 'Question,Risk\nIs the gate locked?,High');
  await inspect('import-preview', 'Preview');
  await user.tap('Import checklist');

  await user.tap('Add checklist');
  await inspect('new-checklist', 'No sections yet');
  await user.tap(/^Workflow steps/);
  await inspect('workflow', 'Steps after submitting');
  await user.tap('Cancel');
  await user.tap('Add section');
  await user.fill('Title', 'Yard');
  await inspect('new-section', 'New section');
  await user.tap('Done');
  await user.tap('Add question');
  await inspect('new-question', 'New question');
  await user.tap('Cancel');
  await user.back();
  await inspect('leave-guard', 'Discard your changes?');
  expect(faults).toEqual([]);
});
