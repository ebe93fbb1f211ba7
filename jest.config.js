const IGNORED_DIRECTORIES = ['<rootDir>/(android|ios|build|dist|functions/lib|.dev-data)/'];

const nodeProject = {
  testEnvironment: 'node',
  modulePathIgnorePatterns: IGNORED_DIRECTORIES,
  transform: { '\\.(tsx?|m?js)$': '<rootDir>/testing/jest/esbuildTransformer.js' },
  transformIgnorePatterns: ['/node_modules/(?!@scure|@noble|@exodus)'],
};

const nativeProject = {
  // Projects with the same id use the same transform cache.
  id: 'react-native',
  preset: '@react-native/jest-preset',
  modulePathIgnorePatterns: IGNORED_DIRECTORIES,
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/testing/jest/setUpNativeTests.js'],
  transform: {
    '\\.(m?js|tsx?)$': '<rootDir>/testing/jest/babelTransformer.js',
    '\\.(png|jpg|ttf)$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!react-native|@react-native|@react-navigation|@shopify/flash-list|@?firebase/|@scure|@noble|@exodus)',
  ],
};

/** Runs the real native adapters over fake native modules, with `platform`'s files and values. */
function createPhoneProject(platform) {
  return {
    ...nativeProject,
    displayName: platform,
    testMatch: ['**/*.phone.test.tsx'],
    // The in-process server imports uuid, which the preset would resolve to its browser build.
    moduleNameMapper: { '^uuid$': require.resolve('uuid') },
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    setupFilesAfterEnv: [
      ...nativeProject.setupFilesAfterEnv,
      '<rootDir>/testing/phone/setUpFakePhone.ts',
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['**/*.test.ts', '!**/*.server.test.ts'],
    },
    {
      ...nativeProject,
      displayName: 'native',
      testMatch: ['**/*.test.tsx', '!**/*.phone.test.tsx'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
    {
      ...nodeProject,
      displayName: 'server',
      testMatch: ['**/*.server.test.ts'],
      setupFiles: ['<rootDir>/testing/jest/limitStackTraces.js'],
    },
  ],
};
