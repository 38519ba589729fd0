import {computerWarnings, findingKey, withWarningsAccepted} from '../../diving';
import {
  analysed,
  codes,
  display,
  ean50,
  gas,
  handset,
  lines,
  nitrox,
  rebreather,
  slot,
  unread,
} from './support';

describe('green means all of it', () => {
  test('a computer that was only read, or not even that, claims nothing', () => {
    for (const computer of [handset(), unread()]) {
      expect(computer.status).toMatchObject({
        verdict: 'read',
        doubt: null,
        differences: [],
        missed: [],
        warnings: [],
        toConfirm: [],
        settings: 'synced',
        undo: null,
      });
    }
  });

  test('a MOD that was changed by hand is not green, even to a shallower one', () => {
    const wrist = handset().push(nitrox(32));
    expect(wrist.status.verdict).toBe('verified');
    expect(wrist.byHand({'gas1.mod': 32}).status.verdict).toBe('changed');
    expect(lines(wrist.status.differences)).toEqual([
      'gas 1: 32/0 to 33 > 32/0 to 32',
    ]);
    expect(wrist.byHand({'gas1.mod': 34}).status.verdict).toBe('warned');
    expect(wrist.byHand({'gas1.mod': 33}).status.verdict).toBe('verified');
  });

  test('a depth alarm and fresh water that a factory reset took away are named', () => {
    const wrist = handset()
      .send({depthAlarmM: 30, waterType: 'fresh'})
      .byHand(unread().holds);
    expect(lines(wrist.status.differences)).toEqual([
      'depthAlarmM: 30 > 40',
      'waterType: fresh > salt',
    ]);
  });

  test.each([
    ['a setting that she never chose', {brightness: 'low'}],
    ['the mix in a slot that is off', {'gas2.o2': 80}],
    ['a key outside the catalogue', {cns: 40}],
  ])('%s may change', (_, values) => {
    const wrist = handset({cns: 12})
      .send({cns: 0})
      .fill([analysed(32)]);
    expect(wrist.byHand(values).status.verdict).toBe('verified');
  });

  test('a red warning keeps it from green until it is accepted, and a worse one does again', () => {
    const wrist = handset()
      .push(nitrox(32, {}, 36))
      .byHand({gfHigh: 97});
    expect(codes(wrist.status.toConfirm)).toEqual(['thinMargin']);
    wrist.state = withWarningsAccepted(
      wrist.state,
      wrist.status.toConfirm.map(findingKey),
    );
    expect(wrist.status.verdict).toBe('verified');
    expect(codes(wrist.status.warnings)).toEqual(['modShallow', 'thinMargin']);
    expect(wrist.byHand({gfHigh: 99}).status.verdict).toBe('warned');
  });
});

describe('a value that changed', () => {
  const changedGf = () =>
    handset({cns: 0}).send({gfLow: 40, gfHigh: 80}).byHand({gfLow: 50});

  test('is still named after a nitrox with no GF, whose own result is Verified', () => {
    const wrist = changedGf().push(nitrox(32));
    expect(wrist.results).toEqual(['profile verified']);
    expect(lines(wrist.status.differences)).toEqual(['gfLow: 40 > 50']);
  });

  test('can be put back, alone', () => {
    const wrist = changedGf().restore();
    expect(wrist.sent).toEqual({gfLow: 40});
    expect(wrist.status.verdict).toBe('verified');
  });

  test('can be kept, and is then her choice beside the others', () => {
    const wrist = changedGf().keep();
    expect(wrist.status.verdict).toBe('verified');
    expect(
      lines(wrist.byHand({gfLow: 40, gfHigh: 70}).status.differences),
    ).toEqual(['gfLow: 50 > 40', 'gfHigh: 80 > 70']);
  });

  test('is not kept if it has changed again since she saw it', () => {
    const wrist = changedGf().byHand({gfHigh: 75});
    const shown = wrist.holds;
    expect(
      lines(wrist.byHand({gfLow: 60}).keep(shown).status.differences),
    ).toEqual(['gfLow: 40 > 60']);
  });

  test('a gas is put back whole, and one that should be off is only switched off', () => {
    const wrist = handset()
      .fill([analysed(32)])
      .byHand({'gas1.o2': 28, ...slot(2, ean50, 21)});
    expect(wrist.restore().sent).toEqual({
      ...slot(1, gas(32), 33),
      'gas2.enabled': false,
    });
  });

  test('a switch that she turned off is put back', () => {
    const wrist = handset({flipScreen: true})
      .send({flipScreen: false})
      .byHand({flipScreen: true});
    expect(wrist.restore().sent).toEqual({flipScreen: false});
  });

  test('a gas that is put back gets the MOD of today’s limit', () => {
    const wrist = handset()
      .fill([analysed(32)])
      .byHand({ppo2Max: 1.2, ...slot(1, gas(21), 47)});
    expect(wrist.restore().gases).toEqual(['32/0 to 27']);
  });
});

test('a damaged record is a doubt until the diver has seen all that the computer holds', () => {
  const wrist = handset({cns: 0});
  wrist.state = {...wrist.state, damaged: true};
  const shown = wrist.holds;
  expect(wrist.byHand({gfLow: 40}).keep(shown).status).toMatchObject({
    verdict: 'inDoubt',
    doubt: 'damaged',
  });
  expect(wrist.byHand({gfLow: 30, cns: 5}).keep(shown).status.doubt).toBeNull();
});

describe('the warnings of what a computer holds', () => {
  const warnings = computer => computerWarnings(computer.holds, computer.setup);

  test('name each gas by its slot, whichever are off before it', () =>
    expect(
      warnings(handset({...slot(3, ean50, 21), ...slot(5, ean50, 21)})),
    ).toMatchObject([{code: 'duplicateGas', gas: 4, first: 2}]));

  test('closed circuit needs a diluent, and open circuit has none', () => {
    expect(warnings(handset({diveMode: 'ccr'}))).toEqual([
      {code: 'modeConflict', level: 'confirm', mode: 'ccr'},
    ]);
    expect(warnings(rebreather().byHand({diveMode: 'oc'}))).toMatchObject([
      {code: 'modeConflict', mode: 'oc'},
    ]);
    expect(warnings(rebreather())).toEqual([]);
  });

  test('a display in closed circuit has no gases to conflict with', () =>
    expect(warnings(display().byHand({diveMode: 'ccr'}))).toEqual([]));

  test('an impossible mix has no MOD to be past, and hides no other warning', () =>
    expect(
      codes(
        warnings(handset({gfHigh: 99, ...slot(2, gas(80, 40, 'deco'), 56)})),
      ),
    ).toEqual(['thinMargin']));
});
