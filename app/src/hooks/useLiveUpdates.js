import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useDispatch} from 'react-redux';
import {watchConnection} from '../services/connectivity';
import {closeSocket, openSocket} from '../services/socket';
import {followEvents} from '../store/liveEvents';

/** Keeps the socket open while a member is signed in, and applies its events to the store. */
export function useLiveUpdates() {
  const dispatch = useDispatch();

  useEffect(() => {
    const foreground = AppState.addEventListener('change', state => {
      if (state === 'active') openSocket();
    });
    const stops = [
      dispatch(followEvents()),
      watchConnection(isOnline => (isOnline ? openSocket() : closeSocket())),
      () => foreground.remove(),
      closeSocket,
    ];
    return () => stops.forEach(stop => stop());
  }, [dispatch]);
}
