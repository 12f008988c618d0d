import { Jimp } from 'jimp';
import { expect, test } from 'vitest';
import { dateIn } from '@/domain/dates';
import { riskGrades } from '@/domain/schemas/common';
import { questionTypes } from '@/domain/schemas/template';
import { bankBranch } from '@/server/sample/bankBranch';
import { fuelStation } from '@/server/sample/fuelStation';
import { history } from '@/server/sample/history';
import { seedSample } from '@/server/sample/seedSample';
import { shop } from '@/server/sample/shop';
import { onEachEngine } from '../support/serverInProcess';
import { signIn } from '../support/worldMember';

const distinct = (items: object[], field: string) => new Set(items.map((item) => item[field]));

test.each([
  [bankBranch, 60],
  [shop, 15],
  [fuelStation, 15],
])('checklist %# uses every kind of question', ({ sections }, least) => {
  const questions = sections.flatMap((section) => section.questions);
  expect(questions.length).toBeGreaterThanOrEqual(least);
  expect(distinct(questions, 'type')).toEqual(new Set(questionTypes));
  expect(distinct(questions, 'riskGrade')).toEqual(new Set(riskGrades));
  expect([distinct(questions, 'mandatory').size, distinct(questions, 'evidenceRequired').size]).toEqual([
    2, 2,
  ]);
});

onEachEngine('the sample', (contract) => {
  test('gives every role something to see and do', async () => {
    await seedSample(contract.server.context, { code: 'DEMO', password: 'demo' });
    const as = (username: string) => signIn(contract.server.url, 'DEMO', username, 'demo');
    const [lead, auditor, auditee] = await Promise.all(
      ['lead', 'auditor-a', 'auditee', 'admin', 'auditor-d'].map(as),
    );

    const { audits, organisation } = await auditor.pull();
    const today = audits.filter(({ startDate }) => startDate === dateIn(organisation.timeZone, Date.now()));
    expect(distinct(today, 'status')).toEqual(new Set(['accepted', 'scheduled']));
    const shared = audits.find(({ assignments }) => assignments.length === 2);
    expect(shared.assignments.map(({ sectionIds }) => sectionIds.length)).toEqual([3, 3]);
    expect((await auditor.start(shared)).status).toBe('in_progress');

    const { issues } = await auditee.pull();
    expect(distinct(issues, 'status')).toEqual(
      new Set(['open', 'responded', 'complied', 'closed', 'reopened']),
    );
    const figures = await lead.get('/dashboard');
    expect(figures.overdueIssues).toBe(1);
    expect(figures.units.map(({ unitGrade }) => unitGrade.grade)).not.toContain(null);

    const details = await Promise.all((await lead.pull()).audits.map(({ id }) => lead.get(`/audits/${id}`)));
    const failures = details.flatMap(({ answers }) => answers).filter(({ value }) => value === 'no');
    expect(failures).toHaveLength(history.flatMap(({ findings }) => findings).length);
    const awaiting = details.find(({ status }) => status === 'in_review');
    const { bytes } = await lead.send('GET', `/evidence/${awaiting.evidence[0].id}/file`);
    expect((await Jimp.read(bytes)).width).toBe(480);
    await lead.step(awaiting, 'review');
    expect((await lead.step(awaiting, 'approve')).status).toBe('approved');
  });
});
