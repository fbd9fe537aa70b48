import assert from 'node:assert/strict';
import { mkdir, stat } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';

import { sendRequest } from '../../desktop/control/client.js';
import { claimControlSocket } from '../../desktop/control/server.js';
import { startProcess } from '../system/rig/processes.js';
import { createTemporaryDirectory } from './support/temporaryDirectory.js';

const HANDLERS = {
  addNumbers: (first, second) => first + second,
  throwError: () => Promise.reject(new Error('Cause. Cure.')),
};

async function startServer(t, directory) {
  const server = await claimControlSocket(directory);
  t.after(server.close);
  server.setHandlers(HANDLERS);
  return directory;
}

const startInNewDirectory = async (t) => startServer(t, await createTemporaryDirectory(t));

test("a request resolves to its handler's result", async (t) => {
  assert.equal(await sendRequest(await startInNewDirectory(t), 'addNumbers', [2, 3]), 5);
});

test("a handler's error reaches the caller", async (t) => {
  await assert.rejects(sendRequest(await startInNewDirectory(t), 'throwError'), { message: 'Cause. Cure.' });
});

test('an inherited property is not a handler', async (t) => {
  await assert.rejects(sendRequest(await startInNewDirectory(t), 'constructor'), /another version/);
});

test('only the user can open the socket', async (t) => {
  const { mode } = await stat(path.join(await startInNewDirectory(t), 'control.sock'));
  assert.equal(mode & 0o777, 0o600);
});

test('a second instance does not get the socket, and the first keeps it', async (t) => {
  const directory = await startInNewDirectory(t);
  assert.equal(await claimControlSocket(directory), null);
  assert.equal(await sendRequest(directory, 'addNumbers', [1, 1]), 2);
});

test('the socket of a killed instance is taken over', async (t) => {
  const directory = await createTemporaryDirectory(t);
  const script = "net.createServer().listen('./control.sock', () => console.log('listening'))";
  const instance = startProcess([process.execPath, '-e', script], { cwd: directory });
  await instance.waitForOutput(/listening/);
  await instance.stop('SIGKILL');
  assert.equal(await sendRequest(await startServer(t, directory), 'addNumbers', [1, 1]), 2);
});

test('a data directory may be longer than a socket path', async (t) => {
  const directory = path.join(await createTemporaryDirectory(t), 'x'.repeat(150));
  await mkdir(directory);
  assert.equal(await sendRequest(await startServer(t, directory), 'addNumbers', [1, 1]), 2);
});
