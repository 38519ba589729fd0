import {
  diveCardFacts,
  isPartial,
  maxDepthIn,
  modCorrections,
} from '../../diving';
import {
  analysed,
  closedCircuit,
  codes,
  ean50,
  feet,
  gas,
  handset,
  lines,
  nitrox,
  olderHandset,
  oxygen,
  rebreather,
  sheet,
  slot,
  trimix,
  withDeco,
} from './support';

const cardFeet = (...computers) =>
  diveCardFacts(computers).gases.map(({shownModM}) =>
    maxDepthIn('imperial', shownModM),
  );
const typedInFeet = (one, depth) => ({...one, modLimitM: feet(depth)});

describe('one MOD for each gas', () => {
  test('a fill of 27.9% gets 36 m when ppO2 max goes to 1.3, and not the 38 m of 27%', () => {
    const wrist = handset()
      .fill([analysed(27.9)])
      .send({ppo2Max: 1.3});
    expect(wrist.sent).toEqual({ppo2Max: 1.3, 'gas1.mod': 36});
    expect(wrist.outcome.limitations.loweredMods).toEqual([
      {gas: 0, mix: {o2: 27, he: 0}, fromM: 40, toM: 36},
    ]);
  });

  test('on a handset with no deco limit, a deco gas of 50.9% gets 17 m, and not the 18 m of 50%', () => {
    const older = olderHandset().push(
      withDeco(gas(50, 0, 'deco', {analysedO2: 50.9})),
    );
    expect(older.gases).toEqual(['21/0 to 56', '50/0 to 17']);
    expect(older.outcome.limitations.loweredMods).toMatchObject([
      {gas: 1, fromM: 21, toM: 17},
    ]);
  });

  test('111 ft typed for EAN32 and 22 ft for oxygen are 108 ft and 20 ft on the card', () => {
    const wrist = handset().push({
      ...withDeco(),
      gases: [typedInFeet(gas(32), 111), typedInFeet(oxygen, 22)],
    });
    expect(wrist.gases).toEqual(['32/0 to 33', '100/0 to 6']);
    expect(cardFeet(wrist)).toEqual([108, 20]);
  });

  test('EAN50 at 70 ft, analysed at 50.2%, is 70 ft in the changes, on the sheet and on the card', () => {
    const wrist = handset().push(withDeco(typedInFeet(ean50, 70)));
    expect(lines(wrist.outcome.changes)).toEqual([
      `gas 2: off > 50/0 to ${feet(70)}`,
    ]);
    expect(sheet([wrist], {1: analysed(50.2)}).rows[1].modM).toBe(feet(70));
    expect(cardFeet(wrist.fill({1: analysed(50.2)}))[1]).toBe(70);
    expect(wrist.holds['gas2.mod']).toBe(21);
    expect(lines(wrist.preview(nitrox(21)).changes)).toEqual([
      `gas 2: 50/0 to ${feet(70)} > off`,
    ]);
  });

  test('EAN30 with a MOD of 56 m set by hand shows 56 m, in red, and the way out gives it 36 m', () => {
    const wrist = handset({'gas1.o2': 30, ...slot(2, ean50, 21)});
    const card = diveCardFacts([wrist]);
    expect(card.verdict).toBe('warned');
    expect(card.gases[0]).toMatchObject({shownModM: 56, tooDeep: true});
    expect(wrist.status.toConfirm).toEqual([
      {
        code: 'modTooDeep',
        level: 'confirm',
        gas: 0,
        mix: {o2: 30, he: 0},
        modM: 56,
        limitM: 36,
      },
    ]);

    wrist.run({kind: 'settings', edits: modCorrections(wrist.state)});
    expect(wrist.sent).toEqual(slot(1, gas(30), 36));
    expect(wrist.status.verdict).toBe('verified');
    expect(modCorrections(wrist.state)).toBeNull();
  });

  test('a MOD of 56 m that was kept after a mismatch stays red', () => {
    const wrist = handset()
      .push(nitrox(30), {ignores: ['gas1.mod']})
      .keep();
    expect(wrist.status).toMatchObject({
      verdict: 'warned',
      toConfirm: [{code: 'modTooDeep', modM: 56}],
    });
  });

  test('no correction is offered while it is unknown what the computer holds', () => {
    const wrist = handset({'gas1.o2': 30}).send({gfLow: 40}, {linkDrops: true});
    expect(modCorrections(wrist.state)).toBeNull();
  });
});

