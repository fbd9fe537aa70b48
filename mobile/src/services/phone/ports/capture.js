import { createError } from '@roomchoir/core/model/errors.js';

import { reportError } from '../reportError.js';
import { startCaptureSession } from './captureSession.js';
import { getPermissionState } from './permissions.js';
import { sleep, waitUntil } from './timers.js';

/**
 * A player that ignores both the focus and the pause key must not leave the phone muted. From Android 12 a player learns
 * of its focus loss only after a fade-out of about 2 s.
 */
const PAUSE_TIMEOUT_MS = 4000;
/** Time for a player to act on a change of the focus. */
const FOCUS_SETTLE_MS = 300;
/** Bounds the mute where an app never leaves the call mode. */
const CALL_TIMEOUT_MS = 3_600_000;
const CALL_POLL_INTERVAL_MS = 250;

/** The capture port, on Android's playback capture. */
export function createCapturePort({ native, clock, Audio, output, mediaKeys, trimStore }) {
  if (!native.capture) return { unsupportedReason: 'speakerOnly' };
  if (!native.capture.isSupported()) return { unsupportedReason: 'osTooOld' };

  let stopSession = null;
  let stopCount = 0;
  let userStopCount = 0;
  let pendingRelease = Promise.resolve();

  const isPlayerIdle = () => !native.output.getAudioActivity().isPlayerActive;
  const isInCall = () => native.output.getAudioActivity().isInCall;

  async function pausePlayer(isCancelled) {
    // A player that a call has paused resumes after it, and the focus belongs to the call until then.
    const canProceed = () => !isInCall() || !isPlayerIdle() || isCancelled();
    if (!canProceed()) await waitUntil(clock, canProceed, CALL_TIMEOUT_MS, CALL_POLL_INTERVAL_MS);
    if (isCancelled()) return;
    if (!isInCall()) await output.interruptPlayers();
    await sleep(clock, FOCUS_SETTLE_MS);
    if (isPlayerIdle()) return;
    await mediaKeys.sendCommand('pause');
    await waitUntil(clock, isPlayerIdle, PAUSE_TIMEOUT_MS);
  }

  function releaseCapture(shouldPausePlayer) {
    const initialUserStopCount = userStopCount;
    const isCancelled = () => userStopCount !== initialUserStopCount;
    const release = async () => {
      if (shouldPausePlayer) await pausePlayer(isCancelled).catch(reportError('pause the player'));
      native.capture.setMediaMuted(false);
      // Last, because the capture's foreground service is what keeps the process running until here.
      await native.capture.stop();
    };
    pendingRelease = pendingRelease.then(release).catch(reportError('release the capture'));
    return pendingRelease;
  }

  function stop({ shouldPausePlayer }) {
    stopCount += 1;
    if (!shouldPausePlayer) userStopCount += 1;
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

  /** Lifts a mute that the system did not let the app lift from the background. */
  async function restoreVolume() {
    await pendingRelease;
    if (!stopSession && native.capture.getMediaVolume().isMutedByApp) native.capture.setMediaMuted(false);
  }

  // The previous process died while it was sharing.
  if (native.capture.getMediaVolume().isMutedByApp) releaseCapture(native.capture.getMediaVolume().isMuted);

  return { unsupportedReason: null, start, stop, restoreVolume };
}

function throwUnavailable(error) {
  throw createError('captureUnavailable', error.message);
}
