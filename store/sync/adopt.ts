import type {SagaGenerator} from 'typed-redux-saga';
import type {Entry, Sample} from '../../models';
import {
  firstPage,
  lacksSamples,
  sampleCountOf,
  syncRoutes,
  type Version,
} from '../../protocol/http';
import {samplesKey} from '../records/slice';
import type {Transaction} from '../records/transaction';
import {getVault} from '../records/vault';
import {callServer} from '../session/server';

export type SamplesById = Record<string, Sample[]>;

/** Fetches the samples that this phone lacks for these versions. */
export function* fetchSamples(versions: Version[]): SagaGenerator<SamplesById> {
  const {dive: dives} = (yield* getVault()).getState().records.byKind;
  let lacking = versions.filter(version =>
    lacksSamples({record: dives[version.id] ?? null}, version),
  );
  const samples: SamplesById = {};
  while (lacking.length > 0) {
    const diveIds = firstPage(lacking).map(({id}) => id);
    Object.assign(
      samples,
      yield* callServer(syncRoutes.pullSamples, {body: {diveIds}}),
    );
    lacking = lacking.filter(({id}) => !diveIds.includes(id));
  }
  return samples;
}

/**
 * Replaces the phone's entry with the server's version. It gives false when the
 * samples did not come: the dive has changed again, and a later pull brings that.
 */
export const adopt = async (
  transaction: Transaction,
  local: Entry | undefined,
  version: Version,
  fetched: SamplesById,
): Promise<boolean> => {
  if (lacksSamples(local, version)) {
    const samples = fetched[version.id];
    if (samples?.length !== sampleCountOf(version)) {
      return false;
    }
    transaction.setValue(samplesKey(version.id), samples);
  }
  await transaction.put({...version, unsent: false});
  return true;
};
