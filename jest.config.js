import { availableParallelism } from 'node:os';

const FLOW_PARSER = { syntax: 'flow', jsx: true, enums: true, components: true, patternMatching: true };

const ALL_TESTS = [
  '<rootDir>/{apps/rider,apps/driver,dev/driver,packages/client,packages/ui}/**/*.test.{ts,tsx}',
  '<rootDir>/test/{acceptance,lost-responses,upgrade}/*.test.tsx',
];

// The tests of code that branches on `Platform.OS`, which `npm test` also runs under iOS.
const PLATFORM_TESTS = [
  '<rootDir>/{apps/rider,apps/driver,packages/client,packages/ui}/**/*.platform.test.{ts,tsx}',
  '<rootDir>/{apps/driver/src/device,packages/client/device,packages/ui}/**/*.test.{ts,tsx}',
];

// Modules that Node loads itself. See test/support/native/node-module-transformer.cjs.
const NODE_MODULE_PATTERN = '/(apps/server/src/.+|dev/server/.+|test/support/[\\w-]+)\\.ts$';

// Packages that publish JSX, Flow or ES modules.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@gorhom',
  '@sentry',
  'lucide-react-native',
  'robust-predicates',
  'standard-navigation',
];

/** SWC compiles the same syntax as the preset's Babel, in a fraction of the time on a cold cache. */
function createTransform(platform, parser) {
  const jsc = {
    parser,
    target: 'es2022',
    transform: {
      react: { runtime: 'automatic' },
      useDefineForClassFields: false,
      optimizer: { simplify: false, globals: { envs: { EXPO_OS: JSON.stringify(platform) } } },
    },
  };
  return [
    '@swc/jest',
    { jsc, swcrc: false, inputSourceMap: false, isModule: 'unknown', module: { type: 'commonjs', lazy: true } },
  ];
}

function createProject(displayName, platform, testMatch) {
  return {
    preset: `jest-expo/${platform}`,
    displayName,
    testMatch,
    testEnvironment: '<rootDir>/test/support/native/test-environment.cjs',
    setupFiles: ['<rootDir>/test/support/native/mock-native-modules.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/support/native/configure-tests.ts'],
    // React reads these for every element, and a global lookup in Jest's sandbox is slow.
    sandboxInjectedGlobals: ['Array', 'Error', 'Math', 'Number', 'Object'],
    clearMocks: true,
    restoreMocks: true,
    resolver: 'react-native-reanimated/jest/resolver',
    // The es6 build has no CommonJS entry point.
    moduleNameMapper: { '^libphonenumber-js/core/es6$': 'libphonenumber-js/core' },
    transform: {
      [NODE_MODULE_PATTERN]: '<rootDir>/test/support/native/node-module-transformer.cjs',
      '\\.ts$': createTransform(platform, { syntax: 'typescript' }),
      '\\.tsx$': createTransform(platform, { syntax: 'typescript', tsx: true }),
      '\\.(m?js|jsx)$': createTransform(platform, FLOW_PARSER),
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

export default {
  projects: [
    createProject('android', 'android', ALL_TESTS),
    createProject('ios', 'ios', ALL_TESTS),
    createProject('ios-specific', 'ios', PLATFORM_TESTS),
  ],
  testSequencer: '<rootDir>/test/support/native/test-sequencer.cjs',
  globalSetup: '<rootDir>/test/support/native/global-setup.mjs',
  globalTeardown: '<rootDir>/test/support/native/global-teardown.mjs',
  // Each worker holds up to 15 database connections.
  maxWorkers: Math.min(4, availableParallelism()),
  // On a cold cache, the first test of a worker also transforms the app.
  testTimeout: 300_000,
  // A worker with this heap needs more than the default 500 ms to exit on a loaded machine.
  workerGracefulExitTimeout: 20_000,
};
