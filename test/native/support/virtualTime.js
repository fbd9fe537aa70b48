import { setImmediate as flushPromises } from 'node:timers/promises';

export const STEP_MS = 10;

/** A clock that moves only in `advance` and `waitUntil`, one step at a time. */
export function createVirtualTime() {
  const stepListeners = [];
  let nowUs = 1e9;

  async function advance(durationMs) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += STEP_MS) {
      await flushPromises();
      nowUs += STEP_MS * 1000;
      stepListeners.forEach((listener) => listener());
    }
    await flushPromises();
  }

  async function waitUntil(predicate, timeoutMs = 10_000) {
    for (let elapsedMs = 0; !predicate(); elapsedMs += STEP_MS) {
      if (elapsedMs >= timeoutMs) throw new Error(`Timed out after ${timeoutMs} ms waiting for ${predicate}`);
      await advance(STEP_MS);
    }
  }

  /** Advances until `promise` has settled, and settles like it. */
  async function waitFor(promise) {
    let isSettled = false;
    Promise.allSettled([promise]).then(() => (isSettled = true));
    await waitUntil(() => isSettled);
    return promise;
  }

  return {
    getTimeUs: () => nowUs,
    addStepListener: (listener) => stepListeners.push(listener),
    advance,
    waitUntil,
    waitFor,
  };
}
