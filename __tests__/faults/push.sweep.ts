import {VirtualComputer} from '../../virtual';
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

export const partCount = ({quick}) => (quick ? 1 : 20);

export const mustMeet = () => [
  'verified',
  'notSent',
  'refused',
  'mismatch',
  'unconfirmed',
];

export const sweep = async ({quick, part}) => {
  const clock = installClock();
  const parts = partCount({quick});
  const result = {schedules: 0, falseOutcomes: [], met: {}};
  const phones = {};
  const tryOut = async schedule => {
    const names = Object.keys(schedule.to ?? {handset: {}}).sort();
    phones[names] ??= await clock.settle(
      prepare(names.map(name => new VirtualComputer(name))),
    );
    return clock
      .settle(play(phones[names], schedule))
      .catch(error => ({breaches: [String(error)], outcomes: []}));
  };
  const runAll = async schedules => {
    for (const schedule of schedules) {
      const {outcomes, breaches} = await tryOut(schedule);
      result.schedules += 1;
      outcomes.forEach(
        kind => (result.met[kind] = (result.met[kind] ?? 0) + 1),
      );
      if (breaches.length > 0) {
        result.falseOutcomes.push(`${breaches[0]} ${JSON.stringify(schedule)}`);
      }
    }
  };
  try {
    const schedules = [];
    for (const mtu of [23, 185, 247]) {
      const clean = await tryOut({mtu});
      schedules.push(
        {mtu},
        ...cuts(mtu, clean, quick ? 37 : 1),
        ...lostChunks(mtu, clean),
      );
    }
    for (const base of quick ? interrupted.slice(0, 1) : interrupted) {
      schedules.push(base, ...atEveryMoment(base, await tryOut(base)));
    }
    await runAll(schedules.filter((_, index) => index % parts === part));
    await runAll(mixedSchedules(part, 500));
  } finally {
    clock.uninstall();
  }
  return result;
};
