import { COUNTED_BOX_OVERHEAD_BYTES } from './box.js';
import { encodeJson } from './bytes.js';
import { LINK_HEADER_BYTES, MAX_DATAGRAM_BYTES } from './datagram.js';

/** The JSON of a frame without messages, with two 10-digit counts. */
const EMPTY_FRAME_BYTES = 66;
const MAX_MESSAGE_BYTES = MAX_DATAGRAM_BYTES - LINK_HEADER_BYTES - COUNTED_BOX_OVERHEAD_BYTES - EMPTY_FRAME_BYTES;

/**
 * Delivers messages in order and exactly once over frames that may be lost, repeated or reordered. Each frame starts
 * at the oldest unacknowledged message, so any frame that arrives can be delivered without a reorder buffer.
 */
export function createMessageQueue() {
  const unacknowledged = [];
  const coalescedBodies = new Map();
  let acknowledgedCount = 0;
  let transmittedCount = 0;
  let receivedCount = 0;

  function append(type, body) {
    const message = [type, body];
    // The extra byte is the comma between messages.
    const byteCount = encodeJson(message).length + 1;
    if (byteCount > MAX_MESSAGE_BYTES) {
      throw new RangeError(`Message "${type}" has ${byteCount} bytes; the limit is ${MAX_MESSAGE_BYTES}.`);
    }
    unacknowledged.push({ message, byteCount });
  }

  /** Holds `body` back until `flushCoalesced`, merged over any held body of the same type. */
  function coalesce(type, body) {
    coalescedBodies.set(type, { ...coalescedBodies.get(type), ...body });
  }

  function flushCoalesced() {
    coalescedBodies.forEach((body, type) => append(type, body));
    coalescedBodies.clear();
  }

  function enqueue(type, body) {
    flushCoalesced();
    append(type, body);
  }

  function createFrame() {
    const messages = [];
    let totalByteCount = 0;
    for (const { message, byteCount } of unacknowledged) {
      totalByteCount += byteCount;
      if (totalByteCount > MAX_MESSAGE_BYTES) break;
      messages.push(message);
    }
    transmittedCount = Math.max(transmittedCount, acknowledgedCount + messages.length);
    return { receivedCount, firstIndex: acknowledgedCount, messages };
  }

  /** Returns the messages of `frame` that were not delivered before. */
  function acceptFrame(frame) {
    const newlyAcknowledgedCount = Math.min(frame.receivedCount, transmittedCount) - acknowledgedCount;
    acknowledgedCount += unacknowledged.splice(0, Math.max(newlyAcknowledgedCount, 0)).length;
    if (frame.firstIndex > receivedCount) return [];
    const messages = frame.messages.slice(receivedCount - frame.firstIndex);
    receivedCount += messages.length;
    return messages;
  }

  return {
    enqueue,
    coalesce,
    flushCoalesced,
    createFrame,
    acceptFrame,
    hasCoalesced: () => coalescedBodies.size > 0,
    hasUnacknowledged: () => unacknowledged.length > 0,
    hasUntransmitted: () => acknowledgedCount + unacknowledged.length > transmittedCount,
  };
}
