import assert from 'node:assert/strict';
import { test } from 'node:test';

import { REJOIN_TIMEOUT_MS } from '@roomchoir/core/model/limits.js';

import { startSession } from '../support/phones.js';

const LONG_CALL_MS = REJOIN_TIMEOUT_MS + 5000;

/** A suspended app gets no ticks and no datagrams, while its clock runs on. */
async function suspendPhone({ state, network, time, getState }, durationMs) {
  const socketKey = `${state.interfaces[0].address}:${getState('identity').port}`;
  const socket = network.sockets.get(socketKey);
  const { tickIntervalMs } = state;
  state.tickIntervalMs = null;
  network.sockets.delete(socketKey);
  await time.advance(durationMs);
  network.sockets.set(socketKey, socket);
  state.tickIntervalMs = tickIntervalMs;
}

/** iOS suspends a locked iPhone's app during a call, and resumes it just before it announces the call's end. */
async function takeCall(phone, durationMs) {
  phone.state.isPlayerActive = true;
  phone.emit('onFocusChange', { hasFocus: false });
  await phone.time.advance(1000);
  await suspendPhone(phone, durationMs);
  phone.state.isPlayerActive = false;
  await phone.time.advance(50);
  phone.emit('onFocusChange', { hasFocus: true });
}

async function startLockedIphone() {
  const session = await startSession({ platform: 'ios' });
  session.speaker.setAppState('background');
  return session;
}

for (const durationMs of [5000, LONG_CALL_MS]) {
  test(`a locked iPhone plays again after a call of ${durationMs / 1000} s`, async () => {
    const { speaker, time } = await startLockedIphone();
    await takeCall(speaker, durationMs);
    await time.waitUntil(speaker.isSounding, 3000);
    assert.equal(speaker.getState('session').role, 'speaker');
  });
}

test('an iPhone that vanishes after its call leaves the session like any speaker', async () => {
  const { host, speaker, time } = await startLockedIphone();
  await takeCall(speaker, 1000);
  await time.waitUntil(speaker.isSounding);
  await suspendPhone(speaker, LONG_CALL_MS);
  assert.deepEqual(host.getState('session').source?.speakerIds ?? [], []);
});
