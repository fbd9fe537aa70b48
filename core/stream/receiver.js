import { createSourceClock } from '../clock/sourceClock.js';
import { isBeyondRecovery } from './bufferControl.js';
import { AUDIO_TYPE, BEACON_TYPE, openDatagram, readCounter, readKeyId, readType } from './datagram.js';
import { createDatagramBatcher } from './datagramBatcher.js';
import { importKey } from './grant.js';
import { createLossTracker, MIN_REQUEST_INTERVAL_US } from './lossTracker.js';
import { createReplayWindow } from './replayWindow.js';
import { createReporter } from './reporter.js';
import { createRoom } from './room.js';
import { createRoomStats, SILENCE_TIMEOUT_US } from './roomStats.js';
import { decodeAudio, decodeBeacon } from './sourcePayload.js';

/** Beacons that announce audio for this long, with none arriving, mean that the network drops large datagrams. */
const AUDIO_BLOCKED_US = 500_000;
/** Longer than the pause between two tracks. */
const DIGITAL_SILENCE_US = 4e6;
const NO_CHUNK_IDS = [];

/** A speaker's end of one session's stream. */
export function createStreamReceiver({ ports, grant, endpoint }) {
  const { clock, cipher, socket } = ports;
  const reportKey = importKey(cipher, grant.reportKey);
  const sourceClock = createSourceClock({ onRestart: handleClockStep });
  const room = createRoom(sourceClock);
  const reporter = createReporter({ clock, reportKey, sourceClock, send: sendToSource });
  const replayWindow = createReplayWindow();
  const losses = createLossTracker();
  const batcher = createDatagramBatcher({ getSlackUs, processBatch });
  const audioKeys = new Map();
  let newestAudioKeyId = 0;
  let endpoints = [endpoint];
  let isClosed = false;
  let hasReceived = false;
  let hasUnrenderedAudio = false;
  let lastDatagramUs = clock.getTimeUs();
  let lastAudioUs = -Infinity;
  let lastSoundUs = -Infinity;
  // The first and the latest beacon since the last chunk that announced audio which did not arrive.
  let firstMissUs = Infinity;
  let lastMissUs = -Infinity;

  function sendToSource(datagram) {
    if (!isClosed) socket.send(datagram, endpoints);
  }

  function handleClockStep() {
    room.stopMusic();
    reporter.restartSchedule();
  }

  /** The previous key stays for resends. */
  function updateGrant({ audioKeys: grantedKeys }) {
    for (const key of grantedKeys) if (!audioKeys.has(key.id)) audioKeys.set(key.id, importKey(cipher, key));
    for (const id of [...audioKeys.keys()].slice(0, -3)) if (id !== grantedKeys[0].id) audioKeys.delete(id);
    newestAudioKeyId = grantedKeys[grantedKeys.length - 1].id;
  }

  function getStatus(nowUs) {
    const status = room.getStatus(nowUs);
    status.isAudioBlocked = lastMissUs - firstMissUs > AUDIO_BLOCKED_US && nowUs - lastMissUs < SILENCE_TIMEOUT_US;
    status.lossPercent = losses.getLossPercent();
    status.roundTripUs = reporter.getRoundTripUs();
    status.driftPpm = sourceClock.getDriftPpm();
    if (sourceClock.isLocked()) status.clockOffsetUs = sourceClock.getOffsetUs(nowUs);
    return status;
  }

  function takeMissingChunkIds(nowUs) {
    if (!losses.hasMissing()) return NO_CHUNK_IDS;
    if (!sourceClock.isLocked()) {
      losses.expireBefore(Infinity);
      return NO_CHUNK_IDS;
    }
    const sourceTimeUs = sourceClock.toSourceTime(nowUs);
    const expiryTimeUs = sourceTimeUs - room.getMaxAgeUs(nowUs);
    room.recordAge(sourceTimeUs - losses.expireBefore(expiryTimeUs), nowUs);
    return losses.takeDueChunkIds(expiryTimeUs, nowUs);
  }

  function sendReportIfDue() {
    const nowUs = clock.getTimeUs();
    const missingChunkIds = takeMissingChunkIds(nowUs);
    if (missingChunkIds.length === 0 && !reporter.isReportDue(nowUs)) return;
    reporter.sendReport(getStatus(nowUs), { audioKeyId: newestAudioKeyId, missingChunkIds }, nowUs);
  }

  function handlePrefix({ change, stampLag, stampUs }, counter) {
    room.timeline.addChange(change);
    const stampedReceiveUs = stampLag > 0 ? replayWindow.getReceiveTimeUs(counter - stampLag) : NaN;
    if (!Number.isNaN(stampedReceiveUs)) sourceClock.addDownlinkSample(stampUs, stampedReceiveUs);
  }

  function handleAudio({ prefix, chunk }, receiveTimeUs) {
    const hadMissing = losses.hasMissing();
    const index = losses.toIndex(prefix.chunkId);
    const couldHaveBeenLost = losses.recordChunk(index, chunk.captureTimeUs) && losses.isLossy();
    // Counting the time of a resend grows the buffer before the first loss falls into a stall, instead of after it.
    const resendUs = couldHaveBeenLost ? reporter.getTypicalRoundTripUs() + MIN_REQUEST_INTERVAL_US : 0;
    room.addChunk(index, chunk, receiveTimeUs + resendUs);
    lastAudioUs = receiveTimeUs;
    firstMissUs = Infinity;
    // The second half of a packet follows the first at once.
    if (prefix.chunkId % 2 === 1 || hadMissing) hasUnrenderedAudio = true;
  }

  function handleBeacon({ prefix, answers }, receiveTimeUs) {
    sourceClock.addDownlinkSample(prefix.timeUs, receiveTimeUs);
    for (const answer of answers) reporter.handleAnswer(answer, { sendTimeUs: prefix.timeUs, receiveTimeUs });
    if (!losses.recordNewestSent(prefix.chunkId, prefix.timeUs)) return;
    firstMissUs = Math.min(firstMissUs, receiveTimeUs);
    lastMissUs = receiveTimeUs;
  }

  function processDatagram({ bytes, receiveTimeUs }) {
    const type = readType(bytes);
    const key = audioKeys.get(readKeyId(bytes));
    const counter = readCounter(bytes);
    if (!key || (type !== AUDIO_TYPE && type !== BEACON_TYPE) || !replayWindow.isFresh(counter)) return;
    openDatagram(key, bytes, (payload) => {
      const message = payload && (type === AUDIO_TYPE ? decodeAudio(payload) : decodeBeacon(payload, reportKey.id));
      if (isClosed || !message || !replayWindow.acceptCounter(counter, receiveTimeUs)) return;
      hasReceived = true;
      lastDatagramUs = receiveTimeUs;
      handlePrefix(message.prefix, counter);
      if (type === AUDIO_TYPE) handleAudio(message, receiveTimeUs);
      else handleBeacon(message, receiveTimeUs);
    });
  }

  /** Audio that an asynchronous cipher opens later is rendered by the player's next tick. */
  function processBatch(batch) {
    batch.forEach(processDatagram);
    if (losses.hasMissing()) sendReportIfDue();
    if (hasUnrenderedAudio) room.renderMusic();
    hasUnrenderedAudio = false;
  }

  function getSlackUs() {
    return losses.isLossy() ? 0 : room.getSlackUs() - (clock.maxStallMs ?? 0) * 1000;
  }

  function tick() {
    batcher.flushIfDue(clock.getTimeUs());
    sendReportIfDue();
  }

  function getState(status, nowUs) {
    if (!hasReceived) return 'connecting';
    if (!status) return 'reconnecting';
    if (status.isAudioBlocked) return 'audioBlocked';
    if (status.isPlaying) return nowUs - lastSoundUs < DIGITAL_SILENCE_US ? 'playing' : 'hostSilent';
    return nowUs - Math.max(lastAudioUs, lastMissUs) < SILENCE_TIMEOUT_US ? 'buffering' : 'hostSilent';
  }

  function getStats() {
    const nowUs = clock.getTimeUs();
    const status = nowUs - lastDatagramUs < SILENCE_TIMEOUT_US ? getStatus(nowUs) : null;
    const bufferMs = room.getBufferMs(nowUs);
    const dueLevel = room.getLevel(nowUs);
    const level = status?.isPlaying ? dueLevel : 0;
    if (level > 0) lastSoundUs = nowUs;
    const hasWeakNetwork = status !== null && isBeyondRecovery(status);
    const stats = createRoomStats(status, { bufferMs, isSoundDue: dueLevel > 0, hasWeakNetwork, hasSlowOutput: false });
    return { level, bufferMs, state: getState(status, nowUs), room: stats };
  }

  function setEndpoint(nextEndpoint) {
    endpoints = [nextEndpoint];
  }

  function close() {
    isClosed = true;
    room.setPlayer(null);
  }

  updateGrant(grant);
  return {
    tick,
    handleDatagram: (bytes, senderEndpoint, receiveTimeUs) => batcher.addDatagram(bytes, receiveTimeUs),
    setPlayer: room.setPlayer,
    updateGrant,
    setEndpoint,
    getSilenceUs: () => clock.getTimeUs() - lastDatagramUs,
    getStats,
    close,
  };
}
