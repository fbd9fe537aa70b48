import { DEFAULT_UDP_PORT } from '@roomchoir/core/model/limits.js';
import { fromByteArray, toByteArray } from 'base64-js';

/** On Android react-native-udp reports port 0 after `bind(0)`, so the alternatives to the default are explicit. */
const CANDIDATE_PORTS = Array.from({ length: 10 }, (_, index) => DEFAULT_UDP_PORT + index);

/** The socket port, on react-native-udp with the `sendBase64` method and `base64message` event of our patch. */
export function createSocketPort({ udp, clock }) {
  let socket = null;
  let boundPort = null;
  let onDatagram = null;

  function handleMessage({ data, address, port }) {
    const receiveTimeUs = clock.getTimeUs();
    onDatagram(toByteArray(data), { address, port }, receiveTimeUs);
  }

  function bindSocket(port) {
    return new Promise((resolve, reject) => {
      // On iOS a socket that failed is bound again before the system has released its port.
      const newSocket = udp.createSocket({ type: 'udp4', reusePort: true });
      let isBinding = true;
      newSocket.on('base64message', handleMessage);
      newSocket.on('listening', () => {
        isBinding = false;
        resolve(newSocket);
      });
      newSocket.on('error', (error) => {
        if (!isBinding) return console.warn(`UDP socket on port ${port} failed:`, error);
        isBinding = false;
        newSocket.close(() => reject(new Error(`Cannot bind UDP port ${port}: ${error.message}`)));
      });
      newSocket.bind(port);
    });
  }

  async function bindFirstFreePort([port, ...otherPorts]) {
    try {
      socket = await bindSocket(port);
      boundPort = port;
    } catch (error) {
      if (otherPorts.length === 0) throw error;
      await bindFirstFreePort(otherPorts);
    }
  }

  async function closeSocket() {
    const closingSocket = socket;
    socket = null;
    if (closingSocket) await new Promise((resolve) => closingSocket.close(resolve));
  }

  return {
    async open(listener) {
      onDatagram = listener;
      await bindFirstFreePort(CANDIDATE_PORTS);
      return { port: socket.address().port };
    },

    send(bytes, endpoints) {
      if (socket !== null && endpoints.length > 0) socket.sendBase64(fromByteArray(bytes), endpoints);
    },

    /** Replaces the native socket with a new one on the same port. Calls must not overlap. */
    async rebind() {
      const port = boundPort;
      if (port === null) return;
      await closeSocket();
      socket = await bindSocket(port);
      if (boundPort === null) await closeSocket();
    },

    close() {
      boundPort = null;
      return closeSocket();
    },
  };
}
