import {diveCardFacts, lastFill} from '../../diving';
import {
  analysed,
  backupHandset,
  bothWith,
  ean50,
  fillAll,
  gas,
  handset,
  leftBehind,
  lines,
  nitrox,
  now,
  olderHandset,
  plan,
  slot,
  trimix,
} from './support';

const ownMod30 = plan('Own', 25, [gas(32, 0, 'bottom', {modLimitM: 30})]);

describe('a fill writes only gases', () => {
  test('EAN29 on both handsets, filled at 33.1%: both hold EAN33 to 32 m', () => {
    const both = fillAll(bothWith(nitrox(29)), [analysed(33.1)]);
    expect(both.map(each => each.gases)).toEqual([
      ['33/0 to 32'],
      ['33/0 to 32'],
    ]);
    expect(diveCardFacts(both).verdict).toBe('verified');
  });

  test('ppO2 max 1.2 and an EAN50 that were set by hand stay, and 32% gets 27 m', () => {
    const wrist = handset()
      .byHand({ppo2Max: 1.2, ...slot(2, ean50, 22)})
      .fill([analysed(32)]);
    expect(wrist.sent).toEqual(slot(1, gas(32), 27));
    expect(wrist.gases).toEqual(['32/0 to 27', '50/0 to 22']);
  });

  test('GF 30/70 set by hand stays over the profile’s 45/95', () => {
    const wrist = handset()
      .push(nitrox(32, {gfLow: 45, gfHigh: 95}))
      .byHand({gfLow: 30, gfHigh: 70})
      .fill([analysed(31.6)]);
    expect(wrist.holds).toMatchObject({gfLow: 30, gfHigh: 70});
    expect(lines(wrist.status.differences)).toEqual([
      'gfLow: 45 > 30',
      'gfHigh: 95 > 70',
    ]);
  });

  test.each([
    ['by hand', wrist => wrist.byHand({'gas2.enabled': false})],
    ['in Settings', wrist => wrist.sendGases({1: null})],
  ])(
    'gas 2, switched off %s, stays off when gas 1 is filled',
    (_, switchOff) => {
      const wrist = switchOff(handset().push(trimix)).fill([
        analysed(18.4, 44),
      ]);
      expect(wrist.gases).toEqual(['18/44 to 66', '100/0 to 6']);
      expect(wrist.status.verdict).toBe('verified');
    },
  );

  test('a nitrox that was made 30/30 in Settings is still 30/30 after a fill of 30.4%', () => {
    const wrist = handset()
      .push(nitrox(32))
      .sendGases({0: gas(30, 30)});
    const {he} = lastFill([wrist]).gases[0].gas;
    expect(wrist.fill([analysed(30.4, he)]).gases).toEqual(['30/30 to 36']);
  });

  test('a fill of 20.9% is air, and the plan is still EAN32', () => {
    const wrist = handset()
      .push(nitrox(32))
      .fill([analysed(20.9)]);
    expect(wrist.gases).toEqual(['21/0 to 56']);
    expect(wrist.setup.profile.gases).toEqual([gas(32)]);
  });

  test('a fill doesn’t drop a computer’s limit: each gets the MOD at its own', () => {
    const both = fillAll(
      [handset(), backupHandset({ppo2Max: 1.2})],
      [analysed(32)],
    );
    expect(both.map(({gases, holds}) => [gases[0], holds.ppo2Max])).toEqual([
      ['32/0 to 33', 1.4],
      ['32/0 to 27', 1.2],
    ]);
  });

  test('a gas that was analysed is sent even where it is the same, and the others are not', () => {
    const wrist = handset()
      .push(trimix)
      .fill({1: analysed(50)})
      .fill({1: analysed(50)});
    expect(wrist.sent).toEqual(slot(2, ean50, 21));
  });

  test('a backup that missed a fill gets its analysis with the next one', () => {
    const [wrist, backup] = fillAll(
      bothWith(trimix),
      {1: analysed(50.4)},
      {Backup: {notSent: 'notFound'}},
    );
    const at = now();
    fillAll([wrist, backup], {2: leftBehind});
    expect(wrist.sent).toEqual({'gas3.enabled': false});
    expect(diveCardFacts([backup]).gases[1].analysis).toEqual({
      o2: 50.4,
      at,
      old: null,
    });
  });

  test('the sheet’s depth becomes the one at which the gases are checked, and the altitude stays', () => {
    const [wrist] = fillAll(
      [handset().push({...nitrox(32), altitudeM: 1900})],
      {},
      {},
      36,
    );
    expect(wrist.sent).toEqual({});
    expect(wrist.setup).toMatchObject({plannedDepthM: 36, altitudeM: 1900});
  });

  test('every gas on the sheet counts as chosen, also one that needed no write', () => {
    const wrist = handset(slot(2, ean50, 21))
      .fill([analysed(32)])
      .byHand({'gas2.enabled': false, brightness: 'low'});
    expect(lines(wrist.status.differences)).toEqual([
      'gas 2: 50/0 to 21 > off',
    ]);
  });
});

