import type {
  Change,
  DeviceModel,
  Finding,
  PushableProfile,
  PushLimitations,
  SettingValues,
  Setup,
  WriteIntent,
} from '../../models';
import {
  checkProfile,
  findingKey,
  gasBlocks,
  isBlock,
  unaccepted,
} from '../gases/checkProfile';
import {gasBand} from '../gases/gasFigures';
import {mixOf} from '../gases/gasWarnings';
import {completeValues, profileVersion} from '../gases/profileContent';
import {listChanges} from './changes';
import {computerWarnings, writeBlocks} from './checkComputer';
import {
  enabledGases,
  gasOfSlot,
  isGasKey,
  readSlots,
  slotKey,
  slotsFor,
  tableValues,
} from './gasTable';
import {pickValues} from './settingsCatalogue';

export type WriteRequest =
  | {kind: 'profile'; profile: PushableProfile}
  | {kind: 'settings'; edits: SettingValues}
  | {kind: 'undo'; setup: Setup};

export type WritePlan = {
  intent: WriteIntent;
  changes: Change[];
  blocks: Finding[];
  /** For the computer as it will be. Empty when anything blocks. */
  warnings: Finding[];
  /** Red warnings that the diver has not yet accepted or lived with. */
  toConfirm: Finding[];
  /** Null when the rules that need a depth were skipped. */
  checkedAtM: number | null;
};

const wantedValues = (
  request: WriteRequest,
  held: SettingValues,
): SettingValues => {
  if (request.kind === 'profile') {
    const {gases} = request.profile;
    const values = completeValues(request.profile);
    const slotCount = readSlots(held).length;
    return gases.length > 0 && slotCount > 0
      ? {...values, ...tableValues(slotsFor(gases, values, slotCount))}
      : values;
  }
  const edits =
    request.kind === 'settings'
      ? request.edits
      : pickValues(request.setup.values, (key, value) => held[key] !== value);
  return Object.keys(edits).some(isGasKey)
    ? {...pickValues(held, isGasKey), ...edits}
    : edits;
};

/** MODs that lie deeper than the computer's own limits will allow after the write. */
const modsToLower = (
  held: SettingValues,
  written: SettingValues,
): PushLimitations['loweredMods'] => {
  const merged = {...held, ...written};
  const lowersLimit = ['ppo2Max', 'ppo2MaxDeco'].some(
    key => Number(merged[key]) < Number(held[key]),
  );
  if (!lowersLimit && !Object.keys(written).some(isGasKey)) {
    return [];
  }
  const slots = readSlots(merged);
  const gases = enabledGases(slots);
  return slots.flatMap((slot, gas) => {
    const toM = gasBand(gasOfSlot(slot), gases, merged).fullModM;
    return slot.enabled && toM < slot.mod
      ? {gas, mix: mixOf(slot), fromM: slot.mod, toM}
      : [];
  });
};

export const isPartial = ({
  gasesLeftOut,
  keysLeftOut,
  loweredMods,
}: PushLimitations): boolean =>
  gasesLeftOut || keysLeftOut.length + loweredMods.length > 0;

const setupAfter = (
  request: WriteRequest,
  before: Setup,
  values: SettingValues,
  shortfall: PushLimitations,
): Setup => {
  if (request.kind !== 'profile') {
    return {...(request.kind === 'undo' ? request.setup : before), values};
  }
  const {profile} = request;

  return {
    values,
    plannedDepthM: profile.plannedDepthM,
    held: {
      profileId: profile.id,
      name: profile.name,
      version: profileVersion(profile),
      values,
      // Without gases, the MODs that were lowered are the computer's own.
      partial:
        profile.gases.length > 0
          ? isPartial(shortfall)
          : shortfall.keysLeftOut.length > 0,
      verifiedAt: '',
    },
  };
};

const profileFindings = (
  profile: PushableProfile,
  slotCount: number,
): Finding[] => {
  const own = checkProfile({...profile, values: completeValues(profile)});
  return own.some(isBlock) || slotCount === 0
    ? own
    : [...own, ...gasBlocks(profile.gases, slotCount)];
};

/** Merges a request over what a computer holds, and checks the result. */
export const planWrite = (
  request: WriteRequest,
  model: DeviceModel,
  before: Setup,
): WritePlan => {
  const held = before.values;
  const profile = request.kind === 'profile' ? request.profile : null;
  const slotCount = readSlots(held).length;
  const wanted = wantedValues(request, held);
  const supported = new Set(Object.keys(held));
  const values = pickValues(wanted, key => supported.has(key));

  const own = profile ? profileFindings(profile, slotCount) : [];
  const blocks = own.some(isBlock)
    ? own.filter(isBlock)
    : writeBlocks(model, held, values);
  const shortfall: PushLimitations = {
    gasesLeftOut: slotCount === 0 && Boolean(profile?.gases.length),
    keysLeftOut: Object.keys(wanted).filter(key => !supported.has(key)),
    loweredMods: blocks.length > 0 ? [] : modsToLower(held, values),
  };
  for (const {gas, toM} of shortfall.loweredMods) {
    values[slotKey(gas, 'mod')] = toM;
  }

  const checkedAtM = (profile ?? before).plannedDepthM;
  const warnings =
    blocks.length > 0 ? [] : computerWarnings({...held, ...values}, checkedAtM);
  const known =
    profile?.accepted ?? computerWarnings(held, checkedAtM).map(findingKey);
  return {
    intent: {
      kind: request.kind,
      before,
      sent: setupAfter(request, before, values, shortfall),
      edits: request.kind === 'settings' ? request.edits : {},
      shortfall,
    },
    changes: listChanges(held, {...held, ...values}),
    blocks,
    warnings,
    toConfirm:
      blocks.length > 0 ? [] : unaccepted([...own, ...warnings], known),
    checkedAtM,
  };
};
