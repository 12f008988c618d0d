import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { expect, onTestFinished, test } from 'vitest';
import { spawnServer } from '../support/server';
import { root } from '../support/serverBundle';
import { createWorld, type World } from '../support/world';
import { hasTools } from './expectations';

const page = readFileSync(join(root, 'docs/integration.md'), 'utf8');
const blocksIn = (language: string) =>
  [...page.matchAll(new RegExp(`\`\`\`${language}\n(.*?)\`\`\``, 'gs'))].map(([, code]) => code);

/** What the page says happens between its two calls of `follow`. */
async function runAndApprove({ auditorA: a, lead }: World): Promise<string> {
  const { audits, templates } = await a.pull();
  const [[audit], [section]] = [audits, templates[0].sections];
  const [priceList, exit] = section.questions;
  await a.accept(audit);
  await a.start(audit);
  await a.push(audit, [a.edit(priceList, 'yes'), a.edit(exit, 'no')]);
  await a.raise(audit, { questionId: exit.id });
  await a.submit(audit, section);
  await a.step(audit, 'submit');
  return (await lead.step(audit, 'approve')).id;
}

test.runIf(hasTools('bash', 'curl', 'jq'))(
  "the integration page's commands print what the page says",
  async () => {
    const server = await spawnServer();
    onTestFinished(() => server.stop());
    const world = await createWorld(server);
    const { key } = await world.admin.post('/api-keys', { name: 'Planning system' });
    const script = blocksIn('sh').map((code) =>
      code === 'follow\n' ? `echo waiting; read -r\n${code}` : code,
    );
    const shell = spawn('bash', ['--norc', '-euo', 'pipefail', '-c', script.join('')], {
      cwd: server.data,
      env: { PATH: process.env.PATH, API: server.apiUrl, KEY: key },
      stdio: ['pipe', 'pipe', 'inherit'],
    });
    onTestFinished(() => void shell.kill());
    const ended = once(shell, 'close');

    let auditId = '';
    const printed = [];
    for await (const line of createInterface(shell.stdout)) {
      if (line !== 'waiting') printed.push(JSON.parse(line));
      else {
        auditId = await runAndApprove(world);
        shell.stdin.end('\n');
      }
    }
    expect((await ended)[0]).toBe(0);
    expect(printed).toEqual(blocksIn('json').map((shown) => JSON.parse(shown.replace('…', auditId))));
    expect(readFileSync(join(server.data, 'report.pdf'), 'latin1')).toMatch(/^%PDF/);
  },
);
