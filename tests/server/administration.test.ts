import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { Client } from '../support/serverClient';
import { onEachEngine } from '../support/serverInProcess';
import { expectProblem } from './expectations';

const newUser = { username: 'new', displayName: 'New', role: 'auditor', password: 'long enough' };
const checklistOf = (questions: number) => ({
  name: 'Long',
  sections: [{ title: 'All', questions: Array(questions).fill({ text: 'In order?' }) }],
});

onEachEngine('administration', (contract) => {
  test.each([
    ['/users', newUser],
    ['/units', { name: 'Depot', lat: 1.5, lng: -2.25, radiusM: 50 }],
    ['/templates', checklistOf(2)],
  ])('a create at %s can be repeated, but its id is not for another organisation', async (path, fields) => {
    const [{ admin }, other] = [await contract.world(), await contract.world()];
    const before = await admin.get(path);
    const body = { ...fields, id: randomUUID() };
    const created = await admin.post(path, body);
    expect(await admin.post(path, body)).toEqual(created);
    expect(await admin.get(path)).toHaveLength(before.length + 1);
    await expectProblem(other.admin.send('POST', path, body), 422, 'already_taken');
  });

  test("a username is taken once, and a user's units are the organisation's own", async () => {
    const [{ admin }, other] = [await contract.world(), await contract.world()];
    await expectProblem(admin.send('POST', '/users', { ...newUser, username: 'Lead' }), 422, 'already_taken');
    await expectProblem(
      admin.send('POST', '/users', { ...newUser, unitIds: [other.unit.id] }),
      422,
      'invalid_value',
    );
  });

  test('one admin always stays, even when two step down at once', async () => {
    const world = await contract.world();
    const admins = [world.admin, await world.addUser('second', 'admin')];
    const replies = await Promise.all(
      admins.map((admin) => admin.send('PATCH', `/users/${admin.id}`, { active: false })),
    );
    expect(replies.map(({ status, body }) => body.code ?? status).sort()).toEqual([200, 'last_admin']);
  });

  test('a checklist holds 10,000 questions and no more', async () => {
    const { admin } = await contract.world();
    const { sections } = await admin.post('/templates', checklistOf(10_000));
    expect(new Set(sections[0].questions.map(({ id }) => id)).size).toBe(10_000);
    await expectProblem(admin.send('POST', '/templates', checklistOf(10_001)), 413, 'too_large');
  });

  test('every secret of an API key works until the key is revoked', async () => {
    const { admin, url } = await contract.world();
    const body = { id: randomUUID(), name: 'Planning system' };
    const secrets = [await admin.post('/api-keys', body), await admin.post('/api-keys', body)];
    const keys = secrets.map(({ key }) => new Client(url, key));
    for (const key of keys) expect(await key.get('/units')).toHaveLength(1);
    await admin.delete(`/api-keys/${body.id}`);
    for (const key of keys) await expectProblem(key.send('GET', '/units'), 401, 'unauthenticated');
    expect(await admin.get('/api-keys')).toEqual([
      { ...body, createdAt: expect.any(String), revokedAt: expect.any(String) },
    ]);
  });
});
