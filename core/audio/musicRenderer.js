import { createFadingWriter } from './fadingWriter.js';
import { CHUNK_FRAMES, FRAME_US, PACKET_FRAMES, SAMPLE_RATE } from './format.js';
import { toPosition } from './jitterBuffer.js';
import { computeNextRate, limitRate } from './rateControl.js';
import { GUARD_FRAMES, resample } from './resampler.js';

/** Resampling needs 4 s to remove this much, so a larger error is removed by a crossfade. */
const MAX_SLEWED_ERROR_US = 2000;
/** Audio that is further ahead than this is not started yet, because a resend may still fill the gap before it. */
const START_HORIZON_FRAMES = 3 * PACKET_FRAMES;
/** A run shorter than this would be little more than its two fades. */
const MIN_RUN_FRAMES = 2 * PACKET_FRAMES;
/** One call renders at most 80 ms, which takes 3 ms in Hermes. */
const MAX_BLOCK_FRAMES = 8 * PACKET_FRAMES;

/**
 * Renders a feed's jitter buffer to output frames, as far ahead as its chunks allow.
 * `timing` maps output frames to source time, `shape(pcm)` filters in place, and `mixer` takes the result.
 */
export function createMusicRenderer({ sampleRate, timing, shape, mixer }) {
  const writer = createFadingWriter({ sampleRate, write: mixer.writeMusic });
  const { fadeFrames } = writer;
  const nominalStep = SAMPLE_RATE / sampleRate;
  const cutoff = Math.min(1, 1 / nominalStep);
  // `position` is the stream position of the writer's end frame, or null between runs.
  let position = null;
  let rate = 0;
  let driftRate = 0;
  let errorUs = 0;
  let isJumpRequested = false;
  // The jitter buffer's count of added chunks when the run last reached the end of its audio.
  let exhaustedCount = -1;

  function toCaptureTime(feed, frame) {
    const sourceTimeUs = timing.toSourceTime(frame);
    return sourceTimeUs - feed.timeline.getBufferUs(sourceTimeUs);
  }

  /** The rate that would keep the error constant: the drift of the three clocks, and the buffer's ramp. */
  function measureClockRate(feed, chunk, frame) {
    const sourceTimeUs = timing.toSourceTime(frame);
    driftRate = (timing.toSourceTime(frame + sampleRate) - sourceTimeUs) / chunk.frameUs / SAMPLE_RATE - 1;
    return driftRate - feed.timeline.getSlope(sourceTimeUs);
  }

  function renderBlock(feed, frameCount) {
    const step = nominalStep * (1 + rate);
    const startFrame = Math.floor(position) - GUARD_FRAMES;
    const input = feed.jitterBuffer.readFrames(startFrame, Math.ceil(position + frameCount * step) + GUARD_FRAMES);
    const output = writer.getBlock(frameCount);
    resample({ input, position: position - startFrame, step, cutoff, output });
    shape(output);
    position += frameCount * step;
    return output;
  }

  /** The first output frame from `frame` on that has `minRunFrames` of audio, as `{ frame, position, chunk }`. */
  function findRun(feed, frame, minRunFrames) {
    const { jitterBuffer } = feed;
    const captureTimeUs = toCaptureTime(feed, frame);
    for (let skippedFrames = 0; skippedFrames <= START_HORIZON_FRAMES; skippedFrames += CHUNK_FRAMES) {
      const chunk = jitterBuffer.findChunk(captureTimeUs + skippedFrames * FRAME_US);
      if (!chunk) return null;
      const framePosition = toPosition(chunk, captureTimeUs);
      const missingFrames = Math.max(0, jitterBuffer.getRunStart(chunk) + GUARD_FRAMES - framePosition);
      if (missingFrames > START_HORIZON_FRAMES) return null;
      const delayFrames = Math.ceil(missingFrames / nominalStep);
      const run = { frame: frame + delayFrames, position: framePosition + delayFrames * nominalStep, chunk };
      if (jitterBuffer.getRunEnd(chunk) - GUARD_FRAMES - run.position >= minRunFrames) return run;
    }
    return null;
  }

  function crossfadeTo(feed, tailPosition) {
    position = tailPosition;
    writer.crossfadeTail(renderBlock(feed, fadeFrames));
    errorUs = 0;
    isJumpRequested = false;
  }

  function startRun(feed) {
    const firstFrame = Math.max(timing.getFirstWritableFrame() + fadeFrames / 2, writer.getEndFrame());
    const run = findRun(feed, Math.ceil(firstFrame), MIN_RUN_FRAMES);
    if (!run) return;
    writer.startRun(run.frame);
    rate = limitRate(measureClockRate(feed, run.chunk, run.frame));
    crossfadeTo(feed, run.position);
  }

  /** Crossfades the tail to the position that is due. Returns false while that audio has not arrived. */
  function jumpToTarget(feed) {
    const run = findRun(feed, writer.getEndFrame(), CHUNK_FRAMES / 2);
    if (run?.frame !== writer.getEndFrame()) return false;
    const nextRate = limitRate(measureClockRate(feed, run.chunk, run.frame));
    const tailPosition = run.position - fadeFrames * nominalStep * (1 + nextRate);
    if (tailPosition < feed.jitterBuffer.getRunStart(run.chunk) + GUARD_FRAMES) return false;
    rate = nextRate;
    crossfadeTo(feed, tailPosition);
    return true;
  }

  /** A block stops at a step of the buffer, so that every room crossfades at the same stream position. */
  function countFramesUntilStep(feed, frame) {
    const stepTimeUs = feed.timeline.getNextStepTimeUs(timing.toSourceTime(frame));
    return stepTimeUs === null ? Infinity : Math.floor(timing.toFrame(stepTimeUs)) + 1 - frame;
  }

  /** The frames until the fade that ends the run can no longer be replaced. */
  const countSlackFrames = () => writer.getEndFrame() - fadeFrames - timing.getFirstWritableFrame();
  const isTailWritable = () => countSlackFrames() >= 0;

  function extendRun(feed) {
    const { jitterBuffer } = feed;
    const endFrame = writer.getEndFrame();
    const measuredErrorUs =
      (toPosition(jitterBuffer.getChunkAt(position), toCaptureTime(feed, endFrame)) - position) * FRAME_US;
    if (!isJumpRequested && Math.abs(measuredErrorUs) <= MAX_SLEWED_ERROR_US + timing.getNoiseUs())
      errorUs = measuredErrorUs;
    else if (!jumpToTarget(feed)) return;

    const chunk = jitterBuffer.getChunkAt(position);
    // The margin of 1/1000 covers any rate that `computeNextRate` may return.
    const availableFrames = (jitterBuffer.getRunEnd(chunk) - GUARD_FRAMES - position) / (nominalStep * 1.001);
    const frameCount = Math.min(Math.floor(availableFrames), countFramesUntilStep(feed, endFrame), MAX_BLOCK_FRAMES);
    if (availableFrames < GUARD_FRAMES || frameCount < 1) return;
    const clockRate = measureClockRate(feed, chunk, endFrame);
    rate = computeNextRate({ rate, clockRate, errorUs, durationUs: (frameCount * 1e6) / sampleRate });
    renderBlock(feed, frameCount);
    exhaustedCount = frameCount === Math.floor(availableFrames) ? jitterBuffer.getAddedCount() : -1;
    // The thread may have stalled while it rendered, and overwriting a fade that has begun would click.
    if (isTailWritable()) writer.appendBlock(frameCount);
    else position = null;
  }

  function render(feed) {
    if (position !== null && !isJumpRequested && feed.jitterBuffer.getAddedCount() === exhaustedCount) return;
    if (position !== null && !(isTailWritable() && feed.jitterBuffer.getChunkAt(position))) position = null;
    if (position === null) startRun(feed);
    if (position !== null) extendRun(feed);
  }

  /** Fades out as soon as the output allows, over what is already written. */
  function stopRun() {
    position = null;
    writer.truncateRun(timing.getFirstWritableFrame() + fadeFrames, mixer.readMusic);
  }

  function requestJump() {
    isJumpRequested = true;
  }

  return {
    render,
    stopRun,
    requestJump,
    countSlackFrames,
    getSustainedEndFrame: writer.getSustainedEndFrame,
    getErrorUs: () => (position === null ? 0 : Math.abs(errorUs)),
    getDriftRate: () => driftRate,
  };
}
