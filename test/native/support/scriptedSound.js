import { PACKET_FRAMES } from '@roomchoir/core/audio/format.js';

import { STEP_MS } from './virtualTime.js';

const TRACK_BUFFER_MS = 40;

/** `state` is the phone's surroundings, which a test reads and changes. */
export function createScriptedOutput({ time, state, addListener }) {
  let lastRingId = 0;

  function readRingPosition(ringId) {
    const ring = state.rings.get(ringId);
    if (!ring) return null;
    const headFrame = state.isOutputStalled ? 0 : ((time.getTimeUs() - ring.startTimeUs) * state.sampleRate) / 1e6;
    return {
      deviceId: state.routedDeviceId ?? ring.deviceId,
      renderedFrame: headFrame + (TRACK_BUFFER_MS * state.sampleRate) / 1000,
      headFrame,
      headTimeUs: time.getTimeUs(),
      presentedFrame: state.hasTimestamps ? headFrame : null,
      presentedTimeUs: state.hasTimestamps ? time.getTimeUs() + state.latencyMs * 1000 : null,
    };
  }

  const updateRing = (ringId, changes) => Object.assign(state.rings.get(ringId) ?? {}, changes);
  const hasMediaRing = () => [...state.rings.values()].some(({ stream }) => stream === 'media');

  return {
    addListener,
    readRingPosition,
    getDevices: () => state.devices,
    getAudioActivity: () => ({ isInCall: state.isInCall, isPlayerActive: state.isPlayerActive || hasMediaRing() }),
    writeRing: (ringId, frame, pcm) => pcm.some((sample) => sample !== 0) && updateRing(ringId, { hasSound: true }),
    setRingGain: (ringId, gain) => updateRing(ringId, { gain }),
    closeRing: (ringId) => state.rings.delete(ringId),
    async requestFocus() {
      state.hasFocus = !state.isInCall;
      if (state.hasFocus && !state.doesPlayerIgnoreFocus) state.isPlayerActive = false;
      return state.hasFocus;
    },
    abandonFocus: async () => (state.hasFocus = false),
    async openRing(stream, deviceId) {
      lastRingId += 1;
      state.rings.set(lastRingId, { stream, deviceId, gain: 0, hasSound: false, startTimeUs: time.getTimeUs() });
      return { ringId: lastRingId, sampleRate: state.sampleRate };
    },
  };
}

export function createScriptedCapture({ time, state, addListener, emit }) {
  const tone = Int16Array.from({ length: 2 * PACKET_FRAMES }, (_, index) => 8000 * Math.sin((Math.PI * index) / 48));

  time.addStepListener(() => {
    if (state.isPlayerActive && !state.isMuted) state.originalAudibleMs += STEP_MS;
    if (!state.isCapturing) return;
    const hasSound =
      state.isPlayerActive && !state.isCaptureBlocked && !(state.isMuted && state.doesMuteSilenceCapture);
    const bytes = hasSound ? new Uint8Array(tone.buffer) : new Uint8Array(tone.byteLength);
    emit('onPcm', { bytes, timeUs: state.hasTimestamps ? time.getTimeUs() - STEP_MS * 1000 : null });
  });

  return {
    addListener,
    isSupported: () => state.isCaptureSupported,
    getMediaVolume: () => ({
      isMuted: state.isMuted,
      isMutedByApp: state.isMutedByApp,
      mediaDb: state.mediaDb,
      alarmDb: 0,
    }),
    setMediaMuted(isMuted) {
      if (state.isVolumeRestricted) return;
      Object.assign(state, { isMuted: isMuted && !state.doesIgnoreMute, isMutedByApp: isMuted });
    },
    setVolumeKeysHeld: (isHeld) => (state.areVolumeKeysHeld = isHeld),
    sendMediaKey(command) {
      // As on Android, the session that holds the volume keys would get the key.
      if (state.areVolumeKeysHeld || state.doesPlayerIgnoreKeys) return;
      state.mediaKeys.push(command);
      state.isPlayerActive = command !== 'pause';
    },
    requestConsent: async () => state.isCaptureAllowed,
    async start() {
      if (state.captureError) throw state.captureError;
      state.isCapturing = true;
    },
    stop: async () => (state.isCapturing = false),
  };
}
