import NetInfo from '@react-native-community/netinfo';
import {serverUrl} from './settings';

// Left alone, NetInfo would probe a third party's address.
NetInfo.configure({
  reachabilityUrl: `${serverUrl}/health`,
  reachabilityTest: async reply => reply.status === 200,
});

/** Calls `listener(isOnline)` now and on each change. Gives the function that stops it. */
export function watchConnection(listener) {
  let last;
  return NetInfo.addEventListener(({isConnected}) => {
    const isOnline = isConnected !== false;
    if (isOnline !== last) listener((last = isOnline));
  });
}
