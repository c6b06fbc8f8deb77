const Sequencer = require('@jest/test-sequencer').default;

const isSlow = ({ path }) => path.endsWith('lost-responses.test.tsx');

/** Without recorded durations Jest starts large files first, so a short table-driven file would finish last, alone. */
module.exports = class SlowFirstSequencer extends Sequencer {
  sort(tests) {
    return super.sort(tests).sort((first, second) => isSlow(second) - isSlow(first));
  }
};
