import {call, type SagaGenerator} from 'typed-redux-saga';
import {diveSchema, guestId, type Dive, type LocalStore} from '../../models';
import {derivedId} from '../../protocol';
import {command} from '../core/command';
import {getServices} from '../core/context';
import {getAccount, storeName, transact} from '../records/accountContext';
import {entryKey, samplesKey} from '../records/slice';
import {Transaction} from '../records/transaction';

const offeredKey = 'offeredDives';

type GuestLog = {store: LocalStore; offered: string[]; fresh: Dive[]};

/** The guest's practice dives that nobody has been offered yet. */
function* readGuestLog(): SagaGenerator<GuestLog> {
  const store = (yield* getServices()).openStore(storeName(guestId));
  const {ownerId} = yield* getAccount();
  return yield* call(async () => {
    const guest = new Transaction(store, guestId, 0);
    const offered = (await guest.getValue<string[]>(offeredKey)) ?? [];
    const fresh: Dive[] = [];
    for (const key of ownerId === guestId ? [] : await store.keys()) {
      if (key.startsWith(entryKey('dive', ''))) {
        const entry = await guest
          .getValue<{record: unknown}>(key)
          .catch(() => null);
        const dive = diveSchema.safeParse(entry?.record).data;
        fresh.push(...(dive && !offered.includes(dive.id) ? [dive] : []));
      }
    }
    return {store, offered, fresh};
  });
}

export const countGuestDives = command('logbook/countGuestDives', function* () {
  return (yield* readGuestLog()).fresh.length;
});

/** Moves them to the open account, or leaves them with the guest for good. */
export const answerGuestOffer = command(
  'logbook/answerGuestOffer',
  function* (accepted: boolean) {
    const {ownerId} = yield* getAccount();
    const {store, offered, fresh} = yield* readGuestLog();
    if (!accepted) {
      const ids = [...offered, ...fresh.map(dive => dive.id)];
      yield* call(store.write, {[offeredKey]: JSON.stringify(ids)});
      return;
    }
    for (const dive of fresh) {
      const key = samplesKey(dive.id);
      const samples = (yield* call(store.read, [key]))[key];
      // The same id each time, so that an interrupted move adds nothing twice.
      const id = derivedId('guest', ownerId, dive.id);
      yield* transact(async transaction => {
        if (samples && !(await transaction.get('dive', id))) {
          await transaction.save('dive', {...dive, id});
          transaction.writes[samplesKey(id)] = samples;
        }
      });
      yield* call(store.remove, [entryKey('dive', dive.id), key]);
    }
  },
);
