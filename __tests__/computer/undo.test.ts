import {diveCardFacts} from '../../diving';
import {
  analysed,
  codes,
  gas,
  handset,
  lines,
  nitrox,
  plan,
  settingsOnly,
  trimix,
} from './support';

const comesBack = computer => lines(computer.status.undo?.changes ?? []);
const bottomMix = plan('Bottom mix', 60, [gas(18, 45)]);
/** It holds 32/45, which nobody chose. */
const halfWritten = () =>
  handset()
    .push(nitrox(32))
    .push(bottomMix, {ignores: ['gas1.o2']});
const gfs = (gfLow, gfHigh) => settingsOnly({gfLow, gfHigh});

describe('undo takes back one write', () => {
  test('the gases come back with their depth and plan, and Redo takes that back', () => {
    const wrist = handset().push(trimix).push(nitrox(32));
    expect(wrist.status.undo.redo).toBe(false);
    expect(comesBack(wrist)).toEqual([
      'gas 1: 32/0 to 33 > 18/45 to 67',
      'gas 2: off > 50/0 to 21',
      'gas 3: off > 100/0 to 6',
    ]);
    expect(wrist.undo().gases).toEqual([
      '18/45 to 67',
      '50/0 to 21',
      '100/0 to 6',
    ]);
    expect(wrist.setup).toMatchObject({
      plannedDepthM: 60,
      profile: {name: 'Trimix'},
    });
    expect(wrist.status).toMatchObject({
      verdict: 'verified',
      undo: {redo: true},
    });
    expect(wrist.undo().gases).toEqual(['32/0 to 33']);
    expect(wrist.status.undo.redo).toBe(false);
  });

  test('it sends only what the last write changed', () =>
    expect(
      handset().send({brightness: 'low'}).push(gfs(40, 85)).undo().sent,
    ).toEqual({gfLow: 30}));

  test('the fill before comes back with its analysis', () => {
    const wrist = handset()
      .fill([analysed(31.6)])
      .fill([analysed(36)])
      .undo();
    expect(diveCardFacts([wrist]).gases).toMatchObject([
      {shownModM: 34, analysis: {o2: 31.6}},
    ]);
  });

  test('a profile of settings is no longer the computer’s once it is undone', () =>
    expect(handset().push(gfs(40, 80)).undo().setup.profile).toBeNull());

  test('the same push twice leaves the first to be undone', () =>
    expect(handset().push(nitrox(32)).push(nitrox(32)).undo().gases).toEqual([
      '21/0 to 56',
    ]));

  test.each([
    ['depth', wrist => wrist.push(nitrox(32, {}, 36))],
    ['analysis', wrist => wrist.fill([analysed(32.4)])],
  ])(
    'a new %s that changed no key is not lost by undoing the brightness before it',
    (_, change) =>
      expect(
        change(
          handset()
            .push(nitrox(32))
            .fill([analysed(32.1)])
            .send({brightness: 'low'}),
        ).status.undo,
      ).toBeNull(),
  );

  test('a push that changed nothing has no undo', () => {
    const wrist = handset().push(nitrox(21));
    expect(wrist.status.undo).toBeNull();
    expect(wrist.plan({kind: 'undo', redo: false}).write.values).toEqual({});
  });

  test('a second tap on Undo is no redo', () =>
    expect(
      handset().push(nitrox(32)).undo().plan({kind: 'undo', redo: false}).write
        .values,
    ).toEqual({}));

  test('a value beyond the catalogue comes back by undo, or by being put back', () => {
    const wrist = handset({gfLow: 5}).send({gfLow: 40}).undo();
    expect(wrist.holds.gfLow).toBe(5);
    expect(wrist.byHand({gfLow: 40}).restore().holds.gfLow).toBe(5);
  });

  test('a GF low doesn’t come back over a GF high that was lowered since', () => {
    const wrist = handset({gfLow: 70})
      .send({gfLow: 30})
      .byHand({gfHigh: 60})
      .undo();
    expect(codes(wrist.planned.blocks)).toEqual(['settingOrder']);
  });

  test('its preview has the MOD that it will send', () => {
    const wrist = handset()
      .push(nitrox(32))
      .push(nitrox(36))
      .byHand({ppo2Max: 1.2});
    expect(comesBack(wrist)).toEqual(['gas 1: 36/0 to 28 > 32/0 to 27']);
  });

  test('a MOD that was too deep is not offered back', () =>
    expect(handset({'gas1.o2': 30}).push(nitrox(30)).status.undo).toBeNull());

  test('a warning that she had accepted is not asked again', () => {
    const wrist = handset()
      .push(nitrox(32, {}, 36))
      .push(nitrox(28))
      .undo();
    expect(codes(wrist.status.warnings)).toEqual(['modShallow']);
    expect(wrist.planned.toConfirm).toEqual([]);
  });

  test('a gas comes back with the MOD of today’s limit', () =>
    expect(
      handset().push(nitrox(32)).push(nitrox(36)).byHand({ppo2Max: 1.2}).undo()
        .gases,
    ).toEqual(['32/0 to 27']));
});

