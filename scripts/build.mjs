// Builds dist/web and dist/server. With --if-stale, a part whose sources are unchanged is left as it is.
import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { node, root } from './shell.mjs';

const shared = ['constants', 'domain', 'package.json', 'package-lock.json', 'tsconfig.json'];
const parts = {
  server: [...shared, 'server'],
  web: [
    ...shared,
    ...['app', 'assets', 'components', 'config', 'hooks', 'public', 'services', 'store'],
    ...['app.config.ts', 'babel.config.js', 'global.css', 'metro.config.js', 'tailwind.config.ts'],
  ],
};

const filesIn = (source) =>
  statSync(source).isDirectory()
    ? readdirSync(source)
        .sort()
        .flatMap((name) => filesIn(path.join(source, name)))
    : [source];

function fingerprint(sources) {
  const hash = createHash('sha256');
  for (const file of sources
    .map((source) => path.join(root, source))
    .filter(existsSync)
    .flatMap(filesIn)) {
    hash.update(`${path.relative(root, file)}\0`).update(readFileSync(file));
  }
  return hash.digest('hex');
}

// npm passes --global on to the install in its clone of a git URL, which then gets no build tools.
if (process.env.npm_config_global === 'true' && !existsSync(path.join(root, 'node_modules'))) {
  console.error('npm cannot build during a global install. Run `npm pack GIT_URL`, and install that file.');
  process.exit(1);
}

mkdirSync(path.join(root, '.cache'), { recursive: true });
for (const [part, sources] of Object.entries(parts)) {
  const script = `scripts/build-${part}.mjs`;
  const stamp = path.join(root, '.cache', `${part}.built`);
  const current = fingerprint([...sources, script]);
  const isFresh =
    existsSync(path.join(root, 'dist', part)) && existsSync(stamp) && readFileSync(stamp, 'utf8') === current;
  if (isFresh && process.argv.includes('--if-stale')) continue;
  writeFileSync(stamp, '');
  node(script);
  writeFileSync(stamp, current);
}
