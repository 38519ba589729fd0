const Sequencer = require('@jest/test-sequencer').default;

/** These start processes or the whole app, so they are slow for their size. */
const slow = /wholeApp|screens|process|package|embedded|durability/;

/** With no times from an earlier run Jest goes by size, and would leave these until last. */
module.exports = class extends Sequencer {
  sort(tests) {
    const isSlow = ({path, context}) =>
      slow.test(path.slice(context.config.rootDir.length));
    return super.sort(tests).sort((a, b) => isSlow(b) - isSlow(a));
  }
};
