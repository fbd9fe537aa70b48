export const DEFAULT_UDP_PORT = 47800;
export const SERVICE_TYPE = 'roomchoir';

export const PLATFORMS = ['android', 'ios', 'mac', 'linux'];
export const ROLES = ['idle', 'source', 'speaker'];
export const LANGUAGES = ['en', 'nl', 'de', 'fr'];
export const THEMES = ['system', 'light', 'dark'];
export const BUFFER_MODES = ['adaptive', 'extraStable'];
export const CHANNELS = ['stereo', 'left', 'right', 'mono'];
export const ROUTE_KINDS = ['builtin', 'bluetooth', 'wired'];
export const REMOTE_COMMANDS = ['play', 'pause', 'next', 'previous'];

export const MAX_NAME_LENGTH = 40;
export const MAX_ROUTE_KEY_LENGTH = 128;
export const MAX_FEEDBACK_LENGTH = 2000;
/** Unicast PCM is 1.7 Mbit/s a speaker; 32 of them already exceed what most home Wi-Fi carries. */
export const MAX_SPEAKER_COUNT = 32;

export const VOLUME_RANGE = { min: 0, max: 100 };
export const MANUAL_OFFSET_RANGE_MS = { min: -200, max: 200 };
export const LATENCY_RANGE_MS = { min: 0, max: 500 };
export const TUNED_DELAY_RANGE_US = { min: -800_000, max: 800_000 };
export const TONE_RANGE_DB = { min: -10, max: 10 };
export const SLEEP_TIMER_RANGE_MINUTES = { min: 1, max: 720 };

export const CONSENT_ANSWERS = ['allow', 'always', 'decline'];
export const CONSENT_TIMEOUT_MS = 30_000;
export const YIELD_TIMEOUT_MS = 10_000;
export const PEER_LOST_TIMEOUT_MS = 10_000;
/** An outage of up to 30 s is survived. The extra second lets both ends find each other again. */
export const REJOIN_TIMEOUT_MS = 31_000;
/** More than a list on a phone stays usable with. */
export const MAX_GROUP_COUNT = 50;
