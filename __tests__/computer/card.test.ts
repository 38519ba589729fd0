import {diveCardFacts, newestGasesFirst, tickedOf} from '../../diving';
import {
  analysed,
  backupHandset,
  bothWith,
  display,
  ean50,
  feet,
  fillAll,
  gas,
  handset,
  leftBehind,
  names,
  nitrox,
  now,
  olderHandset,
  oxygen,
  pushAll,
  slot,
  trimix,
  unread,
  waitMinutes,
  withDeco,
} from './support';

const card = (...computers) => diveCardFacts(computers);

describe('computers that agree', () => {
  test('share one green card, as old as its oldest reading', () => {
    const [wrist, backup] = bothWith(trimix);
    const readAt = now();
    waitMinutes(3);
    expect(card(wrist.read(), backup)).toMatchObject({
      verdict: 'verified',
      readAt,
      devices: [{id: 'Wrist'}, {id: 'Backup'}],
      gases: [{shownModM: 67}, {shownModM: 21}, {shownModM: 6}],
      deeperMods: [],
      others: [{device: {id: 'Backup'}, gases: [], mode: false}],
      warnings: [],
    });
  });

  test('show the shallowest MOD of each gas, and name the computer with a deeper one', () => {
    const both = pushAll([handset(), olderHandset()], withDeco(ean50));
    for (const order of [both, [...both].reverse()]) {
      expect(card(...order)).toMatchObject({
        verdict: 'verified',
        gases: [{shownModM: 56}, {shownModM: 18}],
        deeperMods: [{device: {id: 'Wrist'}, held: {shownModM: 21}}],
      });
    }
  });

  test('show 21 m, and not the 70 ft that was typed, where one’s limit allows only that', () => {
    const [wrist, backup] = bothWith(withDeco({...ean50, modLimitM: feet(70)}));
    expect(
      card(wrist, backup.send({ppo2MaxDeco: 1.55})).gases[1].shownModM,
    ).toBe(21);
  });

  test('have the verdict of the worse one', () => {
    const [wrist, backup] = bothWith(nitrox(32, {gfLow: 40}));
    expect(card(wrist, backup.byHand({gfLow: 50})).verdict).toBe('changed');
    expect(card(wrist.byHand({gfHigh: 99}), backup).verdict).toBe('warned');
  });
});

describe('computers that differ are not green', () => {
  test('Backup holds EAN29, Wrist holds EAN33', () => {
    const [wrist, backup, older] = pushAll(
      [handset(), backupHandset(), olderHandset()],
      nitrox(29),
    );
    fillAll([wrist, older], [analysed(33.1)]);
    expect(card(backup, wrist, older)).toMatchObject({
      verdict: 'differ',
      shown: {device: {id: 'Wrist'}},
      gases: [{shownModM: 32}],
      deeperMods: [],
      others: [
        {gases: []},
        {
          device: {id: 'Backup'},
          gases: [{own: {gas: {o2: 29}}, shown: {gas: {o2: 33}}}],
        },
      ],
    });
  });

  test('a gas is on in only one of them', () => {
    const [wrist, backup] = [handset(), backupHandset(slot(3, oxygen, 6))];
    expect(card(wrist, backup).others[0].gases).toMatchObject([
      {own: {slot: 2}, shown: undefined},
    ]);
    expect(card(backup, wrist).others[0].gases).toMatchObject([
      {own: undefined, shown: {slot: 2}},
    ]);
  });

  test('the same mix has another role', () =>
    expect(
      card(handset(slot(2, ean50, 18)), backupHandset(slot(2, gas(50), 18)))
        .verdict,
    ).toBe('differ'));

  test('one is in gauge mode', () =>
    expect(card(handset(), backupHandset({diveMode: 'gauge'}))).toMatchObject({
      verdict: 'differ',
      others: [{mode: true}],
    }));

  test('but one that reports no mode differs in none', () => {
    const plain = unread({}, 'Plain');
    delete plain.holds.diveMode;
    expect(card(handset(), plain.read()).verdict).toBe('read');
  });

  test('a doubt outranks the difference that it causes, and its gas is not the one shown', () => {
    const both = pushAll([handset(), backupHandset()], nitrox(32), {
      Wrist: {ignores: ['gas1.o2']},
    });
    expect(card(...both)).toMatchObject({
      verdict: 'inDoubt',
      shown: {device: {id: 'Backup'}},
    });
  });
});

