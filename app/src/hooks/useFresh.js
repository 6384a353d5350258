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

/** What was read before the socket last connected may have missed events. */
const useIsOutdated = ({requestId}) =>
  useSelector(state => state.launch.outdatedReads.includes(requestId));

/** Keeps a query current while its screen is showing, and gives it back. */
export function useFresh(query) {
  const {requestId, isFetching, refetch} = query;
  const isFocused = useIsFocused();
  const isDue = useIsOutdated(query) && isFocused && !isFetching;
  useEffect(() => {
    if (!isDue) return;
    // `refetch` throws until the query's own effect has run, which in a parent is after this one.
    const timer = setTimeout(refetch);
    return () => clearTimeout(timer);
  }, [isDue, refetch, requestId]);
  useRetry(query, isFocused);
  return query;
}

/** Like `useFresh`, for a list that is needed whole. It reads up to `mostPages`. */
export function useEveryPage(query, mostPages = Infinity) {
  const {currentData, error, isFetching, hasNextPage, fetchNextPage} = query;
  // Asking for a next page would make outdated ones pass for a new read.
  const isSettled = !useIsOutdated(query) && !isFetching && !error;
  const isDue = isSettled && hasNextPage && currentData.pages.length < mostPages;
  useEffect(() => {
    if (isDue) fetchNextPage();
  }, [isDue, fetchNextPage, currentData]);
  return useFresh(query);
}
