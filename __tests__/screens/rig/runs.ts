import {createHash} from 'node:crypto';
import {nextAction} from './actions';
import {NotOnScreen, startSession} from './session';
import {linesOf} from './view';

const actionsPerRun = 20;

const kits = [
  ['Wrist'],
  ['Wrist', 'Backup'],
  ['Backup'],
  ['Wrist', 'Backup'],
  ['Wrist', 'Controller', 'Display'],
];

const seeded = seed => {
  let count = 0;
  return () =>
    createHash('sha1').update(`${seed} ${count++}`).digest().readUInt32BE() /
    2 ** 32;
};

/** Plays what `next` gives until it gives nothing. Returns the first fault, or null. */
const findFault = async (setup, next) => {
  const session = await startSession(setup);
  const actions = [];
  try {
    for (let turn = 0, action; (action = next(turn, session)); turn++) {
      try {
        await session.play(action);
        actions.push(action);
      } catch (error) {
        if (!(error instanceof NotOnScreen)) {
          const screen = linesOf(session.view()).join(' | ');
          return {setup, actions: [...actions, action], error, screen};
        }
      }
    }
    return null;
  } finally {
    await session.phone.kill();
  }
};

export const runSeed = seed => {
  const random = seeded(seed);
  const setup = {
    names: kits[seed % kits.length],
    units: seed % 2 ? 'imperial' : 'metric',
  };
  return findFault(
    setup,
    (turn, {view, phone}) =>
      turn < actionsPerRun && nextAction(random, view(), phone.computers),
  );
};

/** Leaves out actions, several and then one at a time, for as long as the run still fails. */
export const shorten = async found => {
  let fault = found;
  for (const size of [6, 4, 3, 2, 1, 1]) {
    for (let start = fault.actions.length - 1 - size; start >= 0; start--) {
      const fewer = fault.actions.toSpliced(start, size);
      if (fewer.length < fault.actions.length) {
        fault = (await findFault(fault.setup, turn => fewer[turn])) ?? fault;
      }
    }
  }
  return fault;
};

export const report = ({setup, actions, error, screen}) =>
  [
    error.name === 'Error' ? error.message : error.stack,
    `With ${setup.names.join(', ')}, in ${setup.units} units:`,
    ...actions.map(action => `  ${JSON.stringify(action)},`),
    `The screen: ${screen}`,
  ].join('\n');
