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

const projectFor = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  // As Metro does, this picks each library's `.android.js` or `.ios.js` files, `Platform` among them.
  haste: {defaultPlatform: platform, platforms: [platform, 'native']},
  globals: {PLATFORM_UNDER_TEST: platform},
  testMatch: ['<rootDir>/**/*.test.{js,jsx}'],
  modulePathIgnorePatterns: ['<rootDir>/(android|ios|.expo)/'],
  setupFilesAfterEnv: ['<rootDir>/testing/setup.js'],
  // The path is explicit so that core, outside this folder, is compiled the same way.
  transform: Object.fromEntries(
    ['^.+\\.(js|ts|tsx)$', '\\.(jsx|mjs)$'].map(files => [
      files,
      ['babel-jest', {configFile: require.resolve('./babel.config.js')}],
    ]),
  ),
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED.join('|')})`],
});

module.exports = {projects: ['android', 'ios'].map(projectFor), testTimeout: 60_000};