describe('a limit that changes', () => {
  test('a MOD is not left 1 m over its limit', () => {
    const wrist = handset().push(nitrox(32)).send({ppo2Max: 1.37});
    expect(wrist.gases).toEqual(['32/0 to 32']);
    expect(isPartial(wrist.outcome.limitations)).toBe(true);
  });

  test('a MOD that is 1 m over its limit is red, and one at its limit is not', () => {
    expect(codes(handset(slot(1, gas(32), 34)).status.warnings)).toEqual([
      'modTooDeep',
    ]);
    expect(handset(slot(1, gas(32), 33)).status.warnings).toEqual([]);
  });

  test('a lower deco limit lowers the deco gases alone', () =>
    expect(handset().push(trimix).send({ppo2MaxDeco: 1.5}).sent).toEqual({
      ppo2MaxDeco: 1.5,
      'gas2.mod': 20,
      'gas3.mod': 5,
    }));

  test('a lowered switch depth is named as it was typed', () => {
    const older = olderHandset().push(withDeco(typedInFeet(ean50, 70)));
    expect(older.outcome.limitations.loweredMods).toMatchObject([
      {fromM: feet(70), toM: 18},
    ]);
  });

  test('one that a rich fill had shortened is named as the computer held it', () => {
    const wrist = handset()
      .push(trimix)
      .fill({1: analysed(51.8)})
      .send({ppo2MaxDeco: 1.4});
    expect(wrist.outcome.limitations.loweredMods[0]).toMatchObject({
      fromM: 20,
      toM: 17,
    });
  });

  test('only the leanest bailout of a profile is under the bottom limit', () => {
    const gases = [...closedCircuit.gases, gas(50, 0, 'bailout')];
    expect(rebreather().push({...withDeco(), gases}).gases).toEqual([
      '21/35 to 56',
      '21/35 to 56',
      '50/0 to 22',
    ]);
  });

  test('when the deep bailout goes off, the next one comes under the bottom limit', () => {
    const loop = rebreather().byHand(slot(3, gas(50, 0, 'bailout'), 22));
    expect(loop.sendGases({1: null}).sent).toEqual({
      'gas2.enabled': false,
      'gas3.mod': 18,
    });
  });

  test('raising the limit again leaves the MOD, and says so', () => {
    const wrist = handset()
      .push(trimix)
      .send({ppo2MaxDeco: 1.5})
      .send({ppo2MaxDeco: 1.6});
    expect(wrist.sent).toEqual({ppo2MaxDeco: 1.6});
    expect(wrist.outcome.limitations.keptMods).toMatchObject([
      {gas: 1, fromM: 20},
      {gas: 2, mix: {o2: 100, he: 0}, fromM: 5, toM: 6},
    ]);
    expect(isPartial(wrist.outcome.limitations)).toBe(false);
  });

  test('nothing is said of a MOD that the diver set shallower herself', () => {
    const keptMods = ({write}) => write.limitations.keptMods;
    expect(
      keptMods(handset(slot(1, gas(32), 30)).previewEdits({ppo2Max: 1.5})),
    ).toEqual([]);
    const own = gas(32, 0, 'bottom', {modLimitM: 33});
    expect(
      keptMods(
        handset(slot(1, gas(32), 33)).previewEdits({ppo2Max: 1.5}, {0: own}),
      ),
    ).toEqual([]);
  });

  test('a brightness doesn’t touch a MOD that was too deep before it', () =>
    expect(handset(slot(2, ean50, 30)).send({brightness: 'low'}).sent).toEqual({
      brightness: 'low',
    }));

  test('a deco gas is lowered to the computer’s limit on the second push as on the first', () =>
    expect(olderHandset().push(trimix).push(trimix).gases).toEqual([
      '18/45 to 67',
      '50/0 to 18',
      '100/0 to 4',
    ]));

  test('a computer’s higher deco limit never deepens the MOD that the editor showed', () =>
    expect(handset().push({...withDeco(oxygen), values: {}}).gases[1]).toBe(
      '100/0 to 4',
    ));

  test('an analysis doesn’t follow a mix that was changed by hand', () => {
    const wrist = handset()
      .fill([analysed(36.5)])
      .byHand(slot(1, gas(32), 33));
    expect(diveCardFacts([wrist]).gases).toMatchObject([
      {tooDeep: false, analysis: null},
    ]);
  });
});
