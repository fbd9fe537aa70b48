import assert from 'node:assert/strict';
import { mock, test } from 'node:test';

import { createScriptedPorts } from '../support/phones.js';
import { BLUETOOTH_SPEAKER, CABLE, LOUDSPEAKER } from '../support/scriptedModules.js';

async function openOutput({ usage = 'speaker', ...options } = {}) {
  const phone = await createScriptedPorts(options);
  const onReset = mock.fn(() => phone.ports.output.getState().route.key);
  const ring = await phone.time.waitFor(phone.ports.output.open({ usage, onReset }));
  return { ...phone, ring, onReset, nativeRing: [...phone.state.rings.values()][0] };
}

function getFirstFrameTimeUs(ring) {
  const { frame, timeUs } = ring.readTimestamp();
  return Math.round(timeUs - (frame * 1e6) / ring.sampleRate);
}

for (const sampleRate of [48_000, 44_100]) {
  test(`a ring at ${sampleRate} Hz gives its rate, timestamps, latency and lead`, async () => {
    const { ring, nativeRing } = await openOutput({ sampleRate, latencyMs: 200 });
    assert.equal(ring.sampleRate, sampleRate);
    assert.equal(getFirstFrameTimeUs(ring), nativeRing.startTimeUs + 200_000);
    assert.equal(ring.getReportedLatencyMs(), 200);
    assert.ok(ring.getLeadMs() > 240 && ring.getLeadMs() <= 260, `The lead is ${ring.getLeadMs()} ms.`);
  });
}

test('a phone with no timestamps falls back on the head position', async () => {
  const { ring, nativeRing } = await openOutput({ hasTimestamps: false });
  assert.equal(getFirstFrameTimeUs(ring), nativeRing.startTimeUs);
  assert.equal(ring.getReportedLatencyMs(), 0);
});

test('a short gap in the timestamps gives no reading', async () => {
  const { ring, state } = await openOutput();
  state.hasTimestamps = false;
  assert.equal(ring.readTimestamp(), null);
});

test('timestamps that stop for good continue from the head position without a jump', async () => {
  const { ring, state, time } = await openOutput({ latencyMs: 200 });
  const expectedTimeUs = getFirstFrameTimeUs(ring);
  state.hasTimestamps = false;
  await time.waitUntil(() => ring.readTimestamp() !== null);
  assert.equal(getFirstFrameTimeUs(ring), expectedTimeUs);
});

test("a route's reported latency is the same after a restart, whatever the new estimate", async () => {
  const { state } = await openOutput({ latencyMs: 200 });
  const { ring } = await openOutput({ latencyMs: 207, storedItems: state.storedItems });
  assert.equal(ring.getReportedLatencyMs(), 200);
});

test('an output that never starts is refused and released', async () => {
  const rings = new Map();
  await assert.rejects(openOutput({ isOutputStalled: true, rings }), { code: 'outputUnavailable' });
  assert.equal(rings.size, 0);
});

test('a source whose alarm stream stays on the loudspeaker does not play along for a Bluetooth route', async () => {
  const options = { usage: 'source', devices: [LOUDSPEAKER, BLUETOOTH_SPEAKER], routedDeviceId: LOUDSPEAKER.id };
  await assert.rejects(openOutput(options), { code: 'outputUnavailable' });
});

test('a source plays on the alarm stream, and leaves the focus with its player', async () => {
  const { nativeRing, state } = await openOutput({ usage: 'source', hasFocus: false });
  assert.equal(nativeRing.stream, 'alarm');
  assert.equal(state.hasFocus, false);
});

const ROUTE_CASES = {
  'Bluetooth comes before a cable': [[LOUDSPEAKER, CABLE, BLUETOOTH_SPEAKER], BLUETOOTH_SPEAKER.address],
  'a cable comes before the loudspeaker': [[LOUDSPEAKER, CABLE], 'wired'],
  'the device that the system calls active comes first': [
    [{ ...LOUDSPEAKER, isActive: true }, BLUETOOTH_SPEAKER],
    'builtin',
  ],
  'a Bluetooth speaker with no address is known by its name': [
    [{ ...BLUETOOTH_SPEAKER, address: '' }],
    'bluetooth:Boombox',
  ],
  'a phone that lists no device has the built-in route': [[], 'builtin'],
};
for (const [name, [devices, expectedKey]] of Object.entries(ROUTE_CASES)) {
  test(name, async () => {
    const { ports } = await createScriptedPorts({ devices });
    assert.equal(ports.output.getState().route.key, expectedKey);
  });
}

test('a route change closes the ring, and resets it once with the new route already published', async () => {
  const { ring, state, emit, onReset } = await openOutput();
  state.devices = [LOUDSPEAKER, BLUETOOTH_SPEAKER];
  emit('onRingReset', { ringId: ring.id });
  emit('onDevicesChange');
  assert.deepEqual(
    onReset.mock.calls.map(({ result }) => result),
    [BLUETOOTH_SPEAKER.address],
  );
  assert.equal(state.rings.size, 0);
});

test('a new device that is not the route resets nothing', async () => {
  const { state, emit, onReset } = await openOutput({ devices: [LOUDSPEAKER, BLUETOOTH_SPEAKER] });
  state.devices = [...state.devices, CABLE];
  emit('onDevicesChange');
  assert.equal(onReset.mock.callCount(), 0);
});

test('a reset during an interruption waits for its end', async () => {
  const { ring, emit, onReset } = await openOutput();
  emit('onFocusChange', { hasFocus: false });
  emit('onRingReset', { ringId: ring.id });
  assert.equal(onReset.mock.callCount(), 0);
  emit('onFocusChange', { hasFocus: true });
  assert.equal(onReset.mock.callCount(), 1);
});

test('the focus is kept from one ring to the next', async () => {
  const { ring, ports, state, time, onReset } = await openOutput();
  ring.close();
  await time.advance(500);
  assert.equal(state.hasFocus, true);
  await time.waitFor(ports.output.open({ usage: 'speaker', onReset }));
  await time.advance(5000);
  assert.equal(state.hasFocus, true);
});

test('a closed output gives up the focus and its ticks', async () => {
  const { ring, state, time, emit } = await openOutput();
  emit('onFocusChange', { hasFocus: false });
  ring.close();
  await time.advance(5000);
  assert.deepEqual([state.hasFocus, state.tickIntervalMs], [false, null]);
});

test('the microphone gives float samples with their time, until it is stopped', async () => {
  const { ports, emit, state } = await createScriptedPorts();
  const blocks = [];
  const samples = Float32Array.of(0.5, -0.25);
  const event = { bytes: new Uint8Array(samples.buffer), sampleRate: 44_100, timeUs: 7 };
  await ports.microphone.start((block) => blocks.push(block));
  emit('onSamples', event);
  ports.microphone.stop();
  emit('onSamples', event);
  assert.deepEqual(blocks, [{ samples, sampleRate: 44_100, timeUs: 7 }]);
  assert.equal(state.isRecording, false);
});
