/** Runs `job` now, and again `pause` after each end. Gives `stop()`, which waits for a run to end. */
export function repeat(job, pause, onError) {
  let timer;
  let running;
  let stopped = false;

  function run() {
    running = job()
      .catch(onError)
      .then(() => {
        if (!stopped) timer = setTimeout(run, pause).unref();
      });
  }

  run();
  return function stop() {
    stopped = true;
    clearTimeout(timer);
    return running;
  };
}
