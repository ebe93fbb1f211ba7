/** What type checks and tests under Node and Chromium would accept, but the app must not use. */

const HERMES_MESSAGE = 'Hermes lacks this, or its implementation is incomplete.';

const PHONE_GLOBALS = [
  ...[
    'WebAssembly',
    'TextDecoder',
    'structuredClone',
    'URL',
    'URLSearchParams',
    'Intl',
    'Buffer',
    'crypto',
    'DOMException',
  ].map(name => ({ name, message: HERMES_MESSAGE })),
  ...['window', 'document', 'navigator', 'location', 'localStorage', 'indexedDB'].map(name => ({
    name,
    message: 'Browser globals belong in src/platform/web or web/.',
  })),
  { name: '__DEV__', message: 'The entry points in dev/ hand in whatever differs.' },
];

const PHONE_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { property: 'toLocaleString' },
  { property: 'toLocaleDateString' },
  { property: 'toLocaleTimeString' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'AbortSignal', property: 'any' },
].map(restriction => ({ ...restriction, message: HERMES_MESSAGE }));

const SYSTEM_TIME = { object: 'Date', property: 'now', message: 'Use the injected clock.' };

module.exports = [
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}', 'src/platform/web/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', ...PHONE_GLOBALS],
      'no-restricted-properties': ['error', ...PHONE_PROPERTIES],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}', 'src/platform/**'],
    rules: { 'no-restricted-properties': ['error', ...PHONE_PROPERTIES, SYSTEM_TIME] },
  },
  {
    files: ['src/{screens,components,navigation}/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|(rgb|hsl)a?\\(|white$|black$)/i]',
          message: 'Take colours from the theme.',
        },
      ],
    },
  },
];
