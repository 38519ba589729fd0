import type {
  ExperienceLevel,
  Gas,
  GasRole,
  ProfileContent,
  Units,
} from '../../models';
import {usualDepthM} from '../input/units';
import {withUsualSwitch} from './suggestedMixes';

/** In metres and in feet: the usual limit of each level's training. */
const levelDepths: Record<ExperienceLevel, [metres: number, feet: number]> = {
  beginner: [18, 60],
  intermediate: [30, 100],
  advanced: [40, 130],
  technical: [45, 150],
};

/** The presets that many computers offer, the least cautious first. */
export const gfPresets = [
  {gfLow: 45, gfHigh: 95},
  {gfLow: 40, gfHigh: 85},
  {gfLow: 35, gfHigh: 75},
] as const;

export const starterNames = [
  'air',
  'nitrox',
  'trimix',
  'rebreather',
  'blank',
] as const;
export type StarterName = (typeof starterNames)[number];

/** No starter opens with a red warning, so each has a depth that its gases suit. */
export const starterProfile = (
  name: StarterName,
  level: ExperienceLevel,
  units: Units = 'metric',
): ProfileContent => {
  const depthAt = (each: ExperienceLevel): number =>
    usualDepthM(units, ...levelDepths[each]);
  const recreational = {
    plannedDepthM: Math.min(depthAt(level), depthAt('intermediate')),
    values: {ppo2Max: 1.4},
  };
  const technical = {gfLow: 30, gfHigh: 70, ppo2Max: 1.4, ppo2MaxDeco: 1.6};
  const ean50 = (role: GasRole): Gas =>
    withUsualSwitch({o2: 50, he: 0, role}, units);
  switch (name) {
    case 'blank':
      return {plannedDepthM: depthAt(level), values: {}, gases: []};
    case 'air':
      return {...recreational, gases: [{o2: 21, he: 0, role: 'bottom'}]};
    case 'nitrox':
      return {...recreational, gases: [{o2: 32, he: 0, role: 'bottom'}]};
    case 'trimix':
      return {
        plannedDepthM: usualDepthM(units, 60, 200),
        values: technical,
        gases: [
          {o2: 18, he: 45, role: 'bottom'},
          ean50('deco'),
          {o2: 100, he: 0, role: 'deco'},
        ],
      };
    case 'rebreather':
      return {
        plannedDepthM: depthAt('advanced'),
        values: {...technical, setpointLow: 0.7, setpointHigh: 1.3},
        gases: [
          {o2: 21, he: 35, role: 'diluent'},
          {o2: 21, he: 35, role: 'bailout'},
          ean50('bailout'),
        ],
      };
  }
};
