import {
  maxGases,
  type Change,
  type ComputerContents,
  type Edits,
  type Finding,
  type ProfileContent,
  type PushableProfile,
  type PushLimitations,
  type PushOrigin,
  type SettingValues,
  type Setup,
  type Write,
} from '../../models';
import {
  checkProfile,
  countBlocks,
  findingKey,
  isBlock,
  unaccepted,
} from '../gases/checkProfile';
import {mixOf} from '../gases/gasWarnings';
import {completeValues, profileVersion} from '../gases/profileContent';
import {isKnownKey, listChanges, subjectsOf} from './changes';
import {computerWarnings, writeBlocks} from './checkComputer';
import {editedValues, filterEdits} from './edits';
import {
  fullMods,
  gasValues,
  isGasKey,
  modAsTyped,
  readSlots,
  slotKey,
} from './gasTable';
import {
  atCataloguePrecision,
  isSettingKey,
  pickValues,
} from './settingsCatalogue';
import {undoValues} from './undo';

export type WriteRequest =
  | {kind: 'profile'; profile: PushableProfile}
  /** With no `edits`, the pending ones. */
  | {kind: 'settings'; edits?: Edits}
  | {kind: 'undo'};

export type WritePlan = {
  write: Write;
  changes: Change[];
  blocks: Finding[];
  /** For the computer as it will be. */
  warnings: Finding[];
  /** Red warnings that the diver has not yet accepted or lived with. */
  toConfirm: Finding[];
};

export const originOf = (request: WriteRequest): PushOrigin => {
  if (request.kind !== 'profile') {
    return {kind: request.kind};
  }
  const {id, name} = request.profile;
  return {kind: 'profile', id, name, version: profileVersion(request.profile)};
};

export const isPartial = ({
  gasesLeftOut,
  keysLeftOut,
  loweredMods,
}: PushLimitations): boolean =>
  gasesLeftOut || keysLeftOut.length + loweredMods.length > 0;

const hasGasKeys = (values: SettingValues): boolean =>
  Object.keys(values).some(isGasKey);

/** Every unused slot is switched off: a gas left from the last dive shortens the predicted decompression. */
const profileValues = (
  profile: ProfileContent,
  current: SettingValues,
): SettingValues => {
  const {gases} = profile;
  const settings = atCataloguePrecision(completeValues(profile));
  const slots = gases.length > 0 ? readSlots(current) : [];
  return Object.assign(
    settings,
    ...slots.map((_, slot) =>
      gasValues(slot, gases[slot] ?? null, gases, settings),
    ),
  );
};

const wantedValues = (
  request: WriteRequest,
  {reading, edits, undo}: ComputerContents,
): SettingValues => {
  switch (request.kind) {
    case 'profile':
      return profileValues(request.profile, reading.values);
    case 'settings':
      return editedValues(request.edits ?? edits, reading.values);
    case 'undo':
      return undo ? undoValues(undo, reading.values) : {};
  }
};

/** MODs that this write would leave deeper than the computer's own limits allow. */
const modsToLower = (
  current: SettingValues,
  written: SettingValues,
  chosen: Setup['gases'],
): PushLimitations['loweredMods'] => {
  const merged = {...current, ...written};
  const [before = [], after = []] = [current, merged].map(fullMods);
  return readSlots(merged).flatMap((slot, gas) => {
    const toM = after[gas] ?? Infinity;
    const affected =
      slotKey(gas, 'mod') in written || toM < (before[gas] ?? Infinity);
    return affected && toM < slot.mod
      ? {gas, mix: mixOf(slot), fromM: modAsTyped(slot, chosen[gas]), toM}
      : [];
  });
};

/** Gases own the depth: a profile that writes none leaves the depth and the gas profile as they are. */
const setupAfter = (
  request: WriteRequest,
  {setup, edits, undo}: ComputerContents,
  values: SettingValues,
  limitations: PushLimitations,
): Setup => {
  if (request.kind === 'undo') {
    return undo && (hasGasKeys(values) || !hasGasKeys(undo.before))
      ? undo.setup
      : setup;
  }
  if (request.kind === 'settings') {
    const gases = Object.entries({
      ...setup.gases,
      ...(request.edits ?? edits).gases,
    });
    return {
      ...setup,
      gases: Object.fromEntries(
        gases.flatMap(([slot, gas]) => (gas ? [[slot, gas]] : [])),
      ),
    };
  }
  const {id, name, gases, plannedDepthM} = request.profile;
  const version = profileVersion(request.profile);
  if (gases.length > 0 && !limitations.gasesLeftOut) {
    return {
      plannedDepthM,
      gases: Object.fromEntries(gases.entries()),
      profile: {id, name, version, values, partial: isPartial(limitations)},
    };
  }
  const partial = isPartial({...limitations, loweredMods: []});
  return setup.plannedDepthM === null
    ? {
        ...setup,
        profile: {
          id,
          name,
          version,
          partial,
          values: pickValues(values, isSettingKey),
        },
      }
    : setup;
};

/** Lays a request over what a computer holds, and checks the result. */
export const planWrite = (
  request: WriteRequest,
  contents: ComputerContents,
): WritePlan => {
  const {model, values: current} = contents.reading;
  const profile = request.kind === 'profile' ? request.profile : null;
  const slotCount = readSlots(current).length;
  const wanted = wantedValues(request, contents);
  // A key outside the catalogue is written only where the diver edited it.
  const values = pickValues(
    wanted,
    key => Object.hasOwn(current, key) && (!profile || isKnownKey(key)),
  );

  const own = profile
    ? checkProfile({...profile, values: completeValues(profile)})
    : [];
  const ownBlocks = [
    ...own.filter(isBlock),
    ...(profile && slotCount > 0
      ? countBlocks(profile.gases, Math.min(slotCount, maxGases))
      : []),
  ];
  const blocks = (
    ownBlocks.length > 0 ? ownBlocks : writeBlocks(model, current, values)
  ).filter(
    // What an undo restores came from the computer, whose ranges may be wider than ours.
    ({code}) => request.kind !== 'undo' || code !== 'settingRange',
  );

  const limitations: PushLimitations = {
    gasesLeftOut: slotCount === 0 && Boolean(profile?.gases.length),
    keysLeftOut: Object.keys(wanted).filter(key => !(key in values)),
    loweredMods:
      blocks.length > 0
        ? []
        : modsToLower(
            current,
            values,
            profile?.gases.length
              ? Object.fromEntries(profile.gases.entries())
              : contents.setup.gases,
          ),
  };
  for (const {gas, toM} of limitations.loweredMods) {
    values[slotKey(gas, 'mod')] = toM;
  }

  const setup = setupAfter(request, contents, values, limitations);
  const merged = {...current, ...values};
  const warnings = computerWarnings(merged, setup);
  const accepted = profile?.accepted ?? [];
  const livedWith = profile?.gases.length
    ? []
    : computerWarnings(current, contents.setup).map(findingKey);
  const written = subjectsOf(
    Object.keys(values).filter(key => !key.endsWith('.mod')),
  );
  const sendsPending = request.kind === 'settings' && !request.edits;

  return {
    write: {
      origin: originOf(request),
      before: current,
      values,
      setup,
      replaces: filterEdits(
        contents.edits,
        subject => !sendsPending && written.has(subject),
      ),
      limitations,
    },
    changes: listChanges(current, merged),
    blocks,
    warnings,
    toConfirm:
      blocks.length > 0
        ? []
        : unaccepted([...own, ...unaccepted(warnings, livedWith)], accepted),
  };
};
