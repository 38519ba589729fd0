import fc from 'fast-check';
import {
  applyChange,
  bestMixes,
  checkProfile,
  createChangeTester,
  gasBand,
  knownWarnings,
  proposeGas,
  redsWorstFirst,
  standardMixes,
  suggestFixes,
  wholeMix,
  withFill,
} from '../../diving';
import {gasRoles, unitSystems} from '../../models';
import {gas, limits, profile} from './support';

const seeded = {seed: 12, numRuns: 300};
const reds = content =>
  checkProfile(content).filter(({level}) => level !== 'caution');

const anyGas = fc
  .tuple(
    fc.oneof(
      fc.constantFrom(...standardMixes),
      fc.record({o2: fc.integer({min: 5, max: 100}), he: fc.nat(60)}),
    ),
    fc.constantFrom(...gasRoles),
    fc.option(fc.integer({min: 1, max: 60}), {nil: undefined, freq: 2}),
  )
  .map(([{o2, he}, role, modLimitM]) => ({
    o2,
    he: Math.min(he, 100 - o2),
    role,
    modLimitM,
  }));

const anyProfile = (maxLength = 5) =>
  fc.record({
    gases: fc.array(anyGas, {maxLength}),
    altitudeM: fc.constantFrom(undefined, 1900),
    plannedDepthM: fc.oneof(
      fc.integer({min: 3, max: 110}),
      fc.integer({min: 10, max: 360}).map(feet => feet * 0.3048),
    ),
    values: fc.record({
      ppo2Max: fc.constantFrom(1.2, 1.4, 1.6),
      ppo2MaxDeco: fc.constant(1.6),
      gfHigh: fc.constantFrom(70, 100),
      setpointHigh: fc.constantFrom(1.1, 1.3),
    }),
  });

describe('an analysed fill', () => {
  test.each([
    [31.6, 0, 31, 0],
    [20.5, 0, 21, 0],
    [20.9, 0, 21, 0],
    [20.4, 0, 20, 0],
    [20.9, 35.4, 20, 35],
    [17.6, 44.5, 17, 45],
    [10.2, 89.8, 10, 90],
  ])('%p/%p goes to the computer as %p/%p', (o2, he, wholeO2, wholeHe) =>
    expect(wholeMix({o2, he})).toEqual({o2: wholeO2, he: wholeHe}),
  );

  test('is never given more oxygen for decompression, or a deeper MOD, than its analysis allows', () => {
    for (let tenths = 50; tenths <= 1000; tenths++) {
      const filled = withFill(gas(21), {o2: tenths / 10, he: 0});
      const {modM} = gasBand(filled, [filled], limits);
      expect(tenths * (modM + 10)).toBeLessThanOrEqual(14_000);
      expect(filled.o2 * 10 <= tenths || filled.o2 === 21).toBe(true);
    }
  });
});

describe('a half-typed field', () => {
  const codes = partial =>
    knownWarnings({unknownKeys: [], ...partial}).map(
      ({code, gas: index}) => `${code} ${index}`,
    );

  test('hides no warning of another gas, and none that rests on it is guessed', () => {
    const rich = profile(40, gas(36), {role: 'deco'});
    expect(codes(rich)).toContain('modShallow 0');
    expect(codes(rich).filter(line => line.endsWith('1'))).toEqual([]);
    expect(
      codes({...profile(40, gas(36)), values: {}, unknownKeys: ['gfLow']}),
    ).toContain('modShallow 0');
    expect(
      codes({...profile(40, gas(36)), values: {}, unknownKeys: ['ppo2Max']}),
    ).toEqual(['narcosis 0', 'density 0']);
  });
});

test('every gap is reported, and a MOD of 0 blocks', () => {
  const gaps = checkProfile(
    profile(100, gas(10, 70), {...gas(16, 0, 'deco'), modLimitM: 4}),
  ).filter(({code}) => code === 'depthGap');
  expect(gaps.map(({fromM, toM}) => [fromM, toM])).toEqual([
    [0, 2],
    [4, 8],
  ]);
  expect(reds(profile(10, {...gas(32), modLimitM: 0}))).toMatchObject([
    {level: 'block'},
  ]);
});

