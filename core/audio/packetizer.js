import { createCaptureRate } from '../clock/captureRate.js';
import { CHANNEL_COUNT, CHUNK_BYTES, CHUNK_SAMPLES, CHUNK_US, FRAME_US, PACKET_FRAMES, PACKET_US } from './format.js';
import { createSampleQueue } from './sampleQueue.js';
import { createSpliceTracker } from './spliceTracker.js';

const PACKET_SAMPLES = PACKET_FRAMES * CHANNEL_COUNT;
/** Input that is later than this has had a gap. Players that write to a pipe jitter by tens of milliseconds. */
const TIMESTAMPED_GAP_US = 20_000;
const PIPE_GAP_US = 50_000;
/** Late input from a pipe was only stalled if it catches up within this time. */
const CATCH_UP_TIMEOUT_US = 30_000;
/** Three times what a Linux pipe holds, so that only a writer that stays ahead meets back-pressure. */
const MAX_QUEUED_US = 1e6;
const PACING_TIMEOUT_US = 3e6;
/** Input that is early, or late, by more than the limit for a whole window is anchored anew. */
const BACKLOG = { limitUs: 4000, windowUs: 400_000 };
const DEFICIT = { limitUs: 8000, windowUs: 3e6 };

const toDurationUs = (sampleCount) => (sampleCount / CHANNEL_COUNT) * FRAME_US;

/** Returns a function that takes an excess and returns the least one once all in a window were over the limit. */
function createExcessDetector({ limitUs, windowUs }) {
  let sinceUs = null;
  let leastExcessUs = Infinity;
  return (excessUs, nowUs) => {
    if (excessUs <= limitUs) {
      sinceUs = null;
      return 0;
    }
    leastExcessUs = sinceUs === null ? excessUs : Math.min(leastExcessUs, excessUs);
    sinceUs ??= nowUs;
    if (nowUs - sinceUs < windowUs) return 0;
    sinceUs = null;
    return leastExcessUs;
  };
}

/**
 * Cuts captured PCM into packets with smooth capture times, and emits the two halves of each as
 * `onChunk({ pcmBytes, captureTimeUs, captureDrift, segment, wasHeld }, half)`. Audio is continuous within one
 * `segment`. `wasHeld` marks a chunk that anchoring delayed, whose lateness says nothing about the buffer.
 */
export function createPacketizer({ clock, onChunk }) {
  const queue = createSampleQueue();
  const captureRate = createCaptureRate();
  const splices = createSpliceTracker();
  const detectBacklog = createExcessDetector(BACKLOG);
  const detectDeficit = createExcessDetector(DEFICIT);
  let headTimeUs = -Infinity;
  let emittedEndUs = -Infinity;
  let anchorTimeUs = -Infinity;
  let pacedUntilUs = -Infinity;
  let pushedSampleCount = 0;
  let segment = 0;
  let suspectedGap = null;

  const getTailTimeUs = () => headTimeUs + toDurationUs(queue.getLength()) * (1 + captureRate.getDrift());

  function startSegment(timeUs, nowUs) {
    headTimeUs = timeUs;
    anchorTimeUs = nowUs;
    segment = (segment + 1) & 0xff;
    suspectedGap = null;
    captureRate.restartFit();
    while (headTimeUs < emittedEndUs && queue.getLength() >= PACKET_SAMPLES) {
      queue.shift(PACKET_SAMPLES);
      headTimeUs += PACKET_US;
    }
  }

  function confirmGap({ startUs, staleSampleCount }, nowUs) {
    queue.shift(staleSampleCount);
    startSegment(startUs, nowUs);
  }

  function emitChunk(half) {
    const pcm = queue.shift(CHUNK_SAMPLES);
    const pcmBytes = new Uint8Array(pcm.buffer, pcm.byteOffset, CHUNK_BYTES);
    const captureDrift = captureRate.getDrift();
    const captureTimeUs = headTimeUs;
    headTimeUs += CHUNK_US * (1 + captureDrift);
    emittedEndUs = headTimeUs;
    onChunk({ pcmBytes, captureTimeUs, captureDrift, segment, wasHeld: captureTimeUs < anchorTimeUs }, half);
  }

  /** Starts a segment at a splice within the next packet, and returns whether there was one. */
  function skipToSplice(nowUs) {
    const headPosition = pushedSampleCount - queue.getLength();
    const splicePosition = splices.takeSpliceBefore(headPosition + PACKET_SAMPLES);
    if (splicePosition === null) return false;
    const skippedPcm = queue.shift(Math.max(0, splicePosition - headPosition));
    startSegment(headTimeUs + toDurationUs(skippedPcm.length), nowUs);
    return true;
  }

  function emitDuePackets(nowUs) {
    if (suspectedGap && nowUs >= suspectedGap.deadlineUs) confirmGap(suspectedGap, nowUs);
    while (!suspectedGap && queue.getLength() >= PACKET_SAMPLES && headTimeUs <= nowUs + PACKET_US) {
      if (skipToSplice(nowUs)) continue;
      emitChunk(0);
      emitChunk(1);
    }
  }

  function checkContinuity(startUs, hasTimestamp, nowUs) {
    const latenessUs = startUs - getTailTimeUs();
    if (hasTimestamp ? Math.abs(latenessUs) > TIMESTAMPED_GAP_US : latenessUs > PIPE_GAP_US) {
      const gap = { startUs, staleSampleCount: queue.getLength(), deadlineUs: nowUs + CATCH_UP_TIMEOUT_US };
      if (hasTimestamp || latenessUs === Infinity || nowUs < pacedUntilUs) confirmGap(gap, nowUs);
      else suspectedGap = gap;
      return;
    }
    const backlogUs = detectBacklog(nowUs < pacedUntilUs ? 0 : -latenessUs, nowUs);
    const shiftUs = detectDeficit(latenessUs, nowUs) - backlogUs;
    // A backlog that grew within the window is not a one-off: back-pressure will pace that writer.
    const isBacklogGrowing = backlogUs > 0 && -latenessUs > backlogUs + PIPE_GAP_US;
    if (shiftUs !== 0 && !isBacklogGrowing) startSegment(headTimeUs + shiftUs, nowUs);
  }

  /** Takes a block from the capture port, and returns the milliseconds for which a pipe should stop reading. */
  function pushCapture({ pcm, timeUs }) {
    const nowUs = clock.getTimeUs();
    const durationUs = toDurationUs(pcm.length);
    const hasTimestamp = timeUs !== null;
    const endUs = hasTimestamp ? timeUs + durationUs : nowUs;
    if (!suspectedGap) checkContinuity(timeUs ?? nowUs - Math.min(durationUs, PACKET_US), hasTimestamp, nowUs);
    queue.push(pcm);
    pushedSampleCount += pcm.length;

    const tailTimeUs = getTailTimeUs();
    const pauseUs = Math.max(0, tailTimeUs - nowUs - MAX_QUEUED_US);
    if (endUs - tailTimeUs < PIPE_GAP_US / 2) suspectedGap = null;
    if (pauseUs > 0) pacedUntilUs = nowUs + PACING_TIMEOUT_US;
    const isPaced = nowUs < pacedUntilUs;
    if (!isPaced) captureRate.addBlock(durationUs, endUs, tailTimeUs);
    if (!hasTimestamp) splices.addBlock({ endPosition: pushedSampleCount, durationUs, isPaced }, nowUs);
    emitDuePackets(nowUs);
    return Math.ceil(pauseUs / 1000);
  }

  return { pushCapture, tick: emitDuePackets, getEmittedEndUs: () => emittedEndUs };
}
