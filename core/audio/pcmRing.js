import { CHANNEL_COUNT } from './format.js';

/**
 * Stereo float PCM addressed by absolute frame, with a ramped gain. Frames that were never written, or that are more
 * than `capacityFrames` behind the newest write, read as silence. Reading consumes nothing.
 */
export function createPcmRing(capacityFrames, initialGain = 0) {
  const samples = new Float32Array(capacityFrames * CHANNEL_COUNT);
  let endFrame = 0;
  let ramp = { startFrame: 0, frameCount: 0, fromGain: initialGain, toGain: initialGain };

  /** Calls `visit(ringIndex, spanIndex, sampleCount)` for the one or two contiguous parts of a frame range. */
  function visitSpans(frame, frameCount, visit) {
    if (frameCount <= 0) return;
    const ringFrame = frame % capacityFrames;
    const headFrames = Math.min(frameCount, capacityFrames - ringFrame);
    visit(ringFrame * CHANNEL_COUNT, 0, headFrames * CHANNEL_COUNT);
    if (headFrames < frameCount) visit(0, headFrames * CHANNEL_COUNT, (frameCount - headFrames) * CHANNEL_COUNT);
  }

  function write(frame, pcm) {
    const frameCount = pcm.length / CHANNEL_COUNT;
    visitSpans(endFrame, Math.min(frame - endFrame, capacityFrames), (ringIndex, spanIndex, sampleCount) =>
      samples.fill(0, ringIndex, ringIndex + sampleCount),
    );
    visitSpans(frame, frameCount, (ringIndex, spanIndex, sampleCount) =>
      samples.set(pcm.subarray(spanIndex, spanIndex + sampleCount), ringIndex),
    );
    endFrame = Math.max(endFrame, frame + frameCount);
  }

  function getGain(frame) {
    if (frame >= ramp.startFrame + ramp.frameCount) return ramp.toGain;
    if (frame <= ramp.startFrame) return ramp.fromGain;
    return ramp.fromGain + ((ramp.toGain - ramp.fromGain) * (frame - ramp.startFrame)) / ramp.frameCount;
  }

  /** Fills `pcm` with the frames from `frame` on, gain applied. */
  function read(frame, pcm) {
    const frameCount = pcm.length / CHANNEL_COUNT;
    const firstFrame = Math.max(frame, endFrame - capacityFrames, 0);
    const firstIndex = (firstFrame - frame) * CHANNEL_COUNT;
    pcm.fill(0);
    visitSpans(firstFrame, Math.min(frame + frameCount, endFrame) - firstFrame, (ringIndex, spanIndex, sampleCount) =>
      pcm.set(samples.subarray(ringIndex, ringIndex + sampleCount), firstIndex + spanIndex),
    );
    if (ramp.toGain === 1 && getGain(frame) === 1) return;
    for (let index = 0; index < frameCount; index += 1) {
      const gain = getGain(frame + index);
      pcm[index * CHANNEL_COUNT] *= gain;
      pcm[index * CHANNEL_COUNT + 1] *= gain;
    }
  }

  /** Moves the gain linearly from its value at `startFrame` to `toGain`. */
  function rampGain(toGain, startFrame, frameCount) {
    ramp = { startFrame, frameCount, fromGain: getGain(startFrame), toGain };
  }

  return { write, read, rampGain, getEndFrame: () => endFrame };
}
