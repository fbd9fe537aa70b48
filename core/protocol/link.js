import { getDistinctEndpoints } from '../model/endpoint.js';
import { REJOIN_TIMEOUT_MS } from '../model/limits.js';
import { DatagramType } from './datagram.js';
import { createLinkCipher } from './linkCipher.js';
import { createMessageQueue } from './messageQueue.js';
import { closeReasonSchema, frameSchema, parseMessage } from './messages.js';
import { getRetransmissionDelayMs } from './retransmission.js';

/** Longer than a healthy stream takes to be reported as activity, so that such a link sends nothing. */
const PING_AFTER_SILENCE_MS = 700;
/** A dragged slider costs at most 20 sealed datagrams a second for each speaker. */
const COALESCING_INTERVAL_MS = 50;
/** More consecutive losses than this suggest that the peer has moved. */
const MAX_SINGLE_ENDPOINT_RETRY_COUNT = 3;

/**
 * One authenticated conversation with `peer`, such as an invitation and the playback that follows it. It outlives
 * outages and address changes, and ends when either side closes it or after its silence timeout.
 * `onRelease` gets the sealed CLOSE datagram to deliver, or null when the peer closed.
 */
export function createLink({ ports, scheduler, addressBook }, { peer, endpoint: firstEndpoint, onRelease, ...keys }) {
  const cipher = createLinkCipher(keys);
  const queue = createMessageQueue();
  const releaseFastTicks = scheduler.holdFastTicks();
  let endpoint = firstEndpoint;
  let listener = null;
  let lastReceivedMs = scheduler.getTimeMs();
  let silenceTimeout = { durationMs: REJOIN_TIMEOUT_MS, setMs: lastReceivedMs };
  let transmittedMs = -Infinity;
  let flushedMs = -Infinity;
  let retryCount = 0;
  let isAcknowledgementDue = false;
  let cancelTimer = null;
  let isClosed = false;

  const getSilenceMs = () => scheduler.getTimeMs() - lastReceivedMs;

  function getTargetEndpoints() {
    if (retryCount <= MAX_SINGLE_ENDPOINT_RETRY_COUNT) return [endpoint];
    return getDistinctEndpoints([endpoint, ...addressBook.getEndpoints(peer.id)]);
  }

  function transmit() {
    isAcknowledgementDue = false;
    transmittedMs = scheduler.getTimeMs();
    ports.socket.send(cipher.seal(DatagramType.message, queue.createFrame()), getTargetEndpoints());
  }

  function getNextTransmissionMs() {
    if (queue.hasUnacknowledged()) return transmittedMs + getRetransmissionDelayMs(retryCount);
    return queue.hasCoalesced() ? flushedMs + COALESCING_INTERVAL_MS : lastReceivedMs + PING_AFTER_SILENCE_MS;
  }

  function prepareTransmission() {
    if (queue.hasUnacknowledged()) {
      retryCount += 1;
    } else if (queue.hasCoalesced()) {
      flushedMs = scheduler.getTimeMs();
      queue.flushCoalesced();
    } else {
      queue.enqueue('ping', {});
    }
  }

  function transmitWhenDue() {
    if (getNextTransmissionMs() <= scheduler.getTimeMs()) {
      prepareTransmission();
      transmit();
    }
    cancelTimer?.();
    cancelTimer = scheduler.startTimeout(handleTimer, getNextTransmissionMs() - scheduler.getTimeMs());
  }

  function handleTimer() {
    if (scheduler.getTimeMs() < Math.max(lastReceivedMs, silenceTimeout.setMs) + silenceTimeout.durationMs) {
      transmitWhenDue();
      return;
    }
    close('timeout');
    listener.onClose('timeout');
  }

  function release(closeDatagram) {
    isClosed = true;
    cancelTimer();
    onRelease(closeDatagram, getTargetEndpoints());
    releaseFastTicks();
  }

  /** Ends the link without calling its own `onClose`. Messages that are still unacknowledged are dropped. */
  function close(reason) {
    if (!isClosed) release(cipher.seal(DatagramType.close, reason));
  }

  function handleClose(payload) {
    const reason = cipher.open(DatagramType.close, payload, closeReasonSchema);
    if (!reason) return;
    release(null);
    listener.onClose(reason);
  }

  function handleFrame(payload, senderEndpoint) {
    const frame = cipher.open(DatagramType.message, payload, frameSchema);
    if (!frame) return;
    endpoint = senderEndpoint;
    lastReceivedMs = scheduler.getTimeMs();
    retryCount = 0;
    isAcknowledgementDue = frame.messages.length > 0;
    for (const [type, unparsedBody] of queue.acceptFrame(frame)) {
      const body = parseMessage(type, unparsedBody);
      if (body) listener.handlers[type]?.(body);
      if (isClosed) return;
    }
    if (isAcknowledgementDue || queue.hasUntransmitted()) transmit();
    transmitWhenDue();
  }

  function send(type, body) {
    if (isClosed) return;
    queue.enqueue(type, body);
    transmit();
    transmitWhenDue();
  }

  /** Like `send`, but bodies of one type that follow quickly are merged into one message. */
  function sendCoalesced(type, body) {
    if (isClosed) return;
    queue.coalesce(type, body);
    transmitWhenDue();
  }

  /** Replaces the message handlers, which are keyed by type, and the `onClose(reason)` callback. */
  function listen(handlers, onClose) {
    listener = { handlers, onClose };
  }

  /** Counts the authenticated stream datagrams of the same peer as activity. */
  function reportStreamSilence(silenceUs) {
    lastReceivedMs = Math.max(lastReceivedMs, scheduler.getTimeMs() - silenceUs / 1000);
  }

  /** A changed timeout counts from now, so that shortening it does not end the link at once. */
  function setSilenceTimeoutMs(durationMs) {
    if (durationMs !== silenceTimeout.durationMs) silenceTimeout = { durationMs, setMs: scheduler.getTimeMs() };
  }

  transmitWhenDue();

  return {
    peer,
    listen,
    send,
    sendCoalesced,
    close,
    handleFrame,
    handleClose,
    reportStreamSilence,
    setSilenceTimeoutMs,
    getSilenceMs,
    getEndpoint: () => endpoint,
  };
}
