const setup = '<rootDir>/tests/phone/setup';

// These ship only ES modules, or point React Native at them.
const transformed = [
  ...['@?react-native', '@?expo', '@react-navigation', 'nativewind', '@shopify/flash-list', '@noble/hashes'],
  ...[
    '@reduxjs/toolkit',
    'immer',
    'react-redux',
    'redux',
    'reselect',
    '@standard-schema',
    '@hookform',
    'standard-navigation',
  ],
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/tests/phone'],
  testMatch: ['**/*.test.ts?(x)'],
  runtime: `${setup}/runtime.js`,
  setupFilesAfterEnv: [`${setup}/index.ts`],
  transformIgnorePatterns: [
    `/node_modules/(?!${transformed.join('|')})`,
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
  ],
  moduleNameMapper: {
    '^@/global\\.css$': `${setup}/styles.ts`,
    '^@react-native-async-storage/async-storage$': `${setup}/modules/asyncStorage.ts`,
    // A package's native half is often outside its `exports`.
    '^(expo-[a-z-]+/(?:build|src)/.+)$': '<rootDir>/node_modules/$1',
    '^expo/fetch$': `${setup}/modules/fetch.ts`,
    '^expo-network$': `${setup}/modules/network.ts`,
    '^expo-secure-store$': `${setup}/modules/secureStore.ts`,
  },
});

module.exports = {
  projects: ['ios', 'android'].map(project),
  globalSetup: `${setup}/compileStyles.js`,
  testTimeout: 120_000,
};
