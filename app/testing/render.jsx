import {setTimeout as realTimeout} from 'node:timers/promises';
import AsyncStorage from '@react-native-async-storage/async-storage';
import {NavigationContainer} from '@react-navigation/native';
import {act, configure, render, waitFor} from '@testing-library/react-native';
import {ConfirmHost} from '../src/components/ConfirmHost';
import {Providers} from '../src/components/Providers';
import {RootNavigator} from '../src/navigation/RootNavigator';
import {Stack, STACK_OPTIONS} from '../src/navigation/Stack';
import {actFor} from '../src/services/http';
import {clearToasts} from '../src/services/toasts';
import {vault} from '../src/services/vault';
import {serverApi} from '../src/store/api';
import {createAppStore} from '../src/store/createAppStore';
import {GATHER_FOR} from '../src/store/liveEvents';
import {enterSession} from '../src/store/sessionFlow';
import {startApp} from '../src/store/startApp';
import {network} from './network';

// Compiled now, or the first test to sign in would spend its patience on it.
require('../src/navigation/signedInStacks');

configure({asyncUtilTimeout: 20_000});

// Replies from a real server arrive when they will, so no `act` could be wrapped around them.
beforeEach(() => {
  global.IS_REACT_ACT_ENVIRONMENT = false;
});

let running;

/** Closes the app as a phone would. What it stored stays for the next launch. */
export async function quitApp() {
  if (!running) return;
  const {store, persistor, stop, view} = running;
  running = null;
  view?.unmount();
  stop();
  await persistor.flush();
  persistor.pause();
  actFor(null);
  store.dispatch(serverApi.util.resetApiState());
  // Redux Toolkit tells subscribers on the next frame, which must not outlast the test.
  await realTimeout(0);
}

afterEach(async () => {
  await quitApp();
  await AsyncStorage.clear();
  await vault.clear();
  await vault.settleRetired(() => {});
  clearToasts();
  network.reset();
});

/** Launches the app's store on what the device holds, then signs `user` in on `server`, if given. */
export async function launchStore({server, user} = {}) {
  await quitApp();
  const {store, persistor, restored} = createAppStore();
  await restored;
  running = {store, persistor, stop: await startApp(store)};
  if (user) await store.dispatch(enterSession({user, ...(await server.openSession(user))}));
  return store;
}

/** Waits until the socket has connected, and all that was to be read again has been. */
const hasNoReadsLeft = store =>
  waitFor(() => {
    const {launch, api} = store.getState();
    expect(launch.epoch).not.toBeNull();
    expect(launch.outdatedReads).not.toContain(api.queries['mapPlans(undefined)'].requestId);
    expect(Object.values(api.queries).map(({status}) => status)).not.toContain('pending');
  });

/** The reads that an event calls for start a moment after it, so this looks twice. */
export async function caughtUp(store) {
  await hasNoReadsLeft(store);
  await realTimeout(2 * GATHER_FOR);
  await hasNoReadsLeft(store);
}

async function draw(children, options) {
  const store = await launchStore(options);
  running.view = render(<Providers store={store}>{children}</Providers>);
  await act(async () => {});
  return store;
}

/** Launches the whole app and gives its store. Call it again for a restart. */
export const renderApp = options => draw(<RootNavigator />, options);

/** Draws one element or screen component inside the real providers and a navigator. */
export const renderScreen = (Subject, {params, ...options} = {}) =>
  draw(
    <NavigationContainer>
      <ConfirmHost>
        <Stack.Navigator screenOptions={STACK_OPTIONS}>
          <Stack.Screen name="Subject" initialParams={params}>
            {props => (typeof Subject === 'function' ? <Subject {...props} /> : Subject)}
          </Stack.Screen>
        </Stack.Navigator>
      </ConfirmHost>
    </NavigationContainer>,
    options,
  );
