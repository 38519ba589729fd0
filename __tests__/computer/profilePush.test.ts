import {checkProfile, countChanged, findingKey, isPartial} from '../../diving';
import {
  closedCircuit,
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
  twoSlots,
  withDeco,
} from './support';

describe('what a profile writes', () => {
  test('its gas, its ppO2 limit and its mode, and every unused slot is switched off', () => {
    const wrist = handset().push(nitrox(32));
    expect(wrist.sent).toEqual({
      ppo2Max: 1.4,
      diveMode: 'oc',
      ...slot(1, gas(32), 33),
      'gas2.enabled': false,
      'gas3.enabled': false,
      'gas4.enabled': false,
      'gas5.enabled': false,
    });
    expect(wrist.outcome.limitations).toEqual({
      gasesLeftOut: false,
      keysLeftOut: [],
      loweredMods: [],
      keptMods: [],
    });
    expect(isPartial(wrist.outcome.limitations)).toBe(false);
    expect(wrist.state.results[0].origin).toMatchObject({
      kind: 'profile',
      id: 'nitrox 32',
      name: 'Nitrox 32',
    });
  });

  test('the oxygen in an eighth slot is switched off too', () => {
    const wrist = handset(slot(8, oxygen, 6), 'Wrist', 8).push(nitrox(32));
    expect(wrist.gases).toEqual(['32/0 to 33']);
  });

  test('a gas is one change, and a slot that stays off is none', () => {
    const {changes} = handset(slot(2, ean50, 21)).preview(
      nitrox(32, {gfLow: 40}),
    );
    expect(lines(changes)).toEqual([
      'gfLow: 30 > 40',
      'gas 1: 21/0 to 56 > 32/0 to 33',
      'gas 2: 50/0 to 21 > off',
    ]);
    expect(countChanged(changes)).toBe(3);
    expect(changes[0]).toStrictEqual({key: 'gfLow', from: 30, to: 40});
  });

  test('a key outside the catalogue is never written by a profile', () => {
    const wrist = handset({cns: 12}).push(settingsOnly({cns: 0, gfLow: 40}));
    expect(wrist.sent).toEqual({gfLow: 40});
  });
});

describe('a computer that can’t take all of it', () => {
  test('three gases are refused by a computer with two slots, and none is dropped', () => {
    const small = twoSlots().push(trimix);
    expect(small.planned.blocks).toEqual([
      {code: 'tooManyGases', level: 'block', limit: 2},
    ]);
    expect(small.gases).toEqual(['21/0 to 56']);
  });

  test('two gases fit two slots', () =>
    expect(twoSlots().push(withDeco(ean50)).gases).toEqual([
      '21/0 to 56',
      '50/0 to 21',
    ]));

  test('a display takes its own settings, and says that the gases and limits were left out', () => {
    const hud = display().push(nitrox(32, {brightness: 'high'}));
    expect(hud.sent).toEqual({brightness: 'high'});
    expect(hud.outcome.limitations).toMatchObject({
      gasesLeftOut: true,
      keysLeftOut: ['ppo2Max', 'diveMode'],
    });
    expect(hud.setup.plannedDepthM).toBeNull();
  });

  test('a display takes all of a profile of display settings, and part of one with a GF', () => {
    const partial = values =>
      isPartial(display().push(settingsOnly(values)).outcome.limitations);
    expect(partial({brightness: 'high'})).toBe(false);
    expect(partial({brightness: 'high', gfLow: 40})).toBe(true);
  });

  test('open circuit is never written to a rebreather', () =>
    expect(rebreather().preview(nitrox()).blocks).toEqual([
      {code: 'modeUnsupported', level: 'block', mode: 'oc'},
    ]));

  test('a rebreather takes closed circuit, and a profile with no mode', () => {
    expect(rebreather().preview(closedCircuit).blocks).toEqual([]);
    expect(rebreather().preview(settingsOnly({gfLow: 40})).blocks).toEqual([]);
  });

  test('GF low 80 is blocked over a computer’s GF high 70, and nothing else is asked', () => {
    const {blocks, toConfirm} = handset({gfHigh: 70}).preview(
      nitrox(32, {gfLow: 80}, 36),
    );
    expect(blocks).toMatchObject([
      {code: 'settingOrder', value: 80, upper: 70},
    ]);
    expect(toConfirm).toEqual([]);
  });

  test('a profile that is wrong in itself is blocked, even where the computer lacks the wrong key', () =>
    expect(
      display().preview(settingsOnly({ppo2Max: 2, brightness: 'low'})).blocks,
    ).toMatchObject([{code: 'settingRange', key: 'ppo2Max'}]));
});

describe('gases own the depth', () => {
  test('a profile with no gases leaves the mixes, their depth and the plan', () => {
    const wrist = handset()
      .push(trimix)
      .push(settingsOnly({brightness: 'low'}));
    expect(wrist.sent).toEqual({brightness: 'low'});
    expect(wrist.setup).toMatchObject({
      plannedDepthM: 60,
      profile: {name: 'Trimix'},
    });
  });

  test('it is the computer’s profile only until there is one with gases', () =>
    expect(handset().push(settingsOnly({gfLow: 40})).setup).toMatchObject({
      plannedDepthM: null,
      profile: {name: 'Settings'},
    }));

  test('18/45 is checked at the altitude of its profile', () => {
    expect(handset().push(trimix).status.warnings).toEqual([]);
    const lake = handset().push({...trimix, altitudeM: 1900});
    expect(codes(lake.status.warnings)).toEqual(['hypoxic']);
  });
});

describe('red warnings', () => {
  const tooDeep = nitrox(32, {}, 36);

  test('EAN32 at 36 m is put to the diver once, and not if she accepted it in the editor', () => {
    expect(codes(handset().preview(tooDeep).toConfirm)).toEqual(['modShallow']);
    const accepted = checkProfile(tooDeep).map(findingKey);
    expect(handset().preview({...tooDeep, accepted}).toConfirm).toEqual([]);
  });

  test('a profile’s own warning is asked for a display too', () =>
    expect(codes(display().preview(tooDeep).toConfirm)).toEqual([
      'modShallow',
    ]));

  test('the computer’s own GF high 99 is asked about with each profile of gases', () => {
    const wrist = handset({gfHigh: 99}).push(nitrox(32));
    expect(codes(wrist.planned.toConfirm)).toEqual(['thinMargin']);
    expect(wrist.status.verdict).toBe('verified');
    expect(codes(wrist.preview(nitrox(36)).toConfirm)).toEqual(['thinMargin']);
  });

  test('a brightness is not held up by that warning, and doesn’t accept it', () => {
    const wrist = handset({gfHigh: 99}).push(settingsOnly({brightness: 'low'}));
    expect(wrist.planned.toConfirm).toEqual([]);
    expect(wrist.status.verdict).toBe('warned');
  });

  test('a warning that was accepted stays so through a brightness', () =>
    expect(
      handset().push(tooDeep).send({brightness: 'low'}).status.verdict,
    ).toBe('verified'));

  test('a lower limit that leaves EAN32 short of its 30 m is asked about', () => {
    const wrist = handset().push(nitrox(32, {}, 30));
    expect(wrist.preview(settingsOnly({ppo2Max: 1.2})).toConfirm).toMatchObject(
      [{code: 'modShallow', modM: 27, depthM: 30}],
    );
  });
});
