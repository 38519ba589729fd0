import {deepestFillPlanM, lastFill} from '../../diving';
import {
  analysed,
  backupHandset,
  bothWith,
  codes,
  ean50,
  feet,
  fillAll,
  gas,
  handset,
  leftBehind,
  lines,
  nitrox,
  olderHandset,
  oxygen,
  rebreather,
  sheet,
  slot,
  trimix,
  twoSlots,
  unread,
  withDeco,
} from './support';

const listed = computers =>
  lastFill(computers)
    .gases.filter(Boolean)
    .map(each => `${each.gas.o2}/${each.gas.he}${each.carried ? '' : ' off'}`);
const withTrimix = () => [handset().push(trimix)];
const withNitrox = () => [handset().push(nitrox(32, {}, 30))];

describe('what the sheet opens on', () => {
  test('the gases and depth of the computer that was pushed to last', () => {
    const [wrist, backup] = bothWith(nitrox(32));
    backup.push(nitrox(36, {}, 20));
    expect(listed([wrist, backup])).toEqual(['36/0']);
    expect(lastFill([wrist, backup])).toMatchObject({
      plannedDepthM: 20,
      planned: [gas(36)],
    });
  });

  test('a gas that only the other computer has is listed as left behind', () => {
    const [small, older, wrist] = [
      twoSlots(),
      olderHandset(),
      handset().push(trimix),
    ];
    older.push(nitrox(36));
    small.push(nitrox(32));
    expect(listed([small, older, wrist])).toEqual([
      '32/0',
      '50/0 off',
      '100/0 off',
    ]);
  });

  test('the gases of the profile before are not listed', () =>
    expect(listed([handset().push(trimix).push(nitrox(32))])).toEqual([
      '32/0',
    ]));

  test('gas 1 is always carried, and is air if the computer has none', () => {
    const off = {'gas1.enabled': false};
    expect(listed([handset().push(nitrox(32)).byHand(off)])).toEqual(['32/0']);
    expect(lastFill([handset(off)]).gases[0]).toEqual({
      gas: gas(21),
      analysedAt: null,
      carried: true,
    });
  });

  test('nothing, until a computer has been read', () => {
    expect(lastFill([unread()])).toEqual({
      gases: [],
      plannedDepthM: null,
      planned: [],
    });
    expect(sheet([unread()]).canPush).toBe(false);
  });
});

describe('each row', () => {
  test('has the MOD of its analysis, and none if it is left behind', () =>
    expect(
      sheet(withTrimix(), [analysed(18.4, 44), analysed(51.8), leftBehind])
        .rows,
    ).toMatchObject([
      {slot: 0, carried: true, modM: 66},
      {slot: 1, carried: true, modM: 20},
      {slot: 2, carried: false, modM: null},
    ]));

  test('shows the shallowest MOD that any computer gets', () =>
    expect(
      sheet([handset(), backupHandset({ppo2Max: 1.2})], [analysed(32)]).rows[0]
        .modM,
    ).toBe(27));

  test.each([
    [20, 45, false],
    [20.1, 45, true],
    [15.9, 45, true],
    [18, 50, false],
    [18, 50.1, true],
    [18, 39.9, true],
  ])('%d/%d for a planned 18/45 asks for a second look: %s', (o2, he, asks) =>
    expect(sheet(withTrimix(), [analysed(o2, he)]).rows[0].farFrom).toEqual(
      asks ? gas(18, 45) : null,
    ),
  );

  test('asks for no second look with no plan, or at an earlier analysis', () => {
    expect(sheet([handset()], [analysed(36)]).rows[0].farFrom).toBeNull();
    expect(
      sheet(fillAll(withNitrox(), [analysed(28)])).rows[0].farFrom,
    ).toBeNull();
  });

  test('has the cautions of a gas that was just analysed, but not its switch depth', () => {
    const cautions = entries =>
      sheet(withTrimix(), entries).rows.map(row => codes(row.cautions));
    expect(cautions({})).toEqual([[], [], []]);
    expect(cautions([analysed(18, 45), analysed(50), analysed(99.5)])).toEqual([
      ['density'],
      ['counterdiffusion'],
      [],
    ]);
  });

  test('EAN32 at 110 ft is a caution on its row, and at 36 m a red warning instead', () => {
    const cautions = depthM =>
      codes(sheet(withNitrox(), [analysed(32)], depthM).rows[0].cautions);
    expect(cautions(feet(110))).toContain('modShallow');
    expect(cautions(36)).not.toContain('modShallow');
  });
});

