import {editedGases, editedSlotsAndKeys, modCorrections} from '../../diving';
import {
  analysed,
  codes,
  display,
  ean50,
  gas,
  handset,
  lines,
  nitrox,
  oxygen,
  rebreather,
  settingsOnly,
  slot,
  trimix,
  unread,
  withDeco,
} from './support';

const pending = computer => editedSlotsAndKeys(computer.contents.edits);

describe('what Settings sends', () => {
  test('an edited gas goes whole, with the MOD at the edited limit, and the others don’t go', () => {
    const wrist = handset()
      .push(withDeco(ean50))
      .edit({}, {0: gas(32)})
      .send({ppo2Max: 1.3});
    expect(wrist.sent).toEqual({ppo2Max: 1.3, ...slot(1, gas(32), 30)});
  });

  test('a second bailout gets the deco limit, since the computer holds a leaner one', () =>
    expect(rebreather().sendGases({2: gas(50, 0, 'bailout')}).gases[2]).toBe(
      '50/0 to 22',
    ));

  test('a key outside the catalogue is written where she edited it', () =>
    expect(handset({logo: 'fish'}).send({logo: 'whale'}).sent).toEqual({
      logo: 'whale',
    }));

  test('setting the units or the clock sends nothing else, and leaves other edits pending', () => {
    const wrist = handset({clockOffsetMin: 60}).edit({gfLow: 40});
    expect(wrist.run({kind: 'units', units: 'imperial'}).sent).toEqual({
      units: 'imperial',
    });
    expect(wrist.run({kind: 'clock'}).sent).toEqual({clockOffsetMin: 0});
    expect(pending(wrist)).toEqual(['gfLow']);
  });

  test('the editor shows the edits over the computer’s gases, with their analyses and switch depths', () => {
    const wrist = handset()
      .push(trimix)
      .fill({1: analysed(51.8)})
      .edit({}, {0: gas(21, 35), 2: null});
    expect(
      editedGases(wrist.contents.edits, wrist.holds, wrist.setup.gases),
    ).toMatchObject([
      gas(21, 35),
      {analysedO2: 51.8, modLimitM: 21},
      null,
      null,
      null,
    ]);
  });
});

describe('what blocks a send', () => {
  test.each([
    ['a GF out of range', {gfLow: 5}, {}, {code: 'settingRange', key: 'gfLow'}],
    [
      'a GF that is no number',
      {gfLow: '40'},
      {},
      {code: 'settingRange', key: 'gfLow'},
    ],
    [
      'text for a maker’s own number',
      {cns: 'none'},
      {},
      {code: 'settingRange', key: 'cns'},
    ],
    [
      'a mix over 100%',
      {},
      {1: gas(60, 50)},
      {code: 'mixInvalid', fault: 'sum', gas: 1},
    ],
    ['switching off gas 1', {}, {0: null}, {code: 'startGasOff', gas: 0}],
  ])('%s', (_, values, gases, block) =>
    expect(handset({cns: 0}).previewEdits(values, gases).blocks).toEqual([
      {...block, level: 'block'},
    ]),
  );

  test('a value that firmware allows beyond the catalogue may stay', () =>
    expect(
      handset({gfLow: 5}).previewEdits({brightness: 'low'}).blocks,
    ).toEqual([]));

  test('an impossible mix on the computer stops neither another gas nor its own switching off', () => {
    const wrist = handset(slot(2, gas(60, 50), 10));
    expect(wrist.previewEdits({}, {0: gas(32)}).blocks).toEqual([]);
    expect(wrist.previewEdits({}, {1: null}).blocks).toEqual([]);
  });

  test('ppO2 max over the deco limit, whichever is edited; but a computer that has them so still takes a fill', () => {
    const blocks = (held, edited) =>
      codes(handset(held).previewEdits(edited).blocks);
    expect(blocks({ppo2MaxDeco: 1.4}, {ppo2Max: 1.5})).toEqual([
      'settingOrder',
    ]);
    expect(blocks({ppo2Max: 1.5}, {ppo2MaxDeco: 1.4})).toEqual([
      'settingOrder',
    ]);
    expect(
      handset({ppo2Max: 1.5, ppo2MaxDeco: 1.4}).fill([analysed(32)]).gases,
    ).toEqual(['32/0 to 36']);
  });

  test('closed circuit with no diluent is not blocked, but put to the diver', () =>
    expect(handset().previewEdits({diveMode: 'ccr'})).toMatchObject({
      blocks: [],
      toConfirm: [{code: 'modeConflict'}],
    }));

  test('a blocked limit lowers no MOD in the preview', () =>
    expect(lines(handset().previewEdits({ppo2Max: 0.5}).changes)).toEqual([
      'ppo2Max: 1.4 > 0.5',
    ]));
});

