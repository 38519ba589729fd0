import {put, select, type SagaGenerator} from 'typed-redux-saga';
import {Failure, type Entry, type FailureCode, type Sample} from '../../models';
import {
  accountRoutes,
  sampleCountOf,
  uploadRoutes,
  type Receipt,
  type Upload,
} from '../../protocol/http';
import {noticeRaised} from '../notices/slice';
import {getAccount, transact} from '../records/accountContext';
import {entryKey, samplesKey} from '../records/slice';
import type {Transaction} from '../records/transaction';
import {callServer} from '../session/server';
import {changeSession, selectSession} from '../session/storage';
import {applyVersion, fetchSamples, type SamplesById} from './applyVersion';
import {nextBatch, restamped} from './batch';
import {changePhotoQueue} from './photos';
import {reasonToPark} from './refusals';

type Answer = {upload: Upload; receipt: Receipt};

function* upload(changes: Upload[]): SagaGenerator<Answer[]> {
  const [first] = changes;
  if (!first) {
    return [];
  }
  const {receipts} = yield* callServer(uploadRoutes[first.kind], {
    body: {changes} as never,
  });
  if (receipts.length !== changes.length) {
    throw new Failure('serverUnreachable');
  }
  return changes.map((change, index) => ({
    upload: change,
    receipt: receipts[index] as Receipt,
  }));
}

/** The entry, if it is still the revision that was sent. */
const sameRevision = async (
  transaction: Transaction,
  {kind, id, updatedAt}: Upload,
): Promise<Entry | null> => {
  const entry = await transaction.get(kind, id);
  return entry?.updatedAt === updatedAt ? entry : null;
};

const applyReceipt = async (
  transaction: Transaction,
  {upload: sent, receipt}: Answer,
  samples: SamplesById,
): Promise<void> => {
  if (receipt.outcome === 'needsSamples') {
    return;
  }
  const entry = await sameRevision(transaction, sent);
  if (entry && receipt.outcome === 'stored') {
    await transaction.put({
      ...restamped(entry, receipt.updatedAt),
      unsent: false,
      trail: undefined,
      privacyPending: undefined,
    });
  } else if (entry && receipt.outcome === 'superseded') {
    if (!(await applyVersion(transaction, entry, receipt.by, samples))) {
      // The edit stays queued, for the next round to meet the newer version.
      throw new Failure('serverUnreachable');
    }
  }
  if (receipt.missingPhotos.length > 0) {
    await changePhotoQueue(transaction, queue => ({
      ...Object.fromEntries(
        receipt.missingPhotos.map(key => [key, {diveId: sent.id}]),
      ),
      ...queue,
    }));
  }
};

function* applyReceipts(answers: Answer[]): SagaGenerator<void> {
  const samples = yield* fetchSamples(
    answers.flatMap(({receipt}) => ('by' in receipt ? [receipt.by] : [])),
  );
  yield* transact(async transaction => {
    await transaction.prefetch(
      answers.map(({upload: {kind, id}}) => entryKey(kind, id)),
    );
    for (const answer of answers) {
      await applyReceipt(transaction, answer, samples);
    }
  });
}

const withSamples = async (
  transaction: Transaction,
  dives: Upload[],
): Promise<Upload[]> => {
  await transaction.prefetch(dives.map(({id}) => samplesKey(id)));
  return Promise.all(
    dives.map(async dive => {
      const samples = await transaction.getValue<Sample[]>(samplesKey(dive.id));
      if (samples?.length !== sampleCountOf(dive)) {
        throw new Failure('recordUnreadable');
      }
      return {...dive, samples};
    }),
  );
};

function* park(sent: Upload, parked: FailureCode): SagaGenerator<void> {
  yield* transact(async transaction => {
    const entry = await sameRevision(transaction, sent);
    if (entry) {
      await transaction.put({...entry, parked});
    }
  });
}

/** A refused batch is halved until the one at fault is alone. */
function* send(batch: Upload[]): SagaGenerator<void> {
  try {
    const answers = yield* upload(batch);
    const lackingSamples = answers
      .filter(({receipt}) => receipt.outcome === 'needsSamples')
      .map(answer => answer.upload);
    const sampled = yield* transact(each => withSamples(each, lackingSamples));
    yield* applyReceipts([...answers, ...(yield* upload(sampled))]);
  } catch (error) {
    const reason = reasonToPark(error);
    const [only] = batch;
    if (only && batch.length === 1) {
      yield* park(only, reason);
    } else {
      const half = Math.ceil(batch.length / 2);
      yield* send(batch.slice(0, half));
      yield* send(batch.slice(half));
    }
  }
}

/** Gives false when no record waits. */
export function* sendNextBatch(onlyId?: string): SagaGenerator<boolean> {
  const account = yield* getAccount();
  const batch = yield* transact(transaction =>
    nextBatch(transaction, account, onlyId),
  );
  if (batch.length > 0) {
    yield* send(batch);
  }
  return batch.length > 0;
}

/** Sends one field, so that a refusal costs no other. Gives false when none waits. */
export function* sendAccountEdit(): SagaGenerator<boolean> {
  const {ownerId} = yield* getAccount();
  const unsent = (yield* select(selectSession)).unsentFields[ownerId] ?? {};
  const sent = new Map(Object.entries(unsent).slice(0, 1));
  if (sent.size === 0) {
    return false;
  }
  try {
    yield* callServer(accountRoutes.editAccount, {
      body: Object.fromEntries(sent),
    });
  } catch (error) {
    // The next pull brings back the value that the server holds.
    yield* put(noticeRaised(reasonToPark(error)));
  }
  yield* changeSession(({unsentFields}) => ({
    unsentFields: {
      ...unsentFields,
      [ownerId]: Object.fromEntries(
        Object.entries(unsentFields[ownerId] ?? {}).filter(
          ([name, value]) => sent.get(name) !== value,
        ),
      ),
    },
  }));
  return true;
}
