import {doubtedKeys, withWriteWithdrawn} from '../../diving';
import {
  analysed,
  handset,
  lines,
  nitrox,
  now,
  settingsOnly,
  trimix,
} from './support';

const doubted = computer => doubtedKeys(computer.contents);
const ignoredGf = () =>
  handset().push(settingsOnly({gfLow: 40}), {ignores: ['gfLow']});

describe('a write is judged by the reading after it', () => {
  test('a refusal that changed nothing names what was refused', () =>
    expect(handset().send({gfHigh: 40}, {refuses: 'range'}).outcome).toEqual({
      kind: 'refused',
      refusal: 'range',
      changes: [{key: 'gfHigh', from: 85, to: 40}],
    }));

  test('a dive that began just before the write is Not sent', () =>
    expect(handset().push(nitrox(32), {refuses: 'diving'}).outcome).toEqual({
      kind: 'notSent',
      step: 'write',
      reason: 'diving',
    }));

  test.each([
    ['"ok" with nothing changed', {ignores: ['gfLow']}, 'mismatch'],
    [
      '"ok" with another setting changed too',
      {upsets: {waterType: 'fresh'}},
      'mismatch',
    ],
    [
      'a refusal that changed something',
      {refuses: 'range', upsets: {gfLow: 35}},
      'mismatch',
    ],
    [
      'a refusal that took it all',
      {refuses: 'range', upsets: {gfLow: 40}},
      'verified',
    ],
    ['a CNS figure that moved meanwhile', {upsets: {cns: 11}}, 'verified'],
    [
      'a slot that is off and was cleared',
      {upsets: {'gas2.o2': 0}},
      'verified',
    ],
  ])('%s', (_, fault, kind) =>
    expect(handset({cns: 12}).send({gfLow: 40}, fault).outcome.kind).toBe(kind),
  );

  test('a key outside the catalogue is compared when it was sent', () => {
    const wrist = handset({logo: 'fish'}).send(
      {logo: 'whale'},
      {ignores: ['logo']},
    );
    expect(wrist.outcome.kind).toBe('mismatch');
    expect(lines(wrist.status.differences)).toEqual(['logo: whale > fish']);
  });

  test('a refused profile doesn’t become the plan', () =>
    expect(
      handset().push(trimix).push(nitrox(32), {refuses: 'range'}).setup,
    ).toMatchObject({plannedDepthM: 60, profile: {name: 'Trimix'}}));
});

describe('doubt is per key', () => {
  test('a value that reads as before did not take; any other is a mismatch', () => {
    expect(ignoredGf().status).toMatchObject({
      verdict: 'inDoubt',
      doubt: 'didNotTake',
    });
    const wrist = handset().send(
      {gfLow: 40, gfHigh: 80},
      {ignores: ['gfLow'], upsets: {gfHigh: 75}},
    );
    expect(wrist.status.doubt).toBe('mismatch');
  });

  test('it covers a key that changed without being sent, which can be put back', () => {
    const wrist = handset().send({gfLow: 40}, {upsets: {'gas1.he': 10}});
    expect(doubted(wrist)).toEqual(['gas1.he']);
    expect(wrist.restore().gases).toEqual(['21/0 to 56']);
    expect(wrist.status.verdict).toBe('verified');
  });

  test('it outlasts a verified push of other keys', () => {
    const wrist = ignoredGf()
      .push(nitrox(32))
      .fill([analysed(31)]);
    expect(wrist.outcome.kind).toBe('verified');
    expect(doubted(wrist)).toEqual(['gfLow']);
  });

  test('what she chose is remembered when a later write upsets the same key', () => {
    const wrist = ignoredGf().send({brightness: 'low'}, {upsets: {gfLow: 35}});
    expect(wrist.outcome.kind).toBe('mismatch');
    expect(lines(wrist.status.differences)).toEqual(['gfLow: 40 > 35']);
  });

  test('it ends when the key reads as chosen, and a change after that is no doubt', () => {
    const wrist = ignoredGf().byHand({gfLow: 40});
    expect(wrist.status.verdict).toBe('verified');
    expect(wrist.state.results).toMatchObject([
      {outcome: {kind: 'verified', changes: [{key: 'gfLow'}]}},
    ]);
    expect(wrist.byHand({gfLow: 30}).status.verdict).toBe('changed');
  });

  test('it ends for one key and stays for the other', () => {
    const wrist = handset().send(
      {gfLow: 40, gfHigh: 80},
      {ignores: ['gfLow', 'gfHigh']},
    );
    expect(doubted(wrist.byHand({gfLow: 40}))).toEqual(['gfHigh']);
    expect(wrist.results).toEqual(['settings mismatch']);
  });

  test('it ends when a verified write replaces the key', () =>
    expect(ignoredGf().send({gfLow: 45}).status.verdict).toBe('verified'));

  test('it ends when she keeps the value, and the push is not then called verified', () => {
    const wrist = ignoredGf().keep();
    expect(wrist.status.doubt).toBeNull();
    expect(wrist.results).toEqual([]);
  });

  test('a value that lands during the next write is no fault of that write', () =>
    expect(
      ignoredGf().send({brightness: 'low'}, {upsets: {gfLow: 40}}).outcome.kind,
    ).toBe('verified'));

  test('unless that write sent another value for it', () =>
    expect(
      ignoredGf().send({gfLow: 45}, {upsets: {gfLow: 40}}).outcome.kind,
    ).toBe('mismatch'));

  test('a write that takes back a change made by hand is a mismatch', () => {
    const wrist = handset().send({gfLow: 40}).byHand({gfLow: 50});
    expect(
      wrist.send({brightness: 'low'}, {upsets: {gfLow: 40}}).outcome.kind,
    ).toBe('mismatch');
  });

  test('switching a wrong gas off ends the doubt about its mix, if it does go off', () => {
    const wrong = () => handset().push(trimix, {ignores: ['gas2.o2']});
    expect(doubted(wrong().sendGases({1: null}))).toEqual([]);
    expect(
      doubted(wrong().sendGases({1: null}, {ignores: ['gas2.enabled']})),
    ).toEqual(['gas2.enabled', 'gas2.o2']);
  });

  test('lowering a wrong gas’s MOD doesn’t end the doubt about its mix', () => {
    const wrist = handset()
      .push(trimix, {ignores: ['gas1.he']})
      .send({ppo2Max: 1.3});
    expect(doubted(wrist)).toEqual(['gas1.he']);
  });
});

