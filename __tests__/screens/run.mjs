// npm run screens [-- processes]. Shares the runs out between Jest processes.
import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {availableParallelism} from 'node:os';

const runs = 1000;
const runsPerProcess = 125;
const processes = Number(process.argv[2] ?? availableParallelism());
const command = [
  '--max-semi-space-size=64',
  'node_modules/jest/bin/jest.js',
  'screens/runs',
  '--selectProjects=screens',
  '--runInBand',
  '--verbose=false',
  '--silent',
];

let nextSeed = 1;
let passed = 0;

const work = async () => {
  while (nextSeed <= runs) {
    const SEEDS = `${nextSeed}-${nextSeed + runsPerProcess - 1}`;
    nextSeed += runsPerProcess;
    const jest = spawn(process.execPath, command, {
      env: {...process.env, SEEDS},
      stdio: ['ignore', 'ignore', 'pipe'],
    });
    let output = '';
    jest.stderr.setEncoding('utf8').on('data', text => (output += text));
    const [code] = await once(jest, 'close');
    passed += Number(/^Tests:.* (\d+) passed/m.exec(output)?.[1] ?? 0);
    console.log(code === 0 ? `Runs ${SEEDS} passed` : output);
  }
};

await Promise.all(Array.from({length: processes}, work));
console.log(`${runs} runs, ${runs - passed} failed`);
process.exitCode = passed === runs ? 0 : 1;
