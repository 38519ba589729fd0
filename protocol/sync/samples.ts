import {str as crc32} from 'crc-32';
import type {AnyRecord, Dive} from '../../models';

type WithRecord = {record: AnyRecord | null};

/** `json` is the samples as `JSON.stringify` writes them. */
export const digestOf = (json: string): string => crc32(json).toString(16);

const diveOf = (version: WithRecord | undefined): Partial<Dive> =>
  version?.record ?? {};

export const sampleCountOf = (version: WithRecord | undefined): number =>
  diveOf(version).sampleCount ?? 0;

/** Whether whoever holds the samples of `held` needs others for `next`. */
export const lacksSamples = (
  held: WithRecord | undefined,
  next: WithRecord,
): boolean =>
  sampleCountOf(next) > 0 &&
  (sampleCountOf(next) !== sampleCountOf(held) ||
    diveOf(next).samplesDigest !== diveOf(held).samplesDigest);
