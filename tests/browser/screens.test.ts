import { readFileSync } from 'node:fs';
import path from 'node:path';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { spawnServer, type TestServer } from '../support/server';
import { type Inspect, inspectorOf } from './inspector';
import { signIn } from './signIn';
import { User } from './user';

let server: TestServer;
beforeAll(async () => void (server = await spawnServer({ args: ['--sample'] })));
afterEach(User.allLeave);
afterAll(() => server?.stop());

type Tour = (user: User, inspect: Inspect) => Promise<void>;

const audits: Tour = async (user, inspect) => {
  await inspect('home', 'Riverside shop');
  await user.tap(/^Ring Road fuel station.*Scheduled/);
  await inspect('audit-scheduled', 'Sections');
  await user.back();
  await user.tap('Past', 'tab');
  await inspect('home-past', 'Approved');
  await user
    .control(/Approved/)
    .first()
    .click();
  await inspect('audit-approved', 'Sections');
  await user.tap('Open report');
  await inspect('report', 'Share PDF');
  await user.back();
  await user.back();
  await user.tap('Upcoming', 'tab');
};

const fieldwork: Tour = async (user, inspect) => {
  await user.tap(/^Harbour Street branch.*Accepted/);
  await inspect('audit-shared', 'Sections');
  await user.tap('Request reschedule');
  await inspect('reschedule', 'Proposed start');
  await user.tap('Cancel');
  await user.tap('Reject');
  await inspect('reject', 'Reason');
  await user.tap('Cancel');
  await user.back();
  await user.tap(/^Riverside shop.*Accepted/);
  await user.tap('Start');
  await user.answer(1, 'Yes');
  await inspect('runner', '1 of 6 answered');
  await user.question(1).getByRole('button', { name: 'Add evidence' }).click();
  await user.tap('Take photo');
  await inspect('capture', 'Photo saved');
  await user.tap('Done');
  await user
    .question(1)
    .getByRole('switch', { name: /Flag issue/ })
    .click();
  await inspect('issue-form', 'Save issue');
  await user.back();
  await user.tap('Submit section');
  await inspect('section-summary', 'Provisional audit score');
  for (let screens = 3; screens > 0; screens--) await user.back();
};

const oversight: Tour = async (user, inspect) => {
  await user.tap('New schedule');
  await inspect('schedule', 'Start date');
  await user.back();
  await user.tap(/^Station Road shop.*Scheduled/);
  await user.tap('Reassign');
  await inspect('reassign', 'Reassign audit');
  await user.tap('Cancel');
  await user.back();
  await user.openTab('Review');
  await inspect('review-queue', 'Audits to review');
  await user.tap(/Waiting for/);
  await inspect('review', /^Next step/);
  await user.back();
  await user.openTab('Dashboard');
  await inspect('dashboard', 'Average score by unit');
};

const administration: Tour = async (user, inspect) => {
  await user.openTab('Admin');
  await inspect('admin', 'Users and roles');
  const lists = [
    ['users', 'Users and roles', 'Auditor A', 'Save user'],
    ['units', 'Units', 'Riverside shop', 'Save unit'],
    ['checklists', 'Checklists and workflows', 'Shop standards audit', /Shop floor/],
  ] as const;
  for (const [name, tile, entry, words] of lists) {
    await user.tap(tile);
    await inspect(name, entry);
    await user.tap(new RegExp(`^${entry}`));
    await inspect(`${name}-form`, words);
    await user.back();
    await user.back();
  }
  const pages = {
    'Import a checklist': 'Choose file',
    'Risk weights': /^Save/,
    'Grade bands': /^Save/,
    'Time zone': /^Save/,
    'API keys': /^No .*keys/i,
  };
  for (const [tile, words] of Object.entries(pages)) {
    await user.tap(tile);
    await inspect(tile.toLowerCase().replaceAll(' ', '-'), words);
    await user.back();
  }
};

const everyone: Tour = async (user, inspect) => {
  await user.openTab('Issues');
  await inspect('issues', /Due \d/);
  await user
    .control(/Due \d/)
    .first()
    .click();
  await inspect('issue', 'Your response');
  await user.back();
  await user.tap(/^Notices/);
  await inspect('notices', /^(Mark all as read|No unread notices)$/);
  await user.back();
  await user.openTab('Settings');
  await inspect('settings', 'Sync now');
  await user.tap(/^Pending uploads/);
  await inspect('pending-uploads', 'Pending uploads');
};

test.each([
  ['auditor-a', [audits, fieldwork, everyone]],
  ['lead', [audits, oversight, everyone]],
  ['admin', [audits, oversight, administration, everyone]],
  ['auditee', [everyone]],
])('the screens of %s pass axe and fit at 390 and 1280 px', { timeout: 400_000 }, async (username, tours) => {
  const user = await User.arrive(server.url);
  const { inspect, faults } = inspectorOf(user, username);

  await inspect('sign-in', 'Organisation code');
  const password = readFileSync(path.join(server.data, 'sample-password.txt'), 'utf8');
  await signIn(user.browser, { code: 'SAMPLE', password }, username);
  for (const tour of tours) await tour(user, inspect);
  expect(faults).toEqual([]);
});
