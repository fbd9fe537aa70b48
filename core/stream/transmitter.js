import { AUDIO_TYPE, BEACON_TYPE, readUint32, sealDatagram } from './datagram.js';
import { encodeAudio, encodeBeacon, MAX_STAMP_LAG } from './sourcePayload.js';

/** 1.28 s of sealed chunks, more than the largest buffer. */
const HISTORY_COUNT = 256;

/**
 * Seals each of a source's datagrams once and sends it to every endpoint. The time of a send is read after sealing,
 * and travels in a later datagram, so that a slow or asynchronous cipher does not bias the speakers' clock fits.
 */
export function createTransmitter({ ports, timeline, getAudioKey }) {
  const { clock, cipher, socket } = ports;
  const history = new Array(HISTORY_COUNT).fill(null);
  let counter = readUint32(cipher.getRandomBytes(4), 0);
  // A chunk id is the packet's seq times two, plus one for its second half.
  let newestChunkId = (2 * readUint32(cipher.getRandomBytes(4), 0) - 1) >>> 0;
  let endpointOrders = [];
  let orderIndex = 0;
  let stamp = null;

  /** Only the first endpoint of a send is stamped exactly, so each takes that turn. */
  function setEndpoints(endpoints) {
    endpointOrders = endpoints.map((endpoint, index) => [...endpoints.slice(index), ...endpoints.slice(0, index)]);
  }

  function createPrefix(timeUs) {
    counter += 1;
    return { chunkId: newestChunkId, timeUs, stampLag: 0, stampUs: 0, change: timeline.getNewestChange() };
  }

  function attachStamp(prefix) {
    if (stamp && counter - stamp.counter <= MAX_STAMP_LAG) {
      prefix.stampLag = counter - stamp.counter;
      prefix.stampUs = stamp.timeUs;
    }
    stamp = null;
    return prefix;
  }

  function sendToAll(datagram, stampedCounter) {
    if (endpointOrders.length === 0) return;
    if (stampedCounter !== null) orderIndex += 1;
    const endpoints = endpointOrders[orderIndex % endpointOrders.length];
    if (stampedCounter !== null) stamp = { counter: stampedCounter, timeUs: clock.getTimeUs() };
    socket.send(datagram, endpoints);
  }

  /** Sends one half, 0 or 1, of a packet. */
  function sendChunk(chunk, half) {
    const chunkId = (newestChunkId + 1) >>> 0;
    newestChunkId = chunkId;
    if (endpointOrders.length === 0) return;
    const payload = encodeAudio(attachStamp(createPrefix(chunk.captureTimeUs)), chunk);
    // The second half queues behind the first, so its delay is never the lowest.
    const stampedCounter = half === 0 ? counter : null;
    sealDatagram({ key: getAudioKey(), type: AUDIO_TYPE, counter, payload }, (datagram) => {
      sendToAll(datagram, stampedCounter);
      history[chunkId % HISTORY_COUNT] = { chunkId, datagram };
    });
  }

  function sendBeacon(answers) {
    const payload = encodeBeacon(attachStamp(createPrefix(clock.getTimeUs())), answers);
    const stampedCounter = counter;
    sealDatagram({ key: getAudioKey(), type: BEACON_TYPE, counter, payload }, (datagram) =>
      sendToAll(datagram, stampedCounter),
    );
  }

  function sendToOne(datagram, endpoint) {
    if (endpointOrders.length > 0) socket.send(datagram, [endpoint]);
  }

  function answerPing(answer, endpoint) {
    const payload = encodeBeacon(createPrefix(clock.getTimeUs()), [answer]);
    sealDatagram({ key: getAudioKey(), type: BEACON_TYPE, counter, payload }, (datagram) =>
      sendToOne(datagram, endpoint),
    );
  }

  function resendChunk(chunkId, endpoint) {
    const entry = history[chunkId % HISTORY_COUNT];
    if (entry?.chunkId === chunkId) sendToOne(entry.datagram, endpoint);
  }

  return { setEndpoints, sendChunk, sendBeacon, answerPing, resendChunk };
}
