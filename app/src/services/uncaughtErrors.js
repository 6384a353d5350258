/* global __DEV__, ErrorUtils */

/** Calls `listener` with whatever is thrown or rejected and not caught. Gives `stop()`. */
export function watchUncaughtErrors(listener) {
  const usualHandler = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    listener(error);
    // It shows a developer the error, but it closes a release build.
    if (__DEV__) usualHandler(error, isFatal);
  });
  // Hermes has one tracker. React Native takes it in development, and leaves it off in a release.
  if (!__DEV__) {
    globalThis.HermesInternal.enablePromiseRejectionTracker({
      allRejections: true,
      onUnhandled: (id, reason) => listener(reason),
    });
  }
  return () => ErrorUtils.setGlobalHandler(usualHandler);
}
