// The native halves of libraries, other than the hardware in ../fakes and the storage and network beside this file.
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-sqlite/build/ExpoSQLite', () => ({
  __esModule: true,
  default: require('./sqlite').nativeSqlite,
}));

jest.mock('expo-crypto/build/ExpoCrypto', () => {
  const crypto = require('node:crypto');
  const hash = (algorithm: string, data: unknown) =>
    crypto.createHash(algorithm.replace('-', '')).update(data);
  return {
    randomUUID: () => crypto.randomUUID(),
    getRandomValues: (array: Uint8Array) => crypto.randomFillSync(array),
    digest: (algorithm: string, output: Uint8Array, data: Uint8Array) =>
      output.set(hash(algorithm, data).digest()),
    digestStringAsync: async (algorithm: string, text: string, options: { encoding: string }) =>
      hash(algorithm, text).digest(options.encoding),
  };
});

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const { phone } = require('./phone');
  const get = () => ({ scheme: 'internal-audit', extra: { apiUrl: phone.apiUrl } });
  return {
    ...actual,
    __esModule: true,
    default: Object.defineProperty({ ...actual.default }, 'expoConfig', { get }),
  };
});

jest.mock('expo-localization', () => {
  const getLocales = () => [require('./phone').phone.locale];
  return { ...jest.requireActual('expo-localization'), getLocales, useLocales: getLocales };
});

jest.mock('expo-font', () => ({
  useFonts: () => [true, null],
  isLoaded: () => true,
  loadAsync: async () => {},
}));

// Android's date dialogs. `pickDate` says what the first one answers.
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({
  open: jest.fn(),
}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker', () => ({}));

jest.mock('react-native-pager-view', () => {
  const React = require('react');
  const { View } = require('react-native');
  return function PagerView({ ref, ...props }: { ref: unknown }) {
    React.useImperativeHandle(ref, () => ({ setPage() {} }));
    return <View {...props} />;
  };
});

// Nothing is laid out here, so every list is told that it is a phone's size and that its rows are 100 high.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(100),
  };
});
