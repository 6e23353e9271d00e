import { readdirSync } from 'node:fs';
import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import typescriptEslint from 'typescript-eslint';

import {
  HERMES_RESTRICTED_GLOBALS,
  HERMES_RESTRICTED_PROPERTIES,
  HERMES_RESTRICTED_SYNTAX,
} from './scripts/hermes/eslint-restrictions.js';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**', 'simulation/**'];
const PHONE_SOURCE_FILES = ['apps/mobile/src/**', 'packages/*/src/**'];
const MOBILE_SOURCE = './apps/mobile/src';
/** The directories of the app's source. A directory imports only from its own layer and from later ones. */
const MOBILE_LAYERS = [
  ['app'],
  ['shell'],
  ['features'],
  ['components'],
  ['navigation'],
  ['data'],
  ['ui', 'sync', 'database', 'services', 'i18n'],
].map((names) => names.map((name) => `${MOBILE_SOURCE}/${name}`));
const LAYER_ZONES = MOBILE_LAYERS.slice(1).map((layer, index) => ({
  target: layer,
  from: MOBILE_LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point one way: app, shell, features, components, navigation, data, then the base layer.',
}));
const FEATURE_ZONES = readdirSync(new URL(`${MOBILE_SOURCE}/features`, import.meta.url)).map((name) => ({
  target: `${MOBILE_SOURCE}/features/${name}`,
  from: `${MOBILE_SOURCE}/features`,
  except: [`./${name}`],
  message: 'A feature imports no other feature. Move shared code to components, navigation or data.',
}));

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'screenshots/', 'test-results/', 'playwright-report/']),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    // The compiler checks imports; these rules repeat that work by parsing every dependency.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.strict.map((config) => config.rules)),
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-empty': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            { target: MOBILE_SOURCE, from: ['./apps/mobile/dev', './apps/mobile/test', './apps/server'] },
            {
              target: './apps/server/src',
              from: ['./apps/server/dev', './apps/server/test', './apps/mobile'],
            },
            { target: './packages', from: './apps' },
            ...LAYER_ZONES,
            ...FEATURE_ZONES,
          ],
        },
      ],
    },
  },
  {
    files: PHONE_SOURCE_FILES,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', ...HERMES_RESTRICTED_GLOBALS, '__DEV__'],
      'no-restricted-properties': ['error', ...HERMES_RESTRICTED_PROPERTIES],
      'no-restricted-syntax': [
        'error',
        ...HERMES_RESTRICTED_SYNTAX,
        {
          selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
          message: 'Browser stand-ins are handed in by the dev entry point.',
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              allowTypeImports: true,
              message: 'Import from lucide-react-native/icons/<name>; the barrel adds 2 MB.',
            },
          ],
          patterns: [
            {
              regex: '^es-toolkit(/\\w+)?$',
              message: 'Import from es-toolkit/<category>/<name>; Metro bundles a whole barrel.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['shell', 'features', 'components', 'navigation'].map((name) => `apps/mobile/src/${name}/**`),
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              group: ['drizzle-orm', '**/database/*-tables.ts'],
              allowTypeImports: true,
              message: 'SQL lives in data/.',
            },
          ],
        },
      ],
    },
  },
  {
    // React Compiler memoizes. These rules report the functions that it would silently skip.
    files: ['apps/mobile/src/**'],
    ignores: TEST_FILES,
    rules: { 'react-hooks/todo': 'error', 'react-hooks/rule-suppression': 'error' },
  },
  { files: ['**/*.cjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
);
