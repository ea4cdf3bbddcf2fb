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

const SCRIPT_PATTERN = '\\.[jt]sx?$';
const APP_SOURCE_PATTERN = '^(?!.*(node_modules|\\.test\\.)).*\\.tsx?$';

const sharedConfig = {
  // Reading a global is slow inside Jest's VM context, and React reads these for every element.
  sandboxInjectedGlobals: ['Array', 'Error', 'Map', 'Math', 'Object', 'Set', 'String'],
  roots: ['<rootDir>/app', '<rootDir>/test'],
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

/** Compiles as Metro does: for Hermes, and the app's own source with React Compiler. */
function createTransform(preset) {
  const [transformer, options] = preset.transform[SCRIPT_PATTERN];
  const caller = { ...options.caller, engine: 'hermes' };
  return {
    [APP_SOURCE_PATTERN]: [transformer, { caller: { ...caller, supportsReactCompiler: true } }],
    ...preset.transform,
    [SCRIPT_PATTERN]: [transformer, { caller }],
  };
}

// `watchPlugins` is a global option, which Jest rejects inside a project.
function createPlatformProject(displayName, { watchPlugins, ...preset }) {
  return {
    ...preset,
    ...sharedConfig,
    transform: createTransform(preset),
    displayName,
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFilesAfterEnv: ['<rootDir>/test/setupNativeMocks.ts'],
    testMatch: ['**/*.{test,batch}.tsx'],
  };
}

// *.test.ts runs once in plain Node; *.test.tsx runs under React Native for both platforms.
module.exports = {
  // With a cold cache, a file's first test also transpiles the modules that it loads.
  testTimeout: 600_000,
  filter: '<rootDir>/test/batches/omitBatchedTests.js',
  maxWorkers: '100%',
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      transform: createTransform(iosPreset),
      testMatch: ['**/*.{test,batch}.ts'],
    },
    createPlatformProject('ios', iosPreset),
    createPlatformProject('android', androidPreset),
  ],
};