describe('a write whose link dropped', () => {
  test('is a doubt, and nothing else is claimed or can be kept', () => {
    const wrist = handset()
      .send({gfHigh: 80})
      .byHand({gfHigh: 99})
      .push(nitrox(32), {linkDrops: true})
      .keep();
    expect(wrist.status).toMatchObject({
      verdict: 'inDoubt',
      doubt: 'unconfirmed',
      differences: [],
      warnings: [],
      undo: null,
    });
    expect(lines(wrist.read().status.differences)).toEqual(['gfHigh: 80 > 99']);
  });

  test('is verified by a reading that has it, and the diver is told anew', () => {
    const wrist = handset()
      .push(nitrox(32), {linkDrops: true})
      .seeResults()
      .read();
    expect(wrist.state.results).toMatchObject([
      {outcome: {kind: 'verified'}, seen: false},
    ]);
    expect(wrist.status.verdict).toBe('verified');
  });

  test('changed nothing, if a reading has the old values', () => {
    const wrist = handset().push(nitrox(32), {lost: true}).read();
    expect(wrist.state.results[0].outcome).toEqual({
      kind: 'notSent',
      step: 'write',
      reason: 'writeLost',
    });
    expect(wrist.status).toMatchObject({
      verdict: 'missed',
      doubt: null,
      undo: null,
    });
  });

  test('is a mismatch, if a reading has half of it', () =>
    expect(
      doubted(
        handset()
          .push(nitrox(32), {linkDrops: true, ignores: ['gas1.mod']})
          .read(),
      ),
    ).toEqual(['gas1.mod']));

  test('stays unconfirmed through a retry that can’t reach the computer', () => {
    const wrist = handset()
      .send({gfLow: 40}, {refuses: 'range'})
      .push(nitrox(32), {linkDrops: true});
    wrist.run(
      {kind: 'profile', profile: nitrox(32)},
      {notSent: 'notFound'},
      now(),
    );
    expect(wrist.results).toEqual(['settings refused', 'profile unconfirmed']);
  });

  test('is settled in its place, before a later push that was not sent', () => {
    const wrist = handset()
      .push(nitrox(32), {linkDrops: true})
      .push(nitrox(36), {notSent: 'cancelled'});
    expect(wrist.results).toEqual(['profile unconfirmed', 'profile cancelled']);
    expect(wrist.read().results).toEqual([
      'profile verified',
      'profile cancelled',
    ]);
    expect(wrist.status.verdict).toBe('missed');
  });

  test('hides no later push that was not sent', () => {
    const wrist = handset()
      .send({gfLow: 40}, {refuses: 'range'})
      .push(nitrox(32), {linkDrops: true})
      .fill([analysed(36)], {notSent: 'notFound'});
    expect(wrist.results).toEqual([
      'settings refused',
      'profile unconfirmed',
      'fill notFound',
    ]);
  });

  test('leaves no doubt if no byte of it was sent', () => {
    const wrist = handset()
      .send({gfLow: 40}, {refuses: 'range'})
      .push(nitrox(32), {lost: true});
    wrist.state = withWriteWithdrawn(wrist.state);
    expect(wrist.status.doubt).toBeNull();
    expect(wrist.results).toEqual(['settings refused']);
  });
});
