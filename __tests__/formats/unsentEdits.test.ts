// A phone and a server that both move to field stamps while an edit is unsent.
import {eq} from 'drizzle-orm';
import {records} from '../../server/sync/schema';
import {selectPrivacyPending, selectProfiles} from '../../store';
import {changeOf, upload} from '../server/support/records';
import {withTwoPhones} from '../sync/twoPhones';

const diver = withTwoPhones();
const at = hour => `2026-06-01T${hour}:00:00.000Z`;

/** The server's row and the phone's unsent entry, as format 1 has them. */
const inFormat1 = async (kind, {stored, storedAt, unsent, unsentAt, trail}) => {
  const {user, server, first: phone} = diver;
  const change = changeOf(user, kind, stored, storedAt);
  await upload(user, change);
  await server.db
    .update(records)
    .set({stamps: null})
    .where(eq(records.id, change.id));
  const entry = changeOf(user, kind, {...unsent, id: change.id}, unsentAt);
  phone
    .rows()
    .set(
      `${kind}/${change.id}`,
      JSON.stringify({...entry, unsent: true, trail}),
    );
  phone.rows().set('format', '1');
  phone.offline = true;
  await phone.start();
  return change.id;
};

const diveEdit = (stored, unsent, touched) =>
  inFormat1('dive', {
    stored,
    storedAt: at(12),
    unsent,
    unsentAt: at(11),
    trail: {
      basedOn: at(10),
      touched: Object.fromEntries(touched.map(name => [name, at(11)])),
    },
  });

test('a dive’s notes, photos and tags join what another phone did later', async () => {
  const {first, user, pickPhoto} = diver;
  const [added, removedHere, removedThere] = [
    await pickPhoto(first),
    await user.addPhoto(),
    await user.addPhoto(),
  ];
  const photoTags = {[added]: {species: 'Manta', rig: ''}};
  const id = await diveEdit(
    {buddies: ['Buddy'], photoKeys: [removedHere]},
    {notes: 'Mantas', photoKeys: [removedThere, added], photoTags},
    ['notes', 'photoTags', added, removedHere],
  );
  expect(await diver.settle('dive', id)).toMatchObject({
    notes: 'Mantas',
    buddies: ['Buddy'],
    photoKeys: [added],
    photoTags,
  });
});

test.each([
  ['followers', 'private', 'private'],
  ['followers', 'public', 'followers'],
])(
  'a dive for %s that was made %s earlier ends %s',
  async (stored, unsent, merged) => {
    const id = await diveEdit({privacy: stored}, {privacy: unsent}, [
      'privacy',
    ]);
    expect(selectPrivacyPending(diver.first.app.state(), id)).toBe(
      unsent === 'private',
    );
    expect((await diver.settle('dive', id)).privacy).toBe(merged);
  },
);

test.each([
  [11, 'stored'],
  [13, 'unsent'],
])(
  'gear edited at %d:00 against 12:00 keeps the %s notes',
  async (hour, notes) => {
    const id = await inFormat1('gear', {
      stored: {notes: 'stored'},
      storedAt: at(12),
      unsent: {notes: 'unsent'},
      unsentAt: at(hour),
    });
    await diver.first.save('gear', {id, serial: 'R-2'});
    expect(await diver.settle('gear', id)).toMatchObject({
      notes,
      serial: 'R-2',
    });
  },
);

test('an upgrade of more rows than one write takes goes on after a full disk', async () => {
  const {first: phone, user} = diver;
  for (let count = 0; count < 600; count++) {
    const entry = changeOf(user, 'dive', {notes: 'Mantas'}, at(11));
    const trail = {basedOn: at(10), touched: {notes: at(11)}};
    phone
      .rows()
      .set(`dive/${entry.id}`, JSON.stringify({...entry, unsent: true, trail}));
  }
  phone.rows().set('format', '1');
  phone.offline = true;
  phone.disk.afterWrite = rows => {
    expect(Object.keys(rows).length).toBeLessThanOrEqual(500);
    phone.disk.full = true;
  };
  await phone.start();
  expect(phone.app.state().account.failure).toBe('storeFailed');
  Object.assign(phone.disk, {full: false, afterWrite: undefined});
  await phone.start();
  const stamped = [...phone.rows().values()].filter(text =>
    text.includes('"stamps":{"notes"'),
  );
  expect(stamped).toHaveLength(600);
  expect(phone.rows().get('format')).toBe(diver.second.rows().get('format'));
});

describe('an unsent edit of format 2', () => {
  const stampsAt = (hour, fields) =>
    Object.fromEntries(
      Object.keys(fields).map(name => [name, Date.parse(at(hour))]),
    );

  /** The server's edit is of 12:00 and the phone's of 13:00, each stamped by property. */
  const settled = async (kind, shared, stored, unsent, basedOn = at(10)) => {
    const {user, first: phone} = diver;
    const change = changeOf(user, kind, {...shared, ...stored}, at(12));
    const {id} = change;
    await upload(user, {...change, stamps: stampsAt(12, stored)});
    const entry = changeOf(user, kind, {...shared, ...unsent, id}, at(13));
    const stamps = stampsAt(13, unsent);
    phone
      .rows()
      .set(
        `${kind}/${id}`,
        JSON.stringify({...entry, stamps, basedOn, unsent: true}),
      )
      .set('format', '2');
    await phone.start();
    return diver.settle(kind, id);
  };

  test('keeps both the date and the time of its start', async () => {
    const unsent = {startAt: '2026-05-24T10:30:00'};
    expect(await settled('dive', {}, {notes: 'Rays'}, unsent)).toMatchObject({
      ...unsent,
      notes: 'Rays',
    });
  });

  test('keeps a typed name, and an automatic one undoes no rename', async () => {
    const renamed = {name: 'Wreck', autoName: undefined};
    const reworded = {name: 'EAN32 to 25 m', plannedDepthM: 25};
    for (const edits of [
      [renamed, reworded],
      [reworded, renamed],
    ]) {
      const profile = await settled('profile', {autoName: 'plain'}, ...edits);
      expect(profile).toMatchObject({name: 'Wreck', plannedDepthM: 25});
      expect(profile.autoName).toBeUndefined();
    }
  });

  test.each([
    ['had not', at(10), 'private'],
    ['had', at(12), 'public'],
  ])('shares a dive only if it had seen it hidden: it %s', async (...row) => {
    const [, basedOn, privacy] = row;
    const edits = [{privacy: 'private'}, {privacy: 'public'}];
    expect(await settled('dive', {}, ...edits, basedOn)).toMatchObject({
      privacy,
    });
  });

  test('leaves a copy of the gases that it replaces unseen', async () => {
    const edits = [28, 30].map(o2 => ({gases: [{o2, he: 0, role: 'bottom'}]}));
    await settled('profile', {}, ...edits);
    expect(selectProfiles(diver.first.app.state())).toMatchObject(
      edits.reverse(),
    );
  });
});
