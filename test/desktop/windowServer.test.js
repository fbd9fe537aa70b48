import assert from 'node:assert/strict';
import { once } from 'node:events';
import { get } from 'node:http';
import { test } from 'node:test';

import { startWindowServer } from '../../desktop/server/windowServer.js';
import { waitUntil } from '../system/rig/processes.js';
import { startWindow } from './support/window.js';

const getOutcome = (socket) =>
  new Promise((resolve) => {
    socket.on('snapshot', () => resolve('accepted'));
    socket.on('connect_error', () => resolve('refused'));
  });

async function requestFile({ hostname, port }, options) {
  const [response] = await once(get({ hostname, port, agent: false, ...options }), 'response');
  return response.resume();
}

test('the window is accepted on loopback, with its secret and origin', async (t) => {
  const { url, connectSocket } = await startWindow(t);
  assert.equal(url.hostname, '127.0.0.1');
  assert.equal(await getOutcome(connectSocket()), 'accepted');
});

const REFUSED_CLIENTS = {
  'no secret': () => ({ secret: undefined }),
  'a wrong secret': () => ({ secret: 'wrong' }),
  'a secret that is not text': ({ hash }) => ({ secret: [hash.slice(1)] }),
  'no origin': () => ({ extraHeaders: {} }),
  'the origin of another local port': () => ({ extraHeaders: { origin: 'http://127.0.0.1:1' } }),
  'another host name': ({ origin, port }) => ({ extraHeaders: { origin, host: `rebound.invalid:${port}` } }),
};

for (const [description, getChanges] of Object.entries(REFUSED_CLIENTS)) {
  test(`a client with ${description} is refused`, async (t) => {
    const { url, connectSocket } = await startWindow(t);
    assert.equal(await getOutcome(connectSocket(getChanges(url))), 'refused');
  });
}

test('no file is served under another host name', async (t) => {
  const { url } = await startWindow(t);
  const response = await requestFile(url, { headers: { host: `rebound.invalid:${url.port}` } });
  assert.equal(response.statusCode, 403);
});

test('no file outside the build is served', async (t) => {
  const { url } = await startWindow(t);
  for (const path of ['/../app.json', '/%2e%2e/app.json']) {
    assert.equal((await requestFile(url, { path })).statusCode, 404);
  }
});

test('no page may frame the window', async (t) => {
  const { headers } = await requestFile((await startWindow(t)).url);
  assert.match(headers['content-security-policy'], /frame-ancestors 'none'/);
});

test('the next run has the same origin and another secret', async (t) => {
  const { room, server, url } = await startWindow(t);
  await server.close();
  const nextServer = await startWindowServer({ device: room.device, storage: room.ports.storage });
  t.after(nextServer.close);
  assert.equal(new URL(nextServer.url).origin, url.origin);
  assert.notEqual(new URL(nextServer.url).hash, url.hash);
});

test('another port is taken when the saved one is in use', async (t) => {
  const { room, url } = await startWindow(t);
  const otherServer = await startWindowServer({ device: room.device, storage: room.ports.storage });
  t.after(otherServer.close);
  assert.notEqual(new URL(otherServer.url).port, url.port);
});

test('a window counts as visible only while it says so', async (t) => {
  const { server, connectSocket } = await startWindow(t);
  const socket = connectSocket();
  assert.equal(server.hasVisibleWindow(), false);
  socket.emit('visibility', true);
  await waitUntil('the window is visible', server.hasVisibleWindow);
  socket.emit('visibility', false);
  await waitUntil('the window is hidden', () => !server.hasVisibleWindow());
});
