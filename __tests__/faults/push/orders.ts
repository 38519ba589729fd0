// What each order must leave on a computer, worked out apart from the app's code.

const gas = (o2, he, role) => ({o2, he, role});

export const profiles = {
  five: {
    name: 'five',
    plannedDepthM: 60,
    values: {ppo2Max: 1.4, ppo2MaxDeco: 1.6, gfHigh: 80},
    gases: [
      gas(18, 45, 'bottom'),
      gas(35, 25, 'deco'),
      gas(50, 0, 'deco'),
      gas(80, 0, 'deco'),
      gas(100, 0, 'deco'),
    ],
  },
  two: {
    name: 'two',
    plannedDepthM: 30,
    values: {ppo2Max: 1.3, gfLow: 45, gfHigh: 95, brightness: 'high'},
    gases: [gas(32, 0, 'bottom'), gas(50, 0, 'deco')],
  },
  loop: {
    name: 'loop',
    plannedDepthM: 40,
    values: {ppo2Max: 1.4, setpointHigh: 1.2, depthAlarmOn: true},
    gases: [gas(21, 35, 'diluent'), gas(28, 20, 'bailout')],
  },
  timid: {
    name: 'timid',
    plannedDepthM: 18,
    values: {gfLow: 20, gfHigh: 40, brightness: 'low'},
    gases: [],
  },
};

export const edits = {gfLow: 55, brightness: 'low'};

const outcomes = {
  five: {
    settings: {...profiles.five.values, diveMode: 'oc'},
    gases: [
      '18/45 bottom 67',
      '35/25 deco 35',
      '50/0 deco 22',
      '80/0 deco 10',
      '100/0 deco 6',
    ],
    gasesWithoutDecoLimit: [
      '18/45 bottom 67',
      '35/25 deco 30',
      '50/0 deco 18',
      '80/0 deco 7',
      '100/0 deco 4',
    ],
  },
  two: {
    settings: {...profiles.two.values, diveMode: 'oc'},
    gases: ['32/0 bottom 30', '50/0 deco 16'],
  },
  loop: {
    settings: {...profiles.loop.values, diveMode: 'ccr'},
    gases: ['21/35 diluent 56', '28/20 bailout 40'],
  },
  timid: {settings: profiles.timid.values},
  settings: {settings: edits},
};

const slots = [1, 2, 3, 4, 5];

/** The gases that are switched on, as "18/45 bottom 67". */
export const gasesIn = values =>
  slots
    .filter(slot => values[`gas${slot}.enabled`])
    .map(slot =>
      ['o2', 'he', 'role', 'mod'].map(name => values[`gas${slot}.${name}`]),
    )
    .map(([o2, he, role, mod]) => `${o2}/${he} ${role} ${mod}`);

/** Whether a computer that holds `values` holds all that it can take of the order. */
export const holds = (values, order) => {
  const {settings, gases, gasesWithoutDecoLimit = gases} = outcomes[order];
  const wanted = 'ppo2MaxDeco' in values ? gases : gasesWithoutDecoLimit;
  return (
    Object.entries(settings).every(
      ([key, value]) => !(key in values) || values[key] === value,
    ) &&
    (!gases ||
      !('gas1.o2' in values) ||
      String(gasesIn(values)) === String(wanted))
  );
};
