import { defineConfig } from 'oxlint';
import { importOverrides } from './oxlint.import-rules.ts';

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', '{oxlint,playwright,vitest}.*.ts'];
const APP_FILES = ['{apps/rider,apps/driver,apps/console,packages/ui,packages/client,dev/driver}/**/*.{ts,tsx}'];

// prettier-ignore
const GENERAL_RULES = [
  'eqeqeq', 'no-array-constructor', 'no-case-declarations', 'no-empty', 'no-fallthrough', 'no-nested-ternary',
  'no-prototype-builtins', 'no-useless-constructor', 'no-var', 'prefer-const', 'prefer-rest-params', 'prefer-spread',
  'import/no-cycle', 'import/no-duplicates',
];

// prettier-ignore
const TYPESCRIPT_RULES = [
  'ban-ts-comment', 'no-dynamic-delete', 'no-empty-object-type', 'no-explicit-any', 'no-extraneous-class',
  'no-invalid-void-type', 'no-namespace', 'no-non-null-assertion', 'no-require-imports',
  'no-unnecessary-type-constraint', 'no-unsafe-function-type', 'unified-signatures',
];

// Tests are not type-checked, so these apply to source files only.
// prettier-ignore
const TYPE_AWARE_RULES = [
  'await-thenable', 'no-array-delete', 'no-base-to-string', 'no-deprecated', 'no-duplicate-type-constituents',
  'no-floating-promises', 'no-for-in-array', 'no-implied-eval', 'no-meaningless-void-operator', 'no-misused-promises',
  'no-misused-spread', 'no-redundant-type-constituents', 'no-unnecessary-boolean-literal-compare',
  'no-unnecessary-condition', 'no-unnecessary-template-expression', 'no-unnecessary-type-arguments',
  'no-unnecessary-type-assertion', 'no-unnecessary-type-conversion', 'no-unnecessary-type-parameters',
  'no-unsafe-argument', 'no-unsafe-assignment', 'no-unsafe-call', 'no-unsafe-enum-comparison',
  'no-unsafe-member-access', 'no-unsafe-return', 'no-unsafe-unary-minus', 'no-useless-default-assignment',
  'only-throw-error', 'prefer-promise-reject-errors', 'prefer-reduce-type-parameter', 'require-array-sort-compare',
  'require-await', 'restrict-plus-operands', 'restrict-template-expressions', 'unbound-method',
  'use-unknown-in-catch-callback-variable',
];

function buildRules(names: string[], prefix = '', severity = 'error') {
  return Object.fromEntries(names.map((name) => [prefix + name, severity]));
}

export default defineConfig({
  plugins: ['typescript', 'import', 'oxc'],
  categories: { correctness: 'error' },
  options: { typeAware: true },
  rules: {
    ...buildRules(GENERAL_RULES),
    ...buildRules(TYPESCRIPT_RULES, 'typescript/'),
    ...buildRules(TYPE_AWARE_RULES, 'typescript/', 'off'),
    'no-unused-vars': ['error', { ignoreRestSiblings: true }],
    'oxc/no-barrel-file': ['error', { threshold: 0 }],
  },
  overrides: [
    { files: ['**/*.{js,cjs,mjs}'], env: { node: true }, rules: { 'no-undef': 'error' } },
    { files: ['**/*.cjs', '**/{babel,metro}.config.js'], rules: { 'typescript/no-require-imports': 'off' } },
    { files: ['apps/server/src/**/*.js'], env: { browser: true } },
    {
      files: ['**/*.{ts,tsx}'],
      excludeFiles: TEST_FILES,
      rules: {
        ...buildRules(TYPE_AWARE_RULES, 'typescript/'),
        'typescript/explicit-function-return-type': 'error',
        'typescript/restrict-template-expressions': ['error', { allowNumber: true }],
        'typescript/return-await': ['error', 'error-handling-correctness-only'],
        'typescript/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
      },
    },
    { files: APP_FILES, excludeFiles: TEST_FILES, plugins: ['react'], rules: { 'react/rules-of-hooks': 'error' } },
    // Vitest and Playwright require a destructuring pattern as a fixture's first parameter.
    { files: TEST_FILES, rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
    ...importOverrides,
  ],
});
