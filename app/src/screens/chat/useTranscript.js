import {
  startTransition,
  useCallback,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
} from 'react';
import {useDispatch} from 'react-redux';
import {useRetry} from '../../hooks/useFresh';
import {updateChatHistory, useChatHistoryInfiniteQuery} from '../../store/chatApi';
import {followChat} from './followChat';
import {asOnePage, mergeHistory, withChanges} from './transcript';

/** A plan's messages, oldest first and kept live. `history` is the query behind them. */
export function useTranscript(planId) {
  const dispatch = useDispatch();
  const history = useChatHistoryInfiniteQuery(planId);
  const [heard, setHeard] = useState(new Map());
  const addChanges = useCallback(changes => setHeard(known => withChanges(known, changes)), []);
  const follower = useRef(null);
  const pages = history.currentData?.pages;
  const newestPage = pages?.[0];
  useRetry(history);

  // A new read replaces all that was heard, which a block or a restored backup may have undone.
  const follow = useEffectEvent(() => {
    setHeard(new Map());
    return followChat(planId, newestPage.revision, {
      onChanges: changes => startTransition(() => addChanges(changes)),
      onOutdated: history.refetch,
    });
  });
  useEffect(() => {
    if (!newestPage) return;
    follower.current = follow();
    return follower.current.stop;
  }, [newestPage]);

  // Reopening draws the cache first, and offline nothing else, so it must hold what was heard too.
  const keep = useEffectEvent(() =>
    dispatch(updateChatHistory(planId, cached => asOnePage(cached, heard))),
  );
  useEffect(() => () => keep(), []);

  const messages = useMemo(() => (pages ? mergeHistory(pages, heard) : []), [pages, heard]);
  return {history, messages, addChanges, catchUp: () => follower.current.catchUp()};
}