describe('an offered change', () => {
  const offered = (content, units = 'metric') =>
    suggestFixes(redsWorstFirst(checkProfile(content))[0], content, units);

  test('for EAN32 at 36 m is 33 m or EAN30, and in feet 108 ft', () => {
    expect(offered(profile(36, gas(32)))).toEqual([
      {kind: 'depth', plannedDepthM: 33},
      {kind: 'mix', gas: 0, mix: {o2: 30, he: 0}},
    ]);
    expect(
      offered(profile(36, gas(32)), 'imperial')[0].plannedDepthM,
    ).toBeCloseTo(108 * 0.3048);
  });

  test('never tells the diver of one nitrox to use helium', () =>
    expect(offered(profile(45, gas(32))).map(({kind}) => kind)).toEqual([
      'depth',
    ]));

  test('for oxygen before 10/70 is to start on the EAN50', () =>
    expect(
      offered(
        profile(90, gas(100, 0, 'deco'), gas(10, 70), gas(50, 0, 'deco')),
      )[0],
    ).toEqual({kind: 'moveFirst', gas: 2}));

  test('ends its warning and raises no new red one', () => {
    let offers = 0;
    fc.assert(
      fc.property(
        anyProfile(),
        fc.constantFrom(...unitSystems),
        (content, units) => {
          // Gases are marked, so that a warning can be followed wherever its gas moves.
          const before = {
            ...content,
            gases: content.gases.map((each, mark) => ({...each, mark})),
          };
          const nameIn =
            ({gases}) =>
            finding =>
              `${finding.code} ${finding.gas === undefined ? finding.fromM : gases[finding.gas].mark}`;
          const standing = reds(before).map(nameIn(before));
          for (const finding of reds(before)) {
            const fixes = suggestFixes(finding, before, units);
            expect(fixes.length).toBeLessThanOrEqual(2);
            for (const after of fixes.map(fix => applyChange(before, fix))) {
              const left = reds(after).map(nameIn(after));
              expect(left).not.toContain(nameIn(before)(finding));
              expect(standing).toEqual(expect.arrayContaining(left));
              offers += 1;
            }
          }
        },
      ),
      seeded,
    );
    expect(offers).toBeGreaterThan(500);
  });
});

describe('the next gas', () => {
  const next = (content, units = 'metric') => proposeGas(content, units);

  test('is EAN50 at 21 m or 70 ft, then oxygen, and brings the deco limit', () => {
    const single = {...profile(45, gas(21, 35)), values: {ppo2Max: 1.4}};
    const two = applyChange(single, next(single));
    expect([two.gases[1], two.values.ppo2MaxDeco]).toEqual([
      {...gas(50, 0, 'deco'), modLimitM: 21},
      1.6,
    ]);
    expect(next(single, 'imperial').added.modLimitM).toBeCloseTo(70 * 0.3048);
    expect(next(two).added).toEqual(gas(100, 0, 'deco'));
  });

  test('is a trimix bailout at 60 m, and a travel gas before a hypoxic mix', () => {
    expect(next(profile(60, gas(15, 55, 'diluent'))).added).toEqual(
      gas(18, 45, 'bailout'),
    );
    expect(next(profile(90, gas(10, 70)))).toMatchObject({
      first: true,
      added: {o2: 50},
    });
  });

  const grid = [
    ...standardMixes,
    ...[8, 12, 15, 18, 21, 25, 30, 36].flatMap(o2 =>
      [0, 20, 40, 60].map(he => ({o2, he})),
    ),
  ];

  test('raises no red warning where some mix would not', () =>
    fc.assert(
      fc.property(anyProfile(4), content => {
        const tryChange = createChangeTester(content);
        const proposed = next(content);
        const isClean = change => tryChange(change).raised.length === 0;
        const {role} = proposed.added;
        expect(
          isClean(proposed) ||
            !grid.some(mix => isClean({...proposed, added: {...mix, role}})),
        ).toBe(true);
      }),
      seeded,
    ));

  test('and a best mix raises none where some mix would not', () =>
    fc.assert(
      fc.property(anyProfile(), content => {
        const tryChange = createChangeTester(content);
        const isClean = mix =>
          tryChange({kind: 'mix', gas: 0, mix}).raised.length === 0;
        for (const best of Object.values(bestMixes(content, 0)).filter(
          Boolean,
        )) {
          const suitsDepth = mix =>
            !tryChange({kind: 'mix', gas: 0, mix}).standing.some(id =>
              /^(modShallow|ppo2High|diluentRich|narcosis|density),0/.test(id),
            );
          expect(
            isClean(best) || !grid.some(mix => isClean(mix) && suitsDepth(mix)),
          ).toBe(true);
        }
      }),
      seeded,
    ));
});
