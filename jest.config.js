// West of Greenwich, with summer time, so that a date taken as UTC shows up.
process.env.TZ ??= 'America/Los_Angeles';

module.exports = {
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ['/__tests__/phone/'],
    },
    {
      displayName: 'phone',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/__tests__/phone/**/*.test.ts?(x)'],
    },
  ],
};
