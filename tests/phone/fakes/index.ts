import { hardware } from './hardware';
import { discardPhone } from './state';

// Each fake stands in for a package's native half, so the package's own JavaScript runs in the tests.

jest.mock('expo-file-system', () => jest.requireActual('expo-file-system'));
jest.mock('expo-file-system/src/ExpoFileSystem', () => require('./fileSystem').fileSystem);
jest.mock('expo-file-system/src/legacy/ExponentFileSystem', () => require('./fileSystem').legacyFileSystem);
jest.mock('expo-camera/build/ExpoCamera', () => require('./camera').NativeCamera);
jest.mock('expo-camera/build/ExpoCameraManager', () => require('./camera').cameraManager);
jest.mock('expo-location/build/ExpoLocation', () => require('./location').location);
jest.mock(
  'expo-image-manipulator/src/NativeImageManipulatorModule',
  () => require('./pictures').imageManipulator,
);
jest.mock('expo-av/build/ExponentAV', () => require('./av').av);
// The package's own entry point does the same, and also prints a deprecation notice.
jest.mock('expo-av', () => ({
  ...require('expo-av/build/Video.types'),
  Audio: require('expo-av/build/Audio'),
  Video: require('./av').Video,
}));
jest.mock('../../../node_modules/expo-keep-awake/src/ExpoKeepAwake', () => require('./system').keepAwake);
jest.mock('expo-haptics/src/ExpoHaptics', () => require('./system').haptics);
jest.mock('expo-print/build/ExponentPrint', () => require('./system').print);
jest.mock('expo-sharing/build/ExpoSharing', () => require('./system').sharing);
jest.mock('expo-linking/build/RNLinking', () =>
  Object.assign(require('react-native').Linking, { openSettings: require('./system').openSettings }),
);

beforeEach(() => {
  hardware.killApp();
  discardPhone();
});

afterAll(() => {
  hardware.killApp();
  discardPhone();
});

export { hardware };
export { decodeJpeg, makeJpeg } from './pictures';
