import base64 from 'base64-js';

import { isSameEndpoint } from '../model/endpoint.js';
import { PEER_LOST_TIMEOUT_MS } from '../model/limits.js';
import { areBytesEqual } from '../protocol/bytes.js';

/** Four times the largest session. */
export const MAX_PEER_COUNT = 128;
/** One heartbeat interval, and a second for its delivery. */
const OVERDUE_MS = 4000;
/** A lost peer stays listed for longer than a session waits for it. */
const REMOVAL_TIMEOUT_MS = 60_000;

/** What the heartbeats say of each device. Calls `onChange` when that changes, and not for a mere repeat. */
export function createPeerTable({ stores, scheduler, savedDevices, getWallTimeMs }, onChange) {
  const peers = new Map();

  const getSilenceMs = (peer) => scheduler.getTimeMs() - peer.lastReceivedMs;

  function isKnownDevice(id) {
    const { devices, trustedHosts } = stores.saved.getState();
    return id in devices || id in trustedHosts;
  }

  function isResponsive(id) {
    return peers.has(id) && getSilenceMs(peers.get(id)) < OVERDUE_MS;
  }

  function findPeer(predicate) {
    for (const peer of peers.values()) if (predicate(peer)) return peer;
    return null;
  }

  /** A full table takes a stranger only in place of a lost peer. */
  function tryReserveEntry(id) {
    if (peers.has(id) || peers.size < MAX_PEER_COUNT || isKnownDevice(id)) return true;
    return peers.delete(findPeer((peer) => peer.isLost)?.id);
  }

  /** Returns the peer if `body` only repeats its last heartbeat, which then needs no parsing. */
  function refresh(version, body, endpoint) {
    const peer = findPeer((other) => isSameEndpoint(other.endpoint, endpoint) && areBytesEqual(other.body, body));
    if (!peer || peer.isLost || peer.version !== version) return null;
    peer.lastReceivedMs = scheduler.getTimeMs();
    return peer;
  }

  /** Anyone can send a heartbeat under any key, so a peer that still answers at its endpoint is not replaced. */
  function record(id, heartbeat, body, endpoint) {
    if (isResponsive(id) && !isSameEndpoint(peers.get(id).endpoint, endpoint)) return;
    if (!tryReserveEntry(id)) return;
    const times = { lastReceivedMs: scheduler.getTimeMs(), lastSeenAt: getWallTimeMs() };
    const instanceId = base64.fromByteArray(heartbeat.instanceId);
    peers.set(id, { ...heartbeat, ...times, id, instanceId, endpoint, body: new Uint8Array(body), isLost: false });
    onChange();
  }

  function markLost(peer) {
    peer.isLost = true;
    peer.lastSeenAt = Math.max(getWallTimeMs() - Math.round(getSilenceMs(peer)), 0);
    savedDevices.update(peer.id, { lastSeenAt: peer.lastSeenAt });
  }

  function expirePeers() {
    let hasChanged = false;
    for (const peer of peers.values()) {
      const silenceMs = getSilenceMs(peer);
      if (silenceMs < (peer.isLost ? REMOVAL_TIMEOUT_MS : PEER_LOST_TIMEOUT_MS)) continue;
      if (!peer.isLost) markLost(peer);
      if (silenceMs >= REMOVAL_TIMEOUT_MS) peers.delete(peer.id);
      hasChanged = true;
    }
    if (hasChanged) onChange();
  }

  function hasKnownDeviceAt(endpoint) {
    return findPeer((peer) => isSameEndpoint(peer.endpoint, endpoint) && isKnownDevice(peer.id)) !== null;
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
