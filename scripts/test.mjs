// Runs the stages of `npm test`, or with --quick those of `npm run check`, side by side.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {resolve} from 'node:path';

const quick = process.argv.includes('--quick');

/**
 * Each list runs in order, beside the others. Jest and Playwright each take
 * every core and their tests have time limits, so they take turns.
 */
const lanes = quick
  ? [
      ['lint'],
      ['types', 'format:check'],
      [
        'unit -- --selectProjects=node --testPathPattern="__tests__.(diving|logbook|protocol|push)"',
      ],
    ]
  : [
      ['unit', 'e2e'],
      ['types', 'lint', 'format:check'],
      ['bundles -- --quick', 'faults -- --quick'],
    ];

const preload = path => `--require ${JSON.stringify(resolve(path))}`;
const env = {
  ...process.env,
  // The tests that need dist/ take the one that is built below.
  PREBUILT: '1',
  NODE_OPTIONS: [
    // A larger young heap spares these tools much garbage collection.
    '--max-semi-space-size=64',
    preload('scripts/optimiseLater.js'),
    preload('__tests__/server/support/databaseTemplate.js'),
    process.env.NODE_OPTIONS,
  ].join(' '),
};

const secondsSince = startMs => Math.round((Date.now() - startMs) / 1000);
const failed = [];

/** Prints a stage's output in one piece: all of it on failure, else its totals. */
const run = async stage => {
  const [name] = stage.split(' ');
  const startMs = Date.now();
  const child = spawn(`npm run --silent ${stage}`, {
    shell: true,
    stdio: ['ignore', 'pipe', 'pipe'],
    env,
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', text => (output += text));
  }
  const [code] = await once(child, 'close');
  if (code === 0) {
    const totals =
      output.match(/^Tests: .*|^ *\d+ (passed|flaky|skipped|schedules).*/gm) ??
      [];
    console.log(
      `PASS ${name} (${secondsSince(startMs)} s)`,
      ...totals.map(line => line.trim()),
    );
  } else {
    failed.push(name);
    console.log(
      `\nFAIL ${name} (${secondsSince(startMs)} s): npm run ${stage}\n${output}`,
    );
  }
};

const startMs = Date.now();
console.log(
  `Running ${lanes
    .flat()
    .map(stage => stage.split(' ')[0])
    .join(', ')}`,
);
if (!quick) {
  await run('build');
}
if (failed.length === 0) {
  await Promise.all(
    lanes.map(async lane => {
      for (const stage of lane) {
        await run(stage);
      }
    }),
  );
}
console.log(
  failed.length > 0 ? `Failed: ${failed.join(', ')}` : 'All passed',
  `(${secondsSince(startMs)} s)`,
);
process.exitCode = failed.length > 0 ? 1 : 0;
