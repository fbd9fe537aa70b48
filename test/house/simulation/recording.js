import { createPcmRing } from '@roomchoir/core/audio/pcmRing.js';

const CAPACITY_SECONDS = 4;
/** A Hann-windowed sinc of this half-width is flat to 0.1 dB up to 0.4 of the sample rate. */
const KERNEL_RADIUS = 16;
const KERNEL_STEPS_PER_FRAME = 1024;

const KERNEL = Float64Array.from({ length: KERNEL_RADIUS * KERNEL_STEPS_PER_FRAME + 1 }, (_, index) => {
  const radians = (Math.PI * index) / KERNEL_STEPS_PER_FRAME;
  return index === 0 ? 1 : (Math.sin(radians) / radians) * Math.cos(radians / (2 * KERNEL_RADIUS)) ** 2;
});

/** The last few seconds of the frames that one opened output consumed, with the true time at which each sounds. */
export function createRecording(sampleRate, frameClock) {
  const ring = createPcmRing(sampleRate * CAPACITY_SECONDS, 1);
  let endUs = Infinity;
  let systemStopFrame = Infinity;

  /** Silences everything from `trueUs` on. `isSystemStop` marks a cut that the app had no chance to fade. */
  function stopAt(trueUs, { isSystemStop }) {
    ring.rampGain(0, Math.ceil(frameClock.getFrame(trueUs)), 0);
    endUs = trueUs;
    if (isSystemStop) systemStopFrame = frameClock.getFrame(trueUs);
  }

  /** Adds the mono sound at the true times `startUs + index * stepUs` to `samples`. */
  function mixInto(samples, startUs, stepUs) {
    if (startUs > endUs) return;
    const startFrame = frameClock.getFrame(startUs);
    const frameStep = (frameClock.getFrame(startUs + samples.length * stepUs) - startFrame) / samples.length;
    const firstFrame = Math.floor(startFrame) - KERNEL_RADIUS;
    const pcm = new Float32Array(2 * (Math.ceil(samples.length * frameStep) + 2 * KERNEL_RADIUS + 2));
    ring.read(firstFrame, pcm);
    if (pcm.every((sample) => sample === 0)) return;

    for (let index = 0; index < samples.length; index += 1) {
      const position = startFrame - firstFrame + index * frameStep;
      let sum = 0;
      for (let frame = Math.ceil(position - KERNEL_RADIUS); frame <= position + KERNEL_RADIUS; frame += 1) {
        const weight = KERNEL[Math.round(Math.abs(frame - position) * KERNEL_STEPS_PER_FRAME)];
        sum += weight * (pcm[2 * frame] + pcm[2 * frame + 1]);
      }
      samples[index] += sum / 2;
    }
  }

  return {
    sampleRate,
    ...frameClock,
    write: ring.write,
    read: ring.read,
    stopAt,
    mixInto,
    getEndUs: () => endUs,
    getSystemStopFrame: () => systemStopFrame,
  };
}
