// Saves what this version leaves on a phone and on a server: npx tsx tests/release-data/keepRelease.ts
import fs from 'node:fs';
import path from 'node:path';
import { issueDraftKey } from '@/services/work/drafts';
import { version } from '../../package.json';
import { deviceFor } from '../support/device';
import { spawnServer } from '../support/server';
import { createWorld } from '../support/world';
import { FILES, RELEASES } from './releases';

async function keepRelease(folder: string): Promise<void> {
  if (fs.existsSync(folder)) throw new Error(`${folder} exists, and a release's data never changes.`);
  const server = await spawnServer({ data: path.join(folder, 'server') });
  const world = await createWorld(server);
  const audit = await world.started({
    template: [
      [{}, { type: 'number' }, { type: 'text' }],
      [{ evidenceRequired: true }, { riskGrade: 'critical' }, { type: 'rating' }],
    ],
  });
  const [synced, counted, described, photographed, critical, rated] = audit.questions;
  fs.mkdirSync(path.join(folder, 'phone'));
  const phone = await deviceFor(world, 'auditor-a', { folder: path.join(folder, 'phone') });
  await phone.answer(audit, synced, 'yes');
  await phone.answer(audit, counted, '-3.5');
  await phone.answer(audit, described, 'Tür offen', { remark: 'Two\nlines' });
  await phone.attach(audit, synced, FILES.uploaded);
  await phone.work.submitSection(audit.id, synced.sectionId);
  await phone.syncAll();

  await phone.answer(audit, photographed, 'yes', { remark: 'Swept today' });
  await phone.attach(audit, photographed, FILES.onQuestion);
  await phone.answer(audit, critical, 'no');
  await phone.attach(audit, issueDraftKey(audit.id, critical.id), FILES.onIssue);
  await phone.raise(audit, { questionId: critical.id, ownerId: world.auditee.id });
  await phone.answer(audit, rated, '4');
  await phone.work.submitSection(audit.id, rated.sectionId);
  await phone.work.submitAudit(audit.id);
  await phone.workspace.close();
  await server.stop();

  for (const name of ['tokens.json', 'user.json', 'capture.tmp']) fs.rmSync(phone.pathOf(name));
  const facts = { code: world.code, password: world.password, auditId: audit.id };
  fs.writeFileSync(path.join(folder, 'facts.json'), `${JSON.stringify(facts, null, 2)}\n`);
}

void keepRelease(path.join(RELEASES, version));
