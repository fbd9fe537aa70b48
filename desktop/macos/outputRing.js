import { setTimeout as sleep } from 'node:timers/promises';

/** Covers the pipe to the helper, and its main queue. */
const LEAD_MARGIN_MS = 20;
/** A Bluetooth or AirPlay device can take this long to start. One that then stands still for as long is gone. */
const STALL_TIMEOUT_US = 3_000_000;
const START_POLL_INTERVAL_MS = 10;

const hasStarted = (position) => 'presentedFrame' in position;

async function waitForFirstPosition({ helper, clock }, deviceId) {
  const deadlineUs = clock.getTimeUs() + STALL_TIMEOUT_US;
  while (clock.getTimeUs() < deadlineUs) {
    const position = await helper.request('readPosition');
    if (hasStarted(position)) return position;
    await sleep(START_POLL_INTERVAL_MS);
  }
  helper.notify('closeRing');
  throw new Error(`Output device ${deviceId} did not start.`);
}

/** Opens the helper's ring. `onFailure(error)` is called when its device changes rate or stops rendering. */
export async function openOutputRing({ helper, clock }, deviceId, onFailure) {
  await helper.synchronizeClock();
  const { sampleRate, safetyOffsetUs } = await helper.request('openRing', { deviceId });
  let position = await waitForFirstPosition({ helper, clock }, deviceId);
  let isReadPending = false;
  let isClosed = false;

  // A Bluetooth device revises its latency while it plays.
  const getLatencyMs = () => Math.round((position.presentedTimeUs - position.headTimeUs) / 1000);
  // A buffer's last frame is rendered two buffers and the safety offset before it reaches the device.
  const renderAheadMs = (2000 * (position.renderedFrame - position.headFrame)) / sampleRate + safetyOffsetUs / 1000;

  async function refreshPosition() {
    isReadPending = true;
    const requestTimeUs = clock.getTimeUs();
    const newPosition = await helper.request('readPosition');
    if (newPosition.deviceSampleRate !== sampleRate) throw new Error(`${deviceId} no longer runs at ${sampleRate} Hz.`);
    if (requestTimeUs - helper.toLocalTimeUs(newPosition.headTimeUs) > STALL_TIMEOUT_US) {
      throw new Error(`${deviceId} has stopped rendering.`);
    }
    position = newPosition;
    isReadPending = false;
  }

  // The helper answers asynchronously, so each call gives the reading that the previous one asked for.
  function readTimestamp() {
    if (isClosed) return null;
    if (!isReadPending) refreshPosition().catch((error) => isClosed || onFailure(error));
    return { frame: position.presentedFrame, timeUs: helper.toLocalTimeUs(position.presentedTimeUs) };
  }

  function notifyIfOpen(method, parameters, samples) {
    if (!isClosed) helper.notify(method, parameters, samples);
  }

  return {
    sampleRate,
    readTimestamp,
    write: (frame, pcm) => notifyIfOpen('writeRing', { frame }, pcm),
    setGain: (gain, rampMs) => notifyIfOpen('setGain', { gain, rampMs }),
    getLeadMs: () => getLatencyMs() + Math.ceil(renderAheadMs) + LEAD_MARGIN_MS,
    getReportedLatencyMs: getLatencyMs,
    close() {
      notifyIfOpen('closeRing');
      isClosed = true;
    },
  };
}
