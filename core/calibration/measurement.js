import { LATENCY_RANGE_MS } from '../model/limits.js';
import { createChirp } from './chirp.js';
import { startChirpTimer } from './chirpTimer.js';
import { CalibrationError, createRunController } from './run.js';

/** Nothing says how loud the amplifier is set, so the chirp plays at -27 dBFS, and at -15 dBFS only if that went unheard. */
const ATTEMPT_GAINS = [0.15, 0.6];
/** Covers the music's fade and the ring's 50 ms gain ramp, so that no music ever plays at the chirp's gain. */
const GAIN_CHANGE_MS = 150;
/** The player needs 100 ms beyond its lead; the rest lets the gain settle. */
const CHIRP_NOTICE_MS = 250;
/** Twice what can be stored, so that a slower output is reported as too slow rather than as not heard. */
const MAX_DELAY_US = 2 * LATENCY_RANGE_MS.max * 1000;
/** A microphone's timestamps can be early by about one of its buffers. */
const EARLY_MARGIN_MS = 50;

/** "Measure output delay": times a chirp from this device's output to its microphone, and saves it for the route. */
export function createMeasurement(context, { suppressMusic }) {
  const { ports, stores, scheduler, output, routeProfiles } = context;

  async function acquireSilencedOutput(run) {
    const restoreMusic = suppressMusic();
    const lease = output.acquire();
    run.addCleanup(() => {
      output.getPlayer()?.cancelCues();
      lease.release();
      scheduler.startTimeout(restoreMusic, GAIN_CHANGE_MS);
    });
    await run.waitFor(scheduler.sleep(GAIN_CHANGE_MS));
    return lease;
  }

  /** The route's whole delay: what the ring's timestamps already hold, plus how late the chirp still was. */
  async function measureLatencyMs(measureDelayUs, routeKey) {
    const player = output.getPlayer();
    const ring = output.getRing();
    if (!player) throw new CalibrationError('unavailable', 'The output closed before the chirp.');
    const chirp = createChirp();
    const reportedLatencyMs = ring.getReportedLatencyMs();
    const noticeMs = Math.max(ring.getLeadMs(), player.getLeadMs()) + CHIRP_NOTICE_MS;
    const localTimeUs = ports.clock.getTimeUs() + noticeMs * 1000;
    player.scheduleCue(chirp, { localTimeUs });

    const delayRangeUs = { min: -(reportedLatencyMs + EARLY_MARGIN_MS) * 1000, max: MAX_DELAY_US };
    const delayUs = await measureDelayUs(chirp, localTimeUs, delayRangeUs);
    if (output.getPlayer() !== player || routeProfiles.getCurrent().routeKey !== routeKey) {
      throw new CalibrationError('unavailable', `The output changed while route ${routeKey} was measured.`);
    }
    return delayUs === null ? null : Math.max(LATENCY_RANGE_MS.min, Math.round(reportedLatencyMs + delayUs / 1000));
  }

  function saveLatency(routeKey, latencyMs) {
    if (latencyMs > LATENCY_RANGE_MS.max) return { state: 'failed', failure: 'delayTooLong', latencyMs };
    routeProfiles.update(routeKey, { measuredLatencyMs: latencyMs, tunedDelayUs: 0 });
    return { latencyMs };
  }

  async function measureOutputDelay(run) {
    const { routeKey } = routeProfiles.getCurrent();
    const measureDelayUs = await startChirpTimer(context, run);
    const lease = await acquireSilencedOutput(run);
    for (const gain of ATTEMPT_GAINS) {
      lease.overrideGain(gain);
      const latencyMs = await measureLatencyMs(measureDelayUs, routeKey);
      if (latencyMs !== null) return saveLatency(routeKey, latencyMs);
    }
    return { state: 'failed', failure: 'nothingHeard' };
  }

  return createRunController(context, stores.measurement, measureOutputDelay);
}
