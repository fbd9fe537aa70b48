import { formatEndpoint } from '../model/endpoint.js';
import { deriveDeviceId } from '../peers/identity.js';
import { createKeyedRateLimiter } from '../scheduling/rateLimiter.js';
import { createReady, createWelcome, HELLO_BYTES, openCookie } from './curveHandshake.js';
import { DatagramType, encodeLinkDatagram } from './datagram.js';
import { HandshakePriority } from './handshakePriority.js';

/** Outlasts both of the client's answer timeouts. The cookie key is discarded then. */
const HANDSHAKE_LIFETIME_MS = 10_000;
/** A handshake takes about 50 ms of an old phone's thread, so strangers get at most a tenth of it. */
const UNKNOWN_DEVICE_RATE = { perKey: { burstCount: 5, refillMs: 2000 }, total: { burstCount: 10, refillMs: 500 } };
/** A budget of their own keeps known devices reachable while strangers exhaust theirs. */
const KNOWN_DEVICE_RATE = { perKey: { burstCount: 10, refillMs: 500 }, total: { burstCount: 20, refillMs: 250 } };
/** A corrupted INITIATE must not end the handshake, and repeated ones must not cost unbounded work. */
const MAX_INITIATE_COUNT = 3;

/** The server's side of the handshake. Calls `onLink(link)` for each client that has proved its key. */
export function createLinkAcceptor(context, { linkTable, stepQueue, onLink }) {
  const { ports, scheduler, identity, peerTable } = context;
  const handshakes = new Map();
  const unknownDeviceLimiter = createKeyedRateLimiter(scheduler, UNKNOWN_DEVICE_RATE);
  const knownDeviceLimiter = createKeyedRateLimiter(scheduler, KNOWN_DEVICE_RATE);

  function startHandshake(linkId, hello, endpoint, priority) {
    const handshake = { state: null, welcome: null, ready: null, isVerifying: false, initiateCount: 0 };
    handshakes.set(linkId, handshake);
    stepQueue.enqueue(createWelcome(hello, identity.getKeyPair(), ports.cipher), priority, (result) => {
      if (!result) {
        handshakes.delete(linkId);
        return;
      }
      handshake.state = result.state;
      handshake.welcome = encodeLinkDatagram(DatagramType.welcome, linkId, result.payload);
      scheduler.startTimeout(() => handshakes.delete(linkId), HANDSHAKE_LIFETIME_MS);
      ports.socket.send(handshake.welcome, [endpoint]);
    });
  }

  function handleHello({ linkId, payload }, endpoint) {
    if (payload.length !== HELLO_BYTES || linkTable.isIdInUse(linkId)) return;
    const handshake = handshakes.get(linkId);
    if (handshake) {
      if (handshake.welcome) ports.socket.send(handshake.welcome, [endpoint]);
      return;
    }
    // HELLO does not name its sender, so the budget is chosen by its endpoint.
    const isKnown = peerTable.hasKnownDeviceAt(endpoint);
    const limiter = isKnown ? knownDeviceLimiter : unknownDeviceLimiter;
    if (!limiter.tryAcquire(formatEndpoint(endpoint))) return;
    const priority = isKnown ? HandshakePriority.firstHalf : HandshakePriority.unknownDevice;
    startHandshake(linkId, new Uint8Array(payload), endpoint, priority);
  }

  function handleInitiate({ linkId, payload }, endpoint) {
    const handshake = handshakes.get(linkId);
    if (!handshake?.state || handshake.isVerifying) return;
    const initiate = openCookie(handshake.state, payload);
    if (!initiate) return;
    if (handshake.ready) {
      ports.socket.send(handshake.ready, [endpoint]);
      return;
    }
    if (handshake.initiateCount === MAX_INITIATE_COUNT) return;
    handshake.initiateCount += 1;
    handshake.isVerifying = true;
    const steps = createReady(initiate, identity.getKeyPair(), identity.getMetadata());
    stepQueue.enqueue(steps, HandshakePriority.secondHalf, (result) => {
      handshake.isVerifying = false;
      if (!result || linkTable.isIdInUse(linkId)) return;
      const peer = { id: deriveDeviceId(result.clientPublicKey), ...result.clientMetadata };
      handshake.ready = encodeLinkDatagram(DatagramType.ready, linkId, result.payload);
      onLink(linkTable.add({ linkId, linkKey: result.linkKey, isClient: false, endpoint, peer }));
      ports.socket.send(handshake.ready, [endpoint]);
    });
  }

  return { handleHello, handleInitiate };
}
