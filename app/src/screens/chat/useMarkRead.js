import {useIsFocused} from '@react-navigation/native';
import {useEffect, useSyncExternalStore} from 'react';
import {AppState} from 'react-native';
import {useSelector} from 'react-redux';
import {useMarkChatReadMutation} from '../../store/chatApi';

function watchAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Marks the chat as read, on all of the user's devices, for as long as they have it in view. */
export function useMarkRead(planId, isLoaded) {
  const isFocused = useIsFocused();
  const isInFront = useSyncExternalStore(
    watchAppState,
    () => AppState.currentState !== 'background',
  );
  const unreadSeq = useSelector(state => state.unreadChats[planId]);
  const [markRead] = useMarkChatReadMutation({selectFromResult: () => ({})});
  const seq = isLoaded && isFocused && isInFront ? unreadSeq : undefined;
  useEffect(() => {
    if (seq) markRead({planId, seq});
  }, [planId, seq, markRead]);
}
