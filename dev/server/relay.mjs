import { createSocket } from 'node:dgram';

import { WebSocketServer } from 'ws';
import { z } from 'zod';

import { createBatcher } from './batcher.mjs';
import { LOOPBACK_ADDRESS } from './loopback.mjs';
import { decodeRelayFrame, encodeRelayFrame } from './relayFrame.mjs';

/** A second of audio for 32 speakers. */
const MAX_MESSAGE_BYTES = 8 * 1024 * 1024;
/** Holds about half a second of audio, for when this process is descheduled. */
const RECEIVE_BUFFER_BYTES = 256 * 1024;
/** WebSocket close codes, RFC 6455 section 7.4.1. */
const CLOSE_INVALID_PAYLOAD = 1007;
const CLOSE_INTERNAL_ERROR = 1011;

const servicesSchema = z.array(
  z.object({
    name: z.string(),
    type: z.string(),
    port: z.number().int().min(1).max(65535),
    txt: z.record(z.string(), z.string()),
  }),
);
const parseServices = (bytes) => servicesSchema.parse(JSON.parse(bytes));

/** Calls `onMessage(parseMessage(bytes))` for each message, and closes a client whose message does not parse. */
function listenToClient(client, parseMessage, onMessage) {
  client.on('message', (bytes) => {
    let message;
    try {
      message = parseMessage(bytes);
    } catch (error) {
      client.close(CLOSE_INVALID_PAYLOAD, `Malformed message: ${error.name}`);
      return;
    }
    onMessage(message);
  });
}

/** Gives `client` a real UDP socket that exchanges datagrams only with the other ports of its house. */
function attachUdpClient(client, house) {
  const socket = createSocket({ type: 'udp4', recvBufferSize: RECEIVE_BUFFER_BYTES });
  const queueDatagram = createBatcher(setImmediate, (datagrams) => client.send(encodeRelayFrame(datagrams)));
  let ownPort;

  socket.on('message', (payload, { address, port }) => {
    if (address === LOOPBACK_ADDRESS && house.ports.has(port)) queueDatagram({ port, payload });
  });
  socket.on('error', (error) => client.close(CLOSE_INTERNAL_ERROR, error.code));
  socket.bind(0, LOOPBACK_ADDRESS, () => {
    ownPort = socket.address().port;
    house.ports.add(ownPort);
    client.send(JSON.stringify({ port: ownPort }));
  });

  listenToClient(client, decodeRelayFrame, (datagrams) => {
    for (const { port, payload } of datagrams) {
      if (house.ports.has(port)) socket.send(payload, port, LOOPBACK_ADDRESS);
    }
  });
  client.on('close', () => {
    house.ports.delete(ownPort);
    socket.close();
  });
}

function broadcastServices(house) {
  const message = JSON.stringify([...house.servicesByClient.values(), house.admittedServices].flat());
  for (const client of house.servicesByClient.keys()) client.send(message);
}

/** Replaces mDNS: each client sends the list of services that it publishes, and receives the whole house's list. */
function attachDiscoveryClient(client, house) {
  house.servicesByClient.set(client, []);
  broadcastServices(house);

  listenToClient(client, parseServices, (services) => {
    house.servicesByClient.set(client, services);
    broadcastServices(house);
  });
  client.on('close', () => {
    house.servicesByClient.delete(client);
    broadcastServices(house);
  });
}

const CLIENT_HANDLERS = new Map([
  ['/relay/udp', attachUdpClient],
  ['/relay/discovery', attachDiscoveryClient],
]);

/** The Wi-Fi of the dev pages. Clients with the same `house` query parameter share a network. */
export function createRelay() {
  const server = new WebSocketServer({ noServer: true, maxPayload: MAX_MESSAGE_BYTES });
  const houses = new Map();

  function getHouse(houseId) {
    if (!houses.has(houseId)) {
      houses.set(houseId, { ports: new Set(), servicesByClient: new Map(), admittedServices: [] });
    }
    return houses.get(houseId);
  }

  const isRelayUrl = (url) => CLIENT_HANDLERS.has(url.pathname) && url.searchParams.has('house');

  function handleUpgrade(url, request, socket, head) {
    server.handleUpgrade(request, socket, head, (client) => {
      client.on('error', (error) => console.warn(`Relay: closed a client of ${url.pathname}: ${error.message}`));
      CLIENT_HANDLERS.get(url.pathname)(client, getHouse(url.searchParams.get('house')));
    });
  }

  /** Adds a device of another process, listening on 127.0.0.1:`port`, to a house. Pages cannot call this. */
  function admitDevice(houseId, { id, port }) {
    const house = getHouse(houseId);
    house.ports.add(port);
    house.admittedServices.push({ name: id, type: '_roomchoir._udp', port, txt: { id } });
    broadcastServices(house);
  }

  function close() {
    for (const client of server.clients) client.terminate();
    server.close();
  }

  return { isRelayUrl, handleUpgrade, admitDevice, close };
}
