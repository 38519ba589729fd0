const {TestEnvironment} = require('jest-environment-node');

/** One failure kills a mutant, so the tests after it are skipped. */
module.exports = class extends TestEnvironment {
  failed = false;

  handleTestEvent({name, test}) {
    this.failed ||= name === 'test_fn_failure';
    if (this.failed && name === 'test_start') {
      test.mode = 'skip';
    }
  }
};
