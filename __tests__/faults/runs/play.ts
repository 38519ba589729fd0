import {prepare} from '../push/world';
import {Diver} from './diver';
import {buildComputer} from './hardware';
import {createRig} from './rig';

const twoDaysMs = 48 * 3_600_000;

/** Gives a function that plays one run, and returns the first rule that it breaks. */
export const createPlayer = (clock, count = () => {}) => {
  const phones = new Map();
  const phoneWith = kit => {
    const key = JSON.stringify(kit);
    if (!phones.has(key)) {
      const computers = Object.entries(kit).map(each => buildComputer(...each));
      phones.set(key, prepare(computers, {pushFirst: false}));
    }
    return phones.get(key);
  };
  return async run => {
    const prepared = await clock.settle(phoneWith(run.kit));
    const rig = await clock.settle(createRig(prepared, run));
    try {
      const diver = new Diver(rig, count);
      for (const action of run.steps) {
        await clock.settle(diver.act(action), twoDaysMs);
      }
    } catch (error) {
      return error.message.startsWith('Rule') ? error.message : error.stack;
    } finally {
      rig.stop();
      clock.reset();
    }
  };
};
