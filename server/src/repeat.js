/**
 * Runs `job(signal)` now, and again `pause` after each end. Gives `stop()`, which aborts the signal
 * and waits for a run to end.
 */
export function repeat(job, pause, onError) {
  let timer;
  let running;
  const stopping = new AbortController();

  function run() {
    running = job(stopping.signal)
      .catch(onError)
      .then(() => {
        if (!stopping.signal.aborted) timer = setTimeout(run, pause).unref();
      });
  }

  run();
  return function stop() {
    stopping.abort();
    clearTimeout(timer);
    return running;
  };
}
