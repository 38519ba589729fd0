import type {ExperienceLevel, ProfileContent} from '../../models';

export const startingDepthM: Record<ExperienceLevel, number> = {
  beginner: 18,
  intermediate: 30,
  advanced: 40,
  technical: 45,
};

export const starterNames = [
  'blank',
  'air',
  'nitrox',
  'trimix',
  'rebreather',
] as const;
export type StarterName = (typeof starterNames)[number];

/** No starter opens with a red warning, so each has a depth that its gases suit. */
export const starterProfile = (
  name: StarterName,
  level: ExperienceLevel,
): ProfileContent => {
  const plannedDepthM = startingDepthM[level];
  const recreational = {
    plannedDepthM: Math.min(plannedDepthM, 30),
    values: {ppo2Max: 1.4},
  };
  const technical = {gfLow: 30, gfHigh: 70, ppo2Max: 1.4, ppo2MaxDeco: 1.6};
  switch (name) {
    case 'blank':
      return {plannedDepthM, values: {}, gases: []};
    case 'air':
      return {...recreational, gases: [{o2: 21, he: 0, role: 'bottom'}]};
    case 'nitrox':
      return {...recreational, gases: [{o2: 32, he: 0, role: 'bottom'}]};
    case 'trimix':
      return {
        plannedDepthM: 60,
        values: technical,
        gases: [
          {o2: 18, he: 45, role: 'bottom'},
          {o2: 50, he: 0, role: 'deco'},
          {o2: 100, he: 0, role: 'deco'},
        ],
      };
    case 'rebreather':
      return {
        plannedDepthM: 40,
        values: {...technical, setpointLow: 0.7, setpointHigh: 1.3},
        gases: [
          {o2: 21, he: 35, role: 'diluent'},
          {o2: 21, he: 35, role: 'bailout'},
          {o2: 50, he: 0, role: 'bailout'},
        ],
      };
  }
};
