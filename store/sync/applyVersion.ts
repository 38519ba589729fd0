import type {SagaGenerator} from 'typed-redux-saga';
import {
  maxPhotosPerDive,
  type Dive,
  type Entry,
  type Sample,
} from '../../models';
import {
  firstPage,
  lacksSamples,
  sampleCountOf,
  syncRoutes,
  type Version,
} from '../../protocol/http';
import {getAccount} from '../records/accountContext';
import {samplesKey} from '../records/slice';
import type {Transaction} from '../records/transaction';
import {callServer} from '../session/server';
import {mergeEdits} from './merge';

export type SamplesById = Record<string, Sample[]>;

/** Fetches the samples that this phone lacks for these versions. */
export function* fetchSamples(versions: Version[]): SagaGenerator<SamplesById> {
  const {dive: dives} = (yield* getAccount()).getState().records.byKind;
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

const mergedEntry = (local: Entry | undefined, version: Version): Entry => {
  const carried =
    local?.trail && version.kind === 'dive' && version.record
      ? mergeEdits(local.record as Dive, local.trail, version.record)
      : null;
  if (!local || !carried) {
    return {...version, unsent: false};
  }
  const {updatedAt, photoKeys} = carried.record;
  // Only the diver may choose which photos go.
  return photoKeys.length > maxPhotosPerDive
    ? {...local, parked: 'photosOverLimit'}
    : {...version, ...carried, updatedAt, unsent: true};
};

/**
 * Replaces the phone's entry with the server's version, under those of a dive's
 * unsent edits that stand. It gives false when the samples did not come: the
 * dive has changed again since.
 */
export const applyVersion = async (
  transaction: Transaction,
  local: Entry | undefined,
  version: Version,
  fetched: SamplesById,
): Promise<boolean> => {
  const next = mergedEntry(local, version);
  if (lacksSamples(local, next)) {
    const samples = fetched[version.id];
    if (samples?.length !== sampleCountOf(next)) {
      return false;
    }
    transaction.setValue(samplesKey(version.id), samples);
  }
  await transaction.put(next);
  return true;
};
