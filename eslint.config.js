const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const simpleImportSort = require('eslint-plugin-simple-import-sort');
const globals = require('globals');

const missingOnHermes = 'Hermes, the engine on phones, lacks this or has failed on it.';

module.exports = defineConfig([
  { ignores: ['dist', '.node', '.expo', 'ios', 'android', 'test-results'] },
  expo,
  {
    plugins: { 'simple-import-sort': simpleImportSort },
    rules: {
      'simple-import-sort/imports': 'error',
      // tsc and dependency-cruiser check what is imported, several times faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off'
    }
  },
  {
    files: ['*.js', 'scripts/**', 'plugins/**', 'tests/**', 'bench/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } }
  },
  {
    files: ['app/**/*.{ts,tsx}', 'src/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true }
      ],
      'no-restricted-globals': ['error', 'Temporal', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      'no-restricted-properties': [
        'error',
        ...[
          'toSorted',
          'toReversed',
          'toSpliced',
          'toRelative',
          'toRelativeCalendar',
          'setZone'
        ].map((property) => ({ property, message: missingOnHermes })),
        { object: 'Object', property: 'groupBy', message: missingOnHermes },
        { object: 'Intl', property: 'RelativeTimeFormat', message: missingOnHermes },
        { object: 'Alert', property: 'alert', message: 'It does nothing in a browser. Use useAsk.' }
      ],
      'no-restricted-imports': [
        'error',
        { name: 'luxon', importNames: ['Interval'], message: missingOnHermes }
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'CallExpression[callee.name=/^use(Steady|Week)?Read(s|Ahead)?$/] > :function',
          message: 'The cache knows a read by its function. Declare it at the top of a module.'
        },
        {
          selector: 'JSXAttribute[name.name="style"] > JSXExpressionContainer > :function',
          message: 'On phones NativeWind drops a style that is a function.'
        },
        {
          selector:
            'MemberExpression[property.name=/^[gs]et(FullYear|Month|Date|Day|Hours|Minutes|TimezoneOffset)$/]',
          message: 'After travel, Hermes answers in the old zone. Use utils/dates.'
        }
      ]
    }
  },
  {
    files: ['src/utils/timeZone.ts', 'src/device/simulated/nativeDates.ts'],
    rules: { 'no-restricted-syntax': 'off' }
  }
]);
