import type {Gas, SettingValues, Waypoint} from '../../models';
import {numberSetting} from '../computer/settingsCatalogue';
import {ceilingOf, noStopMinutes, safetyStop} from './display';
import {exposureOf, heliumShare, inertBar} from './exposure';
import {
  ascentMpm,
  bestGas,
  depthToleranceM,
  loopPpo2,
  modOf,
  setpointAfter,
  simulatedGases,
  simulateDive,
  waypointLimits,
} from './simulation';
import {ambientBar} from './surroundings';
import type {Tissues} from './tissues';

// All these figures are our choice, for a dive to play and never to make.
const descentMpm = 18;
const noStopDive = {deepestM: 40, longestMin: 40, spareMin: 2};
const decoDiveMin = 20;
/** Stops lie further apart where 3 m would need too many waypoints. */
const stopSpacingsM = [3, 6, 9, 15];
/** Gas is taken up as if this much deeper, since a waypoint is rounded when it is typed. */
const marginM = 0.3;
const stepsPerMinute = 6;

type Diver = {minute: number; depthM: number; gas: Gas; tissues: Tissues};

type Plan = {
  values: SettingValues;
  gases: Gas[];
  bottomM: number;
  altitudeM: number;
};

const inertAt = ({gas, tissues}: Diver, depthM: number, plan: Plan): number => {
  const {values, bottomM} = plan;
  const atBottom = setpointAfter('setpointLow', 0, bottomM, values);
  const setpoint = setpointAfter(atBottom, bottomM, depthM, values);
  const leastBar = ambientBar(depthM - marginM, tissues.surroundings);
  const mostBar = ambientBar(depthM + marginM, tissues.surroundings);
  const ppo2 = loopPpo2(gas, leastBar, numberSetting(values, setpoint));
  return inertBar(gas, mostBar, ppo2);
};

/** The diver after a steady move to that depth, or null if it passes the ceiling. */
const move = (
  from: Diver,
  toM: number,
  minutes: number,
  plan: Plan,
): Diver | null => {
  const {gas} = from;
  const tissues = from.tissues.copy();
  const steps = minutes * stepsPerMinute;
  let inert = inertAt(from, from.depthM, plan);
  for (let step = 1; step <= steps; step += 1) {
    const depthM = from.depthM + ((toM - from.depthM) * step) / steps;
    const rise = inertAt(from, depthM, plan) - inert;
    tissues.breathe(60 / stepsPerMinute, inert, rise, heliumShare(gas));
    inert += rise;
    const ceilingM = ceilingOf(tissues, plan.values) ?? 0;
    if (toM < from.depthM && depthM < ceilingM - 1e-6) {
      return null;
    }
  }
  return {minute: from.minute + minutes, depthM: toM, gas, tissues};
};

/** The diver at the end of the bottom time, on the gas that the Simulator will have chosen. */
const descend = (plan: Plan, bottom: Waypoint[]): Diver => {
  const {values, bottomM, altitudeM} = plan;
  const {tSec} = bottom[bottom.length - 1]!;
  const dive = simulateDive(bottom, values, altitudeM);
  const samples = dive.samples.filter(sample => sample[0] <= tSec);
  samples.forEach(sample => (sample[1] += marginM));
  const gfLow = numberSetting(values, 'gfLow');
  const {tissues, gas} = exposureOf({...dive, samples}, {gfLow})!;
  const own = plan.gases[dive.gases.indexOf(gas!)]!;
  return {minute: tSec / 60, depthM: bottomM, gas: own, tissues};
};

/** Stops, deepest first, each with the least minutes to spend there. */
const stopsFor = (start: Diver, spacingM: number, plan: Plan) => {
  const {values, gases, bottomM} = plan;
  const lastStopM = numberSetting(values, 'lastStopM');
  const stops = new Map([[lastStopM, 0]]);
  for (let depthM = 6; depthM < bottomM; depthM += spacingM) {
    stops.set(depthM, 0);
  }
  if (bottomM > safetyStop.afterM && !start.tissues.needsStop()) {
    stops.set(safetyStop.atM, Number(values.safetyStopMin ?? 3));
  }
  for (const gas of start.gas.role === 'diluent' ? [] : gases) {
    if (gas.o2 > start.gas.o2 && modOf(gas) > 0) {
      stops.set(modOf(gas), Math.max(1, stops.get(modOf(gas)) ?? 0));
    }
  }
  return [...stops, [0, 0] as const]
    .filter(([depthM]) => depthM < bottomM)
    .sort((a, b) => b[0] - a[0]);
};

