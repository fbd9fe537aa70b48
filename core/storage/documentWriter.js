import { createTokenBucket } from '../scheduling/rateLimiter.js';

/** Separate edits are written at once, and a dragged slider four times a second. */
const WRITE_RATE = { burstCount: 8, refillMs: 250 };
const RETRY_DELAY_MS = 5000;

/** Calls `write` after each change, one call at a time, and again after a failure until one succeeds. */
export function createDocumentWriter({ scheduler, postNotice }, write) {
  const bucket = createTokenBucket(scheduler, WRITE_RATE);
  let isDirty = false;
  let hasFailed = false;
  let activeWrite = null;
  let cancelDelay = null;

  function delayWrite(delayMs) {
    cancelDelay = scheduler.startTimeout(() => {
      cancelDelay = null;
      writeWhenAllowed();
    }, delayMs);
  }

  function handleFailure() {
    if (!hasFailed) postNotice('saveFailed');
    hasFailed = true;
    isDirty = true;
    activeWrite = null;
    delayWrite(RETRY_DELAY_MS);
  }

  function handleSuccess() {
    hasFailed = false;
    activeWrite = null;
    writeWhenAllowed();
  }

  function startWrite() {
    isDirty = false;
    activeWrite = write().then(handleSuccess, handleFailure);
  }

  function writeWhenAllowed() {
    if (!isDirty || activeWrite || cancelDelay) return;
    if (bucket.tryAcquire()) startWrite();
    else delayWrite(WRITE_RATE.refillMs);
  }

  function markDirty() {
    isDirty = true;
    writeWhenAllowed();
  }

  async function flush() {
    while (activeWrite) await activeWrite;
    if (isDirty) startWrite();
    await activeWrite;
  }

  return { markDirty, flush };
}
