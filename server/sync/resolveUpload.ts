import {
  isFromFuture,
  lacksSamples,
  sampleCountOf,
  type Upload,
  type Version,
} from '../../protocol/http';
import {Refusal} from '../http/refusal';

export type UploadResult =
  | {outcome: 'stored'; version: Upload}
  | {outcome: 'superseded'; version: Version}
  | {outcome: 'needsSamples'};

const faultOf = (change: Upload): string | null => {
  if (change.id !== change.id.toLowerCase()) {
    return 'id: must be in lower case';
  }
  if (change.record && change.record.id !== change.id) {
    return 'record.id: differs from id';
  }
  const {samples} = change;
  return samples && samples.length !== sampleCountOf(change)
    ? 'samples: their number differs from sampleCount'
    : null;
};

/** Refuses what the schema can't see. */
export const checkChanges = (changes: Upload[]): void => {
  const seen = new Set<string>();
  changes.forEach((change, index) => {
    const fault = seen.has(change.id) ? 'id: given twice' : faultOf(change);
    if (fault) {
      throw new Refusal(400, 'badRequest', `body.changes.${index}.${fault}`);
    }
    seen.add(change.id);
  });
};

/**
 * A delete beats any edit, and otherwise the later stamp wins; a tie keeps what
 * is stored. An edit that names its base must have seen what is stored.
 */
export const resolveUpload = (
  change: Upload,
  stored: Version | undefined,
  ownerId: string,
  nowMs: number,
): UploadResult => {
  const storedMs = stored ? Date.parse(stored.updatedAt) : -1;
  const stampMs = isFromFuture(change.updatedAt, nowMs)
    ? Math.max(nowMs, storedMs + 1)
    : Math.max(0, Date.parse(change.updatedAt));
  const {basedOn} = change;
  const stale =
    basedOn === undefined
      ? stampMs <= storedMs
      : basedOn === null || Date.parse(basedOn) < storedMs;
  if (stored && (!stored.record || (change.record && stale))) {
    return {outcome: 'superseded', version: stored};
  }
  if (!change.samples && lacksSamples(stored, change)) {
    return {outcome: 'needsSamples'};
  }
  const updatedAt = new Date(
    basedOn ? Math.max(stampMs, storedMs + 1) : stampMs,
  ).toISOString();
  const record = change.record && {...change.record, ownerId, updatedAt};
  return {outcome: 'stored', version: {...change, updatedAt, record} as Upload};
};
