const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

/** Other tools rewrite these directories, and Metro's watcher exits when one vanishes mid-scan. */
const IGNORED_DIRECTORIES = [
  'build',
  'dist',
  'coverage',
  'test-results',
  '\\.dev-data',
  '\\.git',
  'firebase-export-[^/]*',
  'node_modules/\\.vite-temp',
];

const escapedRoot = __dirname.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
const defaultConfig = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaultConfig, {
  resolver: {
    blockList: [
      defaultConfig.resolver.blockList,
      new RegExp(`^${escapedRoot}/(${IGNORED_DIRECTORIES.join('|')})(/|$)`),
    ].flat(),
  },
});
