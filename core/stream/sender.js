import { PACKET_US } from '../audio/format.js';
import { createPacketizer } from '../audio/packetizer.js';
import { IDENTITY_CLOCK } from '../clock/sourceClock.js';
import { createBufferControl } from './bufferControl.js';
import { openDatagram, readCounter, readKeyId, readType, REPORT_TYPE } from './datagram.js';
import { createGrant, generateKey } from './grant.js';
import { decodeReportRequests } from './reportPayload.js';
import { createRoom } from './room.js';
import { createRoomStats } from './roomStats.js';
import { MAX_ANSWER_COUNT } from './sourcePayload.js';
import { createSpeakerStream } from './speakerStream.js';
import { createTransmitter } from './transmitter.js';

export const LOCAL_ROOM_ID = 'local';

/** Just over ten packets, so that a tick sends the beacon only while no audio flows. */
const BEACON_INTERVAL_US = 105_000;
/** A new audio key is used once every present speaker has confirmed it, or after this long. */
const KEY_ROTATION_TIMEOUT_US = 2e6;

/** The source's end of one session's stream. `onGrant(speakerId, grant)` hands over a grant with a new audio key. */
export function createStreamSender({ ports, bufferMode, onGrant }) {
  const { clock, cipher } = ports;
  const localRoom = createRoom(IDENTITY_CLOCK);
  const { timeline } = localRoom;
  const bufferControl = createBufferControl({
    timeline,
    bufferMode,
    startTimeUs: clock.getTimeUs(),
    maxStallMs: clock.maxStallMs,
  });
  const transmitter = createTransmitter({ ports, timeline, getAudioKey: () => audioKeys[0] });
  const packetizer = createPacketizer({ clock, onChunk: handleChunk });
  const speakers = new Map();
  const speakersByKeyId = new Map();
  let keyCount = 0;
  // The key in use, and during a rotation the next one.
  let audioKeys = [generateKey(cipher, keyCount++)];
  let rotationDeadlineUs = 0;
  let pendingAnswers = [];
  let nextBeaconUs = -Infinity;
  let localChunkCount = 0;
  let player = null;
  let isLocalAudible = true;
  let isPaused = false;
  let isCaptureBlocked = false;

  function handleChunk(chunk, half) {
    transmitter.sendChunk(chunk, half);
    localRoom.addChunk(localChunkCount++, chunk, clock.getTimeUs());
    if (half === 0) return;
    // A beacon that follows audio at once costs the speakers no wake-up of its own.
    if (clock.getTimeUs() >= nextBeaconUs - PACKET_US) updateSession(clock.getTimeUs());
    localRoom.renderMusic();
  }

  function updateEndpoints() {
    transmitter.setEndpoints(isPaused ? [] : [...speakers.values()].map((speaker) => speaker.endpoint));
  }

  const getGrant = (speaker) => createGrant(speaker.grantId, speaker.reportKey, audioKeys);

  function addSpeaker(id, endpoint) {
    speakersByKeyId.delete(speakers.get(id)?.reportKey.id);
    const speaker = createSpeakerStream({ cipher, id, keyId: keyCount++, endpoint, startTimeUs: clock.getTimeUs() });
    speakers.set(id, speaker);
    speakersByKeyId.set(speaker.reportKey.id, speaker);
    updateEndpoints();
    return getGrant(speaker);
  }

  function removeSpeaker(id) {
    if (!speakers.has(id)) return;
    speakersByKeyId.delete(speakers.get(id).reportKey.id);
    speakers.delete(id);
    bufferControl.removeRoom(id);
    updateEndpoints();
    audioKeys = [audioKeys[0], generateKey(cipher, keyCount++)];
    rotationDeadlineUs = clock.getTimeUs() + KEY_ROTATION_TIMEOUT_US;
    for (const speaker of speakers.values()) onGrant(speaker.id, getGrant(speaker));
  }

  function setEndpoint(id, { address, port }) {
    const speaker = speakers.get(id);
    if (!speaker || (speaker.endpoint.address === address && speaker.endpoint.port === port)) return;
    speaker.endpoint = { address, port };
    updateEndpoints();
  }

  function sendBeacon() {
    transmitter.sendBeacon(pendingAnswers);
    pendingAnswers = [];
  }

  function handleRequests(speaker, { isPing, missingChunkIds }, counter, receiveTimeUs) {
    const answer = { keyId: speaker.reportKey.id, reportNumber: counter, receiveTimeUs };
    if (isPing) transmitter.answerPing(answer, speaker.endpoint);
    else if (pendingAnswers.push(answer) === MAX_ANSWER_COUNT) sendBeacon();
    if (missingChunkIds.length === 0) return;
    // Fresh audio goes first.
    packetizer.tick(clock.getTimeUs());
    for (const chunkId of missingChunkIds) {
      if (speaker.reserveResend(chunkId, receiveTimeUs)) transmitter.resendChunk(chunkId, speaker.endpoint);
    }
  }

  function handleDatagram(bytes, endpoint, receiveTimeUs) {
    const speaker = speakersByKeyId.get(readKeyId(bytes));
    const counter = readCounter(bytes);
    if (!speaker || readType(bytes) !== REPORT_TYPE || !speaker.replayWindow.isFresh(counter)) return;
    openDatagram(speaker.reportKey, bytes, (payload) => {
      const requests = payload && speakers.get(speaker.id) === speaker && decodeReportRequests(payload);
      if (!requests || !speaker.replayWindow.acceptCounter(counter, receiveTimeUs)) return;
      if (speaker.replayWindow.isNewest(counter)) {
        speaker.recordReport(payload, receiveTimeUs);
        speaker.confirmedAudioKeyId = requests.audioKeyId;
        setEndpoint(speaker.id, endpoint);
      }
      handleRequests(speaker, requests, counter, receiveTimeUs);
    });
  }

  function getRooms(nowUs) {
    const rooms = isLocalAudible ? [{ id: LOCAL_ROOM_ID, status: localRoom.getStatus(nowUs) }] : [];
    speakers.forEach((speaker, id) => rooms.push({ id, status: speaker.getStatus(nowUs) }));
    return rooms;
  }

  function completeKeyRotation(nowUs) {
    const isReady = (speaker) => speaker.confirmedAudioKeyId === audioKeys[1].id || !speaker.getStatus(nowUs);
    if (nowUs >= rotationDeadlineUs || [...speakers.values()].every(isReady)) audioKeys = [audioKeys[1]];
  }

  function updateSession(nowUs) {
    nextBeaconUs = nowUs + BEACON_INTERVAL_US;
    if (audioKeys.length > 1) completeKeyRotation(nowUs);
    const rooms = getRooms(nowUs).filter((room) => room.status);
    bufferControl.update({ rooms, emittedEndUs: packetizer.getEmittedEndUs(), nowUs });
    if (speakers.size > 0) sendBeacon();
  }

  function tick() {
    const nowUs = clock.getTimeUs();
    packetizer.tick(nowUs);
    if (nowUs >= nextBeaconUs) updateSession(nowUs);
  }

  function getStats() {
    const nowUs = clock.getTimeUs();
    const bufferMs = localRoom.getBufferMs(nowUs);
    const slowRoomId = bufferControl.getSlowRoomId();
    const level = localRoom.getLevel(nowUs);
    const byId = {};
    for (const { id, status } of getRooms(nowUs)) {
      const hasWeakNetwork = id !== LOCAL_ROOM_ID && bufferControl.isUnrecoverable(id, nowUs);
      byId[id] = createRoomStats(status, {
        bufferMs,
        isSoundDue: level > 0,
        hasWeakNetwork,
        hasSlowOutput: id === slowRoomId,
      });
      byId[id].isPlaying = status !== null && status.isPlaying;
    }
    return { level, bufferMs, slowRoomId: byId[slowRoomId] ? slowRoomId : null, byId };
  }

  function setPlayer(nextPlayer) {
    player = nextPlayer;
    localRoom.setPlayer(isLocalAudible ? player : null);
  }

  /** A source that is not audible renders nothing. */
  function setLocalAudible(isAudible) {
    isLocalAudible = isAudible;
    setPlayer(player);
  }

  function setPaused(shouldPause) {
    isPaused = shouldPause;
    updateEndpoints();
  }

  function setCaptureBlocked(isBlocked) {
    isCaptureBlocked = isBlocked;
  }

  function close() {
    speakers.clear();
    setPaused(true);
    setPlayer(null);
  }

  return {
    pushCapture: (block) => (isCaptureBlocked ? 0 : packetizer.pushCapture(block)),
    tick,
    handleDatagram,
    addSpeaker,
    removeSpeaker,
    setEndpoint,
    setPlayer,
    setLocalAudible,
    setPaused,
    setCaptureBlocked,
    setBufferMode: bufferControl.setMode,
    getSilenceUs: (id) => speakers.get(id)?.getSilenceUs(clock.getTimeUs()) ?? Infinity,
    getStats,
    close,
  };
}
