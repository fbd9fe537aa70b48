import { FADE_US } from '../audio/format.js';
import { createJitterBuffer } from '../audio/jitterBuffer.js';
import { createBufferTimeline } from './bufferTimeline.js';

/** The worst need is held for one to two of these periods, so that it survives lost reports. */
const NEED_PERIOD_US = 500_000;
const UNSYNCHRONIZED_STATUS = { isPlaying: false, syncErrorUs: 0, ratePpm: 0 };

/** One room's end of the stream, the same on a speaker and on the source: chunks in, a player fed, a status out. */
export function createRoom(sourceClock) {
  const jitterBuffer = createJitterBuffer();
  const timeline = createBufferTimeline();
  const feed = { jitterBuffer, timeline, sourceClock };
  let player = null;
  let hasHadPlayer = false;
  let periodEndUs = -Infinity;
  let worstAgeUs = 0;
  let previousWorstAgeUs = 0;

  function advancePeriod(nowUs) {
    if (nowUs < periodEndUs) return;
    previousWorstAgeUs = worstAgeUs;
    worstAgeUs = 0;
    periodEndUs = nowUs + NEED_PERIOD_US;
  }

  /** Records how long after its capture some audio arrived, or was given up. */
  function recordAge(ageUs, nowUs) {
    advancePeriod(nowUs);
    if (ageUs > worstAgeUs) worstAgeUs = ageUs;
  }

  function addChunk(index, chunk, arrivalTimeUs) {
    jitterBuffer.addChunk(index, chunk);
    if (chunk.wasHeld || !sourceClock.isLocked()) return;
    recordAge(sourceClock.toSourceTime(arrivalTimeUs) - chunk.captureTimeUs, arrivalTimeUs);
  }

  /** A chunk must arrive this long before it sounds: the output's lead, and the fade that ends the previous write. */
  const getNoticeUs = () => (player ? player.getLeadMs() * 1000 : 0) + FADE_US;

  function setPlayer(nextPlayer) {
    if (nextPlayer === player) return;
    player?.setFeed(null);
    // An output is reopened after sleep, and a clock that stood still would take the old chunks for fresh ones.
    if (hasHadPlayer) jitterBuffer.dropChunks();
    hasHadPlayer = true;
    player = nextPlayer;
    player?.setFeed(feed);
  }

  function getStatus(nowUs) {
    advancePeriod(nowUs);
    const playback = player?.getStatus() ?? UNSYNCHRONIZED_STATUS;
    return {
      isSynchronized: playback !== UNSYNCHRONIZED_STATUS,
      isPlaying: playback.isPlaying,
      isAudioBlocked: false,
      syncErrorUs: playback.syncErrorUs,
      ratePpm: playback.ratePpm,
      leadMs: player ? player.getLeadMs() : 0,
      neededBufferMs: player ? (Math.max(worstAgeUs, previousWorstAgeUs) + getNoticeUs()) / 1000 : 0,
      lossPercent: 0,
      roundTripUs: 0,
      driftPpm: 0,
      clockOffsetUs: 0,
    };
  }

  const getBufferMs = (nowUs) =>
    sourceClock.isLocked() ? Math.round(timeline.getBufferUs(sourceClock.toSourceTime(nowUs)) / 1000) : null;

  /** The peak of the audio that is due now, rounded up to a hundredth. */
  function getLevel(nowUs) {
    if (!sourceClock.isLocked()) return 0;
    const sourceTimeUs = sourceClock.toSourceTime(nowUs);
    return Math.ceil(100 * jitterBuffer.getPeak(sourceTimeUs - timeline.getBufferUs(sourceTimeUs))) / 100;
  }

  return {
    timeline,
    addChunk,
    recordAge,
    setPlayer,
    getStatus,
    getBufferMs,
    /** The greatest age at which a chunk can still be played in full. */
    getMaxAgeUs: (nowUs) => timeline.getBufferUs(sourceClock.toSourceTime(nowUs)) - getNoticeUs(),
    getLevel,
    getSlackUs: () => player?.getSlackUs() ?? 0,
    renderMusic: () => player?.renderMusic(),
    stopMusic: () => player?.stopMusic(),
  };
}
