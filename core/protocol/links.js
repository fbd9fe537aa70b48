import { createStepQueue } from '../scheduling/stepQueue.js';
import { DatagramType, decodeLinkDatagram } from './datagram.js';
import { createLinkAcceptor } from './linkAcceptor.js';
import { createLinkConnector } from './linkConnector.js';
import { createLinkTable } from './linkTable.js';

/** A client sends its request as soon as READY arrives. */
const REQUEST_TIMEOUT_MS = 5000;

/** Opens and accepts links. The first message of an accepted link is its request, which selects its handler. */
export function createLinks(context) {
  const { scheduler } = context;
  const requestHandlers = new Map();
  const linkTable = createLinkTable(context);
  const stepQueue = createStepQueue(scheduler);
  const connector = createLinkConnector(context, { linkTable, stepQueue });
  const acceptor = createLinkAcceptor(context, { linkTable, stepQueue, onLink: waitForRequest });

  const datagramHandlers = {
    [DatagramType.hello]: acceptor.handleHello,
    [DatagramType.welcome]: connector.handleAnswer,
    [DatagramType.initiate]: acceptor.handleInitiate,
    [DatagramType.ready]: connector.handleAnswer,
    [DatagramType.message]: linkTable.handleFrame,
    [DatagramType.close]: linkTable.handleClose,
  };

  function waitForRequest(link) {
    const cancelTimeout = scheduler.startTimeout(() => link.close('timeout'), REQUEST_TIMEOUT_MS);
    const handlers = {};
    requestHandlers.forEach((handleRequest, type) => {
      handlers[type] = (body) => {
        cancelTimeout();
        handleRequest(link, body);
      };
    });
    link.listen(handlers, cancelTimeout);
  }

  /**
   * Sends one request on a link of its own, and calls `onAnswer` with the reason for which the peer closes it, or with
   * `unreachable`. Returns a function that withdraws the request.
   */
  function sendRequest(peerId, type, createBody, onAnswer) {
    let openLink = null;
    const cancelConnect = connector.connect(peerId, {
      onFailure: () => onAnswer('unreachable'),
      onOpen(link) {
        openLink = link;
        link.listen({}, onAnswer);
        link.send(type, createBody());
      },
    });
    return () => (openLink ? openLink.close('stopped') : cancelConnect());
  }

  function handleDatagram(bytes, endpoint) {
    const datagram = decodeLinkDatagram(bytes);
    if (datagram) datagramHandlers[datagram.type]?.(datagram, endpoint);
  }

  return {
    connect: connector.connect,
    sendRequest,
    /** `handleRequest(link, body)` must close the link or listen to it. */
    onRequest: (type, handleRequest) => requestHandlers.set(type, handleRequest),
    handleDatagram,
    close: linkTable.close,
  };
}
