import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';
import { SlowFirstSequencer } from './test/support/test-sequencer.ts';

// A test server holds up to 15 connections and a test may start two. PostgreSQL allows 100 by default.
const MAX_WORKER_COUNT = 3;

// Timeouts only detect hangs. The longest test takes a minute on an overloaded machine.
const TIMEOUT_MS = 240_000;
const POLL_TIMEOUT_MS = 60_000;

const databaseOptions = { globalSetup: 'test/support/global-setup.ts' };

export default defineConfig({
  test: {
    maxWorkers: Math.min(MAX_WORKER_COUNT, availableParallelism()),
    // Tests share no state through modules, and loading the server once per worker saves seconds per file.
    isolate: false,
    // Node runs the source as it does in production.
    experimental: { viteModuleRunner: false, nodeLoader: false },
    sequence: { sequencer: SlowFirstSequencer },
    testTimeout: TIMEOUT_MS,
    hookTimeout: TIMEOUT_MS,
    expect: { poll: { timeout: POLL_TIMEOUT_MS } },
    // A line for each file would displace the failures from the end of the output.
    reporters: 'dot',
    projects: [
      { extends: true, test: { name: 'domain', include: ['packages/{domain,app-config}/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          ...databaseOptions,
          name: 'server',
          include: ['{apps/server,bench,dev,test}/**/*.test.ts'],
          exclude: ['**/node_modules', 'dev/driver', 'test/faults', 'test/services'],
        },
      },
      { extends: true, test: { ...databaseOptions, name: 'services', include: ['test/services/**/*.test.ts'] } },
      { extends: true, test: { ...databaseOptions, name: 'faults', include: ['test/faults/**/*.test.ts'] } },
    ],
  },
});
