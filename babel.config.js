module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // Inlines the build-time settings that the phone entries import from `@env`.
    ['module:react-native-dotenv', { quiet: true }],
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // Reanimated requires this plugin to be last.
    'react-native-worklets/plugin',
  ],
};
