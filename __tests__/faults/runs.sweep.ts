// Whole runs of a diver's actions, each held against a model of the push's thirteen rules.
import {fork} from 'node:child_process';
import {availableParallelism} from 'node:os';
import fc from 'fast-check';
import {installClock} from '../support/clock';
import {prepare} from './push/world';
import {actions, firmware} from './runs/actions';
import {Model} from './runs/model';
import {createRig} from './runs/rig';

const runsPerSeed = 250;

const expectedOutcomes = [
  'verified',
  'mismatch',
  'unconfirmed',
  'refused',
  'writeLost',
  'diving',
  'undo offered',
  'redo offered',
];

/** Runs one seed's share. A failure is shrunk to its shortest run. */
const runSeed = async (clock, prepared, seed, numRuns) => {
  const tally = {};
  const details = await fc.check(
    fc.asyncProperty(
      firmware,
      fc.commands(actions, {maxCommands: 30, size: 'max'}),
      async (quirks, commands) => {
        const rig = await clock.settle(createRig(prepared, quirks));
        const model = new Model(rig, tally);
        try {
          await fc.asyncModelRun(() => ({model, real: {rig, clock}}), commands);
        } finally {
          rig.stop();
          clock.reset();
        }
      },
    ),
    {seed, numRuns, unbiased: true},
  );
  const [quirks, commands] = details.counterexample ?? [];
  const run = String(commands).replace(/ \/\*.*/, '');
  return {
    tally,
    schedules: details.numRuns,
    falseOutcomes: details.failed
      ? [
          `${details.errorInstance.message}: ${run} on ${JSON.stringify(quirks)}, seed ${seed}`,
        ]
      : [],
  };
};

const add = (total, part) => {
  total.schedules += part.schedules;
  total.falseOutcomes.push(...part.falseOutcomes);
  Object.entries(part.tally).forEach(
    ([name, count]) => (total.tally[name] = (total.tally[name] ?? 0) + count),
  );
  return total;
};
const none = () => ({schedules: 0, falseOutcomes: [], tally: {}});

const runSeeds = async seeds => {
  const clock = installClock();
  try {
    const prepared = await clock.settle(prepare({pushFirst: false}));
    const total = none();
    for (const seed of seeds) {
      if (total.falseOutcomes.length === 0) {
        add(total, await runSeed(clock, prepared, seed, runsPerSeed));
      }
    }
    return total;
  } finally {
    clock.uninstall();
  }
};

const inOwnProcess = seeds =>
  new Promise((resolve, reject) =>
    fork(__filename, seeds.map(String))
      .once('message', resolve)
      .once('exit', code => reject(new Error(`A worker ended with ${code}`))),
  );

export const sweep = async ({quick}) => {
  const seeds = Array.from({length: quick ? 1 : 200}, (_, index) => index + 1);
  const workers = Math.min(seeds.length, availableParallelism());
  const shares = Array.from({length: workers}, (_, worker) =>
    seeds.filter(seed => seed % workers === worker),
  );
  const total = (
    await Promise.all(shares.map(quick ? runSeeds : inOwnProcess))
  ).reduce(add, none());
  const met = Object.entries(total.tally).sort();
  console.log(
    `runs met: ${met.map(([name, count]) => `${count} ${name}`).join(', ')}`,
  );
  // An app that never dared to write or to claim anything would otherwise pass.
  const unmet = expectedOutcomes.filter(name => !(name in total.tally));
  if (total.falseOutcomes.length === 0 && unmet.length > 0) {
    total.falseOutcomes.push(`never met: ${unmet.join(', ')}`);
  }
  return total;
};

if (require.main === module) {
  runSeeds(process.argv.slice(2).map(Number)).then(total =>
    process.send(total, () => process.exit()),
  );
}
