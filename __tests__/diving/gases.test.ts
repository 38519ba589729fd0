import fc from 'fast-check';
import {
  bestNitrox,
  bestTrimix,
  checkProfile,
  gasBand,
  gasReports,
  maxDepthIn,
  minDepthIn,
  minDepthMeters,
  modMeters,
  starterNames,
  starterProfile,
  validParts,
} from '../../diving';
import {experienceLevels, gasRoles, unitSystems} from '../../models';
import {gas} from './support';

const seeded = {seed: 7, numRuns: 400};
const found = (
  plannedDepthM,
  gases,
  values = {ppo2Max: 1.4, ppo2MaxDeco: 1.6},
) =>
  checkProfile({plannedDepthM, gases, values}).map(
    ({code, level, gas: index}) => [code, level, index].join(' ').trim(),
  );

test('the MOD is the deepest whole metre within the limit, for every mix and limit', () => {
  const wrong = [];
  for (let o2 = 5; o2 <= 100; o2++) {
    for (let centibar = 100; centibar <= 160; centibar++) {
      const mod = modMeters(o2, centibar / 100);
      if (o2 * (mod + 10) > centibar * 10 || o2 * (mod + 11) <= centibar * 10) {
        wrong.push([o2, centibar]);
      }
    }
  }
  expect(wrong).toEqual([]);
  expect([
    modMeters(32, 1.4),
    modMeters(40, 1.4),
    modMeters(100, 1.4),
    modMeters(23, 1.15),
  ]).toEqual([33, 25, 4, 40]);
});

test('10/70 can be breathed from 8 m, and 18/45 at the surface', () => {
  expect([
    minDepthMeters(10, 0.18),
    minDepthMeters(18, 0.18),
    minDepthMeters(17, 0.18),
  ]).toEqual([8, 0, 1]);
});

test('feet round to the safe side, but oxygen is the customary 20 ft', () => {
  expect([33, 6, 21].map(depthM => maxDepthIn('imperial', depthM))).toEqual([
    108, 20, 68,
  ]);
  expect(minDepthIn('imperial', 8)).toBe(27);
});

test('a diver can set a shallower MOD, never a deeper one', () => {
  const modWith = modLimitM =>
    gasBand(gas(50, 0, 'deco', {modLimitM}), [], {
      ppo2Max: 1.4,
      ppo2MaxDeco: 1.6,
    }).modM;
  expect([modWith(21), modWith(30), modWith(undefined)]).toEqual([21, 22, 22]);
});

test('a diluent is judged by the loop: 21/35 at 40 m on 1.3 has an END of 24 m', () => {
  const diluent = gas(21, 35, 'diluent');
  const [{load}] = gasReports({
    unknownKeys: [],
    gases: [diluent],
    values: {setpointHigh: 1.3},
    plannedDepthM: 40,
  });
  expect(load).toMatchObject({depthM: 40, ppo2: 1.05, endM: 24, density: 4.7});
});

test('an oxygen rebreather has finite figures', () => {
  const oxygen = gas(100, 0, 'diluent');
  expect(
    gasReports({
      unknownKeys: [],
      gases: [oxygen],
      values: {},
      plannedDepthM: 2,
    })[0].load,
  ).toMatchObject({depthM: 2, ppo2: 1.2, endM: 2, density: 1.7});
});

test('a gas has no figures while its limit is mistyped', () => {
  expect(
    gasReports(
      validParts({gases: [gas(32)], values: {ppo2Max: 14}, plannedDepthM: 20}),
    ),
  ).toEqual([null]);
});

test('a hypoxic bailout alone leaves a gap up to the surface', () => {
  expect(
    checkProfile({
      plannedDepthM: 70,
      values: {},
      gases: [gas(12, 65, 'diluent'), gas(12, 65, 'bailout')],
    }),
  ).toContainEqual({
    code: 'depthGap',
    level: 'confirm',
    fromM: 0,
    toM: 5,
  });
});

test('a rebreather dive starts on its diluent', () => {
  expect(found(20, [gas(21, 0, 'bailout'), gas(21, 0, 'diluent')])).toEqual([
    'startGas confirm 0',
  ]);
});

