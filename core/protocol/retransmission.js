/** A few round trips of a busy Wi-Fi network. */
const FIRST_DELAY_MS = 30;
/** Wi-Fi loses datagrams in bursts, which waiting longer does not end. */
const QUICK_RETRY_COUNT = 4;
const BACKOFF_FACTOR = 1.3;
/** Short enough to rejoin well within 2 s of a link's return. */
const MAX_DELAY_MS = 250;

export const getRetransmissionDelayMs = (retryCount) =>
  Math.min(FIRST_DELAY_MS * BACKOFF_FACTOR ** Math.max(0, retryCount - QUICK_RETRY_COUNT), MAX_DELAY_MS);
