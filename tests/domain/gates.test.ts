import { expect, test } from 'vitest';
import { sectionLockOf } from '@/domain/access';
import { approvalHoldOf, blockersOf, gateCodes, looseEndsOf } from '@/domain/gates';
import { question } from './support';

const critical = { riskGrade: 'critical' };
const photo = { questionId: 'q', late: false };

test.each([
  ['an unanswered mandatory question', {}, undefined, {}, ['mandatory_unanswered']],
  ['blank text', { type: 'text' }, { value: ' \n' }, {}, ['mandatory_unanswered']],
  ['a zero', { type: 'number' }, { value: '0' }, {}, []],
  ['an unanswered optional question', { mandatory: false }, undefined, {}, []],
  ['NA without its evidence', { evidenceRequired: true }, { value: 'na' }, {}, ['evidence_missing']],
  [
    'late evidence alone',
    { evidenceRequired: true },
    { value: 'yes' },
    { evidence: [{ ...photo, late: true }] },
    ['evidence_missing'],
  ],
  ['evidence on record', { evidenceRequired: true }, { value: 'yes' }, { evidence: [photo] }, []],
  [
    'an undecided critical no',
    critical,
    { value: 'no' },
    { issues: [{ questionId: 'other' }] },
    ['issue_undecided'],
  ],
  ['a dismissed critical no', critical, { value: 'no', issueDismissed: true }, {}, []],
  ['a critical no with its issue', critical, { value: 'no' }, { issues: [{ questionId: 'q' }] }, []],
  ['a high no', { riskGrade: 'high' }, { value: 'no' }, {}, []],
])('submission with %s', (_, fields, answer, work, expected) => {
  const blockers = blockersOf([question('q', fields)], {
    answers: { q: answer },
    evidence: [],
    issues: [],
    ...work,
  });
  expect(gateCodes.filter((code) => blockers[code].length > 0)).toEqual(expected);
});

test.each([
  [{ evidence: [{ uploadState: 'done' }], answers: [{ history: [{ why: 'conflict' }] }] }, null],
  [{ evidence: [{ uploadState: 'uploading' }] }, 'evidence_awaited'],
  [{ issues: [{ evidence: [{ uploadState: 'pending' }] }] }, 'evidence_awaited'],
  [{ evidence: [{ uploadState: 'pending', late: true }] }, 'late_work'],
  [{ answers: [{ history: [{ why: 'late' }] }] }, 'late_work'],
])('approval with %j is held by %s', (work, hold) => {
  expect(approvalHoldOf(looseEndsOf({ answers: [], evidence: [], issues: [], ...work }))).toBe(hold);
});

test.each([
  ['a', 'open', null],
  ['b', 'owned', null],
  ['a', 'owned', 'section_not_yours'],
  ['a', 'sealed', 'section_submitted'],
  ['silent', 'open', 'not_assigned'],
])('for auditor %s the %s section is locked by %s', (userId, sectionId, lock) => {
  const audit = {
    startedAt: '2027-03-10T08:00:00Z',
    calledOffReason: null,
    sectionSubmissions: [{ sectionId: 'sealed' }],
    assignments: [
      { userId: 'a', response: 'accepted', sectionIds: [] },
      { userId: 'b', response: 'accepted', sectionIds: ['owned'] },
      { userId: 'silent', response: 'pending', sectionIds: [] },
    ],
  };
  expect(sectionLockOf(audit, sectionId, userId)).toBe(lock);
});
