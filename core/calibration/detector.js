import { decimate } from './decimate.js';
import { findFirstArrival } from './firstArrival.js';
import { correlateSweep } from './matchedFilter.js';

/** The lowest common rate that holds the whole chirp. A recording is decimated to between this and twice this. */
const MIN_ANALYSIS_RATE = 11_025;

/**
 * Returns the fractional index in `samples` at which the direct sound of `chirp` begins, or `null` when it was not
 * heard with confidence. `samples` must begin `NOISE_LEAD_IN_US` before the earliest arrival, and hold all of the
 * latest. This is a generator that yields after each slice of work, so that the caller can spread it over ticks.
 */
export function* detectChirp({ samples, sampleRate }, chirp) {
  const factor = Math.max(1, Math.floor(sampleRate / MIN_ANALYSIS_RATE));
  const analysisRate = sampleRate / factor;
  const toIndex = (timeUs) => Math.round((timeUs * analysisRate) / 1e6);
  const analysisSamples = yield* decimate(samples, factor);
  const lagCount = analysisSamples.length - toIndex(chirp.durationUs);
  if (lagCount <= 0) return null;

  const sweepPowers = [];
  for (const sweep of chirp.sweeps) {
    const sweepSamples = analysisSamples.subarray(toIndex(sweep.startUs));
    sweepPowers.push(yield* correlateSweep({ samples: sweepSamples, sampleRate: analysisRate, sweep, lagCount }));
    yield;
  }
  const lag = yield* findFirstArrival(sweepPowers, analysisRate);
  return lag === null ? null : lag * factor;
}
