import { expect, test } from 'vitest';
import { onEachEngine } from '../support/serverInProcess';
import { recordOf } from '../support/worldMember';
import { expectProblem } from './expectations';

const PHOTO = Buffer.from('a photo');

onEachEngine('submission and review', (contract) => {
  test('each gate names its questions until it is met', async () => {
    const world = await contract.world();
    const a = world.auditorA;
    const critical = { riskGrade: 'critical' } as const;
    const audit = await world.started({
      template: [[{}, { evidenceRequired: true, mandatory: false }, critical, critical], [{}]],
    });
    const [plain, pictured, raised, dismissed] = audit.questions;
    const blockers = async (code: string) =>
      (
        await expectProblem(
          a.send('POST', `/audits/${audit.id}/sections/${plain.sectionId}/submit`),
          422,
          code,
        )
      ).questionIds;

    await a.push(audit, [
      a.edit(raised, 'no'),
      a.edit(dismissed, 'no'),
      a.edit(plain, null, { remark: 'Later' }),
    ]);
    expect(await blockers('mandatory_unanswered')).toEqual([plain.id]);
    await a.answer(audit, plain, 'na');
    expect(await blockers('evidence_missing')).toEqual([pictured.id]);
    await a.push(audit, [], [recordOf(PHOTO, { questionId: pictured.id })]);
    expect(await blockers('issue_undecided')).toEqual([raised.id, dismissed.id]);
    await a.raise(audit, { questionId: raised.id });
    await a.answer(audit, dismissed, 'no', { issueDismissed: true });
    expect(await a.submit(audit, audit.template.sections[0])).toMatchObject({
      status: 'partially_submitted',
      score: null,
    });
  });

  test('the score comes from the questions, under the checklist and settings of the day it was scheduled', async () => {
    const world = await contract.world();
    const { auditorA: a, admin } = world;
    const audit = await world.started({ template: [[{ riskGrade: 'low' }], [{ riskGrade: 'critical' }]] });
    await admin.patch('/organisation', {
      riskMultipliers: { low: 9, medium: 9, high: 9, critical: 9 },
      gradeBands: [{ grade: 'Pass', min: 0 }],
    });
    const next = await admin.put(`/templates/${audit.templateId}`, {
      name: 'Shorter',
      sections: [{ title: 'Only', questions: [{ text: 'New?' }] }],
    });
    expect(next.version).toBe(2);

    await a.push(audit, [
      a.edit(audit.questions[0], 'yes'),
      a.edit(audit.questions[1], 'no', { issueDismissed: true }),
    ]);
    await Promise.all(audit.template.sections.map((section) => a.submit(audit, section)));
    const result = { status: 'submitted', score: 16.7, grade: 'D', criticalFailures: 1, templateVersion: 1 };
    expect(await world.read(audit)).toMatchObject(result);
    expect((await a.get(`/templates/${audit.templateId}`)).version).toBe(1);
    await expectProblem(a.send('GET', `/templates/${audit.templateId}?version=2`), 404, 'not_found');
    expect(await admin.get('/templates')).toMatchObject([{ version: 2, questionCount: 1 }]);
  });

  test('an audit of nothing but NA is not scored', async () => {
    const world = await contract.world();
    const audit = await world.started({ template: [[{}]] });
    await world.auditorA.answer(audit, audit.questions[0], 'na');
    const submitted = await world.auditorA.submit(audit, audit.template.sections[0]);
    expect(submitted).toMatchObject({ status: 'submitted', score: null, grade: null });
  });

  test('a section is submitted by its owner only, and by only one of two who race', async () => {
    const world = await contract.world();
    const { auditorA: a, auditorB: b } = world;
    const optional = [{ mandatory: false }];
    const audit = await world.started({
      template: [optional, optional],
      auditors: [a, b],
      sections: [[], [0]],
    });
    const [owned, open] = audit.template.sections.map(
      ({ id }) => `/audits/${audit.id}/sections/${id}/submit`,
    );
    await expectProblem(a.send('POST', owned), 403, 'section_not_yours');
    const replies = await Promise.all([a.send('POST', open), b.send('POST', open)]);
    expect(replies.map(({ status, body }) => body.code ?? status).sort()).toEqual([200, 'section_submitted']);
  });

  test('an answer that races the submission is either in the score or late', async () => {
    const world = await contract.world();
    const { auditorA: a, auditorB: b } = world;
    const template = await world.addTemplate([[{}, { mandatory: false }]]);
    for (let round = 0; round < 8; round += 1) {
      const audit = await world.started({ template, auditors: [a, b] });
      await a.answer(audit, audit.questions[0], 'yes');
      const racers = [
        () => b.push(audit, [b.edit(audit.questions[1], 'no')]),
        () => a.submit(audit, template.sections[0]),
      ];
      await Promise.all((round % 2 ? racers : racers.reverse()).map((race) => race()));
      const { score, answers } = await world.read(audit);
      expect([score, answers[1].history.length]).toEqual(answers[1].value === 'no' ? [50, 0] : [100, 1]);
    }
  });

  test('steps go in order, repeat harmlessly, and the last waits for the files', async () => {
    const world = await contract.world();
    const { auditorA: a, lead } = world;
    const audit = await world.started({ template: [[{ mandatory: false }]] });
    const path = `/audits/${audit.id}/steps`;
    const record = recordOf(PHOTO, { questionId: audit.questions[0].id });
    await a.push(audit, [], [record]);
    await expectProblem(a.send('POST', path, { step: 'submit' }), 422, 'sections_open');
    await a.submit(audit, audit.template.sections[0]);
    await a.step(audit, 'submit');
    expect(await a.step(audit, 'submit')).toMatchObject({ status: 'in_review', workflowStep: 1 });

    await expectProblem(a.send('POST', path, { step: 'review' }), 403, 'forbidden');
    await expectProblem(lead.send('POST', path, { step: 'approve' }), 422, 'step_out_of_turn');
    await expectProblem(lead.send('POST', path, { step: 'bless' }), 422, 'invalid_value');
    await lead.step(audit, 'review', { note: 'Fine' });
    await expectProblem(
      lead.send('POST', path, { step: 'approve', overrideReason: ' ' }),
      422,
      'evidence_awaited',
    );
    await a.upload(record, PHOTO);
    expect((await lead.step(audit, 'approve')).status).toBe('approved');

    const log = await lead.get(`/audits/${audit.id}/log`);
    expect(log.map(({ actorName, action }) => `${actorName} ${action}`)).toEqual([
      'Lead scheduled',
      'Auditor A accepted',
      'Auditor A started',
      'Auditor A answered',
      'Auditor A section_submitted',
      'Auditor A step_taken',
      'Lead step_taken',
      'Auditor A file_received',
      'Lead step_taken',
    ]);
  });
});
