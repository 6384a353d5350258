// Packages that reach a phone as ES modules, JSX or Flow, which Jest cannot load as they are.
const UNCOMPILED = [
  '@?react-native',
  '@react-navigation',
  '@notifee',
  '@reduxjs',
  'expo',
  'color',
  'immer',
  'kdbush',
  'react-redux',
  'standard-navigation',
  'supercluster',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/**/*.test.{js,jsx}'],
  modulePathIgnorePatterns: ['<rootDir>/(android|ios|.expo)/'],
  setupFiles: ['<rootDir>/testing/setup.js'],
  // The path is explicit so that core, outside this folder, is compiled the same way.
  transform: Object.fromEntries(
    ['^.+\\.(js|ts|tsx)$', '\\.(jsx|mjs)$'].map(files => [
      files,
      ['babel-jest', {configFile: require.resolve('./babel.config.js')}],
    ]),
  ),
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED.join('|')})`],
  testTimeout: 60_000,
};
