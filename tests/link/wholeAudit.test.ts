import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { issueDraftKey } from '@/services/work/drafts';
import { noNetwork } from '../support/deviceNetwork';
import { setUpField, valuesOf } from './support';

const field = setUpField();

test('an audit done offline, across a restart, arrives with its photos, its issue and its score', async () => {
  const { world } = field;
  const audit = await world.scheduled({
    template: [[{ evidenceRequired: true }, { riskGrade: 'critical' }], [{ type: 'rating' }]],
  });
  const [photographed, critical, rated] = audit.questions;
  const [photo, issuePhoto] = [randomBytes(700_000), randomBytes(2_000)];
  const phone = await field.phone();
  phone.intercept = noNetwork;

  await phone.work.respondToAssignment(audit.id, { response: 'accepted' });
  await phone.work.startAudit(audit.id);
  await phone.answer(audit, photographed, 'yes', { remark: 'Swept today' });
  const photoId = await phone.attach(audit, photographed, photo);
  await phone.answer(audit, critical, 'no');
  const issuePhotoId = await phone.attach(audit, issueDraftKey(audit.id, critical.id), issuePhoto);
  await phone.raise(audit, { questionId: critical.id, ownerId: world.auditee.id });
  await phone.answer(audit, rated, '4');
  for (const section of audit.template.sections) await phone.work.submitSection(audit.id, section.id);
  await phone.work.submitAudit(audit.id);
  await phone.sync.now();
  expect(phone.sync.state.failure?.code).toBe('offline');

  await phone.restart();
  expect((await phone.queue()).total).toBe(11);
  expect((await phone.view(audit)).audit.status).toBe('in_review');
  phone.intercept = undefined;
  await phone.syncAll();

  const arrived = await world.read(audit);
  // (2 + 0 + 1.5) of (2 + 5 + 2).
  expect(arrived).toMatchObject({ status: 'in_review', score: 38.9, grade: 'D', criticalFailures: 1 });
  expect(valuesOf(arrived)).toEqual(['yes', 'no', '4']);
  expect(arrived.answers[0]).toMatchObject({ remark: 'Swept today', site: 'on' });
  expect(arrived.issues).toMatchObject([{ ownerId: world.auditee.id, evidence: [{ uploadState: 'done' }] }]);
  expect((await world.lead.send('GET', `/evidence/${photoId}/file`)).bytes.equals(photo)).toBe(true);
  expect((await world.lead.send('GET', `/evidence/${issuePhotoId}/file`)).bytes).toEqual(issuePhoto);
  expect((await phone.queue()).total).toBe(0);
  expect((await phone.view(audit)).audit.score).toBe(38.9);
  expect(phone.files()).toEqual([]);
});
