const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const tseslint = require('typescript-eslint');

const tests = ['**/*.test.{ts,tsx}', '**/testing/**', 'tests/**', 'e2e/**'];

const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const nodeOnly = { group: ['node:*', '**/tools/**'], message: 'Phones and browsers lack Node.' };
const allIcons = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/NAME; the package root adds 2.3 MB.',
};

module.exports = defineConfig([
  { ignores: ['bin', 'dist', '.expo', 'android', 'ios', 'test-results', 'playwright-report'] },
  expo,
  tseslint.configs.strict,
  {
    rules: {
      // The compiler already checks what these check, and they treble the linter's time.
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**'],
    ignores: tests,
    rules: {
      'no-console': 'error',
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it.' },
        { object: 'Array', property: 'fromAsync', message: 'Hermes lacks it.' },
        { object: 'Intl', property: 'Segmenter', message: 'Android lacks it.' },
        { object: 'Intl', property: 'PluralRules', message: 'Android lacks it.' },
        { object: 'Intl', property: 'DisplayNames', message: 'Android lacks it.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: 'Hermes cannot compile the v flag.' },
      ],
    },
  },
  {
    files: ['src/core/**'],
    ignores: tests,
    rules: {
      ...forbid(nodeOnly, {
        regex: '^(react|expo|@react|@expo|zustand$)|/(platform|screens|ui)/',
        message: 'Core is plain TypeScript; declare a port.',
      }),
      'no-restricted-globals': [
        'error',
        ...['setTimeout', 'setInterval'].map((name) => ({
          name,
          message: 'Android stops timers with the screen off; use Clock.',
        })),
        ...['crypto', 'WebAssembly', 'Buffer', 'window', 'document'].map((name) => ({
          name,
          message: 'Hermes lacks it.',
        })),
      ],
    },
  },
  {
    files: ['src/platform/**'],
    ignores: tests,
    rules: forbid(nodeOnly, { regex: '/(screens|ui)/', message: 'Adapters know only core.' }),
  },
  {
    files: ['src/screens/**'],
    ignores: tests,
    rules: forbid(nodeOnly, allIcons, { regex: '/platform/', message: 'Go through core.' }),
  },
  {
    files: ['src/ui/**'],
    ignores: tests,
    rules: forbid(nodeOnly, allIcons, {
      regex: '/(platform|screens)/',
      message: 'Shared parts know no screen and no adapter.',
    }),
  },
  { files: tests, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
]);
