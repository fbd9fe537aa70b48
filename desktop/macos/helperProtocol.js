/**
 * What the sound helper accepts, with each method's parameters, and what it sends unasked. A test holds the Swift and
 * the scripted helper to these lists.
 *
 * A request's header is `{ method, id?, ...parameters }`. One with an `id` is answered by
 * `{ id, hostTimeUs, result | error }`. An event's header is `{ event, ...fields }`. Every time is Core Audio's.
 */
export const HELPER_METHODS = {
  ping: [],
  /** Gives `{ outputs, inputs }`, each `[{ id, label, kind, isDefault }]`. */
  listDevices: [],
  /** Replaces the one ring. Gives `{ sampleRate, safetyOffsetUs }`. */
  openRing: ['deviceId'],
  /** The payload is interleaved stereo float32. */
  writeRing: ['frame'],
  setGain: ['gain', 'rampMs'],
  /** Gives `deviceSampleRate` and, once the ring runs, the fields of the phones' `readRingPosition`. */
  readPosition: [],
  closeRing: [],
  /** Starts the tap, or replaces it. The helper may play silence on `deviceId` in order to exclude itself. */
  startCapture: ['deviceId', 'isMuted'],
  muteOriginal: [],
  /** Gives `{ isPlayerActive }`. */
  getAudioActivity: [],
  stopCapture: [],
  /** Gives `{ isGranted }`. */
  requestMicrophone: [],
  startMicrophone: ['deviceId'],
  stopMicrophone: [],
};

/** `capturePcm` and `microphoneSamples` have `{ channelCount, sampleRate, timeUs }` and interleaved float32. */
export const HELPER_EVENTS = ['devicesChanged', 'capturePcm', 'captureFormatChanged', 'microphoneSamples'];
