import { fromByteArray, toByteArray } from 'base64-js';
import { EventEmitter } from 'eventemitter3';

import { createBatcher } from '../server/batcher.mjs';
import { LOOPBACK_ADDRESS } from '../server/loopback.mjs';
import { decodeRelayFrame, encodeRelayFrame } from '../server/relayFrame.mjs';
import { connectToRelay, sendToRelay } from './relayClient.js';

/**
 * react-native-udp for one phone. The relay holds the real UDP socket. All phones share one address, so a phone gets
 * one free port for its lifetime, whichever port it binds.
 */
export function createUdpModule(houseId, { wifiLink }) {
  const connection = connectToRelay('udp', houseId);
  const queueDatagram = createBatcher(queueMicrotask, (datagrams) =>
    sendToRelay(connection, encodeRelayFrame(datagrams)),
  );
  const { promise: connected, resolve, reject } = Promise.withResolvers();
  let localPort = null;
  let boundSocket = null;

  function handleDatagram({ port, payload }) {
    const message = { data: fromByteArray(payload), address: LOOPBACK_ADDRESS, port };
    wifiLink.transmit(() => boundSocket?.emit('base64message', message));
  }

  connection.onerror = () => reject(new Error('The WebSocket connection to the relay failed.'));
  connection.onmessage = ({ data }) => {
    if (typeof data === 'string') {
      localPort = JSON.parse(data).port;
      resolve();
    } else {
      decodeRelayFrame(new Uint8Array(data)).forEach(handleDatagram);
    }
  };

  class Socket extends EventEmitter {
    bind() {
      boundSocket = this;
      connected.then(
        () => this.emit('listening'),
        (error) => this.emit('error', error),
      );
    }

    address() {
      return { address: LOOPBACK_ADDRESS, port: localPort };
    }

    sendBase64(text, endpoints) {
      const payload = toByteArray(text);
      for (const { port } of endpoints.filter(({ address }) => address === LOOPBACK_ADDRESS)) {
        wifiLink.transmit(() => queueDatagram({ port, payload }));
      }
    }

    close(onClosed) {
      if (boundSocket === this) boundSocket = null;
      onClosed();
    }
  }

  return { createSocket: () => new Socket() };
}
