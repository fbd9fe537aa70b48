import { setBounded } from '../model/collections.js';
import { createTokenBucket } from '../scheduling/rateLimiter.js';
import { createLink } from './link.js';

/** Spread over longer than a burst of loss lasts. */
const CLOSE_REPEAT_DELAYS_MS = [20, 60, 150];
/** Two sessions of the largest size. */
const MAX_CLOSED_LINK_COUNT = 64;
const CLOSE_REPLY_RATE = { burstCount: 32, refillMs: 50 };

/**
 * The open links, by id. A closed link's CLOSE is kept as the answer to any later frame, so a peer that was asleep or
 * out of range learns at once that the conversation is over.
 */
export function createLinkTable(context) {
  const { ports, stores, scheduler } = context;
  const links = new Map();
  const closeDatagrams = new Map();
  const pendingRepeats = new Set();
  const closeReplyBucket = createTokenBucket(scheduler, CLOSE_REPLY_RATE);

  function scheduleRepeat(datagram, endpoints, delayMs) {
    const releaseFastTicks = scheduler.holdFastTicks();
    function sendRepeat() {
      pendingRepeats.delete(sendRepeat);
      ports.socket.send(datagram, endpoints);
      releaseFastTicks();
    }
    pendingRepeats.add(sendRepeat);
    scheduler.startTimeout(sendRepeat, delayMs);
  }

  function add(options) {
    function handleRelease(closeDatagram, endpoints) {
      links.delete(options.linkId);
      setBounded(closeDatagrams, options.linkId, closeDatagram, MAX_CLOSED_LINK_COUNT);
      if (!closeDatagram) return;
      ports.socket.send(closeDatagram, endpoints);
      for (const delayMs of CLOSE_REPEAT_DELAYS_MS) scheduleRepeat(closeDatagram, endpoints, delayMs);
    }
    const link = createLink(context, { ...options, onRelease: handleRelease });
    links.set(options.linkId, link);
    return link;
  }

  function handleFrame({ linkId, payload }, endpoint) {
    const closeDatagram = closeDatagrams.get(linkId);
    if (!closeDatagram) links.get(linkId)?.handleFrame(payload, endpoint);
    else if (closeReplyBucket.tryAcquire()) ports.socket.send(closeDatagram, [endpoint]);
  }

  /** Sends the repeats at once, since no tick follows. */
  function close() {
    links.forEach((link) => link.close('stopped'));
    pendingRepeats.forEach((sendRepeat) => sendRepeat());
  }

  // A frame from the new address is what moves the peer's end of a link.
  stores.network.subscribe(({ addresses }, previous) => {
    if (addresses !== previous.addresses) links.forEach((link) => link.send('ping', {}));
  });

  return {
    add,
    isIdInUse: (linkId) => links.has(linkId) || closeDatagrams.has(linkId),
    handleFrame,
    handleClose: ({ linkId, payload }) => links.get(linkId)?.handleClose(payload),
    close,
  };
}
