/** A few round trips of a busy Wi-Fi network. */
const FIRST_DELAY_MS = 30;
const BACKOFF_FACTOR = 1.3;
/** Short enough to rejoin well within 2 s of a link's return. */
const MAX_DELAY_MS = 250;

export const getRetransmissionDelayMs = (retryCount) =>
  Math.min(FIRST_DELAY_MS * BACKOFF_FACTOR ** retryCount, MAX_DELAY_MS);
