import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';
import { IMPORT_ZONES } from './scripts/import-zones.js';

const TYPESCRIPT_FILES = ['**/*.{ts,tsx}'];
const MOBILE_FILES = ['{mobile,dev/mobile}/**/*.{js,ts,tsx}'];
const TEST_FILES = ['**/*.{test,spec}.{ts,tsx}', '**/{test-support,__mocks__}/**', 'test/**'];

export default defineConfig(
  globalIgnores([
    '**/{dist,.expo,.data,test-results,playwright-report}/',
    '**/mobile/{ios,android}/',
    '**/expo-env.d.ts',
  ]),
  js.configs.recommended,
  { files: MOBILE_FILES, extends: [expoConfig] },
  { files: ['**/*.{js,cjs,mjs}'], languageOptions: { globals: globals.node } },
  {
    files: TYPESCRIPT_FILES,
    extends: [tseslint.configs.recommended],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  {
    linterOptions: { noInlineConfig: true },
    plugins: { import: importPlugin.flatConfigs.recommended.plugins.import },
    settings: {
      'import/resolver': {
        // IMPORT_ZONES match real paths, not the workspace symlinks in node_modules.
        node: { preserveSymlinks: false },
        typescript: { project: `${import.meta.dirname}/mobile/tsconfig.json` },
      },
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    },
    rules: {
      eqeqeq: ['error', 'smart'],
      'import/no-cycle': ['error', { ignoreExternal: true, disableScc: true }],
      // These parse every imported dependency, mostly to repeat checks that tsc makes.
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: TYPESCRIPT_FILES,
    ignores: [...TEST_FILES, '**/*.config.ts', '**/*.d.ts'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['portal/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
    // The portal has its own `@/` alias.
    settings: {
      'import/resolver': { typescript: { project: `${import.meta.dirname}/portal/tsconfig.json` } },
    },
  },
  // A `jest.mock` factory is hoisted above the imports, so it has to call `require`.
  {
    files: TEST_FILES,
    rules: { '@typescript-eslint/no-require-imports': 'off' },
    languageOptions: { globals: globals.jest },
  },
  // Playwright requires a destructuring pattern as a fixture's first parameter, even an empty one.
  { files: ['test/**'], rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
);
