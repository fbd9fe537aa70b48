import { createDelaySeries, fitDelayFloors } from './delayFloor.js';
import { clamp } from './statistics.js';

const REFIT_INTERVAL_US = 1e6;
/** 10 ppm a second: a faster change of rate spreads a pure tone by more than 16-bit noise does. */
const MAX_DRIFT_CHANGE_PER_US = 10e-12;
const MAX_DRIFT = 1000e-6;
/** A timing error is corrected over this long, using little of the rooms' 500 ppm. */
const CORRECTION_US = 30e6;
const MAX_CORRECTION = 50e-6;
/** Blocks that end earlier than this are simply long ones, and their error is held instead of corrected. */
const MAX_CORRECTED_ERROR_US = 5000;

/** Estimates how much longer than nominal a captured frame lasts on the monotonic clock, from the earliest arrivals. */
export function createCaptureRate() {
  let series = createDelaySeries(1);
  let nominalUs = 0;
  let fitNominalUs = 0;
  let heldErrorUs = null;
  let fittedDrift = 0;
  let targetDrift = 0;
  let drift = 0;

  /** `endTimeUs` is when the block ended, and `assignedEndTimeUs` the capture time that its end is given. */
  function addBlock(durationUs, endTimeUs, assignedEndTimeUs) {
    nominalUs += durationUs;
    series.addSample(nominalUs, endTimeUs - nominalUs, fittedDrift);
    if (nominalUs - fitNominalUs >= REFIT_INTERVAL_US) {
      const fit = fitDelayFloors([series], nominalUs, fittedDrift);
      const errorUs = nominalUs + fit.floorsUs[0] - assignedEndTimeUs;
      heldErrorUs ??= errorUs < -MAX_CORRECTED_ERROR_US ? errorUs : 0;
      const correction = clamp((errorUs - heldErrorUs) / CORRECTION_US, -MAX_CORRECTION, MAX_CORRECTION);
      fitNominalUs = nominalUs;
      fittedDrift = fit.drift;
      targetDrift = clamp(fittedDrift + correction, -MAX_DRIFT, MAX_DRIFT);
    }
    const maxChange = MAX_DRIFT_CHANGE_PER_US * durationUs;
    drift += clamp(targetDrift - drift, -maxChange, maxChange);
  }

  /** Forgets the arrivals, which no longer lie on one line after a gap, and keeps the rate. */
  function restartFit() {
    series = createDelaySeries(1);
    fitNominalUs = nominalUs;
    heldErrorUs = null;
    fittedDrift = drift;
    targetDrift = drift;
  }

  return { addBlock, restartFit, getDrift: () => drift };
}
