import { getNextTimestamp } from '../backup/timestamps.js';
import { omitKey } from '../model/collections.js';
import { updateStore } from '../stores/updateStore.js';

/** The hosts that may play here without a dialog. */
export function createTrust({ stores, getWallTimeMs }) {
  const isTrusted = (hostId) => hostId in stores.saved.getState().trustedHosts;

  function getChangeTimestamp(hostId) {
    const { trustedHosts, revokedHosts } = stores.saved.getState();
    return getNextTimestamp(getWallTimeMs(), trustedHosts[hostId]?.grantedAt, revokedHosts[hostId]);
  }

  /** For a host that is already trusted, only the name changes. */
  function grant(hostId, hostName) {
    const { trustedHosts, revokedHosts } = stores.saved.getState();
    const grantedAt = trustedHosts[hostId]?.grantedAt ?? getChangeTimestamp(hostId);
    updateStore(stores.saved, {
      trustedHosts: { ...trustedHosts, [hostId]: { hostId, hostName, grantedAt } },
      revokedHosts: isTrusted(hostId) ? revokedHosts : omitKey(revokedHosts, hostId),
    });
  }

  function revoke(hostId) {
    if (!isTrusted(hostId)) return;
    const { trustedHosts, revokedHosts } = stores.saved.getState();
    updateStore(stores.saved, {
      trustedHosts: omitKey(trustedHosts, hostId),
      revokedHosts: { ...revokedHosts, [hostId]: getChangeTimestamp(hostId) },
    });
  }

  return { isTrusted, grant, revoke };
}
