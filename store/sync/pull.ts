import type {SagaGenerator} from 'typed-redux-saga';
import type {Entry} from '../../models';
import {syncRoutes, type Version} from '../../protocol/http';
import {transact} from '../records/accountContext';
import {entryKey} from '../records/slice';
import type {Transaction} from '../records/transaction';
import {callServer} from '../session/server';
import {changeSession, withClock, withUser} from '../session/storage';
import {applyVersion, fetchSamples, type SamplesById} from './applyVersion';

const cursorKey = 'sync/cursor';

/** An edit that waits is left for the server to judge when it is sent. */
const shouldReplace = (local: Entry | undefined, version: Version): boolean => {
  if (!local) {
    return true;
  }
  if (!local.record || !version.record) {
    return local.record !== null;
  }
  return local.unsent
    ? local.parked !== undefined && version.updatedAt > local.updatedAt
    : version.updatedAt !== local.updatedAt;
};

const applyPage = async (
  transaction: Transaction,
  changes: Version[],
  samples: SamplesById,
): Promise<void> => {
  await transaction.prefetch(changes.map(({kind, id}) => entryKey(kind, id)));
  for (const version of changes) {
    // An entry that can't be read is kept as it is, and has been reported.
    const local = await transaction
      .get(version.kind, version.id)
      .catch(() => null);
    if (local !== null && shouldReplace(local, version)) {
      await applyVersion(transaction, local, version, samples);
    }
  }
};

/** Each page is stored together with the cursor that follows it. */
export function* pullChanges(): SagaGenerator<void> {
  let after = yield* transact(transaction =>
    transaction.getValue<number>(cursorKey).catch(() => 0),
  );
  for (let more = true; more;) {
    const page = yield* callServer(syncRoutes.pullChanges, {query: {after}});
    yield* changeSession(session => ({
      ...withClock(session, page.serverTime),
      ...withUser(page.user, session.unsentFields),
    }));
    if (page.changes.length > 0) {
      const samples = yield* fetchSamples(page.changes);
      yield* transact(async transaction => {
        await applyPage(transaction, page.changes, samples);
        transaction.setValue(cursorKey, page.cursor);
      });
    }
    after = page.cursor;
    more = page.more;
  }
}
