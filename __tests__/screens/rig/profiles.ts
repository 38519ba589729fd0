const technical = {gfLow: 30, gfHigh: 70, ppo2Max: 1.4, ppo2MaxDeco: 1.6};
const bottom = (o2, he = 0) => ({o2, he, role: 'bottom'});

/** The profiles that the diver has saved before a run. */
export const savedProfiles = units => {
  const depthM = (metres, feet) =>
    units === 'metric' ? metres : Number((feet * 0.3048).toFixed(6));
  const ean50 = role => ({o2: 50, he: 0, role, modLimitM: depthM(21, 70)});
  return [
    {
      name: 'Reef',
      plannedDepthM: depthM(30, 100),
      values: {ppo2Max: 1.4},
      gases: [bottom(32)],
    },
    {
      // The older handset refuses a GF high under 45.
      name: 'Cautious',
      plannedDepthM: depthM(18, 60),
      values: {gfLow: 30, gfHigh: 40, ppo2Max: 1.3},
      gases: [{...bottom(29), modLimitM: depthM(30, 100)}],
    },
    {
      name: 'Wreck',
      plannedDepthM: depthM(60, 200),
      values: technical,
      gases: [bottom(18, 45), ean50('deco'), {o2: 100, he: 0, role: 'deco'}],
    },
    {
      name: 'Loop',
      plannedDepthM: depthM(40, 130),
      values: {...technical, setpointLow: 0.7, setpointHigh: 1.2},
      gases: [
        {o2: 21, he: 35, role: 'diluent'},
        {o2: 21, he: 35, role: 'bailout'},
        ean50('bailout'),
      ],
    },
    {
      name: 'Lake',
      plannedDepthM: depthM(18, 60),
      values: {gfLow: 45, gfHigh: 95, waterType: 'fresh', depthAlarmOn: true},
      gases: [],
    },
  ];
};
