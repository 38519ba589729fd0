// What the diver is shown or asked before a write.

import isEqual from 'fast-deep-equal';
import type {
  Change,
  ComputerState,
  Finding,
  PushableProfile,
  PushLimitations,
} from '../../models';
import {checkProfile, unaccepted} from '../gases/checkProfile';
import {isCriticalKey} from './changes';
import {planWrite, type WritePlan} from './planWrite';

export type PushQuestion = {
  /** `keepFill` has two answers that both push; the others are agreed to or declined. */
  kind: 'keepFill' | 'preview' | 'warnings';
  findings: Finding[];
  changes: Change[];
  limitations: PushLimitations;
};

/** What the diver has agreed to already, for one computer. */
export type Agreed = {accepted: string[]; previewed: Change[]};

/**
 * A profile goes in one tap, unless it would replace today's fill. An undo shows all that
 * it changes, and any other write each change of a gas, the mode, a GF or a ppO2 limit.
 */
export const questionFor = (
  {write, changes, toConfirm, replacesFill}: WritePlan,
  {accepted, previewed}: Agreed,
): PushQuestion | null => {
  const {
    origin: {kind},
    limitations,
  } = write;
  if (replacesFill) {
    return {kind: 'keepFill', findings: [], changes, limitations};
  }
  const findings = unaccepted(toConfirm, accepted);
  const isNews = (change: Change): boolean =>
    (kind === 'undo' || isCriticalKey(change.key)) &&
    !previewed.some(seen => isEqual(seen, change));
  if (kind !== 'profile' && changes.some(isNews)) {
    return {kind: 'preview', findings, changes, limitations};
  }
  return findings.length > 0
    ? {kind: 'warnings', findings, changes: [], limitations}
    : null;
};

/** The push as it would be, going by the last reading. The push itself reads afresh. */
export const previewPush = (
  profile: PushableProfile,
  {contents}: ComputerState,
): WritePlan | null =>
  contents && planWrite({kind: 'profile', profile}, contents);

export const takesNothing = (plan: WritePlan | null): boolean =>
  plan !== null &&
  (plan.blocks.length > 0 || Object.keys(plan.write.values).length === 0);

export const warningsToAccept = (
  profile: PushableProfile,
  plans: (WritePlan | null)[],
): Finding[] =>
  unaccepted(
    [...checkProfile(profile), ...plans.flatMap(plan => plan?.toConfirm ?? [])],
    profile.accepted,
  );

/** Whether there is nothing to tell the diver before a profile goes to these computers. */
export const goesInOneTap = (
  profile: PushableProfile,
  states: ComputerState[],
): boolean => {
  const plans = states.map(state => previewPush(profile, state));
  return (
    plans.length > 0 &&
    !plans.some(
      plan => takesNothing(plan) || plan?.write.limitations.loweredMods.length,
    ) &&
    warningsToAccept(profile, plans).length === 0
  );
};
