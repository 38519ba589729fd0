import {
  canRetry,
  isHeld,
  stillRefused,
  withOutcomeSeen,
  withStartInterrupted,
} from '../../diving';
import {
  analysed,
  ean50,
  feet,
  gas,
  handset,
  lines,
  nitrox,
  now,
  oxygen,
  settingsOnly,
  trimix,
  twoSlots,
  unread,
  withDeco,
} from './support';

const away = {notSent: 'notFound'};
const refusedGf = () =>
  handset({clockOffsetMin: 60}).push(settingsOnly({gfLow: 35, gfHigh: 40}), {
    refuses: 'range',
  });

describe('a result belongs to its push', () => {
  test('it says whether what was sent is there, whatever else has changed', () => {
    const wrist = handset().push(nitrox(32));
    const [result] = wrist.state.results;
    expect(isHeld(result, wrist.byHand({gfLow: 50}).holds)).toBe(true);
    expect(isHeld(result, wrist.byHand({'gas1.mod': 30}).holds)).toBe(false);
  });

  test.each([{kind: 'units', units: 'imperial'}, {kind: 'clock'}])(
    'setting the $kind leaves a refusal, and a Verified too',
    request => {
      const refused = refusedGf().seeResults().run(request);
      expect(refused.results).toEqual([
        'profile refused',
        `${request.kind} verified`,
      ]);
      expect(refused.status.verdict).toBe('missed');
      expect(
        handset({clockOffsetMin: 60}).push(nitrox(32)).run(request).results,
      ).toEqual(['profile verified', `${request.kind} verified`]);
    },
  );

  test('any other push takes the place of a Verified', () =>
    expect(handset().push(nitrox(32)).send({gfLow: 40}).results).toEqual([
      'settings verified',
    ]));

  test('a mismatch stays through other pushes until it has been seen', () => {
    const wrist = handset()
      .push(nitrox(32), {ignores: ['gas1.o2']})
      .send({gfLow: 40});
    expect(wrist.results).toEqual(['profile mismatch', 'settings verified']);
    expect(wrist.seeResults().send({gfLow: 45}).results).toEqual([
      'settings verified',
    ]);
  });
});

describe('a push that the computer missed', () => {
  test('keeps it from green until later writes have replaced all of it', () => {
    const wrist = refusedGf();
    expect(wrist.fill([analysed(32)]).status.verdict).toBe('missed');
    expect(wrist.send({gfHigh: 70}).status.verdict).toBe('missed');
    expect(wrist.send({gfLow: 40}).results).toEqual(['settings verified']);
  });

  test('is not replaced by a write that failed too', () =>
    expect(
      refusedGf().send({gfLow: 20, gfHigh: 30}, {refuses: 'range'}).status
        .missed,
    ).toHaveLength(2));

  test('is replaced by the next profile that has any of its keys, and by no other', () => {
    expect(refusedGf().push(settingsOnly({gfHigh: 70})).results).toEqual([
      'profile verified',
    ]);
    expect(refusedGf().push(nitrox(32)).results).toEqual([
      'profile refused',
      'profile verified',
    ]);
  });

  test('its gases are replaced by a fill, also those that the fill didn’t send, and not by a GF', () => {
    const wrist = handset().push(trimix, away).seeResults();
    expect(wrist.send({gfLow: 40}).status.verdict).toBe('missed');
    expect(wrist.fill([analysed(32)]).status.verdict).toBe('verified');
  });

  test('its gases are not replaced by a profile that shares only its GF', () => {
    const wrist = handset()
      .push(nitrox(36, {gfLow: 40}), away)
      .push(settingsOnly({gfLow: 45}));
    expect(wrist.status.verdict).toBe('missed');
  });

  test('a computer with two slots has missed three gases, even if it holds the first two, until a fill', () => {
    const small = twoSlots()
      .push(withDeco(ean50))
      .push(withDeco(ean50, oxygen));
    expect(small.status.verdict).toBe('missed');
    expect(small.fill([analysed(21)]).status.verdict).toBe('verified');
  });

  test.each([away, {refuses: 'busy'}])(
    'a computer that holds the profile already has missed nothing: %j',
    fault =>
      expect(
        handset().push(nitrox(32)).push(nitrox(32), fault).status.verdict,
      ).toBe('verified'),
  );

  test('is not missed once the computer holds its values', () =>
    expect(refusedGf().byHand({gfLow: 35, gfHigh: 40}).status.missed).toEqual(
      [],
    ));

  test('ends when she keeps what the computer holds, if she saw all of that', () => {
    const wrist = refusedGf().send({brightness: 'low'});
    const shown = wrist.holds;
    expect(wrist.byHand({gfLow: 20}).keep(shown).status.verdict).toBe('missed');
    expect(wrist.keep().results).toEqual(['settings verified']);
  });

  test('is listed once, however often a computer that was never read is tried', () =>
    expect(
      unread().run({kind: 'clock'}, away).run({kind: 'clock'}, away).results,
    ).toEqual(['clock notFound']));

  test('one that the app was closed on is interrupted', () => {
    const {state} = handset();
    expect(withStartInterrupted(state)).toEqual(state);
    const started = {
      origin: {kind: 'fill'},
      startedAt: now(),
      wanted: {'gas1.o2': 32},
    };
    expect(withStartInterrupted({...state, started})).toMatchObject({
      started: null,
      results: [
        {
          ...started,
          seen: false,
          outcome: {kind: 'notSent', step: 'connect', reason: 'interrupted'},
        },
      ],
    });
  });
});

