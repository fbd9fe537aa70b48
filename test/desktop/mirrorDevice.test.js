import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createMirrorDevice } from '../../desktop/window/mirrorDevice.js';
import { waitUntil } from '../system/rig/processes.js';
import { startWindow } from './support/window.js';

async function startMirror(t) {
  const { room, connectSocket } = await startWindow(t);
  const socket = connectSocket();
  return { device: room.device, socket, mirror: await createMirrorDevice(socket) };
}

const describeDevice = ({ capabilities, stores, commands }) => ({
  capabilities,
  states: Object.entries(stores).map(([name, store]) => [name, store.getState()]),
  commandNames: Object.keys(commands),
});

test("the mirror has the device's capabilities, stores and commands", async (t) => {
  const { device, mirror } = await startMirror(t);
  assert.deepEqual(describeDevice(mirror), describeDevice(device));
});

test("a command's change is in the mirror's store when the command resolves", async (t) => {
  const { mirror } = await startMirror(t);
  await mirror.commands.renameSelf('Attic');
  assert.equal(mirror.stores.identity.getState().name, 'Attic');
});

test("a command resolves to the device's result", async (t) => {
  const { device, mirror } = await startMirror(t);
  assert.deepEqual(await mirror.commands.exportBackup(), await device.commands.exportBackup());
});

test("a command rejects with the device's error code", async (t) => {
  const { mirror } = await startMirror(t);
  await assert.rejects(mirror.commands.renameSelf(''), { code: 'invalidInput' });
});

test('an undefined last argument takes its default', async (t) => {
  const { mirror } = await startMirror(t);
  assert.equal(await mirror.commands.startSharing(undefined), 'started');
});

test('an unchanged branch keeps its identity', async (t) => {
  const { mirror } = await startMirror(t);
  const previous = mirror.stores.saved.getState();
  await mirror.commands.trustHost(crypto.randomUUID());
  assert.notEqual(mirror.stores.saved.getState().trustedHosts, previous.trustedHosts);
  assert.equal(mirror.stores.saved.getState().groups, previous.groups);
});

test('a change made while the socket was away arrives when it is back', async (t) => {
  const { device, socket, mirror } = await startMirror(t);
  socket.disconnect();
  await device.commands.renameSelf('Attic');
  socket.connect();
  await waitUntil('the mirror has the name', () => mirror.stores.identity.getState().name === 'Attic');
});

test('a name that is not a command is refused', async (t) => {
  const { socket } = await startMirror(t);
  const { error } = await socket.emitWithAck('command', 'constructor', []);
  assert.equal(error.code, 'invalidInput');
});
