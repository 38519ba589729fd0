// A fill is what is in the cylinders for the next dive, and which of them are carried.

import moment from 'moment';
import type {
  ComputerContents,
  Edits,
  Gas,
  LogPosition,
  ProfileContent,
  Reading,
} from '../../models';
import {isSameBlend} from '../gases/analysis';
import {sameMix} from '../gases/mixes';
import {noEdits, stillPending} from './edits';
import {slotGases, slotKey} from './gasTable';

export type FillGas = {
  gas: Gas;
  carried: boolean;
  /** `now` for an analysis that was just typed. */
  analysedAt: string | null;
  /** The diver has given up her own MOD for it. */
  modCleared?: boolean;
};

export type Fill = {
  /** By slot. Null where the sheet lists none. */
  gases: (FillGas | null)[];
  plannedDepthM: number | null;
  altitudeM?: number;
};

const hasDivedSince = (position: LogPosition, reading: Reading): boolean =>
  position.newestDiveIndex !== reading.newestDiveIndex;

const isToday = (time: string | null | undefined): boolean =>
  moment(time ?? null).isSame(moment(), 'day');

export type Analysis = {
  o2: number;
  /** The time where that is known, or else the day. */
  at: string | undefined;
  /** Why the cylinder may hold something else by now. */
  old: 'earlierDay' | 'dived' | null;
};

export const analysisOf = (
  {setup, reading}: ComputerContents,
  slot: number,
  {analysedO2: o2, analysedOn}: Gas,
): Analysis | null => {
  if (o2 === undefined) {
    return null;
  }
  const position = setup.analysed[slot];
  const at = position?.at ?? analysedOn;
  if (!isToday(at)) {
    return {o2, at, old: 'earlierDay'};
  }
  return {
    o2,
    at,
    old: position && hasDivedSince(position, reading) ? 'dived' : null,
  };
};

/** The app worked these MODs out, so a shallow one is no choice of the diver's. */
const derivedModSources = ['profile', 'fill', 'settings'];

/** Each slot's gas, with a MOD of its own only where the diver set one. */
export const gasesWithOwnMods = ({
  reading: {values},
  setup,
  chosen,
}: ComputerContents): (Gas | null)[] =>
  slotGases(values, setup.gases).map((gas, slot) => {
    const key = slotKey(slot, 'mod');
    const choice = chosen[key];
    const derived =
      choice &&
      choice.value === values[key] &&
      derivedModSources.includes(choice.source);
    return gas && derived
      ? {...gas, modLimitM: setup.gases[slot]?.modLimitM}
      : gas;
  });

/** Air to EAN36 is a new fill of the same cylinder; EAN50 to EAN80 is another gas. The figure is our choice. */
const refillO2Range = 15;

/** The gas with the shallower of the sheet's own MOD and this computer's. */
const withOwnMod = ({gas, modCleared}: FillGas, held: Gas | null): Gas => {
  const refilled =
    held?.role === gas.role && Math.abs(held.o2 - gas.o2) <= refillO2Range;
  const modLimitM = Math.min(
    gas.modLimitM ?? Infinity,
    (refilled ? held.modLimitM : null) ?? Infinity,
  );
  return {
    ...gas,
    modLimitM: modCleared || modLimitM === Infinity ? undefined : modLimitM,
  };
};

/** A fill as an edit of one computer's gases: those that were analysed, and those that it holds otherwise. */
export const fillEdits = (fill: Fill, contents: ComputerContents): Edits => {
  const wanted = gasesWithOwnMods(contents).map((held, slot) => {
    const listed = fill.gases[slot];
    return listed?.carried ? withOwnMod(listed, held) : null;
  });
  const {values} = contents.reading;
  const held = slotGases(values, contents.setup.gases);
  const differing = stillPending(
    {...noEdits, gases: Object.fromEntries(wanted.entries())},
    values,
  ).gases;
  return {
    ...noEdits,
    gases: Object.fromEntries(
      [...wanted.entries()].filter(
        ([slot, gas]) =>
          slot in differing ||
          fill.gases[slot]?.analysedAt === 'now' ||
          gas?.analysedO2 !== held[slot]?.analysedO2,
      ),
    ),
  };
};

const sameGases = (a: Gas[], b: Gas[], same: typeof sameMix): boolean =>
  a.length === b.length &&
  a.every((gas, slot) => gas.role === b[slot]?.role && same(gas, b[slot]));

/** The profile's gases as they were filled, if the computer holds a fill of them that is not yet old. Null is left behind. */
export const freshFillOf = (
  {gases}: ProfileContent,
  {setup, reading}: ComputerContents,
): (Gas | null)[] | null => {
  const {filled, profile} = setup;
  const filledGases = Object.values(setup.gases);
  return filled &&
    isToday(filled.at) &&
    !hasDivedSince(filled, reading) &&
    (sameGases(gases, profile?.gases ?? [], sameMix) ||
      sameGases(gases, filledGases, isSameBlend))
    ? gases.map(({modLimitM}, slot) => {
        const gas = setup.gases[slot];
        return gas && reading.values[slotKey(slot, 'enabled')]
          ? {...gas, modLimitM}
          : null;
      })
    : null;
};
