import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { onEachEngine } from '../support/serverInProcess';
import type { Member } from '../support/worldMember';
import { expectProblem, minutesAgo } from './expectations';

const noticeKinds = async (member: Member) => (await member.pull()).notices.map(({ kind }) => kind);
const responses = (audit) => audit.assignments.map(({ response }) => response);

onEachEngine('schedules', (contract) => {
  test('a repeated create makes one audit and one notice, and wrong references are named', async () => {
    const world = await contract.world();
    const { lead, auditorA: a } = world;
    const template = await world.addTemplate([[{}]]);
    const assignments = [{ userId: a.id, isLead: true }];
    const dates = { startDate: '2031-03-10', endDate: '2031-03-11' };
    const schedule = { unitId: world.unit.id, templateId: template.id, ...dates, assignments };
    const repeated = { ...schedule, id: randomUUID() };
    await Promise.all([lead.post('/audits', repeated), lead.post('/audits', repeated)]);
    expect(await a.pull()).toMatchObject({
      audits: [{ id: repeated.id, ...dates }],
      notices: [{ kind: 'assigned' }],
    });

    const other = await contract.world();
    await expectProblem(other.lead.send('POST', '/audits', repeated), 422, 'already_taken');
    for (const [wrong, named] of [
      [{ unitId: other.unit.id }, 'unitId'],
      [{ templateId: randomUUID() }, 'templateId'],
      [{ endDate: '2031-03-09' }, 'endDate'],
      [{ assignments: [{ userId: other.auditorA.id, isLead: true }] }, 'active auditor'],
      [{ assignments: [{ userId: world.auditee.id, isLead: true }] }, 'active auditor'],
      [{ assignments: [{ ...assignments[0], sectionIds: [randomUUID()] }] }, 'sectionIds'],
    ] as const) {
      const created = await expectProblem(
        lead.send('POST', '/audits', { ...schedule, ...wrong }),
        422,
        'invalid_value',
      );
      const edited = await expectProblem(
        lead.send('PATCH', `/audits/${repeated.id}`, wrong),
        422,
        'invalid_value',
      );
      expect([created.detail, edited.detail]).toEqual(Array(2).fill(expect.stringContaining(named)));
    }
  });

  test('a rejection needs a reason, leaves the audit scheduled and tells the lead and the head once', async () => {
    const world = await contract.world();
    const { auditorA: a, auditorB: b } = world;
    const audit = await world.scheduled({ auditors: [a, b] });
    const path = `/audits/${audit.id}/assignment-response`;
    await expectProblem(b.send('POST', path, { response: 'rejected', reason: ' ' }), 422, 'reason_required');
    await a.accept(audit);
    await b.post(path, { response: 'rejected', reason: 'On leave' });
    expect((await b.post(path, { response: 'rejected', reason: 'On leave' })).status).toBe('scheduled');
    expect(await Promise.all([world.lead, a, b].map(noticeKinds))).toEqual([
      ['rejected'],
      ['assigned', 'rejected'],
      ['assigned'],
    ]);
  });

  test('an approved reschedule asks the others again, and their replayed acceptance does not answer it', async () => {
    const world = await contract.world();
    const { auditorA: a, auditorB: b, lead } = world;
    const audit = await world.scheduled({ auditors: [a, b] });
    const acceptance = { id: randomUUID(), response: 'accepted' };
    await a.accept(audit);
    await b.post(`/audits/${audit.id}/assignment-response`, acceptance);
    const ask = async () => {
      const request = {
        id: randomUUID(),
        proposedStart: world.day(20),
        proposedEnd: world.day(21),
        reason: 'Storm',
      };
      expect((await a.post(`/audits/${audit.id}/reschedule-requests`, request)).status).toBe(
        'reschedule_requested',
      );
      return `/audits/${audit.id}/reschedule-requests/${request.id}/decision`;
    };

    const declined = await ask();
    expect(await lead.post(declined, { decision: 'declined' })).toMatchObject({
      status: 'accepted',
      startDate: world.day(),
    });
    await expectProblem(lead.send('POST', declined, { decision: 'approved' }), 422, 'wrong_status');
    const moved = await lead.post(await ask(), { decision: 'approved' });
    expect(moved).toMatchObject({ status: 'scheduled', startDate: world.day(20), endDate: world.day(21) });
    expect(responses(await b.post(`/audits/${audit.id}/assignment-response`, acceptance))).toEqual([
      'accepted',
      'pending',
    ]);
    expect(await noticeKinds(b)).toEqual(['assigned', 'reschedule_approved']);
    // A start that was made offline, on the old dates, still counts.
    expect((await a.start(audit)).status).toBe('in_progress');
  });

  test("the start window is judged by startedAt, in the organisation's time zone", async () => {
    const world = await contract.world({ timeZone: 'Pacific/Tongatapu' });
    const audit = await world.accepted({ startDate: '2020-03-10' });
    const start = (startedAt: string) =>
      world.auditorA.send('POST', `/audits/${audit.id}/start`, { startedAt });
    await expectProblem(start('2020-03-08T10:59:00Z'), 422, 'outside_window');
    await expectProblem(start('2020-03-13T11:00:00Z'), 422, 'outside_window');
    await start('2020-03-08T11:00:00Z');
    expect((await start(minutesAgo(0))).body).toMatchObject({
      status: 'in_progress',
      startedAt: '2020-03-08T11:00:00.000Z',
    });
  });

  test("starting needs one's own acceptance and nobody else's", async () => {
    const world = await contract.world();
    const { auditorA: a, auditorB: b } = world;
    const audit = await world.scheduled({ auditors: [a, b] });
    await expectProblem(a.send('POST', `/audits/${audit.id}/start`), 403, 'not_assigned');
    await a.accept(audit);
    expect((await a.start(audit)).status).toBe('in_progress');
  });

  test('an edit keeps the responses of those who stay, and after the start keeps unit and checklist', async () => {
    const world = await contract.world();
    const { auditorA: a, auditorB: b, lead } = world;
    const audit = await world.accepted({ sections: [[0]] });
    const path = `/audits/${audit.id}`;
    const other = await world.addTemplate([[{}], [{}]]);
    const swapped = await lead.patch(path, { templateId: other.id });
    expect(swapped).toMatchObject({ sectionCount: 2, status: 'accepted', assignments: [{ sectionIds: [] }] });

    await a.start(audit);
    const edited = await lead.patch(path, {
      unitId: world.unit.id,
      templateId: other.id,
      assignments: [{ userId: a.id }, { userId: b.id, isLead: true }],
    });
    expect([edited.status, ...responses(edited)]).toEqual(['in_progress', 'accepted', 'pending']);
    await expectProblem(
      lead.send('PATCH', path, { unitId: (await world.addUnit('Depot')).id }),
      422,
      'wrong_status',
    );
    await expectProblem(lead.send('PATCH', path, { templateId: audit.templateId }), 422, 'wrong_status');
  });

  test('reassigning hands over the open sections and the lead, and can be repeated', async () => {
    const world = await contract.world();
    const { auditorA: a, auditorB: b, lead } = world;
    const audit = await world.started({ template: [[{ mandatory: false }], [{}]], sections: [[0, 1]] });
    const [done, open] = audit.template.sections;
    await a.submit(audit, done);
    const reassign = () => lead.post(`/audits/${audit.id}/reassign`, { fromUserId: a.id, toUserId: b.id });
    await reassign();
    expect(await reassign()).toMatchObject({
      status: 'partially_submitted',
      assignments: [
        { userId: b.id, isLead: true, response: 'pending', sectionIds: [open.id], replacedUserIds: [a.id] },
      ],
    });
    expect(await Promise.all([a, b].map(noticeKinds))).toEqual([['assigned', 'unassigned'], ['assigned']]);
  });

  test('an audit is called off with a reason, keeps its data, and not once a section is submitted', async () => {
    const world = await contract.world();
    const { auditorA: a, lead } = world;
    const audit = await world.started();
    await a.answer(audit, audit.questions[0], 'yes');
    await expectProblem(lead.send('POST', `/audits/${audit.id}/call-off`, {}), 422, 'reason_required');
    const calledOff = await lead.post(`/audits/${audit.id}/call-off`, { reason: 'Branch closed' });
    expect(calledOff).toMatchObject({ status: 'rejected', answers: [{ value: 'yes' }] });

    const begun = await world.started({ template: [[{ mandatory: false }], [{}]] });
    await a.submit(begun, begun.template.sections[0]);
    await expectProblem(
      lead.send('POST', `/audits/${begun.id}/call-off`, { reason: 'No' }),
      422,
      'wrong_status',
    );
  });
});