describe('a message ends when its cause does', () => {
  test.each([
    'diving',
    'notFound',
    'wrongComputer',
    'silent',
    'linkLost',
    'garbled',
    'bluetoothOff',
    'locationOff',
    'permissionDenied',
    'pairingFailed',
    'bondLost',
  ])('%s ends with a reading, though the push is still missed', notSent => {
    const wrist = handset().push(nitrox(32), {notSent}).read();
    expect(wrist.results).toEqual(['profile readyNow']);
    expect(wrist.status.verdict).toBe('missed');
  });

  test('a computer that was away and is now diving is not called ready', () => {
    const wrist = handset().push(nitrox(32), {notSent: 'notFound'}).read();
    wrist.diving = true;
    expect(wrist.read().results).toEqual(['profile diving']);
  });

  test('a dive in progress lasts while the readings report it', () => {
    const wrist = handset().push(nitrox(32), {notSent: 'diving'});
    wrist.diving = true;
    expect(wrist.read().results).toEqual(['profile diving']);
  });

  test('a block is not ended by a reading', () =>
    expect(twoSlots().push(trimix).read().results).toEqual([
      'profile blocked',
    ]));
});

describe('seeing a result', () => {
  const seen = (state, shown) =>
    withOutcomeSeen(state, shown).results.map(result => result.seen);

  test('marks that one alone', () => {
    const {state} = refusedGf().send({brightness: 'low'}, {refuses: 'range'});
    expect(seen(state, state.results[1])).toEqual([false, true]);
  });

  test('doesn’t count for the mismatch that it has since become', () => {
    const wrist = handset().push(nitrox(32), {
      linkDrops: true,
      ignores: ['gas1.o2'],
    });
    const [shown] = wrist.state.results;
    expect(seen(wrist.read().state, shown)).toEqual([false]);
  });
});

test.each([
  [{kind: 'unconfirmed'}, true],
  [{kind: 'notSent', reason: 'notFound'}, true],
  [{kind: 'refused', refusal: 'busy'}, true],
  [{kind: 'refused', refusal: 'range'}, false],
  [{kind: 'notSent', reason: 'blocked'}, false],
  [{kind: 'notSent', reason: 'nothingFits'}, false],
  [{kind: 'notSent', reason: 'nothingToSend'}, false],
  [{kind: 'notSent', reason: 'bluetoothUnsupported'}, false],
  [{kind: 'verified'}, false],
])('after %j, trying again could help: %s', (outcome, helps) =>
  expect(canRetry(outcome)).toBe(helps),
);

describe('what a refusal lists', () => {
  const listed = ({state, contents}) =>
    lines(stillRefused(state.results[0], contents));

  test('each refused value stands against what the computer holds now', () => {
    const wrist = handset().push(
      withDeco(gas(50, 0, 'deco', {modLimitM: feet(70)})),
      {refuses: 'range'},
    );
    expect(listed(wrist)).toEqual([`gas 2: 50/0 to ${feet(70)} > off`]);
    wrist.byHand({'gas2.enabled': true, ppo2MaxDeco: 1.5});
    expect(listed(wrist)).toEqual([`gas 2: 50/0 to ${feet(70)} > 21/0 to 56`]);
  });

  test('a push that was never sent has no refused value', () =>
    expect(listed(handset().push(nitrox(32), {notSent: 'notFound'}))).toEqual(
      [],
    ));
});

test('setting the units ends a result that was only of other units, and leaves a fill that sent nothing', () => {
  const toFeet = {kind: 'units', units: 'imperial'};
  expect(
    handset({units: 'imperial'}).send({units: 'metric'}).run(toFeet).results,
  ).toEqual(['units verified']);
  expect(handset().fill({}).run(toFeet).results).toEqual([
    'fill verified',
    'units verified',
  ]);
});
