import {readDiveSamples, saveDiveEdit} from '../../store';
import {pullAll, samplesOf} from '../server/support/records';
import {backUp} from './backup';
import {offline, queueOf, sync, withTwoPhones} from './twoPhones';

const diver = withTwoPhones();

let phone, id;
beforeEach(async () => {
  phone = diver.first;
  id = await diver.add('dive', {
    source: 'computer',
    sampleCount: 9,
    notes: 'Rays',
  });
});

describe.each([
  ['cut short', text => text.slice(0, 20)],
  ['of another shape', () => '[{}]'],
  ['null', () => 'null'],
])('a row that is %s', (_, spoil) => {
  const damage = key => phone.rows().set(key, spoil(phone.rows().get(key)));

  test.each(['dive', 'device'])(
    'of a %s comes back from the server',
    async kind => {
      const ownId = await diver.add(kind);
      damage(`${kind}/${ownId}`);
      await phone.start();
      expect(phone.held(kind, ownId)).toEqual(await diver.onServer(ownId));
      expect(phone.app.state().records.unreadable).toEqual([]);
    },
  );

  test('of samples comes back when it is read', async () => {
    damage(`samples/${id}`);
    expect(await phone.app.run(readDiveSamples(id))).toEqual(samplesOf(9));
    expect(await phone.samples(id)).toEqual(samplesOf(9));
  });

  test('of the photo queue or the cursor loses no photo', async () => {
    phone.intercept = (name, forward) =>
      name === 'POST /media' ? Promise.reject(new TypeError()) : forward();
    const key = await diver.pickPhoto(phone);
    await phone.save('dive', {id, photoKeys: [key]});
    await phone.idle();
    ['sync/photos', 'sync/cursor', 'sync/seen'].forEach(damage);
    phone.intercept = (_name, forward) => forward();
    await phone.start();
    expect(await diver.photoStatus(key)).toBe(200);
  });

  test('of an unsent dive is kept, and holds up no other', async () => {
    const lost = await offline(phone, () => phone.save('dive'));
    await phone.save('dive', {id, notes: 'Mantas'});
    damage(`dive/${lost.id}`);
    const text = phone.rows().get(`dive/${lost.id}`);
    expect(await sync(phone)).toMatchObject({ok: true});
    expect(await diver.onServer(id)).toMatchObject({notes: 'Mantas'});
    expect(phone.rows().get(`dive/${lost.id}`)).toBe(text);
    expect(phone.app.state().notices).toEqual(['recordUnreadable']);
  });
});

test('one altered digit in the samples is noticed, and never shown', async () => {
  const key = `samples/${id}`;
  phone.rows().set(key, phone.rows().get(key).replace('21.5', '27.5'));
  phone.offline = true;
  expect(await phone.app.store.dispatch(readDiveSamples(id))).toEqual({
    ok: false,
    failure: 'recordUnreadable',
  });
  phone.offline = false;
  const gases = [{o2: 32, he: 0, role: 'bottom'}];
  await phone.app.run(saveDiveEdit({diveId: id, changes: {gases}}));
  expect(await phone.samples(id)).toEqual(samplesOf(9));
});

test('a dive that is damaged while the app runs can be edited once it is back', async () => {
  phone.rows().set(`dive/${id}`, '{');
  const edit = () =>
    phone.app.store.dispatch(
      saveDiveEdit({diveId: id, changes: {notes: 'Mantas'}}),
    );
  expect(await edit()).toEqual({ok: false, failure: 'recordUnreadable'});
  await phone.idle();
  expect(await edit()).toMatchObject({ok: true});
});

describe('after the server is restored from a backup', () => {
  test('a phone sends its dives, samples, photos, edits and deletions again', async () => {
    const gearId = await diver.add('gear');
    const restore = await backUp(diver.server);
    const key = await diver.pickPhoto(phone);
    const newId = await diver.add('dive', {sampleCount: 7, photoKeys: [key]});
    await phone.save('dive', {id, notes: 'Mantas'});
    await phone.delete('gear', gearId);
    await sync(phone);
    await restore();
    // Its changes take the server's numbers past the first phone's cursor.
    const fresh = await diver.addPhone();
    await fresh.save('dive', {id, buddies: ['Buddy']});
    await sync(fresh);

    expect(await diver.settle('dive', id)).toMatchObject({
      notes: 'Mantas',
      buddies: ['Buddy'],
    });
    expect((await diver.settle('dive', newId)).photoKeys).toEqual([key]);
    expect(await fresh.samples(newId)).toEqual(samplesOf(7));
    expect(await diver.onServer(gearId)).toBeNull();
  });

  test('an edit is sent again that no pull had followed', async () => {
    const restore = await backUp(diver.server);
    await offline(phone, () => phone.save('dive', {id, notes: 'Mantas'}));
    phone.intercept = (name, forward) => {
      phone.offline = name === 'PUT /dives';
      return forward();
    };
    await sync(phone);
    expect(queueOf(phone)).toEqual([]);
    await restore();
    phone.intercept = (_, forward) => forward();
    expect((await diver.settle('dive', id)).notes).toBe('Mantas');
  });

  test('a photo is sent again whose dive was in the backup', async () => {
    const key = await diver.pickPhoto(phone);
    let restore;
    phone.intercept = async (name, forward) => {
      restore ??=
        name === 'POST /media' ? await backUp(diver.server) : undefined;
      return forward();
    };
    await phone.save('dive', {id, photoKeys: [key]});
    await phone.idle();
    await restore();
    expect(await diver.photoStatus(key)).toBe(404);
    await sync(phone);
    expect(await diver.photoStatus(key)).toBe(200);
  });

  test('nothing is sent that the server still has', async () => {
    const restore = await backUp(diver.server);
    await diver.add('gear');
    await restore();
    phone.requests.length = 0;
    await sync(phone);
    const uploads = phone.requests.filter(({name}) => name !== 'GET /changes');
    expect(uploads).toMatchObject([{name: 'PUT /gear'}]);
    expect(await pullAll(diver.user)).toHaveLength(2);
  });
});
