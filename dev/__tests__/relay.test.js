import assert from 'node:assert/strict';
import { createSocket } from 'node:dgram';
import { on, once } from 'node:events';
import { get } from 'node:http';
import { afterEach, beforeEach, test } from 'node:test';
import { fileURLToPath } from 'node:url';

import { WebSocket } from 'ws';

import { startDevServer } from '../server/devServer.mjs';
import { decodeRelayFrame, encodeRelayFrame } from '../server/relayFrame.mjs';

let server;

beforeEach(async () => {
  server = await startDevServer({ pagesDirectory: fileURLToPath(new URL('../public', import.meta.url)) });
});
afterEach(() => server.close());

const connect = (channel, houseId, options = { origin: server.url }) =>
  new WebSocket(`${server.url}/relay/${channel}?house=${houseId}`, options);

function createMessageReader(emitter) {
  const messages = on(emitter, 'message');
  return async () => (await messages.next()).value[0];
}

async function openPageSocket(houseId) {
  const connection = connect('udp', houseId);
  const readMessage = createMessageReader(connection);
  const { port } = JSON.parse(await readMessage());

  async function receive() {
    const [datagram] = decodeRelayFrame(await readMessage());
    return { port: datagram.port, text: datagram.payload.toString() };
  }
  const send = (text, remotePort) =>
    connection.send(encodeRelayFrame([{ port: remotePort, payload: Buffer.from(text) }]));
  return { connection, port, send, receive };
}

async function openOutsideSocket(testContext) {
  const socket = createSocket('udp4');
  await once(socket.bind(0, '127.0.0.1'), 'listening');
  testContext.after(() => socket.close());
  const readMessage = createMessageReader(socket);
  return {
    port: socket.address().port,
    send: (text, remotePort) => new Promise((resolve) => socket.send(text, remotePort, '127.0.0.1', resolve)),
    receiveText: async () => String(await readMessage()),
  };
}

/** Resolves once the relay has handled everything that `pageSocket` sent before. */
async function flushPageSocket(pageSocket) {
  pageSocket.send('flush', pageSocket.port);
  await pageSocket.receive();
}

async function openDiscovery(houseId) {
  const connection = connect('discovery', houseId);
  const readMessage = createMessageReader(connection);
  const readServices = async () => JSON.parse(await readMessage());
  return { connection, readServices, initialServices: await readServices() };
}

const SERVICE = { name: 'Kitchen', type: '_roomchoir._udp', port: 47800, txt: { id: 'kitchen' } };

test('a frame keeps the order, ports and bytes of its datagrams', () => {
  const datagrams = [
    { port: 65535, payload: Uint8Array.of(1, 2, 3) },
    { port: 1, payload: new Uint8Array(0) },
    { port: 47800, payload: Uint8Array.of(4) },
  ];
  assert.deepEqual(decodeRelayFrame(encodeRelayFrame(datagrams)), datagrams);
});

test('a datagram reaches another socket of the house, with its sender’s port', async () => {
  const sender = await openPageSocket('first');
  const receiver = await openPageSocket('first');
  sender.send('audio', receiver.port);
  assert.deepEqual(await receiver.receive(), { port: sender.port, text: 'audio' });
});

test('a datagram does not reach a socket of another house', async () => {
  const sender = await openPageSocket('first');
  const receiver = await openPageSocket('second');
  sender.send('from the first house', receiver.port);
  await flushPageSocket(sender);
  receiver.send('marker', receiver.port);
  assert.equal((await receiver.receive()).text, 'marker');
});

test('the relay sends nothing to a port that is not its own', async (testContext) => {
  const outside = await openOutsideSocket(testContext);
  const sender = await openPageSocket('first');
  sender.send('from the page', outside.port);
  await flushPageSocket(sender);
  await outside.send('marker', outside.port);
  assert.equal(await outside.receiveText(), 'marker');
});

test('the relay drops datagrams from a port that is not its own', async (testContext) => {
  const outside = await openOutsideSocket(testContext);
  const receiver = await openPageSocket('first');
  await outside.send('from outside', receiver.port);
  receiver.send('marker', receiver.port);
  assert.equal((await receiver.receive()).text, 'marker');
});

test('an admitted device exchanges real UDP datagrams with the house', async (testContext) => {
  const computer = await openOutsideSocket(testContext);
  const phone = await openPageSocket('first');
  server.relay.admitDevice('first', { id: 'computer', port: computer.port });
  phone.send('ping', computer.port);
  assert.equal(await computer.receiveText(), 'ping');
  await computer.send('pong', phone.port);
  assert.deepEqual(await phone.receive(), { port: computer.port, text: 'pong' });
});

for (const origin of ['http://example.test', 'http://127.0.0.1:1', 'null', undefined]) {
  test(`the relay refuses the origin ${origin}`, async () => {
    await assert.rejects(once(connect('udp', 'first', { origin }), 'open'), /403/);
  });
}

test('the relay refuses a page whose own host name points at loopback', async () => {
  const host = `example.test:${new URL(server.url).port}`;
  await assert.rejects(once(connect('udp', 'first', { origin: `http://${host}`, headers: { host } }), 'open'), /403/);
});

test('the server refuses an HTTP request for another host name', async () => {
  const [response] = await once(
    get(`${server.url}/dev/config.json`, { headers: { host: 'example.test' } }),
    'response',
  );
  assert.equal(response.statusCode, 403);
});

test('a truncated frame closes its connection', async () => {
  const { connection } = await openPageSocket('first');
  connection.send(new Uint8Array(1));
  assert.equal((await once(connection, 'close'))[0], 1007);
});

test('a datagram that would fragment on Wi-Fi closes its connection', async () => {
  const { connection, port, send } = await openPageSocket('first');
  send('x'.repeat(1473), port);
  assert.equal((await once(connection, 'close'))[0], 1007);
});

test('a published service is listed until its publisher disconnects', async () => {
  const publisher = await openDiscovery('first');
  const browser = await openDiscovery('first');
  publisher.connection.send(JSON.stringify([SERVICE]));
  assert.deepEqual(await browser.readServices(), [SERVICE]);
  publisher.connection.close();
  assert.deepEqual(await browser.readServices(), []);
});

test('a published service is not listed in another house', async () => {
  const publisher = await openDiscovery('first');
  publisher.connection.send(JSON.stringify([SERVICE]));
  await publisher.readServices();
  assert.deepEqual((await openDiscovery('second')).initialServices, []);
});

test('a malformed service list closes its connection', async () => {
  const { connection } = await openDiscovery('first');
  connection.send('{');
  assert.equal((await once(connection, 'close'))[0], 1007);
});
