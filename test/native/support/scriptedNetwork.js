import { EventEmitter } from 'node:events';

/** A lossless Wi-Fi that delivers at the next step of `time`. `attach(address)` gives a phone's two libraries. */
export function createScriptedNetwork(time) {
  const sockets = new Map();
  const services = new Map();
  const scanners = new Set();
  const pendingDeliveries = [];
  time.addStepListener(() => pendingDeliveries.splice(0).forEach((deliver) => deliver()));

  function createSocket(address) {
    const socket = new EventEmitter();
    let port = null;
    return Object.assign(socket, {
      address: () => ({ port }),
      bind(requestedPort) {
        if (sockets.has(`${address}:${requestedPort}`)) return socket.emit('error', { message: 'EADDRINUSE' });
        port = requestedPort;
        sockets.set(`${address}:${port}`, socket);
        return socket.emit('listening');
      },
      sendBase64(data, endpoints) {
        for (const endpoint of endpoints) {
          const key = `${endpoint.address}:${endpoint.port}`;
          pendingDeliveries.push(() => sockets.get(key)?.emit('base64message', { data, address, port }));
        }
      },
      close(onClosed) {
        sockets.delete(`${address}:${port}`);
        onClosed();
      },
    });
  }

  function announceServices() {
    pendingDeliveries.push(() =>
      services.forEach((service) => scanners.forEach((scanner) => scanner.emit('resolved', service))),
    );
  }

  function attach(address) {
    class Zeroconf extends EventEmitter {
      scan() {
        scanners.add(this);
        announceServices();
      }
      stop() {
        scanners.delete(this);
      }
      async publishService({ name, port, txt }) {
        services.set(name, { name, port, txt, ipv4: [address] });
        announceServices();
        return { name };
      }
      async unpublishService(name) {
        services.delete(name);
      }
      async checkLocalNetworkAccess() {
        return 'granted';
      }
      removeDeviceListeners() {
        this.removeAllListeners();
      }
    }
    return { udp: { createSocket: () => createSocket(address) }, Zeroconf };
  }

  return { attach, sockets, services, scanners };
}
