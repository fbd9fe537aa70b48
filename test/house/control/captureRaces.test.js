import assert from 'node:assert/strict';
import { mock, test } from 'node:test';

import { createRooms } from '../index.js';

/** An idle source whose capture port takes a second for `methodName`. */
async function createSlowSource(methodName) {
  const { house, source } = await createRooms({ speakers: [] });
  const { capture } = source.ports;
  const originalMethod = capture[methodName];
  const slowMethod = mock.method(capture, methodName, async (argument) => {
    await new Promise((resolve) => house.schedule(1, resolve));
    return originalMethod(argument);
  });
  return { house, source, getCallCount: () => slowMethod.mock.callCount() };
}

test('closing right after Stop waits until the sound is restored', async () => {
  const { house, source } = await createSlowSource('stop');
  await source.commands.startSharing();
  source.commands.stopSharing();
  await house.waitFor(source.close());
  assert.equal(source.capture.isActive(), false);
});

test('a start that is cancelled behind an open system dialog opens no second dialog', async () => {
  const { house, source, getCallCount } = await createSlowSource('start');
  for (const command of ['startSharing', 'stopSharing', 'startSharing', 'stopSharing']) {
    source.commands[command]();
    await house.run(0.1);
  }
  await house.run(3);
  assert.deepEqual([getCallCount(), source.capture.isActive()], [1, false]);
});

test('start, stop and start behind an open system dialog ends up sharing', async () => {
  const { house, source } = await createSlowSource('start');
  for (const command of ['startSharing', 'stopSharing']) {
    source.commands[command]();
    await house.run(0.1);
  }
  assert.deepEqual([await house.waitFor(source.commands.startSharing()), source.capture.isActive()], ['started', true]);
});
