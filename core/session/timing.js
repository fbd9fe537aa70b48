import { REJOIN_TIMEOUT_MS } from '../model/limits.js';

/** Stats reach the screens at most four times a second. */
export const SESSION_POLL_INTERVAL_MS = 250;
/** Ten or more stream datagrams in a row are missing, which is an outage rather than loss. */
export const OUTAGE_SILENCE_MS = 1000;
/** A long phone call. */
const SUSPENDED_TIMEOUT_MS = 3_600_000;

/** iOS suspends a background app for as long as its audio is interrupted, so that silence is not an outage. */
export const getSilenceTimeoutMs = (platform, pauseReason) =>
  platform === 'ios' && pauseReason === 'interrupted' ? SUSPENDED_TIMEOUT_MS : REJOIN_TIMEOUT_MS;
