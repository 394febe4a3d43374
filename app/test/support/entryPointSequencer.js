const Sequencer = require('@jest/test-sequencer').default;

const isEntryPointTest = ({ path }) => path.endsWith('entryPoint.test.tsx');

/**
 * Runs the entry point's test, which imports the whole app, first in each project. Each worker then fills the
 * transform cache of one project. In the default order both workers transform the same files at the same time.
 */
module.exports = class EntryPointSequencer extends Sequencer {
  sort(tests) {
    return super.sort(tests).toSorted((first, second) => isEntryPointTest(second) - isEntryPointTest(first));
  }
};
