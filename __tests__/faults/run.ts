// npm run faults [-- --quick] [sweep ...]
//
// Each `<name>.sweep.ts` here exports `sweep({quick, part})`, which gives {schedules, falseOutcomes, met?}.
// It may also export `partCount({quick})`, to be shared among the cores, and `mustMeet({quick})`, the
// names that its parts must have counted in `met`: an app that never dared to act would otherwise pass.
import {fork} from 'node:child_process';
import {readdirSync} from 'node:fs';
import {availableParallelism} from 'node:os';

// The store as it is released, without its libraries' slow checks for development.
process.env.NODE_ENV = 'production';

const options = process.argv.slice(2);
const quick = options.includes('--quick');
const chosen = options.filter(option => !option.startsWith('--'));
const all = readdirSync(__dirname).flatMap(
  file => /^(.+)\.sweep\.ts$/.exec(file)?.[1] ?? [],
);

const load = name => require(`./${name}.sweep`);
const runPart = ({name, part}) => load(name).sweep({quick, part});

const startWorker = () => {
  const child = fork(__filename, ['--worker'], {
    // A larger young heap spares much garbage collection.
    execArgv: [...process.execArgv, '--max-semi-space-size=64'],
  });
  const run = job =>
    new Promise((resolve, reject) =>
      child
        .removeAllListeners('exit')
        .once('exit', code => reject(new Error(`${job.name} ended: ${code}`)))
        .once('message', resolve)
        .send(job),
    );
  return {run, stop: () => child.kill()};
};

/** Prints a sweep's totals, and returns them. */
const report = (name, results) => {
  const falseOutcomes = results.flatMap(result => result.falseOutcomes);
  const schedules = results.reduce((sum, each) => sum + each.schedules, 0);
  const met = {};
  for (const result of results) {
    for (const [what, count] of Object.entries(result.met ?? {})) {
      met[what] = (met[what] ?? 0) + count;
    }
  }
  const unmet =
    load(name)
      .mustMeet?.({quick})
      .filter(what => !met[what]) ?? [];
  if (falseOutcomes.length === 0 && unmet.length > 0) {
    falseOutcomes.push(`never met: ${unmet.join(', ')}`);
  }
  const counts = Object.keys(met)
    .sort()
    .map(what => `${met[what]} ${what}`);
  if (counts.length > 0) {
    console.log(`${name} met: ${counts.join(', ')}`);
  }
  falseOutcomes.slice(0, 20).forEach(line => console.log(`  ${line}`));
  console.log(`${name}: ${schedules} run, ${falseOutcomes.length} false`);
  return {schedules, falseOutcomes: falseOutcomes.length};
};

const main = async () => {
  // A sweep that comes in one part is the longest job, so it starts first.
  const sweeps = (chosen.length > 0 ? chosen : all)
    .map(name => ({
      name,
      parts: load(name).partCount?.({quick}) ?? 1,
      results: [],
    }))
    .sort((a, b) => a.parts - b.parts);
  const jobs = sweeps.flatMap(sweep =>
    Array.from({length: sweep.parts}, (_, part) => ({...sweep, part})),
  );
  // The quick share runs beside other tests, and keeps to this process.
  const workers = quick
    ? [{run: runPart, stop: () => {}}]
    : jobs.slice(0, availableParallelism()).map(startWorker);
  const total = {schedules: 0, falseOutcomes: 0};
  const work = async worker => {
    while (jobs.length > 0) {
      const {name, part, parts, results} = jobs.shift();
      results.push(await worker.run({name, part}));
      if (results.length === parts) {
        const {schedules, falseOutcomes} = report(name, results);
        total.schedules += schedules;
        total.falseOutcomes += falseOutcomes;
      }
    }
    worker.stop();
  };
  await Promise.all(workers.map(work));
  console.log(
    `${total.schedules} schedules, ${total.falseOutcomes} false outcomes`,
  );
  process.exitCode = total.falseOutcomes > 0 ? 1 : 0;
};

/** It listens only between jobs, so that a job that hangs ends the process. */
const serve = () =>
  process.once('message', async job => {
    const result = await runPart(job);
    serve();
    process.send(result);
  });

// A sweep that hangs empties the event loop, which must not look like a pass.
process.exitCode = 1;
if (options.includes('--worker')) {
  serve();
} else {
  main();
}
