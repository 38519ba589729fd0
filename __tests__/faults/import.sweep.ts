// An import with the link cut at each byte, each chunk lost, repeated or altered,
// the app killed at each write, and runs of those with dives, erasures and deletions.
// Whenever a sync says "done", the logbook must hold each dive once and whole.
import fc from 'fast-check';
import isEqual from 'fast-deep-equal';
import {encodeFrame} from '../../protocol';
import {removeDive} from '../../store';
import {installClock} from '../support/clock';
import {listedDive} from '../support/dives';
import {divesOf, loggedDives, startWithLog} from '../support/importing';

const trimix = [
  {o2: 18, he: 45, role: 'bottom'},
  {o2: 50, he: 0, role: 'deco'},
];

const logOf = (length, shape) =>
  Array.from({length}, (_, index) => ({
    ...listedDive(index, shape),
    gases: trimix,
    gfHigh: 70,
  }));

const faultsOf = (app, wanted, read = loggedDives(app)) =>
  [
    !isEqual(read, wanted) &&
      `holds ${read.length} dives that are not the ${wanted.length} of the log`,
    !isEqual(
      divesOf(app).map(dive => dive.maxDepthM),
      loggedDives(app).map(({samples}) =>
        Math.max(...samples.map(each => each[1])),
      ),
    ) && 'has a summary of other samples',
    app.crashes.length > 0 && `crashed: ${app.crashes[0]}`,
  ].filter(Boolean);

let clock;
const start = (...args) => clock.settle(startWithLog(...args));
const sync = app => clock.settle(app.sync());

const finish = async (app, log, read = () => loggedDives(app)) => {
  app.computer.faults = {};
  const {outcome, refused} = await sync(app);
  app.store.stop();
  return [
    ...faultsOf(app, log, read()),
    outcome !== 'done' && `the clean sync ended as ${outcome}`,
    refused.length > 0 && 'a sound dive is refused',
  ].filter(Boolean);
};

/** The phone has the log's first `known` dives already. */
const withFaults = async (log, known, faults, mtu) => {
  const app = await start(log.slice(0, known), {mtu});
  if (known > 0) {
    await sync(app);
  }
  app.computer.update({dives: log});
  app.computer.faults = faults;
  const {outcome} = await sync(app);
  return [
    ...(outcome === 'done' ? faultsOf(app, log) : []),
    ...(await finish(app, log)),
  ];
};

const statusBytes = app =>
  encodeFrame(app.computer.answer({op: 'readSettings'})).length;

/** `byte` counts from the start of the first list of dives. */
const cutAt = async (log, byte) => {
  const app = await start(log);
  let readings = 0;
  app.computer.onRequest = ({op}) => {
    readings += Number(op === 'readSettings');
    app.computer.faults.dropAfterBytesOut ??=
      op === 'listDives' ? readings * status + byte : undefined;
  };
  const status = statusBytes(app);
  readings = 0;
  await sync(app);
  app.computer.onRequest = undefined;
  const arrived = log.filter(
    (_, i) =>
      JSON.stringify({dives: log.slice(0, i + 1)}).length - ']}'.length <= byte,
  );
  return [...faultsOf(app, arrived), ...(await finish(app, log))];
};

/** Null once the sync has fewer writes than that. */
const killAt = async (log, write, moment) => {
  const app = await start(log);
  // The first reading is wrong, so that a kill also meets its correction.
  const misread = {...log[1], samples: log[1].samples.toSpliced(4, 3)};
  let lists = 0;
  app.computer.onRequest = ({op}) =>
    op === 'listDives' &&
    app.computer.update({dives: lists++ === 0 ? log.with(1, misread) : log});
  let writes = 0;
  const killed = new Promise(resolve => {
    app.disk[moment] = () => {
      if (writes++ === write) {
        resolve(true);
        return new Promise(() => {});
      }
    };
  });
  const wasKilled = await clock.settle(
    Promise.race([killed, app.sync().then(() => false)]),
  );
  app.store.stop();
  app.disk[moment] = undefined;
  return wasKilled ? finish(await start(log, {disk: app.disk}), log) : null;
};

const wireFaults = ['lose', 'repeat', 'alter'].flatMap(kind => [
  `${kind}ChunkOut`,
  `${kind}ChunkIn`,
]);

