import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {useStore} from 'react-redux';
import {PushService} from '../services/PushService';
import {serverApi} from '../store/api';
import {followNotices} from '../store/noticesFeed';
import {selectUser} from '../store/session';

/** Shows a member their notices, and opens the plan or community of one that they press. */
export function useNotices() {
  const store = useStore();
  const navigation = useNavigation();

  useEffect(() => {
    const stopFollowing = store.dispatch(followNotices());
    return () => {
      stopFollowing();
      // Closing the app leaves its notifications in place. Signing out takes them away.
      if (!selectUser(store.getState())) PushService.unregister();
    };
  }, [store]);

  useEffect(
    () =>
      PushService.onMessage(({data: {planId, communityId}}, {isOpened}) => {
        if (isOpened) {
          navigation.navigate(planId ? 'Plan' : 'Community', {id: planId ?? communityId});
        } else if (planId) {
          store.dispatch(serverApi.util.invalidateTags([{type: 'Plan', id: planId}]));
        }
      }),
    [store, navigation],
  );
}
