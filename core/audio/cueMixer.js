import { clamp } from '../clock/statistics.js';
import { CHANNEL_COUNT } from './format.js';
import { createPcmRing } from './pcmRing.js';

/** As far as a ring takes writes. */
const MUSIC_HISTORY_SECONDS = 4;
/** A cue gets its output frame this long before it must be written: time to synthesize it, with fresh clocks. */
const PREPARATION_SECONDS = 0.4;
/** About 4 ms of work in Hermes. A cue with little notice is synthesized in larger slices. */
const SLICE_FRAMES = 2048;
/** A speaker's tick. */
const TICK_SECONDS = 0.025;
/** Four times what Test sync schedules. A host cannot queue more. */
const MAX_CUE_COUNT = 16;

/** Adds scheduled cues to the music on its way to the output ring, whichever of the two is written first. */
export function createCueMixer({ ring, timing }) {
  const { sampleRate } = ring;
  const music = createPcmRing(MUSIC_HISTORY_SECONDS * sampleRate, 1);
  let pendingCues = [];
  let writtenCues = [];

  function writeMix(frame, pcm) {
    for (const { startFrame, samples } of writtenCues) {
      const endFrame = Math.min(startFrame + samples.length, frame + pcm.length / CHANNEL_COUNT);
      for (let cueFrame = Math.max(startFrame, frame); cueFrame < endFrame; cueFrame += 1) {
        const index = (cueFrame - frame) * CHANNEL_COUNT;
        const sample = samples[cueFrame - startFrame];
        // The volume limit is a gain, and holds only for samples within full scale.
        pcm[index] = clamp(pcm[index] + sample, -1, 1);
        pcm[index + 1] = clamp(pcm[index + 1] + sample, -1, 1);
      }
    }
    ring.write(frame, pcm);
  }

  function writeMusic(frame, pcm) {
    music.write(frame, pcm);
    writeMix(frame, pcm);
  }

  function synthesizeSlice(entry, noticeFrames) {
    const { cue, samples, startFrame, exactFrame, synthesizedCount } = entry;
    // The last tick is kept in reserve, because ticks can be late.
    const tickCount = Math.max(1, Math.floor(noticeFrames / (TICK_SECONDS * sampleRate)) - 1);
    const sliceFrames = Math.max(SLICE_FRAMES, Math.ceil((samples.length - synthesizedCount) / tickCount));
    entry.synthesizedCount = Math.min(samples.length, synthesizedCount + sliceFrames);
    for (let index = synthesizedCount; index < entry.synthesizedCount; index += 1) {
      samples[index] = cue.getSample((startFrame + index - exactFrame) / sampleRate);
    }
  }

  /** Advances one cue by a tick, and returns whether it is still pending. */
  function advanceCue(entry) {
    if (!entry.samples) {
      const exactFrame = entry.getFrame();
      if (exactFrame === null) return true;
      if (exactFrame > timing.getFirstWritableFrame() + PREPARATION_SECONDS * sampleRate) return true;
      const samples = new Float32Array(Math.floor((entry.cue.durationUs * sampleRate) / 1e6));
      Object.assign(entry, { samples, exactFrame, startFrame: Math.ceil(exactFrame), synthesizedCount: 0 });
    }
    const noticeFrames = entry.startFrame - timing.getFirstWritableFrame();
    if (noticeFrames < 0) return false;
    synthesizeSlice(entry, noticeFrames);
    if (entry.synthesizedCount < entry.samples.length) return true;
    const pcm = new Float32Array(entry.samples.length * CHANNEL_COUNT);
    music.read(entry.startFrame, pcm);
    writtenCues.push(entry);
    writeMix(entry.startFrame, pcm);
    return false;
  }

  function tick() {
    if (pendingCues.length > 0) pendingCues = pendingCues.filter(advanceCue);
    if (writtenCues.length > 0) {
      const firstFrame = timing.getFirstWritableFrame();
      writtenCues = writtenCues.filter(({ startFrame, samples }) => startFrame + samples.length > firstFrame);
    }
  }

  /** `getFrame()` gives the cue's fractional output frame, or null while that is unknown. */
  function scheduleCue(cue, getFrame) {
    if (pendingCues.length + writtenCues.length < MAX_CUE_COUNT) pendingCues.push({ cue, getFrame });
  }

  function cancelCues() {
    pendingCues = [];
  }

  return { writeMusic, readMusic: music.read, scheduleCue, cancelCues, tick };
}
