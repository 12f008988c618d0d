// What can be checked of the phone app with no native SDK: its bundles, and what it asks of iOS and Android.
import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expo, root } from './shell.mjs';

const require = createRequire(import.meta.url);
const { AndroidConfig, IOSConfig } = require('expo/config-plugins');
const plist = require('@expo/plist').default;

const scratch = mkdtempSync(path.join(tmpdir(), 'internal-audit-native-'));
process.on('exit', () => rmSync(scratch, { recursive: true, force: true }));

/** Prebuild edits package.json, so it runs in a copy. */
function generateProjects() {
  const copy = path.join(scratch, 'project');
  for (const name of ['app.config.ts', 'assets', 'constants', 'package.json']) {
    cpSync(path.join(root, name), path.join(copy, name), { recursive: true });
  }
  symlinkSync(path.join(root, 'node_modules'), path.join(copy, 'node_modules'), 'junction');
  const template = path.join(root, 'node_modules/expo/template.tgz');
  expo(['prebuild', '--no-install', '--template', template], { cwd: copy });
  return copy;
}

function checkInfoPlist(project) {
  const info = plist.parse(readFileSync(IOSConfig.Paths.getInfoPlistPath(project), 'utf8'));
  const reasons = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(reasons.sort(), [
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSMicrophoneUsageDescription',
  ]);
  for (const key of reasons) assert.match(info[key], /evidence/, `${key} must say what it is for`);
  assert.equal(info.UIBackgroundModes, undefined, 'Nothing runs in the background');
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false, 'Cleartext traffic must be off');
}

async function checkAndroidManifest(project) {
  const file = await AndroidConfig.Paths.getAndroidManifestAsync(project);
  const { manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(file);
  const permissions = (isRemoved) =>
    manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === isRemoved)
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''))
      .sort();
  assert.deepEqual(permissions(false), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'RECORD_AUDIO',
    'VIBRATE',
  ]);
  // Libraries' own manifests ask for these, and Gradle would merge them in.
  assert.deepEqual(permissions(true), [
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  const application = manifest.application[0].$;
  assert.equal(application['android:allowBackup'], 'false', 'Audit data must stay out of cloud backups');
  assert.notEqual(application['android:usesCleartextTraffic'], 'true', 'Cleartext traffic must be off');
  assert.equal(application['android:networkSecurityConfig'], undefined, 'No host is excused from TLS');
}

const project = generateProjects();
checkInfoPlist(project);
await checkAndroidManifest(project);

// React Native ships no Hermes compiler for Linux on Arm.
const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
expo([
  'export',
  '--platform',
  'ios',
  '--platform',
  'android',
  '--output-dir',
  path.join(scratch, 'bundles'),
  ...bytecode,
]);
console.log('The iOS and Android bundles build, and both manifests ask only for what the app needs.');
