import { setBounded } from '../model/collections.js';
import { getDistinctEndpoints, isSameEndpoint } from '../model/endpoint.js';
import { MAX_PEER_COUNT } from './peerTable.js';

/** A computer with Wi-Fi, Ethernet, a VPN and a few virtual bridges. */
const MAX_ENDPOINT_COUNT = 8;
/** Ten minutes of searches. They are counted, not timed, so a device that wakes still calls everyone it knew. */
const MAX_UNANSWERED_SEARCH_COUNT = 130;

/** Every endpoint at which a device may be. None is trusted: only a handshake shows who is there. */
export function createAddressBook({ stores, peerTable }) {
  const entries = new Map();

  function add(id, endpoint) {
    const others = (entries.get(id)?.endpoints ?? []).filter((other) => !isSameEndpoint(other, endpoint));
    const endpoints = [endpoint, ...others].slice(0, MAX_ENDPOINT_COUNT);
    setBounded(entries, id, { endpoints, unansweredCount: 0 }, MAX_PEER_COUNT);
  }

  /** Drops the endpoints of each device that has been absent for too many searches in a row. */
  function countSearch(isResponsive) {
    entries.forEach((entry, id) => {
      entry.unansweredCount = isResponsive(id) ? 0 : entry.unansweredCount + 1;
      if (entry.unansweredCount > MAX_UNANSWERED_SEARCH_COUNT) entries.delete(id);
    });
  }

  /** The sender of its heartbeats first, and last the address at which a remembered device was saved. */
  function getEndpoints(id) {
    const candidates = [
      peerTable.get(id)?.endpoint,
      ...(entries.get(id)?.endpoints ?? []),
      stores.saved.getState().devices[id],
    ];
    return getDistinctEndpoints(candidates.filter(Boolean));
  }

  const getIds = () => [...new Set([...entries.keys(), ...Object.keys(stores.saved.getState().devices)])];

  return { add, countSearch, getEndpoints, getIds };
}
