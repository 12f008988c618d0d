import { gzipSync } from 'node:zlib';
import { beforeAll, expect, test } from 'vitest';
import { onEachEngine } from '../support/serverInProcess';
import type { PlannedAudit, World } from '../support/world';
import { recordOf } from '../support/worldMember';
import { expectProblem } from './expectations';

const JSON_TYPE = { 'content-type': 'application/json' };
const GZIPPED = { ...JSON_TYPE, 'content-encoding': 'gzip' };
const HUGE = `{"name":"${'x'.repeat(10.5 * 1024 * 1024)}"}`;
const ODD_VALUES = [
  null,
  '',
  '\0',
  '\ud800',
  'x'.repeat(20_000),
  -1,
  5e-324,
  1e308,
  2 ** 53,
  true,
  [],
  [null],
  {},
];
const ODD_TIMES = ['0000-01-01T00:00:00+14:00', '9999-12-31T23:59:59-14:00', '0000-01-01', '9999-12-31'];

/** Every copy of a body in which one field, at any depth, holds an odd value. */
function* spoilt(body: unknown): Generator<unknown> {
  yield* ODD_VALUES;
  if (typeof body === 'string' && /^\d{4}-\d\d-/.test(body)) yield* ODD_TIMES;
  if (typeof body !== 'object' || body === null) return;
  for (const [key, value] of Object.entries(body)) {
    for (const odd of spoilt(value)) yield Object.assign(structuredClone(body), { [key]: odd });
  }
}

onEachEngine('bad requests', (contract) => {
  let world: World;
  let audit: PlannedAudit;
  beforeAll(async () => {
    world = await contract.world();
    audit = await world.started({ template: [[{ type: 'text' }]], auditors: [world.admin] });
  });

  test.each([
    ['broken JSON', '{"name":', JSON_TYPE, 400, 'bad_request', 'not valid JSON'],
    ['a prototype key', '{"__proto__":{}}', JSON_TYPE, 400, 'bad_request', 'not valid JSON'],
    ['broken gzip', 'not gzip', GZIPPED, 400, 'bad_request', 'decompress'],
    [
      'another encoding',
      '{}',
      { ...JSON_TYPE, 'content-encoding': 'rot13' },
      415,
      'unsupported_type',
      'rot13',
    ],
    ['another type', '<unit/>', { 'content-type': 'text/xml' }, 415, 'unsupported_type', 'Media Type'],
    ['over 10 MB', HUGE, JSON_TYPE, 413, 'too_large', '10 MB'],
    ['over 10 MB once inflated', gzipSync(HUGE), GZIPPED, 413, 'too_large', '10 MB'],
    ['a million items', JSON.stringify(Array(1e6).fill(0)), JSON_TYPE, 413, 'too_large', 'too many items'],
    ['deep nesting', `${'{"a":'.repeat(1e5)}1${'}'.repeat(1e5)}`, JSON_TYPE, 422, 'invalid_value', 'name'],
    ['a wrong field', '{"name":"A","lat":91}', JSON_TYPE, 422, 'invalid_value', 'lat'],
    ['huge headers', '{}', { ...JSON_TYPE, cookie: 'x'.repeat(20_000) }, 413, 'too_large', 'headers'],
  ])('%s is refused with its cause', async (_title, body, headers, status, code, cause) => {
    const problem = await expectProblem(
      world.admin.send('POST', '/units', Buffer.from(body), headers),
      status,
      code,
    );
    expect(problem.detail).toContain(cause);
  });

  test.each([
    ['/nowhere', 404, 'not_found'],
    ['/audits/%00', 404, 'not_found'],
    ['/audits/%E0%A4%A', 400, 'bad_request'],
    ['/audits?limit=0', 422, 'invalid_value'],
    ['/audits?since=a&since=b', 422, 'invalid_value'],
  ])('GET %s is a %i', async (path, status, code) => {
    await expectProblem(world.admin.send('GET', path), status, code);
  });

  test('no odd value in any field is a 500, then or when it is read back', async () => {
    const { admin, unit, auditee } = world;
    const [question] = audit.questions;
    const { id: issueId } = await admin.raise(audit);
    const unstarted = await world.accepted({ auditors: [admin] });
    const [day, time] = [world.day(), new Date().toISOString()];
    const stamp = { accuracyM: 5, fixedAt: time, mocked: false };
    const evidence = [recordOf(Buffer.from('photo'), { durationS: 1, ...stamp })];
    const questions = [{ text: 'Q', weight: 1, riskGrade: 'low' }];
    const assignments = [{ userId: admin.id, isLead: true, sectionIds: [question.sectionId] }];
    const requests: [string, unknown][] = [
      ['POST /auth/org', { code: world.code }],
      [`POST /auth/org/${world.code}/sign-in`, { username: 'nobody', password: 'none' }],
      ['POST /auth/refresh', { refreshToken: 'none' }],
      ['POST /units', { name: 'A', lat: 0, lng: 0, radiusM: 1 }],
      [`PATCH /users/${auditee.id}`, { displayName: 'A', unitIds: [unit.id], active: true }],
      ['PATCH /organisation', { timeZone: 'UTC', gradeBands: [{ grade: 'A', min: 0 }] }],
      [
        'POST /templates',
        { name: 'A', workflowSteps: ['submit', 'approve'], sections: [{ title: 'S', questions }] },
      ],
      [
        'POST /audits',
        { unitId: unit.id, templateId: audit.templateId, startDate: day, endDate: day, assignments },
      ],
      [
        `POST /audits/${audit.id}/reschedule-requests`,
        { proposedStart: day, proposedEnd: day, reason: 'Storm' },
      ],
      [`POST /audits/${unstarted.id}/start`, { startedAt: '2000-01-01T00:00:00Z' }],
      [
        `POST /audits/${audit.id}/answers`,
        { deviceId: 'd', answers: [admin.edit(question, 'A', stamp)], evidence },
      ],
      [
        'POST /issues',
        {
          auditId: audit.id,
          title: 'A',
          riskGrade: 'low',
          ownerId: auditee.id,
          dueDate: day,
          createdAt: time,
        },
      ],
      [`POST /issues/${issueId}/responses`, { kind: 'comment', text: 'A', createdAt: time }],
    ];

    let seq = 100;
    const failures = [];
    for (const [route, valid] of requests) {
      const [method, path] = route.split(' ');
      for (const body of spoilt(valid) as Generator<any>) {
        // Without a new seq and a new id, these would be replays that are never stored.
        if (body?.answers?.[0]?.seq === 1) body.answers[0].seq = ++seq;
        if (body?.evidence?.[0]?.id === evidence[0].id) body.evidence[0].id = crypto.randomUUID();
        if ((await admin.send(method, path, body)).status >= 500)
          failures.push([route, JSON.stringify(body).slice(0, 400)]);
      }
    }
    expect(failures).toEqual([]);
    expect((await admin.pull()).audits.length).toBeGreaterThan(1);
    expect((await world.read(audit)).answers).toHaveLength(1);
  });
});
