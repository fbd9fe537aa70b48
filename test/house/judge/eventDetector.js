import { createSilentWindow, WINDOW_US } from './windowAnalyzer.js';

/** -60 dB: far above a good resampler's noise, and far below the trace of any fade. */
const MAX_RESIDUAL_RATIO = 1e-6;
/** 2,400 ppm over one window, and just over half of one dropped frame. */
const MAX_DELAY_STEP_US = 12;
/** 0.02 dB. One step of a volume slider is more than five times that. */
const MAX_GAIN_STEP_RATIO = 0.002;
/** Drift correction may move the delay by this share of an interruption's length. */
const MAX_SLEW_RATIO = 500e-6;
/** A click is sharper than a linear fade of this length. One dropped sample is; a 10 ms crossfade is not. */
const CLICK_FADE_SECONDS = 0.0025;
/** Below -50 dB, the rounding of 16-bit audio is as sharp as a click. */
const MIN_CLICK_PEAK = 0.003;

export const getLevel = (window) => Math.max(window.gains[0] + window.gains[1], window.gains[2] + window.gains[3]);

const isSilent = (window) => window.energy === 0;

function hasSameGains(first, second) {
  const tolerance = MAX_GAIN_STEP_RATIO * getLevel(first);
  return first.gains.every((gain, index) => Math.abs(gain - second.gains[index]) <= tolerance);
}

function isContinuous(first, second) {
  if (isSilent(first) || isSilent(second)) return isSilent(first) && isSilent(second);
  return (
    Math.max(first.residualRatio, second.residualRatio) <= MAX_RESIDUAL_RATIO &&
    Math.abs(second.delayUs - first.delayUs) <= MAX_DELAY_STEP_US &&
    hasSameGains(first, second)
  );
}

function classifyEvent(before, after) {
  if (isSilent(before)) return isSilent(after) ? 'burst' : 'fadeIn';
  if (isSilent(after)) return 'fadeOut';
  const maxSlewUs = Math.max(MAX_DELAY_STEP_US, MAX_SLEW_RATIO * (after.timeUs - before.timeUs));
  if (Math.abs(after.delayUs - before.delayUs) > maxSlewUs) return 'jump';
  return hasSameGains(before, after) ? 'glitch' : 'levelChange';
}

/**
 * Splits one room's windows into steady ones, which continue both neighbors, and events, which are whatever lies
 * between two steady windows. `addWindow` returns the verdict on the window before the one that it is given.
 */
export function createEventDetector() {
  let previous = createSilentWindow(0);
  let current = previous;
  let currentSharpness = 0;
  let continuesPrevious = true;
  let lastSteady = previous;
  let openEvent = null;

  function extendEvent() {
    openEvent ??= { startUs: current.timeUs + WINDOW_US / 2, energy: 0, energyMomentUs: 0 };
    openEvent.energy += current.energy;
    openEvent.energyMomentUs += current.energy * current.energyCenterUs;
  }

  function closeEvent() {
    const event = openEvent && {
      kind: classifyEvent(lastSteady, current),
      startUs: openEvent.startUs,
      endUs: previous.timeUs - WINDOW_US / 2,
      centerUs: openEvent.energyMomentUs / openEvent.energy,
      jumpUs: current.delayUs - lastSteady.delayUs,
    };
    openEvent = null;
    lastSteady = current;
    return event;
  }

  function addWindow(next, nextSharpness) {
    const continuesNext = isContinuous(current, next);
    const isSteady = continuesPrevious && continuesNext;
    if (!isSteady) extendEvent();
    const localPeak = Math.max(previous.peak, current.peak, next.peak, MIN_CLICK_PEAK);
    const verdict = {
      window: current,
      isPlaying: isSteady && !isSilent(current),
      hasClick: currentSharpness > localPeak / CLICK_FADE_SECONDS,
      delaySlope: (next.delayUs - previous.delayUs) / (next.timeUs - previous.timeUs),
      event: isSteady ? closeEvent() : null,
    };
    previous = current;
    current = next;
    currentSharpness = nextSharpness;
    continuesPrevious = continuesNext;
    return verdict;
  }

  return { addWindow };
}
