import { createDistribution } from './distribution.js';
import { getLevel } from './eventDetector.js';
import { createSilentWindow } from './windowAnalyzer.js';

/** Sums up one room's verdicts over a measurement. */
export function createRoomReport() {
  const distortion = createDistribution(1e-8);
  const pitchError = createDistribution(0.01);
  const delayMs = { first: NaN, last: NaN, min: NaN, max: NaN };
  const events = [];
  let lastWindow = createSilentWindow(0);
  let peak = 0;
  let clickCount = 0;
  let hadClick = false;
  let pollCount = 0;
  let playingPollCount = 0;

  function addDelay(valueMs) {
    if (Number.isNaN(delayMs.first)) Object.assign(delayMs, { first: valueMs, min: valueMs, max: valueMs });
    delayMs.last = valueMs;
    delayMs.min = Math.min(delayMs.min, valueMs);
    delayMs.max = Math.max(delayMs.max, valueMs);
  }

  function addVerdict({ window, isPlaying, hasClick, delaySlope, event }) {
    lastWindow = window;
    peak = Math.max(peak, window.peak);
    if (hasClick && !hadClick) clickCount += 1;
    hadClick = hasClick;
    if (event) events.push(event);
    if (!isPlaying) return;
    addDelay(window.delayUs / 1000);
    distortion.addValue(Math.sqrt(Math.max(0, window.residualRatio)));
    pitchError.addValue(Math.abs(delaySlope) * 1e6);
  }

  function addPoll(isPlaying) {
    pollCount += 1;
    if (isPlaying) playingPollCount += 1;
  }

  function getSummary() {
    const [leftFromLeft, leftFromRight, rightFromLeft, rightFromRight] = lastWindow.gains;
    return {
      playingShare: playingPollCount / pollCount,
      peak,
      clickCount,
      events,
      eventKinds: events.map((event) => event.kind),
      delayMs,
      level: getLevel(lastWindow),
      gains: { leftFromLeft, leftFromRight, rightFromLeft, rightFromRight },
      thdnDb: distortion.getSummary((ratio) => 20 * Math.log10(ratio)),
      pitchErrorPpm: pitchError.getSummary(),
    };
  }

  return { addVerdict, addPoll, getSummary };
}
