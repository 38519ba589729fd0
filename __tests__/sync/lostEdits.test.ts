import {saveDiveEdit, selectProfiles, storeProfile} from '../../store';
import {blank} from '../server/support/records';
import {offline, sync, withTwoPhones} from './twoPhones';

const diver = withTwoPhones();

const bottom = o2 => ({o2, he: 0, role: 'bottom'});
const deco = o2 => ({o2, he: 0, role: 'deco'});
const nitrox = {
  name: 'EAN32 to 30 m',
  autoName: 'plain',
  gases: [bottom(32), deco(50)],
};

let first, second, kind, id;
beforeEach(() => {
  ({first, second} = diver);
});
afterEach(() => jest.restoreAllMocks());

const start = async (newKind, fields) => {
  kind = newKind;
  id = await diver.add(kind, fields);
};
/** Saves as the editor does that was opened on `opened`. */
const save = (phone, changes, opened = phone.held(kind, id)) =>
  phone.app.run(
    kind === 'dive'
      ? saveDiveEdit({diveId: id, opened, changes})
      : storeProfile({...opened, ...changes, opened}),
  );
const edit = (phone, changes) => offline(phone, () => save(phone, changes));
const settle = (...order) => diver.settle(kind, id, order);
const copiesOn = phone =>
  selectProfiles(phone.app.state()).filter(profile => profile.id !== id);
const loseReplies = phone => {
  phone.intercept = async (name, forward) => {
    const reply = await forward();
    return name.startsWith('PUT') ? Promise.reject(new TypeError()) : reply;
  };
  return sync(phone).finally(() => (phone.intercept = (_, pass) => pass()));
};

const apart = order => async (earlier, later) => {
  await edit(first, earlier);
  await edit(second, later);
  return settle(...order());
};

describe.each([
  ['the earlier edit syncs first', apart(() => [first, second])],
  ['the later edit syncs first', apart(() => [second, first])],
  [
    'the earlier edit arrives under an open editor',
    async (earlier, later) => {
      const opened = second.held(kind, id);
      await edit(first, earlier);
      await settle(first, second);
      await save(second, later, opened);
      return settle(second, first);
    },
  ],
])('when %s', (_, both) => {
  test('a new depth does not undo a rename', async () => {
    await start('profile', nitrox);
    const profile = await both(
      {name: 'Wreck', autoName: undefined},
      {plannedDepthM: 25, name: 'EAN32 to 25 m'},
    );
    expect(profile).toMatchObject({name: 'Wreck', plannedDepthM: 25});
    expect(profile.autoName).toBeUndefined();
  });

  test('an altitude and a gas are both kept, with no copy', async () => {
    await start('profile', nitrox);
    const changes = [{altitudeM: 1500}, {gases: [bottom(28)]}];
    expect(await both(...changes)).toMatchObject(Object.assign({}, ...changes));
    expect(copiesOn(first)).toEqual([]);
  });

  test('a corrected time does not undo a corrected date', async () => {
    await start('dive', {startAt: '2026-05-23T09:30:00'});
    const {startAt} = await both(
      {startAt: '2026-05-24T09:30:00'},
      {startAt: '2026-05-23T10:30:00'},
    );
    expect(startAt).toBe('2026-05-24T10:30:00');
  });

  test('the losing gases are kept as a copy, and both phones say so', async () => {
    await start('profile', {...nitrox, name: 'Wreck', autoName: undefined});
    const lost = {gases: [bottom(28), deco(50)]};
    const won = {gases: [bottom(32), deco(80)]};
    expect(await both(lost, won)).toMatchObject(won);
    for (const phone of [first, second]) {
      expect(copiesOn(phone)).toMatchObject([
        {...lost, name: 'Wreck (2)', conflictCopy: true},
      ]);
      expect(phone.app.state().notices).toEqual(['gasesConflict']);
    }
  });

  test('the same gas typed on both phones makes no copy', async () => {
    await start('profile', nitrox);
    await both({gases: [bottom(28)]}, {gases: [bottom(28)]});
    expect(copiesOn(first)).toEqual([]);
  });

  test('a private dive stays private against a later sharing', async () => {
    await start('dive', {privacy: 'followers'});
    const dive = await both({privacy: 'private'}, {privacy: 'public'});
    expect(dive.privacy).toBe('private');
    await edit(second, {privacy: 'public'});
    expect((await settle(second, first)).privacy).toBe('public');
  });
});

test('a dive is hidden by a phone whose clock has gone back', async () => {
  await start('dive', {privacy: 'followers'});
  await offline(first, () => {});
  await save(second, {privacy: 'public'});
  await sync(second);
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() - 86_400_000);
  await edit(first, {privacy: 'private'});
  jest.restoreAllMocks();
  expect((await settle(first, second)).privacy).toBe('private');
});

test('an automatic name follows its depth to the other phone, and an altitude can be cleared', async () => {
  await start('profile', {...nitrox, altitudeM: 1500});
  const reworded = {plannedDepthM: 25, name: 'EAN32 to 25 m'};
  await edit(first, {...reworded, altitudeM: undefined});
  const profile = await settle(first, second);
  expect(profile).toMatchObject({...reworded, autoName: 'plain'});
  expect(profile.altitudeM).toBeUndefined();
});

test('a phone’s own edit, whose reply was lost, is no rival of its next', async () => {
  await start('dive', {privacy: 'followers'});
  await edit(first, {privacy: 'private'});
  await loseReplies(first);
  await edit(first, {privacy: 'public'});
  expect((await settle(first, second)).privacy).toBe('public');

  await start('profile', nitrox);
  await edit(first, {gases: [bottom(28)]});
  await loseReplies(first);
  await edit(first, {gases: [bottom(29)]});
  expect((await settle(first, second)).gases).toEqual([bottom(29)]);
  expect(copiesOn(first)).toEqual([]);
});

test('rival gases that are sent again make one copy, whose name fits', async () => {
  await start('profile', blank.profile({name: `A${'🐢'.repeat(39)}`}));
  await edit(first, {gases: [bottom(28)]});
  await edit(second, {gases: [bottom(30)]});
  await sync(second);
  await loseReplies(first);
  await settle(first, second);
  expect(copiesOn(first)).toMatchObject([{name: `A${'🐢'.repeat(37)} (2)`}]);
});

test('years of fills make no copy, and the stamps stop growing', async () => {
  await start('profile', nitrox);
  for (let fill = 0; fill < 120; fill++) {
    const phone = fill % 40 < 20 ? first : second;
    phone.offline = true;
    await save(phone, {gases: [bottom(28 + (fill % 2))]});
    if (fill % 20 === 19) {
      await settle(first, second);
    }
  }
  const {stamps} = JSON.parse(first.rows().get(`profile/${id}`));
  expect(Object.keys(stamps).length).toBeLessThan(60);
  expect(copiesOn(first)).toEqual([]);
});
