import { EventEmitter } from 'eventemitter3';

import { LOOPBACK_ADDRESS } from '../server/loopback.mjs';
import { connectToRelay, sendToRelay } from './relayClient.js';

const formatServiceType = ({ type, protocol }) => `_${type}._${protocol}`;

/** Returns a react-native-zeroconf class for one phone. Services are exchanged through the relay, not by multicast. */
export function createZeroconfClass(houseId, { store }) {
  const connection = connectToRelay('discovery', houseId);
  const publishedByName = new Map();
  const typesByScanner = new Map();
  let houseServices = [];

  function announceServices() {
    sendToRelay(connection, JSON.stringify(store.getState().isWifiOn ? [...publishedByName.values()] : []));
  }

  function resolveServices() {
    if (!store.getState().isWifiOn) return;
    for (const [scanner, type] of typesByScanner) {
      for (const { name, port, txt } of houseServices.filter((service) => service.type === type)) {
        scanner.emit('resolved', { name, port, txt, ipv4: [LOOPBACK_ADDRESS] });
      }
    }
  }

  connection.onopen = announceServices;
  connection.onmessage = ({ data }) => {
    houseServices = JSON.parse(data);
    resolveServices();
  };
  store.subscribe((state) => state.isWifiOn, announceServices);

  return class Zeroconf extends EventEmitter {
    scan(options) {
      typesByScanner.set(this, formatServiceType(options));
      queueMicrotask(resolveServices);
    }

    stop() {
      typesByScanner.delete(this);
    }

    async publishService({ name, port, txt, ...options }) {
      publishedByName.set(name, { name, port, txt, type: formatServiceType(options) });
      announceServices();
      return { name };
    }

    async unpublishService(name) {
      publishedByName.delete(name);
      announceServices();
    }

    async checkLocalNetworkAccess() {
      return 'granted';
    }

    removeDeviceListeners() {
      this.removeAllListeners();
    }
  };
}
