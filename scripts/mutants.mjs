// Plants small faults in the rules, and counts those that the tests catch.
// Arguments name other files to mutate: npm run mutants -- 'diving/input/*.ts'
import {Stryker} from '@stryker-mutator/core';

const leastPercent = 95;

const globs = process.argv.slice(2);
const results = await new Stryker(
  globs.length > 0 ? {mutate: globs} : {},
).runMutationTest();

// A mutant is ignored by a `Stryker disable` comment, which gives the reason.
const mutants = results.filter(({status}) => status !== 'Ignored');
const killed = mutants.filter(
  ({status}) => status !== 'Survived' && status !== 'NoCoverage',
);
const percent = Math.floor((1000 * killed.length) / mutants.length) / 10 || 0;
console.log(`${mutants.length} mutants, ${percent}% killed`);
process.exitCode = percent >= leastPercent ? 0 : 1;
