import { createPcmRing } from '@roomchoir/core';
import { CHANNEL_COUNT, FRAME_US, SAMPLE_RATE } from '@roomchoir/core/audio/format.js';

import { clock } from '../ports/clock.js';
import { libpulse, SAMPLE_FORMAT, SEEK_ABSOLUTE } from './libpulse.js';
import { openStream } from './stream.js';

const FRAME_BYTES = CHANNEL_COUNT * Float32Array.BYTES_PER_ELEMENT;
const FRAMES_PER_MS = SAMPLE_RATE / 1000;
/** The port accepts writes up to 4 s ahead. */
const CAPACITY_FRAMES = 4100 * FRAMES_PER_MS;
const BLOCK_FRAMES = 100 * FRAMES_PER_MS;
const DEVICE_LATENCY_MS = 10;
/** The server's requests for data are of no use here, and each one costs system calls. */
const REQUEST_INTERVAL_MS = 500;
/** The server runs the device at (tlength - 2 minreq) / 2. Without prebuffering, the stream never stops. */
const BUFFER = {
  minreq: REQUEST_INTERVAL_MS * FRAMES_PER_MS * FRAME_BYTES,
  tlength: 2 * (REQUEST_INTERVAL_MS + DEVICE_LATENCY_MS) * FRAMES_PER_MS * FRAME_BYTES,
  prebuf: 0,
};
/** Allows for a write's way to the server's audio thread on a loaded machine. */
const DELIVERY_MARGIN_US = 8000;
const LEAD_STEP_MS = 5;
/** At 10 to 20 readings a second, a peak in the latency is forgotten at 5 to 10 ms a second. */
const PEAK_DECAY_US = 500;
/** A stream that stands still this long, over this many readings, is on a suspended sink. Bluetooth starts in 2 s. */
const STANDSTILL_TIMEOUT_US = 3e6;
const STANDSTILL_READING_COUNT = 20;
/**
 * Exactly 125 µs. PulseAudio's timer-driven sinks truncate each chunk's duration to whole microseconds, so chunks of
 * other lengths make them run fast.
 */
const ALIGNMENT_FRAMES = 6;
/**
 * The server mixes each queued transfer in a pass of its own, and many short ones from several streams add up to
 * hundreds of ppm on those sinks. A transfer that starts on this grid replaces the short ones before it.
 */
const GRID_FRAMES = 50 * FRAMES_PER_MS;

const alignDown = (frame, gridFrames) => Math.floor(frame / gridFrames) * gridFrames;
const alignUp = (frame) => Math.ceil(frame / ALIGNMENT_FRAMES) * ALIGNMENT_FRAMES;

/**
 * Opens an output ring whose storage is the sound server's own queue, written at absolute positions. Audio that is
 * written therefore plays while this process is stalled. A local copy is sent again when the gain changes.
 */
export async function openOutputRing({ serverState, sinkName, onFailure }) {
  const stream = await openStream(serverState, {
    isPlayback: true,
    deviceName: sinkName,
    format: SAMPLE_FORMAT.float32le,
    channelCount: CHANNEL_COUNT,
    frameBytes: FRAME_BYTES,
    buffer: BUFFER,
  });
  const pcmRing = createPcmRing(CAPACITY_FRAMES);
  const block = new Float32Array(BLOCK_FRAMES * CHANNEL_COUNT);
  let peakLatencyUs = DEVICE_LATENCY_MS * 1000;
  let standstill = { frame: undefined, sinceUs: clock.getTimeUs(), readingCount: 0 };

  function detectStandstill(frame) {
    const nowUs = clock.getTimeUs();
    if (frame !== standstill.frame) standstill = { frame, sinceUs: nowUs, readingCount: 0 };
    standstill.readingCount += 1;
    return standstill.readingCount > STANDSTILL_READING_COUNT && nowUs - standstill.sinceUs > STANDSTILL_TIMEOUT_US;
  }

  /** Returns the frame that sounds `noticeUs` from now. */
  function getFrameAfter(noticeUs) {
    const reading = stream.timing.getReading();
    if (!reading) return 0;
    return Math.max(0, Math.ceil(reading.frame + (clock.getTimeUs() + noticeUs - reading.timeUs) / FRAME_US));
  }

  // PipeWire plays nothing past the end of the latest write, so every transfer runs to the end of the ring.
  // It is never deferred: a transfer that arrives late cuts into a fade, and clicks.
  function sendFrames(firstUnsentFrame) {
    if (!stream.isReady()) return;
    const endFrame = alignUp(pcmRing.getEndFrame());
    const gridFrame = alignDown(firstUnsentFrame, GRID_FRAMES);
    const isGridFrameWritable = gridFrame >= getFrameAfter(peakLatencyUs + DELIVERY_MARGIN_US);
    const startFrame = isGridFrameWritable
      ? gridFrame
      : alignDown(Math.max(firstUnsentFrame, getFrameAfter(0)), ALIGNMENT_FRAMES);
    for (let frame = startFrame; frame < endFrame; frame += BLOCK_FRAMES) {
      const pcm = block.subarray(0, Math.min(BLOCK_FRAMES, endFrame - frame) * CHANNEL_COUNT);
      pcmRing.read(frame, pcm);
      libpulse.pa_stream_write(stream.handle, pcm, pcm.byteLength, null, frame * FRAME_BYTES, SEEK_ABSOLUTE);
    }
    if (endFrame - startFrame <= BLOCK_FRAMES) stream.flush();
    else stream.dispatch();
  }

  return {
    sampleRate: SAMPLE_RATE,

    write(frame, pcm) {
      const firstUnsentFrame = Math.min(frame, pcmRing.getEndFrame());
      pcmRing.write(frame, pcm);
      sendFrames(firstUnsentFrame);
    },

    setGain(gain, rampMs) {
      // A ramp whose start arrives late is a step, so it gets twice the margin of other writes.
      const startFrame = alignUp(getFrameAfter(peakLatencyUs + 2 * DELIVERY_MARGIN_US));
      pcmRing.rampGain(gain, startFrame, Math.round(rampMs * FRAMES_PER_MS));
      sendFrames(startFrame);
    },

    readTimestamp() {
      const reading = stream.timing.update();
      if (!stream.isReady() || detectStandstill(reading?.frame)) process.nextTick(onFailure);
      if (reading) peakLatencyUs = Math.max(peakLatencyUs - PEAK_DECAY_US, reading.latencyUs);
      return reading;
    },

    getLeadMs: () => Math.ceil((peakLatencyUs + DELIVERY_MARGIN_US) / 1000 / LEAD_STEP_MS) * LEAD_STEP_MS,
    close: stream.close,
  };
}
