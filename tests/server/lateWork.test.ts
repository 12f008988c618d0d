import { expect, test } from 'vitest';
import { onEachEngine } from '../support/serverInProcess';
import { type Member, recordOf } from '../support/worldMember';
import { expectProblem } from './expectations';

const PHOTO = Buffer.from('a photo');

const lateNotices = async (member: Member) =>
  (await member.pull()).notices.filter(({ kind }) => kind === 'late_work');

onEachEngine('late work', (contract) => {
  test('a critical "no" that arrives after sealing is kept, leaves the score alone and holds up approval', async () => {
    const world = await contract.world();
    const { auditorA: a, auditorB: b, lead } = world;
    const audit = await world.started({ template: [[{ riskGrade: 'critical' }]], auditors: [a, b] });
    const [question] = audit.questions;
    await a.answer(audit, question, 'yes');
    await a.submit(audit, audit.template.sections[0]);

    const late = b.edit(question, 'no');
    for (let sends = 0; sends < 2; sends += 1) {
      expect((await b.push(audit, [late])).body.refused).toMatchObject([
        { code: 'section_submitted', kept: true },
      ]);
    }
    expect(await world.read(audit)).toMatchObject({
      score: 100,
      criticalFailures: 0,
      answers: [{ value: 'yes', history: [{ value: 'no', answeredBy: b.id, why: 'late' }] }],
    });
    expect(await lateNotices(lead)).toMatchObject([
      { text: expect.stringMatching(/^Auditor B .* Branch checklist at Harbour branch/) },
    ]);

    await a.step(audit, 'submit');
    await lead.step(audit, 'review');
    await expectProblem(
      lead.send('POST', `/audits/${audit.id}/steps`, { step: 'approve' }),
      422,
      'late_work',
    );
    const approved = await lead.step(audit, 'approve', { overrideReason: 'Checked again' });
    expect(approved).toMatchObject({
      status: 'approved',
      steps: [{}, {}, { overrideReason: 'Checked again' }],
    });
  });

  test('work sent before the start passes no gate, and a retry applies it', async () => {
    const world = await contract.world();
    const a = world.auditorA;
    const audit = await world.accepted({ template: [[{ evidenceRequired: true }]] });
    const [question] = audit.questions;
    const submit = () => a.send('POST', `/audits/${audit.id}/sections/${question.sectionId}/submit`);
    const [edit, record] = [a.edit(question, 'yes'), recordOf(PHOTO, { questionId: question.id })];
    expect((await a.push(audit, [edit], [record])).body.refused).toMatchObject([
      { questionId: question.id, code: 'not_started', kept: true },
      { evidenceId: record.id, code: 'not_started', kept: true },
    ]);
    expect(await world.read(audit)).toMatchObject({
      answers: [{ value: null, history: [{ value: 'yes', why: 'late' }] }],
      evidence: [{ late: true }],
    });

    await a.start(audit);
    await expectProblem(submit(), 422, 'mandatory_unanswered');
    await a.push(audit, [edit]);
    await expectProblem(submit(), 422, 'evidence_missing');
    await a.push(audit, [], [record]);
    expect(await world.read(audit)).toMatchObject({
      answers: [{ value: 'yes', history: [] }],
      evidence: [{ late: false }],
    });
    expect((await submit()).body.score).toBe(100);
    expect(await lateNotices(world.lead)).toHaveLength(1);
  });

  test("a device's later edit replaces its late entry, and an older one does not", async () => {
    const world = await contract.world();
    const { auditorA: a, auditorB: b } = world;
    const audit = await world.started({ auditors: [a, b], sections: [[0]] });
    const [first, second] = [b.edit(audit.questions[0], 'yes'), b.edit(audit.questions[0], 'no')];
    for (const edit of [first, second, first]) {
      expect((await b.push(audit, [edit])).body.refused).toMatchObject([
        { code: 'section_not_yours', kept: true },
      ]);
    }
    await a.answer(audit, audit.questions[0], null, {
      answeredAt: '2020-01-01T00:00:00Z',
      remark: 'To check',
    });
    expect((await world.read(audit)).answers).toMatchObject([
      { remark: 'To check', history: [{ value: 'no' }] },
    ]);
  });

  test('a reassigned auditor loses the audit, but not their answers, issues, files or replays', async () => {
    const world = await contract.world();
    const { auditorA: a, auditorB: b } = world;
    const audit = await world.started({ template: [[{}], [{}]] });
    const [done, open] = audit.template.sections;
    await a.answer(audit, done.questions[0], 'yes');
    await a.submit(audit, done);
    await world.lead.post(`/audits/${audit.id}/reassign`, { fromUserId: a.id, toUserId: b.id });

    await expectProblem(a.send('GET', `/audits/${audit.id}`), 404, 'not_found');
    await Promise.all([a.accept(audit), a.start(audit), a.submit(audit, done)]);
    await expectProblem(
      a.send('POST', `/audits/${audit.id}/sections/${open.id}/submit`),
      403,
      'not_assigned',
    );
    const record = recordOf(PHOTO, { questionId: open.questions[0].id });
    const { body } = await a.push(audit, [a.edit(open.questions[0], 'no')], [record]);
    expect(body.refused).toMatchObject(Array(2).fill({ code: 'not_assigned', kept: true }));
    await a.upload(record, PHOTO);
    await a.raise(audit);

    expect(await world.read(audit)).toMatchObject({
      assignments: [{ userId: b.id, response: 'pending' }],
      sectionSubmissions: [{ submittedBy: a.id }],
      answers: [{ value: 'yes' }, { value: null, history: [{ value: 'no', answeredBy: a.id }] }],
      evidence: [{ late: true, uploadState: 'done', capturedBy: a.id }],
      issues: [{ raisedBy: a.id }],
    });
  });

  test('the checklist cannot be swapped from under late work', async () => {
    const world = await contract.world();
    const audit = await world.accepted();
    await world.auditorA.push(audit, [world.auditorA.edit(audit.questions[1], 'no')]);
    const other = await world.addTemplate([[{}]]);
    await expectProblem(
      world.lead.send('PATCH', `/audits/${audit.id}`, { templateId: other.id }),
      422,
      'wrong_status',
    );
  });
});
