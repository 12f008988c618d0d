import { rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { tempFolder } from '../support/server';
import { type InProcessServer, startInProcess } from '../support/serverInProcess';
import { createWorld } from '../support/world';
import { expectProblem } from './expectations';

const BUNDLE = `entry-${'a1'.repeat(16)}.js`;
const webRoot = tempFolder();
let server: InProcessServer;

beforeAll(async () => {
  const files = { 'index.html': '<p>The app', 'sw.js': '', [BUNDLE]: '// code\n'.repeat(1000) };
  for (const [name, content] of Object.entries(files)) writeFileSync(join(webRoot, name), content);
  server = await startInProcess('sqlite', { webRoot });
});
afterAll(async () => {
  await server.close();
  rmSync(webRoot, { recursive: true });
});

test.each(['/', '/audits/123?tab=issues'])(
  '%s is the app, never cached, under a policy of its own origin',
  async (path) => {
    const page = await fetch(server.url + path);
    expect([page.status, await page.text(), page.headers.get('cache-control')]).toEqual([
      200,
      '<p>The app',
      'no-cache',
    ]);
    expect(page.headers.get('content-security-policy')).toContain("default-src 'self'");
    expect(page.headers.get('content-security-policy')).not.toMatch(
      /https?:|\*|upgrade-insecure|'unsafe-eval/,
    );
    expect(page.headers.has('strict-transport-security')).toBe(false);
  },
);

test('only files named for their content are cached for good, and they are gzipped', async () => {
  const [bundle, worker] = await Promise.all([BUNDLE, 'sw.js'].map((name) => fetch(`${server.url}/${name}`)));
  expect(bundle.headers.get('cache-control')).toContain('immutable');
  expect(bundle.headers.get('content-encoding')).toBe('gzip');
  expect(worker.headers.get('cache-control')).toBe('no-cache');
});

test.each(['/missing.js', '/api/missing', '/api/'])('%s is a 404 and not the app', async (path) => {
  const reply = await fetch(server.url + path);
  expect([reply.status, (await reply.json()).code]).toEqual([404, 'not_found']);
});

test('an evidence file that the disk has lost is a 404 and not the app', async () => {
  const world = await createWorld(server);
  const audit = await world.started();
  const { id } = await world.auditorA.attach(audit, audit.questions[0], Buffer.from('a photo'));
  rmSync(server.context.mediaFolder, { recursive: true });
  await expectProblem(world.lead.send('GET', `/evidence/${id}/file`), 404, 'not_found');
});

test('behind a TLS proxy, browsers are told to keep to TLS', async () => {
  const proxied = await startInProcess('sqlite', { webRoot, behindTlsProxy: true });
  const page = await fetch(proxied.url).finally(proxied.close);
  expect(page.headers.get('strict-transport-security')).toContain('max-age');
});

test('the description of the API shows the shape of an answer', async () => {
  const { paths } = await (await fetch(`${server.url}/api/openapi.json`)).json();
  const { schema } = paths['/audits/{id}/answers'].post.requestBody.content['application/json'];
  expect(schema.properties.answers.items.required).toEqual(
    expect.arrayContaining(['questionId', 'seq', 'answeredAt']),
  );
});
