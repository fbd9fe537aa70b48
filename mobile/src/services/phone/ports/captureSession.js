import { createCaptureMonitor } from './captureMonitor.js';

const POLL_INTERVAL_MS = 250;
/** A media volume of zero still leaves the source faintly audible, so that its switch is seen to work. */
const MIN_TRIM_DB = -30;
/** About one of Android's 15 volume steps. */
const TRIM_STEP_DB = 3;
/** The native buffer holds 250 ms, and the rest allows for a stalled JavaScript thread. */
const MAX_TIMESTAMP_AGE_US = 1_000_000;

const convertDbToGain = (db) => 10 ** (db / 20);

function hasSound(pcm) {
  // An odd stride visits both channels, and makes a silent block cheap.
  for (let index = 0; index < pcm.length; index += 7) if (pcm[index] !== 0) return true;
  return false;
}

/** Relays a running capture to the core's `listeners`, and manages the mute and the volume keys. Returns `stop`. */
export function startCaptureSession({ native, clock, mediaKeys, trimStore }, listeners) {
  const monitor = createCaptureMonitor({
    setMuted: (isMuted) => native.capture.setMediaMuted(isMuted),
    readMuted: () => native.capture.getMediaVolume().isMuted,
    onBlocked: listeners.onBlocked,
    // The original stays audible, so playing along would be an echo.
    onMuteUnsupported: () => trimStore.setState({ gain: 0, isMuteUnsupported: true }),
  });

  // The alarm volume is usually far above the media volume: start as loud as the music was.
  const { mediaDb, alarmDb } = native.capture.getMediaVolume();
  const trimDb = mediaDb >= alarmDb ? 0 : Math.max(MIN_TRIM_DB, mediaDb - alarmDb);
  trimStore.setState({ gain: convertDbToGain(trimDb), isMuteUnsupported: false });

  function handlePcm({ bytes, timeUs }) {
    const pcm = new Int16Array(bytes.buffer, bytes.byteOffset, bytes.byteLength / Int16Array.BYTES_PER_ELEMENT);
    const nowUs = clock.getTimeUs();
    if (hasSound(pcm)) monitor.handleSound(nowUs);
    const isTimestampValid = typeof timeUs === 'number' && Math.abs(nowUs - timeUs) < MAX_TIMESTAMP_AGE_US;
    listeners.onPcm({ pcm, timeUs: isTimestampValid ? timeUs : null });
  }

  function handleVolumeKey({ direction }) {
    if (direction > 0) trimStore.setState(({ gain }) => ({ gain: Math.min(1, gain * convertDbToGain(TRIM_STEP_DB)) }));
    listeners.onVolumeKey(direction);
  }

  function pollSystem() {
    const { isInCall, isPlayerActive } = native.output.getAudioActivity();
    const isSharedPlayerActive = isPlayerActive && !isInCall;
    monitor.handlePlayerState(isSharedPlayerActive, clock.getTimeUs());
    mediaKeys.setVolumeKeysHeld(isSharedPlayerActive && monitor.isMuted());
    monitor.enforceMute(clock.getTimeUs());
  }

  const stopPolling = clock.startTicks(POLL_INTERVAL_MS, pollSystem);
  const subscriptions = [
    native.capture.addListener('onPcm', handlePcm),
    native.capture.addListener('onVolumeKey', handleVolumeKey),
    native.capture.addListener('onMediaKey', ({ command }) => mediaKeys.sendCommand(command)),
    native.capture.addListener('onEnded', ({ reason }) => listeners.onEnded(reason)),
  ];

  return () => {
    stopPolling();
    subscriptions.forEach((subscription) => subscription.remove());
    mediaKeys.setVolumeKeysHeld(false);
  };
}
