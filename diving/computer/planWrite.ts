import {
  type Change,
  type ComputerContents,
  type Finding,
  type ModChange,
  type PushLimitations,
  type SettingValues,
  type Setup,
  type Write,
} from '../../models';
import {
  checkProfile,
  findingKey,
  isBlock,
  unaccepted,
} from '../gases/checkProfile';
import {mixOf} from '../gases/gasWarnings';
import {completeValues} from '../gases/profileContent';
import {isKnownKey, listChanges, replacedBy, slotsAndKeys} from './changes';
import {computerWarnings, writeBlocks} from './checkComputer';
import {filterEdits} from './edits';
import {gasesWithOwnMods} from './fill';
import {heldGases, slotCount, slotKey} from './gasTable';
import {pickValues} from './settingsCatalogue';
import {originOf, wantedBy, type WriteRequest} from './writeRequest';

export type WritePlan = {
  write: Write;
  changes: Change[];
  blocks: Finding[];
  /** For the computer as it will be. */
  warnings: Finding[];
  /** The red warnings that the diver must accept first. */
  toConfirm: Finding[];
  /** It would replace today's fill of the same gases, and the diver has not said whether to keep that. */
  replacesFill: boolean;
};

export const isPartial = ({
  gasesLeftOut,
  keysLeftOut,
  loweredMods,
}: PushLimitations): boolean =>
  gasesLeftOut || keysLeftOut.length + loweredMods.length > 0;

/** The MODs that a write would leave past the computer's limit, and those that it leaves short of a raised one. */
const modsAfter = (
  {reading, setup: before}: ComputerContents,
  written: SettingValues,
  setup: Setup,
): Pick<PushLimitations, 'loweredMods' | 'keptMods'> => {
  const earlier = heldGases(reading.values, before.gases);
  const loweredMods: ModChange[] = [];
  const keptMods: ModChange[] = [];
  for (const held of heldGases({...reading.values, ...written}, setup.gases)) {
    const {slot, modM, band} = held;
    const limitBeforeM =
      earlier.find(each => each.slot === slot)?.band.fullModM ?? Infinity;
    const sent = slotKey(slot, 'mod') in written;
    const typedM = setup.gases[slot]?.modLimitM ?? modM;
    const fromM = Math.floor(typedM) === modM ? typedM : modM;
    const change = {gas: slot, mix: mixOf(held.gas), fromM, toM: band.fullModM};
    if (held.tooDeep && (sent || band.fullModM < limitBeforeM)) {
      loweredMods.push(change);
    } else if (!sent && modM === limitBeforeM && band.fullModM > modM) {
      keptMods.push({...change, fromM: held.shownModM});
    }
  }
  return {loweredMods, keptMods};
};

const slotsNeeded = (request: WriteRequest): number => {
  if (request.kind === 'fill') {
    return request.fill.gases.map(gas => gas?.carried).lastIndexOf(true) + 1;
  }
  return request.kind === 'profile' ? request.profile.gases.length : 0;
};

const blocksOfRequest = (
  request: WriteRequest,
  {reading}: ComputerContents,
  values: SettingValues,
): Finding[] => {
  const limit = slotCount(reading.values);
  if (limit > 0 && slotsNeeded(request) > limit) {
    return [{code: 'tooManyGases', level: 'block', limit}];
  }
  // What these two bring back may have come from the computer, whose ranges can be wider than ours.
  const bringsBack = request.kind === 'undo' || request.kind === 'restore';
  return writeBlocks(reading.model, reading.values, values).filter(
    ({code}) => !bringsBack || code !== 'settingRange',
  );
};

/** Lays a request over what a computer holds, and checks the result. */
export const planWrite = (
  request: WriteRequest,
  contents: ComputerContents,
): WritePlan => {
  const current = contents.reading.values;
  const profile = request.kind === 'profile' ? request.profile : null;
  const setsAllGases = slotsNeeded(request) > 0;
  const {
    values: wanted,
    setup: wantedSetup,
    replacesFill = false,
  } = wantedBy(request, contents);
  const setup = {...wantedSetup, gases: {...wantedSetup.gases}};
  // A key outside the catalogue is written only where the diver edited it.
  const values = pickValues(
    wanted,
    key => Object.hasOwn(current, key) && (!profile || isKnownKey(key)),
  );

  const own = profile
    ? checkProfile({...profile, values: completeValues(profile)})
    : [];
  const blocks = own.some(isBlock)
    ? own
    : blocksOfRequest(request, contents, values);
  const mods = modsAfter(contents, blocks.length > 0 ? {} : values, setup);
  for (const {gas, toM} of mods.loweredMods) {
    // A MOD that was set on the computer is remembered, so that a fill gives back no more than that.
    const held = gasesWithOwnMods(contents)[gas];
    if (held?.modLimitM && !slotsAndKeys(Object.keys(values)).has(gas)) {
      setup.gases[gas] = held;
    }
    values[slotKey(gas, 'mod')] = toM;
  }

  const merged = {...current, ...values};
  const warnings = computerWarnings(merged, setup);
  if (request.kind === 'fill') {
    // A fill changes no mode, so open-circuit gases must not replace a rebreather's diluent.
    const conflicts = warnings.filter(({code}) => code === 'modeConflict');
    blocks.push(
      ...conflicts.map((each): Finding => ({...each, level: 'block'})),
    );
  }
  // A brightness is not held up by a warning that was there before it.
  const unasked = setsAllGases
    ? []
    : unaccepted(computerWarnings(current, contents.setup), setup.accepted).map(
        findingKey,
      );
  const accepted = unaccepted(warnings, unasked);
  const written = replacedBy(Object.keys(values));
  const sendsPending = request.kind === 'settings' && !request.edits;

  return {
    write: {
      origin: originOf(request),
      before: current,
      values,
      setup: {...setup, accepted: accepted.map(findingKey)},
      replaces: filterEdits(
        contents.edits,
        each => !sendsPending && written.has(each),
      ),
      limitations: {
        gasesLeftOut: setsAllGases && slotCount(current) === 0,
        keysLeftOut: Object.keys(wanted).filter(key => !(key in values)),
        ...mods,
      },
    },
    changes: listChanges(current, merged, contents.setup.gases, setup.gases),
    blocks,
    warnings,
    toConfirm:
      blocks.length > 0
        ? []
        : unaccepted(
            [...own, ...unaccepted(accepted, setup.accepted)],
            profile?.accepted ?? [],
          ),
    replacesFill,
  };
};
