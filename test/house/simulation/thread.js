/** One process's JavaScript thread. Tasks take no virtual time, and queue up in order while it is stalled or suspended. */
export function createThread(scheduler) {
  const backlog = [];
  const exitListeners = [];
  let stallEndUs = 0;
  let isSuspended = false;
  let isAlive = true;

  const isBlocked = () => isSuspended || scheduler.getTimeUs() < stallEndUs;

  function runTask(task) {
    scheduler.requestMicrotaskDrain();
    task();
  }

  function drainBacklog() {
    if (isBlocked() || backlog.length === 0) return;
    scheduler.scheduleAfter(0, drainBacklog);
    runTask(backlog.shift());
  }

  function post(task) {
    if (!isAlive) return;
    if (isBlocked() || backlog.length > 0) backlog.push(task);
    else runTask(task);
  }

  function stall(durationMs) {
    stallEndUs = Math.max(stallEndUs, scheduler.getTimeUs() + durationMs * 1000);
    scheduler.scheduleAt(stallEndUs, drainBacklog);
  }

  function setSuspended(shouldSuspend) {
    isSuspended = shouldSuspend;
    scheduler.scheduleAfter(0, drainBacklog);
  }

  function kill() {
    isAlive = false;
    backlog.length = 0;
    exitListeners.splice(0).forEach((listener) => listener());
  }

  return {
    post,
    postAfter: (delayUs, task) => scheduler.scheduleAfter(delayUs, () => post(task)),
    stall,
    setSuspended,
    kill,
    addExitListener: (listener) => exitListeners.push(listener),
    isAlive: () => isAlive,
    isBlocked,
    isSuspended: () => isSuspended,
    /** Wraps an async port method. A dead process's call has no effect and never settles. */
    guardCall:
      (method) =>
      (...args) =>
        isAlive ? method(...args) : new Promise(() => {}),
  };
}
