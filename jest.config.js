import { createRequire } from 'node:module';
import { availableParallelism } from 'node:os';

const require = createRequire(import.meta.url);

const BABEL_PATTERN = '\\.[jt]sx?$';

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

function createBabelTransform(platform) {
  const [transformerPath, options] = require(`jest-expo/${platform}/jest-preset`).transform[BABEL_PATTERN];
  return [
    transformerPath,
    {
      ...options,
      // Reanimated is mocked, so worklets need no compiling.
      presets: options.presets.map((preset) => [preset, { worklets: false, reanimated: false }]),
      // As in Metro. Without it, Babel also rewrites the syntax that Hermes supports.
      caller: { ...options.caller, engine: 'hermes' },
    },
  ];
}

function createProject(platform) {
  const babelTransform = createBabelTransform(platform);
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: [
      '<rootDir>/{apps/rider,apps/driver,dev/driver,packages/client,packages/ui}/**/*.test.{ts,tsx}',
      '<rootDir>/test/acceptance/*.test.tsx',
    ],
    testEnvironment: '<rootDir>/test/support/native/test-environment.cjs',
    setupFiles: ['<rootDir>/test/support/native/mock-native-modules.tsx'],
    setupFilesAfterEnv: ['<rootDir>/test/support/native/configure-tests.ts'],
    clearMocks: true,
    restoreMocks: true,
    resolver: 'react-native-reanimated/jest/resolver',
    // The es6 build has no CommonJS entry point.
    moduleNameMapper: { '^libphonenumber-js/core/es6$': 'libphonenumber-js/core' },
    transform: {
      [NODE_MODULE_PATTERN]: '<rootDir>/test/support/native/node-module-transformer.cjs',
      [BABEL_PATTERN]: babelTransform,
      '\\.mjs$': babelTransform,
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

export default {
  projects: [createProject('ios'), createProject('android')],
  globalSetup: '<rootDir>/test/support/native/global-setup.mjs',
  globalTeardown: '<rootDir>/test/support/native/global-teardown.mjs',
  // Each worker holds 12 database connections.
  maxWorkers: Math.min(4, availableParallelism()),
  // On a cold cache, the first test of a worker also transforms the app.
  testTimeout: 300_000,
  // A worker with this heap needs more than the default 500 ms to exit on a loaded machine.
  workerGracefulExitTimeout: 20_000,
};
