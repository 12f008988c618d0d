import { afterAll, beforeAll, expect, test } from 'vitest';
import { importedTemplate } from '@/domain/schemas/template';
import { expectProblem } from '../server/expectations';
import { spawnServer, type TestServer } from '../support/server';
import { createWorld, type World } from '../support/world';
import { edited, xlsx } from './files';

let server: TestServer;
let world: World;
beforeAll(async () => {
  server = await spawnServer();
  world = await createWorld(server);
});
afterAll(() => server?.stop());

const FILE = 'Section;Frage;Risk\nCash;Locked?;High';
const send = (query: string, file: string | Buffer = FILE, type = 'text/csv', member = world.admin) =>
  member.send('POST', `/templates/import?${query}`, Buffer.from(file), { 'content-type': type });
const savedNames = async () => (await world.admin.get('/templates')).map(({ name }) => name);

test('a dry run shows what an import then saves', async () => {
  const preview = await send('name=Vault&text=Frage&dryRun=true');
  expect(await savedNames()).not.toContain('Vault');
  const saved = await send('name=Vault&text=Frage&dryRun=false');
  expect([preview.status, saved.status]).toEqual([200, 201]);
  for (const { body } of [preview, saved]) {
    expect(importedTemplate.parse(body)).toMatchObject({
      version: 1,
      sections: [{ title: 'Cash', questions: [{ text: 'Locked?', riskGrade: 'high' }] }],
      reading: { columns: { text: 'Frage' } },
    });
  }
  expect(await savedNames()).toContain('Vault');
});

test.each(['text/comma-separated-values', 'application/vnd.ms-excel', 'text/plain; charset=utf-8'])(
  'a CSV file labelled %s is read',
  async (type) => {
    expect((await send('name=Any&text=Frage&dryRun=true', FILE, type)).status).toBe(200);
  },
);

test('one faulty row imports nothing, and the reply lists it with the headings', async () => {
  const file = await xlsx([
    ['Question', 'Risk'],
    ['A?', 'Low'],
    ['B?', 'Huge'],
  ]);
  const problem = await expectProblem(
    send('name=Faulty', file, 'application/octet-stream'),
    422,
    'invalid_rows',
  );
  expect(problem).toMatchObject({ rows: [{ row: 3 }], headings: ['Question', 'Risk'] });
  expect(await savedNames()).not.toContain('Faulty');
});

test('a wrong role, type, name or size is refused', async () => {
  await expectProblem(send('name=A', FILE, 'text/csv', world.lead), 403, 'forbidden');
  await expectProblem(send('name=A', FILE, 'application/pdf'), 415, 'unsupported_type');
  await expectProblem(send('text=Frage'), 422, 'invalid_value');
  // The declared length is enough: the server does not wait for the bytes.
  const oversized = { 'content-length': String(10 * 1024 * 1024 + 1) };
  await expectProblem(
    world.admin.send('POST', '/templates/import?name=A', Buffer.from(FILE), oversized),
    413,
    'too_large',
  );
});

test('a sheet that would exhaust memory ends its worker and not the server', async () => {
  const file = edited(await xlsx([['Question'], ['A?']]), (xml) =>
    xml.replace('</sheetData>', '<row r="900000000"></row>$&'),
  );
  await expectProblem(send('name=A', file, 'application/octet-stream'), 413, 'too_large');
  expect((await send('name=A&text=Frage&dryRun=true')).status).toBe(200);
});
