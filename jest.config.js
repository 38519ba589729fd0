// West of Greenwich, with summer time, so that a date taken as UTC shows up.
process.env.TZ ??= 'America/Los_Angeles';

const template = require.resolve('./__tests__/server/support/databaseTemplate');
process.env.NODE_OPTIONS = `${process.env.NODE_OPTIONS ?? ''} --require ${JSON.stringify(template)}`;

/** SWC is many times quicker than Babel. */
const swc = (parser, options) => [
  '@swc/jest',
  {
    inputSourceMap: false,
    env: {targets: {node: 20}},
    jsc: {
      parser,
      transform: {
        useDefineForClassFields: false,
        react: {runtime: 'automatic'},
      },
    },
    ...options,
  },
];

/** Some phone libraries count on Metro's turning `let` into `var`. */
const asMetro = {
  env: {targets: {node: 20}, include: ['transform-block-scoping']},
};
const typeScript = {syntax: 'typescript'};
const flow = {
  syntax: 'flow',
  jsx: true,
  all: true,
  components: true,
  enums: true,
};

/** Reading a global is slow in Jest's sandbox, and these are read most. */
const sandboxInjectedGlobals = ['Array', 'JSON', 'Math', 'Number', 'Object'];

/** The phone's tests run twice, each time with that system's source files. */
const phoneProject = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: [platform, 'native']},
  testMatch: ['<rootDir>/__tests__/phone/**/*.test.ts?(x)'],
  resolver: '<rootDir>/__tests__/support/phone/resolver.js',
  sandboxInjectedGlobals,
  setupFiles: ['<rootDir>/__tests__/support/phone/setup.ts'],
  transform: {
    '/node_modules/.*\\.tsx?$': swc(typeScript, asMetro),
    '/node_modules/.*\\.[cm]?jsx?$': swc(flow, asMetro),
    // One run takes the app's own code through Metro's preset, which is slow and
    // the same for both systems.
    '\\.tsx?$': platform === 'ios' ? 'babel-jest' : swc(typeScript),
  },
  transformIgnorePatterns: [
    '/node_modules/(?!.*(react-native|@react-navigation|@bacons|@shopify|@reduxjs|react-redux|react-freeze|redux-saga|immer|uuid|standard-navigation|d3-|internmap))',
  ],
});

module.exports = {
  testTimeout: 60_000,
  globalSetup: '<rootDir>/__tests__/server/support/makeTemplate.js',
  testSequencer: '<rootDir>/__tests__/support/sequencer.js',
  // Jest's default is one worker on two cores.
  maxWorkers: Math.min(8, require('node:os').availableParallelism()),
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      sandboxInjectedGlobals,
      testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
      testPathIgnorePatterns: ['/__tests__/phone/'],
      transform: {
        '\\.ts$': swc(typeScript),
        '\\.[cm]?js$': swc({syntax: 'ecmascript'}),
      },
      transformIgnorePatterns: [
        '/node_modules/(?!(.*/)?(d3-geo|d3-array|internmap|jose|cookie|content-disposition|@electric-sql/pglite)/)',
      ],
    },
    phoneProject('ios'),
    phoneProject('android'),
    {
      ...phoneProject('android'),
      displayName: 'screens',
      testMatch: ['<rootDir>/__tests__/screens/*.test.tsx'],
      setupFiles: [
        '<rootDir>/__tests__/screens/rig/releaseReact.js',
        '<rootDir>/__tests__/support/phone/setup.ts',
      ],
      sandboxInjectedGlobals: [
        ...sandboxInjectedGlobals,
        ...['Boolean', 'Map', 'Set', 'String', 'WeakMap', 'process'],
      ],
    },
  ],
};
