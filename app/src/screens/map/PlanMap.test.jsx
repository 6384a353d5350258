import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AppState, Linking, StatusBar} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {mapCommands} from '../../../testing/fakeMaps';
import {phone} from '../../../testing/fakePhone';
import {startServer} from '../../../testing/realServer';
import {renderApp} from '../../../testing/render';

const TIMEOUT = 3;

const button = name => screen.findByRole('button', {name});

async function openMap() {
  const server = await startServer();
  const [oscar, user] = [await server.signUp('Óscar'), await server.signUp('Ana')];
  await server.makePlan(oscar, await server.makeCommunity(oscar, [user]), {capacity: 10});
  await renderApp({server, user});
  const map = await screen.findByTestId('map-view');
  fireEvent(map, 'layout', {nativeEvent: {layout: {width: 390, height: 844}}});
  fireEvent(map, 'mapReady');
}

test("a marker and Join lead to Going, under a status bar that suits the map's light ground", async () => {
  await openMap();
  fireEvent.press(await screen.findByLabelText(/^Fútbol 5, Sports, Tomorrow/));
  fireEvent.press(await button('Join'));
  await screen.findByText('Going');

  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('dark-content');
  fireEvent.press(screen.getByRole('tab', {name: 'Profile'}));
  await waitFor(() => expect(screen.UNSAFE_queryByType(StatusBar)).toBeNull());
});

test('a fix that fails leaves the map at the last one', async () => {
  Geolocation.getCurrentPosition
    .mockImplementationOnce(found => found({coords: {latitude: -27.3, longitude: -55.9}}))
    .mockImplementationOnce((found, failed) => failed({code: TIMEOUT}));
  await openMap();
  await waitFor(() => expect(screen.getByTestId('map-view').props.showsUserLocation).toBe(true));

  const locate = await button('Go to my location');
  await act(async () => fireEvent.press(locate));
  await screen.findByText("Couldn't find your location.");
  expect(mapCommands.animateCamera.mock.lastCall[0].center.latitude).toBe(-27.3);
});

test('a denied location leads to the settings, and is used on coming back allowed', async () => {
  phone.locationPermission = 'denied';
  Geolocation.getCurrentPosition.mockImplementation(found =>
    found({coords: {latitude: -27.3, longitude: -55.9}}),
  );
  AppState.addEventListener.mockClear();
  await openMap();

  await screen.findByText('Location is off. Showing Asunción.');
  fireEvent.press(await button('Settings'));
  expect(Linking.openSettings).toHaveBeenCalled();

  phone.locationPermission = 'granted';
  await act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener('active')),
  );
  expect(screen.queryByText('Location is off. Showing Asunción.')).toBeNull();
  expect(mapCommands.animateCamera.mock.lastCall[0].center).toEqual({
    latitude: -27.3,
    longitude: -55.9,
  });
});
