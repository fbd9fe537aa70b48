import { createFrameClock } from '../simulation/driftingClock.js';

/** A block reaches JavaScript this long after its last frame, plus an exponential tail. */
const DELIVERY_DELAY_US = 1000;
const DELIVERY_JITTER_US = 500;
/** After a suspend, a codec powers up later than the clock resumes. */
const RESUME_DELAY_US = 100_000;

/**
 * Runs a converter that delivers blocks on `thread`, and returns a function that stops it. `readBlock` gets a block's
 * true times and its noisy local timestamp, and returns the argument for `onBlock`, or null to skip the block.
 */
export function startInputStream({ scheduler, random, systemClock, converterClock, thread }, options) {
  const { sampleRate, blockFrames, timestampNoiseUs, readBlock, onBlock } = options;
  const frameClock = createFrameClock(converterClock, sampleRate, scheduler.getTimeUs());
  let isStopped = false;
  let resumeUs = -Infinity;

  function scheduleBlock(frame) {
    const startUs = frameClock.getTrueTimeUs(frame);
    const endUs = frameClock.getTrueTimeUs(frame + blockFrames);
    scheduler.scheduleAt(endUs + DELIVERY_DELAY_US + random.getExponential(DELIVERY_JITTER_US), () => {
      if (isStopped) return;
      scheduleBlock(frame + blockFrames);
      if (thread.isSuspended()) resumeUs = endUs + RESUME_DELAY_US;
      if (startUs < resumeUs) return;
      const timeUs = systemClock.toLocalUs(startUs) + random.getGaussian(timestampNoiseUs);
      const block = readBlock({ startUs, stepUs: (endUs - startUs) / blockFrames, frameCount: blockFrames }, timeUs);
      if (block) thread.post(() => isStopped || onBlock(block));
    });
  }

  scheduleBlock(0);
  return () => {
    isStopped = true;
  };
}
