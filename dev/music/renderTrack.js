import { CHANNEL_COUNT, SAMPLE_RATE } from '@roomchoir/core/audio/format.js';

const STEPS_PER_BAR = 8;
const STEPS_PER_BEAT = 2;
/** Long enough for the last note and its echo to decay to silence. */
const TAIL_SECONDS = 4;
/** An exponential decay is 70 dB down after this many time constants. */
const DECAY_TIME_CONSTANTS = 8;

const PAD = { type: 'triangle', level: 0.08, attackSeconds: 0.7, decaySeconds: 0.7 };
const BASS = { type: 'triangle', level: 0.36, attackSeconds: 0.02, decaySeconds: 0.35 };
const BELL = { type: 'sine', level: 0.25, attackSeconds: 0.006, decaySeconds: 0.2 };

const getFrequencyHz = (pitch) => 440 * 2 ** ((pitch - 69) / 12);

function scheduleNote(destination, instrument, { pitch, startSeconds, pan }) {
  const { context } = destination;
  const peakSeconds = startSeconds + instrument.attackSeconds;
  const oscillator = new OscillatorNode(context, { type: instrument.type, frequency: getFrequencyHz(pitch) });
  const envelope = new GainNode(context, { gain: 0 });
  envelope.gain
    .setValueAtTime(0, startSeconds)
    .linearRampToValueAtTime(instrument.level, peakSeconds)
    .setTargetAtTime(0, peakSeconds, instrument.decaySeconds);
  oscillator.connect(envelope).connect(new StereoPannerNode(context, { pan })).connect(destination);
  oscillator.start(startSeconds);
  oscillator.stop(peakSeconds + DECAY_TIME_CONSTANTS * instrument.decaySeconds);
}

function createEcho(context, delaySeconds) {
  const input = new GainNode(context);
  const delay = new DelayNode(context, { delayTime: delaySeconds });
  input
    .connect(delay)
    .connect(new GainNode(context, { gain: 0.3 }))
    .connect(input);
  input.connect(context.destination);
  return input;
}

/** Adds the tail to the start, so that the buffer loops without a seam. */
function foldIntoLoop(rendered, loopFrames) {
  const loop = new AudioBuffer({ numberOfChannels: CHANNEL_COUNT, length: loopFrames, sampleRate: SAMPLE_RATE });
  for (let channel = 0; channel < CHANNEL_COUNT; channel += 1) {
    const samples = loop.getChannelData(channel);
    rendered.copyFromChannel(samples, channel);
    const tail = rendered.getChannelData(channel).subarray(loopFrames);
    for (let index = 0; index < tail.length; index += 1) samples[index] += tail[index];
  }
  return loop;
}

/** Synthesizes one of TRACKS, off the main thread, into an AudioBuffer that loops. */
export async function renderTrack({ beatsPerMinute, chords, pattern }) {
  const stepSeconds = 60 / beatsPerMinute / STEPS_PER_BEAT;
  const loopFrames = Math.round(chords.length * STEPS_PER_BAR * stepSeconds * SAMPLE_RATE);
  const context = new OfflineAudioContext(CHANNEL_COUNT, loopFrames + TAIL_SECONDS * SAMPLE_RATE, SAMPLE_RATE);
  const echo = createEcho(context, 1.5 * stepSeconds);

  chords.forEach(([bassPitch, ...pitches], bar) => {
    const getStartSeconds = (step) => (bar * STEPS_PER_BAR + step) * stepSeconds;
    pitches.forEach((pitch, index) => {
      scheduleNote(context.destination, PAD, { pitch, startSeconds: getStartSeconds(0), pan: index % 2 ? 0.4 : -0.4 });
    });
    for (const step of [0, 3, 6]) {
      scheduleNote(context.destination, BASS, { pitch: bassPitch, startSeconds: getStartSeconds(step), pan: 0 });
    }
    pattern.forEach((pitchIndex, step) => {
      if (pitchIndex === null) return;
      const pitch = pitches[pitchIndex] + 12;
      scheduleNote(echo, BELL, { pitch, startSeconds: getStartSeconds(step), pan: step % 2 ? 0.7 : -0.7 });
    });
  });

  return foldIntoLoop(await context.startRendering(), loopFrames);
}

/** Returns one second of a tone in each channel. Whole `frequenciesHz` loop without a seam. */
export function renderTones({ frequenciesHz, level }) {
  const buffer = new AudioBuffer({ numberOfChannels: CHANNEL_COUNT, length: SAMPLE_RATE, sampleRate: SAMPLE_RATE });
  frequenciesHz.forEach((frequencyHz, channel) => {
    const samples = buffer.getChannelData(channel);
    for (let index = 0; index < samples.length; index += 1) {
      samples[index] = level * Math.sin((2 * Math.PI * frequencyHz * index) / SAMPLE_RATE);
    }
  });
  return buffer;
}