describe('an edit is pending', () => {
  test('through a reading, until it is sent', () => {
    const wrist = handset()
      .edit({gfLow: 40}, {1: ean50})
      .edit({gfHigh: 80}, {2: oxygen})
      .read();
    expect(pending(wrist)).toEqual([1, 2, 'gfLow', 'gfHigh']);
    expect(wrist.status.settings).toBe('pending');
    expect(wrist.send({}).status.settings).toBe('synced');
  });

  test('until it is discarded, typed back, or set on the computer', () => {
    const wrist = handset().edit(
      {gfLow: 40, gfHigh: 80},
      {0: gas(32), 1: ean50},
    );
    expect(pending(wrist.edit({}, {}, [1]))).toEqual([0, 'gfLow', 'gfHigh']);
    expect(pending(wrist.edit({gfLow: 30}, {0: gas(21)}))).toEqual(['gfHigh']);
    expect(pending(wrist.byHand({gfHigh: 80}))).toEqual([]);
  });

  test('only for a key that the computer has', () => {
    expect(pending(display().edit({gfLow: 40}, {0: gas(32)}))).toEqual([]);
    expect(unread().edit({gfLow: 40}).keep().contents).toBeNull();
  });

  test('until a profile writes the same gas or setting', () => {
    const wrist = handset().edit({gfLow: 40, brightness: 'low'}, {0: gas(32)});
    expect(pending(wrist.push(nitrox(36, {gfLow: 45})))).toEqual([
      'brightness',
    ]);
  });

  test('until a corrected MOD replaces its gas', () => {
    const wrist = handset({'gas1.o2': 30}).edit({}, {0: gas(36)});
    expect(
      pending(
        wrist.run({kind: 'settings', edits: modCorrections(wrist.state)}),
      ),
    ).toEqual([]);
  });

  test('through a profile that is refused, or that only lowers that gas’s MOD', () => {
    const wrist = handset().edit({}, {0: gas(32)});
    expect(pending(wrist.push(nitrox(36), {refuses: 'range'}))).toEqual([0]);
    expect(pending(wrist.push(settingsOnly({ppo2Max: 1.2})))).toEqual([0]);
  });

  test('if it was made after the push began', () => {
    const wrist = handset()
      .edit({gfLow: 40}, {0: gas(32)})
      .push(nitrox(36, {gfLow: 45}), {linkDrops: true});
    expect(pending(wrist.edit({gfLow: 30}, {0: gas(21)}).read())).toEqual([
      0,
      'gfLow',
    ]);
  });
});

describe('a send that fails', () => {
  test.each([
    ['refused', {refuses: 'range'}],
    ['ignored', {ignores: ['gfLow']}],
  ])('an edit that is %s stays, as failed', (_, fault) => {
    const wrist = handset()
      .send({gfLow: 40}, fault)
      .run({kind: 'units', units: 'imperial'});
    expect(pending(wrist)).toEqual(['gfLow']);
    expect(wrist.status.settings).toBe('failed');
  });

  test('a computer out of range, or a refused profile, leaves the edits pending and not failed', () => {
    expect(
      handset().send({gfLow: 40}, {notSent: 'notFound'}).status.settings,
    ).toBe('pending');
    expect(
      handset().edit({gfLow: 40}).push(nitrox(32), {refuses: 'range'}).status
        .settings,
    ).toBe('pending');
  });

  test('another edit ends the refusal, once she has seen it', () => {
    const wrist = handset().send({gfLow: 40}, {refuses: 'range'});
    expect(wrist.edit({gfLow: 45}).status.settings).toBe('failed');
    expect(wrist.seeResults().edit({gfLow: 50}).status.settings).toBe(
      'pending',
    );
  });

  test('an edit ends neither a profile’s refusal nor a verified send', () => {
    const wrist = handset()
      .push(nitrox(32), {refuses: 'range'})
      .send({gfLow: 40})
      .seeResults();
    expect(wrist.edit({gfLow: 45}).results).toEqual([
      'profile refused',
      'settings verified',
    ]);
  });

  test('keeping what the computer holds ends that edit alone', () => {
    const wrist = handset()
      .send({gfLow: 40}, {ignores: ['gfLow']})
      .edit({brightness: 'low'});
    expect(pending(wrist.keep())).toEqual(['brightness']);
  });
});
