/** Stats reach the screens at most four times a second. */
export const SESSION_POLL_INTERVAL_MS = 250;
/** Ten or more stream datagrams in a row are missing, which is an outage rather than loss. */
export const OUTAGE_SILENCE_MS = 1000;
