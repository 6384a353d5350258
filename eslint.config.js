import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import reactNative from 'eslint-plugin-react-native';
import globals from 'globals';

const forbidImports = (message, ...group) => ({
  'no-restricted-imports': ['error', {patterns: [{group, message}]}],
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
    rules: forbidImports('The server shares code through core.', '**/app/**', '@local-plans/*'),
  },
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
    files: ['app/**/*.web.{js,jsx}', 'app/src/components/map/leaflet/**', 'e2e/**', 'bench/**'],
    languageOptions: {globals: globals.browser},
  },
  {
    files: ['app/**/*.test.{js,jsx}', 'app/testing/**'],
    languageOptions: {globals: {...globals.jest, ...globals.node}},
    rules: {'react/no-multi-comp': 'off'},
  },
];
