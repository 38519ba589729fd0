import {randomUUID} from 'node:crypto';
import {selectQueue} from '../../store/sync';
import {pullAll} from '../server/support/records';
import {jpeg, startServer} from '../server/support/server';
import {startPhone} from './phone';

/** Edits offline, and later than every edit before it. */
export const offline = async (phone, edit) => {
  await phone.idle();
  phone.offline = true;
  await new Promise(resolve => setTimeout(resolve, 5));
  const result = await edit();
  await phone.idle();
  return result;
};

export const sync = async phone => {
  phone.offline = false;
  const result = await phone.sync();
  await phone.idle();
  return result;
};

export const queueOf = phone => selectQueue(phone.app.state());

/** Gives each test of the file a new diver with two phones, `first` and `second`. */
export const withTwoPhones = () => {
  const phones = [];
  const diver = {
    addPhone: async extras => {
      phones.push(await startPhone(diver.server.address, diver.user, extras));
      return phones.at(-1);
    },
    pickPhoto: async phone => {
      const key = randomUUID();
      await phone.photos.open(diver.user.id).write(key, await jpeg());
      return key;
    },
    onServer: async id =>
      (await pullAll(diver.user)).find(version => version.id === id)?.record,
    photoStatus: async key =>
      (await diver.user.send('GET', `/media/${key}`)).status,
    /** Adds a record that every phone has. */
    add: async (kind, fields) => {
      const {id} = await diver.first.save(kind, fields);
      for (const phone of phones) {
        await sync(phone);
      }
      return id;
    },
    /** Syncs the phones in this order, and gives the record that all agree on. */
    settle: async (kind, id, order = phones) => {
      for (const phone of [...order, ...order.slice(0, -1)]) {
        await sync(phone);
      }
      const record = await diver.onServer(id);
      for (const phone of order) {
        expect(phone.held(kind, id)).toEqual(record);
        expect(queueOf(phone)).toEqual([]);
      }
      for (const key of record.photoKeys ?? []) {
        expect(await diver.photoStatus(key)).toBe(200);
      }
      return record;
    },
  };
  beforeAll(async () => {
    diver.server = await startServer();
  });
  afterAll(() => diver.server.close());
  beforeEach(async () => {
    diver.user = await diver.server.addUser();
    diver.first = await diver.addPhone();
    diver.second = await diver.addPhone();
  });
  afterEach(() => phones.splice(0).forEach(phone => phone.app.store.stop()));
  return diver;
};
