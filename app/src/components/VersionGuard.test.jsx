import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {AppState, Linking, Platform, Text} from 'react-native';
import {network} from '../../testing/network';
import {startServer} from '../../testing/realServer';
import {renderScreen} from '../../testing/render';
import {installedVersion} from '../services/installedVersion';
import {VersionGuard} from './VersionGuard';

const launch = () =>
  renderScreen(
    <VersionGuard>
      <Text>The app</Text>
    </VersionGuard>,
  );

const returnToApp = () =>
  act(async () => AppState.addEventListener.mock.calls.forEach(([, hear]) => hear('active')));

beforeEach(() => AppState.addEventListener.mockClear());
afterEach(() => delete process.env.EXPO_PUBLIC_APP_STORE_ID);

test('an app asks to be updated for as long as it is older than the minimum', async () => {
  await startServer({MIN_APP_VERSION: '99.0.0'});
  await launch();
  await screen.findByText('Update Local Plans');
  expect(screen.queryByText('The app')).toBeNull();

  await startServer({MIN_APP_VERSION: installedVersion});
  await returnToApp();
  await screen.findByText('The app');
});

test("its button opens the app's page in the store, or says that it could not", async () => {
  process.env.EXPO_PUBLIC_APP_STORE_ID = 'id6400000001';
  Linking.openURL.mockRejectedValueOnce(new Error('No app can open it'));
  await startServer({MIN_APP_VERSION: '99.0.0'});
  await launch();
  fireEvent.press(await screen.findByRole('button', {name: 'Open the store'}));
  await screen.findByText(/The store couldn't be opened/);
  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.select({
      android: 'https://play.google.com/store/apps/details?id=app.localplans',
      ios: 'https://apps.apple.com/app/id6400000001',
    }),
  );
});

test('offline it opens, and asks once it is back', async () => {
  await startServer({MIN_APP_VERSION: '99.0.0'});
  network.cutOff();
  await launch();
  await waitFor(() => expect(network.log.map(({route}) => route)).toContain('GET /config'));
  expect(screen.getByText('The app')).toBeTruthy();

  network.intercept();
  await returnToApp();
  await screen.findByText('Update Local Plans');
});
