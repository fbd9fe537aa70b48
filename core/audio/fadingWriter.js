import { CHANNEL_COUNT, FADE_US } from './format.js';

/** Runs shorter than a syllable are heard as stutter, not as playback. */
const SUSTAINED_RUN_US = 200_000;

/**
 * Writes a run of audio so that it always ends in a fade, which the next write overwrites. If no write follows, the
 * fade is what is heard. The last `fadeFrames` frames, the tail, are kept unfaded for that next write.
 */
export function createFadingWriter({ sampleRate, write }) {
  const fadeFrames = Math.round((FADE_US * sampleRate) / 1e6);
  const tailLength = fadeFrames * CHANNEL_COUNT;
  const tail = new Float32Array(tailLength);
  let block = new Float32Array(0);
  let startFrame = 0;
  let endFrame = 0;
  let previousSustainedEndFrame = 0;

  /** The end of the newest run that is more than a fragment, or 0. */
  const getSustainedEndFrame = () =>
    endFrame - startFrame >= (SUSTAINED_RUN_US * sampleRate) / 1e6 ? endFrame : previousSustainedEndFrame;

  /** Fades the `fadeFrames` frames of `pcm` from `startIndex` on. */
  function applyFadeOut(pcm, startIndex) {
    const gainStep = 1 / fadeFrames;
    const endIndex = startIndex + tailLength;
    for (let index = +startIndex, gain = 1; index < endIndex; index += 2) {
      gain -= gainStep;
      pcm[index] *= gain;
      pcm[index + 1] *= gain;
    }
  }

  /** Starts a run at `frame` with a silent tail, so that a crossfade is its fade-in. */
  function startRun(frame) {
    previousSustainedEndFrame = getSustainedEndFrame();
    tail.fill(0);
    startFrame = frame;
    endFrame = frame + fadeFrames;
  }

  /** Crossfades the tail into `pcm`, which covers the same frames. Easing hides the tone filter's start-up transient. */
  function crossfadeTail(pcm) {
    for (let index = 0; index < tailLength; index += 1) {
      const weight = (1 - Math.cos((Math.PI * ((index >> 1) + 1)) / fadeFrames)) / 2;
      tail[index] += (pcm[index] - tail[index]) * weight;
    }
  }

  /** Returns an array of `frameCount` frames to fill, for `crossfadeTail` or `appendBlock`. */
  function getBlock(frameCount) {
    const length = tailLength + frameCount * CHANNEL_COUNT;
    if (block.length < length) block = new Float32Array(length);
    return block.subarray(tailLength, length);
  }

  /** Appends the `frameCount` frames that the caller has put in the array from `getBlock`. */
  function appendBlock(frameCount) {
    const tailIndex = frameCount * CHANNEL_COUNT;
    const pcm = block.subarray(0, tailIndex + tailLength);
    pcm.set(tail);
    tail.set(pcm.subarray(tailIndex));
    applyFadeOut(pcm, tailIndex);
    write(endFrame - fadeFrames, pcm);
    endFrame += frameCount;
  }

  /** Ends the run with a fade from `frame` on. `read(frame, pcm)` supplies what was written there. */
  function truncateRun(frame, read) {
    if (frame >= endFrame - fadeFrames) return;
    const pcm = new Float32Array((endFrame - frame) * CHANNEL_COUNT);
    read(frame, pcm.subarray(0, tailLength));
    applyFadeOut(pcm, 0);
    write(frame, pcm);
    endFrame = frame + fadeFrames;
  }

  return {
    fadeFrames,
    startRun,
    crossfadeTail,
    getBlock,
    appendBlock,
    truncateRun,
    getSustainedEndFrame,
    getEndFrame: () => endFrame,
  };
}
