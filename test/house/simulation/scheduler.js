import { setImmediate } from 'node:timers/promises';

import { createEventQueue } from './eventQueue.js';

/** Often enough that reporters and signal handlers run several times a second during a long simulation. */
const DRAINS_PER_EVENT_LOOP_TURN = 10_000;

// A tick that is queued from a microtask runs only once the whole microtask queue is empty.
const drainMicrotasks = () => new Promise((resolve) => process.nextTick(resolve));

/** Virtual true time, in microseconds from 0. */
export function createScheduler() {
  const queue = createEventQueue();
  let nowUs = 0;
  let isRunning = false;
  let isDrainRequested = false;
  let drainCount = 0;

  const scheduleAt = (timeUs, callback) => queue.push(Math.max(timeUs, nowUs), callback);
  const scheduleAfter = (delayUs, callback) => scheduleAt(nowUs + delayUs, callback);

  function scheduleEvery(intervalUs, callback) {
    let isStopped = false;
    function runIteration() {
      if (isStopped) return;
      scheduleAfter(intervalUs, runIteration);
      callback();
    }
    scheduleAfter(intervalUs, runIteration);
    return () => {
      isStopped = true;
    };
  }

  /** Runs events up to `endUs`, or until `isDone()` holds. Resolves to whether it held. */
  async function runUntil(endUs, isDone = () => false) {
    if (isRunning) throw new Error('Virtual time is already running: await the previous run first.');
    isRunning = true;
    try {
      await setImmediate();
      while (!isDone()) {
        if (queue.getNextTimeUs() > endUs) {
          nowUs = endUs;
          return false;
        }
        const event = queue.pop();
        nowUs = event.timeUs;
        event.callback();
        if (isDrainRequested) {
          isDrainRequested = false;
          drainCount += 1;
          await (drainCount % DRAINS_PER_EVENT_LOOP_TURN === 0 ? setImmediate() : drainMicrotasks());
        }
      }
      return true;
    } finally {
      isRunning = false;
    }
  }

  /** Lets the promise jobs of the current event finish before the next event, as an event loop does. */
  function requestMicrotaskDrain() {
    isDrainRequested = true;
  }

  return { getTimeUs: () => nowUs, scheduleAt, scheduleAfter, scheduleEvery, runUntil, requestMicrotaskDrain };
}
