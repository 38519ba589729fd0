import {installClock} from '../support/clock';
import {mixedSchedules} from './push/mixes';
import {play} from './push/schedule';
import {prepare} from './push/world';

const upTo = (count, stride = 1) =>
  Array.from(
    {length: Math.ceil((count + 1) / stride)},
    (_, index) => index * stride,
  );

/** Every other cut also keeps the computer away, so that it can't be read back at once. */
const cuts = (mtu, {bytes}, stride) =>
  [
    ...upTo(bytes.in, stride).map(at => ({dropAfterBytesIn: at})),
    ...upTo(bytes.out, stride).map(at => ({dropAfterBytesOut: at})),
  ].map((faults, index) => ({
    mtu,
    to: {handset: {faults, laterFaults: {outOfRange: index % 2 === 0}}},
  }));

const lostChunks = (mtu, {bytes}) =>
  [
    ...upTo(bytes.in / (mtu - 3) + 3).map(chunk => ({loseChunkIn: chunk})),
    ...upTo(bytes.out / (mtu - 3) + 3).map(chunk => ({loseChunkOut: chunk})),
  ].map(faults => ({mtu, to: {handset: {faults}}}));

const atEveryMoment = (base, {moments}) =>
  ['kill', 'cancel', 'signOut', 'push'].flatMap(act =>
    upTo(moments).map(at => ({...base, events: [{at, act, order: 'five'}]})),
  );

const interrupted = [
  {},
  {order: 'settings'},
  {order: 'undo'},
  {to: {handset: {faults: {ignoreKey: 'gas3.enabled'}}}},
  {to: {handset: {faults: {dropAfterBytesOut: 1030}}}},
];

export const sweep = async ({quick}) => {
  const clock = installClock();
  const result = {schedules: 0, falseOutcomes: []};
  const tally = {};
  try {
    const prepared = await clock.settle(prepare());
    const run = async schedule => {
      const played = await clock
        .settle(play(prepared, schedule))
        .catch(error => ({breaches: [String(error)], outcomes: []}));
      result.schedules += 1;
      played.outcomes.forEach(kind => (tally[kind] = (tally[kind] ?? 0) + 1));
      if (played.breaches.length > 0) {
        result.falseOutcomes.push(
          `${played.breaches[0]} ${JSON.stringify(schedule)}`,
        );
      }
      return played;
    };
    const runAll = async schedules => {
      for (const schedule of schedules) {
        await run(schedule);
      }
    };
    for (const mtu of [23, 185, 247]) {
      const clean = await run({mtu});
      await runAll([
        ...cuts(mtu, clean, quick ? 37 : 1),
        ...lostChunks(mtu, clean),
      ]);
    }
    for (const base of quick ? interrupted.slice(0, 1) : interrupted) {
      await runAll(atEveryMoment(base, await run(base)));
    }
    await runAll(mixedSchedules(quick ? 500 : 10_000));
  } finally {
    clock.uninstall();
  }
  console.log(
    `push outcomes: ${Object.entries(tally)
      .map(([kind, count]) => `${count} ${kind}`)
      .join(', ')}`,
  );
  // An app that never dared to say anything would otherwise pass.
  if (Object.keys(tally).length < 6) {
    result.falseOutcomes.push('not every outcome was met');
  }
  return result;
};
