import {
  checkProfile,
  planWrite,
  setupOf,
  unaccepted,
  type WritePlan,
} from '../../diving';
import type {ComputerState, Finding, PushableProfile} from '../../models';

/** The write as it would be, going by the last reading. The push reads afresh. */
export const previewPush = (
  profile: PushableProfile,
  notes: ComputerState | undefined,
): WritePlan | null =>
  notes?.reading
    ? planWrite({kind: 'profile', profile}, notes.reading.model, setupOf(notes))
    : null;

export const warningsToAccept = (
  profile: PushableProfile,
  plans: (WritePlan | null)[],
): Finding[] =>
  unaccepted(
    [...checkProfile(profile), ...plans.flatMap(plan => plan?.toConfirm ?? [])],
    profile.accepted,
  );
