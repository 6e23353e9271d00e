// Expo's preset, tuned for Jest. It is a file because Jest's configuration cannot hold a function.
module.exports = () => ({
  presets: [
    [
      'babel-preset-expo',
      {
        // A module is transformed and run at its first use, so a test file pays only for what it renders.
        lazyImports: () => true,
        worklets: false,
      },
    ],
  ],
  // Jest runs a worklet as a plain function, so it needs no copy of its source for the UI thread.
  plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true, disableSourceMaps: true }]],
});
