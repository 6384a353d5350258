import {useRef} from 'react';

const FAR_ENOUGH = 40;

/** Props for a view that calls `onSwipe(1)` when swiped left, and `onSwipe(-1)` when swiped right. */
export function useSwipe(onSwipe) {
  const start = useRef(0);
  const travel = ({nativeEvent}) => nativeEvent.pageX - start.current;

  return {
    onStartShouldSetResponderCapture({nativeEvent}) {
      start.current = nativeEvent.pageX;
      return false;
    },
    // Taking the touch over also cancels the press of a button that it began on.
    onMoveShouldSetResponderCapture: event => Math.abs(travel(event)) > FAR_ENOUGH,
    onResponderRelease: event => onSwipe(travel(event) < 0 ? 1 : -1),
  };
}
