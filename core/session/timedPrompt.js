import { createKeyedRateLimiter } from '../scheduling/rateLimiter.js';
import { updateStore } from '../stores/updateStore.js';

/** "Ask again" works twice in a row. Beyond that, neither one device nor a series of fresh keys can keep asking. */
const PROMPT_RATE = { perKey: { burstCount: 3, refillMs: 120_000 }, total: { burstCount: 4, refillMs: 60_000 } };

/** One entry of the `prompts` store that another device raises, with its countdown and its rate limit. */
export function createTimedPrompt({ stores, scheduler, getWallTimeMs }, { name, timeoutMs, onTimeout }) {
  const limiter = createKeyedRateLimiter(scheduler, PROMPT_RATE);
  let cancelTimeout = null;

  /** Returns false, and shows nothing, when `peerId` has asked too often. */
  function tryShow(peerId, fields) {
    if (!limiter.tryAcquire(peerId)) return false;
    cancelTimeout = scheduler.startTimeout(onTimeout, timeoutMs);
    updateStore(stores.prompts, { [name]: { ...fields, expiresAt: getWallTimeMs() + timeoutMs } });
    return true;
  }

  function hide() {
    cancelTimeout();
    updateStore(stores.prompts, { [name]: null });
  }

  /** A request that the user allowed does not count toward the limit. */
  return { tryShow, hide, refundRateLimit: limiter.refund };
}
