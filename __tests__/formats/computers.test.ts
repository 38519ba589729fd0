// ./1/computers.json has what format 1 stored of a handset after each of these runs, and what the handset then held.
import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {gas, withComputer} from '../push/support';
import {rowsOf} from '../support/importing';

const runs = JSON.parse(
  readFileSync(join(__dirname, '1/computers.json'), 'utf8'),
);

const upgraded = async name => {
  const rig = await withComputer('handset', runs[name].held);
  rowsOf(rig.app)
    .set('format', '1')
    .set(`computer/${rig.deviceId}`, runs[name].stored);
  await rig.restart();
  return rig;
};

test('a mismatch stays in doubt, and undo gives the EAN32 from before its retries', async () => {
  const {doubted, undo, gases, verdict} = await upgraded('oxygenIgnoredTwice');
  expect(doubted()).toEqual(['gas1.o2']);
  await undo();
  expect([gases(), verdict()]).toEqual([['32/0 bottom 33'], 'verified']);
});

test('a key that changed without being sent stays in doubt', async () => {
  const {doubted, read} = await upgraded('gaugeUnasked');
  await read();
  expect(doubted()).toEqual(['diveMode']);
});

test('an unconfirmed write is in sight, and the next reading settles it', async () => {
  const {unseen, read, verdict, state} = await upgraded('unconfirmed');
  expect([unseen(), verdict()]).toEqual([['unconfirmed'], 'inDoubt']);
  await read();
  expect([verdict(), state().contents.setup.plannedDepthM]).toEqual([
    'verified',
    60,
  ]);
});

test('pending edits stay, and a half-typed gas still can’t be sent', async () => {
  const {pending, send} = await upgraded('pending');
  expect(pending()).toEqual({
    values: {gfHigh: 75},
    gases: {
      0: gas(21, 35),
      1: {...gas(50, 0, 'deco'), modLimitM: 21},
      2: null,
      3: gas(0),
    },
  });
  expect((await send()).reason).toBe('blocked');
});

test('the undo of a brightness leaves the EAN36 that was set by hand since', async () => {
  const {undo, held} = await upgraded('brightnessThenByHand');
  await undo();
  expect(held()).toMatchObject({brightness: 'medium', 'gas1.o2': 36});
});
