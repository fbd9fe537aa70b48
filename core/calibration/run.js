/** Slices run until this much of a tick is spent; with the last slice, a tick stays under 8 ms in Hermes. */
export const TICK_BUDGET_US = 3000;

/** Ends a run with one of the `failure` values of the `measurement` and `tuning` stores. */
export class CalibrationError extends Error {
  constructor(failure, message, options) {
    super(message, options);
    this.failure = failure;
  }
}

/**
 * The lifetime of one measurement or tuning. Whatever it takes (microphone, output, gain) is registered with
 * `addCleanup`, and `end()` gives it all back in reverse order. A wait never settles once the run has ended, so the
 * procedure that awaits it goes no further.
 */
export function createRun({ scheduler, ports: { clock } }) {
  const cleanups = [];
  let hasEnded = false;

  function end() {
    hasEnded = true;
    while (cleanups.length > 0) cleanups.pop()();
  }

  function addCleanup(cleanup) {
    if (hasEnded) cleanup();
    else cleanups.push(cleanup);
  }

  function waitFor(promise) {
    return new Promise((resolve, reject) => {
      const settleIfActive = (settle) => (value) => {
        if (!hasEnded) settle(value);
      };
      promise.then(settleIfActive(resolve), settleIfActive(reject));
    });
  }

  /** Calls `step` at each tick until it returns true or throws. */
  function repeatOnTicks(step) {
    return waitFor(
      new Promise((resolve, reject) => {
        const removeListener = scheduler.addTickListener(() => {
          try {
            if (!step()) return;
            resolve();
          } catch (error) {
            reject(error);
          }
          removeListener();
        });
        addCleanup(removeListener);
      }),
    );
  }

  function waitUntil(predicate, timeoutMs, description) {
    const deadlineUs = clock.getTimeUs() + timeoutMs * 1000;
    return repeatOnTicks(() => {
      if (predicate()) return true;
      if (clock.getTimeUs() < deadlineUs) return false;
      throw new CalibrationError(
        'unavailable',
        `Timed out after ${Math.round(timeoutMs)} ms waiting for ${description}.`,
      );
    });
  }

  /** Runs a generator over as many ticks as it needs, and resolves to its return value. */
  async function computeInSlices(generator) {
    let result;
    await repeatOnTicks(() => {
      const deadlineUs = clock.getTimeUs() + TICK_BUDGET_US;
      do result = generator.next();
      while (!result.done && clock.getTimeUs() < deadlineUs);
      return result.done;
    });
    return result.value;
  }

  return { addCleanup, waitFor, waitUntil, computeInSlices, end, hasEnded: () => hasEnded };
}

/**
 * Runs `procedure(run)` one at a time, and mirrors it in `store`. The procedure resolves to the store's final changes.
 * However it ends, the run's cleanups have been called before the store leaves `running`.
 */
export function createRunController(context, store, procedure) {
  const idleState = store.getState();
  let activeRun = null;

  function finish(run, changes) {
    if (run.hasEnded()) return;
    run.end();
    store.setState(changes);
  }

  function start() {
    if (store.getState().state === 'running') return;
    const run = createRun(context);
    activeRun = run;
    store.setState({ ...idleState, state: 'running' });
    procedure(run).then(
      (changes) => finish(run, { state: 'done', ...changes }),
      (error) => {
        finish(run, { state: 'failed', failure: error.failure ?? 'unavailable' });
        if (!(error instanceof CalibrationError)) throw error;
      },
    );
  }

  function reset() {
    activeRun?.end();
    store.setState(idleState);
  }

  return { start, reset };
}
