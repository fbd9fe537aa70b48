import { createPcmRing } from '@roomchoir/core/audio/pcmRing.js';

import { createFrameClock } from '../simulation/driftingClock.js';
import { createRecording } from '../simulation/recording.js';

const MAX_WRITE_AHEAD_SECONDS = 4;

/**
 * One opened output. It takes each block from the ring `bufferMs` plus the route's latency before the block sounds,
 * so a write that comes later than that is lost.
 */
export function openOutputStream({ scheduler, random, systemClock, converterClock }, options) {
  const { sampleRate, bufferMs, reportedLatencyMs, hiddenLatencyMs } = options;
  const [minBlockFrames, maxBlockFrames = minBlockFrames] = [options.blockFrames].flat();
  const pipelineUs = (bufferMs + reportedLatencyMs + hiddenLatencyMs) * 1000;
  const firstBlockUs = scheduler.getTimeUs() + options.startupMs * 1000;
  const recording = createRecording(
    sampleRate,
    createFrameClock(converterClock, sampleRate, firstBlockUs + pipelineUs),
  );
  const pcmRing = createPcmRing((MAX_WRITE_AHEAD_SECONDS + 1) * sampleRate);
  const blockPcm = new Float32Array(2 * maxBlockFrames);
  let consumedFrames = 0;
  let insertedFrames = 0;
  let timestamp = null;
  let isStopped = false;

  const toFrameCount = (durationMs) => Math.round((durationMs * sampleRate) / 1000);
  const getSoundTimeUs = (frame) => recording.getTrueTimeUs(frame + insertedFrames);

  function updateTimestamp() {
    const reportedUs = getSoundTimeUs(consumedFrames) - hiddenLatencyMs * 1000;
    const timeUs = systemClock.toLocalUs(reportedUs) + random.getGaussian(options.timestampNoiseUs);
    timestamp = { frame: consumedFrames, timeUs };
  }

  function consumeBlock() {
    if (isStopped) return;
    updateTimestamp();
    const frameCount = random.getInteger(minBlockFrames, maxBlockFrames);
    const pcm = blockPcm.subarray(0, 2 * frameCount);
    pcmRing.read(consumedFrames, pcm);
    recording.write(consumedFrames + insertedFrames, pcm);
    consumedFrames += frameCount;
    scheduler.scheduleAt(getSoundTimeUs(consumedFrames) - pipelineUs, consumeBlock);
  }
  scheduler.scheduleAt(firstBlockUs, consumeBlock);

  function write(frame, pcm) {
    if (isStopped) return;
    const endFrame = frame + pcm.length / 2;
    if (!Number.isInteger(frame) || endFrame > consumedFrames + MAX_WRITE_AHEAD_SECONDS * sampleRate) {
      throw new RangeError(`Cannot write frames ${frame} to ${endFrame} with ${consumedFrames} frames consumed.`);
    }
    const lateFrames = Math.max(0, consumedFrames - frame);
    if (endFrame > consumedFrames) pcmRing.write(frame + lateFrames, pcm.subarray(2 * lateFrames));
  }

  function stopAt(trueUs, cause) {
    if (!isStopped) recording.stopAt(trueUs, cause);
    isStopped = true;
  }

  const ring = {
    sampleRate,
    write,
    setGain: (gain, rampMs) => pcmRing.rampGain(gain, consumedFrames, toFrameCount(rampMs)),
    readTimestamp: () => (options.hasTimestamps ? timestamp : null),
    getLeadMs: () => bufferMs + reportedLatencyMs + (maxBlockFrames * 1000) / sampleRate,
    getReportedLatencyMs: () => reportedLatencyMs,
    // What has already left for a Bluetooth speaker still sounds.
    close: () => stopAt(scheduler.getTimeUs() + hiddenLatencyMs * 1000, { isSystemStop: false }),
  };

  return {
    ring,
    recording,
    isStopped: () => isStopped,
    abort: () => stopAt(scheduler.getTimeUs(), { isSystemStop: true }),
    insertDelay(durationMs) {
      insertedFrames += toFrameCount(durationMs);
    },
  };
}
