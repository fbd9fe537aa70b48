import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertTimeNear, startMacPorts } from './support/macPorts.js';
import { MICROPHONE } from './support/scriptedHelper.js';

const HEADSET = { id: '0A-1B-2C-3D-4E-5F:input', label: 'Boombox', kind: 'bluetooth', isDefault: true };
const USB_MICROPHONE = { id: 'AppleUSBAudioEngine:1', label: 'USB', kind: 'wired', isDefault: true };

test('a refused microphone is reported as blocked', async (context) => {
  const { microphone } = await startMacPorts(context, { isMicrophoneAllowed: false });
  assert.equal(await microphone.requestPermission(), 'blocked');
});

test("the microphone's first channel arrives on the device's clock", async (context) => {
  const { microphone, mac, sendEvent, flushMessages } = await startMacPorts(context);
  const blocks = [];
  await microphone.start((block) => blocks.push(block));
  const header = { channelCount: 2, sampleRate: 44_100, timeUs: mac.hostOffsetUs + 5e6 };
  sendEvent('microphoneSamples', header, Float32Array.of(0.5, 0, -0.25, 0));
  await flushMessages();
  assert.deepEqual([blocks[0].samples, blocks[0].sampleRate], [Float32Array.of(0.5, -0.25), 44_100]);
  assertTimeNear(blocks[0].timeUs, 5e6);
});

const INPUT_CASES = {
  'the default input is recorded': [USB_MICROPHONE, USB_MICROPHONE.id],
  'the built-in microphone is recorded when the default input is Bluetooth': [HEADSET, MICROPHONE.id],
};
for (const [name, [defaultInput, expectedId]] of Object.entries(INPUT_CASES)) {
  test(name, async (context) => {
    const { microphone, mac } = await startMacPorts(context, { inputs: [MICROPHONE, defaultInput] });
    await microphone.start(assert.fail);
    assert.equal(mac.recordingDeviceId, expectedId);
  });
}

test('a Mac whose only input is Bluetooth does not record', async (context) => {
  const { microphone } = await startMacPorts(context, { inputs: [HEADSET] });
  await assert.rejects(microphone.start(assert.fail), /no built-in microphone/);
});

test('stopping releases the microphone', async (context) => {
  const { microphone, mac, flushMessages } = await startMacPorts(context);
  await microphone.start(assert.fail);
  microphone.stop();
  await flushMessages();
  assert.equal(mac.recordingDeviceId, null);
});
