module.exports = {
  presets: ['babel-preset-expo'],
  // Metro does not shake trees, so Paper's imports are rewritten to single components.
  env: {production: {plugins: ['react-native-paper/babel']}},
};
