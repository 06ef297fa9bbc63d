const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const globals = require('globals');

module.exports = [
  { ignores: ['server/', '**/dist', '**/.expo/', 'android/', 'ios/', 'src/api/schema.d.ts'] },
  ...expoConfig,
  {
    rules: {
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.js', 'src/**'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': ['error', { mode: 'jsx-text-only' }],
      'no-console': 'error',
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage'],
      'no-restricted-imports': ['error', { patterns: ['**/dev/**', '**/server/**'] }],
    },
  },
  { files: ['tests/**'], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ['e2e/**', 'scripts/**', '**/*.config.js', 'dev/start.js'],
    languageOptions: { globals: globals.node },
    // Playwright fixtures call a function named `use`, which is not React's.
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
];
