import { FRAME_US, PACKET_FRAMES } from '@roomchoir/core/audio/format.js';
import { getMedian } from '@roomchoir/core/clock/statistics.js';
import koffi from 'koffi';

import { libpulse } from './libpulse.js';
import { openStream } from './stream.js';

const POLL_INTERVAL_MS = 5;
const POLLS_PER_READING = 10;
/** A single reading can be off by milliseconds. Over this few, the device's drift stays under 50 µs. */
const MEDIAN_READING_COUNT = 5;

const dataPointer = new BigUint64Array(1);
const dataByteCount = new BigUint64Array(1);

/**
 * Records from `sourceName` and calls `onBlock(samples, timeUs)` with a new `SampleArray` and its first frame's time.
 * Calls `onFailure()` when the source or the server has gone. Resolves to a function that stops the recording.
 */
export async function startRecorder({
  serverState,
  sourceName,
  format,
  SampleArray,
  channelCount,
  onBlock,
  onFailure,
}) {
  const frameBytes = channelCount * SampleArray.BYTES_PER_ELEMENT;
  const stream = await openStream(serverState, {
    isPlayback: false,
    deviceName: sourceName,
    format,
    channelCount,
    frameBytes,
    buffer: { fragsize: PACKET_FRAMES * frameBytes },
  });
  const readings = [];
  let firstFrameTimeUs = null;
  let pollCount = 0;
  let frame = 0;

  function updateFirstFrameTime() {
    const reading = stream.timing.update();
    if (!reading || readings.includes(reading)) return;
    readings.push(reading);
    if (readings.length > MEDIAN_READING_COUNT) readings.shift();
    firstFrameTimeUs = getMedian(readings.map(({ frame: readingFrame, timeUs }) => timeUs - readingFrame * FRAME_US));
  }

  /** Returns the next block, or null when there is none. A block with no data is a gap, which is returned as zeros. */
  function readBlock() {
    if (!stream.isReady()) return null;
    libpulse.pa_stream_peek(stream.handle, dataPointer, dataByteCount);
    const byteCount = Number(dataByteCount[0]);
    if (byteCount === 0) return null;
    const samples = new SampleArray(byteCount / SampleArray.BYTES_PER_ELEMENT);
    if (dataPointer[0]) samples.set(new SampleArray(koffi.view(dataPointer[0], byteCount)));
    libpulse.pa_stream_drop(stream.handle);
    return samples;
  }

  function stop() {
    clearInterval(timer);
    stream.close();
  }

  const timer = setInterval(() => {
    stream.dispatch();
    if (!stream.isReady()) {
      stop();
      onFailure();
      return;
    }
    pollCount += 1;
    if (readings.length < MEDIAN_READING_COUNT || pollCount % POLLS_PER_READING === 0) updateFirstFrameTime();
    for (let samples = readBlock(); samples; samples = readBlock()) {
      if (readings.length === MEDIAN_READING_COUNT) onBlock(samples, firstFrameTimeUs + frame * FRAME_US);
      frame += samples.length / channelCount;
    }
  }, POLL_INTERVAL_MS);

  return stop;
}
