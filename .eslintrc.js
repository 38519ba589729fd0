const pure = ['models', 'diving', 'protocol'];

/** What each folder may import of ours, beside itself. */
const mayImport = {
  models: [],
  stylesheets: [],
  diving: ['models'],
  translation: ['models'],
  protocol: ['models', 'diving'],
  services: pure,
  store: pure,
  virtual: pure,
  firmware: pure,
  server: pure,
  components: [
    'models',
    'diving',
    'store/index.ts',
    'stylesheets',
    'translation',
    'assets',
  ],
};

const zones = Object.entries(mayImport).map(([folder, allowed]) => ({
  target: `./${folder}`,
  from: '.',
  except: [folder, 'node_modules', ...allowed].map(path => `./${path}`),
}));

/** The folders of components/, lowest first. Each may import only those before it. */
const componentOrder = [
  'format',
  'generic',
  'forms',
  'navigation',
  'remote',
  'map',
  'photos',
  'places',
  'gases',
  'settings',
  'push',
  'fill',
  'profiles',
  'logbook',
  'progress',
  'simulator',
  'gear',
  'community',
  'spots',
  'tips',
  'benefits',
  'devices',
  'people',
  'account',
  'onboarding',
];

const componentZones = componentOrder.map((folder, index) => ({
  target: `./components/${folder}`,
  from: './components',
  except: componentOrder.slice(0, index + 1).map(name => `./${name}`),
}));

const tests = ['__tests__/**', 'e2e/**', 'benchmarks/**'];

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  env: {es2022: true},
  ignorePatterns: ['dist', 'ios', 'android', 'test-results'],
  settings: {
    'import/resolver': {typescript: true},
    'import/parsers': {'@typescript-eslint/parser': ['.ts', '.tsx']},
    'import/ignore': ['node_modules'],
  },
  rules: {
    'import/no-restricted-paths': [
      'error',
      {
        basePath: __dirname,
        zones: [
          ...zones,
          ...componentZones,
          {
            target: './components/generic',
            from: './store',
            message: 'Generic widgets know no store.',
          },
        ],
      },
    ],
    'import/no-cycle': ['error', {ignoreExternal: true}],
    'react-native/no-color-literals': 'error',
    'no-restricted-syntax': [
      'error',
      {
        selector:
          'JSXOpeningElement[name.name=/^(App)?Text$/] > JSXAttribute[name.name="aria-live"]',
        message: 'On a phone, Text ignores aria-live. Use LiveText.',
      },
    ],
    'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      excludedFiles: tests,
      parser: '@typescript-eslint/parser',
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/explicit-module-boundary-types': 'error',
      },
    },
    {
      files: ['*.mjs'],
      env: {node: true},
      parser: 'espree',
      parserOptions: {ecmaVersion: 2022, sourceType: 'module'},
    },
    {
      files: pure.map(folder => `${folder}/**`),
      rules: {
        'import/no-nodejs-modules': 'error',
        'no-restricted-imports': [
          'error',
          {patterns: ['react', 'react-*', '@react-*']},
        ],
      },
    },
    {
      files: ['components/**'],
      excludedFiles: ['FormatProvider.tsx'],
      rules: {
        'no-restricted-imports': [
          'error',
          {name: 'react-i18next', message: 'Take `t` from useFormat.'},
        ],
      },
    },
    {files: ['e2e/**'], rules: {'jest/valid-expect': 'off'}},
  ],
};
