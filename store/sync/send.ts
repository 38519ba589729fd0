import type {SagaGenerator} from 'typed-redux-saga';
import {Failure, failureCode, type Dive, type FailureCode} from '../../models';
import {
  maxChangesPerPage,
  uploadRoutes,
  type Receipt,
} from '../../protocol/http';
import {getAccount, transact} from '../records/accountContext';
import {withLock} from '../records/lock';
import {samplesKey} from '../records/slice';
import type {Transaction} from '../records/transaction';
import {callServer} from '../session/server';
import {nextBatch, sendingOrder, urgentBatch, type Outgoing} from './batch';
import {queuePhotos} from './photos';
import {advancePosition, readPosition} from './position';
import {isUnchanged, receive, type Received} from './receive';
import {isOutOfSpace, reasonToPark} from './refusals';
import {readSamples} from './samples';

const asReceived = (
  {entry, upload, partial}: Outgoing,
  receipt: Exclude<Receipt, {outcome: 'needsSamples'}>,
): Received => {
  const answers = partial ? undefined : entry;
  if (receipt.outcome === 'superseded') {
    return {version: receipt.by, answers};
  }
  const {updatedAt} = receipt;
  const {kind, id, record, stamps} = partial ? upload : entry;
  return {
    version: {
      kind,
      id,
      updatedAt,
      record: record && {...record, updatedAt},
      stamps,
    },
    answers,
  };
};

/** Sends the batch and stores its receipts. Returns those that need their samples. */
function* exchange(batch: Outgoing[]): SagaGenerator<Outgoing[]> {
  const [first] = batch;
  if (!first) {
    return [];
  }
  const account = yield* getAccount();
  const {seen} = yield* transact(readPosition);
  const {receipts, head} = yield* callServer(uploadRoutes[first.upload.kind], {
    body: {changes: batch.map(({upload}) => upload), seen} as never,
  });
  if (receipts.length !== batch.length) {
    throw new Failure('serverUnreachable');
  }
  const answered = batch.flatMap((sent, index) => {
    const receipt = receipts[index] as Receipt;
    return receipt.outcome === 'needsSamples' ? [] : [{sent, receipt}];
  });
  const missingPhotos = answered.flatMap(({sent, receipt}) =>
    receipt.missingPhotos.map(key => ({key, diveId: sent.entry.id})),
  );
  yield* receive(
    answered.map(({sent, receipt}) => asReceived(sent, receipt)),
    async transaction => {
      await advancePosition(transaction, {seen: head});
      await queuePhotos(transaction, account, missingPhotos);
    },
  );
  return batch.filter(
    (_, index) => receipts[index]?.outcome === 'needsSamples',
  );
}

const withSamples = async (
  transaction: Transaction,
  dives: Outgoing[],
): Promise<Outgoing[]> => {
  await transaction.prefetch(dives.map(({entry}) => samplesKey(entry.id)));
  return Promise.all(
    dives.map(async ({entry, upload}) => {
      const samples = await readSamples(transaction, entry.record as Dive);
      return {entry, upload: {...upload, samples}};
    }),
  );
};

function* park(
  {entry: sent}: Outgoing,
  parked: FailureCode,
): SagaGenerator<void> {
  yield* transact(async transaction => {
    const entry = await transaction.get(sent.kind, sent.id);
    if (isUnchanged(entry, sent) && entry.unsent) {
      await transaction.put({...entry, parked});
    }
  });
}

const halves = (batch: Outgoing[]): Outgoing[][] => {
  const middle = Math.ceil(batch.length / 2);
  return batch.length > 1 ? [batch.slice(0, middle), batch.slice(middle)] : [];
};

/** A refused batch is halved until the one at fault is alone. */
function* send(batch: Outgoing[]): SagaGenerator<void> {
  try {
    const lacking = yield* exchange(batch);
    yield* exchange(yield* transact(each => withSamples(each, lacking)));
  } catch (error) {
    const reason = reasonToPark(error);
    if (batch.length === 1) {
      yield* park(batch[0] as Outgoing, reason);
    }
    for (const half of halves(batch)) {
      yield* send(half);
    }
  }
}

/** Gives false when no record waits. */
export function* sendNextBatch(onlyId?: string): SagaGenerator<boolean> {
  const account = yield* getAccount();
  const batch = yield* transact(each => nextBatch(each, account, onlyId));
  if (batch) {
    yield* send(batch);
  }
  return batch !== null;
}

/** One that is refused, or that the server doesn't have yet, is left to the queue. */
function* sendSkippingRefused(batch: Outgoing[]): SagaGenerator<void> {
  try {
    yield* exchange(batch);
  } catch (error) {
    if (!isOutOfSpace(failureCode(error))) {
      reasonToPark(error);
    }
    for (const half of halves(batch)) {
      yield* sendSkippingRefused(half);
    }
  }
}

function* sendUrgentItems(): SagaGenerator<void> {
  const {urgent} = (yield* getAccount()).getState().records;
  for (const kind of sendingOrder) {
    const items = Object.values(urgent).filter(item => item.kind === kind);
    while (items.length > 0) {
      const page = items.splice(0, maxChangesPerPage);
      yield* sendSkippingRefused(
        yield* transact(each => urgentBatch(each, page)),
      );
    }
  }
}

/** Sends deletions, and narrower privacies without the rest of their dives' edits. */
export const sendUrgent = (): SagaGenerator<void> =>
  withLock('urgent', sendUrgentItems());
