/** One audio packet. */
const FAST_TICK_MS = 10;
/** Fine enough for heartbeats, and cheap for a device that waits all day. */
const SLOW_TICK_MS = 250;

/**
 * Monotonic timers on the clock port's ticks, which keep running where JavaScript timers stop in the background.
 * Ticks are fast while there is a tick listener, slow while there are only timers, and stopped otherwise.
 */
export function createScheduler(clock) {
  const timers = new Set();
  let tickListeners = [];
  let nextDueMs = Infinity;
  let tickIntervalMs = null;
  let stopTicks = null;
  let isClosed = false;

  const getTimeMs = () => clock.getTimeUs() / 1000;

  function getRequiredIntervalMs() {
    if (isClosed) return null;
    if (tickListeners.length > 0) return Math.min(...tickListeners.map((listener) => listener.intervalMs));
    return timers.size > 0 ? SLOW_TICK_MS : null;
  }

  function updateTickRate() {
    const intervalMs = getRequiredIntervalMs();
    if (intervalMs === tickIntervalMs) return;
    tickIntervalMs = intervalMs;
    stopTicks?.();
    stopTicks = intervalMs === null ? null : clock.startTicks(intervalMs, handleTick);
  }

  function runTimer(timer, nowMs) {
    if (timer.isRepeating) {
      // Periods that a stall or sleep skipped are not made up for.
      timer.dueMs += timer.delayMs;
      if (timer.dueMs < nowMs + timer.delayMs / 2) timer.dueMs = nowMs + timer.delayMs;
    } else {
      timers.delete(timer);
    }
    timer.callback();
  }

  function handleTick() {
    if (isClosed) return;
    const listeners = tickListeners;
    for (let index = 0; index < listeners.length; index += 1) listeners[index].callback?.();

    const nowMs = getTimeMs();
    if (nowMs < nextDueMs) return;
    for (const timer of timers) if (timer.dueMs <= nowMs) runTimer(timer, nowMs);
    nextDueMs = Infinity;
    for (const timer of timers) nextDueMs = Math.min(nextDueMs, timer.dueMs);
    updateTickRate();
  }

  function startTimer(callback, delayMs, isRepeating) {
    // At least 1 ms, so that a timer never runs in the tick that started it.
    const timer = { callback, delayMs, isRepeating, dueMs: getTimeMs() + Math.max(delayMs, 1) };
    timers.add(timer);
    nextDueMs = Math.min(nextDueMs, timer.dueMs);
    updateTickRate();
    return () => {
      timers.delete(timer);
      updateTickRate();
    };
  }

  /** Calls `callback` at every tick, and has ticks come at least every `intervalMs`. */
  function addTickListener(callback, intervalMs = FAST_TICK_MS) {
    const listener = { callback, intervalMs };
    tickListeners = [...tickListeners, listener];
    updateTickRate();
    return () => {
      listener.callback = null;
      tickListeners = tickListeners.filter((other) => other !== listener);
      updateTickRate();
    };
  }

  function close() {
    isClosed = true;
    timers.clear();
    updateTickRate();
  }

  return {
    getTimeMs,
    startTimeout: (callback, delayMs) => startTimer(callback, delayMs, false),
    startInterval: (callback, intervalMs) => startTimer(callback, intervalMs, true),
    sleep: (delayMs) => new Promise((resolve) => startTimer(resolve, delayMs, false)),
    addTickListener,
    /** Gives timers the fast resolution until the returned function is called. */
    holdFastTicks: () => addTickListener(null),
    close,
  };
}
