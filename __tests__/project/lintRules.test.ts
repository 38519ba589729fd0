import {ESLint} from 'eslint';

const eslint = new ESLint();

const lint = async (filePath, code) => {
  const [{messages}] = await eslint.lintText(code, {filePath});
  return messages.map(message => message.ruleId);
};

const brokenRules = (filePath, source) =>
  lint(filePath, `import '${source}';\n`);

test.each([
  ['models/new.ts', '../diving/input/units'],
  ['diving/new.ts', '../protocol/gatt'],
  ['store/new.ts', '../services/localStore'],
  ['server/new.ts', '../store/notices/slice'],
  ['components/new.ts', '../store/notices/slice'],
  ['components/new.ts', '../protocol/gatt'],
  ['components/gases/new.ts', '../profiles/ProfileList'],
  ['components/logbook/new.ts', '../community/FeedView'],
])(
  '%s may not import %s',
  async (file, source) => {
    expect(await brokenRules(file, source)).toContain(
      'import/no-restricted-paths',
    );
  },
  60_000,
);

test('the shared rules import nothing from React Native or Node', async () => {
  expect(await brokenRules('diving/new.ts', 'react-native')).toContain(
    'no-restricted-imports',
  );
  expect(await brokenRules('protocol/new.ts', 'node:fs')).toContain(
    'import/no-nodejs-modules',
  );
  expect(await brokenRules('protocol/new.ts', '../diving/input/units')).toEqual(
    [],
  );
}, 60_000);

test.each([
  ['Text', true],
  ['AppText', true],
  ['View', false],
])('aria-live on %s is refused: %s', async (tag, refused) => {
  const rules = await lint(
    'components/New.tsx',
    `<${tag} aria-live="polite" />;\n`,
  );
  expect(rules.includes('no-restricted-syntax')).toBe(refused);
});
