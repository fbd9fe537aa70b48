import { SERVICE_TYPE } from '@roomchoir/core/model/limits.js';

import { reportError } from '../reportError.js';
import { startTimeout } from './timers.js';

export const SERVICE = { type: SERVICE_TYPE, protocol: 'udp' };
/** On iOS the first attempt fails while the local network prompt is showing. */
const RETRY_DELAY_MS = 3000;

/** The discovery port, on react-native-zeroconf. */
export function createDiscoveryPort({ zeroconf, clock }) {
  // A phone restored from another's storage has its id, and the two must still see each other.
  const nameSuffix = clock.getWallTimeMs().toString(36);
  let request = null;
  let publication = null;
  let cancelRetry = null;

  function stop() {
    if (!request) return;
    request = null;
    cancelRetry?.();
    cancelRetry = null;
    zeroconf.stop();
    // The system may have changed the name, so unpublishing waits for the result of publishing.
    publication = publication
      .then((service) => service && zeroconf.unpublishService(service.name))
      .catch(reportError('unpublish the service'));
  }

  function start({ id, port }, onService) {
    stop();
    request = { id, port, onService };
    zeroconf.scan(SERVICE);
    const service = { ...SERVICE, name: `Roomchoir-${id.slice(0, 8)}-${nameSuffix}`, port, txt: { id } };
    publication = Promise.resolve(publication)
      .then(() => zeroconf.publishService(service))
      .catch(scheduleRetry);
  }

  function scheduleRetry(error) {
    if (!request || cancelRetry) return;
    console.warn(`Discovery failed, and restarts in ${RETRY_DELAY_MS} ms:`, error);
    cancelRetry = startTimeout(clock, RETRY_DELAY_MS, () => start(request, request.onService));
  }

  zeroconf.on('resolved', ({ txt, ipv4, port }) => {
    if (typeof txt?.id === 'string' && ipv4.length > 0) request?.onService({ id: txt.id, addresses: ipv4, port });
  });
  zeroconf.on('error', (error) => {
    // An error that names a service is a peer that did not resolve, or a rejection of `publishService`.
    if (error.serviceName) console.warn(`Discovery of ${error.serviceName} failed:`, error);
    else scheduleRetry(error);
  });

  return { start, stop };
}
