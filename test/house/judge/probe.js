/**
 * The probe is a function of true time, so the phase of what a room plays gives its true delay. Each channel has a loud
 * carrier, which times it to a fraction of a microsecond, and a quiet marker just off one of the carrier's harmonics.
 * The marker gains one cycle on that harmonic in each `PROBE_PERIOD_US`, which tells the carrier's cycles apart.
 */

/** Longer than any buffer, and no divisor of the outage lengths that tests use, so stale audio reads as a wrong delay. */
export const PROBE_PERIOD_US = 2_300_000;

const CARRIER_AMPLITUDE = 0.45;
const MARKER_AMPLITUDE = 0.03;
const INT16_SCALE = 32_768;

function createChannel(carrierHz, harmonic) {
  return {
    harmonic,
    carrier: { frequencyHz: carrierHz, amplitude: CARRIER_AMPLITUDE },
    marker: { frequencyHz: harmonic * carrierHz + 1e6 / PROBE_PERIOD_US, amplitude: MARKER_AMPLITUDE },
  };
}

export const PROBE_CHANNELS = [createChannel(431, 11), createChannel(997, 6)];
export const PROBE_TONES = PROBE_CHANNELS.flatMap(({ carrier, marker }) => [carrier, marker]);

export const getPhase = (tone, timeUs) => (2 * Math.PI * tone.frequencyHz * timeUs) / 1e6;

/** The state of the recurrence `next = factor * value - previous`, which yields a cosine. */
function createOscillator(tone, startUs, stepUs) {
  const phase = getPhase(tone, startUs) % (2 * Math.PI);
  const step = getPhase(tone, stepUs);
  const amplitude = tone.amplitude * INT16_SCALE;
  return {
    factor: 2 * Math.cos(step),
    value: amplitude * Math.cos(phase),
    previous: amplitude * Math.cos(phase - step),
  };
}

function advanceOscillator(oscillator) {
  const { factor, value, previous } = oscillator;
  oscillator.previous = value;
  oscillator.value = factor * value - previous;
  return value;
}

/** Interleaved 16-bit frames of the probe at the true times `startUs + index * stepUs`. */
export function renderProbe({ startUs, stepUs, frameCount }) {
  const pcm = new Int16Array(2 * frameCount);
  PROBE_CHANNELS.forEach((channel, channelIndex) => {
    const carrier = createOscillator(channel.carrier, startUs, stepUs);
    const marker = createOscillator(channel.marker, startUs, stepUs);
    for (let index = channelIndex; index < pcm.length; index += 2) {
      pcm[index] = Math.floor(advanceOscillator(carrier) + advanceOscillator(marker) + 0.5);
    }
  });
  return pcm;
}
