import { createError } from '@roomchoir/core/model/errors.js';

import { reportError } from '../reportError.js';
import { startCaptureSession } from './captureSession.js';
import { getPermissionState } from './permissions.js';
import { waitUntil } from './timers.js';

/** A player that ignores the pause key must not leave the phone muted. */
const PAUSE_TIMEOUT_MS = 2000;

/** The capture port, on Android's playback capture. */
export function createCapturePort({ native, clock, Audio, mediaKeys, trimStore }) {
  if (!native.capture) return { unsupportedReason: 'speakerOnly' };
  if (!native.capture.isSupported()) return { unsupportedReason: 'osTooOld' };

  let stopSession = null;
  let stopCount = 0;
  let pendingRelease = Promise.resolve();

  async function pausePlayer() {
    const isPlayerIdle = () => !native.output.getAudioActivity().isPlayerActive;
    if (isPlayerIdle()) return;
    await mediaKeys.sendCommand('pause');
    await waitUntil(clock, isPlayerIdle, PAUSE_TIMEOUT_MS);
  }

  function releaseCapture(shouldPausePlayer) {
    const release = async () => {
      if (shouldPausePlayer) await pausePlayer().catch(reportError('pause the player'));
      native.capture.setMediaMuted(false);
      // Last, because the capture's foreground service is what keeps the process running until here.
      await native.capture.stop();
    };
    pendingRelease = pendingRelease.then(release).catch(reportError('release the capture'));
    return pendingRelease;
  }

  function stop({ shouldPausePlayer }) {
    stopCount += 1;
    if (!stopSession) return pendingRelease;
    stopSession();
    stopSession = null;
    return releaseCapture(shouldPausePlayer);
  }

  async function requestConsent() {
    const permission = getPermissionState(await Audio.requestRecordingPermissionsAsync());
    if (permission === 'blocked') throw createError('capturePermissionBlocked', 'RECORD_AUDIO is blocked.');
    return permission === 'granted' && native.capture.requestConsent().catch(throwUnavailable);
  }

  async function start(listeners) {
    const initialStopCount = stopCount;
    await pendingRelease;
    const hasConsent = await requestConsent();
    if (!hasConsent || stopCount !== initialStopCount) throw createError('captureRefused', 'Capture was not allowed.');

    const onEnded = (reason) => stop({ shouldPausePlayer: true }).then(() => listeners.onEnded(reason));
    stopSession = startCaptureSession({ native, clock, mediaKeys, trimStore }, { ...listeners, onEnded });
    try {
      await native.capture.start();
    } catch (error) {
      await stop({ shouldPausePlayer: false });
      throwUnavailable(error);
    }
  }

  // The previous process died while it was sharing.
  if (native.capture.getMediaVolume().isMutedByApp) releaseCapture(native.capture.getMediaVolume().isMuted);

  return { unsupportedReason: null, start, stop };
}

function throwUnavailable(error) {
  throw createError('captureUnavailable', error.message);
}
