import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/test/**', 'e2e/**'];

function restrictImports(...patterns) {
  const standIns = { regex: '(^|/)(dev|test)(/|$)', message: 'src/ must not import from dev/ or test/.' };
  return { 'no-restricted-imports': ['error', { patterns: [standIns, ...patterns] }] };
}

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/.data/',
    'apps/mobile/android/',
    'apps/mobile/ios/',
    'test-results/',
  ]),
  { files: ['apps/mobile/**'], extends: [expoConfig] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'simple-import-sort': importSort },
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'simple-import-sort/exports': 'error',
      'simple-import-sort/imports': ['error', { groups: [['^\\u0000', '^node:', '^@?\\w', '^\\.']] }],
    },
  },
  {
    // TypeScript resolves imports, and does so faster.
    files: ['apps/mobile/**'],
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  { files: ['**/*.cjs', 'apps/mobile/**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  // Playwright reads a fixture's dependencies from its destructured parameter, even when there are none.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
  { files: ['apps/mobile/test/**'], languageOptions: { globals: globals.jest } },
  {
    // Hermes lacks these, although TypeScript's ES2022 and DOM libraries declare them.
    files: ['apps/mobile/src/**', 'packages/*/src/**'],
    rules: {
      'no-restricted-globals': ['error', 'crypto', 'Buffer', 'FinalizationRegistry', 'WebAssembly'],
      'no-restricted-properties': [
        'error',
        { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
        { property: 'throwIfAborted' },
      ],
    },
  },
  { files: ['apps/*/src/**', 'apps/mobile/index.ts'], rules: restrictImports() },
  {
    files: ['packages/*/src/**'],
    rules: restrictImports({
      regex: '^(@messenger/(server|mobile)|react|expo)|/apps/',
      message: 'A package must not import from an app or from React.',
    }),
  },
);
