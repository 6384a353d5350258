// react-native-maps accepts every prop on every platform, and drops in silence those that its native
// code does not read. This test takes the ones that it reads from the installed sources.
import {fireEvent, screen} from '@testing-library/react-native';
import {readFileSync} from 'node:fs';
import path from 'node:path';
import {Platform} from 'react-native';
import {renderScreen} from '../../../testing/render';
import {MapCanvas} from './MapCanvas';

const PACKAGE = path.dirname(require.resolve('react-native-maps/package.json'));
const read = file => readFileSync(path.join(PACKAGE, file), 'utf8');
const java = name => read(`android/src/main/java/com/rnmaps/${name}.java`);
const objectiveC = name => read(`ios/AirGoogleMaps/${name}`);
const captures = (source, regex) => [...source.matchAll(regex)].map(([, name]) => name);

// React Native reads these for any view, and the library's JavaScript reads `provider`.
const READ_ELSEWHERE = ['children', 'style', 'testID', 'accessibilityLabel', 'provider'];

function readOnAndroid(manager, view) {
  // An unsupported prop has a setter too, with nothing in it but a comment.
  const source = java(`fabric/${manager}`).replace(/\/\/.*/g, '');
  const setters = captures(source, /void set(\w+)\([^)]*\) \{\s*[^\s}]/g);
  return [
    ...setters.map(name => name[0].toLowerCase() + name.slice(1)),
    ...captures(source, /initialProps\.hasKey\("(\w+)"/g),
    ...captures(java(`maps/${view}`), /"registrationName", On(\w+)Event/g).map(name => `on${name}`),
  ];
}

function readOnIos(view) {
  const source = objectiveC(`${view}.mm`);
  return [/REMAP_\w+\((\w+)\)/g, /newViewProps\.(\w+)/g, /_view\.(on\w+) =/g].flatMap(regex =>
    captures(source, regex),
  );
}

// These are read, and then loaded through `currentBridge`, which is nil without the old architecture.
const NEVER_LOADED = objectiveC('AIRGoogleMapMarker.m')
  .split(/^- /m)
  .filter(method => method.includes('[RCTBridge currentBridge]'))
  .flatMap(method => captures(method, /^\(void\)set(\w+)Src/g))
  .map(name => name.toLowerCase());

const READ = {
  android: {
    'map-view': readOnAndroid('MapViewManager', 'MapView'),
    'map-marker': readOnAndroid('MarkerManager', 'MapMarker'),
  },
  ios: {
    'map-view': readOnIos('RNMapsGoogleMapView'),
    'map-marker': readOnIos('RNMapsGoogleMarkerView').filter(name => !NEVER_LOADED.includes(name)),
  },
};

/** MapView's JavaScript hands a few props on under another name. */
const nativeNameOf = prop =>
  read('src/MapView.tsx')
    .split('  render() {')[1]
    .match(new RegExp(`(\\w+)(?::| =) ${prop}\\b`))?.[1] ?? prop;

const CENTER = {lat: -25.28, lng: -57.6};
const PINS = [{category: 'music'}, {category: 'food', going: true, selected: true}, {count: 3}].map(
  (look, id) => ({id, label: `Pin ${id}`, ...CENTER, ...look}),
);

const {OS} = Platform;
afterEach(() => {
  Platform.OS = OS;
});

test.each(['android', 'ios'])('%s reads every prop that a map or a marker is given', async os => {
  Platform.OS = os;
  await renderScreen(
    <>
      <MapCanvas center={CENTER} zoom={12} pins={PINS} here={CENTER} label="Map" />
      <MapCanvas center={CENTER} zoom={12} pins={PINS} still />
    </>,
  );
  screen.getAllByTestId('map-view').forEach(map => fireEvent(map, 'mapReady'));

  for (const [component, names] of Object.entries(READ[os])) {
    const unread = screen
      .getAllByTestId(component)
      .flatMap(({props}) => Object.keys(props).filter(name => props[name] !== undefined))
      .filter(name => !READ_ELSEWHERE.includes(name) && !names.includes(nativeNameOf(name)));
    expect({component, unread}).toEqual({component, unread: []});
  }
});
