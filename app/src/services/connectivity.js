import NetInfo from '@react-native-community/netinfo';

// Left alone, NetInfo would keep probing a third party's address, for a verdict that we never read.
NetInfo.configure({reachabilityShouldRun: () => false});

/** Calls `listener(isOnline)` now and on each change. Gives the function that stops it. */
export function watchConnection(listener) {
  let last = {};
  return NetInfo.addEventListener(({isConnected, type}) => {
    const isOnline = isConnected !== false;
    // Going from Wi-Fi to mobile data breaks every connection, so it counts as a moment offline.
    const hasMoved = isOnline && last.isOnline && type !== last.type;
    if (hasMoved) listener(false);
    if (hasMoved || isOnline !== last.isOnline) listener(isOnline);
    last = {isOnline, type};
  });
}
