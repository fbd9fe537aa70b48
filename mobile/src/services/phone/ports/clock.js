/** The screens render on the engine's thread. Opening a sheet takes 40 ms in Chromium; this allows twice that. */
const MAX_STALL_MS = 80;

/** The clock port. Any number of callers can start ticks: the one native timer runs at the shortest interval. */
export function createClockPort(nativeClock) {
  const timers = new Set();
  let nativeIntervalMs = Infinity;
  let subscription = null;

  function advanceTimer(timer) {
    timer.elapsedMs += nativeIntervalMs;
    if (timer.elapsedMs < timer.intervalMs) return;
    timer.elapsedMs -= timer.intervalMs;
    timer.onTick();
  }

  function handleTick() {
    // A copy, so that a timer started during this tick waits for the next one.
    Array.from(timers).forEach((timer) => {
      if (timers.has(timer)) advanceTimer(timer);
    });
  }

  function updateNativeTimer() {
    const intervalMs = Math.min(...Array.from(timers, (timer) => timer.intervalMs));
    if (intervalMs === nativeIntervalMs) return;
    nativeIntervalMs = intervalMs;
    if (timers.size === 0) {
      nativeClock.stopTicks();
      subscription.remove();
      subscription = null;
    } else {
      subscription = subscription ?? nativeClock.addListener('onTick', handleTick);
      nativeClock.startTicks(intervalMs);
    }
  }

  function startTicks(intervalMs, onTick) {
    const timer = { intervalMs, onTick, elapsedMs: 0 };
    timers.add(timer);
    updateNativeTimer();
    return () => {
      timers.delete(timer);
      updateNativeTimer();
    };
  }

  return {
    getTimeUs: () => nativeClock.getTimeUs(),
    getWallTimeMs: () => Date.now(),
    startTicks,
    maxStallMs: MAX_STALL_MS,
  };
}
