import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

export const root = path.resolve(__dirname, '../..');

const SOURCES = ['server', 'domain', 'constants'];
const KEPT_MS = 6 * 60 * 60_000;

function fingerprint(): string {
  const hash = createHash('sha256');
  const inFolders = SOURCES.flatMap((folder) =>
    (fs.readdirSync(path.join(root, folder), { recursive: true }) as string[]).map((name) =>
      path.join(folder, name),
    ),
  );
  for (const file of [...inFolders.filter(path.extname).sort(), 'package.json', 'scripts/build-server.mjs']) {
    hash.update(file).update(fs.readFileSync(path.join(root, file)));
  }
  return hash.digest('hex').slice(0, 16);
}

/** Each state of the sources gets a folder that appears whole or not at all, so test runs can overlap. */
function build(builds: string, folder: string): void {
  fs.mkdirSync(builds, { recursive: true });
  for (const old of fs.readdirSync(builds).map((name) => path.join(builds, name))) {
    const made = fs.statSync(old, { throwIfNoEntry: false })?.mtimeMs ?? Infinity;
    if (Date.now() - made > KEPT_MS) fs.rmSync(old, { recursive: true, force: true });
  }
  const draft = fs.mkdtempSync(path.join(builds, 'draft-'));
  try {
    execFileSync(process.execPath, [path.join(root, 'scripts/build-server.mjs'), path.join(draft, 'server')]);
    fs.symlinkSync(path.join(root, 'dist/web'), path.join(draft, 'web'), 'junction');
    fs.renameSync(draft, folder);
  } catch (error) {
    fs.rmSync(draft, { recursive: true, force: true });
    if (!fs.existsSync(folder)) throw error;
  }
}

let cli: string | undefined;

/** The program, bundled from the present sources. It serves the web app in dist/web, if that is built. */
export function bundledCli(): string {
  if (!cli) {
    const builds = path.join(root, '.cache/test-servers');
    const folder = path.join(builds, fingerprint());
    if (!fs.existsSync(folder)) build(builds, folder);
    cli = path.join(folder, 'server/cli.mjs');
  }
  return cli;
}
