import { CHANNEL_COUNT } from '@roomchoir/core/audio/format.js';

import { getFrameTimeUs } from '../../audio/audioContext.js';
import { startRecorder } from '../../audio/recorder.js';
import { getVolumeDb, isMediaMuted } from '../../house/room.js';
import { createEventModule } from '../eventModule.js';

const INT16_MAX = 32767;

function convertToInt16(pcm) {
  const samples = new Int16Array(pcm.length);
  for (let index = 0; index < pcm.length; index += 1) {
    samples[index] = Math.round(Math.max(-1, Math.min(1, pcm[index])) * INT16_MAX);
  }
  return samples;
}

/** Records the phone's music player before the media volume, as Android's playback capture does. */
export function createCaptureModule(hardware) {
  const { context, store, events, player } = hardware;
  const { addListener, emit } = createEventModule();
  let stopRecorder = null;
  let hasStartedPlayer = false;

  function emitBlock({ frame, pcm }) {
    const samples = store.getState().isCaptureBlocked ? new Int16Array(pcm.length) : convertToInt16(pcm);
    const pageTimeUs = getFrameTimeUs(context, frame);
    const timeUs = pageTimeUs === null ? null : hardware.toDeviceTimeUs(pageTimeUs);
    emit('onPcm', { bytes: new Uint8Array(samples.buffer), timeUs });
  }

  async function start() {
    await context.resume();
    stopRecorder ??= startRecorder(player.output, CHANNEL_COUNT, emitBlock);
    store.setState({ isCapturing: true });
    // There is no music app to switch to, so a silent player plays for as long as it is shared.
    hasStartedPlayer = !store.getState().isMusicPlaying;
    player.play();
  }

  async function stop() {
    stopRecorder?.();
    stopRecorder = null;
    store.setState({ isCapturing: false });
    if (hasStartedPlayer) player.pause();
    hasStartedPlayer = false;
  }

  events.on('volumeKey', (direction) => emit('onVolumeKey', { direction }));
  events.on('captureRevoked', async () => {
    await stop();
    emit('onEnded', { reason: 'revoked' });
  });

  function getMediaVolume() {
    const state = store.getState();
    const mediaDb = getVolumeDb(state.volumeStep);
    return { isMuted: isMediaMuted(state), isMutedByApp: state.isMutedByApp, mediaDb, alarmDb: 0 };
  }

  return {
    addListener,
    isSupported: () => true,
    getMediaVolume,
    setMediaMuted: (isMuted) => store.setState({ isMutedByApp: isMuted }),
    setVolumeKeysHeld: (isHeld) => store.setState({ areVolumeKeysHeld: isHeld }),
    sendMediaKey: (command) => player[command](),
    requestConsent: () => hardware.system.showPrompt('capture'),
    start,
    stop,
  };
}
