import koffi from 'koffi';

import { clock } from '../ports/clock.js';
import { libpulse, OPERATION_STATE, TimingInfo } from './libpulse.js';

/** Reading both clocks takes under 1 µs. A longer bracket was interrupted, and is read again. */
const MAX_BRACKET_US = 2;
const MAX_BRACKET_ATTEMPTS = 5;

const OFFSETS = Object.fromEntries(Object.values(TimingInfo.members).map(({ name, offset }) => [name, offset]));
const timeval = new BigInt64Array(2);

/** Converts a recent wall-clock time to the monotonic clock. The two drift apart, so each call compares them anew. */
function convertWallTime(wallTimeUs) {
  for (let attempt = 1; ; attempt += 1) {
    const beforeUs = clock.getTimeUs();
    libpulse.pa_gettimeofday(timeval);
    const afterUs = clock.getTimeUs();
    if (afterUs - beforeUs <= MAX_BRACKET_US || attempt === MAX_BRACKET_ATTEMPTS) {
      const ageUs = Number(timeval[0]) * 1e6 + Number(timeval[1]) - wallTimeUs;
      return (beforeUs + afterUs) / 2 - ageUs;
    }
  }
}

/**
 * Asks the server for a stream's position, one request at a time. A reply is
 * `{ frame, replyTimeUs, latencyUs, configuredLatencyUs }`: at `replyTimeUs` the server was at `frame`, which the
 * device plays `latencyUs` later. A recording's latency is negative.
 */
export function createPositionQuery({ handle, isPlayback, frameBytes, flush }) {
  let operation = null;
  let requestTimeUs = 0;
  let info = null;

  const readInt64 = (offset) => info.getInt32(offset + 4, true) * 2 ** 32 + info.getUint32(offset, true);
  const hasState = (state) => operation !== null && libpulse.pa_operation_get_state(operation) === state;

  function releaseOperation() {
    if (operation) libpulse.pa_operation_unref(operation);
    operation = null;
  }

  function sendRequest() {
    releaseOperation();
    requestTimeUs = clock.getTimeUs();
    operation = libpulse.pa_stream_update_timing_info(handle, null, null);
    flush();
  }

  /** Returns the reply to the last request, or null when there is no usable one. */
  function readReply() {
    if (!hasState(OPERATION_STATE.done)) return null;
    // The struct is part of the stream, so one view of it serves every reply.
    if (!info) {
      const pointer = libpulse.pa_stream_get_timing_info(handle);
      if (!pointer) return null;
      info = new DataView(koffi.view(pointer, koffi.sizeof(TimingInfo)));
    }
    const replyTimeUs = convertWallTime(readInt64(OFFSETS.seconds) * 1e6 + readInt64(OFFSETS.microseconds));
    const hasWallClockStepped = replyTimeUs < requestTimeUs || replyTimeUs > clock.getTimeUs();
    if (hasWallClockStepped) return null;
    return {
      frame: Math.floor(readInt64(isPlayback ? OFFSETS.readIndex : OFFSETS.writeIndex) / frameBytes),
      replyTimeUs,
      latencyUs: readInt64(OFFSETS.sinkUs) - readInt64(OFFSETS.sourceUs),
      configuredLatencyUs: readInt64(OFFSETS.configuredSinkUs),
    };
  }

  return { sendRequest, readReply, isPending: () => hasState(OPERATION_STATE.running), close: releaseOperation };
}
