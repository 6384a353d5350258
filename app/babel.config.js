module.exports = {
  presets: ['babel-preset-expo'],
  env: {
    // Metro does not shake trees, so Paper's imports are rewritten to single components.
    production: {plugins: ['react-native-paper/babel']},
    test: {plugins: [require.resolve('./testing/importAsRequire')]},
  },
};
