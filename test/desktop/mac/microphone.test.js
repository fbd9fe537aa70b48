import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertTimeNear, startMacPorts } from './support/macPorts.js';

test('a refused microphone is reported as blocked', async (context) => {
  const { microphone } = await startMacPorts(context, { isMicrophoneAllowed: false });
  assert.equal(await microphone.requestPermission(), 'blocked');
});

test("the microphone's samples are on the device's clock", async (context) => {
  const { microphone, mac, sendEvent, flushMessages } = await startMacPorts(context);
  const blocks = [];
  await microphone.start((block) => blocks.push(block));
  sendEvent('microphoneSamples', { sampleRate: 44_100, timeUs: mac.hostOffsetUs + 5e6 }, Float32Array.of(0.5));
  await flushMessages();
  assert.deepEqual([blocks[0].samples, blocks[0].sampleRate], [Float32Array.of(0.5), 44_100]);
  assertTimeNear(blocks[0].timeUs, 5e6);
});

test('stopping releases the microphone', async (context) => {
  const { microphone, mac, flushMessages } = await startMacPorts(context);
  await microphone.start(assert.fail);
  microphone.stop();
  await flushMessages();
  assert.equal(mac.isRecording, false);
});
