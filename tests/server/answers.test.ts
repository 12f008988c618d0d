import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { auditDetail } from '@/domain/schemas/audit';
import { onEachEngine } from '../support/serverInProcess';
import { UNIT_PLACE } from '../support/worldMember';
import { expectProblem, minutesAgo } from './expectations';

const NOTHING_AMISS = { conflicts: [], refused: [] };

onEachEngine('answers', (contract) => {
  async function sharedAudit() {
    const world = await contract.world();
    const { auditorA: a, auditorB: b } = world;
    const audit = await world.started({ auditors: [a, b] });
    const standing = async () => (await world.read(audit)).answers[0];
    return { world, a, b, audit, question: audit.questions[0], standing };
  }

  test('a bad answer is refused alone, and the rest of its batch is applied', async () => {
    const world = await contract.world();
    const a = world.auditorA;
    const audit = await world.started({ template: [[{}, { type: 'rating' }, { type: 'number' }, {}, {}]] });
    const [yesno, rating, number, long, undated] = audit.questions;
    const stranger = { id: randomUUID() };
    const { status, body } = await a.push(audit, [
      a.edit(yesno, 'yes'),
      a.edit(rating, '6'),
      a.edit(number, '0'),
      a.edit(long, 'no', { remark: 'x'.repeat(10_001) }),
      a.edit(undated, 'no', { answeredAt: 'yesterday' }),
      a.edit(stranger, 'yes'),
      null,
    ]);
    expect(status).toBe(200);
    expect(body.refused.map(({ questionId, code, kept }) => [questionId, code, kept])).toEqual(
      expect.arrayContaining([
        [rating.id, 'invalid_value', false],
        [long.id, 'invalid_value', false],
        [undated.id, 'invalid_value', false],
        [stranger.id, 'unknown_question', false],
        [undefined, 'invalid_value', false],
      ]),
    );
    const detail = await world.read(audit);
    expect(auditDetail.parse(detail)).toEqual(detail);
    expect(detail.answers.map(({ value }) => value)).toEqual(['yes', '0']);
  });

  test('a remark keeps its emoji and Arabic and loses its NUL, and blank text is no answer', async () => {
    const world = await contract.world();
    const audit = await world.started({ template: [[{ type: 'text' }]] });
    await world.auditorA.answer(audit, audit.questions[0], '  ', { remark: 'باب\0 🔥\n"open"\ud83d' });
    expect((await world.read(audit)).answers).toMatchObject([{ value: null, remark: 'باب 🔥\n"open"' }]);
  });

  test("one device's edits follow seq, whatever their times and order", async () => {
    const { a, audit, question, standing } = await sharedAudit();
    const first = a.edit(question, 'yes', { seq: Date.now() - 2 });
    const second = a.edit(question, 'na', { seq: Date.now() - 1, answeredAt: minutesAgo(5) });
    const third = a.edit(question, 'no', { seq: Date.now(), answeredAt: minutesAgo(9) });
    expect((await a.push(audit, [third, second])).body).toEqual(NOTHING_AMISS);
    expect((await a.push(audit, [first])).body).toEqual(NOTHING_AMISS);
    expect(await standing()).toMatchObject({ value: 'no', history: [] });
  });

  test.each(['older', 'newer'])(
    'between devices the newest wins when the %s arrives first',
    async (first) => {
      const { a, b, audit, question, standing } = await sharedAudit();
      const older = a.edit(question, 'yes', { answeredAt: minutesAgo(2), remark: 'Seen' });
      const sends = [() => a.push(audit, [older]), () => b.push(audit, [b.edit(question, 'no')])];
      if (first === 'newer') sends.reverse();
      await sends[0]();
      expect((await sends[1]()).status).toBe(first === 'newer' ? 409 : 200);

      const replay = await a.push(audit, [older]);
      const expected = {
        value: 'no',
        answeredBy: b.id,
        history: [
          { value: 'yes', remark: 'Seen', answeredBy: a.id, answeredAt: older.answeredAt, why: 'conflict' },
        ],
      };
      expect(replay.body.conflicts).toMatchObject(first === 'newer' ? [expected] : []);
      expect(await standing()).toMatchObject(expected);
    },
  );

  test('a tie goes to the greater device id, and an equal value leaves no history', async () => {
    const { a, b, audit, question, standing } = await sharedAudit();
    [a.deviceId, b.deviceId] = ['phone-10', 'phone-1'];
    const answeredAt = minutesAgo(1);
    await a.answer(audit, question, 'yes', { answeredAt });
    expect((await b.push(audit, [b.edit(question, 'yes', { answeredAt })])).status).toBe(409);
    expect(await standing()).toMatchObject({ answeredBy: a.id, history: [] });
  });

  test("two users who send the same device id do not pass for each other's replays", async () => {
    const { a, b, audit, question, standing } = await sharedAudit();
    b.deviceId = a.deviceId;
    await a.answer(audit, question, 'yes', { seq: 9, answeredAt: minutesAgo(1) });
    await b.answer(audit, question, 'no', { seq: 1 });
    expect(await standing()).toMatchObject({ value: 'no', history: [{ value: 'yes' }] });
  });

  test('a time a year ahead counts as its first receipt, so a later answer beats it', async () => {
    const { a, b, audit, question, standing } = await sharedAudit();
    const nextYear = minutesAgo(-525_600);
    const early = a.edit(question, 'yes', { answeredAt: nextYear, fixedAt: nextYear });
    contract.server.clock.frozenAt = Date.now() - 60_000;
    await a.push(audit, [early]);
    const received = new Date(contract.server.clock.frozenAt).toISOString();
    expect(await standing()).toMatchObject({ answeredAt: received, fixedAt: received, site: 'on' });

    contract.server.clock.frozenAt = undefined;
    await b.answer(audit, question, 'no');
    await a.push(audit, [early]);
    expect((await standing()).value).toBe('no');
  });

  test('the server judges each answer on site, off site or unverified', async () => {
    const world = await contract.world();
    const a = world.auditorA;
    const audit = await world.started({ template: [[{}, {}, {}, {}]] });
    const stamps = [
      { mocked: true },
      { lat: UNIT_PLACE.lat + 0.01, accuracyM: 12 },
      { locationSource: 'cached', fixedAt: minutesAgo(180) },
      { locationSource: 'none', lat: null, lng: null },
    ];
    await a.push(
      audit,
      audit.questions.map((question, at) => a.edit(question, 'yes', stamps[at])),
    );
    expect((await world.read(audit)).answers).toMatchObject([
      { site: 'on', mocked: true },
      { site: 'off', distanceM: 1112, accuracyM: 12 },
      { site: 'unverified' },
      { site: 'unverified', lat: null },
    ]);
  });

  test('only its author, or whoever replaced them, can clear an answer', async () => {
    const { world, a, b, audit, question, standing } = await sharedAudit();
    await a.answer(audit, question, 'yes', { answeredAt: minutesAgo(1) });
    expect((await b.push(audit, [b.edit(question, null)])).body.refused).toMatchObject([
      { code: 'not_your_answer', kept: false },
    ]);
    const c = await world.addUser('auditor-c');
    await world.lead.post(`/audits/${audit.id}/reassign`, { fromUserId: a.id, toUserId: c.id });
    await c.accept(audit);
    await c.answer(audit, question, null);
    expect(await standing()).toMatchObject({ value: null, history: [{ value: 'yes' }] });
  });

  test("a remark without a value, sent against a colleague's answer, is kept as late work", async () => {
    const { a, b, audit, question, standing } = await sharedAudit();
    await a.answer(audit, question, 'yes');
    const { body } = await b.push(audit, [b.edit(question, null, { remark: 'Seal is broken' })]);
    expect(body.refused).toMatchObject([{ code: 'not_your_answer', kept: true }]);
    expect(await standing()).toMatchObject({
      value: 'yes',
      history: [{ remark: 'Seal is broken', why: 'late' }],
    });
  });

  test('a replay succeeds and changes nothing after sealing and after reassignment', async () => {
    const { world, a, b, audit } = await sharedAudit();
    const edits = audit.questions.map((question) => a.edit(question, 'yes', { answeredAt: minutesAgo(1) }));
    await a.push(audit, edits);
    await b.answer(audit, audit.questions[0], 'no');
    await b.submit(audit, audit.template.sections[0]);
    await world.lead.post(`/audits/${audit.id}/reassign`, { fromUserId: a.id, toUserId: b.id });
    const before = await world.read(audit);
    expect(await a.push(audit, edits)).toMatchObject({ status: 200, body: NOTHING_AMISS });
    expect(await world.read(audit)).toEqual(before);
  });

  test('2,000 answers are taken in one batch, and 2,001 are too many', async () => {
    const world = await contract.world();
    const a = world.auditorA;
    const audit = await world.started({ template: [Array(2001).fill({})] });
    const edits = audit.questions.map((question) => a.edit(question, 'yes'));
    await expectProblem(a.push(audit, edits), 413, 'too_large');
    expect((await a.push(audit, edits.slice(1))).body).toEqual(NOTHING_AMISS);
    expect((await world.read(audit)).answers).toHaveLength(2000);
  });

  test('200 answers travel gzipped in under 10 kB', async () => {
    const world = await contract.world();
    const a = world.auditorA;
    const audit = await world.started({ template: [Array(200).fill({})] });
    const answers = audit.questions.map((question, at) =>
      a.edit(question, at % 7 ? 'yes' : 'no', {
        answeredAt: minutesAgo(200 - at + Math.random()),
        fixedAt: minutesAgo(200 - at + Math.random()),
        lat: Number((UNIT_PLACE.lat + Math.random() / 1000).toFixed(6)),
        lng: Number((UNIT_PLACE.lng + Math.random() / 1000).toFixed(6)),
      }),
    );
    const zipped = gzipSync(JSON.stringify({ deviceId: a.deviceId, answers }));
    const headers = { 'content-type': 'application/json', 'content-encoding': 'gzip' };
    expect(await a.call('POST', `/audits/${audit.id}/answers`, zipped, headers)).toEqual(NOTHING_AMISS);
    expect(zipped.length).toBeLessThan(10_000);
  });
});