describe('a gas that is left behind', () => {
  test('goes off on both computers, stays listed, and comes back with its switch depth', () => {
    const both = fillAll(bothWith(trimix), {1: leftBehind});
    expect(both.map(each => each.sent)).toEqual([
      {'gas2.enabled': false},
      {'gas2.enabled': false},
    ]);
    expect(lastFill(both).gases[1]).toMatchObject({gas: ean50, carried: false});
    fillAll(both, {1: {carried: true}});
    expect(both[1].gases[1]).toBe('50/0 to 21');
  });

  test('stays listed if it was set by hand', () => {
    const wrist = handset(slot(2, ean50, 21)).fill({1: leftBehind});
    expect(lastFill([wrist]).gases[1]).toMatchObject({
      gas: ean50,
      carried: false,
    });
  });
});

describe('a MOD that the diver set', () => {
  test('30 m for EAN32 outlasts fills of 31.6% and 32.6%', () => {
    const wrist = handset().push(ownMod30);
    expect(wrist.fill([analysed(31.6)]).gases).toEqual(['31/0 to 30']);
    expect(wrist.fill([analysed(32.6)]).gases).toEqual(['32/0 to 30']);
  });

  test('EAN50’s 21 m is shortened by a rich fill, and the next one gets it back', () => {
    const wrist = handset().push(trimix);
    expect(wrist.fill({1: analysed(51.8)}).gases[1]).toBe('51/0 to 20');
    expect(wrist.fill({1: analysed(49.5)}).gases[1]).toBe('49/0 to 21');
  });

  test('one that was set on the computer outlasts fills too', () => {
    const wrist = handset().push(nitrox(32)).byHand({'gas1.mod': 28});
    expect(wrist.fill([analysed(31)]).fill([analysed(30)]).gases).toEqual([
      '30/0 to 28',
    ]);
  });

  test('it outlasts a lower limit too', () => {
    const wrist = handset()
      .push(nitrox(32))
      .byHand({'gas1.mod': 30})
      .send({ppo2Max: 1.2})
      .send({ppo2Max: 1.4});
    expect(wrist.fill([analysed(32)]).gases).toEqual(['32/0 to 30']);
  });

  test('it doesn’t pass to a profile’s gas whose MOD the computer lowers', () => {
    const older = olderHandset()
      .byHand(slot(2, ean50, 12))
      .push(trimix);
    expect(older.fill({1: analysed(50)}).gases[1]).toBe('50/0 to 18');
  });

  test('one that she kept, or that was there before pairing, outlasts a fill', () => {
    const kept = handset().push(nitrox(32)).byHand({'gas1.mod': 28}).keep();
    expect(kept.fill([analysed(31)]).gases).toEqual(['31/0 to 28']);
    expect(handset({'gas1.mod': 28}).fill([analysed(31)]).gases).toEqual([
      '31/0 to 28',
    ]);
  });

  test('filling one gas doesn’t make the MOD of another her own', () => {
    const wrist = handset()
      .push(trimix)
      .send({ppo2MaxDeco: 1.5})
      .fill([analysed(18.4, 44)])
      .send({ppo2MaxDeco: 1.6});
    expect(wrist.fill({2: analysed(100)}).gases[2]).toBe('100/0 to 6');
  });

  test('she can give it up on the sheet', () =>
    expect(
      handset()
        .push(ownMod30)
        .fill([{modCleared: true}]).gases,
    ).toEqual(['32/0 to 33']));

  test.each([
    ['stays for a new fill of its cylinder', gas(21), '36/0 to 20'],
    ['doesn’t pass to a far richer gas', gas(20, 20), '36/0 to 28'],
    [
      'doesn’t pass from a deco gas to a bottom gas',
      gas(36, 0, 'deco'),
      '36/0 to 28',
    ],
  ])('the backup’s own 20 m %s', (_, held, expected) => {
    const [wrist, backup] = fillAll(
      [handset(), backupHandset(slot(1, held, 20))],
      [analysed(36)],
    );
    expect([...wrist.gases, ...backup.gases]).toEqual(['36/0 to 28', expected]);
    expect(wrist.setup.gases[0].modLimitM).toBeUndefined();
  });

  test.each([
    ['a profile', wrist => wrist.push(nitrox(32, {ppo2Max: 1.2}))],
    ['a fill', wrist => wrist.byHand({ppo2Max: 1.2}).fill([analysed(32)])],
    [
      'Settings',
      wrist => wrist.byHand(slot(1, gas(32), 33)).send({ppo2Max: 1.2}),
    ],
  ])(
    'the 27 m that %s worked out at 1.2 bar is not hers, so a fill at 1.4 gets 33 m',
    (_, lower) => {
      const wrist = lower(handset()).send({ppo2Max: 1.4});
      expect(wrist.gases).toEqual(['32/0 to 27']);
      expect(wrist.fill([analysed(32)]).gases).toEqual(['32/0 to 33']);
    },
  );
});
