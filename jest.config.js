const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const UNTRANSPILED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  '@shopify/flash-list',
  'standard-navigation',
  'fractional-indexing',
];

const sharedConfig = {
  // Reading a global is slow inside Jest's VM context, and React reads these for every element.
  sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Object', 'Symbol'],
  roots: ['<rootDir>/app', '<rootDir>/dev', '<rootDir>/test'],
  moduleNameMapper: {
    ...iosPreset.moduleNameMapper,
    // The entry that Metro uses. In the CommonJS build, worklets capture all of react-native.
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
    ...iosPreset.transformIgnorePatterns.slice(1),
  ],
};

// `watchPlugins` is a global option, which Jest rejects inside a project.
function createPlatformProject(displayName, { watchPlugins, ...preset }) {
  return {
    ...preset,
    ...sharedConfig,
    displayName,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/setupNativeMocks.ts'],
    testMatch: ['**/*.test.tsx'],
  };
}

// *.test.ts runs once in plain Node; *.test.tsx runs under React Native for both platforms.
module.exports = {
  // With a cold cache, a file's first test also transpiles the modules that it loads.
  testTimeout: 180_000,
  workerIdleMemoryLimit: '2GB',
  maxWorkers: '100%',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      transform: iosPreset.transform,
      testMatch: ['**/*.test.ts'],
    },
    createPlatformProject('ios', iosPreset),
    createPlatformProject('android', androidPreset),
  ],
};
