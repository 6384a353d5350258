import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo would keep probing a third party's address, for a verdict that we never read.
NetInfo.configure({reachabilityShouldRun: () => false});

/** Calls `listener(isOnline)` now and on each change. Gives the function that stops it. */
export function watchConnection(listener) {
  let last;
  return NetInfo.addEventListener(({isConnected}) => {
    const isOnline = isConnected !== false;
    if (isOnline !== last) listener((last = isOnline));
  });
}
