// Bundles the program into dist/server, or into the folder given as the argument.
import { copyFileSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { build } from 'esbuild';
import { root } from './shell.mjs';

function copyFonts(folder) {
  mkdirSync(folder);
  const fonts = JSON.parse(readFileSync(path.join(root, 'server/report/fontFiles.json'), 'utf8'));
  for (const font of Object.values(fonts)) {
    const [source, target] = [path.join(root, 'node_modules', font), path.join(folder, path.basename(font))];
    copyFileSync(source, target);
    copyFileSync(path.join(source, '../../LICENSE_FONT'), `${target}.LICENSE.txt`);
  }
}

/** Packages stay outside the bundle, so the folder must be one from which Node finds them. */
export async function buildServer(outdir) {
  rmSync(outdir, { recursive: true, force: true });
  await build({
    absWorkingDir: root,
    entryPoints: {
      cli: 'server/cli.ts',
      'report-worker': 'server/report/worker.ts',
      'import-worker': 'server/import/worker.ts',
    },
    outdir,
    outExtension: { '.js': '.mjs' },
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'esm',
    target: 'node20',
    logLevel: 'warning',
  });
  copyFonts(path.join(outdir, 'fonts'));
}

if (process.argv[1] === fileURLToPath(import.meta.url)) {
  await buildServer(path.resolve(process.argv[2] ?? path.join(root, 'dist/server')));
}
