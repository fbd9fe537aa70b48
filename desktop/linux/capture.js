import { CHANNEL_COUNT } from '@roomchoir/core/audio/format.js';
import { createError } from '@roomchoir/core/model/errors.js';

import { createCaptureSink, divertPlayers, removeCaptureSink, startCrashWatchdog } from './captureSink.js';
import { SAMPLE_FORMAT } from './libpulse.js';
import { startRecorder } from './recorder.js';

/**
 * Captures system audio by moving the players to a silent sink and recording its monitor. The default sink is left as
 * it is: a sink's volume applies before its monitor, so the volume keys would otherwise reach every room.
 */
export function createCapturePort({ soundServer, sinkName, output, media, onError }) {
  let listeners = null;
  let dismissWatchdog = null;
  let stopDiversion = null;
  let lastTask = Promise.resolve();

  /** Runs `task` after the earlier ones, whose failures have gone to their own callers. */
  function runExclusively(task) {
    lastTask = lastTask.then(task, task);
    return lastTask;
  }

  function getSinkIndexes() {
    const { sinks, defaultSinkName } = soundServer.getState();
    return [sinks.find(({ name }) => name === defaultSinkName)?.index, output.getCurrentSink()?.index];
  }

  async function startDiversion() {
    stopDiversion?.();
    const serverState = soundServer.getState();
    const { connection } = serverState;
    if (!connection) throw new Error('The sound server is not connected');
    await removeCaptureSink(connection, sinkName);
    const captureSink = await createCaptureSink(connection, sinkName);
    const stopRecorder = await startRecorder({
      serverState,
      sourceName: `${sinkName}.monitor`,
      format: SAMPLE_FORMAT.s16le,
      SampleArray: Int16Array,
      channelCount: CHANNEL_COUNT,
      onBlock: (pcm, timeUs) => listeners.onPcm({ pcm, timeUs }),
      onFailure: resumeDiversion,
    });
    const stopMoving = divertPlayers({ connection, captureSink, getSinkIndexes, onError });
    stopDiversion = () => {
      stopDiversion = null;
      stopMoving();
      stopRecorder();
    };
  }

  async function stopCapture(shouldPausePlayer) {
    if (!listeners) return;
    stopDiversion?.();
    listeners = null;
    if (shouldPausePlayer) await media?.sendCommand('pause');
    const { connection } = soundServer.getState();
    if (connection?.isConnected()) await removeCaptureSink(connection, sinkName);
    dismissWatchdog();
  }

  async function startCapture(newListeners) {
    listeners = newListeners;
    dismissWatchdog = startCrashWatchdog(sinkName, onError);
    try {
      await startDiversion();
    } catch (error) {
      await stopCapture(false);
      throw createError('captureUnavailable', error.message);
    }
  }

  /** Sharing outlasts a restart of the server, and ends only when a running server refuses the capture. */
  function resumeDiversion() {
    const isConnected = () => soundServer.getState().connection?.isConnected();
    runExclusively(async () => {
      if (!listeners || !isConnected()) return;
      const { onEnded } = listeners;
      try {
        await startDiversion();
      } catch (error) {
        if (!isConnected()) return;
        onError(error);
        await stopCapture(true);
        onEnded('failed');
      }
    }).catch(onError);
  }

  soundServer.subscribe((state, previousState) => {
    if (state.connection && state.connection !== previousState.connection) resumeDiversion();
  });

  return {
    unsupportedReason: null,
    start: (newListeners) => runExclusively(() => startCapture(newListeners)),
    stop: ({ shouldPausePlayer }) => runExclusively(() => stopCapture(shouldPausePlayer)).catch(onError),
  };
}
