import { expect, test } from 'vitest';
import { dashboard } from '@/domain/schemas/dashboard';
import { monthAround } from '@/server/dashboard/month';
import { expectProblem } from '../server/expectations';
import { onEachEngine } from '../support/serverInProcess';
import type { World } from '../support/world';

/** An audit in review that scores `score`, its rest lost on one critical question. Null leaves it unscored. */
async function reviewed(world: World, score: number | null, dates = {}) {
  const [passed, failed] = [Math.round((score ?? 50) * 10) * 5, Math.round(1000 - (score ?? 50) * 10)];
  const template = [
    [
      { riskGrade: 'low', weight: passed },
      { riskGrade: 'critical', weight: failed },
    ],
  ];
  const audit = await world.started({ template, ...dates });
  await world.auditorA.answer(audit, audit.questions[0], score === null ? 'na' : 'yes');
  await world.auditorA.answer(audit, audit.questions[1], score === null ? 'na' : 'no', {
    issueDismissed: true,
  });
  await world.auditorA.submit(audit, audit.template.sections[0]);
  await world.auditorA.step(audit, 'submit');
  await world.lead.step(audit, 'review');
  return audit;
}

onEachEngine('the dashboard', (contract) => {
  const read = async (world: World) => dashboard.parse(await world.lead.get('/dashboard'));
  const travel = async (world: World, time: string) => {
    contract.server.clock.frozenAt = Date.parse(time);
    world.lead = await world.signIn('lead');
  };

  test("a unit's grade takes its last four scored audits by end date, then by approval", async () => {
    const world = await contract.world();
    await world.addUnit('Annex');
    // The first and the last of the four that end today fall on either side of the cut.
    const plans = [
      [84.9, 2],
      [10, 0],
      [20, 0],
      [85, 0],
      [null, 3],
      [85, 1],
      [84.9, 1],
      [30.1, -1],
    ] as const;
    for (const [score, days] of plans) {
      const dates = { startDate: world.day(-1), endDate: world.day(days) };
      await world.lead.step(await reviewed(world, score, dates), 'approve');
    }
    await reviewed(world, 1, { endDate: world.day(9) });

    expect((await read(world)).units).toMatchObject([
      {
        name: 'Annex',
        averageScore: null,
        scoredAudits: 0,
        unitGrade: { score: null, grade: null, auditCount: 0 },
      },
      {
        averageScore: 57.1,
        scoredAudits: 7,
        unitGrade: { score: 85, grade: 'A', auditCount: 4, criticalFailures: 4 },
      },
    ]);
  });

  test("the month turns at midnight in the organisation's time zone", async () => {
    const world = await contract.world({ timeZone: 'Pacific/Auckland' });
    const [before, after] = [await reviewed(world, 90), await reviewed(world, null)];
    await travel(world, '2098-01-31T10:59:59.999Z');
    await world.lead.step(before, 'approve');
    expect(await read(world)).toMatchObject({ month: '2098-01', completedThisMonth: 1 });
    await travel(world, '2098-01-31T11:00:00.000Z');
    expect(await read(world)).toMatchObject({ month: '2098-02', completedThisMonth: 0 });
    await world.lead.step(after, 'approve');
    expect(await read(world)).toMatchObject({ completedThisMonth: 1 });
  });

  test('open issues are counted by risk, and are overdue from the local day after their due date', async () => {
    const world = await contract.world({ timeZone: 'America/Los_Angeles' });
    const audit = await world.started();
    const raise = (riskGrade: string) => world.auditorA.raise(audit, { riskGrade, dueDate: '2098-01-10' });
    const respond = (member, { id }, kind: string) =>
      member.post(`/issues/${id}/responses`, { kind, text: 'Noted' });
    await raise('critical');
    await respond(world.auditee, await raise('critical'), 'comment');
    await respond(world.auditee, await raise('high'), 'complied');
    await respond(world.lead, await raise('low'), 'closed');
    const openIssuesByRisk = { low: 0, medium: 0, high: 0, critical: 2 };
    await travel(world, '2098-01-11T07:59:59Z');
    expect(await read(world)).toMatchObject({ openIssuesByRisk, overdueIssues: 0 });
    await travel(world, '2098-01-11T08:00:00Z');
    expect(await read(world)).toMatchObject({ openIssuesByRisk, overdueIssues: 2 });
  });

  test("it is closed to auditors and auditees, and holds nothing of another organisation's", async () => {
    const [world, other] = [await contract.world(), await contract.world()];
    const audit = await reviewed(other, 90);
    await other.auditorA.raise(audit);
    await other.lead.step(audit, 'approve');
    for (const member of [world.auditorA, world.auditee])
      await expectProblem(member.send('GET', '/dashboard'), 403, 'forbidden');
    expect(await world.admin.get('/dashboard')).toMatchObject({
      completedThisMonth: 0,
      openIssuesByRisk: { high: 0 },
      units: [{ unitId: world.unit.id, scoredAudits: 0 }],
    });
  });
});

test('a month whose first midnight is skipped starts when the clocks have jumped', () => {
  expect(monthAround('America/Asuncion', Date.parse('2023-10-15T00:00:00Z'))).toEqual({
    month: '2023-10',
    start: Date.parse('2023-10-01T04:00:00Z'),
    end: Date.parse('2023-11-01T03:00:00Z'),
  });
});
