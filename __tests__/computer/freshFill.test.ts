import {diveCardFacts, lastFill} from '../../diving';
import {
  analysed,
  backupHandset,
  bothWith,
  closedCircuit,
  ean50,
  fillAll,
  gas,
  handset,
  leftBehind,
  nitrox,
  now,
  olderHandset,
  oxygen,
  plan,
  rebreather,
  settingsOnly,
  sheet,
  trimix,
  waitMinutes,
} from './support';

const analysisOn = (...computers) => diveCardFacts(computers).gases[0].analysis;
const filled = () =>
  handset()
    .push(nitrox(32))
    .fill([analysed(31.6)]);
const analysedPlan = (analysedOn, analysedO2 = 31.6) =>
  plan('Analysed', 25, [gas(31, 0, 'bottom', {analysedO2, analysedOn})]);

describe('the age of an analysis', () => {
  test('it has its time, and is old on a later day', () => {
    const wrist = filled();
    const at = now();
    waitMinutes(15 * 60);
    expect(analysisOn(wrist)).toEqual({o2: 31.6, at, old: null});
    waitMinutes(60);
    expect(analysisOn(wrist)).toEqual({o2: 31.6, at, old: 'earlierDay'});
  });

  test('a fill that is retried the next day is already old', () => {
    const wrist = handset().push(nitrox(32));
    const {fill} = sheet([wrist], [analysed(31.6)]);
    waitMinutes(24 * 60);
    expect(analysisOn(wrist.run({kind: 'fill', fill})).old).toBe('earlierDay');
  });

  test('typing only the helium neither claims nor renews an analysis of the oxygen', () => {
    const helium = o2 => [{...analysed(o2, 30), heliumOnly: true}];
    expect(analysisOn(handset().fill(helium(21)))).toBeNull();
    const wrist = filled().dive().fill(helium(31.6));
    expect(wrist.gases).toEqual(['31/30 to 34']);
    expect(analysisOn(wrist)).toMatchObject({o2: 31.6, old: 'dived'});
  });

  test('a gas that an undo leaves alone doesn’t get the time of the earlier fill', () => {
    const wrist = filled()
      .push(
        plan('Old', 25, [
          gas(28, 0, 'bottom', {analysedO2: 28.4, analysedOn: '2026-05-01'}),
          ean50,
        ]),
      )
      .byHand({'gas1.mod': 30})
      .undo();
    expect(analysisOn(wrist)).toEqual({
      o2: 28.4,
      at: '2026-05-01',
      old: 'earlierDay',
    });
  });

  test('the gas keeps its day, for a profile that is saved from the computer', () =>
    expect(filled().setup.gases[0].analysedOn).toBe('2026-06-01'));

  test('the Air button claims no analysis', () =>
    expect(analysisOn(filled().fill([analysed(21)]))).toBeNull());

  test('it is old once the computer has logged a dive, until the cylinder is analysed again', () => {
    const wrist = filled().dive();
    expect(analysisOn(wrist).old).toBe('dived');
    wrist.fill([analysed(31.6)]);
    expect(analysisOn(wrist)).toEqual({o2: 31.6, at: now(), old: null});
  });

  test('analysing one cylinder doesn’t renew another', () => {
    const wrist = handset()
      .push(trimix)
      .fill([analysed(18.4, 44)]);
    const at = now();
    wrist.dive().fill({1: analysed(50)});
    expect(analysisOn(wrist)).toEqual({o2: 18.4, at, old: 'dived'});
  });

  test('a dive that only the backup logged has used the cylinder', () => {
    const three = fillAll(
      [...bothWith(nitrox(32)), olderHandset()],
      [analysed(31.6)],
    );
    expect(analysisOn(...three).old).toBeNull();
    three[1].dive();
    expect(analysisOn(...three)).toMatchObject({o2: 31.6, old: 'dived'});
    waitMinutes(24 * 60);
    expect(analysisOn(...three).old).toBe('earlierDay');
  });

  test('the backup’s dive on the fill before doesn’t age this one', () => {
    const [wrist, backup] = fillAll(bothWith(nitrox(32)), [analysed(31.6)]);
    expect(
      analysisOn(wrist.fill([analysed(31.6)]), backup.dive()).old,
    ).toBeNull();
  });

  test('nor does its dive on another analysis of the same day', () => {
    const [wrist, backup] = [handset(), backupHandset()];
    backup.push(analysedPlan('2026-06-01', 31.2)).dive();
    expect(
      analysisOn(wrist.push(analysedPlan('2026-06-01')), backup).old,
    ).toBeNull();
    expect(analysisOn(wrist.push(nitrox(31)), backup)).toBeNull();
  });

  test('a backup with no analysis doesn’t age it', () => {
    const [wrist, backup] = bothWith(nitrox(32));
    expect(
      analysisOn(wrist.fill([analysed(32.2)]), backup.dive()).old,
    ).toBeNull();
  });

  test('one that a profile holds has only its day, and with no day it is old', () => {
    expect(analysisOn(handset().push(analysedPlan('2026-06-01')))).toEqual({
      o2: 31.6,
      at: '2026-06-01',
      old: null,
    });
    expect(analysisOn(handset().push(analysedPlan())).old).toBe('earlierDay');
  });

  test('pushing that profile again after a dive doesn’t renew it, but a new analysis in it does', () => {
    const today = analysedPlan('2026-06-01');
    const oldAfter = (first, second) =>
      analysisOn(handset().push(first).dive().push(second)).old;
    expect(oldAfter(today, today)).toBe('dived');
    expect(oldAfter(today, analysedPlan('2026-06-01', 31.2))).toBeNull();
    expect(oldAfter(analysedPlan('2026-05-31'), today)).toBeNull();
  });
});

