import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertTimeNear, startMacPorts, waitUntil } from './support/macPorts.js';
import { BOOMBOX, SPEAKERS } from './support/scriptedHelper.js';

/** Ten seconds of polling. */
const POLL_COUNT = 20;

async function startCapture(context, macOverrides) {
  const ports = await startMacPorts(context, macOverrides);
  const calls = { onPcm: [], onBlocked: [], onEnded: [] };
  const listeners = Object.entries(calls).map(([name, values]) => [name, (value) => values.push(value)]);
  await ports.capture.start(Object.fromEntries(listeners));

  /** Sends 100 ms of a constant `level`, captured at time 0 of the device's clock. */
  async function sendBlock(level) {
    const { sampleRate, hostOffsetUs } = ports.mac;
    const header = { channelCount: 2, sampleRate, timeUs: hostOffsetUs };
    ports.sendEvent('capturePcm', header, new Float32Array(sampleRate / 5).fill(level));
    await ports.flushMessages();
    // Again, for the request that the block may have caused.
    await ports.flushMessages();
  }

  return { ...ports, calls, sendBlock };
}

test('a 44.1 kHz tap reaches the core at 48 kHz, on the clock of the device', async (context) => {
  const { calls, sendBlock } = await startCapture(context, { sampleRate: 44_100 });
  await sendBlock(0.5);
  await sendBlock(0.5);
  assert.ok(Math.abs(calls.onPcm[1].pcm.length / 2 - 4800) <= 1);
  assertTimeNear(calls.onPcm[0].timeUs, 0);
});

test('the original is muted only once sound has been captured', async (context) => {
  const { mac, sendBlock } = await startCapture(context);
  await sendBlock(0);
  assert.equal(mac.tap.isMuted, false);
  await sendBlock(0.5);
  assert.equal(mac.tap.isMuted, true);
});

test('a denied permission is reported with its cure, and the Mac keeps its sound', async (context) => {
  const { mac, calls, printedLines, sendBlock, fireTicks } = await startCapture(context);
  await sendBlock(0);
  await fireTicks(POLL_COUNT);
  assert.deepEqual([calls.onBlocked, mac.tap.isMuted], [[true], false]);
  assert.match(printedLines.join(), /System Audio Recording/);
});

test('silence with no player is not taken for a denied permission', async (context) => {
  const { calls, fireTicks } = await startCapture(context, { isPlayerActive: false });
  await fireTicks(POLL_COUNT);
  assert.deepEqual(calls.onBlocked, []);
});

test('once sound has been captured, silence is never taken for a denied permission', async (context) => {
  const { calls, sendBlock, fireTicks } = await startCapture(context);
  await fireTicks(POLL_COUNT);
  await sendBlock(0.5);
  await fireTicks(POLL_COUNT);
  assert.deepEqual(calls.onBlocked, [true, false]);
});

test('a tap that cannot be created rejects with captureUnavailable', (context) =>
  assert.rejects(startCapture(context, { tapError: 'No tap' }), { code: 'captureUnavailable' }));

test('a helper whose tap could not be created is replaced', async (context) => {
  const { capture, mac } = await startMacPorts(context, { tapError: 'The prompt timed out' });
  await assert.rejects(capture.start({}));
  assert.equal(mac.helperStartCount, 2);
});

test("the tap's own aggregate device does not count as a changed output", async (context) => {
  const { mac, sendEvent, flushMessages, output } = await startCapture(context);
  const listener = context.mock.fn();
  output.subscribe(listener);
  mac.inputs.push({ id: 'aggregate', label: 'Roomchoir', kind: 'wired', isDefault: false });
  sendEvent('devicesChanged');
  await flushMessages();
  await flushMessages();
  assert.equal(listener.mock.callCount(), 0);
});

test('a changed output replaces the tap, still muted', async (context) => {
  const { mac, sendBlock, sendEvent } = await startCapture(context);
  await sendBlock(0.5);
  mac.devices = [SPEAKERS, { ...BOOMBOX, isDefault: true }];
  sendEvent('devicesChanged');
  await waitUntil(() => mac.tap.deviceId === BOOMBOX.id);
  assert.equal(mac.tap.isMuted, true);
});

test('waking from sleep replaces the tap, and its times allow for the time asleep', async (context) => {
  const { mac, calls, sendBlock, fireTicks } = await startCapture(context);
  await sendBlock(0.5);
  const tapBeforeSleep = mac.tap;
  mac.hostOffsetUs -= 3600e6;
  await fireTicks(1);
  await waitUntil(() => mac.tap !== tapBeforeSleep);
  await sendBlock(0.5);
  assertTimeNear(calls.onPcm[0].timeUs, 0);
});

test('a tap that cannot be replaced ends the capture and restores the sound', async (context) => {
  const { mac, calls, sendEvent } = await startCapture(context);
  mac.tapError = 'No tap';
  sendEvent('captureFormatChanged');
  await waitUntil(() => mac.tap === null);
  assert.deepEqual(calls.onEnded, ['failed']);
});

test('a helper that dies ends the capture once, and sharing can start again', async (context) => {
  const { capture, mac, calls, killHelper } = await startCapture(context);
  killHelper();
  await waitUntil(() => calls.onEnded.length > 0);
  await capture.start({});
  assert.deepEqual([calls.onEnded, mac.tap.isMuted], [['failed'], false]);
});

test('stopping removes the tap, and late blocks are dropped', async (context) => {
  const { capture, mac, calls, sendBlock } = await startCapture(context);
  await capture.stop({ shouldPausePlayer: false });
  await sendBlock(0.5);
  assert.deepEqual([mac.tap, calls.onPcm], [null, []]);
});
