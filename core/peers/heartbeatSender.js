import { getDistinctEndpoints } from '../model/endpoint.js';
import { encodeHeartbeat } from '../protocol/heartbeat.js';

const POLL_INTERVAL_MS = 500;
/** Every 3 s. A missed heartbeat is asked for again, so loss alone never makes a peer lost. */
const HEARTBEAT_POLL_COUNT = 6;
/** Every 4.5 s, for devices that are remembered or were seen before, and do not answer now. */
const SEARCH_POLL_COUNT = 9;
/** A changed heartbeat is repeated at this many polls, in case of packet loss. */
const REPEAT_POLL_COUNT = 3;

/** Decides when heartbeats go out, and to which endpoints. */
export function createHeartbeatSender({ ports, stores, scheduler, identity, peerTable, addressBook }) {
  const searchCountsById = new Map();
  let datagrams = null;
  let announcedRole = null;
  let pollCount = 0;
  let repeatCount = 0;
  let cancelPolling = null;

  /** A device that still waits for the system's capture consent is not a source to the others yet. */
  function getRole() {
    const { role, source } = stores.session.getState();
    return source?.state === 'starting' ? 'idle' : role;
  }

  function encodeDatagrams() {
    announcedRole = getRole();
    const { publicKey } = identity.getKeyPair();
    const heartbeat = { ...identity.getMetadata(), publicKey, instanceId: identity.instanceId, role: announcedRole };
    datagrams = { plain: encodeHeartbeat(heartbeat), probe: encodeHeartbeat({ ...heartbeat, isReplyRequested: true }) };
  }

  /** Without a local network, a datagram would leave through the mobile one. */
  function send(datagram, endpoints) {
    const { isConnected } = stores.network.getState();
    if (cancelPolling && isConnected && endpoints.length > 0) ports.socket.send(datagram, endpoints);
  }

  const sendHeartbeat = (endpoints) => send(datagrams.plain, endpoints);
  const sendProbe = (endpoints) => send(datagrams.probe, endpoints);

  function sendToPresentPeers() {
    const presentPeers = peerTable.getAll().filter((peer) => !peer.isLost);
    sendHeartbeat(presentPeers.map((peer) => peer.endpoint));
  }

  function getProbeIds() {
    const overduePeers = peerTable.getAll().filter((peer) => !peer.isLost && !peerTable.isResponsive(peer.id));
    const isSearchDue = pollCount % SEARCH_POLL_COUNT === 0;
    const absentIds = isSearchDue ? addressBook.getIds().filter((id) => !peerTable.isResponsive(id)) : [];
    return [...searchCountsById.keys(), ...overduePeers.map((peer) => peer.id), ...absentIds];
  }

  function poll() {
    pollCount += 1;
    peerTable.expirePeers();
    if (repeatCount > 0 || pollCount % HEARTBEAT_POLL_COUNT === 0) sendToPresentPeers();
    repeatCount = Math.max(repeatCount - 1, 0);
    if (pollCount % SEARCH_POLL_COUNT === 0) addressBook.countSearch(peerTable.isResponsive);
    const probeIds = getProbeIds();
    if (probeIds.length > 0) sendProbe(getDistinctEndpoints(probeIds.flatMap(addressBook.getEndpoints)));
    searchCountsById.forEach((count, id) => {
      if (count > 1) searchCountsById.set(id, count - 1);
      else searchCountsById.delete(id);
    });
  }

  /** Probes every endpoint of a device now, and again at the next few polls unless `endSearch` is called. */
  function startSearch(id) {
    searchCountsById.set(id, REPEAT_POLL_COUNT);
    sendProbe(addressBook.getEndpoints(id));
  }

  function announceChange() {
    encodeDatagrams();
    repeatCount = REPEAT_POLL_COUNT;
    sendToPresentPeers();
  }

  function start() {
    if (cancelPolling) return;
    cancelPolling = scheduler.startInterval(poll, POLL_INTERVAL_MS);
    peerTable.expirePeers();
  }

  function stop() {
    cancelPolling?.();
    cancelPolling = null;
  }

  encodeDatagrams();
  stores.identity.subscribe(announceChange);
  stores.session.subscribe(() => getRole() !== announcedRole && announceChange());

  return { start, stop, sendHeartbeat, sendProbe, startSearch, endSearch: (id) => searchCountsById.delete(id) };
}
