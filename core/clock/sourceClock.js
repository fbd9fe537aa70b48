import { createDelaySeries, fitDelayFloors } from './delayFloor.js';

const REFIT_INTERVAL_US = 500_000;
/** Until the fit is this old, every better sample moves it at once. */
const SETTLING_US = 1.5e6;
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
  let lockTimeUs = 0;

  const getOffsetUs = (localTimeUs) => fit.offsetUs + drift * (localTimeUs - fit.timeUs);

  /** Half the lowest round trip: the most by which unequal paths can put the estimate off. */
  const getUncertaintyUs = (localTimeUs) =>
    Math.abs(fit.marginUs) + COASTING_DRIFT * Math.abs(localTimeUs - fit.timeUs);

  function updateFit(timeUs) {
    const result = fitDelayFloors([uplink, downlink], timeUs, drift);
    const [uplinkFloorUs, downlinkFloorUs] = result.floorsUs;
    if (!fit) lockTimeUs = timeUs;
    drift = result.drift;
    fit = { timeUs, offsetUs: (uplinkFloorUs - downlinkFloorUs) / 2, marginUs: (uplinkFloorUs + downlinkFloorUs) / 2 };
  }

  function restartFit() {
    uplink = createDelaySeries(1);
    downlink = createDelaySeries(-1);
    fit = null;
    onRestart();
  }

  function addSample(series, localTimeUs, delayUs) {
    if (fit) {
      const transitUs = delayUs - series.direction * getOffsetUs(localTimeUs);
      if (transitUs < -getUncertaintyUs(localTimeUs) - STEP_TOLERANCE_US) return restartFit();
    }
    const wasKept = series.addSample(localTimeUs, delayUs, drift);
    if (uplink.points.length === 0 || downlink.points.length === 0) return;
    const isSettling = !fit || localTimeUs - lockTimeUs < SETTLING_US;
    if (isSettling ? wasKept : localTimeUs - fit.timeUs >= REFIT_INTERVAL_US) updateFit(localTimeUs);
  }

  return {
    addUplinkSample: (localSendUs, sourceReceiveUs) => addSample(uplink, localSendUs, sourceReceiveUs - localSendUs),
    addDownlinkSample: (sourceSendUs, localReceiveUs) =>
      addSample(downlink, localReceiveUs, localReceiveUs - sourceSendUs),
    isLocked: () => fit !== null,
    toSourceTime: (localTimeUs) => localTimeUs + getOffsetUs(localTimeUs),
    toLocalTime: (sourceTimeUs) => fit.timeUs + (sourceTimeUs - fit.offsetUs - fit.timeUs) / (1 + drift),
    getDriftPpm: () => drift * 1e6,
    getOffsetUs,
    getUncertaintyUs,
  };
}
