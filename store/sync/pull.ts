import {call, type SagaGenerator} from 'typed-redux-saga';
import {recordKinds, type RecordKind} from '../../models';
import {idSchema} from '../../models/fields';
import {maxChangesPerPage, syncRoutes} from '../../protocol/http';
import {getAccount, transact} from '../records/accountContext';
import {withLock} from '../records/lock';
import {callServer} from '../session/server';
import {changeSession, withClock, withUser} from '../session/storage';
import {queuePhotos} from './photos';
import {advancePosition, readPosition, setPosition} from './position';
import {receive} from './receive';

const splitKey = (key: string) => key.split('/') as [RecordKind, string];

/**
 * After a restore the server may lack anything. Every entry is queued, and a
 * pull from the start then clears those that it does have.
 */
function* queueEverything(head: number): SagaGenerator<void> {
  const {store} = yield* getAccount();
  const keys = (yield* call(store.keys)).filter(key =>
    recordKinds.includes(splitKey(key)[0]),
  );
  while (keys.length > 0) {
    const page = keys.splice(0, maxChangesPerPage);
    yield* transact(async transaction => {
      await transaction.prefetch(page);
      for (const key of page) {
        const entry = await transaction.get(...splitKey(key));
        if (entry && !entry.unsent) {
          await transaction.put({...entry, unsent: true});
        }
      }
    });
  }
  yield* transact(transaction =>
    setPosition(transaction, {cursor: 0, seen: head}),
  );
}

/** Each page is stored together with the cursor that follows it. */
function* pullPages(): SagaGenerator<void> {
  const account = yield* getAccount();
  for (let more = true; more;) {
    const {cursor: after, seen} = yield* transact(readPosition);
    const page = yield* callServer(syncRoutes.pullChanges, {
      query: {after, seen},
    });
    yield* changeSession(session => ({
      ...withClock(session, page.serverTime),
      ...(page.user && withUser(page.user, session.unsentFields)),
    }));
    if (page.restored) {
      yield* queueEverything(page.head);
      continue;
    }
    yield* receive(page.changes, [], async transaction => {
      await advancePosition(transaction, {
        cursor: page.cursor,
        seen: page.head,
      });
      await queuePhotos(transaction, account, page.missingPhotos);
    });
    more = page.more;
  }
}

/** Fetches damaged entries again. The first round adds those set aside, which this release may read. */
function* pullUnreadable(): SagaGenerator<void> {
  const {records, sync} = (yield* getAccount()).getState();
  const left = [...records.unreadable, ...(sync.syncedAt ? [] : sync.setAside)]
    .map(key => key.split('/').pop())
    .filter(id => idSchema.safeParse(id).success);
  while (left.length > 0) {
    const ids = left.splice(0, maxChangesPerPage).join();
    for (let after = 0, more = true; more;) {
      const page = yield* callServer(syncRoutes.pullChanges, {
        query: {after, ids},
      });
      yield* receive(page.changes);
      ({cursor: after, more} = page);
    }
  }
}

export function* pullChanges(): SagaGenerator<void> {
  yield* withLock('pull', pullPages());
  yield* pullUnreadable();
}
