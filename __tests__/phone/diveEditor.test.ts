import i18next from 'i18next';
import {createFormat} from '../../components/format';
import {createCodecs, openDraft, readDraft} from '../../components/forms';
import {
  diveChanges,
  diveFormOptions,
} from '../../components/logbook/editor/diveFields';
import {blankDive, findDives} from '../../diving';
import {en} from '../../translation/resources/en';

i18next.init({lng: 'en', resources: {en: {translation: en}}, initAsync: false});
const wordingIn = (units, language = 'en') => ({
  t: i18next.t,
  format: createFormat(i18next.t, language, units),
});
const open = ({t, format}, dive) => {
  const codecs = createCodecs(t, format);
  const {fields, initial} = diveFormOptions(t, codecs, format.units, dive);
  return {fields, codecs, opened: openDraft(fields, initial)};
};
const edit = (wording, dive, typed) => {
  const {fields, opened} = open(wording, dive);
  const {errors, ...submitted} = readDraft(fields, opened, {
    ...opened.draft,
    ...typed,
  });
  return {errors, value: diveChanges(submitted, !dive)};
};
const basics = {
  startAt: '2025-05-23T09:30:17',
  maxDepthM: 42.8,
  durationSec: 2711,
};
const saved = {
  ...blankDive,
  ...basics,
  minTempC: 9.84,
  buddies: ['Diver, Sample'],
};

describe('the editor', () => {
  test.each(['en', 'de', 'ko'])(
    'saving in feet, in %s, changes only what was touched',
    language =>
      expect(
        edit(wordingIn('imperial', language), saved, {notes: 'Wreck '}),
      ).toEqual({
        value: {notes: 'Wreck'},
        errors: {},
      }),
  );

  test('42.8 m typed in feet is 42.8 m again', () => {
    const {value} = edit(wordingIn('imperial'), undefined, {
      maxDepthM: open(wordingIn('imperial'), saved).opened.draft.maxDepthM,
      durationSec: '45',
      minTempC: '50°F',
    });
    expect(wordingIn('metric').format.depth(value.maxDepthM)).toBe(
      '42.8\u00a0m',
    );
    expect(value.minTempC).toBe(10);
  });

  test('a new date keeps the time to the second', () =>
    expect(
      edit(wordingIn('metric'), saved, {date: '2025-06-01'}).value,
    ).toEqual({
      startAt: '2025-06-01T09:30:17',
    }));

  test.each(['1939-12-31', '2999-01-01', '?'])('the date %s is refused', date =>
    expect(edit(wordingIn('metric'), saved, {date}).errors).toHaveProperty(
      'date',
    ),
  );

  test('only date, time, depth and duration are needed', () =>
    expect(
      Object.keys(
        edit(wordingIn('metric'), undefined, {date: '', time: ''}).errors,
      ),
    ).toEqual(['date', 'time', 'maxDepthM', 'durationSec']));

  test('oxygen at 42 m is logged as it was dived; only an impossible mix is refused', () => {
    const errorsWith = (o2, he) =>
      Object.keys(
        edit(wordingIn('metric'), saved, {gases: [{o2, he, role: 'bottom'}]})
          .errors,
      );
    expect(errorsWith('100', '')).toEqual([]);
    expect(errorsWith('60', '50')).toEqual(['gases']);
    expect(errorsWith('', '')).toEqual(['gases']);
  });

  test('a dive shown as 60 ft passes a filter from 60 ft to 60 ft', () => {
    const {value} = open(wordingIn('imperial'))
      .codecs.depth({min: 0, max: 100})
      .read('60');
    const filter = {minDepthM: value, maxDepthM: value};
    const dives = [18.1, 18.2, 18.4, 18.5].map(maxDepthM => ({
      ...saved,
      maxDepthM,
    }));
    expect(findDives(dives, filter, '', 'imperial')).toEqual(dives.slice(1, 3));
  });
});
