import equal from 'fast-deep-equal';
import {
  privacyLevels,
  type AnyRecord,
  type Dive,
  type Version,
} from '../../models';
import {editsOf} from './stamps';

const audience = (record: AnyRecord): number =>
  privacyLevels.indexOf((record as Dive).privacy);

/** Whether more people may see `one`. Only dives differ in that. */
export const isWider = (one: AnyRecord, other: AnyRecord): boolean =>
  audience(one) > audience(other);

/** With no base and no other stamp, the server takes only the dive's privacy from it. */
export const privacyOnly = (change: Version): Version => ({
  ...change,
  basedOn: null,
  stamps: {
    privacy: change.stamps?.privacy ?? Date.parse(change.updatedAt),
    ...Object.fromEntries(editsOf(change.stamps ?? {}, 'privacy')),
  },
});

export const isPrivacyOnly = (change: Version): boolean =>
  equal(change, privacyOnly(change));
