module.exports = {
  rootDir: '..',
  roots: ['<rootDir>/native-checks'],
  globalSetup: '<rootDir>/native-checks/createPrebuild.ts',
  globalTeardown: '<rootDir>/native-checks/removePrebuild.ts',
  moduleNameMapper: { '^@([A-Z]\\w+)/(.*)$': '<rootDir>/app/$1/$2' },
};
