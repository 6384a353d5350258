import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useStore} from 'react-redux';
import {watchConnection} from '../services/connectivity';
import {closeSocket, listen, openSocket} from '../services/socket';
import {serverApi, STANDING, TAGS, UPCOMING_PLANS} from '../store/api';
import {isSignedUp} from '../store/planCopies';

// A popular plan changes many times a second while it fills.
const GATHER_FOR = 250;

const STALE_AFTER = {
  // Whatever happened while the socket was away is unknown.
  ready: () => TAGS,
  'plan:changed': ({planId: id}, {queries}) => [
    {type: 'Plan', id},
    isSignedUp(queries, id) ? 'Plans' : UPCOMING_PLANS,
  ],
  'posts:changed': ({communityId}) => [{type: 'Posts', id: communityId}],
  'membership:changed': () => STANDING,
};

/** Keeps the socket open while a member is signed in, and refetches what its events outdate. */
export function useLiveUpdates() {
  const store = useStore();

  useEffect(() => {
    const stale = [];
    let timer;
    const refetch = () => store.dispatch(serverApi.util.invalidateTags(stale.splice(0)));
    const gather = tagsOf => event => {
      if (!stale.length) timer = setTimeout(refetch, GATHER_FOR);
      stale.push(...tagsOf(event, store.getState().api));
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
  }, [store]);
}