const steps = fc.array(
  fc.oneof(
    {weight: 3, arbitrary: fc.constant({dive: true})},
    fc.record({erase: fc.boolean()}),
    fc.record({renumber: fc.nat(6)}),
    fc.record({remove: fc.nat(9)}),
    fc.constant({faults: {}}),
    fc.record({faults: fc.record({dropAfterDives: fc.nat(3)})}),
    fc.record({faults: fc.record({dropAfterBytesOut: fc.nat(12_000)})}),
    fc
      .tuple(fc.constantFrom(...wireFaults), fc.nat(45))
      .map(([name, chunk]) => ({faults: {[name]: chunk}})),
  ),
  {minLength: 25, maxLength: 25},
);

/** The model: every dive made and not deleted is in the logbook, wherever the log has it. */
const runSteps = async (run, clockStuck) => {
  const app = await start([]);
  const {computer} = app;
  const content = dive => JSON.stringify({...dive, index: null});
  const read = () => loggedDives(app).map(content).sort();
  const wanted = new Set();
  const found = [];
  let made = 0;
  const syncWith = async faults => {
    computer.faults = faults;
    if ((await sync(app)).outcome === 'done') {
      found.push(...faultsOf(app, [...wanted].sort(), read()));
    }
  };
  for (const step of run) {
    const {dives} = computer.state;
    if (step.dive) {
      const dive = {
        ...listedDive(made, {count: 20, depthM: 8 + made++ * 0.37}),
        ...(clockStuck && {start: '2000-01-01T00:00:00'}),
        index: (dives.at(-1)?.index ?? -1) + 1,
      };
      wanted.add(content(dive));
      computer.update({dives: [...dives, dive]});
    } else if ('renumber' in step) {
      computer.update({
        dives: dives.map((dive, i) => ({...dive, index: step.renumber + i})),
      });
    } else if (step.faults) {
      await syncWith(step.faults);
    } else {
      // A diver erases the log, or deletes a dive, after a sync that finished.
      await syncWith({});
      if ('erase' in step) {
        computer.update({dives: [], ...(step.erase && {logId: `log-${made}`})});
      } else if (divesOf(app)[step.remove]) {
        wanted.delete(content(loggedDives(app)[step.remove]));
        await app.run(removeDive(divesOf(app)[step.remove].id));
      }
    }
  }
  return [...found, ...(await finish(app, [...wanted].sort(), read))];
};

export const sweep = async ({quick}) => {
  clock = installClock();
  const falseOutcomes = [];
  let schedules = 0;
  const note = (name, faults) => {
    schedules += 1;
    falseOutcomes.push(...faults.map(fault => `${name}: ${fault}`));
    clock.reset();
  };

  const short = logOf(3);
  const length = encodeFrame({dives: short}).length;
  // The second reading follows a reading of the settings.
  for (
    let byte = 0;
    byte <= 2 * length + 1000;
    byte += quick ? 67 : byte < length ? 1 : 7
  ) {
    note(`cut at byte ${byte}`, await cutAt(short, byte));
  }

  // Logs of several lengths, so that the chunk begins at every kind of place.
  for (const mtu of [247, 185, 23]) {
    const counts = quick ? [13] : mtu === 23 ? [8] : [3, 13, 21, 45];
    for (const [count, known] of counts.flatMap(n => [
      [n, 0],
      [n, 2],
    ])) {
      const log = logOf(4, {count, stepSec: 20, depthM: 8});
      const chunksOut =
        (2 * encodeFrame({dives: log}).length + 3300) / (mtu - 3);
      for (const name of wireFaults) {
        const chunks = name.endsWith('In') ? 12 : chunksOut;
        const step = quick ? Math.ceil(chunks / 6) : 1;
        for (let chunk = step - 1; chunk < chunks; chunk += step) {
          note(
            `${name} ${chunk} at MTU ${mtu}, ${count} samples, ${known} known`,
            await withFaults(log, known, {[name]: chunk}, mtu),
          );
        }
      }
    }
  }

  // Several batches.
  const long = logOf(quick ? 3 : 230);
  for (const moment of ['beforeWrite', 'afterWrite']) {
    for (
      let write = 0, faults;
      (faults = await killAt(long, write, moment));
      write += 1
    ) {
      note(`killed ${moment} ${write}`, faults);
    }
  }

  const runs = fc.sample(steps, {
    seed: 13,
    numRuns: quick ? 30 : 400,
    unbiased: true,
  });
  for (const [number, run] of runs.entries()) {
    note(`run ${number}`, await runSteps(run, number % 2 === 1));
  }
  clock.uninstall();
  return {schedules, falseOutcomes};
};
