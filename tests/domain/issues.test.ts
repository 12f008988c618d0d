import { expect, test } from 'vitest';
import { isOverdue, permittedResponses, statusAfter } from '@/domain/issues';

const statuses = ['open', 'responded', 'reopened', 'complied', 'closed'] as const;

test.each([
  ['auditee', 'comment', ['responded', 'responded', 'responded', 'complied', 'closed']],
  ['auditee', 'complied', ['complied', 'complied', 'complied', 'complied', 'closed']],
  ['auditor', 'comment', statuses],
  ['lead', 'comment', statuses],
  ['lead', 'closed', ['closed', 'closed', 'closed', 'closed', 'closed']],
  ['lead', 'reopened', ['open', 'responded', 'reopened', 'reopened', 'reopened']],
] as const)('from each status, %s responding "%s" leads to %j', (role, kind, expected) => {
  expect(statuses.map((status) => statusAfter(status, kind, { role }))).toEqual(expected);
});

test.each([
  [{ role: 'admin' }, ['comment', 'closed', 'reopened']],
  [{ role: 'lead', unitIds: ['unit'] }, ['comment', 'closed', 'reopened']],
  [{ role: 'auditee', unitIds: ['unit'] }, ['comment', 'complied']],
  [{ role: 'auditee', unitIds: ['other'] }, []],
  [{ role: 'auditor', id: 'raiser' }, ['comment']],
  [{ role: 'auditor' }, []],
])('%j may respond with %j', (actor, kinds) => {
  expect(
    permittedResponses({ unitId: 'unit', raisedBy: 'raiser' }, { id: 'someone', unitIds: [], ...actor }),
  ).toEqual(kinds);
});

test('an issue is overdue after its due date, unless complied or closed', () => {
  const overdueOn = (today: string) =>
    statuses.filter((status) => isOverdue({ status, dueDate: '2027-03-10' }, today));
  expect([overdueOn('2027-03-10'), overdueOn('2027-03-11')]).toEqual([[], ['open', 'responded', 'reopened']]);
});
