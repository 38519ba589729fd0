import i18next from 'i18next';
import {createFormat} from '../../components/format/format';
import {languages} from '../../models';
import {translations} from '../../translation/resources';

const flatten = (strings, path = '') =>
  Object.entries(strings).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[path + key, value]]
      : flatten(value, `${path}${key}.`),
  );

const placeholders = language =>
  Object.fromEntries(
    flatten(translations[language]).map(([key, text]) => [
      key,
      [...new Set(text.match(/{{.*?}}/g))].sort(),
    ]),
  );

const others = languages.filter(language => language !== 'en');

test.each(others)(
  'every %s string names the same figures as the English',
  language => {
    expect(placeholders(language)).toEqual(placeholders('en'));
  },
);

test.each(others)('no sentence is left in English in %s', language => {
  const english = new Map(flatten(translations.en));
  const isSentence = text =>
    text.replace(/{{.*?}}/g, '').match(/[a-z]{3,}/g)?.length > 3;
  expect(
    flatten(translations[language]).filter(
      ([key, text]) => isSentence(text) && english.get(key) === text,
    ),
  ).toEqual([]);
});

test.each([
  ['en', '1.4\u00a0bar'],
  ['de', '1,4\u00a0bar'],
  ['fr', '1,4\u00a0bar'],
  ['ko', '1.4\u00a0bar'],
])('a ppO2 limit in %s reads %s', async (lng, text) => {
  const t = await i18next
    .createInstance()
    .init({lng, resources: {[lng]: {translation: translations[lng]}}});
  expect(createFormat(t, lng, 'metric').bar(1.4)).toBe(text);
});
