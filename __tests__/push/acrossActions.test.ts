// What a computer holds, and what is said of it, after several actions.

import {canRetry, slotValues} from '../../diving';
import {
  acceptValues,
  discardEdits,
  pushCancelled,
  selectLinkFailure,
} from '../../store';
import {rowsOf} from '../support/importing';
import {
  ean36,
  gas,
  nitrox,
  quickly,
  settingsOnly,
  trimix,
  withComputer,
} from './support';

describe('only what the diver chose is written', () => {
  test('undoing a brightness leaves the EAN36 that was set by hand', async () => {
    const {edit, send, byHand, undo, writes, held, diver} =
      await withComputer();
    await edit({brightness: 'high'});
    await send();
    byHand({'gas1.o2': 36, 'gas1.mod': 28});
    await undo();
    expect([writes()[1].values, held()['gas1.o2'], diver.previews]).toEqual([
      {brightness: 'medium'},
      36,
      [[{key: 'brightness', from: 'high', to: 'medium'}]],
    ]);
  });

  test('a pushed EAN36 ends the EAN32 that was left pending', async () => {
    const {edit, push, send, gases} = await withComputer();
    await edit({}, {0: gas(32)});
    await push(ean36);
    await edit({brightness: 'high'});
    await send();
    expect(gases()).toEqual(['36/0 bottom 28']);
  });

  test('a profile with only a brightness leaves the gases checked at 60 m', async () => {
    const {edit, push, send, diver, state} = await withComputer();
    await push(trimix);
    await push(settingsOnly({brightness: 'high'}));
    await edit({}, {0: gas(32)});
    await send();
    expect(diver.asked).toContain('modShallow');
    expect(state().contents.setup).toMatchObject({
      plannedDepthM: 60,
      profile: {name: 'Trimix'},
    });
  });

  test('undo after a mismatch and its retry gives EAN32, and not 32/45', async () => {
    const {push, computer, undo, gases, verdict} = await withComputer();
    await push(nitrox);
    computer.faults = {ignoreKey: 'gas1.o2'};
    await push(trimix);
    computer.faults = {};
    await push(trimix);
    await undo();
    expect([gases(), verdict()]).toEqual([['32/0 bottom 33'], 'verified']);
  });

  test('undoing a write that upset a gas in doubt gives the gas from before the doubt', async () => {
    const {push, undo, computer, gases, status} = await withComputer();
    computer.faults = {ignoreKey: 'gas1.o2'};
    await push({...trimix, gases: [gas(18, 45)]});
    computer.faults = {sideEffects: {'gas1.he': 10}};
    await push(settingsOnly({brightness: 'high'}));
    computer.faults = {};
    await undo();
    expect([gases(), status().doubt]).toEqual([['21/0 bottom 56'], null]);
  });

  test('a misread digit of gas 1 is neither believed nor written while gas 2 is edited', async () => {
    const {push, edit, send, computer, writes, state} = await withComputer();
    await push(trimix);
    await edit({}, {1: gas(80, 0, 'deco')});
    const answer = computer.answer.bind(computer);
    computer.answer = request => {
      computer.answer = answer;
      return {settings: {...answer(request).settings, 'gas1.o2': 28}};
    };
    expect((await send()).kind).toBe('verified');
    expect(
      Object.keys(writes()[1].values).every(key => key.startsWith('gas2.')),
    ).toBe(true);
    expect(state().contents.reading.values['gas1.o2']).toBe(18);
  });

  test('a gas, a GF or an undo is shown first, and again if the computer changes meanwhile', async () => {
    const {edit, send, byHand, computer, diver, undo, status} =
      await withComputer();
    await edit({gfHigh: 70});
    computer.onRequest = () =>
      diver.previews.length === 1 && byHand({gfHigh: 80});
    await send();
    await undo();
    expect(diver.previews.flat().map(({from, to}) => [from, to])).toEqual([
      [85, 70],
      [80, 70],
      [70, 80],
    ]);
    expect(status().undo).toMatchObject({redo: true, changes: [{to: 70}]});
  });

  test('a MOD that was lowered does not follow the next mix in its slot', async () => {
    const {push, edit, send, gases} = await withComputer('olderHandset');
    await push(trimix);
    await edit({}, {1: gas(32, 0, 'deco')});
    await send();
    expect(gases()[1]).toBe('32/0 deco 33');
  });

  test('setting the units sends no other pending edit', async () => {
    const {edit, send, writes, pending} = await withComputer();
    await edit({gfHigh: 70});
    await send({
      kind: 'settings',
      edits: {values: {units: 'imperial'}, gases: {}},
    });
    expect([writes()[0].values, pending().values]).toEqual([
      {units: 'imperial'},
      {gfHigh: 70},
    ]);
  });
});

