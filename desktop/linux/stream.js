import { SAMPLE_RATE } from '@roomchoir/core/audio/format.js';

import { libpulse, SERVER_DEFAULT, STREAM_FLAG, STREAM_STATE } from './libpulse.js';
import { createPositionQuery } from './positionQuery.js';
import { createPipeWireTiming, createPulseAudioTiming } from './streamTiming.js';

export const STREAM_NAME = 'Roomchoir';

const FLAGS = STREAM_FLAG.adjustLatency | STREAM_FLAG.dontMove;
const DEFAULT_BUFFER = {
  maxlength: SERVER_DEFAULT,
  tlength: SERVER_DEFAULT,
  prebuf: SERVER_DEFAULT,
  minreq: SERVER_DEFAULT,
  fragsize: SERVER_DEFAULT,
};

/** Opens a 48 kHz stream on the sink or source `deviceName`; null is the server's default. */
export async function openStream(serverState, { isPlayback, deviceName, format, channelCount, frameBytes, buffer }) {
  const { connection, isPipeWire } = serverState;
  if (!connection?.isConnected()) throw new Error('The sound server is not connected');
  const sampleSpec = { format, rate: SAMPLE_RATE, channels: channelCount };
  const handle = libpulse.pa_stream_new(connection.context, STREAM_NAME, sampleSpec, null);
  if (!handle) throw connection.createError();
  const { flush, dispatch } = connection;
  const query = createPositionQuery({ handle, isPlayback, frameBytes, flush });
  let isClosed = false;

  const isReady = () => !isClosed && libpulse.pa_stream_get_state(handle) === STREAM_STATE.ready;

  function close() {
    if (isClosed) return;
    isClosed = true;
    query.close();
    if (libpulse.pa_stream_get_state(handle) === STREAM_STATE.ready) libpulse.pa_stream_disconnect(handle);
    libpulse.pa_stream_unref(handle);
    dispatch();
  }

  try {
    const bufferAttributes = { ...DEFAULT_BUFFER, ...buffer };
    if (isPlayback) libpulse.pa_stream_connect_playback(handle, deviceName, bufferAttributes, FLAGS, null, null);
    else libpulse.pa_stream_connect_record(handle, deviceName, bufferAttributes, FLAGS);
    await connection.waitUntil(() => libpulse.pa_stream_get_state(handle) !== STREAM_STATE.creating);
    if (!isReady()) throw connection.createError();
  } catch (error) {
    close();
    throw error;
  }

  const createTiming = isPipeWire ? createPipeWireTiming : createPulseAudioTiming;
  const timing = createTiming({ query, isReady, dispatch });
  return { handle, timing, flush, dispatch, isReady, close };
}
