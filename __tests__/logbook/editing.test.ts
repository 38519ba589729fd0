import i18next from 'i18next';
import {createFormat} from '../../components/common/format';
import {
  draftOfDive,
  readDiveDraft,
} from '../../components/logbook/editor/diveDraft';
import {noFilters, readFilters} from '../../components/logbook/filterDraft';
import {blankDive, findDives} from '../../diving';
import {newId} from '../../protocol';
import {removeDive, saveDiveEdit} from '../../store';
import {accountClosed, accountRequested} from '../../store/account/slice';
import {en} from '../../translation/resources/en';
import {diver, startApp, until} from '../support/app';
import {listedDives} from '../support/dives';
import {divesOf, rowsOf, startWithLog} from '../support/importing';

i18next.init({lng: 'en', resources: {en: {translation: en}}, initAsync: false});
const wordingIn = (units, language = 'en') => ({
  language,
  t: i18next.t,
  format: createFormat(i18next.t, language, units),
});
const edit = (wording, saved, typed) => {
  const opened = draftOfDive(wording, saved);
  return readDiveDraft(wording, {...opened, ...typed}, opened, saved);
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
      maxDepth: draftOfDive(wordingIn('imperial'), saved).maxDepth,
      duration: '45',
      temperature: '50°F',
    });
    expect(wordingIn('metric').format.depth(value.maxDepthM)).toBe(
      '42.8\u00a0m',
    );
    expect(value.minTempC).toBe(10);
  });

  test('a new date keeps the time to the second', () =>
    expect(edit(wordingIn('metric'), saved, {date: '1.6.25'}).value).toEqual({
      startAt: '2025-06-01T09:30:17',
    }));

  test('only date, depth and duration are needed', () =>
    expect(
      Object.keys(
        edit(wordingIn('metric'), undefined, {date: '', time: ''}).errors,
      ),
    ).toEqual(['date', 'maxDepth', 'duration']));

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
    const {value} = readFilters(wordingIn('imperial'), {
      ...noFilters.draft,
      minDepth: '60',
      maxDepth: '60',
    });
    const dives = [18.1, 18.2, 18.4, 18.5].map(maxDepthM => ({
      ...saved,
      maxDepthM,
    }));
    expect(findDives(dives, value.filter, '')).toEqual(dives.slice(1, 3));
  });
});

describe('the store', () => {
  test('deleting a dive deletes its photos, and it can’t be edited back', async () => {
    const app = await startApp();
    const key = newId();
    await app.photos.open(diver.id).write(key, new Uint8Array(1));
    const diveId = await app.run(
      saveDiveEdit({changes: {...basics, photoKeys: [key]}}),
    );
    await app.run(removeDive(diveId));
    expect(app.photos.folders.get(diver.id).size).toBe(0);
    expect(
      await app.store.dispatch(saveDiveEdit({diveId, changes: {notes: 'x'}})),
    ).toEqual({
      ok: false,
      failure: 'recordDeleted',
    });
  });

  test('a large logbook opens with its newest dives and its computer, then reads the rest', async () => {
    const first = await startWithLog(listedDives(400));
    await first.sync();
    const newest = divesOf(first)
      .slice(-30)
      .map(dive => dive.id)
      .sort();
    const broken = `dive/${divesOf(first)[0].id}`;
    rowsOf(first).set(broken, '{"kind":');
    first.store.stop();

    const app = await startApp({disk: first.disk});
    app.store.dispatch(accountClosed());
    app.store.dispatch(accountRequested(diver.id));
    await until(app.store, ({account}) => account.ready);
    const atOpening = app.state().records;
    await until(app.store, ({records}) => records.complete);
    expect(atOpening.complete).toBe(false);
    expect(Object.keys(atOpening.byKind.dive).sort()).toEqual(newest);
    expect(Object.keys(atOpening.byKind.device)).toEqual([first.deviceId]);
    expect(divesOf(app)).toHaveLength(399);
    expect(app.state().notices).toEqual(['recordUnreadable']);
    expect(rowsOf(app).get(broken)).toBe('{"kind":');
  });
});
