import { createSocket } from 'node:dgram';
import { once } from 'node:events';

import { DEFAULT_UDP_PORT } from '@roomchoir/core';

import { clock } from './clock.js';

/** Holds more than 2 s of audio datagrams while the process is stalled. The system may grant less. */
const RECEIVE_BUFFER_BYTES = 2 * 1024 * 1024;
const MAX_PORT = 65535;

/** dgram's default lookup defers every send to a later tick, which would falsify the send timestamps. */
const lookUpSynchronously = (address, family, onAddress) => onAddress(null, address, 4);

async function bindSocket(address, port) {
  const socket = createSocket({ type: 'udp4', lookup: lookUpSynchronously, recvBufferSize: RECEIVE_BUFFER_BYTES });
  const listening = once(socket, 'listening');
  socket.bind(port, address);
  try {
    await listening;
    return socket;
  } catch (error) {
    socket.close();
    if (error.code === 'EADDRINUSE' && port !== 0) return bindSocket(address, 0);
    throw error;
  }
}

export function createSocketPort({ bindAddress, onError }) {
  let socket = null;

  return {
    async open(onDatagram) {
      socket = await bindSocket(bindAddress, DEFAULT_UDP_PORT);
      socket.on('error', onError);
      socket.on('message', (bytes, sender) => {
        const receiveTimeUs = clock.getTimeUs();
        onDatagram(bytes, { address: sender.address, port: sender.port }, receiveTimeUs);
      });
      return { port: socket.address().port };
    },

    // A datagram that the system refuses (no route, a full queue) counts as lost, so send() takes no callback.
    send(bytes, endpoints) {
      for (const { address, port } of endpoints) {
        if (port > 0 && port <= MAX_PORT) socket?.send(bytes, port, address);
      }
    },

    close() {
      socket?.close();
      socket = null;
    },
  };
}
