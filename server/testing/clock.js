/** A clock that stands at `start` until it is moved. Without `start` it runs with the real one. */
export function createClock(start) {
  const base = start ? () => Date.parse(start) : Date.now;
  let offset = 0;
  return {
    now: () => base() + offset,
    advance(duration) {
      offset += duration;
    },
    set(time) {
      offset = new Date(time) - base();
    },
  };
}
