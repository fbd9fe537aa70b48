import { formatEndpoint, isSameEndpoint } from '../model/endpoint.js';
import { PEER_LOST_TIMEOUT_MS } from '../model/limits.js';
import { areBytesEqual } from '../protocol/bytes.js';
import { MAX_PEER_COUNT } from './addressBook.js';

/** One heartbeat interval, and a second for its delivery. */
const OVERDUE_MS = 4000;
/** A lost peer stays listed for longer than a session waits for it. */
const REMOVAL_TIMEOUT_MS = 60_000;

/** What the heartbeats say of each device. Calls `onChange` when that changes, and not for a mere repeat. */
export function createPeerTable({ stores, scheduler, getWallTimeMs }, onChange) {
  const peers = new Map();
  let peersByEndpoint = new Map();

  const getSilenceMs = (peer) => scheduler.getTimeMs() - peer.heardMs;

  function isKnownDevice(id) {
    const { devices, trustedHosts } = stores.saved.getState();
    return id in devices || id in trustedHosts;
  }

  function isResponsive(id) {
    return peers.has(id) && getSilenceMs(peers.get(id)) < OVERDUE_MS;
  }

  function commitChange() {
    const oldestFirst = [...peers.values()].sort((first, second) => first.heardMs - second.heardMs);
    peersByEndpoint = new Map(oldestFirst.map((peer) => [formatEndpoint(peer.endpoint), peer]));
    onChange();
  }

  /** Returns the peer if `body` only repeats its last heartbeat, which then needs no parsing. */
  function refresh(body, endpoint) {
    const peer = peersByEndpoint.get(formatEndpoint(endpoint));
    if (!peer || peer.isLost || !areBytesEqual(peer.body, body)) return null;
    peer.heardMs = scheduler.getTimeMs();
    return peer;
  }

  /** Anyone can send a heartbeat under any key, so a peer that still answers at its endpoint is not replaced. */
  function record(id, heartbeat, body, endpoint) {
    if (isResponsive(id) && !isSameEndpoint(peers.get(id).endpoint, endpoint)) return;
    if (!peers.has(id) && peers.size >= MAX_PEER_COUNT && !isKnownDevice(id)) return;
    const times = { heardMs: scheduler.getTimeMs(), lastSeenAt: getWallTimeMs() };
    peers.set(id, { ...heartbeat, ...times, id, endpoint, body: new Uint8Array(body), isLost: false });
    commitChange();
  }

  function expirePeers() {
    let hasChanged = false;
    for (const peer of peers.values()) {
      const silenceMs = getSilenceMs(peer);
      if (silenceMs < (peer.isLost ? REMOVAL_TIMEOUT_MS : PEER_LOST_TIMEOUT_MS)) continue;
      if (peer.isLost) peers.delete(peer.id);
      peer.isLost = true;
      peer.lastSeenAt = getWallTimeMs() - Math.round(silenceMs);
      hasChanged = true;
    }
    if (hasChanged) commitChange();
  }

  function hasKnownDeviceAt(endpoint) {
    const peer = peersByEndpoint.get(formatEndpoint(endpoint));
    return peer !== undefined && isKnownDevice(peer.id);
  }

  return {
    get: (id) => peers.get(id),
    getAll: () => [...peers.values()],
    isResponsive,
    hasKnownDeviceAt,
    refresh,
    record,
    expirePeers,
  };
}
