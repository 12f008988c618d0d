// Runs under both vitest and jest, so it uses no fetch, no import.meta and none of the server's code.
import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { bundledCli } from './serverBundle';

export const tempFolder = (): string => fs.mkdtempSync(path.join(os.tmpdir(), 'internal-audit-test-'));

const launch = (args: string[], databaseUrl = '') =>
  spawn(process.execPath, [bundledCli(), ...args], { env: { ...process.env, DATABASE_URL: databaseUrl } });

/** Runs the program to its end. */
export async function runCli(args: string[], { input = '', databaseUrl = '' } = {}) {
  const child = launch(args, databaseUrl);
  const result = { code: 0, stdout: '', stderr: '' };
  child.stdout.on('data', (chunk) => (result.stdout += chunk));
  child.stderr.on('data', (chunk) => (result.stderr += chunk));
  child.stdin.on('error', () => {}).end(input);
  [result.code] = await once(child, 'close');
  return result;
}

export interface SpawnOptions {
  /** By default a new folder, which `stop` removes. */
  data?: string;
  databaseUrl?: string;
  /** More arguments, such as `--sample`. */
  args?: string[];
  command?: 'serve' | 'stand-in';
}

export class TestServer {
  /** The origin, such as http://127.0.0.1:41234. */
  url = '';
  /** What the present process has printed. */
  output = '';
  errors = '';
  data: string;
  private port = '0';
  private child?: ChildProcess;
  private readonly ownFolder?: string;

  constructor(private readonly options: SpawnOptions) {
    this.data = options.data ?? (this.ownFolder = tempFolder());
  }

  get apiUrl(): string {
    return `${this.url}/api`;
  }

  get pid(): number | undefined {
    return this.child?.pid;
  }

  /** Starts it again on the same port, with the same data or with a backup's. */
  async restart(data = this.data): Promise<void> {
    await this.end('SIGTERM');
    this.data = data;
    const { command = 'serve', args = [], databaseUrl } = this.options;
    const folder = command === 'serve' ? ['--data', data] : [];
    const child = (this.child = launch([command, '--port', this.port, ...folder, ...args], databaseUrl));
    const killWithTests = () => child.kill('SIGKILL');
    process.once('exit', killWithTests);
    child.once('exit', () => process.off('exit', killWithTests));

    this.output = this.errors = '';
    child.stderr.on('data', (chunk) => (this.errors += chunk));
    [, this.url, this.port] = await new Promise<string[]>((resolve, reject) => {
      child.stdout.on('data', (chunk) => {
        const address = /^Listening on (\S+:(\d+))\n/.exec((this.output += chunk));
        if (address) resolve(address);
      });
      child.once('close', (code) => reject(new Error(`The server ended with ${code}: ${this.errors}`)));
    });
  }

  /** Ends it without warning. `restart` brings it back. */
  kill(): Promise<void> {
    return this.end('SIGKILL');
  }

  async stop(): Promise<void> {
    await this.end('SIGTERM');
    if (this.ownFolder) fs.rmSync(this.ownFolder, { recursive: true, force: true });
  }

  /** Runs another command on this server's data, and throws if it fails. */
  async cli(args: string[], input?: string): Promise<string> {
    const { databaseUrl } = this.options;
    const { code, stdout, stderr } = await runCli([...args, '--data', this.data], { input, databaseUrl });
    if (code !== 0) throw new Error(`${args.join(' ')} ended with ${code}: ${stderr}`);
    return stdout;
  }

  async createOrganisation(code: string, timeZone: string, password: string): Promise<void> {
    const fields = [
      '--code',
      code,
      '--name',
      `Organisation ${code}`,
      '--time-zone',
      timeZone,
      '--admin',
      'admin',
    ];
    await this.cli(['org', 'create', ...fields], `${password}\n`);
  }

  async setSubscription(code: string, active: boolean): Promise<void> {
    await this.cli(['org', 'subscription', code, active ? 'on' : 'off']);
  }

  private async end(signal: NodeJS.Signals): Promise<void> {
    const { child } = this;
    if (!child || child.exitCode !== null || child.signalCode !== null) return;
    child.kill(signal);
    await once(child, 'exit');
  }
}

/** The real, bundled program, on a free port. */
export async function spawnServer(options: SpawnOptions = {}): Promise<TestServer> {
  const server = new TestServer(options);
  await server.restart();
  return server;
}
