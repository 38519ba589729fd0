import type {Gas, Sample, SettingValues} from '../../models';
import {numberSetting} from '../computer/settingsCatalogue';
import {roundTo} from '../input/units';
import {exposureOf, heliumShare, inertBar} from './exposure';
import {ascentWindowSec, metricLimits} from './metrics';
import {depthReader} from './samples';
import {depthToleranceM, isBelowMod, type SimulatedDive} from './simulation';
import {ambientBar, surroundingsOf} from './surroundings';
import type {Tissues} from './tissues';

// These limits are our choice, after those of common computers.
export const longestNoStopMin = 99;
export const safetyStop = {afterM: 10, fromM: 6, atM: 5, toM: 2.5} as const;
const cnsAlarmPct = 80;
/** Or oxygen at its customary 6 m would sound the alarm. */
const ppo2ToleranceBar = 0.05;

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

/** Null with no stop to make. It is never shallower than the last stop. */
export const ceilingOf = (
  tissues: Tissues,
  values: SettingValues,
): number | null =>
  tissues.needsStop()
    ? Math.max(
        numberSetting(values, 'lastStopM'),
        tissues.ceilingM(numberSetting(values, 'gfLow') / 100),
      )
    : null;

export const noStopMinutes = (
  tissues: Tissues,
  gas: Gas,
  inert: number,
): number => {
  const ahead = tissues.copy();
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
    return depthM <= safetyStop.fromM + depthToleranceM &&
      depthM >= safetyStop.toM
      ? Math.max(0, leftSec - (tSec - (samples[i - 1]?.[0] ?? 0)))
      : leftSec;
  }, 0);

/** What the computer shows so many seconds into the dive. */
export const displayAt = (
  dive: SimulatedDive,
  values: SettingValues,
  tSec: number,
): Display => {
  const setting = numberSetting.bind(null, values);
  const depthAt = depthReader(dive.samples);
  const earlierM = depthAt(tSec - ascentWindowSec);
  const depthM = depthAt(tSec);
  const logged = dive.samples.filter(sample => sample[0] <= tSec);
  const now: Sample = [tSec, depthM, null, logged[logged.length - 1]![3]];
  const samples = [...logged, now];
  const exposure = exposureOf({...dive, samples}, {gfLow: setting('gfLow')})!;
  const {ppo2, cnsPct, tissues} = exposure;
  const gas = exposure.gas!;
  const computes = values.diveMode !== 'gauge';
  const ceilingM = computes ? ceilingOf(tissues, values) : null;
  const ppo2Limit =
    gas.role === 'bottom' ||
    gas.role === 'diluent' ||
    !('ppo2MaxDeco' in values)
      ? setting('ppo2Max')
      : setting('ppo2MaxDeco');
  const risingMpm = ((earlierM - depthM) * 60) / ascentWindowSec;
  const sounding: Record<Alarm, boolean> = {
    ceiling: ceilingM !== null && depthM < ceilingM - depthToleranceM,
    ppo2High: ppo2 > ppo2Limit + ppo2ToleranceBar,
    ppo2Low: ppo2 < setting('ppo2Min'),
    mod: values.modAlarmOn === true && isBelowMod(gas, depthM),
    ascent: roundTo(risingMpm, 1) > metricLimits.maxAscentMpm,
    cns: cnsPct >= cnsAlarmPct,
    depth: values.depthAlarmOn === true && depthM >= setting('depthAlarmM'),
    time: values.timeAlarmOn === true && tSec >= setting('timeAlarmMin') * 60,
  };
  const atStopDepth = depthM <= safetyStop.fromM && ceilingM === null;
  const inert = inertBar(gas, ambientBar(depthM, surroundingsOf(dive)), ppo2);
  return {
    depthM,
    gas,
    ppo2,
    cnsPct,
    ceilingM,
    noStopMin:
      computes && ceilingM === null ? noStopMinutes(tissues, gas, inert) : null,
    safetyStopSec: atStopDepth ? safetyStopLeft(samples, values) : 0,
    alarms: (Object.keys(sounding) as Alarm[]).filter(alarm => sounding[alarm]),
  };
};
