import { getMedian } from '../clock/statistics.js';

function joinBlocks(blocks) {
  const { sampleRate } = blocks[0];
  const sampleUs = 1e6 / sampleRate;
  const samples = new Float32Array(blocks.reduce((total, block) => total + block.samples.length, 0));
  const timestamps = [];
  let nextIndex = 0;
  for (const block of blocks) {
    samples.set(block.samples, nextIndex);
    timestamps.push({ startIndex: nextIndex, endIndex: nextIndex + block.samples.length, timeUs: block.timeUs });
    nextIndex += block.samples.length;
  }

  /**
   * The time of the sample at `index`, as the median of what the blocks in the next `spanUs` say. That removes
   * timestamp jitter, and is not shifted by samples that the microphone dropped outside the span.
   */
  function estimateTimeUs(index, spanUs) {
    const inSpan = timestamps.filter(
      ({ startIndex, endIndex }) => endIndex > index && startIndex < index + spanUs / sampleUs,
    );
    return getMedian(inSpan.map(({ startIndex, timeUs }) => timeUs + (index - startIndex) * sampleUs));
  }

  return { samples, sampleRate, estimateTimeUs };
}

/** Holds the microphone's blocks in memory until they have been analysed. */
export function createRecording() {
  let blocks = [];

  function append({ samples, sampleRate, timeUs }) {
    if (blocks.length > 0 && blocks[0].sampleRate !== sampleRate) blocks = [];
    blocks.push({
      samples: samples.slice(),
      sampleRate,
      timeUs,
      endTimeUs: timeUs + (samples.length * 1e6) / sampleRate,
    });
  }

  const getEndTimeUs = () => blocks[blocks.length - 1]?.endTimeUs ?? -Infinity;

  /** Joins the blocks that overlap the interval, or returns `null` when none does. Discards all earlier blocks. */
  function takeSegment(startTimeUs, endTimeUs) {
    blocks = blocks.filter((block) => block.endTimeUs > startTimeUs);
    const overlappingBlocks = blocks.filter((block) => block.timeUs < endTimeUs);
    return overlappingBlocks.length > 0 ? joinBlocks(overlappingBlocks) : null;
  }

  return { append, getEndTimeUs, takeSegment, hasSamples: () => blocks.length > 0 };
}
