// West of Greenwich, with summer time, so that a date taken as UTC shows up.
process.env.TZ ??= 'America/Los_Angeles';

/** The phone's tests run twice, each time with that system's source files. */
const phoneProject = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: [platform, 'native']},
  testMatch: ['<rootDir>/__tests__/phone/**/*.test.ts?(x)'],
  setupFiles: ['<rootDir>/__tests__/support/phone/setup.ts'],
  transform: {'\\.[cm]?[jt]sx?$': 'babel-jest'},
  transformIgnorePatterns: [
    '/node_modules/(?!.*(react-native|@react-navigation|@bacons|@shopify|@reduxjs|react-redux|redux-saga|immer|uuid|standard-navigation))',
  ],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ['/__tests__/phone/'],
      moduleNameMapper: {
        '^(jose|content-disposition)$': '<rootDir>/__tests__/support/esm/$1.js',
      },
    },
    phoneProject('ios'),
    phoneProject('android'),
  ],
};
