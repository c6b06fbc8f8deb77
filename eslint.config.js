import javascript from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';
import { importRules } from './eslint.import-rules.js';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', '*.config.ts'];
const APP_FILES = ['{apps/rider,apps/driver,packages/ui,packages/client,dev/driver}/**/*.{ts,tsx}'];
const NODE_FILES = ['{apps/server,packages/domain,packages/app-config,dev,bench}/**/*.ts'];

export default defineConfig(
  globalIgnores(['**/{dist,dist-native,.expo,public}/', '**/expo-env.d.ts', 'test-results/']),
  javascript.configs.recommended,
  typescript.configs.strict,
  importRules,
  {
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-restricted-syntax': ['error', { selector: 'ExportAllDeclaration', message: 'Barrel files are not allowed.' }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: globals.node } },
  { files: ['**/*.cjs', '**/{babel,metro}.config.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['apps/server/src/**/*.js'], languageOptions: { globals: globals.browser } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.strictTypeCheckedOnly],
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'error',
      '@typescript-eslint/no-confusing-void-expression': 'off',
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
    },
  },
  { files: NODE_FILES, ignores: TEST_FILES, languageOptions: { parserOptions: { project: 'tsconfig.node.json' } } },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
    languageOptions: { parserOptions: { project: 'tsconfig.native.json' } },
  },
  // Vitest and Playwright require a destructuring pattern as a fixture's first parameter.
  { files: TEST_FILES, rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
);
