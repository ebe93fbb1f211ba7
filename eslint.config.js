const reactNativeConfig = require('@react-native/eslint-config/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

const importBoundaries = require('./scripts/eslint/importBoundaries');
const sourceRestrictions = require('./scripts/eslint/sourceRestrictions');

const TEXT_PROPS = [
  'accessibility(Label|Hint)',
  'aria-label',
  '(.*L|l)abel',
  '(.*T|t)itle',
  'description',
  'message',
  'placeholder',
];

module.exports = defineConfig(
  globalIgnores([
    'android',
    'ios',
    'build',
    'dist',
    'coverage',
    'functions/lib',
    'playwright-report',
    'test-results',
  ]),
  reactNativeConfig,
  {
    rules: {
      curly: 'error',
      'no-bitwise': 'off',
      // `void` marks a promise that is deliberately not awaited.
      'no-void': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // Services are closures without `this`, and `async` turns a throw into a rejection.
      '@typescript-eslint/unbound-method': 'off',
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ['testing/**/*.js'],
    languageOptions: { globals: { jest: 'readonly' } },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: ['**/*.test.tsx'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': { include: TEXT_PROPS },
          // Text has a letter. Identifiers and translation keys have no space or leading capital.
          words: { exclude: [/^\P{L}*$/u, /^[a-z][\w.:-]*$/] },
        },
      ],
    },
  },
  importBoundaries,
  sourceRestrictions,
);
