// What the system tells a running app.
import NetInfo from '@react-native-community/netinfo';
import {act} from '@testing-library/react-native';
import {AppState} from 'react-native';

const appListeners = new Set();
const networkListeners = new Set();

beforeEach(() => {
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((event, listener) => {
    if (event === 'change') appListeners.add(listener);
    return {remove: () => appListeners.delete(listener)};
  });
  NetInfo.addEventListener.mockImplementation(listener => {
    networkListeners.add(listener);
    listener({type: 'wifi', isConnected: true});
    return () => networkListeners.delete(listener);
  });
});

const tell = (listeners, event) => act(async () => [...listeners].forEach(hear => hear(event)));

/** Takes `active` or `background`. */
export const moveAppTo = state => tell(appListeners, (AppState.currentState = state));

/** Takes `wifi`, on which each test starts, `cellular` or `none`. */
export const switchNetwork = type => tell(networkListeners, {type, isConnected: type !== 'none'});
