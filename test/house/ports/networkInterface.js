import { DEFAULT_UDP_PORT } from '@roomchoir/core/model/limits.js';

import { createSystemState } from './systemState.js';

/** A Linux socket's default 208 KiB receive buffer holds about this many audio datagrams' payloads. */
const RECEIVE_BUFFER_DATAGRAMS = 200;
/** RFC 6762 delays a shared record's response by 20 to 120 ms. */
const RESOLVE_DELAY_RANGE_US = [20_000, 120_000];

const isRouted = (address) => address.startsWith('192.168.');

/** A machine's Wi-Fi interface, behind the `socket`, `discovery` and `network` ports. */
export function createNetworkInterface({ scheduler, random, network, name }, { addresses, port = DEFAULT_UDP_PORT }) {
  const state = createSystemState({ isConnected: true, name: 'Home', canRequestName: false, addresses });
  let assignedAddresses = addresses;
  let conditions = null;
  let isReachable = true;
  let isSuspended = false;
  let stallEndUs = 0;
  let socket = null;
  let publication = null;

  const isOnline = () => state.getState().isConnected && isReachable && !isSuspended;
  const getEndpoint = () => ({ address: assignedAddresses.find(isRouted), port });
  const announceService = () => network.exchangeServices(networkInterface);

  function receive({ bytes, from, to }) {
    const target = socket;
    if (!target || !isOnline() || to.port !== port || target.queuedCount >= RECEIVE_BUFFER_DATAGRAMS) return;
    target.queuedCount += 1;
    target.thread.post(() => {
      target.queuedCount -= 1;
      if (socket === target) target.onDatagram(bytes.slice(), { ...from }, target.clockPort.getTimeUs());
    });
  }

  function receiveService(service) {
    const target = publication;
    target.thread.postAfter(random.getUniform(...RESOLVE_DELAY_RANGE_US), () => {
      if (publication === target) target.onService(service);
    });
  }

  const networkInterface = {
    name,
    isOnline,
    receive,
    receiveService,
    hasRoutedAddress: (address) => assignedAddresses.includes(address) && isRouted(address),
    getConditions: () => conditions,
    getStallEndUs: () => stallEndUs,
    isPublishing: () => publication !== null && isOnline(),
    getService: () => ({ ...publication.record, addresses: [...assignedAddresses] }),
  };
  network.addInterface(networkInterface);

  function createSocketPort(thread, clockPort) {
    async function open(onDatagram) {
      socket = { thread, clockPort, onDatagram, queuedCount: 0 };
      return { port };
    }
    function send(callerBytes, endpoints) {
      if (socket?.thread !== thread) return;
      const bytes = new Uint8Array(callerBytes);
      const from = getEndpoint();
      for (const to of endpoints) network.transmit(networkInterface, { bytes, from, to: { ...to } });
    }
    function close() {
      if (socket?.thread === thread) socket = null;
    }
    thread.addExitListener(close);
    return { open: thread.guardCall(open), send, close };
  }

  function createDiscoveryPort(thread) {
    function start(record, onService) {
      if (!thread.isAlive()) return;
      publication = { thread, record, onService };
      announceService();
    }
    function stop() {
      if (publication?.thread === thread) publication = null;
    }
    thread.addExitListener(stop);
    return { start, stop };
  }

  function setConnected(isConnected) {
    state.setState({ isConnected, name: isConnected ? 'Home' : null, addresses: isConnected ? assignedAddresses : [] });
    announceService();
  }

  return {
    getEndpoint,
    createPorts: (thread, clockPort) => ({
      socket: createSocketPort(thread, clockPort),
      discovery: createDiscoveryPort(thread),
      network: state.createPort(thread),
    }),
    setSuspended(shouldSuspend) {
      isSuspended = shouldSuspend;
    },
    controls: {
      setConnected,
      setReachable(shouldBeReachable) {
        isReachable = shouldBeReachable;
      },
      setAddresses(newAddresses) {
        assignedAddresses = newAddresses;
        if (state.getState().isConnected) setConnected(true);
      },
      setConditions(changes) {
        conditions = { ...conditions, ...changes };
      },
      stall(durationMs) {
        stallEndUs = scheduler.getTimeUs() + durationMs * 1000;
      },
    },
  };
}
