/** Stats reach the screens at most four times a second. */
export const SESSION_POLL_INTERVAL_MS = 250;
/** Ten or more stream datagrams in a row are missing, which is an outage rather than loss. */
export const OUTAGE_SILENCE_MS = 1000;
/** A stream that still flows keeps its endpoint, wherever a control datagram came from. */
export const REDIRECT_SILENCE_US = 300_000;