describe('what is not known is not shown', () => {
  test('a computer with an unconfirmed write has no gases on the card', () =>
    expect(card(handset().push(nitrox(32), {linkDrops: true}))).toMatchObject({
      verdict: 'inDoubt',
      shown: undefined,
      gases: [],
    }));

  test('one that was never read keeps the card from green', () => {
    const [backup, wrist] = [unread({}, 'Backup'), handset().push(nitrox(32))];
    expect(card(backup, wrist)).toMatchObject({
      verdict: 'read',
      readAt: now(),
      others: [],
    });
    expect(card(backup).readAt).toBeUndefined();
  });

  test('no computer is no claim', () => expect(card().verdict).toBe('read'));
});

describe('a display', () => {
  test('has no say beside a handset until it is sent something', () => {
    const [hud, wrist] = [display(), handset().push(nitrox(32))];
    expect(card(hud, wrist)).toMatchObject({
      verdict: 'verified',
      devices: [{id: 'Wrist'}],
    });
    hud.send({brightness: 'low'}).byHand({brightness: 'high'});
    expect(card(hud, wrist)).toMatchObject({verdict: 'changed', others: []});
  });

  test('has a card of its own when it is alone', () =>
    expect(card(display())).toMatchObject({
      shown: {device: {id: 'Display'}},
      gases: [],
    }));
});

test('a warning names its computer, unless all with gases have it', () => {
  const hud = display().send({brightness: 'low'});
  const [wrist, backup] = bothWith(nitrox(32, {}, 36));
  const {warnings} = card(wrist, backup.byHand({gfHigh: 99}), hud);
  expect(
    warnings.map(({finding, devices}) => [finding.code, names(devices)]),
  ).toEqual([
    ['modShallow', []],
    ['thinMargin', ['Backup']],
  ]);
});

describe('the gases that the diver chose last', () => {
  const newest = computers => names(newestGasesFirst(computers))[0];

  test('are not decided by a later brightness, or by a push that was refused', () => {
    const [wrist, backup] = bothWith(nitrox(32));
    backup.push(nitrox(36));
    wrist.send({brightness: 'low'}).push(nitrox(28), {refuses: 'range'});
    expect(newest([wrist, backup])).toBe('Backup');
  });

  test('are not those of a backup that missed the fill and then had a MOD lowered', () => {
    const [wrist, backup] = fillAll(
      bothWith(trimix),
      {1: leftBehind},
      {Backup: {notSent: 'notFound'}},
    );
    expect(newest([backup.send({ppo2Max: 1.3}), wrist])).toBe('Wrist');
  });

  test('are those of a fill, even if it had nothing to send', () => {
    const [wrist, backup] = bothWith(nitrox(32));
    expect(newest([wrist.push(nitrox(36)), backup.fill({})])).toBe('Backup');
  });

  test('after one push to both, are those that she changed by hand', () => {
    const [wrist, backup] = bothWith(nitrox(32, {gfLow: 40}));
    expect(newest([wrist, backup.byHand({gfLow: 50})])).toBe('Wrist');
    backup.byHand(slot(1, gas(36), 28));
    expect([newest([wrist, backup]), newest([backup, wrist])]).toEqual([
      'Backup',
      'Backup',
    ]);
  });
});

describe('the ticked computers', () => {
  const unticked = computer => ({
    device: computer.device,
    state: {...computer.state, selected: false},
  });

  test('a new one starts ticked', () =>
    expect(names(tickedOf([unticked(handset()), backupHandset()]))).toEqual([
      'Backup',
    ]));

  test('where none is, all are', () =>
    expect(names(tickedOf([handset(), backupHandset()].map(unticked)))).toEqual(
      ['Wrist', 'Backup'],
    ));

  test('one that this phone has never read doesn’t untick the others', () =>
    expect(
      names(tickedOf([unticked(handset()), unread({}, 'Backup')])),
    ).toEqual(['Wrist', 'Backup']));
});

test('of two equal MODs the card shows the one that is too deep, but never a deeper one', () => {
  const shown = values =>
    diveCardFacts([handset(), backupHandset(values)]).gases[0];
  expect(shown({ppo2Max: 1.3})).toMatchObject({modM: 56, tooDeep: true});
  expect(shown({'gas1.mod': 70})).toMatchObject({modM: 56, tooDeep: false});
  expect(
    diveCardFacts([handset({ppo2Max: 1.3}), backupHandset()]).gases[0].tooDeep,
  ).toBe(true);
});

test('gauge mode on both computers names neither', () =>
  expect(
    diveCardFacts([
      handset({diveMode: 'gauge'}),
      backupHandset({diveMode: 'gauge'}),
    ]).warnings[0].devices,
  ).toEqual([]));
