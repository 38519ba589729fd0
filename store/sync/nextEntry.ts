import {
  maxPhotosPerDive,
  type Dive,
  type Entry,
  type Revision,
} from '../../models';
import {
  baseMs,
  isoOf,
  isSameContent,
  isWider,
  mergeRevisions,
  type LiveRevision,
} from '../../protocol/sync';

type LiveEntry = Entry & LiveRevision;

const mergedEntry = (local: LiveEntry, version: LiveRevision): Entry => {
  const {kind} = local;
  const merged = mergeRevisions(kind, version, local);
  if (isSameContent(kind, merged, version)) {
    return {...version, unsent: false};
  }
  const isPrivacyUnsent = merged.stamps.privacy !== version.stamps?.privacy;
  const privacyPending =
    isWider(version.record, merged.record) ||
    (isPrivacyUnsent && local.privacyPending) ||
    undefined;
  // Only the diver may choose which photos go.
  if (
    kind === 'dive' &&
    (merged.record as Dive).photoKeys.length > maxPhotosPerDive
  ) {
    return {...local, privacyPending, parked: 'photosOverLimit'};
  }
  const parked = local.parked === 'photosOverLimit' ? undefined : local.parked;
  if (isSameContent(kind, merged, local)) {
    return {...local, privacyPending, parked};
  }
  const updatedAt = isoOf(
    Math.max(Date.parse(local.updatedAt), Date.parse(version.updatedAt)) + 1,
  );
  return {
    ...local,
    updatedAt,
    record: {...merged.record, updatedAt},
    stamps: merged.stamps,
    basedOn: isoOf(Math.max(baseMs(local), baseMs(version))),
    privacyPending,
    parked,
  };
};

/**
 * What the phone holds once it has heard of the server's version. Replies may
 * come in any order: an old one changes nothing.
 */
export const nextEntry = (
  local: Entry | undefined,
  version: Revision,
): Entry => {
  const synced = {...version, unsent: false};
  if (!local || !version.record) {
    return synced;
  }
  if (!local.record) {
    return local;
  }
  if (local.unsent) {
    return mergedEntry(local as LiveEntry, version as LiveRevision);
  }
  return version.updatedAt > local.updatedAt ? synced : local;
};
