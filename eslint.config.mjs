import expo from 'eslint-config-expo/flat.js';
import prettier from 'eslint-config-prettier';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

// Top to bottom: a folder may import only from those after it.
const CLIENT_LAYERS = [
  'routes',
  'screens',
  'layouts',
  'components',
  'features',
  'api',
  'storage',
  'device',
  'content',
  'i18n',
  'config',
];
const SERVER_LAYERS = ['stand-ins', 'routes', 'middleware', 'controllers', 'services', 'config'];

const oneWay = (root, layers) =>
  layers.slice(1).map((layer, index) => ({
    target: `${root}/${layer}`,
    from: layers.slice(0, index + 1).map((above) => `${root}/${above}`),
  }));

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'testing/**', 'e2e/**', 'bench/**'];

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/.data/',
    '**/generated/',
    'client/{android,ios}/',
    'client/uniwind-types.d.ts',
  ]),
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [{ rules: Object.assign({}, ...tseslint.configs.recommended.map((c) => c.rules)) }],
    rules: { '@typescript-eslint/consistent-type-imports': 'error' },
  },
  {
    settings: {
      'import/resolver': {
        typescript: {
          project: ['tsconfig.json', '*/tsconfig.json'],
          noWarnOnMultipleProjects: true,
        },
      },
      'import/ignore': ['node_modules'],
    },
    rules: { 'import/no-named-as-default-member': 'off', 'import/no-named-as-default': 'off' },
  },
  { files: ['**/*.{js,mjs,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['{client,core,server}/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            ...oneWay('client/src', CLIENT_LAYERS),
            ...oneWay('server/src', SERVER_LAYERS),
            { target: 'client/src/components/ui', from: 'client/src/components', except: ['./ui'] },
            {
              target: ['client/src/screens', 'client/src/components'],
              from: ['client/src/api', 'client/src/storage'],
            },
            { target: 'core/src', from: ['client', 'server'] },
            { target: ['client/src', 'server/src', 'core/src'], from: 'testing' },
          ],
        },
      ],
    },
  },
  {
    files: ['client/src/**'],
    rules: {
      // Journal text must never reach a log.
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        {
          name: '@morning/core',
          message: 'Import one module: Metro would run the whole index at launch.',
        },
        { name: 'date-fns', message: 'Import one function: Metro would bundle them all.' },
      ],
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  prettier,
);
