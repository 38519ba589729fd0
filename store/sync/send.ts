import type {SagaGenerator} from 'typed-redux-saga';
import {
  Failure,
  failureCode,
  type Dive,
  type Entry,
  type FailureCode,
} from '../../models';
import {uploadRoutes, type AnyVersion, type Change} from '../../protocol/http';
import {privacyOnly} from '../../protocol/sync';
import {getAccount, transact} from '../records/accountContext';
import {withLock} from '../records/lock';
import {isUrgent, samplesKey} from '../records/slice';
import {callServer} from '../session/server';
import {asChange, nextBatch, readEntries} from './batch';
import {isOutOfSpace, reasonToPark} from './failures';
import {queuePhotos} from './photos';
import {advancePosition, readPosition} from './position';
import {isUnchanged, receive} from './receive';
import {readSamples} from './samples';

/**
 * Sends changes of one kind and stores the receipts, which take the entries in
 * `sent` off the queue. Returns those entries whose samples the server needs.
 */
function* upload(changes: Change[], sent: Entry[]): SagaGenerator<Entry[]> {
  if (!changes[0]) {
    return [];
  }
  const account = yield* getAccount();
  const {seen} = yield* transact(readPosition);
  const {receipts, head} = yield* callServer(uploadRoutes[changes[0].kind], {
    body: {changes, seen} as never,
  });
  const versions: AnyVersion[] = [];
  const missingPhotos: {key: string; diveId: string}[] = [];
  for (const [index, change] of changes.entries()) {
    const receipt = receipts[index];
    const {kind, id, record, stamps} = sent[index] ?? change;
    if (!receipt) {
      throw new Failure('serverUnreachable');
    }
    if (receipt.outcome === 'needsSamples') {
      continue;
    }
    missingPhotos.push(
      ...receipt.missingPhotos.map(key => ({key, diveId: id})),
    );
    if (receipt.outcome === 'superseded') {
      versions.push(receipt.by);
    } else {
      const {updatedAt} = receipt;
      const stored = record && {...record, updatedAt};
      versions.push({kind, id, updatedAt, record: stored, stamps});
    }
  }
  yield* receive(versions, sent, async transaction => {
    await advancePosition(transaction, {seen: head});
    await queuePhotos(transaction, account, missingPhotos);
  });
  return sent.filter((_, index) => receipts[index]?.outcome === 'needsSamples');
}

/** If the server rejects the batch, each entry goes alone, so that only those at fault are parked. */
function* sendBatch(batch: Entry[]): SagaGenerator<void> {
  const {records} = (yield* getAccount()).getState();
  try {
    const changes = batch.map(entry => asChange(entry, records));
    const lacking = yield* upload(changes, batch);
    const withSamples = yield* transact(async transaction => {
      await transaction.prefetch(lacking.map(({id}) => samplesKey(id)));
      return Promise.all(
        lacking.map(async entry => ({
          ...asChange(entry, records),
          samples: await readSamples(transaction, entry.record as Dive),
        })),
      );
    });
    yield* upload(withSamples, lacking);
  } catch (error) {
    const parked = reasonToPark(error);
    for (const sent of batch) {
      yield* batch.length > 1 ? sendBatch([sent]) : park(sent, parked);
    }
  }
}

const park = (sent: Entry, parked: FailureCode): SagaGenerator<void> =>
  transact(async transaction => {
    const entry = await transaction.get(sent.kind, sent.id);
    if (isUnchanged(entry, sent) && entry.unsent) {
      await transaction.put({...entry, parked});
    }
  });

/** Gives false when no record waits. */
export function* sendNextBatch(onlyId?: string): SagaGenerator<boolean> {
  const account = yield* getAccount();
  const batch = yield* transact(each => nextBatch(each, account, onlyId));
  if (batch) {
    yield* sendBatch(batch);
  }
  return batch !== null;
}

/** One that is rejected, or that the server doesn't have yet, is left to the queue. */
function* sendUrgentEntries(): SagaGenerator<void> {
  const {records} = (yield* getAccount()).getState();
  const urgent = Object.values(records.waiting).filter(item => item.urgent);
  for (const item of urgent) {
    const [entry] = yield* transact(each => readEntries(each, [item]));
    try {
      if (entry && isUrgent(entry)) {
        const change = asChange(entry, records);
        yield* upload([entry.record ? privacyOnly(change) : change], []);
      }
    } catch (error) {
      if (!isOutOfSpace(failureCode(error))) {
        reasonToPark(error);
      }
    }
  }
}

/** Sends deletions, and narrower privacies without the rest of their dives' edits. */
export const sendUrgent = (): SagaGenerator<void> =>
  withLock('urgent', sendUrgentEntries());
