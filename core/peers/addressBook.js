import { setBounded } from '../model/collections.js';
import { isSameEndpoint } from '../model/endpoint.js';

/** A computer with Wi-Fi, Ethernet, a VPN and a few virtual bridges. */
const MAX_ENDPOINT_COUNT = 8;
/** Four times the largest session. */
export const MAX_PEER_COUNT = 128;

/** Every endpoint at which a device may be. None is trusted: only a handshake shows who is there. */
export function createAddressBook({ stores }) {
  const endpointsById = new Map();

  function add(id, endpoint) {
    const others = (endpointsById.get(id) ?? []).filter((other) => !isSameEndpoint(other, endpoint));
    setBounded(endpointsById, id, [endpoint, ...others].slice(0, MAX_ENDPOINT_COUNT), MAX_PEER_COUNT);
  }

  /** The newest first, and last the address at which a remembered device was saved. */
  function getEndpoints(id) {
    const endpoints = endpointsById.get(id) ?? [];
    const saved = stores.saved.getState().devices[id];
    if (!saved || endpoints.some((endpoint) => isSameEndpoint(endpoint, saved))) return endpoints;
    return [...endpoints, { address: saved.address, port: saved.port }];
  }

  const getIds = () => [...new Set([...endpointsById.keys(), ...Object.keys(stores.saved.getState().devices)])];

  return { add, getEndpoints, getIds };
}
