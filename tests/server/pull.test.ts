import { expect, test } from 'vitest';
import { linesOf, mergePacked, unpackAnswers } from '@/domain/packedAnswers';
import { CURSOR_HEADER, pullPage } from '@/domain/schemas/pull';
import { onEachEngine } from '../support/serverInProcess';
import { recordOf } from '../support/worldMember';
import { expectProblem, idsOf, minutesAgo } from './expectations';
import { standingIn } from '../support/packed';

const PHOTO = Buffer.from('a photo');

onEachEngine('the pull', (contract) => {
  test('a first pull holds what is needed offline, and an idle one is under 1 kB', async () => {
    const world = await contract.world();
    const { auditorA: a, auditorB: b, lead } = world;
    const template = await world.addTemplate([[{}]]);
    const [open, other, past] = [
      await world.started({ template }),
      await world.scheduled({ template }),
      await world.scheduled(),
    ];
    await world.scheduled({ auditors: [b] });
    await lead.post(`/audits/${past.id}/call-off`, { reason: 'Closed' });
    await a.answer(open, open.questions[0], 'yes');

    const page = await a.get('/audits');
    expect(pullPage.parse(page)).toEqual(page);
    expect(page).toMatchObject({
      reset: false,
      more: false,
      me: a.user,
      templates: [template],
      units: [world.unit],
    });
    expect(page.audits.map(({ id, work }) => [id, work?.mode])).toEqual([
      [other.id, 'full'],
      [past.id, undefined],
      [open.id, 'full'],
    ]);
    expect(page.users).toHaveLength(5);
    expect(JSON.stringify(page.users)).not.toContain('username');
    expect((await lead.pull()).audits.map(({ work }) => work)).toEqual(Array(4).fill(undefined));

    const idle = await a.send('GET', `/audits?since=${page.cursor}`);
    expect(idle.body).toMatchObject({ cursor: page.cursor, audits: [], users: [], units: [], notices: [] });
    expect([idle.body.me, idle.body.organisation]).toEqual([undefined, undefined]);
    expect(idle.bytes.length + JSON.stringify(idle.headers).length).toBeLessThan(1000);
  });

  test("deltas carry only what changed, and add up to the server's answers", async () => {
    const world = await contract.world();
    const { auditorA: a, auditorB: b } = world;
    const optional = { mandatory: false };
    const audit = await world.started({ template: [[optional, optional, optional]], auditors: [a, b] });
    const [first, second, third] = audit.questions;
    const record = recordOf(PHOTO, { questionId: first.id });
    let [{ cursor }, held] = [await a.pull(), ''];
    async function deltaAfter(change: Promise<unknown>) {
      await change;
      const pulled = await a.pull(cursor);
      const { mode, answers, evidence } = pulled.audits[0].work;
      [cursor, held] = [pulled.cursor, mergePacked(held, answers)];
      expect([mode, pulled.templates]).toEqual(['delta', []]);
      return [
        unpackAnswers(linesOf(answers), audit.questions).map(({ questionId }) => questionId),
        evidence?.map((item) => item.uploadState),
      ];
    }

    expect(await deltaAfter(a.answer(audit, first, 'yes'))).toEqual([[first.id], undefined]);
    expect(await deltaAfter(b.push(audit, [b.edit(first, 'no', { answeredAt: minutesAgo(5) })]))).toEqual([
      [first.id],
      undefined,
    ]);
    expect(await deltaAfter(a.push(audit, [a.edit(second, 'no')], [record]))).toEqual([
      [second.id],
      ['pending'],
    ]);
    expect(await deltaAfter(a.upload(record, PHOTO))).toEqual([[], ['done']]);
    expect(await deltaAfter(a.delete(`/evidence/${record.id}`))).toEqual([[], []]);
    expect(await deltaAfter(a.submit(audit, audit.template.sections[0]))).toEqual([[], undefined]);
    expect(await deltaAfter(a.step(audit, 'submit'))).toEqual([[], undefined]);
    expect(await deltaAfter(b.push(audit, [b.edit(third, 'no')]))).toEqual([[third.id], undefined]);
    expect((await world.read(audit)).answers).toMatchObject(standingIn(held, audit.questions));
  });

  test('a reassignment removes the audit for one, and brings it whole, with its issues, to the other', async () => {
    const world = await contract.world();
    const { auditorA: a, auditorB: b, lead } = world;
    const audit = await world.started();
    await a.answer(audit, audit.questions[0], 'yes');
    const issue = await a.raise(audit);
    const [ofA, ofB] = [await a.pull(), await b.pull()];
    await lead.post(`/audits/${audit.id}/reassign`, { fromUserId: a.id, toUserId: b.id });

    expect(await a.pull(ofA.cursor, 1)).toMatchObject({ audits: [], removedAuditIds: [audit.id] });
    const handed = await b.pull(ofB.cursor, 1);
    expect(handed).toMatchObject({
      audits: [{ work: { mode: 'full' } }],
      templates: [audit.template],
      issues: [issue],
    });
    expect(unpackAnswers(linesOf(handed.audits[0].work.answers), audit.questions)).toMatchObject([
      { value: 'yes' },
    ]);

    await lead.post(`/audits/${audit.id}/reassign`, { fromUserId: b.id, toUserId: a.id });
    expect(await a.pull(ofA.cursor)).toMatchObject({
      audits: [{ work: { mode: 'full' } }],
      removedAuditIds: [],
    });
  });

  test('250 audits changed in one millisecond all arrive, across pages', async () => {
    const world = await contract.world();
    const template = await world.addTemplate([[{}]]);
    const { cursor } = await world.auditorA.pull();
    contract.server.clock.frozenAt = Date.now();
    const audits = [];
    for (let made = 0; made < 250; made += 1) audits.push(await world.scheduled({ template }));
    const pulled = await world.auditorA.pull(cursor, 33);
    expect(pulled.pages).toHaveLength(8);
    expect(idsOf(pulled.audits)).toEqual(idsOf(audits));
    expect(pulled.notices).toHaveLength(250);
  });

  test('records of one revision are split over pages without loss', async () => {
    const world = await contract.world();
    const { auditorA: a, auditorB: b } = world;
    const audit = await world.started();
    const issues = await Promise.all(Array.from({ length: 9 }, () => a.raise(audit)));
    const { cursor } = await b.pull();
    await world.lead.post(`/audits/${audit.id}/reassign`, { fromUserId: a.id, toUserId: b.id });
    const pulled = await b.pull(cursor, 2);
    expect(idsOf(pulled.issues).sort()).toEqual(idsOf(issues).sort());
    expect(pulled.pages).toHaveLength(5);
  });

  test('a page ends early once it is full of answers', async () => {
    const world = await contract.world();
    const a = world.auditorA;
    const template = await world.addTemplate([Array(300).fill({})]);
    const audits = [await world.started({ template }), await world.started({ template })];
    const { cursor } = await a.pull();
    for (const audit of audits)
      await a.push(
        audit,
        audit.questions.map((question) => a.edit(question, 'yes')),
      );
    expect((await a.pull(cursor, 3)).pages.map((page) => page.audits.length)).toEqual([1, 1]);
  });

  test('an audit that is finished between the pages of a first pull comes again with its work', async () => {
    const world = await contract.world();
    const a = world.auditorA;
    const audit = await world.started({ template: [[{}]] });
    await world.addUnit('Depot');
    let page = await a.get('/audits?limit=1');
    while (page.audits.length === 0) page = await a.get(`/audits?limit=1&since=${page.cursor}`);
    await a.answer(audit, audit.questions[0], 'no');
    await a.submit(audit, audit.template.sections[0]);
    await a.step(audit, 'submit');
    expect((await a.pull(page.cursor)).audits).toMatchObject([
      { work: { answers: expect.stringContaining('"no"') } },
    ]);
  });

  test('an auditee gets their units, those issues and the people named in them, and a new unit resets that', async () => {
    const world = await contract.world();
    const { auditorA: a, auditee, lead, admin } = world;
    const depot = await world.addUnit('Depot');
    const first = await auditee.pull();
    expect(first).toMatchObject({ units: [world.unit], users: [], audits: [] });
    const [own, foreign] = [
      await a.raise(await world.started()),
      await a.raise(await world.started({ unitId: depot.id })),
    ];
    await lead.post(`/issues/${own.id}/responses`, { kind: 'comment', text: 'Urgent' });
    const second = await auditee.pull(first.cursor);
    expect(second).toMatchObject({ issues: [{ id: own.id }], audits: [], templates: [] });
    expect(idsOf(second.users).sort()).toEqual([a.id, lead.id].sort());

    await admin.patch(`/users/${auditee.id}`, { displayName: 'Branch manager', unitIds: [world.unit.id] });
    await admin.patch(`/users/${a.id}`, { displayName: 'Renamed' });
    const third = await auditee.pull(second.cursor);
    expect(third).toMatchObject({
      reset: false,
      me: { displayName: 'Branch manager' },
      users: [{ displayName: 'Renamed' }],
    });
    await admin.patch(`/users/${auditee.id}`, { unitIds: [depot.id] });
    await auditee.call('POST', '/notices/read', { ids: [] }, { [CURSOR_HEADER]: third.cursor });
    const reset = await auditee.pull(third.cursor, 1);
    expect(reset).toMatchObject({ units: [depot], issues: [{ id: foreign.id }] });
    expect(reset.pages.map((page) => page.reset)).toEqual([true, false, false]);
  });

  test('a notice that was read comes once more as read, and not in a first pull', async () => {
    const world = await contract.world();
    const a = world.auditorA;
    await world.scheduled();
    const { cursor, notices } = await a.pull();
    await world.auditorB.post('/notices/read', { ids: idsOf(notices) });
    expect((await a.pull(cursor)).notices).toEqual([]);
    await a.post('/notices/read', { ids: idsOf(notices) });
    expect((await a.pull(cursor)).notices).toEqual([{ ...notices[0], read: true }]);
    expect((await a.pull()).notices).toEqual([]);
  });

  test('a cursor that is not known resets the pull, and stops a write before anything is applied', async () => {
    const [world, other] = [await contract.world(), await contract.world()];
    const a = world.auditorA;
    const audit = await world.accepted();
    for (const cursor of ['nonsense', '999999999999999.AAAAAAAAAAAA', (await other.lead.pull()).cursor]) {
      expect(await a.pull(cursor)).toMatchObject({
        reset: true,
        audits: [{ status: 'accepted', work: { mode: 'full' } }],
      });
      await expectProblem(
        a.send('POST', `/audits/${audit.id}/start`, {}, { [CURSOR_HEADER]: cursor }),
        412,
        'server_restored',
      );
    }
  });
});
