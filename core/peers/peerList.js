import { PROTOCOL_VERSION } from '../protocol/version.js';
import { updateStore } from '../stores/updateStore.js';

/** Two devices share four hexadecimal digits once in 65,536 cases. */
const SUFFIX_LENGTH = 4;

function getUpdateNeeded(version) {
  if (version === PROTOCOL_VERSION) return null;
  return version > PROTOCOL_VERSION ? 'self' : 'peer';
}

function describePeer({ id, instanceId, name, platform, role, endpoint, lastSeenAt, isLost, version }) {
  const state = isLost ? 'lost' : 'available';
  return {
    id,
    instanceId,
    name,
    platform,
    role,
    ...endpoint,
    lastSeenAt,
    state,
    updateNeeded: getUpdateNeeded(version),
  };
}

/** What a link proves of its peer, in the fields of the `peers` store. */
export const describeLinkPeer = (link) => ({ ...link.peer, ...link.getEndpoint(), updateNeeded: null });

/** Keeps the `peers` store: the heartbeats' claims, overridden by what the current session knows. */
export function createPeerList({ stores, peerTable, getWallTimeMs }) {
  let overridesById = {};
  let overridesJson = '{}';

  function collectPeers() {
    const peers = new Map(peerTable.getAll().map((peer) => [peer.id, describePeer(peer)]));
    for (const [id, overrides] of Object.entries(overridesById)) {
      const peer = peers.get(id);
      if (overrides.state === 'declined' && peer?.state !== 'available') continue;
      const isDescribedByLink = 'name' in overrides;
      const { instanceId = null, lastSeenAt = getWallTimeMs() } = stores.peers.getState().byId[id] ?? {};
      if (isDescribedByLink) peers.set(id, { instanceId, lastSeenAt, ...overrides });
      else if (peer) peers.set(id, { ...peer, ...overrides });
    }
    return [...peers.values()];
  }

  function publish() {
    const { devices } = stores.saved.getState();
    const getLabel = (peer) => devices[peer.id]?.alias ?? peer.name;
    const peers = collectPeers();
    const labelCounts = new Map();
    for (const label of [stores.identity.getState().name, ...peers.map(getLabel)]) {
      labelCounts.set(label.toLowerCase(), (labelCounts.get(label.toLowerCase()) ?? 0) + 1);
    }
    const byId = {};
    for (const peer of peers) {
      const label = getLabel(peer);
      const isAmbiguous = labelCounts.get(label.toLowerCase()) > 1;
      byId[peer.id] = { ...peer, displayName: isAmbiguous ? `${label} (${peer.id.slice(0, SUFFIX_LENGTH)})` : label };
    }
    updateStore(stores.peers, { byId });
  }

  function setSessionOverrides(nextOverridesById) {
    const nextOverridesJson = JSON.stringify(nextOverridesById);
    if (nextOverridesJson === overridesJson) return;
    overridesJson = nextOverridesJson;
    overridesById = nextOverridesById;
    publish();
  }

  function getDisplayName(id) {
    const [firstIdGroup] = id.split('-');
    const saved = stores.saved.getState().devices[id];
    return stores.peers.getState().byId[id]?.displayName ?? saved?.alias ?? saved?.name ?? firstIdGroup;
  }

  /** Like `getDisplayName`, but never a name that only a heartbeat claims. */
  function getProvenName({ id, name }) {
    if (stores.peers.getState().byId[id]?.name === name) return getDisplayName(id);
    return stores.saved.getState().devices[id]?.alias ?? name;
  }

  /** The other sources on the network that speak this protocol version. */
  function getSources() {
    const peers = Object.values(stores.peers.getState().byId);
    return peers.filter((peer) => peer.role === 'source' && peer.state !== 'lost' && !peer.updateNeeded);
  }

  stores.identity.subscribe(publish);
  stores.saved.subscribe((state, previous) => state.devices !== previous.devices && publish());

  return { publish, setSessionOverrides, getDisplayName, getProvenName, getSources };
}
