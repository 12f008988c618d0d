import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { Client } from '../support/serverClient';
import { onEachEngine } from '../support/serverInProcess';
import type { World } from '../support/world';
import { recordOf } from '../support/worldMember';

const PHOTO = Buffer.from('a photo');
const CHECKLIST = { name: 'Short', sections: [{ title: 'All', questions: [{ text: 'In order?' }] }] };

/** What each route is tried on: an audit that auditor A is in the middle of. */
async function sceneIn(world: World) {
  const { auditorA: a, admin } = world;
  const optional = [{ mandatory: false }];
  const audit = await world.started({ template: [optional, optional] });
  const dates = { proposedStart: world.day(1), proposedEnd: world.day(1) };
  const { rescheduleRequests } = await a.post(`/audits/${audit.id}/reschedule-requests`, {
    ...dates,
    reason: 'Storm',
  });
  const evidence = await a.attach(audit, audit.questions[0], PHOTO);
  const issue = await a.raise(audit);
  const key = await admin.post('/api-keys', { name: 'Spare' });
  return { world, audit, dates, request: rescheduleRequests[0], evidence, issue, key };
}
type Scene = Awaited<ReturnType<typeof sceneIn>>;

async function finish({ world, audit }: Scene, ...steps: string[]) {
  for (const section of audit.template.sections) await world.auditorA.submit(audit, section);
  for (const step of steps) await world.auditorA.step(audit, step);
}

const issuePhoto = async ({ world: { auditorA: a }, audit, evidence }: Scene) => {
  const record = recordOf(PHOTO);
  await a.raise(audit, { evidence: [record] });
  await a.upload(record, PHOTO);
  evidence.id = record.id;
};

const callers = [
  'admin',
  'lead',
  'assigned',
  'otherAuditor',
  'auditee',
  'key',
  'foreignAdmin',
  'foreignKey',
] as const;

type Row = [route: string, statuses: string, body?: (scene: Scene) => unknown];

// The columns follow `callers`. A dash is a success on the caller's own organisation.
// prettier-ignore
const table: Row[] = [
  ['POST /auth/password',                    '422 422 422 422 422 403 422 403', () => ({ currentPassword: 'wrong', newPassword: 'long enough' })],
  ['GET /audits',                            '200 200 200 200 200 200  -   - '],
  ['POST /audits',                           '201 201 403 403 403 201 422 422', ({ audit }) => ({ ...audit, id: randomUUID() })],
  ['GET /audits/{id}',                       '200 200 200 404 404 200 404 404'],
  ['PATCH /audits/{id}',                     '200 200 403 404 404 200 404 404', ({ world }) => ({ endDate: world.day(2) })],
  ['GET /audits/{id}/log',                   '200 200 403 404 404 200 404 404'],
  ['GET /audits/{id}/report.pdf',            '200 200 200 404 404 200 404 404'],
  ['POST /audits/{id}/reassign',             '200 200 403 404 404 200 404 404', ({ world }) => ({ fromUserId: world.auditorA.id, toUserId: world.auditorB.id })],
  ['POST /audits/{id}/call-off',             '200 200 403 404 404 200 404 404', () => ({ reason: 'Closed' })],
  ['POST /audits/{id}/reschedule-requests',  '403 403 201 404 404 403 404 403', ({ dates }) => ({ ...dates, reason: 'Flood' })],
  ['POST /audits/{id}/reschedule-requests/{requestId}/decision',
                                             '200 200 403 404 404 200 404 404', () => ({ decision: 'approved' })],
  ['POST /audits/{id}/assignment-response',  '403 403 200 404 404 403 404 403', () => ({ response: 'accepted' })],
  ['POST /audits/{id}/start',                '403 403 200 404 404 403 404 403'],
  ['POST /audits/{id}/answers',              '403 403 200 404 404 403 404 403', () => ({ deviceId: 'phone', answers: [] })],
  ['POST /audits/{id}/sections/{sid}/submit','403 403 200 404 404 403 404 403'],
  ['POST /audits/{id}/steps',                '200 200 200 404 404 403 404 403', (scene) => finish(scene).then(() => ({ step: 'submit' }))],
  ['POST /audits/{id}/steps',                '200 200 403 404 404 403 404 403', (scene) => finish(scene, 'submit').then(() => ({ step: 'review' }))],
  ['POST /evidence/upload-url',              '403 403 200 404 404 403 404 403', ({ evidence }) => ({ evidenceId: evidence.id })],
  ['PUT /evidence/{id}/file',                '403 403 200 404 404 403 404 403', () => PHOTO],
  ['GET /evidence/{id}/file',                '200 200 200 404 404 200 404 404'],
  ['GET /evidence/{id}/file',                '200 200 200 404 200 200 404 404', issuePhoto],
  ['DELETE /evidence/{id}',                  '403 403 204 404 404 403 404 403'],
  ['POST /issues',                           '201 201 201 404 404 403 404 403', ({ issue }) => ({ ...issue, id: randomUUID() })],
  ['GET /issues/{id}',                       '200 200 200 404 200 200 404 404'],
  ['PATCH /issues/{id}',                     '200 200 403 404 403 403 404 403', ({ world }) => ({ ownerId: world.auditee.id })],
  ['POST /issues/{id}/responses',            '201 201 201 404 201 403 404 403', () => ({ kind: 'comment', text: 'Seen' })],
  ['POST /notices/read',                     '204 204 204 204 204 403  -  403', () => ({ ids: [] })],
  ['GET /dashboard',                         '200 200 403 403 403 200  -   - '],
  ['GET /organisation',                      '200 200 200 200 200 200  -   - '],
  ['PATCH /organisation',                    '200 403 403 403 403 403  -  403', () => ({ timeZone: 'UTC' })],
  ['GET /users',                             '200 200 403 403 403 200  -   - '],
  ['POST /users',                            '201 403 403 403 403 403  -  403', () => ({ username: randomUUID(), displayName: 'New', role: 'lead', password: 'long enough' })],
  ['PATCH /users/{id}',                      '200 403 403 403 403 403 404 403', () => ({ displayName: 'Renamed' })],
  ['GET /units',                             '200 200 200 200 200 200  -   - '],
  ['POST /units',                            '201 403 403 403 403 201  -   - ', () => ({ name: 'Depot', lat: 0, lng: 0, radiusM: 1 })],
  ['PATCH /units/{id}',                      '200 403 403 403 403 200 404 404', () => ({ radiusM: 300 })],
  ['GET /templates',                         '200 200 403 403 403 200  -   - '],
  ['POST /templates',                        '201 403 403 403 403 201  -   - ', () => CHECKLIST],
  ['POST /templates/import',                 '201 403 403 403 403 201  -   - ', () => Buffer.from('Section,Question\nAll,In order?\n')],
  ['GET /templates/{id}',                    '200 200 200 404 404 200 404 404'],
  ['PUT /templates/{id}',                    '200 403 403 403 403 200 404 404', () => CHECKLIST],
  ['GET /api-keys',                          '200 403 403 403 403 403  -  403'],
  ['POST /api-keys',                         '201 403 403 403 403 403  -  403', () => ({ name: 'New' })],
  ['DELETE /api-keys/{id}',                  '204 403 403 403 403 403 404 403'],
];

