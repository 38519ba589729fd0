import {roundTo, simulateDive, slotsFor, tableValues} from '../diving';
import type {Gas, Sample} from '../models';
import type {VirtualState} from './computer';
import {virtualModels, type VirtualModelName} from './models';

type Outline = {
  start: string;
  gases: Gas[];
  /** At the surface, and at 40 m. */
  waterC: [number, number];
  /** Minutes and metres, in turn. */
  route: string;
};

const reef: Outline = {
  start: '2026-05-23T09:30:00',
  gases: [{o2: 21, he: 0, role: 'bottom'}],
  waterC: [26, 21],
  route: '2 12, 5 18, 14 17, 22 13, 31 11, 38 8, 41 5, 45 5, 47 0',
};
const wall: Outline = {
  start: '2026-05-23T13:10:00',
  gases: [{o2: 32, he: 0, role: 'bottom'}],
  waterC: [27, 21],
  route: '3 27, 11 28, 17 21, 27 16, 36 11, 45 9, 48 5, 52 5, 54 0',
};
const wreck: Outline = {
  start: '2026-08-15T10:05:00',
  gases: [
    {o2: 21, he: 35, role: 'bottom'},
    {o2: 50, he: 0, role: 'deco'},
  ],
  waterC: [19, 10],
  route:
    '3 42, 12 44, 22 40, 25 20, 27 20, 28 15, 30 12, 31 9, 35 9, 36 6, 51 6, 53 3, 57 3, 59 0',
};
const quarry: Outline = {
  start: '2026-09-12T11:20:00',
  gases: [{o2: 21, he: 0, role: 'diluent'}],
  waterC: [17, 6],
  route: '4 31, 20 33, 32 24, 44 18, 56 12, 62 6, 74 6, 78 0',
};

const logs: Record<VirtualModelName, Outline[]> = {
  handset: [reef, wall, wreck],
  hud: [{...wall, start: '2026-05-23T13:10:20'}],
  rebreather: [quarry, {...quarry, start: '2026-10-03T10:40:00'}],
  olderHandset: [{...reef, start: '2025-07-19T15:00:00'}],
};

/** Adds what a plan lacks: a diver who never holds a depth exactly, and the water's warmth. */
const lifelike = (sample: Sample, {waterC: [top, deep]}: Outline): Sample => {
  const [tSec, plannedM, , ...rest] = sample;
  const drift = Math.sin(tSec / 47) + 0.6 * Math.sin(tSec / 19 + 1);
  const depthM = plannedM + drift * Math.min(0.3, plannedM / 40);
  const tempC = top + (deep - top) * Math.min(1, depthM / 40);
  return [tSec, roundTo(depthM, 2), roundTo(tempC, 1), ...rest];
};

/** The log that each of the demo's computers starts with. */
export const sampleDives = (name: VirtualModelName): VirtualState['dives'] =>
  logs[name].map((outline, index) => {
    const {factoryValues} = virtualModels[name];
    const waypoints = outline.route.split(', ').map(pair => {
      const [minutes = 0, depthM = 0] = pair.split(' ').map(Number);
      return {tSec: minutes * 60, depthM};
    });
    const {samples, gfHigh} = simulateDive(waypoints, {
      ...factoryValues,
      ...tableValues(slotsFor(outline.gases, factoryValues)),
    });
    return {
      index,
      start: outline.start,
      gases: outline.gases,
      gfHigh,
      samples: samples.map(sample => lifelike(sample, outline)),
    };
  });
