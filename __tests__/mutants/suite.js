// The tests of the pure rules as one file, so that a mutant loads the code only once.
const {readdirSync, readFileSync} = require('node:fs');
const {basename, join} = require('node:path');
const fc = require('fast-check');

const files = ['diving', 'computer']
  .map(name => join(__dirname, '..', name))
  .flatMap(folder => readdirSync(folder).map(name => join(folder, name)))
  .filter(file => file.endsWith('.test.ts'))
  // It checks the docs, and is slow to load.
  .filter(file => basename(file) !== 'manual.test.ts');

// Any failing input kills a mutant, so none is shrunk.
fc.configureGlobal({endOnFailure: true});

// Property tests are the slow ones, so they go last.
const isSlow = file => readFileSync(file, 'utf8').includes('fast-check');
for (const file of files.sort((a, b) => isSlow(a) - isSlow(b))) {
  describe(`${basename(file)}:`, () => {
    require(file);
  });
}
