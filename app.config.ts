// Expo compiles only this file; the hook lets it import other TypeScript.
import 'tsx/cjs';
import type { ExpoConfig } from 'expo/config';
import { palette } from './constants/palette';
import { version } from './package.json';

const APP_ID = 'app.internalaudit.field';

const cameraPermission = 'The camera takes photos and videos as evidence for your audits.';
const microphonePermission =
  'The microphone records audio, and the sound of videos, as evidence for your audits.';
const locationWhenInUsePermission =
  'Your location is saved with answers and evidence, to show where they were recorded.';

export default {
  name: 'Internal Audit',
  slug: 'internal-audit',
  scheme: 'internal-audit',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'light',
  icon: './assets/icon.png',
  ios: { bundleIdentifier: APP_ID, supportsTablet: true },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: palette.primary.DEFAULT },
    allowBackup: false,
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/logo.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-splash-screen', { image: './assets/logo.png', imageWidth: 120, backgroundColor: palette.page }],
    ['expo-camera', { cameraPermission, microphonePermission }],
    ['expo-av', { microphonePermission }],
    [
      'expo-location',
      {
        locationWhenInUsePermission,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
  ],
  extra: { apiUrl: process.env.API_URL ?? 'http://localhost:3000/api' },
} satisfies ExpoConfig;