describe('a profile over today’s fill', () => {
  const asks = (computer, profile) => computer.preview(profile).replacesFill;
  const answer = (computer, profile, keepFill) =>
    computer.run({kind: 'profile', profile, keepFill});

  test('the same gases again ask whether to keep the fill, however far it is from the plan', () => {
    expect(asks(filled(), nitrox(32, {gfLow: 40}))).toBe(true);
    expect(asks(filled().fill([analysed(20.9)]), nitrox(32))).toBe(true);
  });

  test('they ask also after a gas was switched off in Settings', () => {
    const wrist = handset()
      .push(trimix)
      .fill([analysed(20.5, 40)])
      .sendGases({2: null});
    expect(asks(wrist, trimix)).toBe(true);
  });

  test('so does the first profile, over a fill of its blend', () =>
    expect(asks(handset().fill([analysed(31.6)]), nitrox(32))).toBe(true));

  test.each([
    ['another mix', nitrox(36)],
    ['another role', plan('Loop', 25, [gas(32, 0, 'diluent')])],
    ['one more gas', plan('Two', 25, [gas(32), ean50])],
    ['no gas', settingsOnly({gfLow: 40})],
  ])('a profile with %s doesn’t ask', (_, profile) =>
    expect(asks(filled(), profile)).toBe(false),
  );

  test('nor does one with only some of the gases', () => {
    const wrist = handset()
      .push(trimix)
      .fill([analysed(18.4, 44)]);
    expect(asks(wrist, {...trimix, gases: [gas(18, 45), ean50]})).toBe(false);
    expect(
      asks(wrist, {...trimix, gases: [gas(18, 45), ean50, gas(80, 0, 'deco')]}),
    ).toBe(false);
  });

  test('a fill is no longer today’s after a dive or a night', () => {
    expect(asks(filled().dive(), nitrox(32))).toBe(false);
    const wrist = filled().send({gfLow: 40});
    expect(asks(wrist, nitrox(32))).toBe(true);
    waitMinutes(24 * 60);
    expect(asks(wrist, nitrox(32))).toBe(false);
  });

  test('keeping it gives the analysis the profile’s limit, and the next push asks again', () => {
    const wrist = answer(filled(), nitrox(32, {ppo2Max: 1.2}), true);
    expect(wrist.planned.replacesFill).toBe(false);
    expect(wrist.gases).toEqual(['31/0 to 27']);
    expect(asks(wrist, nitrox(32))).toBe(true);
  });

  test('keeping it leaves a lost gas off, and takes the profile’s switch depth', () => {
    const wrist = handset()
      .push(trimix)
      .fill({1: analysed(49), 2: leftBehind});
    answer(
      wrist,
      {...trimix, gases: [gas(18, 45), {...ean50, modLimitM: 18}, oxygen]},
      true,
    );
    expect(wrist.gases).toEqual(['18/45 to 67', '49/0 to 18']);
    expect(lastFill([wrist]).gases[2]).toMatchObject({
      gas: oxygen,
      carried: false,
    });
  });

  test('with the deep bailout left behind, the kept fill’s other bailout stays under the bottom limit', () => {
    const profile = plan(
      'Loop',
      18,
      [...closedCircuit.gases, gas(50, 0, 'bailout')],
      {ppo2MaxDeco: 1.6},
    );
    const loop = answer(
      rebreather().push(profile).fill({1: leftBehind}),
      profile,
      true,
    );
    expect(loop.gases).toEqual(['21/35 to 56', '50/0 to 18']);
  });

  test('not keeping it brings back the plan, with no analysis', () => {
    const wrist = answer(filled(), nitrox(32), false);
    expect(wrist.gases).toEqual(['32/0 to 33']);
    expect(analysisOn(wrist)).toBeNull();
    expect(wrist.setup.filled).toBeNull();
  });

  test('a fill that the profile wouldn’t change is kept without a question', () => {
    const wrist = handset()
      .push(nitrox(32))
      .fill([analysed(32.4)])
      .push(nitrox(32));
    expect(wrist.planned.replacesFill).toBe(false);
    expect(analysisOn(wrist).o2).toBe(32.4);
  });
});

test('undoing a second fill brings back the first analysis with its time', () => {
  const wrist = filled();
  const at = now();
  expect(analysisOn(wrist.fill([analysed(28.2)]).undo())).toEqual({
    o2: 31.6,
    at,
    old: null,
  });
});

test('a filled gas that an undo leaves alone keeps the time of its analysis', () => {
  const wrist = handset()
    .push(trimix)
    .fill([analysed(17.4, 44), analysed(52.1)]);
  const at = now();
  expect(analysisOn(wrist.byHand({'gas1.mod': 62}).undo())).toEqual({
    o2: 17.4,
    at,
    old: null,
  });
});

test('a gas that is switched on again by hand keeps its shallow MOD through a fill', () => {
  const wrist = handset()
    .push(plan('Deco', 30, [gas(21), gas(50, 0, 'deco')], {ppo2Max: 1.2}))
    .sendGases({1: null})
    .byHand({'gas2.enabled': true})
    .fill({1: analysed(50)});
  expect(wrist.gases[1]).toBe('50/0 to 14');
});
