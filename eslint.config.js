import eslint from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import globals from 'globals';
import typescript from 'typescript-eslint';

const SOURCE_FILES = ['{apps,packages}/*/src/**'];
const TEST_FILES = ['**/test/**', '**/*.test.{ts,tsx}', 'e2e/scenarios/**'];
/** Side effects, packages, the app's alias and relative paths. */
const IMPORT_GROUPS = [['^\\u0000'], ['^node:', '^@?\\w'], ['^@/'], ['^\\.']];
const APP = 'apps/mobile/src';

function forbidImport(regex, message, options = {}) {
  return { regex, message, ...options };
}

function restrictImports(files, patterns) {
  return { files, rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] } };
}

/** Matches `@/<directory>` and any relative path up to that directory. */
function forbidAppDirectories(directories) {
  return forbidImport(
    `^(@/|(\\.\\./)+)(${directories.join('|')})(/|$)`,
    'Imports run from routes to features to components and api to adapters.',
  );
}

const DEV_IMPORT = forbidImport('^(\\.\\./)+(dev|test|e2e|bench)/', 'Source imports no dev code.');
const MOBILE_IMPORT = forbidImport(
  '^@restaurant-finder/mobile|^(\\.\\./)+(apps/)?mobile/',
  'Only the preview imports the app.',
);
const SERVER_IMPORT = forbidImport(
  '^@restaurant-finder/server|^(\\.\\./)+(apps/)?server/',
  'The server is reached through the API contract.',
);
const APP_IMPORTS = [
  DEV_IMPORT,
  SERVER_IMPORT,
  forbidImport('adapters/native/', 'Only the entry point chooses an adapter.'),
  forbidImport(
    '^lucide-react-native$',
    'Metro would bundle every icon. Import lucide-react-native/icons/<name>.',
    { allowTypeImports: true },
  ),
];

const TIME_READS = [
  'NewExpression[callee.name="Date"][arguments.length=0]',
  'CallExpression[callee.object.name=/^Date(Time)?$/][callee.property.name="now"]',
  'CallExpression[callee.object.name="DateTime"][callee.property.name=/^(local|utc)$/][arguments.length=0]',
].map((selector) => ({ selector, message: 'Take the time from the clock.' }));

const ENVIRONMENT_READS = [
  'MemberExpression[object.name="process"][property.name="env"]',
  'Identifier[name="__DEV__"]',
  'BinaryExpression[left.object.name="Platform"][right.value="web"]',
].map((selector) => ({ selector, message: 'Only an entry point reads the environment.' }));

const MISSING_IN_HERMES = [
  'MemberExpression[property.name="toSorted"]',
  'MemberExpression[object.name=/^(Object|Map)$/][property.name="groupBy"]',
  'MemberExpression[object.name="Intl"][property.name=/^(PluralRules|RelativeTimeFormat|ListFormat)$/]',
  'MemberExpression[object.name="Iterator"]',
  'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
].map((selector) => ({ selector, message: 'Hermes lacks this API.' }));

const UNRELIABLE_ON_IOS = [
  'MemberExpression[property.name=/^(formatToParts|(month|weekday)(Short|Long))$/]',
  'CallExpression[callee.property.name="toFormat"] > Literal[value=/MMM|LLL|EEE|ccc/]',
].map((selector) => ({ selector, message: 'Use toLocaleString: iOS splits names unreliably.' }));

export default defineConfig(
  globalIgnores(['**/{.expo,.data,dist,public}/', 'screenshots/', 'apps/mobile/{ios,android}/']),
  eslint.configs.recommended,
  typescript.configs.strict,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'simple-import-sort': importSort },
    rules: {
      'simple-import-sort/imports': ['error', { groups: IMPORT_GROUPS }],
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // Metro resolves images and fonts through require().
      '@typescript-eslint/no-require-imports': ['error', { allow: ['\\.(png|webp|ttf)$'] }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  // Jest loads its configuration as CommonJS.
  { files: ['apps/mobile/**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  { files: [`${APP}/**`, 'dev/preview/**'], extends: [reactHooks.configs.flat.recommended] },

  {
    files: SOURCE_FILES,
    ignores: ['apps/server/src/{main,admin}.ts', '**/{system-,}clock.ts'],
    rules: { 'no-restricted-syntax': ['error', ...TIME_READS, ...ENVIRONMENT_READS] },
  },
  {
    files: [`${APP}/**`, 'packages/domain/src/**'],
    ignores: [`${APP}/adapters/clock.ts`],
    rules: {
      'no-restricted-syntax': [
        'error',
        ...TIME_READS,
        ...ENVIRONMENT_READS,
        ...MISSING_IN_HERMES,
        ...UNRELIABLE_ON_IOS,
      ],
    },
  },

  restrictImports(
    ['packages/domain/src/**'],
    [
      DEV_IMPORT,
      MOBILE_IMPORT,
      SERVER_IMPORT,
      forbidImport('^node:', 'The domain package also runs on the phone.'),
    ],
  ),
  restrictImports(['apps/server/src/**'], [DEV_IMPORT, MOBILE_IMPORT]),
  restrictImports([`${APP}/**`], APP_IMPORTS),
  restrictImports(
    [`${APP}/features/**`],
    [...APP_IMPORTS, forbidAppDirectories(['app', 'features'])],
  ),
  restrictImports(
    [`${APP}/features/*/*`],
    [
      ...APP_IMPORTS,
      forbidAppDirectories(['app', 'features']),
      forbidImport('^\\.\\./', 'A feature does not import a sibling feature.'),
    ],
  ),
  restrictImports(
    [`${APP}/{components,state,theme,i18n}/**`],
    [...APP_IMPORTS, forbidAppDirectories(['app', 'features'])],
  ),
  restrictImports(
    [`${APP}/api/**`],
    [...APP_IMPORTS, forbidAppDirectories(['app', 'features', 'components'])],
  ),
  restrictImports(
    [`${APP}/adapters/**`],
    [...APP_IMPORTS, forbidAppDirectories(['app', 'features', 'components', 'api', 'state'])],
  ),
);
