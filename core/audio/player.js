import { createOutputClock } from '../clock/outputClock.js';
import { createChannelMixer } from './channelMixer.js';
import { createCueMixer } from './cueMixer.js';
import { createMusicRenderer } from './musicRenderer.js';
import { createToneFilter } from './tone.js';

/** Spans one concealed gap and the start of the next run, so that neither changes what the screens say. */
const PLAYING_HOLD_US = 300_000;

/**
 * Plays a feed and cues into one output ring. A feed is `{ jitterBuffer, timeline, sourceClock }`, and a frame sounds
 * at its capture time plus the timeline's buffer, on the source's clock, less the advance.
 */
export function createPlayer({ clock, ring }) {
  const { sampleRate } = ring;
  const outputClock = createOutputClock(sampleRate);
  const channelMixer = createChannelMixer(sampleRate);
  const toneFilter = createToneFilter(sampleRate);
  let feed = null;
  let advanceUs = 0;
  let ringLeadUs = ring.getLeadMs() * 1000;
  let nextTimestampUs = -Infinity;
  let isMusicSuppressed = false;

  const timing = {
    toSourceTime: (frame) => feed.sourceClock.toSourceTime(outputClock.toTime(frame) + advanceUs),
    toFrame: (sourceTimeUs) => outputClock.toFrame(feed.sourceClock.toLocalTime(sourceTimeUs) - advanceUs),
    getFirstWritableFrame: () => Math.max(0, Math.ceil(outputClock.toFrame(clock.getTimeUs() + ringLeadUs))),
    getNoiseUs: outputClock.getNoiseUs,
  };

  function applyShaping(pcm) {
    channelMixer.process(pcm);
    toneFilter.process(pcm);
  }

  const mixer = createCueMixer({ ring, timing });
  const renderer = createMusicRenderer({ sampleRate, timing, shape: applyShaping, mixer });
  const isSynchronized = () => feed !== null && feed.sourceClock.isLocked() && outputClock.isLocked();

  function renderMusic() {
    if (isSynchronized() && !isMusicSuppressed) renderer.render(feed);
  }

  function stopMusic() {
    if (outputClock.isLocked()) renderer.stopRun();
  }

  function tick() {
    const nowUs = clock.getTimeUs();
    if (nowUs >= nextTimestampUs || !outputClock.isLocked()) {
      const timestamp = ring.readTimestamp();
      if (timestamp) outputClock.addTimestamp(timestamp);
      ringLeadUs = ring.getLeadMs() * 1000;
      nextTimestampUs = nowUs + outputClock.getReadingIntervalUs();
    }
    renderMusic();
    if (outputClock.isLocked()) mixer.tick();
  }

  function setFeed(nextFeed) {
    if (nextFeed !== feed) stopMusic();
    feed = nextFeed;
  }

  function setAdvanceUs(nextAdvanceUs) {
    if (nextAdvanceUs !== advanceUs) renderer.requestJump();
    advanceUs = nextAdvanceUs;
  }

  function setShaping({ channel, ...tone }) {
    channelMixer.setChannel(channel);
    toneFilter.setTone(tone);
  }

  function setMusicSuppressed(isSuppressed) {
    if (isSuppressed) stopMusic();
    isMusicSuppressed = isSuppressed;
  }

  function scheduleCue(cue, { sourceTimeUs, localTimeUs }) {
    mixer.scheduleCue(cue, () => {
      if (localTimeUs !== undefined) return outputClock.toFrame(localTimeUs);
      return isSynchronized() ? timing.toFrame(sourceTimeUs) : null;
    });
  }

  /** The playback half of a room's report. `syncErrorUs` is the playback error plus both clocks' uncertainty. */
  function getStatus() {
    if (!isSynchronized()) return null;
    const nowUs = clock.getTimeUs();
    const endFrame = renderer.getSustainedEndFrame();
    return {
      // Music is suppressed only to make room for chirps.
      isPlaying: isMusicSuppressed || (endFrame > 0 && outputClock.toTime(endFrame) > nowUs - PLAYING_HOLD_US),
      syncErrorUs: renderer.getErrorUs() + outputClock.getUncertaintyUs() + feed.sourceClock.getUncertaintyUs(nowUs),
      ratePpm: renderer.getDriftRate() * 1e6,
    };
  }

  return {
    tick,
    renderMusic,
    stopMusic,
    setFeed,
    setAdvanceUs,
    setShaping,
    setMusicSuppressed,
    scheduleCue,
    cancelCues: mixer.cancelCues,
    getStatus,
    isReady: outputClock.isLocked,
    getSlackUs: () => (renderer.countSlackFrames() * 1e6) / sampleRate,
    getAdvanceUs: () => advanceUs,
    getLeadMs: () => (ringLeadUs + advanceUs) / 1000,
  };
}
