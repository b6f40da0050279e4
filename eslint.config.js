const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const PURE_DIRECTORIES = ['lib/astronomy', 'lib/geo', 'lib/jyotish', 'lib/panchang'];
const PHONE_FILES = ['index.ts', '{app,components,lib,modules}/**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}'];

function restrictLibraryImports(target, allowedDirectories) {
  return { target, from: 'lib', except: allowedDirectories };
}

const importZones = [
  { target: ['components', 'lib'], from: 'app' },
  { target: 'lib', from: 'components' },
  {
    target: ['index.ts', 'app', 'components', 'lib', 'modules'],
    from: ['dev', 'e2e', 'test', 'server', 'scripts', 'benchmarks'],
  },
  restrictLibraryImports('lib/astronomy', ['astronomy', 'collections.ts']),
  restrictLibraryImports('lib/geo', ['geo', 'collections.ts', 'i18n/numbers.ts']),
  restrictLibraryImports(
    ['lib/jyotish', 'lib/panchang'],
    ['jyotish', 'panchang', 'astronomy', 'geo', 'collections.ts'],
  ),
];

const HERMES_MESSAGE = 'Hermes lacks this API, or takes its data from the operating system.';
const hermesRestrictions = [
  ...[
    'toSorted',
    'localeCompare',
    'toLocaleString',
    'toLocaleDateString',
    'toLocaleTimeString',
  ].map((property) => ({ property, message: HERMES_MESSAGE })),
  { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
  { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
  { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
];

module.exports = defineConfig([
  { ignores: ['server/', '**/dist/', '**/generated/', '**/.expo/', '.cache/'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      // tsc checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: PHONE_FILES,
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'Buffer', 'crypto', 'Intl', 'WebAssembly'],
      'no-restricted-properties': ['error', ...hermesRestrictions],
    },
  },
  {
    files: PURE_DIRECTORIES.map((directory) => `${directory}/**/*.ts`),
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { group: ['react*', 'expo*', 'node:*'], message: 'Calculations have no UI or I/O.' },
            { group: ['@/*'], message: 'Use a relative path, so that plain Node can import it.' },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Calculations take the current instant as a parameter.',
        },
      ],
    },
  },
]);
