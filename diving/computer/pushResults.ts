// A result belongs to its push: a later write of other keys leaves it as it was.

import type {
  Change,
  ComputerContents,
  NotSentReason,
  Outcome,
  PushResult,
  SettingValues,
} from '../../models';
import {differingKeys, listChanges, replacedBy, slotOrKey} from './changes';
import {doubtedKeys} from './choices';
import {hasGasKeys, isGasKey} from './gasTable';
import {pickValues} from './settingsCatalogue';

/** Whether the computer took the write, wholly or in part. */
export const wasApplied = ({kind}: Outcome): boolean =>
  kind === 'verified' || kind === 'mismatch';

/** Whether all that a push set out to write is among the values. */
export const isHeld = ({wanted}: PushResult, values: SettingValues): boolean =>
  differingKeys(wanted, values).length === 0;

/** `wanted` has only the gases that there were slots for. */
const lackedSlots = ({outcome, wanted}: PushResult): boolean =>
  outcome.kind === 'notSent' &&
  outcome.blocks?.[0]?.code === 'tooManyGases' &&
  hasGasKeys(wanted);

/** A push that was refused or not sent, and whose values the computer still lacks. */
export const isMissed = (result: PushResult, values: SettingValues): boolean =>
  ['notSent', 'refused'].includes(result.outcome.kind) &&
  (!isHeld(result, values) || lackedSlots(result));

/** What the computer still lacks of a write that it refused, from each value that was sent to the one that it holds now. */
export const stillRefused = (
  {outcome, wanted}: PushResult,
  {reading: {values}, setup}: ComputerContents,
): Change[] => {
  const sent = new Map(
    outcome.kind === 'refused'
      ? outcome.changes.map(change => [change.key, change])
      : null,
  );
  return listChanges(
    {...values, ...pickValues(wanted, key => sent.has(key))},
    values,
    setup.gases,
  ).map(change => ({...change, shownFrom: sent.get(change.key)?.shownTo}));
};

/** The earlier results that still matter after this one. */
export const resultsBefore = (
  earlier: PushResult[],
  later: PushResult,
  values: SettingValues,
): PushResult[] => {
  const {kind} = later.origin;
  const replaced = replacedBy(Object.keys(later.wanted));
  // A fill settles every gas, also one that it had no need to send.
  const isReplaced = (key: string): boolean =>
    replaced.has(slotOrKey(key)) || (kind === 'fill' && isGasKey(key));
  return earlier.flatMap(result => {
    if (result.outcome.kind === 'unconfirmed') {
      return result;
    }
    // A push of gases is superseded only by gases, and not by a GF that it also had.
    const keys = Object.keys(result.wanted).filter(
      key => isGasKey(key) || !hasGasKeys(result.wanted),
    );
    if (
      result.origin.kind === kind &&
      (keys.length === 0 || keys.some(isReplaced))
    ) {
      return [];
    }
    const left = wasApplied(later.outcome)
      ? {...result, wanted: pickValues(result.wanted, key => !isReplaced(key))}
      : result;
    const isEmpty = Object.keys(left.wanted).length === 0;
    if (isEmpty && keys.length > 0) {
      return [];
    }
    const unseenFault =
      !left.seen && left.outcome.kind !== 'verified' && !isEmpty;
    // The units and the clock are set from the screen that shows the earlier result.
    return kind === 'units' ||
      kind === 'clock' ||
      unseenFault ||
      isMissed(left, values)
      ? left
      : [];
  });
};

/** A reading shows that these have passed. Only a dive can then hold a push up. */
const passingReasons: NotSentReason[] = [
  'diving',
  'readyNow',
  'notFound',
  'wrongComputer',
  'silent',
  'linkLost',
  'garbled',
  'bluetoothOff',
  'locationOff',
  'permissionDenied',
  'pairingFailed',
  'bondLost',
];

/** A message ends when its cause does. Null is a mismatch whose values were kept or replaced. */
export const resultAfterReading = (
  result: PushResult,
  contents: ComputerContents,
): PushResult | null => {
  const {values, diveInProgress} = contents.reading;
  const {outcome} = result;
  if (outcome.kind === 'notSent' && passingReasons.includes(outcome.reason)) {
    const reason = diveInProgress ? 'diving' : 'readyNow';
    return {...result, outcome: {...outcome, reason}};
  }
  if (outcome.kind === 'mismatch' && doubtedKeys(contents).length === 0) {
    const {sent, changes, limitations} = outcome;
    return differingKeys(sent, values).length === 0
      ? {...result, outcome: {kind: 'verified', changes, limitations}}
      : null;
  }
  return result;
};

const finalReasons: NotSentReason[] = [
  'blocked',
  'nothingFits',
  'nothingToSend',
  'bluetoothUnsupported',
];

/** Whether the same push could end better a second time. After a mismatch, the wrong values are restored instead. */
export const canRetry = (outcome: Outcome): boolean => {
  switch (outcome.kind) {
    case 'notSent':
      return !finalReasons.includes(outcome.reason);
    case 'refused':
      return outcome.refusal !== 'range';
    default:
      return outcome.kind === 'unconfirmed';
  }
};
