// West of Greenwich, with summer time, so that a date taken as UTC shows up.
process.env.TZ ??= 'America/Los_Angeles';

/** Jest runs neither ES modules nor `import()`, and the server's libraries use both. */
const toCommonJs = {
  configFile: false,
  compact: false,
  presets: ['@babel/preset-typescript'],
  plugins: [
    '@babel/plugin-transform-export-namespace-from',
    '@babel/plugin-transform-dynamic-import',
    '@babel/plugin-transform-modules-commonjs',
  ],
};

/** The phone's tests run twice, each time with that system's source files. */
const phoneProject = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: [platform, 'native']},
  testMatch: ['<rootDir>/__tests__/phone/**/*.test.ts?(x)'],
  resolver: '<rootDir>/__tests__/support/phone/resolver.js',
  setupFiles: ['<rootDir>/__tests__/support/phone/setup.ts'],
  transform: {'\\.[cm]?[jt]sx?$': 'babel-jest'},
  transformIgnorePatterns: [
    '/node_modules/(?!.*(react-native|@react-navigation|@bacons|@shopify|@reduxjs|react-redux|react-freeze|redux-saga|immer|uuid|standard-navigation))',
  ],
});

module.exports = {
  testTimeout: 60_000,
  // Jest's default is one worker on two cores.
  maxWorkers: Math.min(4, require('node:os').availableParallelism()),
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ['/__tests__/phone/'],
      transform: {'\\.c?[jt]s$': ['babel-jest', toCommonJs]},
      transformIgnorePatterns: [
        '/node_modules/(?!(.*/)?(jose|cookie|content-disposition|@electric-sql/pglite)/)',
      ],
    },
    phoneProject('ios'),
    phoneProject('android'),
  ],
};
