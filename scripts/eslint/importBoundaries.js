/** The import direction of docs/architecture.md. Types may cross where values may not. */

function forbidDirectories(names, message, allowTypeImports = true) {
  return { regex: `^(\\.\\.?/)+(src/)?(${names.join('|')})(/|$)`, message, allowTypeImports };
}

function forbidPackages(regex, message) {
  return { regex, message, allowTypeImports: true };
}

const DEV_CODE = forbidDirectories(
  ['dev', 'testing', 'e2e'],
  'Release code must work with dev/, testing/ and e2e/ deleted.',
  false,
);
const SERVER_CODE = forbidDirectories(['functions'], 'Only contracts in src/domain are shared.');
const FIREBASE = forbidPackages('^@?firebase', 'Only src/api imports Firebase.');
const NODE = forbidPackages('^node:', 'The app does not run on Node.');
const REACT = forbidPackages('^(@?react|zustand$)', 'This layer must run without React.');
const ADAPTERS = {
  regex: '/platform/(native|web)/',
  message: 'Adapters are handed in by an entry point.',
  allowTypeImports: true,
};
const USER_INTERFACE = forbidDirectories(
  ['screens', 'components', 'navigation', 'hooks', 'store', 'theme'],
  'This layer is below the user interface.',
);
const APP = [SERVER_CODE, NODE, ADAPTERS];

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [DEV_CODE, ...patterns] }],
    },
  };
}

// A later entry replaces an earlier one for the files that both match.
module.exports = [
  restrictImports(['index.js', 'web/**/*.{ts,tsx}'], [SERVER_CODE, NODE]),
  restrictImports(['src/**/*.{ts,tsx}'], [...APP, FIREBASE]),
  restrictImports(
    ['src/{screens,components,navigation}/**/*.{ts,tsx}'],
    [
      ...APP,
      FIREBASE,
      forbidDirectories(['services', 'api', 'crypto'], 'Use a hook from src/store.'),
    ],
  ),
  restrictImports(
    ['src/store/**/*.{ts,tsx}'],
    [...APP, FIREBASE, forbidDirectories(['screens', 'api', 'crypto'], 'A store calls services.')],
  ),
  restrictImports(['src/services/**/*.ts'], [...APP, FIREBASE, REACT, USER_INTERFACE]),
  restrictImports(
    ['src/api/**/*.ts'],
    [
      ...APP,
      USER_INTERFACE,
      forbidDirectories(['services', 'crypto'], 'src/api depends only on src/domain.'),
    ],
  ),
  restrictImports(
    ['src/crypto/**/*.ts'],
    [
      ...APP,
      FIREBASE,
      REACT,
      USER_INTERFACE,
      forbidDirectories(['services', 'api'], 'src/crypto depends only on src/domain.'),
    ],
  ),
  restrictImports(
    ['src/domain/**/*.ts'],
    [
      ...APP,
      FIREBASE,
      REACT,
      USER_INTERFACE,
      forbidDirectories(['services', 'api', 'crypto', 'platform', 'i18n'], 'src/domain is pure.'),
    ],
  ),
  restrictImports(
    ['functions/src/**/*.ts'],
    [{ regex: '^(\\.\\./)+src/(?!domain/)', message: 'The server shares only src/domain.' }],
  ),
];