describe('a doubt lasts as long as its cause', () => {
  test('an ignored GF stays in doubt through a profile with no GF', async () => {
    const {push, computer, doubted, status} = await withComputer();
    computer.faults = {ignoreKey: 'gfHigh'};
    await push({...nitrox, values: {gfHigh: 70}});
    await push(ean36);
    expect([doubted(), status().verdict]).toEqual([['gfHigh'], 'inDoubt']);
  });

  test.each([{'gas1.he': 10}, {diveMode: 'gauge'}])(
    '%j, which was not sent, stays in doubt when the computer is read, until it is put back',
    async sideEffects => {
      const {edit, send, read, computer, doubted, status} =
        await withComputer();
      computer.faults = {sideEffects};
      await edit({brightness: 'high'});
      expect((await send()).kind).toBe('mismatch');
      await read();
      expect(doubted()).toEqual(Object.keys(sideEffects));
      await send({kind: 'restore'});
      expect(status().verdict).toBe('verified');
    },
  );

  test('the one changed key that was ignored is said not to have taken, until its value is kept', async () => {
    const {push, read, computer, status, app, deviceId, held} =
      await withComputer();
    computer.faults = {ignoreKey: 'gfHigh'};
    await push(settingsOnly({gfHigh: 70}));
    await read();
    expect(status()).toMatchObject({
      doubt: 'didNotTake',
      differences: [{key: 'gfHigh', from: 70, to: 85}],
    });
    await app.run(acceptValues({deviceId, shown: {...held(), gfHigh: 90}}));
    expect(status().doubt).not.toBeNull();
    await app.run(acceptValues({deviceId, shown: held()}));
    expect(status().doubt).toBeNull();
  });

  test('a mismatch that comes after the diver has gone Back is in sight, also after a restart', async () => {
    const {push, computer, app, unseen, restart} = await withComputer();
    computer.faults = {ignoreKey: 'gas1.o2'};
    computer.onRequest = ({op}) =>
      op === 'writeSettings' && app.store.dispatch(pushCancelled());
    await push(nitrox);
    await restart();
    expect(unseen()).toEqual(['mismatch']);
  });

  test(
    'a lost reply whose write lands 300 ms later is verified',
    quickly(async () => {
      const {push, computer, gases} = await withComputer();
      computer.faults = {appliesAfterMs: 300};
      computer.onRequest = ({op}) =>
        (computer.faults.dropAfterBytesOut =
          op === 'writeSettings' ? 0 : undefined);
      expect([(await push(nitrox)).kind, gases()]).toEqual([
        'verified',
        ['32/0 bottom 33'],
      ]);
    }),
  );

  test(
    'the answer to a repeated chunk is not taken for the refusal of a write that lands late',
    quickly(async () => {
      const {push, computer, gases} = await withComputer();
      const answer = computer.answer.bind(computer);
      const stale = [{ok: false, err: 'malformed'}, {ok: true}];
      computer.faults = {appliesAfterMs: 300};
      let written = false;
      computer.answer = request => {
        const reply = answer(request);
        written ||= request.op === 'writeSettings';
        return (written && stale.shift()) || reply;
      };
      expect([(await push(nitrox)).kind, gases()]).toEqual([
        'verified',
        ['32/0 bottom 33'],
      ]);
    }),
  );

  test.each(['null', '{"contents":', '{"address":null,"contents":7}'])(
    'a stored record of %s leaves its computer in doubt, until its values are kept',
    async text => {
      const rig = await withComputer();
      rowsOf(rig.app).set(`computer/${rig.deviceId}`, text);
      await rig.restart();
      await rig.push(settingsOnly({brightness: 'high'}));
      await rig.restart();
      expect(rig.status().doubt).toBe('damaged');
      await rig.app.run(
        acceptValues({deviceId: rig.deviceId, shown: rig.held()}),
      );
      expect(rig.status().doubt).toBeNull();
    },
  );

  test('a failed undo can be tried again, and its second try is no redo', async () => {
    const {push, undo, computer, status, gases} = await withComputer();
    await push(trimix);
    computer.faults = {ignoreKey: 'gas1.he'};
    await undo();
    expect(status().undo.redo).toBe(false);
    computer.faults = {};
    await undo();
    expect([gases(), status().doubt]).toEqual([['21/0 bottom 56'], null]);
  });

  test('"Failed" ends with the edits, and a refused value is not offered again', async () => {
    const {edit, send, status, app, deviceId} =
      await withComputer('olderHandset');
    await edit({gfHigh: 40});
    expect(canRetry(await send())).toBe(false);
    expect(status().settings).toBe('failed');
    await app.run(discardEdits(deviceId));
    expect(status().settings).toBe('synced');
  });

  test(
    '"a dive is in progress" and "not found" end with their cause',
    quickly(async () => {
      const {push, read, computer, unseen, app, deviceId} =
        await withComputer();
      computer.update({diveInProgress: true});
      await push(nitrox);
      await read();
      expect(unseen()).toEqual(['diving']);
      computer.update({diveInProgress: false});
      computer.faults = {outOfRange: true};
      await push(nitrox);
      expect([unseen(), selectLinkFailure(app.state(), deviceId)]).toEqual([
        ['notFound'],
        'notFound',
      ]);
      computer.faults = {};
      await read();
      expect([unseen(), selectLinkFailure(app.state(), deviceId)]).toEqual([
        ['readyNow'],
        undefined,
      ]);
    }),
  );
});

