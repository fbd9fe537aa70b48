/** A repeating timer that keeps its rate in a hidden tab, where the page's own timers run once a second at best. */
export function createTicker(onTick) {
  let worker = null;

  function start(intervalMs) {
    worker ??= new window.Worker('/unbundled/dev/workers/tickWorker.js');
    worker.onmessage = () => onTick();
    worker.postMessage(intervalMs);
  }

  return { start, stop: () => worker?.postMessage(null) };
}