describe('what stands above Push', () => {
  const also = (computers, entries) =>
    sheet(computers, entries).targets.map(({alsoChanges}) =>
      lines(alsoChanges),
    );

  test('nothing, where all that changes was typed', () => {
    const entries = {0: analysed(18.4, 44), 2: leftBehind};
    expect(also(bothWith(trimix), entries)).toEqual([[], []]);
    expect(lines(sheet(withTrimix(), entries).targets[0].changes)).toEqual([
      'gas 1: 18/45 to 67 > 18/44 to 66',
      'gas 3: 100/0 to 6 > off',
    ]);
  });

  test.each([
    ['its oxygen goes off', slot(3, oxygen, 6), 'gas 3: 100/0 to 6 > off'],
    ['it loses its helium', {'gas1.he': 35}, 'gas 1: 21/35 to 56 > 32/0 to 33'],
    [
      'its gas gets another role',
      {'gas1.role': 'deco'},
      'gas 1: 21/0 to 56 > 32/0 to 33',
    ],
    ['its gas comes on', {'gas1.enabled': false}, 'gas 1: off > 32/0 to 33'],
  ])('of the backup, that %s', (_, held, line) =>
    expect(also([handset(), backupHandset(held)], [analysed(32)])).toEqual([
      [],
      [line],
    ]),
  );

  test('that the backup gets a mix which was not typed', () =>
    expect(also([handset(), backupHandset(slot(1, gas(29), 38))], {})).toEqual([
      [],
      ['gas 1: 29/0 to 38 > 21/0 to 56'],
    ]));

  test('an analysis of a gas that a new reading has taken off the sheet is ignored', () =>
    expect(sheet([handset()], {1: analysed(50)})).toMatchObject({
      canPush: false,
      rows: [{slot: 0}],
    }));

  test('a fill too rich for the depth is one red warning for both computers, and is accepted once', () => {
    const both = bothWith(nitrox(32, {}, 30));
    const tooRich = [{code: 'modShallow', modM: 28, depthM: 30}];
    expect(sheet(both, [analysed(36)])).toMatchObject({
      warnings: tooRich,
      toConfirm: tooRich,
    });
    fillAll(both, [analysed(36)]);
    expect(sheet(both, [analysed(36)])).toMatchObject({
      warnings: tooRich,
      toConfirm: [],
    });
  });

  test('gauge mode is put to the diver before a fill', () =>
    expect(
      codes(sheet([handset({diveMode: 'gauge'})], [analysed(32)]).toConfirm),
    ).toEqual(['gaugeMode']));
});

describe('the shallower plan that is offered', () => {
  const offered = (fillPlan, units = 'metric') =>
    deepestFillPlanM(fillPlan, fillPlan.warnings[0], units);

  test('suits the computer with the lowest limit, in the diver’s units', () => {
    const rich = sheet(
      [handset(), backupHandset({ppo2Max: 1.2})],
      [analysed(32)],
      36,
    );
    expect(offered(rich)).toBe(27);
    expect(offered(rich, 'imperial')).toBe(feet(88));
  });

  test('is not held to the switch depth of a deco gas', () =>
    expect(
      offered(sheet([handset().push(withDeco(ean50))], [analysed(36)])),
    ).toBe(28));

  test('is none for a warning that no depth ends', () => {
    expect(offered(sheet(withNitrox(), [analysed(19)]))).toBeNull();
    expect(offered(sheet([handset({ppo2Max: 1.1})], [analysed(100)]))).toBe(1);
    expect(
      offered(sheet([handset({ppo2Max: 1.1})], [analysed(100)]), 'imperial'),
    ).toBeNull();
  });
});

