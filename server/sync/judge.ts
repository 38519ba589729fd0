import {
  isFromFuture,
  lacksSamples,
  sampleCountOf,
  type Upload,
  type Version,
} from '../../protocol/http';
import {Refusal} from '../http/refusal';

export type Verdict =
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
 * is held. An edit that names its base must have seen what is held.
 */
export const judge = (
  change: Upload,
  held: Version | undefined,
  ownerId: string,
  nowMs: number,
): Verdict => {
  const heldMs = held ? Date.parse(held.updatedAt) : -1;
  const stampMs = isFromFuture(change.updatedAt, nowMs)
    ? Math.max(nowMs, heldMs + 1)
    : Math.max(0, Date.parse(change.updatedAt));
  const {basedOn} = change;
  const stale =
    basedOn === undefined
      ? stampMs <= heldMs
      : basedOn === null || Date.parse(basedOn) < heldMs;
  if (held && (!held.record || (change.record && stale))) {
    return {outcome: 'superseded', version: held};
  }
  if (!change.samples && lacksSamples(held, change)) {
    return {outcome: 'needsSamples'};
  }
  const updatedAt = new Date(
    basedOn ? Math.max(stampMs, heldMs + 1) : stampMs,
  ).toISOString();
  const record = change.record && {...change.record, ownerId, updatedAt};
  return {outcome: 'stored', version: {...change, updatedAt, record} as Upload};
};
