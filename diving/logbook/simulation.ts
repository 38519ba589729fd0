import {
  waterTypes,
  type Gas,
  type Recording,
  type Sample,
  type SettingValues,
  type Waypoint,
} from '../../models';
import {enabledGases, readSlots} from '../computer/gasTable';
import {numberSetting} from '../computer/settingsCatalogue';
import {surfaceBarAt} from '../gases/gasFigures';
import {air} from '../gases/mixes';
import {roundTo} from '../input/units';
import {mainGas} from './exposure';
import {depthReader, switchEvent} from './samples';
import {ambientBar, seaLevelBar, surroundingsOf} from './surroundings';
import {vapourBar} from './tissues';

// The Simulator's limits and habits are all our choice.
export const waypointLimits = {count: 30, depthM: 150, minutes: 300} as const;
export const ascentMpm = 9;
/** So that the customary 20 ft, which is 6.1 m, counts as 6 m. */
export const depthToleranceM = 0.2;

/** The waypoints from the surface, and back to it if the last lies deeper. */
const pathOf = (waypoints: Waypoint[]): Sample[] => {
  const path = [{tSec: 0, depthM: 0}, ...waypoints];
  const last = path[path.length - 1]!;
  if (last.depthM > 0) {
    const tSec = last.tSec + Math.ceil((last.depthM * 60) / ascentMpm);
    path.push({tSec, depthM: 0});
  }
  return path.map(({tSec, depthM}) => [tSec, depthM, null, null]);
};

/**
 * The gases that the mode can breathe, the starting gas first. A loop with no
 * diluent takes the main gas as one, and a computer with no table assumes air.
 */
export const simulatedGases = (values: SettingValues): Gas[] => {
  const listed = enabledGases(readSlots(values));
  const table: Gas[] = listed.length > 0 ? listed : [{...air, role: 'bottom'}];
  const open = table.filter(gas => gas.role !== 'diluent');
  if (values.diveMode !== 'ccr') {
    return open.length > 0
      ? open
      : table.map(gas => ({...gas, role: 'bottom'}));
  }
  const diluent = table.find(gas => gas.role === 'diluent') ?? mainGas(table)!;
  return [
    {...diluent, role: 'diluent'},
    ...table.filter(gas => gas !== diluent),
  ];
};

export const modOf = (gas: Gas): number => gas.modLimitM ?? Infinity;

export const isBelowMod = (gas: Gas, depthM: number): boolean =>
  depthM > modOf(gas) + depthToleranceM;

/** The richest gas that the depth allows, or else the one that goes deepest. */
export const bestGas = (gases: Gas[], current: Gas, depthM: number): Gas => {
  const choices = [current, ...gases];
  const usable = choices.filter(gas => !isBelowMod(gas, depthM));
  return usable.length > 0
    ? usable.reduce((a, b) => (b.o2 > a.o2 ? b : a))
    : choices.reduce((a, b) => (modOf(b) > modOf(a) ? b : a));
};

export type Setpoint = 'setpointLow' | 'setpointHigh';

/** The loop's setpoint after a move. A switch depth of 0 means by hand, and is never crossed. */
export const setpointAfter = (
  before: Setpoint,
  fromM: number,
  toM: number,
  values: SettingValues,
): Setpoint => {
  const upM = numberSetting(values, 'setpointUpM') - depthToleranceM;
  const downM = numberSetting(values, 'setpointDownM') - depthToleranceM;
  if (fromM < upM && toM >= upM) {
    return 'setpointHigh';
  }
  return fromM >= downM && toM < downM ? 'setpointLow' : before;
};

/** A loop holds no less oxygen than its diluent, and no more than pure oxygen. */
export const loopPpo2 = (
  diluent: Gas,
  bar: number,
  setpointBar: number,
): number => {
  const reached = Math.min(setpointBar, bar - vapourBar);
  return roundTo(Math.max(reached, (bar * diluent.o2) / 100), 2);
};

export type SimulatedDive = Recording & {gases: Gas[]; gfHigh: number};

/**
 * What a computer with these settings would log. Going down, the diver keeps a
 * gas until its MOD; coming up, they take the richest that the depth allows.
 */
export const simulateDive = (
  waypoints: Waypoint[],
  values: SettingValues,
  altitudeM = 0,
): SimulatedDive => {
  const surfaceBar = roundTo(seaLevelBar * surfaceBarAt(altitudeM), 5);
  const waterType = waterTypes.find(type => type === values.waterType);
  const surroundings = surroundingsOf({surfaceBar, waterType});
  const gases = simulatedGases(values);
  const path = pathOf(waypoints);
  const depthAt = depthReader(path);
  const intervalSec = numberSetting(values, 'sampleIntervalSec');
  const ticks = Array.from(
    {length: Math.ceil(path[path.length - 1]![0] / intervalSec)},
    (_, tick) => tick * intervalSec,
  );
  const corners = new Set(path.map(point => point[0]));
  const times = [...new Set([...ticks, ...corners])].sort((a, b) => a - b);
  const depths = times.map(tSec => roundTo(depthAt(tSec), 4));
  const [turnSec] = path.reduce((a, b) => (b[1] >= a[1] ? b : a));

  let gas = gases[0]!;
  let setpoint: Setpoint = 'setpointLow';
  const samples = times.map((tSec, i): Sample => {
    const depthM = depths[i]!;
    if (gas.role === 'diluent') {
      setpoint = setpointAfter(setpoint, depths[i - 1] ?? 0, depthM, values);
      const bar = ambientBar(depthM, surroundings);
      const ppo2 = loopPpo2(gas, bar, numberSetting(values, setpoint));
      return [tSec, depthM, null, ppo2];
    }
    // A gas is breathed until the next sample, so it must last that far.
    const neededM = Math.max(depthM, depths[i + 1] ?? 0);
    const before = gas;
    if (isBelowMod(gas, neededM)) {
      gas = bestGas(gases, gas, neededM);
    } else if (tSec > turnSec) {
      // The tolerance is for a stop at a switch depth, not for the way up to it.
      const reached = gases.filter(
        each => corners.has(tSec) || neededM <= modOf(each),
      );
      gas = bestGas(reached, gas, neededM);
    }
    // With no switch at all, the logbook would take the main gas for the start.
    return gas !== before || (i === 0 && gas !== mainGas(gases))
      ? [tSec, depthM, null, null, switchEvent(gases.indexOf(gas))]
      : [tSec, depthM, null, null];
  });
  const gfHigh = numberSetting(values, 'gfHigh');
  return {samples, gases, gfHigh, surfaceBar, waterType};
};
