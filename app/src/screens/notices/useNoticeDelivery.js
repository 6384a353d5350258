import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useStore} from 'react-redux';
import {useRetry} from '../../hooks/useFresh';
import {shownRoute} from '../../navigation/links';
import {PushService} from '../../services/PushService';
import {MEMBERSHIP_TAGS, serverApi} from '../../store/api';
import {takeNewNotices} from '../../store/notices';
import {useNoticesInfiniteQuery} from '../../store/noticesApi';
import {plansForgotten} from '../../store/plans';
import {selectUser} from '../../store/session';
import {screenOf, summarize, wordNotice} from './summarize';

function messageOf(notice) {
  const {id, title, type, planId, communityId} = notice;
  return {
    id,
    title,
    body: wordNotice(notice),
    data: {type, planId: planId ?? '', communityId: communityId ?? ''},
  };
}

const isOnScreen = ({type, planId}) =>
  type === 'organizer_wrote' &&
  AppState.currentState === 'active' &&
  shownRoute()?.params?.planId === planId;

const deliverNew = page => dispatch => {
  const notices = dispatch(takeNewNotices(page));
  // If the app was closed at a ban, this is the first that it hears of it.
  for (const {communityId} of notices.filter(({type}) => type === 'banned')) {
    dispatch(plansForgotten({communityId}));
    dispatch(serverApi.util.invalidateTags(MEMBERSHIP_TAGS));
  }
  for (const notice of summarize(notices.filter(({seq}) => seq > page.readSeq)).reverse()) {
    // One that the phone will not show is still in the list.
    if (!isOnScreen(notice)) PushService.deliver(messageOf(notice)).catch(() => {});
  }
};

/** Passes a member's new notices to PushService, and opens the screen of one that they press. */
export function useNoticeDelivery() {
  const store = useStore();
  const navigation = useNavigation();
  const query = useNoticesInfiniteQuery();
  const newestPage = query.data?.pages[0];
  useRetry(query);

  useEffect(() => {
    if (newestPage) store.dispatch(deliverNew(newestPage));
  }, [store, newestPage]);

  // Closing the app leaves its notifications in place. Signing out takes them away.
  useEffect(() => () => void (selectUser(store.getState()) || PushService.unregister()), [store]);

  useEffect(
    () =>
      PushService.onMessage(
        ({data}, {isOpened}) => isOpened && navigation.navigate(...screenOf(data)),
      ),
    [navigation],
  );
}
