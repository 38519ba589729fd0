import {
  maxPhotosPerDive,
  type Dive,
  type Entry,
  type Version,
} from '../../models';
import {
  baseMs,
  hasUnseenEdit,
  haveRivalGases,
  isoOf,
  isSameContent,
  isWider,
  mergeVersions,
  type LiveVersion,
} from '../../protocol/sync';

type LiveEntry = Entry & LiveVersion;

const mergedEntry = (local: LiveEntry, version: LiveVersion): Entry => {
  // The server settles this, since it also makes the copy of the loser.
  if (haveRivalGases(version, local)) {
    return local;
  }
  const merged = mergeVersions(version, local);
  if (isSameContent(merged, version)) {
    return {...version, unsent: false};
  }
  const privacyPending =
    isWider(version.record, merged.record) ||
    (local.privacyPending && hasUnseenEdit(local, version, 'privacy')) ||
    undefined;
  // Only the diver may choose which photos go.
  if (
    local.kind === 'dive' &&
    (merged.record as Dive).photoKeys.length > maxPhotosPerDive
  ) {
    return {...local, privacyPending, parked: 'photosOverLimit'};
  }
  const parked = local.parked === 'photosOverLimit' ? undefined : local.parked;
  if (isSameContent(merged, local)) {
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
  version: Version,
): Entry => {
  const synced = {...version, unsent: false};
  if (!local || !version.record) {
    return synced;
  }
  if (!local.record) {
    return local;
  }
  if (local.unsent) {
    return mergedEntry(local as LiveEntry, version as LiveVersion);
  }
  return version.updatedAt > local.updatedAt ? synced : local;
};
