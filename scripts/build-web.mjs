// Builds the web app and its offline shell. Usage: node scripts/build-web.mjs [output folder]
import { existsSync, readdirSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { generateSW } from 'workbox-build';
import { expo, root } from './shell.mjs';

const output = path.resolve(process.argv[2] ?? path.join(root, 'dist/web'));
if (existsSync(output) && readdirSync(output).length > 0 && !existsSync(path.join(output, 'sw.js'))) {
  throw new Error(`${output} holds something other than an earlier build, and would be replaced.`);
}
// Built aside, so that a failed build leaves the last one whole.
const staging = `${output}.staging`;
const staged = (...parts) => path.join(staging, ...parts);

/** Expo files a package's fonts and wasm under assets/node_modules, a name that packers and proxies leave out. */
function renamePackageAssets() {
  renameSync(staged('assets/node_modules'), staged('assets/packages'));
  for (const file of readdirSync(staged('_expo'), { recursive: true })) {
    if (!file.endsWith('.js')) continue;
    const code = readFileSync(staged('_expo', file), 'utf8');
    writeFileSync(staged('_expo', file), code.replaceAll('/assets/node_modules/', '/assets/packages/'));
  }
}

expo(['export', '--platform', 'web', '--output-dir', staging]);
rmSync(staged('metadata.json'));
renamePackageAssets();

const { warnings } = await generateSW({
  globDirectory: staging,
  globPatterns: ['**/*'],
  maximumFileSizeToCacheInBytes: 32 * 1024 * 1024,
  swDest: staged('sw.js'),
  navigateFallback: '/index.html',
  navigateFallbackDenylist: [/^\/api([/?]|$)/],
  // A new version waits until the app is closed, so a running page keeps the files it was built with.
  clientsClaim: true,
  cleanupOutdatedCaches: true,
  inlineWorkboxRuntime: true,
  mode: 'production',
  sourcemap: false,
});
if (warnings.length > 0) throw new Error(`The offline shell is incomplete: ${warnings.join(' ')}`);

rmSync(output, { recursive: true, force: true });
renameSync(staging, output);
console.log(`Built the web app in ${output}`);
