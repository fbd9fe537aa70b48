import assert from 'node:assert/strict';
import { test } from 'node:test';

import { APP_COMMAND } from './rig/app.js';
import { createRig } from './rig/index.js';
import { runProgram, waitUntil } from './rig/processes.js';

/** Starts the app as the Mac shell does, with an IPC channel. */
function forkApp(rig) {
  const [{ host, dataDirectory }] = rig.apps;
  const command = host.wrapCommand([...APP_COMMAND, '--data-dir', dataDirectory]);
  const { child, getOutput } = rig.startProcess(command, { stdio: ['ignore', 'pipe', 'pipe', 'ipc'] });
  const messages = [];
  child.on('message', (message) => messages.push(message));
  return {
    child,
    waitForMessage: (isExpected) =>
      waitUntil(`a message fits ${isExpected}`, () => messages.find(isExpected), getOutput),
    waitForCleanExit: () => waitUntil('the app exits with 0', () => child.exitCode === 0, getOutput),
  };
}

const isWindowRequest = ({ type }) => type === 'openWindow';

test('an app forked by the shell', async (t) => {
  await runProgram([...APP_COMMAND, 'build-window']);
  const rig = await createRig({ roomCount: 1 });
  t.after(rig.close);
  const app = forkApp(rig);

  await t.test('reports its status, and runs commands', async () => {
    await app.waitForMessage(({ status }) => status?.role === 'idle');
    app.child.send({ type: 'command', name: 'startSharing', args: [{ speakerIds: [] }] });
    await app.waitForMessage(({ status }) => status?.role === 'source');
  });

  await t.test("gives its window's address, also through a second start", async () => {
    app.child.send({ type: 'openWindow' });
    const { url } = await app.waitForMessage(isWindowRequest);
    const secondApp = forkApp(rig);
    assert.equal((await secondApp.waitForMessage(isWindowRequest)).url, url);
    await secondApp.waitForCleanExit();
  });

  await t.test('ends when the shell goes away', async () => {
    app.child.disconnect();
    await app.waitForCleanExit();
  });
});
