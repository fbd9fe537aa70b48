import { detectChirp } from './detector.js';
import { NOISE_LEAD_IN_US } from './firstArrival.js';
import { createRecording } from './recording.js';
import { CalibrationError } from './run.js';

const FAILURE_BY_PERMISSION = { denied: 'microphoneDenied', blocked: 'microphoneBlocked' };
/** A suspended sound server takes about 2 s to wake a microphone, and as long again to lock a reopened output. */
const START_TIMEOUT_MS = 6000;
/** How far the microphone's blocks may lag behind the clock before it counts as stalled. */
const DELIVERY_TIMEOUT_MS = 3000;

function throwUnavailable(cause) {
  throw new CalibrationError('unavailable', 'The microphone port rejected.', { cause });
}

/** Opens the microphone for the rest of the run, and resolves once it and the output both work. */
async function startRecording({ ports: { microphone }, output }, run) {
  const permission = await run.waitFor(microphone.requestPermission().catch(throwUnavailable));
  if (permission !== 'granted') {
    throw new CalibrationError(FAILURE_BY_PERMISSION[permission], `The microphone permission is ${permission}.`);
  }

  const recording = createRecording();
  run.addCleanup(output.acquire().release);
  // Registered when `start` resolves, so that a run cancelled in the meantime still closes the microphone.
  const registerStop = () => run.addCleanup(() => microphone.stop());
  await run.waitFor(microphone.start(recording.append).then(registerStop, throwUnavailable));
  const isReady = () => recording.hasSamples() && output.getPlayer()?.isReady();
  await run.waitUntil(isReady, START_TIMEOUT_MS, 'the microphone and the output');
  return recording;
}

/** Resolves to `measureDelayUs`, which times chirps with this device's microphone until the run ends. */
export async function startChirpTimer(context, run) {
  const recording = await startRecording(context, run);

  /** Resolves to how long after `chirpTimeUs` the chirp arrived, within about `delayRangeUs`, or to `null`. */
  return async function measureDelayUs(chirp, chirpTimeUs, delayRangeUs) {
    const startTimeUs = chirpTimeUs + delayRangeUs.min - NOISE_LEAD_IN_US;
    const endTimeUs = chirpTimeUs + delayRangeUs.max + chirp.durationUs;
    const timeoutMs = (endTimeUs - context.ports.clock.getTimeUs()) / 1000 + DELIVERY_TIMEOUT_MS;
    await run.waitUntil(() => recording.getEndTimeUs() >= endTimeUs, timeoutMs, 'microphone samples');

    const segment = recording.takeSegment(startTimeUs, endTimeUs);
    const index = segment && (await run.computeInSlices(detectChirp(segment, chirp)));
    return index === null ? null : segment.estimateTimeUs(index, chirp.durationUs) - chirpTimeUs;
  };
}
