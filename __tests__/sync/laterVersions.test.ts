import {and, eq} from 'drizzle-orm';
import {randomUUID} from 'node:crypto';
import {z} from 'zod';
import {recordSchemas} from '../../models';
import {records} from '../../server/sync/schema';
import {saveDiveEdit} from '../../store';
import {
  changeOf,
  putRecord,
  samplesOf,
  upload,
} from '../server/support/records';
import {offline, queueOf, sync, withTwoPhones} from './twoPhones';

const diver = withTwoPhones();

let phone, id;
beforeEach(async () => {
  phone = diver.first;
  id = await diver.add('dive', {sampleCount: 9});
});

const editNotes = () =>
  phone.app.run(saveDiveEdit({diveId: id, changes: {notes: 'Mantas'}}));

describe('a field of a later version', () => {
  const gases = [{o2: 32, he: 0, role: 'bottom', cylinderL: 12}];

  test.each([
    ['has seen', () => sync(phone)],
    ['has not seen', () => {}],
  ])('outlives the edit of a phone that %s it', async (_, pull) => {
    await putRecord(diver.user, 'dive', {
      ...phone.held('dive', id),
      weightKg: 6,
      gases,
    });
    await pull();
    await offline(phone, editNotes);
    expect(await diver.settle('dive', id)).toMatchObject({
      notes: 'Mantas',
      weightKg: 6,
      gases,
    });
  });

  test('outlives an upload that leaves it out', async () => {
    await putRecord(diver.user, 'dive', {id, weightKg: 6});
    await upload(
      diver.user,
      changeOf(diver.user, 'dive', {id, notes: 'Mantas'}),
    );
    expect(await diver.onServer(id)).toMatchObject({
      notes: 'Mantas',
      weightKg: 6,
    });
  });
});

describe('adding a field to the dive’s schema', () => {
  const present = recordSchemas.dive;
  beforeEach(() => {
    recordSchemas.dive = present.extend({
      suit: z.string().optional(),
      weightKg: z.number().default(0),
    });
  });
  afterEach(() => {
    recordSchemas.dive = present;
  });

  test('needs no migration, and its default is no edit', async () => {
    await phone.start();
    expect(phone.held('dive', id).weightKg).toBe(0);
    await diver.second.save('dive', {id, weightKg: 6, suit: 'dry'});
    await sync(diver.second);
    await offline(phone, editNotes);
    expect(await diver.settle('dive', id)).toMatchObject({
      notes: 'Mantas',
      weightKg: 6,
      suit: 'dry',
    });
  });
});

describe('a record that this version can’t read', () => {
  /** Changes a record as only a later server would. */
  const rewrite = (recordId, columns) =>
    diver.server.db
      .update(records)
      .set(columns)
      .where(and(eq(records.ownerId, diver.user.id), eq(records.id, recordId)));
  const setAside = () => phone.app.state().sync.setAside;

  test('is set aside for its kind, and the rest syncs', async () => {
    const trip = await putRecord(diver.user, 'gear');
    await rewrite(trip.id, {kind: 'trip'});
    const gear = await putRecord(diver.user, 'gear');
    await editNotes();
    expect(await sync(phone)).toMatchObject({ok: true});
    expect(phone.held('gear', gear.id)).toEqual(gear);
    expect(await diver.onServer(id)).toMatchObject({notes: 'Mantas'});
    await phone.start();
    expect(setAside()).toHaveLength(1);
  });

  test('is set aside for a value, and taken in with its samples once that is known', async () => {
    const record = await putRecord(diver.user, 'dive', {
      id: randomUUID(),
      sampleCount: 5,
    });
    await rewrite(record.id, {record: {...record, source: 'freediving'}});
    await sync(phone);
    expect([phone.held('dive', record.id), setAside().length]).toEqual([
      undefined,
      1,
    ]);

    // To this app, the record now reads as it will to one that knows the value.
    const [key] = setAside();
    await rewrite(record.id, {record});
    await phone.start();
    expect(phone.held('dive', record.id)).toEqual(record);
    expect(await phone.samples(record.id)).toEqual(samplesOf(5));
    expect([setAside(), phone.rows().has(key)]).toEqual([[], false]);
  });

  test('takes an edit of the copy that the phone has, and keeps the unknown value', async () => {
    const record = await putRecord(diver.user, 'dive', phone.held('dive', id));
    await rewrite(id, {record: {...record, source: 'freediving'}});
    await editNotes();
    await sync(phone);
    expect(queueOf(phone)).toEqual([]);
    expect(await diver.onServer(id)).toMatchObject({
      source: 'freediving',
      notes: 'Mantas',
    });
  });
});