test.each([NaN, 0, -5, 301])(
  'a planned depth of %p blocks, rather than silencing the MOD warning',
  depthM => {
    expect(found(depthM, [gas(100)])).toEqual(['settingRange block']);
  },
);

test.each([
  [31.8, 0],
  [NaN, 0],
  [4, 0],
  [21, -1],
  [5, 96],
  [60, 50],
])('%p/%p is no mix', (o2, he) => {
  expect(found(10, [gas(o2, he)])).toEqual(['mixInvalid block 0']);
});

test.each([
  {ppo2Max: 1.405},
  {gfLow: 30.5},
  {gfHigh: '85'},
  {lastStopM: 7},
  {brightness: 'max'},
  {flipScreen: 1},
])('%p is outside the catalogue', values =>
  expect(found(10, [], values)).toEqual(['settingRange block']),
);

test('no starter opens with a red warning', () => {
  const findings = starterNames.flatMap(name =>
    experienceLevels.flatMap(level =>
      unitSystems.flatMap(units =>
        checkProfile(starterProfile(name, level, units)),
      ),
    ),
  );
  expect(findings.filter(finding => finding.level !== 'caution')).toEqual([]);
});

describe('best mixes', () => {
  const need = (plannedDepthM, role = 'bottom') => ({
    plannedDepthM,
    role,
    values: {ppo2Max: 1.4},
  });

  test('nitrox stops at 40%, and there is none below the MOD of air', () => {
    expect(
      [18, 33, 56, 57].map(depthM => bestNitrox(need(depthM))?.o2),
    ).toEqual([40, 32, 21, undefined]);
  });

  test('a diluent stays lean enough to flush the loop', () => {
    expect(bestTrimix(need(60, 'diluent')).o2).toBe(15);
  });

  test('best trimix raises no finding that more oxygen or less helium would also avoid', () => {
    const atDepth = (depthM, mix) =>
      found(depthM, [gas(mix.o2, mix.he)]).filter(line =>
        /modShallow|narcosis|density/.test(line),
      );
    for (let depthM = 5; depthM <= 150; depthM++) {
      const {o2, he} = bestTrimix(need(depthM));
      expect(atDepth(depthM, {o2, he})).toEqual([]);
      expect(o2 === 40 || modMeters(o2 + 1, 1.4) < depthM).toBe(true);
      expect(he === 0 || atDepth(depthM, {o2, he: he - 5}).length > 0).toBe(
        true,
      );
    }
  });
});

const anyGas = fc
  .tuple(
    fc.integer({min: 5, max: 100}),
    fc.nat(95),
    fc.constantFrom(...gasRoles),
  )
  .map(([o2, he, role]) => gas(o2, Math.min(he, 100 - o2), role));
const anySet = fc.array(anyGas, {minLength: 1, maxLength: 5});

test('a bottom gas over its ppO2 limit at the planned depth is always red', () => {
  fc.assert(
    fc.property(anySet, fc.integer({min: 1, max: 150}), (gases, depthM) => {
      const lines = found(depthM, gases);
      gases.forEach(({o2, role}, index) => {
        const toxic = role === 'bottom' && o2 * (depthM + 10) > 1400;
        expect(!toxic || lines.includes(`modShallow confirm ${index}`)).toBe(
          true,
        );
      });
    }),
    seeded,
  );
});

test('a gap is reported exactly when some depth has no breathable gas', () => {
  const values = {ppo2Max: 1.4, ppo2MaxDeco: 1.6};
  fc.assert(
    fc.property(anySet, fc.integer({min: 1, max: 150}), (gases, depthM) => {
      const bands = gases
        .filter(each => each.role !== 'diluent')
        .map(each => gasBand(each, gases, values));
      const bottomM = Math.min(
        depthM,
        Math.max(...bands.map(band => band.modM)),
      );
      let gap = false;
      for (let at = 0; at <= bottomM; at += 0.5) {
        gap ||= !bands.some(band => band.minDepthM <= at && at <= band.modM);
      }
      expect(found(depthM, gases).includes('depthGap confirm')).toBe(gap);
    }),
    seeded,
  );
});
