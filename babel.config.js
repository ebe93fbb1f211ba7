module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // These inline the settings that index.js imports. A missing required one stops the build.
    ['module:react-native-dotenv', { allowUndefined: false, quiet: true }, 'required-settings'],
    [
      'module:react-native-dotenv',
      { moduleName: '@env/optional', quiet: true },
      'optional-settings',
    ],
    // zod uses `export * as`, which the React Native preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    // Reanimated requires this plugin to be last.
    'react-native-worklets/plugin',
  ],
};
