import {act, fireEvent, screen} from '@testing-library/react-native';
import {createRef, useState} from 'react';
import {Platform} from 'react-native';
import {mapCommands} from '../../../testing/fakeMaps';
import {renderScreen} from '../../../testing/render';
import {MapCanvas} from './MapCanvas';
import {PIN_IMAGES} from './pinImages';
import {SpotPicker} from './SpotPicker';

const CENTER = {lat: -25.28, lng: -57.6};
const PINS = [
  {id: 'a', ...CENTER, category: 'music', label: 'Peña', selected: true},
  {id: 'b', lat: -25.3, lng: -57.6, count: 3, label: '3 plans'},
];

const map = () => screen.getByTestId('map-view');
const measure = () =>
  fireEvent(map(), 'layout', {nativeEvent: {layout: {width: 390, height: 844}}});
const tap = (latitude, longitude, action) =>
  fireEvent.press(map(), {nativeEvent: {action, coordinate: {latitude, longitude}}});

beforeEach(() => mapCommands.animateCamera.mockClear());
const {OS} = Platform;
afterEach(() => {
  Platform.OS = OS;
});

test("Android draws a category's image, and a view that keeps its size for a count", async () => {
  Platform.OS = 'android';
  await renderScreen(<MapCanvas center={CENTER} zoom={12} pins={PINS} />);

  expect(map().props.provider).toBe('google');
  expect(screen.getByLabelText('Peña').props.image).toBe(PIN_IMAGES.music[1]);
  const [face] = screen.getByLabelText('3 plans').children;
  expect(face.props.collapsable).toBe(false);
  expect(screen.getByText('3')).toBeTruthy();
});

test.each(['android', 'ios'])(
  'on %s a pin is drawn again with a tick once I am going',
  async os => {
    Platform.OS = os;
    function Joining() {
      const [going, setGoing] = useState(false);
      const pins = PINS.map(pin => ({...pin, going}));
      return <MapCanvas center={CENTER} zoom={12} pins={pins} onPress={() => setGoing(true)} />;
    }
    await renderScreen(<Joining />);
    expect(screen.queryByTestId('going-mark')).toBeNull();

    tap(-25.1, -57.2);
    expect(screen.getAllByTestId('going-mark')).toHaveLength(2);
    expect(screen.getByLabelText('Peña').props.tracksViewChanges).toBe(true);
  },
);

test('iOS, which centres a tapped pin, is sent back to where the map stood', async () => {
  Platform.OS = 'ios';
  await renderScreen(<MapCanvas center={CENTER} zoom={12} pins={PINS} />);
  const center = {latitude: -25.31, longitude: -57.55};

  fireEvent(map(), 'regionChange', center, {isGesture: true});
  fireEvent.press(screen.getByLabelText('3 plans'));
  expect(mapCommands.animateCamera.mock.calls).toEqual([[{center}]]);
});

test("a marker's press is not also a press on the map", async () => {
  const [onPinPress, onPress] = [jest.fn(), jest.fn()];
  await renderScreen(
    <MapCanvas center={CENTER} zoom={12} pins={PINS} {...{onPinPress, onPress}} />,
  );

  fireEvent.press(screen.getByLabelText('3 plans'));
  tap(-25.3, -57.6, 'marker-press');
  tap(-25.1, -57.2);
  expect(onPinPress.mock.calls).toEqual([[PINS[1]]]);
  expect(onPress.mock.calls).toEqual([[{lat: -25.1, lng: -57.2}]]);
});

test("a move and the padding that lifts Google's logo wait until the map is ready", async () => {
  const ref = createRef();
  await renderScreen(
    <MapCanvas ref={ref} center={CENTER} zoom={12} inset={{top: 56, bottom: 84}} />,
  );

  act(() => ref.current.moveTo({lat: -27.3, lng: -55.9}, 12));
  expect(mapCommands.animateCamera).not.toHaveBeenCalled();
  fireEvent(map(), 'mapReady');
  expect(mapCommands.animateCamera.mock.lastCall[0]).toEqual({
    center: {latitude: -27.3, longitude: -55.9},
    zoom: 12,
  });
  expect(map().props.mapPadding).toMatchObject({top: 56, bottom: 84});
});

test('the view is reported once measured, and after a gesture with the zoom of its width', async () => {
  const onMove = jest.fn();
  await renderScreen(<MapCanvas center={CENTER} zoom={12} onMove={onMove} />);

  measure();
  const [
    {
      bounds: [west, , east],
      ...opening
    },
  ] = onMove.mock.lastCall;
  expect(opening).toEqual({center: CENTER, zoom: 12, byUser: false});
  expect(east - west).toBeCloseTo(0.1339, 4);

  const region = {latitude: -17, longitude: 180, longitudeDelta: (east - west) / 2 - 360};
  fireEvent(map(), 'regionChangeComplete', region, {isGesture: true});
  expect(onMove.mock.lastCall[0]).toMatchObject({
    center: {lat: -17, lng: 180},
    zoom: 13,
    byUser: true,
  });
});

test('the spot picker gives the point that was tapped, and closes', async () => {
  const [onPick, onClose] = [jest.fn(), jest.fn()];
  await renderScreen(<SpotPicker visible title="Madrid" center={CENTER} {...{onPick, onClose}} />);

  tap(-25.31234567, -57.5);
  fireEvent.press(screen.getByRole('button', {name: 'Use this spot'}));
  expect(onPick).toHaveBeenCalledWith({lat: -25.312346, lng: -57.5});
  expect(onClose).toHaveBeenCalled();
});

test("the spot picker takes a tap on one of Google's named places", async () => {
  const onPick = jest.fn();
  await renderScreen(<SpotPicker visible title="Luque" onPick={onPick} onClose={() => {}} />);

  fireEvent(map(), 'poiClick', {nativeEvent: {coordinate: {latitude: -25.27, longitude: -57.49}}});
  fireEvent.press(screen.getByRole('button', {name: 'Use this spot'}));
  expect(onPick).toHaveBeenCalledWith({lat: -25.27, lng: -57.49});
});

test('the spot picker gives the point under its mark while the map still glides', async () => {
  const onPick = jest.fn();
  await renderScreen(
    <SpotPicker visible title="Madrid" center={CENTER} onPick={onPick} onClose={() => {}} />,
  );

  fireEvent(map(), 'regionChange', {latitude: -25.4, longitude: -57.4}, {isGesture: true});
  fireEvent.press(screen.getByRole('button', {name: 'Use this spot'}));
  expect(onPick).toHaveBeenCalledWith({lat: -25.4, lng: -57.4});
});
