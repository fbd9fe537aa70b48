import { spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';

import { listSinkInputs, listSinks } from './introspection.js';
import { INVALID_INDEX, libpulse } from './libpulse.js';
import { STREAM_NAME } from './stream.js';

export const CAPTURE_SINK_PREFIX = 'roomchoir_capture_';

const RESTORE_SCRIPT_PATH = fileURLToPath(new URL('restoreSound.js', import.meta.url));
// The lowest priority keeps PipeWire from choosing the sink as the default.
const SINK_OPTIONS =
  'rate=48000 format=float32le channels=2 norewinds=1 ' +
  'sink_properties="device.description=Roomchoir priority.session=0 monitor.channel-volumes=false"';

export const isCaptureSink = (sink) => sink.name.startsWith(CAPTURE_SINK_PREFIX);

const findSink = async (connection, sinkName) => (await listSinks(connection)).find(({ name }) => name === sinkName);

/** Removes the sink where it exists. The server then returns its players to the default sink. */
export async function removeCaptureSink(connection, sinkName) {
  const sink = await findSink(connection, sinkName);
  if (sink) await connection.runOperation(libpulse.pa_context_unload_module, [sink.ownerModule]);
}

/** Creates the silent sink whose monitor is shared. */
export async function createCaptureSink(connection, sinkName) {
  await connection.runOperation(libpulse.pa_context_load_module, [
    'module-null-sink',
    `sink_name=${sinkName} ${SINK_OPTIONS}`,
  ]);
  const sink = await findSink(connection, sinkName);
  if (!sink) throw connection.createError();
  return sink;
}

/**
 * Starts a shell that waits on a pipe from this process, and removes the sink if the pipe closes without a line, as it
 * does after a crash or SIGKILL. Returns a function that dismisses the shell.
 */
export function startCrashWatchdog(sinkName, onError) {
  const restoreCommand = [process.execPath, RESTORE_SCRIPT_PATH, sinkName];
  const shell = spawn('/bin/sh', ['-c', 'read line || exec "$@"', 'roomchoir-watchdog', ...restoreCommand], {
    detached: true,
    stdio: ['pipe', 'ignore', 'ignore'],
  });
  shell.on('error', onError).unref();
  shell.stdin.on('error', onError);
  return () => shell.stdin.end('\n');
}

/**
 * Moves the players of the sinks in `getSinkIndexes()` to `captureSink`, now and as they appear. Each is moved once,
 * so that the user can move a call back. Returns a function that stops moving them.
 */
export function divertPlayers({ connection, captureSink, getSinkIndexes, onError }) {
  const divertedIndexes = new Set();

  async function movePlayers() {
    for (const { index, name, client, sink } of await listSinkInputs(connection)) {
      // An input without a client belongs to a filter sink, and may carry our own playback.
      const isPlayer = client !== INVALID_INDEX && name !== STREAM_NAME;
      if (sink === captureSink.index) divertedIndexes.add(index);
      if (!isPlayer || divertedIndexes.has(index) || !getSinkIndexes().includes(sink)) continue;
      divertedIndexes.add(index);
      await connection.runOperation(libpulse.pa_context_move_sink_input_by_index, [index, captureSink.index]);
    }
  }

  const handleChange = () => movePlayers().catch((error) => connection.isConnected() && onError(error));
  connection.events.on('sinkInput', handleChange);
  handleChange();
  return () => connection.events.off('sinkInput', handleChange);
}
