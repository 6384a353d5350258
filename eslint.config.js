import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import globals from 'globals';

const forbid = (...patterns) => ({'no-restricted-imports': ['error', {patterns}]});
const forbidImports = (message, ...group) => forbid({group, message});

const NOT_THE_APP = {
  group: ['**/app/**', '@local-plans/*'],
  message: 'The server shares code through core.',
};

// A folder of server/src may import only those before it, so a new one must be listed to be used.
const SERVER_LAYERS = [
  'db',
  'http',
  'mail',
  'live',
  'users',
  'uploads',
  'accounts',
  'notices',
  'blocks',
  'communities',
  'plans',
  'links',
  'places',
  'posts',
  'chat',
  'members',
  'moderation',
  'pages',
  'service',
  'checks',
  'demo',
  'commands',
];

const serverLayer = (folder, index) => ({
  files: [`server/src/${folder}/*.js`],
  ignores: ['**/*.test.js'],
  rules: forbid(NOT_THE_APP, {
    regex: `^\\.\\./(?!(?:${SERVER_LAYERS.slice(0, index).join('|')})/).+/`,
    message: 'A folder imports only those before it in SERVER_LAYERS.',
  }),
});

export default [
  {ignores: ['dist/', 'app/android/', 'app/ios/', '**/.expo/']},
  js.configs.recommended,
  {
    rules: {
      eqeqeq: ['error', 'always', {null: 'ignore'}],
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'no-var': 'error',
      'object-shorthand': 'error',
      'prefer-const': 'error',
    },
  },
  {
    ignores: ['app/src/**', 'core/**'],
    languageOptions: {globals: globals.node},
  },
  {
    files: ['core/**'],
    rules: forbidImports('core depends on neither side.', '**/app/**', '**/server/**'),
  },
  {
    files: ['server/**'],
    rules: forbid(NOT_THE_APP),
  },
  ...SERVER_LAYERS.map(serverLayer),
  {
    files: ['app/**/*.{js,jsx}'],
    plugins: {react, 'react-hooks': reactHooks, 'react-native': reactNative},
    languageOptions: {
      parserOptions: {ecmaFeatures: {jsx: true}},
      globals: {...globals['shared-node-browser'], process: 'readonly', require: 'readonly'},
    },
    settings: {react: {version: '19.2'}},
    rules: {
      ...react.configs.flat.recommended.rules,
      ...react.configs.flat['jsx-runtime'].rules,
      ...forbidImports('The app shares code through core.', '**/server/**'),
      'no-console': 'error',
      'react/no-multi-comp': 'error',
      'react/prop-types': 'off',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-native/no-color-literals': 'error',
      'react-native/no-inline-styles': 'error',
    },
  },
  {
    files: [
      'app/**/*.web.{js,jsx}',
      'app/public/**',
      'app/src/components/map/leaflet/**',
      'e2e/**',
      'bench/**',
    ],
    languageOptions: {globals: globals.browser},
  },
  {
    files: ['app/**/*.test.{js,jsx}', 'app/testing/**'],
    languageOptions: {globals: {...globals.jest, ...globals.node}},
    rules: {'react/no-multi-comp': 'off'},
  },
];
