import { createView } from './bytes.js';
import { createHello, createInitiate, openReady, openWelcome } from './curveHandshake.js';
import { DatagramType, encodeLinkDatagram } from './datagram.js';
import { HandshakePriority } from './handshakePriority.js';
import { getRetransmissionDelayMs } from './retransmission.js';

/** For each answer. Covers a phone whose Wi-Fi is in power saving, and a peer that is still being discovered. */
const ANSWER_TIMEOUT_MS = 4000;

/** The client's side of the handshake. */
export function createLinkConnector({ ports, scheduler, identity, peerTable, addressBook }, { linkTable, stepQueue }) {
  const expectedAnswers = new Map();

  /** Calls `onOpen(link)` or `onFailure()`, always later, unless the returned function cancels the attempt. */
  function connect(peerId, { onOpen, onFailure }) {
    const releaseFastTicks = scheduler.holdFastTicks();
    let linkId = null;
    let cancelStep = null;

    function endStep() {
      cancelStep();
      expectedAnswers.delete(linkId);
    }

    function finish() {
      endStep();
      releaseFastTicks();
    }

    /** Calls `attempt` now and with backoff, until the step ends or times out. */
    function retry(attempt, startMs = scheduler.getTimeMs(), retryCount = 0) {
      if (scheduler.getTimeMs() - startMs >= ANSWER_TIMEOUT_MS) {
        finish();
        onFailure();
        return;
      }
      const delayMs = getRetransmissionDelayMs(retryCount + 1);
      cancelStep = scheduler.startTimeout(() => retry(attempt, startMs, retryCount + 1), delayMs);
      attempt();
    }

    function startWhenDiscovered() {
      const publicKey = peerTable.get(peerId)?.publicKey;
      if (!publicKey) return;
      endStep();
      cancelStep = stepQueue.enqueue(createHello(publicKey, ports.cipher), HandshakePriority.firstHalf, sendHello);
    }

    function sendHello({ state, payload }) {
      function handleWelcome(answer, endpoint) {
        const welcome = openWelcome(state, answer);
        if (!welcome) return;
        endStep();
        const steps = createInitiate(welcome, identity.getKeyPair(), identity.getMetadata(), ports.cipher);
        cancelStep = stepQueue.enqueue(steps, HandshakePriority.secondHalf, (result) => sendInitiate(result, endpoint));
      }
      linkId = createView(state.transient.publicKey).getUint32(0);
      expectedAnswers.set(linkId, { type: DatagramType.welcome, handle: handleWelcome });
      const datagram = encodeLinkDatagram(DatagramType.hello, linkId, payload);
      retry(() => ports.socket.send(datagram, addressBook.getEndpoints(peerId)));
    }

    function sendInitiate({ linkKey, payload }, welcomeEndpoint) {
      function handleReady(answer, endpoint) {
        const metadata = openReady(linkKey, answer);
        if (!metadata) return;
        const link = linkTable.add({ linkId, linkKey, isClient: true, endpoint, peer: { id: peerId, ...metadata } });
        finish();
        onOpen(link);
      }
      expectedAnswers.set(linkId, { type: DatagramType.ready, handle: handleReady });
      addressBook.add(peerId, welcomeEndpoint);
      const datagram = encodeLinkDatagram(DatagramType.initiate, linkId, payload);
      retry(() => ports.socket.send(datagram, addressBook.getEndpoints(peerId)));
    }

    retry(startWhenDiscovered);
    return finish;
  }

  function handleAnswer({ type, linkId, payload }, endpoint) {
    const expected = expectedAnswers.get(linkId);
    if (expected?.type === type) expected.handle(payload, endpoint);
  }

  return { connect, handleAnswer };
}
