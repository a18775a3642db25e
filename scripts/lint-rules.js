import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/testing/**', 'e2e/**'];

const layer = (message, ...group) => ({ message, group });
const NO_APPS = layer('Packages do not import apps.', '@hei/mobile', '@hei/server', '**/apps/**');
const NO_REACT = layer('Packages hold no user interface.', 'react', 'react-*', 'expo', 'expo-*');
const NO_NODE = layer('This code also runs on phones and in browsers.', 'node:*');
const NO_REGISTER = layer('The device register sits above this code.', '@hei/register');
const BY_NAME = layer('Import a workspace package by its name.', '**/register/src', '**/shared/src');
const NO_SERVER = layer('The app reaches the server over HTTP only.', '@hei/server', '**/server/**');
const NO_MOBILE = layer('The server does not import the app.', '@hei/mobile', '**/mobile/**');
const NO_SCREENS = layer('Only navigation imports screens.', '**/screens/**');
const NO_FEATURES = layer('Features sit above the parts that any screen can use.', '**/features/**');
const NO_UI = layer('Platform modules sit below the interface.', '**/components/**', '**/hooks/**', '**/providers/**');
const NO_ROUTES = layer('Routes sit above services and the database.', '**/api/**');
const NO_SERVICES = layer('Services sit above the database.', '**/services/**');
const NO_DATABASE = layer('Routes reach the database through services.', '**/db/**');
const NO_SQL = layer('Only db/ writes SQL.', 'kysely', 'pg', '@electric-sql/*');
const NO_NATIVE = layer(
  'Reach this native module through src/platform, where it has a web twin.',
  ...['sqlite', 'secure-store', 'file-system', 'sharing', 'document-picker', 'haptics'].map((name) => `expo-${name}`),
  'react-native-nfc-manager',
  'react-native-snackbar',
);
const NO_WIRE = layer('The rules know nothing of sync.', '../api/**', '../sync/**');
const NO_CALLERS = layer(
  'The write path sits below its callers.',
  ...['commands', 'queries', 'import', 'export', 'reports', 'backup', 'sample'].map((folder) => `../${folder}/**`),
);
const NOT_ON_PHONES = 'The types and Node have this, but phones do not.';

const forbid = (files, patterns) => ({
  files: [files],
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const PACKAGE = [NO_APPS, NO_REACT, BY_NAME];
const APP = [NO_SERVER, NO_NODE, BY_NAME];
const SERVER = [NO_MOBILE, NO_REGISTER, BY_NAME];

const SCREEN_FOLDERS = readdirSync(new URL('../apps/mobile/src/screens', import.meta.url)).join('|');

/** For the files this many folders below `screens`, from where that many steps up lead to the other screen folders. */
const forbidOtherScreens = (depth) =>
  forbid(`apps/mobile/src/screens/${'*/'.repeat(depth)}*`, [
    ...APP,
    NO_NATIVE,
    NO_SCREENS,
    {
      message: 'Screen folders do not import each other. Move the shared part to src/features.',
      regex: `^(\\.\\./){${depth}}(${SCREEN_FOLDERS})/`,
    },
  ]);

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'test-results/']),
  js.configs.recommended,
  typescript.configs.strict,
  { rules: { eqeqeq: 'error', '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      'max-lines': ['error', { max: 300, skipBlankLines: true }],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['apps/mobile/{,plugins/}*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: TESTS,
    rules: { '@typescript-eslint/no-non-null-assertion': 'off', '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['apps/mobile/src/**'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['apps/mobile/src/**'],
    ignores: ['apps/mobile/src/theme/**', ...TESTS],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]', message: 'Take colours from the theme.' },
        {
          selector: "MemberExpression[object.name='register'][property.name=/^(read|write)$/]",
          message: 'The app holds no SQL. Add a command or a query to @hei/register.',
        },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**', 'packages/*/src/**'],
    ignores: ['**/*.web.*', ...TESTS],
    rules: {
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'throwIfAborted'].map((property) => ({ property, message: NOT_ON_PHONES })),
      ],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'CompressionStream', 'DecompressionStream', 'MessageChannel'].map((name) => ({
          name,
          message: NOT_ON_PHONES,
        })),
      ],
    },
  },

  forbid('packages/shared/**', [...PACKAGE, NO_NODE, NO_REGISTER]),
  forbid('packages/shared/src/{rules,records,checklists,types,utils}/**', [...PACKAGE, NO_NODE, NO_REGISTER, NO_WIRE]),
  forbid('packages/register/**', [...PACKAGE, NO_NODE]),
  forbid('packages/register/src/{store,schedule,database}/**', [...PACKAGE, NO_NODE, NO_CALLERS]),
  forbid('packages/register/src/cli/**', PACKAGE),
  forbid('apps/mobile/src/*/**', [...APP, NO_NATIVE, NO_SCREENS, NO_FEATURES]),
  forbid('apps/mobile/src/features/**', [...APP, NO_NATIVE, NO_SCREENS]),
  ...[1, 2, 3].map(forbidOtherScreens),
  forbid('apps/mobile/src/{App.tsx,navigation/**}', [...APP, NO_NATIVE]),
  forbid('apps/mobile/src/platform/**', [...APP, NO_SCREENS, NO_FEATURES, NO_UI]),
  forbid('apps/server/src/**', [...SERVER, NO_SQL]),
  forbid('apps/server/src/api/**', [...SERVER, NO_SQL, NO_DATABASE]),
  forbid('apps/server/src/services/**', [...SERVER, NO_SQL, NO_ROUTES]),
  forbid('apps/server/src/db/**', [...SERVER, NO_ROUTES, NO_SERVICES]),
);
