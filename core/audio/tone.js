/** Each shelf is at half its gain, in decibels, at this frequency; 1 kHz then moves by about 1 dB at most. */
const BASS_MIDPOINT_HZ = 200;
const TREBLE_MIDPOINT_HZ = 3500;
/** Phone and laptop loudspeakers turn what lies below this into distortion rather than sound. */
const SMALL_SPEAKER_CUTOFF_HZ = 200;
/** Longer than one period of the lowest bass note, and short enough to follow a slider. */
const CROSSFADE_MS = 40;
/** The slowest pole, at 112 Hz, has decayed by 150 dB after this long. */
const IMPULSE_RESPONSE_MS = 25;
/** A state that decays through silence ends as a subnormal number, which some processors multiply 100 times slower. */
const MIN_STATE_MAGNITUDE = 1e-20;

const FLAT_TONE = { bassDb: 0, trebleDb: 0, isSmallSpeaker: false };
const FLAT_CASCADE = { process() {} };

const isSameTone = (first, second) => Object.keys(FLAT_TONE).every((key) => first[key] === second[key]);
const flushToZero = (value) => (value < MIN_STATE_MAGNITUDE && value > -MIN_STATE_MAGNITUDE ? 0 : value);

/** A first-order section with one zero and one pole: `output = input + weight * state; state = input + pole * state`. */
function designSection(zeroHz, poleHz, sampleRate) {
  const [zero, pole] = [zeroHz, poleHz].map((frequencyHz) => Math.exp((-2 * Math.PI * frequencyHz) / sampleRate));
  return { pole, weight: pole - zero };
}

function designSections({ bassDb, trebleDb, isSmallSpeaker }, sampleRate) {
  const bassRatio = 10 ** (bassDb / 40);
  const trebleRatio = 10 ** (trebleDb / 40);
  return {
    highPass: designSection(0, isSmallSpeaker ? SMALL_SPEAKER_CUTOFF_HZ : 0, sampleRate),
    bass: designSection(BASS_MIDPOINT_HZ * bassRatio, BASS_MIDPOINT_HZ / bassRatio, sampleRate),
    treble: designSection(TREBLE_MIDPOINT_HZ / trebleRatio, TREBLE_MIDPOINT_HZ * trebleRatio, sampleRate),
  };
}

/** Runs the three sections in series on both channels, then scales by `outputGain`. */
function createCascade(sections, outputGain) {
  const state = { highPassLeft: 0, bassLeft: 0, trebleLeft: 0, highPassRight: 0, bassRight: 0, trebleRight: 0 };

  function process(pcm) {
    // The loop touches only local variables: in the Hermes interpreter a property read costs several multiplications.
    const { pole: highPassPole, weight: highPassWeight } = sections.highPass;
    const { pole: bassPole, weight: bassWeight } = sections.bass;
    const { pole: treblePole, weight: trebleWeight } = sections.treble;
    let { highPassLeft, bassLeft, trebleLeft, highPassRight, bassRight, trebleRight } = state;
    const gain = outputGain;
    const sampleCount = pcm.length;

    for (let index = 0; index < sampleCount; index += 2) {
      const left = pcm[index];
      const leftAfterHighPass = left + highPassWeight * highPassLeft;
      const leftAfterBass = leftAfterHighPass + bassWeight * bassLeft;
      pcm[index] = gain * (leftAfterBass + trebleWeight * trebleLeft);
      highPassLeft = left + highPassPole * highPassLeft;
      bassLeft = leftAfterHighPass + bassPole * bassLeft;
      trebleLeft = leftAfterBass + treblePole * trebleLeft;

      const right = pcm[index + 1];
      const rightAfterHighPass = right + highPassWeight * highPassRight;
      const rightAfterBass = rightAfterHighPass + bassWeight * bassRight;
      pcm[index + 1] = gain * (rightAfterBass + trebleWeight * trebleRight);
      highPassRight = right + highPassPole * highPassRight;
      bassRight = rightAfterHighPass + bassPole * bassRight;
      trebleRight = rightAfterBass + treblePole * trebleRight;
    }

    state.highPassLeft = flushToZero(highPassLeft);
    state.bassLeft = flushToZero(bassLeft);
    state.trebleLeft = flushToZero(trebleLeft);
    state.highPassRight = flushToZero(highPassRight);
    state.bassRight = flushToZero(bassRight);
    state.trebleRight = flushToZero(trebleRight);
  }

  return { process };
}

/** The largest factor by which the sections can raise any signal's peak: the L1 norm of their impulse response. */
function measurePeakGain(sections, sampleRate) {
  const response = new Float64Array(2 * Math.ceil((IMPULSE_RESPONSE_MS * sampleRate) / 1000));
  response[0] = 1;
  createCascade(sections, 1).process(response);
  let peakGain = 0;
  for (let index = 0; index < response.length; index += 2) peakGain += Math.abs(response[index]);
  return peakGain;
}

function createToneCascade(tone, sampleRate) {
  if (isSameTone(tone, FLAT_TONE)) return FLAT_CASCADE;
  const sections = designSections(tone, sampleRate);
  return createCascade(sections, 1 / measurePeakGain(sections, sampleRate));
}

/**
 * Bass and treble shelves and the small-speaker high-pass, applied in place to interleaved stereo blocks.
 *
 * The sections are minimum-phase, so an onset stays on its frame. They are scaled so that the output's peak never
 * exceeds the input's: a boost lowers the other bands instead of clipping. A change is a crossfade between two cascades.
 */
export function createToneFilter(sampleRate) {
  const crossfadeFrameCount = Math.round((CROSSFADE_MS * sampleRate) / 1000);
  let requestedTone = FLAT_TONE;
  let activeTone = FLAT_TONE;
  let cascade = FLAT_CASCADE;
  let previousCascade = null;
  let crossfadeFrame = 0;

  function setTone({ bassDb, trebleDb, isSmallSpeaker }) {
    const tone = { bassDb, trebleDb, isSmallSpeaker };
    requestedTone = isSameTone(tone, activeTone) ? activeTone : tone;
  }

  function startCrossfade() {
    previousCascade = cascade;
    cascade = createToneCascade(requestedTone, sampleRate);
    activeTone = requestedTone;
    crossfadeFrame = 0;
  }

  function processCrossfade(pcm) {
    const previousPcm = pcm.slice();
    previousCascade.process(previousPcm);
    cascade.process(pcm);
    for (let index = 0; index < pcm.length && crossfadeFrame < crossfadeFrameCount; index += 2, crossfadeFrame++) {
      const previousWeight = 0.5 + 0.5 * Math.cos((Math.PI * crossfadeFrame) / crossfadeFrameCount);
      pcm[index] += previousWeight * (previousPcm[index] - pcm[index]);
      pcm[index + 1] += previousWeight * (previousPcm[index + 1] - pcm[index + 1]);
    }
    if (crossfadeFrame === crossfadeFrameCount) previousCascade = null;
  }

  function process(pcm) {
    if (previousCascade === null && requestedTone !== activeTone) startCrossfade();
    if (previousCascade === null) cascade.process(pcm);
    else processCrossfade(pcm);
  }

  return { setTone, process };
}
