import type {SagaGenerator} from 'typed-redux-saga';
import {z} from 'zod';
import {
  Failure,
  guestId,
  sampleSchema,
  type Dive,
  type Version,
  type Sample,
} from '../../models';
import {firstPage, syncRoutes} from '../../protocol/http';
import {digestOf, lacksSamples} from '../../protocol/sync';
import {getAccount, transact} from '../records/accountContext';
import {samplesKey} from '../records/slice';
import type {Transaction} from '../records/transaction';
import {callServer} from '../session/server';

export type SamplesById = Record<string, unknown>;

const samplesSchema = z.array(sampleSchema);

/** Throws `recordUnreadable` unless they are the samples that the dive names. */
export const readSamples = async (
  transaction: Transaction,
  {id, sampleCount, samplesDigest}: Dive,
): Promise<Sample[]> => {
  if (sampleCount === 0) {
    return [];
  }
  const text = await transaction.getText(samplesKey(id));
  const stored = await transaction.getValue<Sample[]>(samplesKey(id));
  const samples = samplesDigest
    ? digestOf(text ?? '') === samplesDigest && stored
    : samplesSchema.safeParse(stored).data;
  if (!samples || samples.length !== sampleCount) {
    throw new Failure('recordUnreadable');
  }
  return samples;
};

/** A dive's samples. Damaged or missing ones are replaced by the server's. */
export function* loadSamples(diveId: string): SagaGenerator<Sample[]> {
  const read = async (transaction: Transaction): Promise<Sample[]> =>
    readSamples(transaction, await transaction.getRecord('dive', diveId));
  try {
    return yield* transact(read);
  } catch (error) {
    if ((yield* getAccount()).ownerId === guestId) {
      throw error;
    }
    try {
      const body = {diveIds: [diveId]};
      const fetched = yield* callServer(syncRoutes.pullSamples, {body});
      return yield* transact(transaction => {
        transaction.setSamples(diveId, fetched[diveId] ?? null);
        return read(transaction);
      });
    } catch {
      throw error;
    }
  }
}

/** Fetches the samples that this phone lacks for these versions. */
export function* fetchSamples(versions: Version[]): SagaGenerator<SamplesById> {
  const {dive: dives} = (yield* getAccount()).getState().records.byKind;
  const lacking = versions.filter(version =>
    lacksSamples({record: dives[version.id] ?? null}, version),
  );
  const samples: SamplesById = {};
  while (lacking.length > 0) {
    const diveIds = lacking
      .splice(0, firstPage(lacking).length)
      .map(({id}) => id);
    Object.assign(
      samples,
      yield* callServer(syncRoutes.pullSamples, {body: {diveIds}}),
    );
  }
  return samples;
}