/** Whole minutes, as on a slate. Null when the dive would last too long. */
const ascend = (
  start: Diver,
  spacingM: number,
  plan: Plan,
): Waypoint[] | null => {
  const stops = stopsFor(start, spacingM, plan);
  const waypoints: Waypoint[] = [];
  let diver = start;
  let stayMin = 0;
  let staying = false;
  while (diver.depthM > 0 && diver.minute < waypointLimits.minutes) {
    const from = diver;
    const ahead = stayMin > 0 ? [] : stops.filter(([m]) => m < from.depthM);
    for (const [depthM, leastMin] of ahead) {
      const minutes = Math.ceil((from.depthM - depthM) / ascentMpm);
      // The diver makes for the surface only once no stop remains.
      const moved =
        depthM === 0 && from.tissues.needsStop()
          ? null
          : move(from, depthM, minutes, plan);
      diver = moved ?? diver;
      stayMin = moved ? leastMin : stayMin;
      if (!moved || leastMin > 0) {
        break;
      }
    }
    if (diver === from) {
      diver = move(from, from.depthM, 1, plan)!;
      stayMin -= 1;
      waypoints.length -= Number(staying);
    } else if (diver.gas.role !== 'diluent') {
      diver.gas = bestGas(plan.gases, diver.gas, diver.depthM);
    }
    staying = diver.depthM === from.depthM;
    waypoints.push({tSec: diver.minute * 60, depthM: diver.depthM});
  }
  return diver.minute < waypointLimits.minutes ? waypoints : null;
};

/** Recreational dives stay within their no-stop time. */
const bottomMinutes = (arrived: Diver, plan: Plan): number => {
  const {tissues, gas, depthM, minute} = arrived;
  const noStopMin = Math.min(
    noStopDive.longestMin,
    minute +
      noStopMinutes(tissues, gas, inertAt(arrived, depthM, plan)) -
      noStopDive.spareMin,
  );
  const technical = plan.gases.length > 1 || depthM > noStopDive.deepestM;
  return Math.max(minute + 1, noStopMin, technical ? decoDiveMin : 0);
};

/**
 * A dive to that depth, with an ascent that keeps to the ceiling and switches at
 * each gas's MOD. Where the Simulator's limits demand it, the dive is shortened,
 * and then made shallower.
 */
export const plannedWaypoints = (
  plannedDepthM: number,
  values: SettingValues,
  altitudeM = 0,
): Waypoint[] => {
  const gases = simulatedGases(values);
  // Just below a MOD, rounding would decide which gas is breathed.
  const bottomM = Math.min(
    plannedDepthM,
    waypointLimits.depthM,
    ...gases
      .map(modOf)
      .filter(modM => modM > 0 && modM > plannedDepthM - 2 * depthToleranceM),
  );
  const arrival = {tSec: Math.ceil(bottomM / descentMpm) * 60, depthM: bottomM};
  const plan = {values, bottomM, gases, altitudeM};
  const longestMin = bottomMinutes(descend(plan, [arrival]), plan);
  const shortestMin = arrival.tSec / 60 + 1;
  for (let minutes = longestMin; minutes >= shortestMin; minutes -= 4) {
    const bottom = [arrival, {tSec: minutes * 60, depthM: bottomM}];
    const start = descend(plan, bottom);
    for (const spacingM of stopSpacingsM) {
      const ascent = ascend(start, spacingM, plan);
      if (!ascent) {
        break;
      }
      if (bottom.length + ascent.length <= waypointLimits.count) {
        return [...bottom, ...ascent];
      }
    }
  }
  return plannedWaypoints(Math.floor(bottomM * 0.8), values, altitudeM);
};