const publicRoutes = [
  'GET /health',
  'GET /openapi.json',
  'POST /auth/org',
  'POST /auth/org/{code}/sign-in',
  'POST /auth/refresh',
  'POST /auth/sign-out',
];

function pathIn({ world, audit, request, evidence, issue, key }: Scene, pattern: string): string {
  const ids = {
    audits: audit.id,
    'reschedule-requests': request.id,
    sections: audit.template.sections[0].id,
    evidence: evidence.id,
    issues: issue.id,
    users: world.auditorB.id,
    units: world.unit.id,
    templates: audit.templateId,
    'api-keys': key.id,
  };
  const path = pattern.replace(/([\w-]+)\/\{\w+\}/g, (_, collection) => `${collection}/${ids[collection]}`);
  return path.endsWith('/import') ? `${path}?name=Imported` : path;
}

onEachEngine('access', (contract) => {
  let world: World;
  let clients: Record<(typeof callers)[number], Client>;

  beforeAll(async () => {
    world = await contract.world();
    const foreign = await contract.world();
    const keyOf = async ({ admin, url }: World) =>
      new Client(url, (await admin.post('/api-keys', { name: 'Key' })).key);
    const { admin, lead, auditorA: assigned, auditorB: otherAuditor, auditee } = world;
    const [key, foreignKey] = [await keyOf(world), await keyOf(foreign)];
    clients = { admin, lead, assigned, otherAuditor, auditee, key, foreignAdmin: foreign.admin, foreignKey };
  });

  test('every route of the server is in the table, or is known to be public', async () => {
    const { paths } = await new Client(world.url).get('/openapi.json');
    const routes = Object.entries<object>(paths).flatMap(([path, methods]) =>
      Object.entries(methods).map(([method, { security }]) => ({
        name: `${method.toUpperCase()} ${path}`,
        security,
      })),
    );
    const named = (isPublic: boolean) =>
      new Set(routes.filter(({ security }) => Boolean(security) === isPublic).map(({ name }) => name));
    expect(named(true)).toEqual(new Set(publicRoutes));
    expect(named(false)).toEqual(new Set(table.map(([route]) => route)));
  });

  test.each(table)('%s answers %s', async (route, statuses, bodyFor) => {
    const [method, pattern] = route.split(' ');
    const headers = pattern.endsWith('/import') ? { 'content-type': 'text/csv' } : undefined;
    const expected = statuses.trim().split(/ +/);
    const got: string[] = [];
    let scene: Scene | undefined;
    let body: unknown;
    for (const [column, caller] of callers.entries()) {
      if (!scene) {
        scene = await sceneIn(world);
        body = await bodyFor?.(scene);
      }
      const path = pathIn(scene, pattern);
      expect((await new Client(world.url, 'not-a-token').send(method, path, body, headers)).status).toBe(401);
      const { status, bytes } = await clients[caller].send(method, path, body, headers);
      got.push(expected[column] === '-' && status < 300 ? '-' : String(status));
      if (caller.startsWith('foreign')) {
        for (const { id } of [scene.audit, scene.issue, scene.key, world.unit, world.lead])
          expect(`${bytes}`).not.toContain(id);
      }
      // A write that succeeded may have changed what the next caller meets.
      if (method !== 'GET' && status < 300) scene = undefined;
    }
    expect(got).toEqual(expected);
  });
});
