import {createBackend} from '../../services/backend';
import {command} from '../../store/core/command';
import {storeName, transact} from '../../store/records/accountContext';
import {samplesKey} from '../../store/records/slice';
import {syncNow} from '../../store/sync';
import {blank, samplesOf} from '../server/support/records';
import {startApp, until} from '../support/app';
import {createDisk, createPhotoFolders} from '../support/memoryStore';

const inTransaction = command('test/transact', transact);

/** The real store and client, signed in to a real server, on a link that a test controls. */
export const startPhone = async (address, {user, token}, extras = {}) => {
  let inFlight = 0;
  const phone = {
    disk: createDisk(),
    photos: createPhotoFolders(),
    /** Each as "PUT /dives", with the bytes of both bodies. */
    requests: [],
    /** For the next sign-in. */
    token,
    offline: false,
    /** Replace it to drop, delay or answer a request. `forward` reaches the server. */
    intercept: (name, forward) => forward(),

    start: async () => {
      phone.app?.store.stop();
      phone.app = await startApp({
        disk: phone.disk,
        photos: phone.photos,
        user: {...user, token: phone.token},
        backend: createBackend(address, send),
        ...extras,
        watchSyncTriggers: listener => {
          phone.chance = listener;
          return () => {};
        },
      });
      await phone.idle();
    },
    /** Resolves when no round runs and none is about to. */
    idle: async () => {
      const {store, state} = phone.app;
      do {
        await until(store, ({sync}) => !sync.running);
        await new Promise(setImmediate);
      } while (state().sync.running || inFlight > 0);
    },
    sync: () => phone.app.store.dispatch(syncNow()),
    rows: () => phone.disk.databases.get(storeName(user.id)),
    transact: work => phone.app.run(inTransaction(work)),
    held: (kind, id) => phone.app.state().records.byKind[kind][id],
    /** Adds a record, or edits the one whose id is among the fields. */
    save: (kind, {samples, ...fields} = {}, options = {}) =>
      phone.transact(transaction => {
        const record = blank[kind]({...phone.held(kind, fields.id), ...fields});
        if (samples || fields.sampleCount) {
          record.samplesDigest = transaction.setSamples(
            record.id,
            samples ?? samplesOf(fields.sampleCount),
          );
        }
        return transaction.save(kind, record, options);
      }),
    delete: (kind, id) => phone.transact(each => each.delete(kind, id)),
    samples: id => phone.transact(each => each.getValue(samplesKey(id))),
  };

  const send = async (url, request) => {
    if (phone.offline) {
      throw new TypeError('Network request failed');
    }
    const name = `${request.method} ${new URL(url).pathname}`;
    inFlight += 1;
    try {
      const forward = () => fetch(url, {...request, signal: undefined});
      const response = await phone.intercept(name, forward);
      const {byteLength} = await response.clone().arrayBuffer();
      phone.requests.push({
        name,
        bytes: (request.body?.length ?? 0) + byteLength,
      });
      return response;
    } finally {
      inFlight -= 1;
    }
  };

  await phone.start();
  return phone;
};
