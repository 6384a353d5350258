import {SECOND} from '@local-plans/core/time';
import {useIsFocused} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useSelector} from 'react-redux';

const LONGEST_PAUSE = 30 * SECOND;

/** Reads a query again after a failure that may pass, each time after a longer, uneven pause. */
export function useRetry({error, isFetching, refetch}, isWanted = true) {
  const failures = useRef(0);
  useEffect(() => {
    if (isFetching) return;
    if (!error) failures.current = 0;
    if (!isWanted || !error || (error.status < 500 && !error.retryAfter)) return;
    const backoff =
      Math.min(SECOND * 2 ** failures.current++, LONGEST_PAUSE) * (0.5 + Math.random());
    const timer = setTimeout(refetch, (error.retryAfter ?? 0) * SECOND + backoff);
    return () => clearTimeout(timer);
  }, [error, isFetching, isWanted, refetch]);
}

/**
 * Keeps a query current while its screen is showing, and gives it back. What was read before the
 * socket last connected may have missed events, so it is read again.
 */
export function useFresh(query) {
  const {startedTimeStamp, isFetching, refetch} = query;
  const isFocused = useIsFocused();
  const isBehind = useSelector(state => startedTimeStamp < state.launch.connectedAt);
  useEffect(() => {
    if (isFocused && isBehind && !isFetching) refetch();
  }, [isFocused, isBehind, isFetching, refetch]);
  useRetry(query, isFocused);
  return query;
}

/** Like `useFresh`, for a list that is needed whole. It reads up to `mostPages`. */
export function useEveryPage(query, mostPages = Infinity) {
  const {currentData, error, isFetching, hasNextPage, fetchNextPage} = query;
  const lacksMore = hasNextPage && !error && currentData.pages.length < mostPages;
  useEffect(() => {
    if (lacksMore && !isFetching) fetchNextPage();
  }, [lacksMore, isFetching, fetchNextPage, currentData]);
  return useFresh(query);
}
