import { setBounded } from '../model/collections.js';

/** Twice the devices of the largest session. */
const MAX_KEY_COUNT = 64;

/** Allows `burstCount` events at once, and then one every `refillMs`. */
export function createTokenBucket(scheduler, { burstCount, refillMs }) {
  let tokenCount = burstCount;
  let refilledMs = scheduler.getTimeMs();

  function tryAcquire() {
    const nowMs = scheduler.getTimeMs();
    tokenCount = Math.min(burstCount, tokenCount + (nowMs - refilledMs) / refillMs);
    refilledMs = nowMs;
    if (tokenCount < 1) return false;
    tokenCount -= 1;
    return true;
  }

  function refund() {
    tokenCount += 1;
  }

  return { tryAcquire, refund };
}

/** Limits each key and the total, so that one key cannot spend the budget of all. */
export function createKeyedRateLimiter(scheduler, { perKey, total }) {
  const totalBucket = createTokenBucket(scheduler, total);
  const buckets = new Map();

  function tryAcquire(key) {
    const bucket = buckets.get(key) ?? createTokenBucket(scheduler, perKey);
    setBounded(buckets, key, bucket, MAX_KEY_COUNT);
    if (!bucket.tryAcquire()) return false;
    if (totalBucket.tryAcquire()) return true;
    bucket.refund();
    return false;
  }

  function refund(key) {
    buckets.get(key)?.refund();
    totalBucket.refund();
  }

  return { tryAcquire, refund };
}
