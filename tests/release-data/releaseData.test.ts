import fs from 'node:fs';
import path from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { databaseFile, mediaFolderIn } from '@/server/commands/dataFolder';
import { openContext } from '@/server/context';
import { createServer } from '@/server/createServer';
import { Device } from '../support/device';
import { SettableClock } from '../support/deviceHardware';
import { tempFolder } from '../support/server';
import { signIn } from '../support/worldMember';
import { FILES, RELEASES } from './releases';

/** This version of the server and of the app, on copies of what a release left behind. */
async function openCopyOf(release: string, now: () => number) {
  const copy = tempFolder();
  fs.cpSync(path.join(RELEASES, release), copy, { recursive: true });
  const data = path.join(copy, 'server');
  const context = await openContext({
    database: { file: databaseFile(data) },
    mediaFolder: mediaFolderIn(data),
    now,
  });
  const app = await createServer(context);
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const phone = new Device(url, { folder: path.join(copy, 'phone'), clock: new SettableClock(now) });
  onTestFinished(async () => {
    phone.dispose();
    await app.close();
    await context.db.destroy();
    fs.rmSync(copy, { recursive: true });
  });
  const facts = JSON.parse(fs.readFileSync(path.join(copy, 'facts.json'), 'utf8'));
  await phone.signIn(facts, 'auditor-a');
  return { phone, lead: await signIn(url, facts.code, 'lead', facts.password), audit: { id: facts.auditId } };
}

const ANSWERS = [
  { value: 'yes', remark: null },
  { value: '-3.5', remark: null },
  { value: 'Tür offen', remark: 'Two\nlines' },
  { value: 'yes', remark: 'Swept today' },
  { value: 'no', remark: null },
  { value: '4', remark: null },
].map((answer) => ({ ...answer, site: 'on' }));

describe.each(fs.readdirSync(RELEASES))('the work left pending in version %s', (release) => {
  test.each([
    ['today', 0],
    ['in ten years', 3_653 * 86_400_000],
  ])('opens and arrives whole %s', async (_when, aheadMs) => {
    const { phone, lead, audit } = await openCopyOf(release, () => Date.now() + aheadMs);
    expect(await phone.queue()).toMatchObject({ total: 8, failed: 0 });
    expect(Object.values((await phone.view(audit)).answers)).toMatchObject(ANSWERS);

    await phone.syncAll();

    const arrived = await lead.get(`/audits/${audit.id}`);
    // (2 + 2 + 0 + 1.5) of (2 + 2 + 5 + 2).
    expect(arrived).toMatchObject({
      status: 'in_review',
      score: 50,
      grade: 'C',
      criticalFailures: 1,
      answers: ANSWERS,
      issues: [{ title: 'Exit blocked' }],
    });
    const files: string[] = [];
    for (const { id } of [...arrived.evidence, ...arrived.issues[0].evidence]) {
      files.push(String((await lead.send('GET', `/evidence/${id}/file`)).bytes));
    }
    expect(files.sort()).toEqual(Object.values(FILES).map(String).sort());
    expect((await phone.queue()).total).toBe(0);
    expect((await phone.view(audit)).audit.score).toBe(50);
  });
});
