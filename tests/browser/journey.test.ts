import { readFileSync } from 'node:fs';
import { extractText } from 'unpdf';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { spawnServer, type TestServer } from '../support/server';
import { PASSWORD } from '../support/world';
import { UNIT_PLACE } from '../support/worldMember';
import { User } from './user';

const CHECKLIST = `Section;Question;Type;Risk;Weight;Evidence required
Cash;Is the vault locked?;Yes/No;High;2;Yes
Cash;How tidy are the tills?;Rating;Low;0,5;No
Safety;Are the fire exits clear?;Yes/No;Critical;1;No
Safety;Is the first-aid kit complete?;Yes/No;Medium;1;No
`;
// Yes × 6, a rating of 3 (a half) × 0.5, no × 5 and yes × 2 earn 8.25 of 13.5.
const RESULT = '61.1 · Grade C · 1 critical failure';
const UNIT = /Quay branch/;

let server: TestServer;
beforeAll(async () => void (server = await spawnServer()));
afterEach(User.allLeave);
afterAll(() => server?.stop());

async function addUnit(admin: User) {
  await admin.tap('Units');
  await admin.tap('Add unit');
  await admin.fill('Name', 'Quay branch');
  await admin.fill('Latitude', String(UNIT_PLACE.lat));
  await admin.fill('Longitude', String(UNIT_PLACE.lng));
  await admin.tap('Save unit');
  await admin.control(UNIT).waitFor();
  await admin.back();
}

async function addPeople(admin: User) {
  await admin.tap('Users and roles');
  const people = { Lead: 'Audit lead', 'Auditor A': 'Auditor', 'Auditor B': 'Auditor', Auditee: 'Auditee' };
  for (const [name, role] of Object.entries(people)) {
    await admin.tap('Add user');
    await admin.fill('Name', name);
    await admin.fill('Username', name.toLowerCase().replace(' ', '-'));
    await admin.fill('Password', PASSWORD);
    await admin.choose('Role', role);
    if (role === 'Auditee') await admin.tap(UNIT, 'checkbox');
    await admin.tap('Save user');
    await admin.control(new RegExp(`^${name}`)).waitFor();
  }
  await admin.back();
}

async function importChecklist(admin: User) {
  await admin.tap('Import a checklist');
  const [chooser] = await Promise.all([admin.page.waitForEvent('filechooser'), admin.tap('Choose file')]);
  await chooser.setFiles({ name: 'Branch visit.csv', mimeType: 'text/csv', buffer: Buffer.from(CHECKLIST) });
  await admin.sees(/^4 questions in 2 sections/);
  await admin.tap('Import checklist');
  await admin.sees('Version 1');
}

async function schedule(lead: User) {
  await lead.tap('New schedule');
  await lead.choose('Unit', 'Quay branch');
  await lead.choose('Checklist', 'Branch visit');
  await lead.tap('Auditor A', 'checkbox');
  await lead.tap('Auditor B', 'checkbox');
  await lead.choose('Cash', 'Auditor A');
  await lead.choose('Safety', 'Auditor B');
  await lead.tap('Save schedule');
  await lead.sees('Response pending');
  await lead.back();
}

async function startOffline(auditor: User) {
  await auditor.tap(/Quay branch.*Ready offline/);
  await auditor.goOffline();
  await auditor.tap('Accept');
  await auditor.tap('Start');
  await auditor.sees(/^GPS/);
}

async function sharedPdf(lead: User) {
  const [download] = await Promise.all([lead.page.waitForEvent('download'), lead.tap('Share PDF')]);
  const { text } = await extractText(new Uint8Array(readFileSync(await download.path())), {
    mergePages: true,
  });
  return text.replace(/\s+/g, ' ');
}

test(
  'from an empty server to an approved audit, through the screens alone',
  { timeout: 400_000 },
  async () => {
    const organisation = { url: server.url, code: 'QUAY', password: PASSWORD };
    await server.createOrganisation(organisation.code, 'UTC', PASSWORD);

    const admin = await User.signedIn(organisation, 'admin');
    await admin.openTab('Admin');
    await addUnit(admin);
    await addPeople(admin);
    await importChecklist(admin);

    const lead = await User.signedIn(organisation, 'lead');
    await schedule(lead);

    const auditorA = await User.signedIn(organisation, 'auditor-a');
    await startOffline(auditorA);
    await auditorA.answer(1, 'Yes');
    await auditorA.addPhoto(1);
    await auditorA.answer(2, '3');
    await auditorA.submitSection();
    await auditorA.sees(/^Read-only: you submitted/);

    const auditorB = await User.signedIn(organisation, 'auditor-b');
    await startOffline(auditorB);
    await auditorB.answer(1, 'No');
    await auditorB.tap('Raise issue');
    await auditorB.fill('Title', 'Exit blocked by boxes');
    await auditorB.tap('Save issue');
    await auditorB.answer(2, 'Yes');
    await auditorB.submitSection();
    await auditorB.sees(/^Read-only: you submitted/);

    await auditorA.goOnline();
    await auditorA.sees('All sent');
    await auditorB.goOnline();
    await auditorB.submitAudit();
    await auditorB.sees(RESULT);
    await auditorB.hasSentAll();

    const auditee = await User.signedIn(organisation, 'auditee');
    await auditee.tap(/^Exit blocked by boxes/);
    await auditee.fill('Your response', 'The boxes have been moved.');
    await auditee.tap('Mark complied');
    await auditee.sees('Marked complied by Auditee');
    await auditee.hasSentAll();

    await lead.openTab('Review');
    await lead.refresh();
    await lead.sees('Issues to close');
    await lead.tap(/^Exit blocked by boxes/);
    await lead.tap('Close issue');
    await lead.sees('Closed by Lead');
    await lead.back();
    await lead.tap(/^Quay branch/);
    await lead.tap('Next step: Review');
    await lead.tap('Complete step');
    await lead.tap('Next step: Approve');
    await lead.tap('Approve audit');
    await lead.sees('Approved');

    await lead.tap('Report');
    const pdf = await sharedPdf(lead);
    for (const words of [
      'Quay branch',
      '61.1',
      'Grade C',
      'Exit blocked by boxes',
      'Closed',
      'On site',
      'Auditor B',
    ]) {
      expect(pdf).toContain(words);
    }
    expect(pdf).not.toContain('DRAFT');

    await lead.back();
    await lead.back();
    await lead.openTab('Dashboard');
    await lead.labelled(/^Audits completed in \w+: 1$/).waitFor();
    await lead.labelled('Overdue issues: 0').waitFor();
    await lead.labelled('Open issues by risk: Low 0, Medium 0, High 0, Critical 0').waitFor();
    await lead.sees(RESULT);
  },
);
