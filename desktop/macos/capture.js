import { CHANNEL_COUNT } from '@roomchoir/core/audio/format.js';
import { createError } from '@roomchoir/core/model/errors.js';

import { createCaptureConverter } from './captureFormat.js';

const POLL_INTERVAL_MS = 500;
/** Longer than the silence at the start of a track. */
const BLOCKED_AFTER_MS = 5000;
const PERMISSION_HINT =
  'macOS gives Roomchoir only silence. Allow it, or the terminal that started it, in System Settings > Privacy & ' +
  'Security > Screen & System Audio Recording, and share again.';

/**
 * The capture port, on a Core Audio process tap. A refused permission is indistinguishable from silence, so the
 * original is muted only once sound has arrived, and until then silence from an active player is reported as blocked.
 */
export function createCapturePort({ helper, clock, output, printLine, onError }) {
  let session = null;

  async function startTap({ hasHeardSound }) {
    await helper.synchronizeClock();
    if (session) await helper.request('startCapture', { deviceId: output.getDeviceId(), isMuted: hasHeardSound });
  }

  function endSession() {
    session?.stopPolling();
    session = null;
    helper.notify('stopCapture');
  }

  /** Runs `operation` for the current session, and ends that session if it rejects. */
  function runForSession(operation) {
    const currentSession = session;
    if (!currentSession?.isRunning) return;
    operation(currentSession).catch((error) => {
      if (session !== currentSession) return;
      onError(error);
      endSession();
      currentSession.listeners.onEnded('failed');
    });
  }

  function setBlocked(isBlocked) {
    if (isBlocked === session.isBlocked) return;
    session.isBlocked = isBlocked;
    if (isBlocked) printLine(PERMISSION_HINT);
    session.listeners.onBlocked(isBlocked);
  }

  async function checkPermission(polledSession) {
    const { isPlayerActive } = await helper.request('getAudioActivity');
    if (session !== polledSession || session.hasHeardSound) return;
    session.silentPlayMs = isPlayerActive ? session.silentPlayMs + POLL_INTERVAL_MS : 0;
    setBlocked(session.silentPlayMs >= BLOCKED_AFTER_MS);
  }

  /** Only a reply reveals that the Mac has slept, and a source with no open ring would request nothing. */
  const pollHelper = (polledSession) =>
    polledSession.hasHeardSound ? helper.request('ping') : checkPermission(polledSession);

  function handlePcm({ channelCount, sampleRate, timeUs }, samples) {
    if (!session?.isRunning || channelCount !== CHANNEL_COUNT) return;
    if (!session.hasHeardSound && samples.some((sample) => sample !== 0)) {
      session.hasHeardSound = true;
      setBlocked(false);
      runForSession(() => helper.request('muteOriginal'));
    }
    session.listeners.onPcm(session.convertBlock({ samples, sampleRate, timeUs: helper.toLocalTimeUs(timeUs) }));
  }

  async function start(listeners) {
    const newSession = {
      listeners,
      convertBlock: createCaptureConverter(),
      stopPolling: clock.startTicks(POLL_INTERVAL_MS, () => runForSession(pollHelper)),
      isRunning: false,
      hasHeardSound: false,
      isBlocked: false,
      silentPlayMs: 0,
    };
    session = newSession;
    try {
      await startTap(newSession);
      newSession.isRunning = true;
    } catch (error) {
      endSession();
      // After a permission prompt has timed out, every Core Audio call of that process fails.
      await helper.restart().catch(onError);
      throw createError('captureUnavailable', error.message);
    }
  }

  helper.events.on('capturePcm', handlePcm);
  helper.events.on('exit', (error) => runForSession(() => Promise.reject(error)));
  // A tap can stay silent after the device that clocked it has changed or slept.
  helper.events.on('captureFormatChanged', () => runForSession(startTap));
  helper.events.on('wake', () => runForSession(startTap));
  output.subscribe(({ route }, previousState) => route !== previousState.route && runForSession(startTap));

  return { unsupportedReason: null, start, stop: async () => endSession() };
}
