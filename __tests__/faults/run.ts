// npm run faults [-- --quick] [sweep ...]. Each `<name>.sweep.ts` here exports
// `sweep({quick})`, which gives {schedules, falseOutcomes: string[]}.
import {readdirSync} from 'node:fs';

const options = process.argv.slice(2);
const quick = options.includes('--quick');
const names = options.filter(option => !option.startsWith('--'));
const all = readdirSync(__dirname).flatMap(
  file => /^(.+)\.sweep\.ts$/.exec(file)?.[1] ?? [],
);

const main = async () => {
  let schedules = 0;
  let falseOutcomes = 0;
  for (const name of names.length > 0 ? names : all) {
    const result = await require(`./${name}.sweep`).sweep({quick});
    result.falseOutcomes.slice(0, 10).forEach(line => console.log(`  ${line}`));
    console.log(
      `${name}: ${result.schedules} run, ${result.falseOutcomes.length} false`,
    );
    schedules += result.schedules;
    falseOutcomes += result.falseOutcomes.length;
  }
  console.log(`${schedules} schedules, ${falseOutcomes} false outcomes`);
  process.exitCode = falseOutcomes > 0 ? 1 : 0;
};

// A sweep that hangs empties the event loop, which must not look like a pass.
process.exitCode = 1;
main();
