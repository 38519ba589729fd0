import equal from 'fast-deep-equal';
import type {SagaGenerator} from 'typed-redux-saga';
import type {Entry, RecordKind} from '../../models';
import {
  maxChangesPerPage,
  versionSchema,
  type AnyVersion,
  type Version,
} from '../../protocol/http';
import {lacksSamples} from '../../protocol/sync';
import {getAccount, transact} from '../records/accountContext';
import {entryKey} from '../records/slice';
import type {Transaction} from '../records/transaction';
import {nextEntry} from './nextEntry';
import {fetchSamples, type SamplesById} from './samples';
import {setAsideChanged} from './slice';

/** A version from the server. `answers` is the entry that it is the receipt for. */
export type Received = {version: AnyVersion; answers?: Entry};

export const setAsidePrefix = 'setAside/';

const keyOf = ({kind, id}: AnyVersion): string =>
  entryKey(kind as RecordKind, id);

/** Whether the entry is still the revision that was sent. */
export const isUnchanged = (
  entry: Entry | undefined,
  sent: Entry | undefined,
): entry is Entry =>
  entry !== undefined &&
  sent !== undefined &&
  equal([entry.record, entry.stamps], [sent.record, sent.stamps]);

const store = async (
  transaction: Transaction,
  version: Version,
  answers: Entry | undefined,
  samples: SamplesById,
): Promise<void> => {
  const local = await transaction.get(version.kind, version.id);
  const next = nextEntry(
    isUnchanged(local, answers) ? undefined : local,
    version,
  );
  // Samples that have changed again since are caught when they are read.
  if (lacksSamples(local, next) && samples[version.id]) {
    transaction.setDownloadedSamples(version.id, samples[version.id]);
  }
  if (!equal(next, local)) {
    await transaction.put(next);
  }
};

/** Keeps the version for a later release of the app. An edit that it answers is sent. */
const setAside = async (
  transaction: Transaction,
  {version, answers}: Received,
): Promise<void> => {
  transaction.setValue(setAsidePrefix + keyOf(version), version);
  const local = answers && (await transaction.get(answers.kind, answers.id));
  if (isUnchanged(local, answers)) {
    const {kind, id, updatedAt, record, stamps} = local;
    await transaction.put({kind, id, updatedAt, record, stamps, unsent: false});
  }
};

/** Stores the versions, their samples and `alongside` in one transaction. */
export function* receive(
  received: Received[],
  alongside?: (transaction: Transaction) => Promise<void>,
): SagaGenerator<void> {
  const {getState} = yield* getAccount();
  const known = received.map(
    ({version}) => versionSchema.safeParse(version).data,
  );
  const samples = yield* fetchSamples(
    known.filter(version => version !== undefined),
  );
  yield* transact(async transaction => {
    await transaction.prefetch(received.map(({version}) => keyOf(version)));
    const before = getState().sync.setAside;
    const aside = new Set(before);
    for (const [index, each] of received.entries()) {
      const version = known[index];
      const key = setAsidePrefix + keyOf(each.version);
      if (version) {
        await store(transaction, version, each.answers, samples);
        if (aside.delete(key)) {
          transaction.removeValue(key);
        }
      } else {
        await setAside(transaction, each);
        aside.add(key);
      }
    }
    if (!equal([...aside], before)) {
      transaction.announce(setAsideChanged([...aside]));
    }
    await alongside?.(transaction);
  });
}

/** Takes in what an earlier release of the app set aside, where this one can read it. */
export function* retrySetAside(): SagaGenerator<void> {
  const keys = [...(yield* getAccount()).getState().sync.setAside];
  while (keys.length > 0) {
    const page = keys.splice(0, maxChangesPerPage);
    const versions = yield* transact(async transaction => {
      await transaction.prefetch(page);
      return Promise.all(
        page.map(key => transaction.getValue(key).catch(() => null)),
      );
    });
    yield* receive(
      versions.flatMap(stored => {
        const version = versionSchema.safeParse(stored).data;
        return version ? [{version}] : [];
      }),
    );
  }
}
