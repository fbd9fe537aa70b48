export const SAMPLE_RATE = 48_000;
export const CHANNEL_COUNT = 2;
export const FRAME_US = 1e6 / SAMPLE_RATE;

/** Audio is captured and numbered in packets of 10 ms. */
export const PACKET_FRAMES = 480;
export const PACKET_US = 10_000;

/** Half a packet travels in one datagram, because a whole packet's 1,920 bytes would fragment. */
export const CHUNK_FRAMES = PACKET_FRAMES / 2;
export const CHUNK_SAMPLES = CHUNK_FRAMES * CHANNEL_COUNT;
export const CHUNK_BYTES = CHUNK_SAMPLES * Int16Array.BYTES_PER_ELEMENT;
export const CHUNK_US = PACKET_US / 2;

/** The length of every fade and crossfade. A shorter one is heard as a thump in bass. */
export const FADE_US = 10_000;
