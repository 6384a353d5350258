import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useDispatch} from 'react-redux';
import {watchConnection} from '../services/connectivity';
import {closeSocket, listen, openSocket} from '../services/socket';
import {serverApi, TAGS} from '../store/api';

// A popular plan changes many times a second while it fills.
const GATHER_FOR = 250;

const STALE_AFTER = {
  // Whatever happened while the socket was away is unknown.
  ready: () => TAGS,
  'plan:changed': ({planId}) => ['Plans', {type: 'Plan', id: planId}],
  'posts:changed': ({communityId}) => [{type: 'Posts', id: communityId}],
  'membership:changed': () => ['Communities', 'Community', 'Members', 'Posts', 'Plans', 'Plan'],
};

/** Keeps the socket open while a member is signed in, and refetches what its events outdate. */
export function useLiveUpdates() {
  const dispatch = useDispatch();

  useEffect(() => {
    const stale = [];
    let timer;
    const refetch = () => dispatch(serverApi.util.invalidateTags(stale.splice(0)));
    const gather = tagsOf => event => {
      if (!stale.length) timer = setTimeout(refetch, GATHER_FOR);
      stale.push(...tagsOf(event));
    };

    const foreground = AppState.addEventListener('change', state => {
      if (state === 'active') openSocket();
    });
    const stops = [
      ...Object.entries(STALE_AFTER).map(([name, tagsOf]) => listen(name, gather(tagsOf))),
      watchConnection(isOnline => (isOnline ? openSocket() : closeSocket())),
      () => foreground.remove(),
      () => clearTimeout(timer),
      closeSocket,
    ];
    return () => stops.forEach(stop => stop());
  }, [dispatch]);
}