describe('what was changed by hand since is left alone', () => {
  test('a gas stays whole, and at its depth, while the GF comes back', () => {
    const wrist = handset()
      .push(bottomMix)
      .push(nitrox(32, {gfLow: 40}))
      .byHand({'gas1.o2': 31})
      .undo();
    expect(wrist.sent).toEqual({gfLow: 30});
    expect(wrist.setup.plannedDepthM).toBe(25);
  });

  test('that gas keeps its analysis, while the other gets its earlier one', () => {
    const wrist = handset()
      .push(trimix)
      .fill([analysed(18.4, 44), analysed(49.5)])
      .fill([analysed(19.2, 44), analysed(50.9), analysed(100)])
      .byHand({'gas2.mod': 18})
      .undo();
    expect(
      diveCardFacts([wrist]).gases.map(({analysis}) => analysis?.o2),
    ).toEqual([18.4, 50.9, undefined]);
  });

  test('with nothing left, there is no undo, also once she keeps her change', () => {
    const wrist = handset().send({gfLow: 40}).byHand({gfLow: 50});
    expect(wrist.status.undo).toBeNull();
    expect(wrist.keep().status.undo).toBeNull();
  });

  test('a value found after a dropped link may be hers', () => {
    const wrist = handset()
      .push(gfs(40, 80), {linkDrops: true})
      .byHand({gfLow: 50, waterType: 'fresh'});
    expect(comesBack(wrist)).toEqual(['gfHigh: 80 > 85']);
  });

  test('but a gas that was half written before the link dropped comes back', () => {
    const wrist = handset()
      .push(nitrox(32))
      .push(bottomMix, {linkDrops: true, ignores: ['gas1.o2']})
      .read();
    expect(wrist.undo().gases).toEqual(['32/0 to 33']);
  });

  test('a value that landed late and was then set back by hand is hers', () =>
    expect(
      halfWritten().byHand({'gas1.o2': 18}).byHand({'gas1.o2': 32}).status.undo,
    ).toBeNull());
});

