import type {
  Gas,
  Recording,
  Sample,
  SettingValues,
  Waypoint,
} from '../../models';
import {enabledGases, readSlots} from '../computer/gasTable';
import {numberSetting} from '../computer/settingsCatalogue';
import {air} from '../gases/mixes';
import {roundTo} from '../input/units';
import {
  ambientBar,
  exposureOf,
  heliumShare,
  inertBar,
  type Exposure,
} from './exposure';
import {ascentWindowSec} from './metrics';
import {depthReader, switchEvent} from './samples';
import {pressures} from './tissues';

export const waypointLimits = {count: 30, depthM: 150, minutes: 300} as const;
export const longestNoStopMin = 99;

const safeAscentMpm = 10;
const surfacingMpm = 9;
const highSetpointBelowM = 10;
const cnsAlarmPct = 80;
const safetyStop = {afterM: 10, fromM: 6, toM: 2.5};

/** The waypoints from the surface, and back to it if the last lies deeper. */
const pathOf = (waypoints: Waypoint[]): Sample[] => {
  const path = [{tSec: 0, depthM: 0}, ...waypoints];
  const last = path[path.length - 1]!;
  if (last.depthM > 0) {
    const tSec = last.tSec + Math.ceil((last.depthM * 60) / surfacingMpm);
    path.push({tSec, depthM: 0});
  }
  return path.map(({tSec, depthM}) => [tSec, depthM, null, null]);
};

/**
 * The gas to breathe. Going down, the diver keeps the one they have until its
 * MOD; coming up, they take the richest that the depth allows.
 */
const gasFor = (
  gases: Gas[],
  current: number,
  depthM: number,
  ascending: boolean,
): number => {
  const modOf = (gas: Gas): number => gas.modLimitM ?? 0;
  const now = gases[current]!;
  if (!ascending && depthM <= modOf(now)) {
    return current;
  }
  const choices = gases.filter(gas => gas.role !== 'diluent');
  const usable = choices.filter(gas => depthM <= modOf(gas));
  const best =
    usable.sort((a, b) => b.o2 - a.o2)[0] ??
    choices.sort((a, b) => modOf(b) - modOf(a))[0];
  return best && best.o2 !== now.o2 ? gases.indexOf(best) : current;
};

const loopPpo2 = (gas: Gas, depthM: number, values: SettingValues): number => {
  const bar = ambientBar(depthM);
  const setpoint = numberSetting(
    values,
    depthM > highSetpointBelowM ? 'setpointHigh' : 'setpointLow',
  );
  const held = Math.min(setpoint, bar - pressures.vapourBar);
  return roundTo(Math.max(held, (bar * gas.o2) / 100), 2);
};

/** What a computer with these settings would log. One with no gas table assumes air. */
export const simulateDive = (
  waypoints: Waypoint[],
  values: SettingValues,
): Required<Recording> => {
  const table = enabledGases(readSlots(values));
  const gases: Gas[] = table.length > 0 ? table : [{...air, role: 'bottom'}];
  const onLoop = values.diveMode === 'ccr';
  const path = pathOf(waypoints);
  const depthAt = depthReader(path);
  const intervalSec = numberSetting(values, 'sampleIntervalSec');
  const ticks = Array.from(
    {length: Math.ceil(path[path.length - 1]![0] / intervalSec)},
    (_, tick) => tick * intervalSec,
  );
  const times = [...new Set([...ticks, ...path.map(point => point[0])])];
  const deepest = path.reduce((a, b) => (b[1] >= a[1] ? b : a));
  let gas = 0;
  const samples = times
    .sort((a, b) => a - b)
    .map((tSec): Sample => {
      const depthM = roundTo(depthAt(tSec), 4);
      if (onLoop) {
        return [tSec, depthM, null, loopPpo2(gases[0]!, depthM, values)];
      }
      const before = gas;
      gas = gasFor(gases, gas, depthM, tSec > deepest[0]);
      return gas === before
        ? [tSec, depthM, null, null]
        : [tSec, depthM, null, null, switchEvent(gas)];
    });
  return {samples, gases, gfHigh: numberSetting(values, 'gfHigh')};
};

