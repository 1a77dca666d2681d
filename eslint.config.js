import js from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/test/**', '**/e2e/**'];

/** Each list runs from the top layer down. A layer must not import one that is listed before it. */
const LAYER_STACKS = [
  ['dev', 'apps/mobile', 'apps/shared', 'packages'],
  ['dev', 'apps/web', 'apps/shared', 'packages'],
  ['dev', 'servers', 'packages'],
  ['packages/messages', 'packages/domain'],
  [
    'navigation',
    'screens',
    'components',
    'hooks',
    'contexts',
    'services',
    'constants',
    'types',
  ].map(layer => `apps/shared/${layer}`),
  ['routes', 'jobs', 'services', 'clients', 'db', 'settings', 'support'].map(
    layer => `servers/api/src/${layer}`,
  ),
];

const INDEPENDENT_PAIRS = [
  ['apps', 'servers'],
  ['apps/mobile', 'apps/web'],
];

const zones = [
  ...LAYER_STACKS.flatMap(layers =>
    layers.slice(1).map((target, index) => ({ target, from: layers.slice(0, index + 1) })),
  ),
  ...INDEPENDENT_PAIRS.flatMap(([first, second]) => [
    { target: first, from: second },
    { target: second, from: first },
  ]),
];

export default defineConfig(
  globalIgnores(['**/dist', '**/.cache', '**/test-results', 'apps/mobile/{android,ios,vendor}']),
  js.configs.recommended,
  { languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommended],
  },
  {
    files: ['*/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeChecked, importX.flatConfigs.typescript],
    languageOptions: { parserOptions: { projectService: true } },
    settings: { 'import-x/resolver-next': [createTypeScriptImportResolver()] },
    rules: {
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // `async` without `await` is how a synchronous function meets a Promise-returning interface.
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['apps/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['apps/mobile/test/**'],
    // jest.mock factories cannot use imports.
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
