import { endpointSchema, formatEndpoint, isSameEndpoint } from '../model/endpoint.js';
import { deviceIdSchema } from '../model/schemas.js';
import { decodeHeartbeat, getHeartbeatBody, hasReplyRequest } from '../protocol/heartbeat.js';
import { createKeyedRateLimiter } from '../scheduling/rateLimiter.js';
import { createCloneDetector } from './cloneDetector.js';
import { createHeartbeatSender } from './heartbeatSender.js';
import { deriveDeviceId } from './identity.js';

/** Bounds the parsing and the replies that unsealed datagrams cause. A full house starting at once fits the burst. */
const UNSEALED_RATE = { perKey: { burstCount: 20, refillMs: 200 }, total: { burstCount: 150, refillMs: 100 } };
const LOOKUP_INTERVAL_MS = 250;
const LOOKUP_TIMEOUT_MS = 3000;

/** Finds the other devices and lets them find this one, while it is discoverable or in a session. */
export function createPresence(context) {
  const { ports, stores, scheduler, peerTable, addressBook, getSelfId } = context;
  const sender = createHeartbeatSender(context);
  const cloneDetector = createCloneDetector(context);
  const unknownDeviceLimiter = createKeyedRateLimiter(scheduler, UNSEALED_RATE);
  const knownDeviceLimiter = createKeyedRateLimiter(scheduler, UNSEALED_RATE);
  const lookups = new Set();
  let isDiscoverable = true;
  let isStarted = false;
  let advertisementKey = null;

  const isIdle = () =>
    stores.session.getState().role === 'idle' && !Object.values(stores.prompts.getState()).some(Boolean);
  const isActive = () => isStarted && (isDiscoverable || !isIdle());

  function tryAcquireBudget(endpoint) {
    const limiter = peerTable.hasKnownDeviceAt(endpoint) ? knownDeviceLimiter : unknownDeviceLimiter;
    return limiter.tryAcquire(formatEndpoint(endpoint));
  }

  function isOwnEndpoint({ address, port }) {
    return port === stores.identity.getState().port && stores.network.getState().addresses.includes(address);
  }

  function handleService(service) {
    const id = deviceIdSchema.safeParse(service.id).data;
    const endpoints = service.addresses
      .map((address) => ({ address, port: service.port }))
      .filter((endpoint) => endpointSchema.safeParse(endpoint).success && !isOwnEndpoint(endpoint));
    if (!id || endpoints.length === 0) return;
    for (const endpoint of endpoints) addressBook.add(id, endpoint);
    sender.startSearch(id);
  }

  function updateActivity() {
    if (isActive()) sender.start();
    else sender.stop();

    const { id, port } = stores.identity.getState();
    const { isConnected, addresses } = stores.network.getState();
    const nextKey = isActive() && isConnected ? [id, ...addresses].join() : null;
    if (nextKey === advertisementKey) return;
    if (advertisementKey !== null) ports.discovery.stop();
    advertisementKey = nextKey;
    if (nextKey === null) return;
    addressBook.getIds().forEach(sender.startSearch);
    ports.discovery.start({ id, port }, handleService);
  }

  function completeSearches(id, endpoint) {
    sender.endSearch(id);
    lookups.forEach((lookup) => isSameEndpoint(lookup.endpoint, endpoint) && lookup.finish(id));
  }

  function handleChangedHeartbeat(bytes, endpoint) {
    const heartbeat = decodeHeartbeat(bytes);
    if (!heartbeat) return;
    const id = deriveDeviceId(heartbeat.publicKey);
    if (id === getSelfId()) {
      cloneDetector.sendProof(heartbeat.instanceId, endpoint);
    } else {
      const wasResponsive = peerTable.isResponsive(id);
      addressBook.add(id, endpoint);
      peerTable.record(id, heartbeat, getHeartbeatBody(bytes), endpoint);
      const hasAppeared = !wasResponsive && peerTable.isResponsive(id);
      if (heartbeat.isReplyRequested || hasAppeared) sender.sendHeartbeat([endpoint]);
    }
    completeSearches(id, endpoint);
  }

  function handleHeartbeat(bytes, endpoint) {
    const unchangedPeer = peerTable.refresh(bytes[0], getHeartbeatBody(bytes), endpoint);
    if (unchangedPeer) {
      if (hasReplyRequest(bytes) && tryAcquireBudget(endpoint)) sender.sendHeartbeat([endpoint]);
      completeSearches(unchangedPeer.id, endpoint);
    } else if (tryAcquireBudget(endpoint)) {
      handleChangedHeartbeat(bytes, endpoint);
    }
  }

  function handleCloneProof(bytes, endpoint) {
    if (tryAcquireBudget(endpoint)) cloneDetector.handleProof(bytes, endpoint);
  }

  /** Resolves to the id of the device that answers at `endpoint`, or to null. */
  function lookUpEndpoint(endpoint) {
    return new Promise((resolve) => {
      const cancelProbes = scheduler.startInterval(() => sender.sendProbe([endpoint]), LOOKUP_INTERVAL_MS);
      const cancelTimeout = scheduler.startTimeout(() => finish(null), LOOKUP_TIMEOUT_MS);
      const lookup = { endpoint, finish };
      function finish(id) {
        lookups.delete(lookup);
        cancelProbes();
        cancelTimeout();
        resolve(id);
      }
      lookups.add(lookup);
      sender.sendProbe([endpoint]);
    });
  }

  function setDiscoverable(value) {
    isDiscoverable = value;
    updateActivity();
  }

  function start() {
    isStarted = true;
    updateActivity();
  }

  function close() {
    isStarted = false;
    updateActivity();
    lookups.forEach((lookup) => lookup.finish(null));
  }

  for (const store of [stores.identity, stores.network, stores.session, stores.prompts])
    store.subscribe(updateActivity);

  return {
    start,
    close,
    isActive,
    setDiscoverable,
    handleHeartbeat,
    handleCloneProof,
    lookUpEndpoint,
    startSearch: sender.startSearch,
  };
}
