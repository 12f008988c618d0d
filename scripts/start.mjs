// Installs and builds what is missing, then serves the sample. Arguments go to `serve`: npm start -- --port 4000
import { installIfStale, node } from './shell.mjs';

installIfStale();
node('scripts/build.mjs', ['--if-stale']);

// The server runs in this process, so that a signal to it stops the server.
process.argv.splice(2, 0, 'serve', '--sample');
await import(new URL('../dist/server/cli.mjs', import.meta.url).href);