describe('a mismatch and its retries are one write', () => {
  test('undoing the mismatch gives EAN32, and ends the doubt', () => {
    const wrist = halfWritten().undo();
    expect(wrist.gases).toEqual(['32/0 to 33']);
    expect(wrist.status.verdict).toBe('verified');
  });

  test('its redo gives the 18/45 that she chose, and not 32/45', () =>
    expect(halfWritten().undo().undo().gases).toEqual(['18/45 to 67']));

  test('its redo gives 32/45 if she had kept that', () => {
    const wrist = handset()
      .push(nitrox(32))
      .push(plan('Rich', 25, [gas(36, 45)]), {ignores: ['gas1.o2']})
      .keep();
    expect(wrist.undo().gases).toEqual(['32/0 to 33']);
    expect(wrist.undo().gases).toEqual(['32/45 to 28']);
  });

  test.each([
    ['pushing again', wrist => wrist.push(bottomMix)],
    ['putting it back', wrist => wrist.restore()],
    [
      'two more tries',
      wrist => wrist.restore({ignores: ['gas1.o2']}).restore(),
    ],
    ['landing late', wrist => wrist.byHand({'gas1.o2': 18})],
  ])('after %s, undo gives EAN32 at its depth', (_, mend) => {
    const wrist = mend(halfWritten()).undo();
    expect(wrist.gases).toEqual(['32/0 to 33']);
    expect(wrist.setup.plannedDepthM).toBe(25);
  });

  test('what the first try did write comes back with what the retry wrote, and so for the redo', () => {
    const wrist = handset()
      .push(gfs(40, 80), {ignores: ['gfLow']})
      .restore();
    expect(wrist.undo().sent).toEqual({gfLow: 30, gfHigh: 85});
    expect(wrist.undo().sent).toEqual({gfLow: 40, gfHigh: 80});
  });

  test('a value that she set by hand between the tries is the one that comes back', () => {
    const wrist = handset()
      .push(gfs(40, 80), {ignores: ['gfLow']})
      .byHand({gfHigh: 70})
      .push(gfs(40, 80));
    expect(wrist.undo().sent).toEqual({gfLow: 30, gfHigh: 70});
  });

  test('after a retry that failed too, undo sends just what gives EAN32', () =>
    expect(
      halfWritten()
        .restore({ignores: ['gas1.o2']})
        .undo().sent,
    ).toEqual({'gas1.o2': 32, 'gas1.he': 0, 'gas1.mod': 33}));

  test('an ignored value that she kept is not sent again', () =>
    expect(
      handset()
        .push(gfs(40, 80), {ignores: ['gfLow']})
        .keep()
        .undo().sent,
    ).toEqual({gfHigh: 85}));

  test('a wrong value comes back whether she kept it or not', () => {
    const wrist = handset().push(gfs(40, 80), {
      upsets: {gfLow: 35, gfHigh: 75},
    });
    wrist.keep({...wrist.holds, gfHigh: 80});
    expect(wrist.undo().sent).toEqual({gfLow: 30, gfHigh: 85});
  });

  test('a key that the write upset comes back too', () =>
    expect(
      handset()
        .send({gfLow: 40}, {upsets: {waterType: 'fresh'}})
        .undo().sent,
    ).toEqual({gfLow: 30, waterType: 'salt'}));

  test('a write of a key that is not in doubt is no retry', () => {
    const wrist = handset()
      .push(gfs(40, 80), {upsets: {gfLow: 35}})
      .send({gfHigh: 70});
    expect(wrist.undo().sent).toEqual({gfHigh: 80});
  });

  test('nor is a write after the retry that worked', () =>
    expect(halfWritten().restore().push(nitrox(36)).undo().gases).toEqual([
      '18/45 to 67',
    ]));

  test('with another write in between, undo still never gives 32/45', () => {
    const wrist = halfWritten()
      .send({brightness: 'low'})
      .push(nitrox(36))
      .undo();
    expect(wrist.gases).toEqual(['32/0 to 33']);
    expect(wrist.holds.brightness).toBe('low');
  });

  test('a write that upsets the gas in doubt is undone to EAN32, and redone to 18/45', () => {
    const wrist = halfWritten().send(
      {brightness: 'low'},
      {upsets: {'gas1.he': 10}},
    );
    expect(wrist.undo().gases).toEqual(['32/0 to 33']);
    expect(wrist.undo().gases).toEqual(['18/45 to 67']);
  });

  test('a limit that lowers the MOD of a gas in doubt is undone without touching its mix', () => {
    const wrist = handset()
      .push(bottomMix, {upsets: {'gas1.he': 40}})
      .send({ppo2Max: 1.3});
    expect(wrist.undo().sent).toEqual({ppo2Max: 1.4, 'gas1.mod': 67});
  });

  test.each([
    ['lowers', wrist => wrist.send({ppo2Max: 1.1})],
    ['upsets', wrist => wrist.send({gfLow: 40}, {upsets: {'gas1.mod': 40}})],
  ])(
    'undoing a write that %s a wrong MOD doesn’t bring the wrong one back',
    (_, write) => {
      const wrist = write(
        handset().push(bottomMix, {upsets: {'gas1.mod': 60}}),
      );
      expect(wrist.undo().gases).toEqual(['18/45 to 56']);
    },
  );

  test('a write that took nothing offers no undo of the push before it', () => {
    const wrist = handset()
      .push(nitrox(32))
      .send({gfLow: 40}, {ignores: ['gfLow']});
    expect(wrist.status.undo).toBeNull();
    expect(wrist.keep().byHand({gfLow: 40}).status.undo).toBeNull();
  });
});

describe('an undo that fails', () => {
  const failed = fault => handset().push(gfs(40, 80)).undo(fault);

  test('can be tried again, and only then is there a redo', () => {
    const wrist = failed({upsets: {gfLow: 35}});
    expect(wrist.status.undo.redo).toBe(false);
    expect(comesBack(wrist)).toEqual(['gfLow: 35 > 30']);
    expect(wrist.undo().status).toMatchObject({
      verdict: 'verified',
      undo: {redo: true},
    });
    expect(wrist.undo().sent).toEqual({gfLow: 40, gfHigh: 80});
  });

  test('its second try leaves out a value that she put right, but not one that is as pushed again', () => {
    const wrist = failed({upsets: {gfLow: 35, gfHigh: 75}}).byHand({
      gfLow: 30,
      gfHigh: 80,
    });
    expect(wrist.undo().sent).toEqual({gfHigh: 85});
  });

  test('its second try also takes back what the first upset', () =>
    expect(comesBack(failed({upsets: {waterType: 'fresh'}}))).toEqual([
      'waterType: fresh > salt',
    ]));

  test('a push after it is undone to what she had chosen before', () =>
    expect(
      failed({upsets: {gfLow: 35}})
        .send({gfLow: 50})
        .undo().sent,
    ).toEqual({gfLow: 40}));
});

test('the doubt about a gas that should be off ends when it is off, whatever its mix', () => {
  const wrist = handset()
    .sendGases({1: gas(50, 0, 'deco')})
    .undo({ignores: ['gas2.enabled', 'gas2.o2']});
  expect(wrist.status.verdict).toBe('inDoubt');
  expect(wrist.byHand({'gas2.enabled': false}).status.verdict).toBe('verified');
});