export type Alarm =
  | 'depth'
  | 'time'
  | 'mod'
  | 'ppo2High'
  | 'ppo2Low'
  | 'ascent'
  | 'ceiling'
  | 'cns';

export type Display = {
  depthM: number;
  gas: Gas;
  ppo2: number;
  cnsPct: number;
  /** Both are null in gauge mode; otherwise one of them is. */
  noStopMin: number | null;
  ceilingM: number | null;
  safetyStopSec: number;
  alarms: Alarm[];
};

const noStopMinutes = (
  {tissues, gas}: Exposure,
  [, depthM, , ppo2]: Sample,
): number => {
  const ahead = tissues.copy();
  const inert = inertBar(gas, ambientBar(depthM), ppo2);
  for (let minutes = 0; minutes < longestNoStopMin; minutes += 1) {
    ahead.breathe(60, inert, 0, heliumShare(gas));
    if (ahead.needsStop()) {
      return minutes;
    }
  }
  return longestNoStopMin;
};

/** What is left of the safety stop, which begins anew after each descent. */
const safetyStopLeft = (samples: Sample[], values: SettingValues): number =>
  samples.reduce((leftSec, [tSec, depthM], i) => {
    if (depthM > safetyStop.afterM) {
      return Number(values.safetyStopMin ?? 0) * 60;
    }
    return depthM <= safetyStop.fromM && depthM >= safetyStop.toM
      ? Math.max(0, leftSec - (tSec - (samples[i - 1]?.[0] ?? 0)))
      : leftSec;
  }, 0);

/** What the computer shows so many seconds into the dive. */
export const displayAt = (
  dive: Required<Recording>,
  values: SettingValues,
  tSec: number,
): Display => {
  const depthAt = depthReader(dive.samples);
  const earlierM = depthAt(tSec - ascentWindowSec);
  const depthM = depthAt(tSec);
  const logged = dive.samples.filter(sample => sample[0] <= tSec);
  const now: Sample = [tSec, depthM, null, logged[logged.length - 1]![3]];
  const samples = [...logged, now];
  const exposure = exposureOf({...dive, samples})!;
  const {ppo2, cnsPct, tissues} = exposure;
  const gas = exposure.gas!;
  const computes = values.diveMode !== 'gauge';
  const ceilingM = computes && tissues.needsStop() ? tissues.ceilingM() : null;
  const setting = numberSetting.bind(null, values);
  const ppo2Limit =
    gas.role === 'bottom' ||
    gas.role === 'diluent' ||
    !('ppo2MaxDeco' in values)
      ? setting('ppo2Max')
      : setting('ppo2MaxDeco');
  const sounding: Record<Alarm, boolean> = {
    ceiling: ceilingM !== null && depthM < ceilingM,
    // To the tenth, or oxygen at its customary 6 m would sound the alarm.
    ppo2High: roundTo(ppo2, 1) > roundTo(ppo2Limit, 1),
    ppo2Low: ppo2 < setting('ppo2Min'),
    mod: values.modAlarmOn === true && depthM > (gas.modLimitM ?? Infinity),
    ascent:
      roundTo(((earlierM - depthM) * 60) / ascentWindowSec, 1) > safeAscentMpm,
    cns: cnsPct >= cnsAlarmPct,
    depth: values.depthAlarmOn === true && depthM >= setting('depthAlarmM'),
    time: values.timeAlarmOn === true && tSec >= setting('timeAlarmMin') * 60,
  };
  const atStopDepth = depthM <= safetyStop.fromM && ceilingM === null;
  return {
    depthM,
    gas,
    ppo2,
    cnsPct,
    ceilingM,
    noStopMin:
      computes && ceilingM === null ? noStopMinutes(exposure, now) : null,
    safetyStopSec: atStopDepth ? safetyStopLeft(samples, values) : 0,
    alarms: (Object.keys(sounding) as Alarm[]).filter(alarm => sounding[alarm]),
  };
};