describe('firmware as it really is', () => {
  test('a clock and a CNS figure cause no mismatch, cost no reading and are never written', async () => {
    const {push, undo, requests, writes} = await withComputer('handset', {
      clockSec: 1000,
      cnsPct: 12,
    });
    expect((await push({...nitrox, values: {cnsPct: 0}})).kind).toBe(
      'verified',
    );
    expect(requests).toHaveLength(4);
    expect((await undo()).kind).toBe('verified');
    expect(JSON.stringify(writes())).not.toMatch(/clock|cns/);
  });

  test('1.399999976 is 1.4, and an alarm depth typed in feet survives single precision', async () => {
    const {push, computer} = await withComputer();
    computer.faults = {singlePrecision: true};
    expect(
      (await push({...nitrox, values: {ppo2Max: 1.4, depthAlarmM: 39.9288}}))
        .kind,
    ).toBe('verified');
  });

  test('a sixth slot is switched off', async () => {
    const sixth = slotValues(
      {...gas(80, 0, 'deco'), enabled: true, mod: 10},
      5,
    );
    const {push, held} = await withComputer('handset', sixth);
    expect([(await push(nitrox)).kind, held()['gas6.enabled']]).toEqual([
      'verified',
      false,
    ]);
  });

  test('firmware that clears the slots that it switches off is verified, and undo brings their gases back', async () => {
    const {push, undo, computer, gases} = await withComputer();
    await push(trimix);
    const before = gases();
    computer.faults = {sideEffects: {'gas2.o2': 21, 'gas3.o2': 21}};
    expect((await push(nitrox)).kind).toBe('verified');
    await undo();
    expect(gases()).toEqual(before);
  });
});
