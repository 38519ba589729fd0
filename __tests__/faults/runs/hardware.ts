// The virtual computers of a run: how they are built, and what the diver does on them.

import {VirtualComputer} from '../../../virtual';
import {keysOfGas} from './gases';
import {pick, slotOf} from './values';

const leftOver = Array(8).fill({o2: 80, he: 0, role: 'deco'});

/** Slots past the fifth come switched on, as if left from another dive. */
export const buildComputer = (name, {slots = 5, ticks, clockOffsetMin = 0}) => {
  const computer = new VirtualComputer(name);
  const values = {
    ...pick(computer.state.values, key => (slotOf(key) ?? 0) < slots),
    compass: 12,
    ...(ticks && {clockSec: 1000, cnsPct: 1}),
  };
  for (let slot = 5; slot < slots && 'gas1.o2' in values; slot++) {
    Object.assign(values, keysOfGas(slot, leftOver, values));
  }
  computer.update({values, clockOffsetSec: clockOffsetMin * 60});
  return computer;
};

const minutesAhead = ms =>
  Math.abs(ms) > 120_000 ? Math.round(ms / 60_000) : 0;

/** A frame, with how far its clock is ahead in place of the time. */
export const withClockOffset = ({clock, ...frame}) =>
  clock
    ? {...frame, clockOffsetMin: minutesAhead(new Date(clock) - Date.now())}
    : frame;

/** One computer's true state, and its side of the link. `kill` ends the app. */
export const watchComputer = (computer, {singlePrecision}, kill) => {
  const factoryValues = computer.state.values;
  const known = values => pick(values, key => key in factoryValues);
  const answer = computer.answer.bind(computer);
  let [faults, written] = [{}, false];

  const hardware = {
    /** What it held at each reading of the last connection that could be had. */
    answers: [],
    requests: 0,
    truth: () => {
      const {values, clockOffsetSec} = computer.state;
      return computer.model.hasClock
        ? {...values, clockOffsetMin: minutesAhead(clockOffsetSec * 1000)}
        : values;
    },
    diveCount: () => computer.state.dives.length,
    logDive: () => {
      const {dives} = computer.state;
      computer.update({dives: [...dives, {index: dives.length}]});
    },
    set: values =>
      computer.update({values: {...computer.state.values, ...known(values)}}),
    reset: () => hardware.set(factoryValues),
    /** They last for one action. */
    setFaults: given => {
      [faults, written] = [given, false];
      const sideEffects = known(given.sideEffects ?? {});
      computer.faults = {singlePrecision, ...given, sideEffects};
      computer.update({diveInProgress: false});
    },
    onConnect: () => {
      computer.faults.dropAfterBytesOut = undefined;
      computer.faults.outOfRange ||= written && faults.awayAfterReadBack;
      if (!computer.faults.outOfRange) {
        hardware.answers = [];
      }
    },
  };

  computer.answer = request => {
    const reply = answer(request);
    hardware.requests += 1;
    if ('settings' in reply) {
      hardware.answers.push(hardware.truth());
    }
    if (request?.op === 'writeSettings') {
      written = true;
      computer.faults.dropAfterBytesOut = faults.dropsAtWrite ? 0 : undefined;
    }
    if (faults.killedAt && faults.killedAt === request?.op) {
      kill();
    }
    return reply;
  };
  return hardware;
};
