// React Native suspends `setTimeout` in the background, so these run on the clock port's native ticks.

const POLL_INTERVAL_MS = 10;

/** Returns a function that cancels the timeout. */
export function startTimeout(clock, delayMs, onTimeout) {
  const stopTicks = clock.startTicks(delayMs, () => {
    stopTicks();
    onTimeout();
  });
  return stopTicks;
}

export const sleep = (clock, delayMs) => new Promise((resolve) => startTimeout(clock, delayMs, resolve));

/** Polls `predicate`, and resolves to whether it held within `timeoutMs`. */
export function waitUntil(clock, predicate, timeoutMs, pollIntervalMs = POLL_INTERVAL_MS) {
  const deadlineUs = clock.getTimeUs() + timeoutMs * 1000;
  return new Promise((resolve) => {
    const stopTicks = clock.startTicks(pollIntervalMs, () => {
      const isSatisfied = predicate();
      if (!isSatisfied && clock.getTimeUs() < deadlineUs) return;
      stopTicks();
      resolve(isSatisfied);
    });
  });
}
