import { createDelaySeries, fitDelayFloors } from './delayFloor.js';

const REFIT_INTERVAL_US = 1e6;
/** With this few points, every better sample moves the fit at once. */
const SETTLING_POINT_COUNT = 4;
/** A first fit that may be off by more than this, an audible echo, waits a little for better samples. */
const MAX_LOCK_MARGIN_US = 5000;
const LOCK_TIMEOUT_US = 120_000;
/** A sample that contradicts the fit by more than this means that a clock has stepped, as it does in sleep. */
const STEP_TOLERANCE_US = 2000;
/** How fast the fit is assumed to go wrong while no sample arrives. */
const COASTING_DRIFT = 50e-6;

/** The source's own view of the source clock. */
export const IDENTITY_CLOCK = {
  isLocked: () => true,
  toSourceTime: (timeUs) => timeUs,
  toLocalTime: (timeUs) => timeUs,
  getUncertaintyUs: () => 0,
};

/**
 * A speaker's estimate of the source's clock. The offset is source minus local. A datagram in either direction bounds
 * it from one side, and the estimate is the line midway between the two directions' lowest delays.
 */
export function createSourceClock({ onRestart }) {
  let uplink = createDelaySeries(1);
  let downlink = createDelaySeries(-1);
  let fit = null;
  let drift = 0;
  let firstFitTimeUs = 0;
  let isLocked = false;

  const getOffsetUs = (localTimeUs) => fit.offsetUs + drift * (localTimeUs - fit.timeUs);

  /** Half the lowest round trip: the most by which unequal paths can put the estimate off. */
  const getUncertaintyUs = (localTimeUs) =>
    Math.abs(fit.marginUs) + COASTING_DRIFT * Math.abs(localTimeUs - fit.timeUs);

  function updateFit(timeUs) {
    const result = fitDelayFloors([uplink, downlink], timeUs, drift);
    const [uplinkFloorUs, downlinkFloorUs] = result.floorsUs;
    if (!fit) firstFitTimeUs = timeUs;
    drift = result.drift;
    fit = { timeUs, offsetUs: (uplinkFloorUs - downlinkFloorUs) / 2, marginUs: (uplinkFloorUs + downlinkFloorUs) / 2 };
  }

  function restartFit() {
    uplink = createDelaySeries(1);
    downlink = createDelaySeries(-1);
    fit = null;
    isLocked = false;
    onRestart();
  }

  function addSample(series, localTimeUs, delayUs) {
    if (fit) {
      const transitUs = delayUs - series.direction * getOffsetUs(localTimeUs);
      if (transitUs < -getUncertaintyUs(localTimeUs) - STEP_TOLERANCE_US) return restartFit();
    }
    const isLowest = series.addSample(localTimeUs, delayUs, drift);
    if (uplink.points.length === 0 || downlink.points.length === 0) return;
    const isSettling = Math.min(uplink.points.length, downlink.points.length) <= SETTLING_POINT_COUNT;
    if (isSettling ? isLowest : localTimeUs - fit.timeUs >= REFIT_INTERVAL_US) updateFit(localTimeUs);
    isLocked ||= fit.marginUs < MAX_LOCK_MARGIN_US || localTimeUs - firstFitTimeUs > LOCK_TIMEOUT_US;
  }

  return {
    addUplinkSample: (localSendUs, sourceReceiveUs) => addSample(uplink, localSendUs, sourceReceiveUs - localSendUs),
    addDownlinkSample: (sourceSendUs, localReceiveUs) =>
      addSample(downlink, localReceiveUs, localReceiveUs - sourceSendUs),
    isLocked: () => isLocked,
    toSourceTime: (localTimeUs) => localTimeUs + getOffsetUs(localTimeUs),
    toLocalTime: (sourceTimeUs) => fit.timeUs + (sourceTimeUs - fit.offsetUs - fit.timeUs) / (1 + drift),
    getDriftPpm: () => drift * 1e6,
    getOffsetUs,
    getUncertaintyUs,
  };
}
