import { getPhase, PROBE_CHANNELS, PROBE_PERIOD_US, PROBE_TONES } from './probe.js';
import { createToneFit } from './toneFit.js';

export const WINDOW_US = 5000;

const getFractionalPart = (value) => value - Math.floor(value);

function getGain(fit, probeChannel) {
  const toneIndex = PROBE_TONES.indexOf(probeChannel.carrier);
  return Math.sqrt(fit.getCosine(toneIndex) ** 2 + fit.getSine(toneIndex) ** 2) / probeChannel.carrier.amplitude;
}

function getLagCycles(fit, tone, timeUs) {
  const toneIndex = PROBE_TONES.indexOf(tone);
  const lag = getPhase(tone, timeUs) + Math.atan2(fit.getSine(toneIndex), fit.getCosine(toneIndex));
  return getFractionalPart(lag / (2 * Math.PI));
}

function getDelayUs(fit, { carrier, marker, harmonic }, timeUs) {
  const carrierCycles = getLagCycles(fit, carrier, timeUs);
  const coarseUs = getFractionalPart(getLagCycles(fit, marker, timeUs) - harmonic * carrierCycles) * PROBE_PERIOD_US;
  const cycleUs = 1e6 / carrier.frequencyHz;
  return (Math.round(coarseUs / cycleUs - carrierCycles) + carrierCycles) * cycleUs;
}

export function createSilentWindow(timeUs) {
  return { timeUs, peak: 0, energy: 0, energyCenterUs: timeUs, residualRatio: 0, gains: [0, 0, 0, 0], delayUs: NaN };
}

/** Measures windows of interleaved stereo PCM against the probe. */
export function createWindowAnalyzer(sampleRate) {
  const frameCount = 2 * Math.round((sampleRate * WINDOW_US) / 2e6);
  const fits = [createToneFit(sampleRate, frameCount), createToneFit(sampleRate, frameCount)];
  const signalPaths = fits.flatMap((fit) => PROBE_CHANNELS.map((probeChannel) => ({ fit, probeChannel })));

  /** `timeUs` is the true time of the center. `gains` are left from left, left from right, and the same for right. */
  function analyzeWindow(pcm, timeUs) {
    let peakPower = 0;
    let energy = 0;
    let energyMoment = 0;
    for (let frame = 0; frame < frameCount; frame += 1) {
      const leftPower = pcm[2 * frame] * pcm[2 * frame];
      const rightPower = pcm[2 * frame + 1] * pcm[2 * frame + 1];
      if (leftPower > peakPower) peakPower = leftPower;
      if (rightPower > peakPower) peakPower = rightPower;
      energy += leftPower + rightPower;
      energyMoment += frame * (leftPower + rightPower);
    }
    if (!Number.isFinite(energy)) throw new RangeError(`The output holds a non-finite sample near ${timeUs} us.`);
    if (energy === 0) return createSilentWindow(timeUs);

    const fittedEnergy = fits[0].fitChannel(pcm, 0) + fits[1].fitChannel(pcm, 1);
    const gains = signalPaths.map(({ fit, probeChannel }) => getGain(fit, probeChannel));
    // The left carrier has the longer cycle, and so the wider margin for counting cycles: prefer it unless it is faint.
    const minGain = Math.max(...gains) / 2;
    const { fit, probeChannel } = signalPaths[gains.findIndex((gain) => gain >= minGain)];
    return {
      timeUs,
      peak: Math.sqrt(peakPower),
      energy,
      energyCenterUs: timeUs + ((energyMoment / energy - (frameCount - 1) / 2) * 1e6) / sampleRate,
      residualRatio: 1 - fittedEnergy / energy,
      gains,
      delayUs: getDelayUs(fit, probeChannel, timeUs),
    };
  }

  return { frameCount, analyzeWindow };
}
