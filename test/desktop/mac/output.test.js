import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertTimeNear, startMacPorts, waitUntil } from './support/macPorts.js';
import { BOOMBOX, SPEAKERS } from './support/scriptedHelper.js';

async function openRing(output) {
  const resetRouteKeys = [];
  const ring = await output.open({ usage: 'speaker', onReset: () => resetRouteKeys.push(output.getState().route.key) });

  async function waitForReset() {
    await waitUntil(() => ring.readTimestamp() === null);
    assert.equal(resetRouteKeys.length, 1);
    return resetRouteKeys[0];
  }

  return { ring, waitForReset };
}

function assertFirstFrameTime(ring, mac) {
  const { frame, timeUs } = ring.readTimestamp();
  const expectedUs = mac.ring.startTimeUs - mac.hostOffsetUs + mac.latencyMs * 1000;
  assertTimeNear(timeUs - (frame * 1e6) / ring.sampleRate, expectedUs);
}

test('samples and gain reach the helper unchanged', async (context) => {
  const { output, mac, flushMessages } = await startMacPorts(context);
  const { ring } = await openRing(output);
  ring.write(2 ** 33, Float32Array.of(9, 9, 0.5, -0.25).subarray(2));
  ring.setGain(0.3, 50);
  await flushMessages();
  assert.deepEqual(mac.ring.writes, [{ frame: 2 ** 33, samples: Float32Array.of(0.5, -0.25) }]);
  assert.equal(mac.ring.gain, 0.3);
});

test("a 44.1 kHz ring's timestamps are on the device's clock, and hold its latency", async (context) => {
  const { output, mac } = await startMacPorts(context, { sampleRate: 44_100, latencyMs: 200 });
  const { ring } = await openRing(output);
  assert.deepEqual([ring.sampleRate, ring.getReportedLatencyMs(), ring.getLeadMs()], [44_100, 200, 244]);
  assertFirstFrameTime(ring, mac);
});

test("the lead covers the device's safety offset", async (context) => {
  const { output, mac } = await startMacPorts(context);
  const baseLeadMs = (await openRing(output)).ring.getLeadMs();
  mac.safetyOffsetUs = 30_000;
  assert.equal((await openRing(output)).ring.getLeadMs(), baseLeadMs + 30);
});

test('a latency that the device revises while it plays is reported, and moves the lead', async (context) => {
  const { output, mac, flushMessages } = await startMacPorts(context, { latencyMs: 100 });
  const { ring } = await openRing(output);
  const baseLeadMs = ring.getLeadMs();
  mac.latencyMs = 180;
  ring.readTimestamp();
  await flushMessages();
  assert.deepEqual([ring.getReportedLatencyMs(), ring.getLeadMs()], [180, baseLeadMs + 80]);
});

test('a new default output resets the ring, and the next one plays there', async (context) => {
  const { output, mac, sendEvent } = await startMacPorts(context);
  const { waitForReset } = await openRing(output);
  mac.devices = [SPEAKERS, { ...BOOMBOX, isDefault: true }];
  sendEvent('devicesChanged');
  assert.equal(await waitForReset(), BOOMBOX.id);
  await openRing(output);
  assert.equal(mac.ring.deviceId, BOOMBOX.id);
});

test('a selected output is used for as long as it exists', async (context) => {
  const { output, mac, sendEvent } = await startMacPorts(context, {
    devices: [{ ...SPEAKERS, isDefault: true }, BOOMBOX],
  });
  output.selectDevice(BOOMBOX.id);
  const { waitForReset } = await openRing(output);
  assert.equal(mac.ring.deviceId, BOOMBOX.id);
  mac.devices.pop();
  sendEvent('devicesChanged');
  assert.equal(await waitForReset(), 'builtin');
});

test('a changed sample rate resets the ring', async (context) => {
  const { output, mac } = await startMacPorts(context);
  const { waitForReset } = await openRing(output);
  mac.sampleRate = 44_100;
  await waitForReset();
  assert.equal((await openRing(output)).ring.sampleRate, 44_100);
});

test('a device that has stopped rendering resets the ring', async (context) => {
  const { output, mac } = await startMacPorts(context);
  const { waitForReset } = await openRing(output);
  mac.ring.stallTimeUs = mac.ring.startTimeUs - 5e6;
  assert.equal(await waitForReset(), 'builtin');
});

test('waking from sleep resets the ring, and the next one allows for the time asleep', async (context) => {
  const { output, mac } = await startMacPorts(context);
  const { waitForReset } = await openRing(output);
  mac.hostOffsetUs -= 3600e6;
  await waitForReset();
  assertFirstFrameTime((await openRing(output)).ring, mac);
});

test('a helper that dies resets the ring, and is replaced for the next one', async (context) => {
  const { output, mac, killHelper } = await startMacPorts(context);
  const { waitForReset } = await openRing(output);
  killHelper();
  await waitForReset();
  assertFirstFrameTime((await openRing(output)).ring, mac);
});

test('a ring that was reset cannot touch its successor', async (context) => {
  const { output, mac, flushMessages } = await startMacPorts(context);
  const { ring, waitForReset } = await openRing(output);
  mac.sampleRate = 44_100;
  await waitForReset();
  await openRing(output);
  ring.setGain(1, 50);
  ring.close();
  await flushMessages();
  assert.equal(mac.ring.gain, 0);
});

test('a Mac with no output device rejects with outputUnavailable', async (context) => {
  const { output } = await startMacPorts(context, { devices: [] });
  await assert.rejects(openRing(output), { code: 'outputUnavailable' });
});

test('closing the ports ends the helper', async (context) => {
  const { close, mac, output } = await startMacPorts(context);
  await close();
  await assert.rejects(openRing(output), { code: 'outputUnavailable' });
  await waitUntil(() => !mac.isHelperRunning);
});
