const EVENTS = ['error', 'unhandledrejection'];

/** Calls `listener` with whatever is thrown or rejected and not caught. Gives `stop()`. */
export function watchUncaughtErrors(listener) {
  function hear({error, reason = error}) {
    // A browser's extensions run in the page too.
    if (!/-extension:\/\/|webkit-masked-url:/.test(reason?.stack)) listener(reason);
  }
  EVENTS.forEach(name => window.addEventListener(name, hear));
  return () => EVENTS.forEach(name => window.removeEventListener(name, hear));
}
