import equal from 'fast-deep-equal';
import type {SagaGenerator} from 'typed-redux-saga';
import type {Entry, RecordKind, Version} from '../../models';
import {versionSchema, type AnyVersion} from '../../protocol/http';
import {lacksSamples} from '../../protocol/sync';
import {getAccount, transact} from '../records/accountContext';
import {entryKey} from '../records/slice';
import type {Transaction} from '../records/transaction';
import {nextEntry} from './nextEntry';
import {fetchSamples, type SamplesById} from './samples';
import {setAsideChanged} from './slice';

export const setAsidePrefix = 'setAside/';

const keyOf = ({kind, id}: AnyVersion): string =>
  entryKey(kind as RecordKind, id);

/** Whether the entry is still the version that was sent. */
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
    transaction.setSamples(version.id, samples[version.id]);
  }
  if (!equal(next, local)) {
    await transaction.put(next);
  }
};

/** Keeps the version for a later release of the app. The edit that it answers counts as sent. */
const setAside = async (
  transaction: Transaction,
  version: AnyVersion,
  answers: Entry | undefined,
): Promise<void> => {
  transaction.setValue(setAsidePrefix + keyOf(version), version);
  const local = answers && (await transaction.get(answers.kind, answers.id));
  if (isUnchanged(local, answers)) {
    const {kind, id, updatedAt, record, stamps} = local;
    await transaction.put({kind, id, updatedAt, record, stamps, unsent: false});
  }
};

/**
 * Stores the server's versions, their samples and `alongside` in one transaction.
 * Where they come in receipts, `sent` has the entries that they answer.
 */
export function* receive(
  versions: AnyVersion[],
  sent: Entry[] = [],
  alongside?: (transaction: Transaction) => Promise<void>,
): SagaGenerator<void> {
  const {getState} = yield* getAccount();
  const known = versions.map(version => versionSchema.safeParse(version).data);
  const samples = yield* fetchSamples(
    known.filter(version => version !== undefined),
  );
  yield* transact(async transaction => {
    await transaction.prefetch(versions.map(keyOf));
    const before = getState().sync.setAside;
    const aside = new Set(before);
    for (const [index, each] of versions.entries()) {
      const version = known[index];
      const key = setAsidePrefix + keyOf(each);
      const answers = sent.find(({id}) => id === each.id);
      if (version) {
        await store(transaction, version, answers, samples);
        if (aside.delete(key)) {
          transaction.removeValue(key);
        }
      } else {
        await setAside(transaction, each, answers);
        aside.add(key);
      }
    }
    if (!equal([...aside], before)) {
      transaction.announce(setAsideChanged([...aside]));
    }
    await alongside?.(transaction);
  });
}
