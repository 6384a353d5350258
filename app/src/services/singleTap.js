const DOUBLE_TAP_TIME = 450;
const DOUBLE_TAP_DISTANCE = 24;

let last = {};

/**
 * Wraps a press handler so that it ignores the second tap of a double tap. By then the first may have
 * put another row, screen or dialog under the finger, so the last tap is remembered across the app.
 */
export const singleTap = onPress => event => {
  const {pageX: x, pageY: y, timestamp, timeStamp = timestamp} = event?.nativeEvent ?? {};
  // A keyboard's or a screen reader's press has no position.
  if (x) {
    const isNear = Math.hypot(x - last.x, y - last.y) < DOUBLE_TAP_DISTANCE;
    if (isNear && Math.abs(timeStamp - last.timeStamp) < DOUBLE_TAP_TIME) return;
    last = {x, y, timeStamp};
  }
  onPress(event);
};