describe('Push', () => {
  test('waits until something would change', () => {
    const canPush = (...given) => sheet(bothWith(trimix), ...given).canPush;
    expect(canPush({})).toBe(false);
    expect(canPush({1: analysed(50)})).toBe(true);
    expect(canPush({1: leftBehind})).toBe(true);
    expect(canPush({}, 55)).toBe(true);
    expect(sheet([handset()], {}, 18).canPush).toBe(false);
  });

  test('mends computers that differ, with nothing typed', () =>
    expect(
      sheet([handset(), backupHandset(slot(1, gas(29), 38))]).canPush,
    ).toBe(true));

  test('waits for a depth', () =>
    expect(sheet(withNitrox(), [analysed(32)], null).canPush).toBe(false));

  test.each([
    ['half typed', {analysis: null}],
    ['over 100%', analysed(55.5, 45)],
  ])(
    'waits for an analysis that is %s, and says nothing of the old gas',
    (_, entry) => {
      const {canPush, rows, warnings, toConfirm, unable} = sheet(
        withTrimix(),
        [entry, analysed(50)],
        70,
      );
      expect(canPush).toBe(false);
      expect(rows).toMatchObject([
        {modM: null, farFrom: null, cautions: []},
        {modM: 21},
        {modM: 6},
      ]);
      expect([...warnings, ...toConfirm, ...unable]).toEqual([]);
    },
  );

  test('a half-typed deco gas hides no warning of the bottom gas', () =>
    expect(
      codes(sheet(withTrimix(), {1: {analysis: null}}, 70).warnings),
    ).toContain('modShallow'));

  test('doesn’t wait for the analysis of a gas that is left behind', () =>
    expect(
      sheet(withTrimix(), {1: {analysis: null, carried: false}}).canPush,
    ).toBe(true));

  test('goes to a computer that has not been read yet', () => {
    const {targets, canPush} = sheet([handset(), unread({}, 'Backup')]);
    expect(targets[1]).toMatchObject({
      device: {id: 'Backup'},
      changes: [],
      alsoChanges: [],
    });
    expect(canPush).toBe(true);
  });

  test('a computer with too few slots says so and holds up no other, until the third gas is left behind', () => {
    const both = [twoSlots(), handset().push(trimix)];
    expect(sheet(both, {1: leftBehind})).toMatchObject({
      canPush: true,
      targets: [{device: {id: 'Wrist'}}],
      unable: [
        {device: {id: 'Small'}, block: {code: 'tooManyGases', limit: 2}},
      ],
    });
    expect(sheet(both, {2: {...analysed(99), ...leftBehind}}).unable).toEqual(
      [],
    );
    expect(
      sheet(fillAll(both, {2: leftBehind}), {2: analysed(99)}).unable,
    ).toEqual([]);
  });

  test('a nitrox never replaces a rebreather’s diluent', () => {
    const {unable} = sheet(
      [rebreather(), handset().push(nitrox(32))],
      [analysed(32)],
    );
    expect(unable).toMatchObject([
      {device: {id: 'Loop'}, block: {code: 'modeConflict', level: 'block'}},
    ]);
  });

  test('is off where no computer can take the gases', () =>
    expect(sheet([handset({diveMode: 'ccr'})], [analysed(32)])).toMatchObject({
      canPush: false,
      rows: [{modM: null, cautions: []}],
    }));
});

test('no shallower plan is offered where the planned depth is already the deepest one', () => {
  const filled = sheet([handset().push(nitrox(32))], [analysed(32)], 33);
  expect(deepestFillPlanM(filled, {depthM: 33}, 'metric')).toBeNull();
  expect(deepestFillPlanM(filled, {depthM: 34}, 'metric')).toBe(33);
});
