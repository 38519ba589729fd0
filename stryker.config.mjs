import {availableParallelism} from 'node:os';

export default {
  mutate: ['diving/gases/*.ts', 'diving/computer/*.ts'],
  testRunner: 'jest',
  jest: {
    configFile: '__tests__/mutants/jest.config.js',
    enableFindRelatedTests: false,
  },
  coverageAnalysis: 'perTest',
  concurrency: Number(process.env.MUTANT_PROCESSES ?? availableParallelism()),
  // A timeout counts as a kill, so a busy machine must not cause one.
  timeoutMS: 60_000,
  // Jest keeps some memory from each run.
  maxTestRunnerReuse: 150,
  // The rules' tests need no other folder.
  ignorePatterns: [
    '/*',
    ...[
      '__tests__',
      'diving',
      'models',
      'protocol',
      'translation',
      'virtual',
    ].map(folder => `!/${folder}/**`),
    '!/jest.config.js',
    '!/package.json',
  ],
  disableTypeChecks: false,
  tempDirName: '.cache/stryker',
  reporters: ['clear-text', 'json', 'progress'],
  clearTextReporter: {reportTests: false, logTests: false},
  jsonReporter: {fileName: '.cache/mutants.json'},
};
