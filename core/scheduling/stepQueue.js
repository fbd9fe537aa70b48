/** After a step, the thread is left to the audio for this share of the step's duration. */
const IDLE_RATIO = 0.5;
/** No X25519 operation takes twice this long; a step that does was interrupted by system sleep. */
const MAX_IDLE_MS = 100;

/** Runs generators one step a tick: the lowest `priority` first, and equal ones in order of arrival. */
export function createStepQueue(scheduler) {
  let jobs = [];
  let removeTickListener = null;
  let idleUntilMs = 0;

  function removeJob(job) {
    jobs = jobs.filter((other) => other !== job);
  }

  function runStep() {
    const startMs = scheduler.getTimeMs();
    if (startMs < idleUntilMs) return;
    if (jobs.length === 0) {
      removeTickListener();
      removeTickListener = null;
      return;
    }
    const [job] = jobs;
    const { done, value } = job.steps.next();
    const endMs = scheduler.getTimeMs();
    idleUntilMs = endMs + Math.min((endMs - startMs) * IDLE_RATIO, MAX_IDLE_MS);
    if (!done) return;
    removeJob(job);
    job.onResult(value);
  }

  /** Calls `onResult` with the generator's return value, unless the returned function cancels the job first. */
  function enqueue(steps, priority, onResult) {
    const job = { steps, priority, onResult };
    const index = jobs.findIndex((other) => other.priority > priority);
    jobs.splice(index === -1 ? jobs.length : index, 0, job);
    removeTickListener ??= scheduler.addTickListener(runStep);
    return () => removeJob(job);
  }

  return { enqueue };
}
