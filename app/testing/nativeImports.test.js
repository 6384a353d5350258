// Metro bundles an import of a name that a package lacks, and a mock may supply it, so the mistake
// would show only on a phone. This holds what the app uses against the real packages.
import {parseSync, traverse} from '@babel/core';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import path from 'node:path';
import {NativeModules, Platform} from 'react-native';
import {dependencies} from '../package.json';

// React Native's preset puts mocks in the place of these.
jest.unmock('react-native/Libraries/AppState/AppState');
jest.unmock('react-native/Libraries/Components/AccessibilityInfo/AccessibilityInfo');
jest.unmock('react-native/Libraries/Linking/Linking');
jest.unmock('react-native/Libraries/Vibration/Vibration');
// What Expo does at launch, such as connecting to Metro. It exports nothing.
jest.mock('expo/src/Expo.fx', () => ({}));

const APP = path.dirname(__dirname);

const NATIVE_PACKAGES = Object.keys(dependencies).filter(
  name => name === 'react-native' || existsSync(path.join(APP, '../node_modules', name, 'android')),
);
const isNative = source => NATIVE_PACKAGES.some(name => `${source}/`.startsWith(`${name}/`));

const FILES = [
  'index.js',
  'App.jsx',
  ...readdirSync(path.join(APP, 'src'), {recursive: true}).map(file => `src/${file}`),
].filter(file => /(?<!\.test|\.web)\.jsx?$/.test(file));

const NAMES_IMPORTED_BY = {
  ImportDefaultSpecifier: () => ['default'],
  ImportNamespaceSpecifier: () => [],
  ImportSpecifier: ({imported}) => [imported.name],
};

/** What a file takes from native packages: `{source, names}` for `EventType` and `EventType.PRESS`. */
function usesIn(file) {
  const code = readFileSync(path.join(APP, file), 'utf8');
  const uses = [];
  traverse(parseSync(code, {configFile: false, parserOpts: {plugins: ['jsx']}}), {
    ImportDeclaration({node: {source, specifiers}, scope}) {
      for (const specifier of specifiers) {
        const names = NAMES_IMPORTED_BY[specifier.type](specifier);
        const members = scope
          .getBinding(specifier.local.name)
          .referencePaths.filter(({key, parent}) => key === 'object' && !parent.computed)
          .map(({parent}) => [...names, parent.property.name]);
        uses.push(...[names, ...members].map(each => ({file, source: source.value, names: each})));
      }
    },
    ExportSpecifier({node, parent: {source}}) {
      if (source) uses.push({file, source: source.value, names: [node.local.name]});
    },
  });
  return uses.filter(({source}) => isNative(source));
}

const has = (owner, [name, ...rest]) => !name || (name in Object(owner) && has(owner[name], rest));

function exists({source, names}) {
  const exported = jest.requireActual(source);
  // As in Babel, the default export of a CommonJS module is the module itself.
  const isWhole = names[0] === 'default' && !exported.__esModule;
  return has(exported, isWhole ? names.slice(1) : names);
}

/** Has every property and answers every call, which is enough native code for a package to load. */
const anything = new Proxy(
  Object.assign(function () {}, {[Symbol.toPrimitive]: () => ''}),
  {
    get: (target, key) => (key === 'prototype' || typeof key === 'symbol' ? target[key] : anything),
    apply: () => anything,
  },
);

test('React Native runs as the platform of this Jest project', () => {
  expect(Platform.OS).toBe(global.PLATFORM_UNDER_TEST);
});

test('every name that the app takes from a native package is in the installed version', () => {
  Object.setPrototypeOf(NativeModules, anything);
  global.expo = anything;

  // What `Platform` has differs between the two by design.
  const uses = FILES.flatMap(usesIn).filter(({names}) => names[0] !== 'Platform');
  expect(uses).toContainEqual(expect.objectContaining({names: ['default', 'displayNotification']}));
  expect(uses.filter(use => !exists(use))).toEqual([]);
});
