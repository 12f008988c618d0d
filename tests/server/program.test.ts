import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync, rmSync } from 'node:fs';
import https from 'node:https';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { runCli, spawnServer, type SpawnOptions, tempFolder } from '../support/server';
import { Client } from '../support/serverClient';
import { createWorld } from '../support/world';
import { signIn } from '../support/worldMember';
import { expectProblem, hasTools } from './expectations';

async function serving(options?: SpawnOptions) {
  const server = await spawnServer(options);
  onTestFinished(() => server.stop());
  return server;
}

function scratch() {
  const folder = tempFolder();
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

test('the subscription is switched from the command line while the server runs', async () => {
  const server = await serving();
  const { code, auditorA } = await createWorld(server);
  await server.setSubscription(code.toLowerCase(), false);
  await expectProblem(auditorA.send('GET', '/audits'), 403, 'subscription_inactive');
  await server.setSubscription(code, true);
  expect((await auditorA.pull()).organisation.subscriptionActive).toBe(true);
  expect(server.errors).toBe('');
});

test('the sample says how to sign in on its first run and on later ones', async () => {
  const server = await serving({ args: ['--sample'] });
  const printed = server.output;
  const [, code, password] = /code: (\S+)\nUsernames: admin, .*\nPassword: (\S+)/.exec(printed)!;
  await server.restart();
  expect(server.output).toBe(printed);
  const auditor = await signIn(server.url, code, 'auditor-a', password);
  expect((await auditor.pull()).audits.length).toBeGreaterThan(1);
});

test('no sample is added to a database that is in use', async () => {
  const data = scratch();
  const args = ['org', 'create', '--code', 'acme', '--name', 'Acme', '--time-zone', 'UTC', '--admin', 'Boss'];
  expect(await runCli([...args, '--data', data], { input: 'long enough\r\n' })).toMatchObject({ code: 0 });
  const server = await serving({ data, args: ['--sample'] });
  expect(server.output).toContain('no sample was added');
  await expectProblem(new Client(server.url).send('POST', '/auth/org', { code: 'SAMPLE' }), 404, 'not_found');
  expect((await signIn(server.url, 'ACME', 'boss', 'long enough')).user.role).toBe('admin');
  const again = await runCli([...args, '--data', data], { input: 'long enough' });
  expect(again).toMatchObject({ code: 1, stderr: expect.stringContaining('already exists') });
});

const creating = (code: string, zone: string) =>
  `org create --code ${code} --name N --time-zone ${zone} --admin a`;

test.each([
  ['serve --tls-cert only.pem', 'both --tls-cert and --tls-key'],
  ['serve --port 70000', '0 to 65535'],
  [creating('A', 'Mars/Olympus'), 'timeZone: Use a time zone name'],
  [creating('A/B', 'UTC'), 'code: Use 1 to 40'],
  [creating('A', 'UTC'), 'password: Use at least 8'],
  ['org subscription A maybe', 'on, off'],
  ['org subscription A on', 'no database'],
  ['backup elsewhere', 'no database'],
])('"%s" fails with a reason and creates nothing', async (command, reason) => {
  const data = join(scratch(), 'data');
  const { code, stderr } = await runCli([...command.split(' '), '--data', data], { input: 'short\n' });
  expect(code).toBe(1);
  expect(stderr).toContain(reason);
  expect(existsSync(data)).toBe(false);
});

test('any host but loopback needs TLS or a proxy that provides it', async () => {
  // The data folder cannot be made, so nothing is ever bound, whatever the guard decides.
  const args = ['serve', '--host', '0.0.0.0', '--data', join(__filename, 'data')];
  expect((await runCli(args)).stderr).toContain('needs TLS');
  expect((await runCli([...args, '--behind-tls-proxy'])).stderr).toContain('ENOTDIR');
});

test.runIf(hasTools('openssl'))('with a certificate the server speaks TLS', async () => {
  const folder = scratch();
  const [cert, key] = [join(folder, 'cert.pem'), join(folder, 'key.pem')];
  const subject = '-subj /CN=test -addext subjectAltName=IP:127.0.0.1';
  const request = `req -x509 -newkey rsa:2048 -nodes -days 1 ${subject}`.split(' ');
  execFileSync('openssl', [...request, '-keyout', key, '-out', cert], { stdio: 'ignore' });
  const server = await serving({ args: ['--tls-cert', cert, '--tls-key', key] });
  const status = await new Promise((resolve, reject) => {
    const options = { ca: readFileSync(cert), agent: false };
    https
      .get(`${server.apiUrl}/health`, options, (reply) => resolve(reply.resume().statusCode))
      .on('error', reject);
  });
  expect(status).toBe(200);
});
