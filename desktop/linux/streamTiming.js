import { setImmediate as yieldToEventLoop, setTimeout as sleep } from 'node:timers/promises';

import { FRAME_US } from '@roomchoir/core/audio/format.js';

import { clock } from '../ports/clock.js';

// Both kinds of timing give readings `{ frame, timeUs, latencyUs }`: the frame sounds, or was recorded, at `timeUs`,
// and the server takes a frame to play up to `latencyUs` before it sounds. `update()` is called regularly, and returns
// the newest reading or null; `getReading()` returns it without any request.

/** PulseAudio works out the device's latency at the moment of each request, so every reply is a reading. */
export function createPulseAudioTiming({ query, isReady, dispatch }) {
  let reading = null;

  function update() {
    if (query.isPending()) dispatch();
    if (query.isPending() || !isReady()) return reading;
    const reply = query.readReply();
    // At frame 0 the device has not started the stream, and the position says nothing about when it will.
    if (reply?.frame > 0) {
      const { frame, replyTimeUs, latencyUs, configuredLatencyUs } = reply;
      reading = { frame, timeUs: replyTimeUs + latencyUs, latencyUs: Math.max(latencyUs, configuredLatencyUs) };
    }
    query.sendRequest();
    return reading;
  }

  return { update, getReading: () => reading };
}

/** A probe costs about 1 ms of CPU time. The first ones come quickly, so that the output clock locks. */
const PROBE_INTERVAL_US = 200_000;
const INITIAL_PROBE_INTERVAL_US = 25_000;
const INITIAL_PROBE_COUNT = 40;
/** Node's timers fire up to 1 ms late. */
const PROBE_HEAD_START_US = 1000;
/** Longer than PipeWire's longest default cycle, 2,048 frames. */
const PROBE_TIMEOUT_US = 50_000;
/** Two replies further apart than this were interrupted, and do not locate the cycle between them. */
const MAX_REPLY_GAP_US = 1000;

/**
 * PipeWire replies with its position at the last graph cycle, which is up to one cycle old. A probe therefore asks
 * repeatedly around the time of a cycle, and takes the moment at which the position moves.
 */
export function createPipeWireTiming({ query, isReady, dispatch }) {
  let reading = null;

  async function fetchReply() {
    if (!isReady()) return null;
    query.sendRequest();
    while (query.isPending() && isReady()) {
      await yieldToEventLoop();
      dispatch();
    }
    return query.readReply();
  }

  async function probeCycle() {
    const deadlineUs = clock.getTimeUs() + PROBE_TIMEOUT_US;
    let previous = await fetchReply();
    while (previous && clock.getTimeUs() < deadlineUs) {
      const reply = await fetchReply();
      if (reply?.frame > previous.frame && reply.replyTimeUs - previous.replyTimeUs <= MAX_REPLY_GAP_US) {
        const startUs = (previous.replyTimeUs + reply.replyTimeUs) / 2;
        return { reply, startUs, durationUs: (reply.frame - previous.frame) * FRAME_US };
      }
      previous = reply;
    }
    return null;
  }

  async function runProbes() {
    for (let probeCount = 0; isReady(); probeCount += 1) {
      const cycle = await probeCycle();
      let delayUs = probeCount < INITIAL_PROBE_COUNT ? INITIAL_PROBE_INTERVAL_US : PROBE_INTERVAL_US;
      if (cycle) {
        const { reply, startUs, durationUs } = cycle;
        // The latency is that of the cycle's first frame, and the position is the cycle's end.
        const latencyUs = reply.latencyUs + durationUs;
        reading = { frame: reply.frame, timeUs: startUs + latencyUs, latencyUs };
        const nextCycleUs = startUs + Math.ceil(delayUs / durationUs) * durationUs;
        delayUs = nextCycleUs - PROBE_HEAD_START_US - clock.getTimeUs();
      }
      await sleep(Math.max(1, delayUs / 1000));
    }
  }

  runProbes();
  return { update: () => reading, getReading: () => reading };
}
