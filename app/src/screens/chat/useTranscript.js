import {useEffect, useEffectEvent, useMemo, useReducer, useRef} from 'react';
import {useDispatch} from 'react-redux';
import {updateChatHistory, useChatHistoryInfiniteQuery} from '../../store/chatApi';
import {followChat} from './followChat';
import {asOnePage, mergeHistory, withChanges} from './transcript';

/** A plan's messages, oldest first and kept live. `history` is the query behind them. */
export function useTranscript(planId) {
  const dispatch = useDispatch();
  const history = useChatHistoryInfiniteQuery(planId);
  const [heard, addChanges] = useReducer(withChanges, new Map());
  const follower = useRef(null);

  const pages = history.currentData?.pages;
  const isLoaded = Boolean(pages);
  const follow = useEffectEvent(() =>
    followChat(planId, pages[0].revision, {onChanges: addChanges, onDenied: history.refetch}),
  );
  useEffect(() => {
    if (!isLoaded) return;
    follower.current = follow();
    return follower.current.stop;
  }, [isLoaded]);

  // Reopening draws the cache first, and offline nothing else, so it must hold what was heard too.
  const keep = useEffectEvent(() =>
    dispatch(updateChatHistory(planId, cached => asOnePage(cached, heard))),
  );
  useEffect(() => () => keep(), []);

  const messages = useMemo(() => (pages ? mergeHistory(pages, heard) : []), [pages, heard]);
  return {history, messages, addChanges, catchUp: () => follower.current.catchUp()};
}
