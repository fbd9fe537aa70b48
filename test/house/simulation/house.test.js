import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertNear, createHouse, WIFI_PRESETS } from '../index.js';

/** Sends `count` numbered datagrams, one every 5 ms, and resolves to those received. */
async function sendDatagrams(houseOptions, count, prepareReceiver = () => {}) {
  const house = createHouse(houseOptions);
  const [sender, receiver] = [house.addMachine('Sender'), house.addMachine('Receiver')];
  const received = [];
  await sender.createPorts().socket.open(() => {});
  await receiver.createPorts().socket.open((bytes, endpoint, timeUs) => {
    received.push({ index: new Uint32Array(bytes.buffer)[0], trueUs: receiver.clock.toTrueUs(timeUs) });
  });
  prepareReceiver(receiver);
  for (let index = 0; index < count; index += 1) {
    const bytes = new Uint8Array(Uint32Array.of(index).buffer);
    house.schedule(index * 0.005, () => sender.ports.socket.send(bytes, [receiver.getEndpoint()]));
  }
  await house.run(count * 0.005 + 1);
  return received;
}

async function openOutput(machineOptions) {
  const house = createHouse();
  const machine = house.addMachine('Room', machineOptions);
  const ring = await machine.createPorts().output.open({});
  ring.setGain(1, 0);
  await house.run(0.5);
  const { frame, timeUs } = ring.readTimestamp();

  /** Writes one full-scale frame that is stamped `noticeMs` from now, and returns its timestamp as true time. */
  function writeImpulse(noticeMs) {
    const frameOffset = Math.ceil(((machine.ports.clock.getTimeUs() + noticeMs * 1000 - timeUs) * 48) / 1000);
    ring.write(frame + frameOffset, Float32Array.of(1, 1));
    return machine.clock.toTrueUs(timeUs + (frameOffset * 1000) / 48);
  }
  return { house, machine, ring, writeImpulse };
}

test('one seed gives the same run twice', async () => {
  const options = { seed: 7, wifi: WIFI_PRESETS.awful };
  assert.deepEqual(await sendDatagrams(options, 500), await sendDatagrams(options, 500));
});

test('the network loses the share of datagrams that lossRate states', async () => {
  const received = await sendDatagrams({ wifi: WIFI_PRESETS.awful }, 20_000);
  assertNear(1 - received.length / 20_000, WIFI_PRESETS.awful.lossRate, 0.015);
});

test('jitter keeps datagrams in order', async () => {
  const received = await sendDatagrams({ wifi: { jitterMs: 20 } }, 500);
  assert.deepEqual(
    received.map(({ index }) => index),
    [...Array(500).keys()],
  );
});

test('a stalled thread receives its datagrams when the stall ends', async () => {
  const received = await sendDatagrams({}, 3, (receiver) => receiver.stall(150));
  assert.deepEqual(
    received.map(({ trueUs }) => Math.round(trueUs)),
    [150_000, 150_000, 150_000],
  );
});

test('a killed process receives nothing', async () => {
  assert.deepEqual(await sendDatagrams({}, 3, (receiver) => receiver.kill()), []);
});

test('a monotonic clock that stops in sleep leaves the sleep out', async () => {
  const house = createHouse();
  const machine = house.addMachine('Room', { clock: { driftPpm: 50 } });
  const { clock } = machine.createPorts();
  const startUs = clock.getTimeUs();
  machine.sleep({ seconds: 20, isClockRunning: false });
  await house.run(21);
  assertNear(clock.getTimeUs() - startUs, 1_000_050, 0.01);
});

test('a write with the notice that getLeadMs states is played', async () => {
  const { house, ring, writeImpulse } = await openOutput({ output: { blockFrames: [96, 4096] } });
  writeImpulse(ring.getLeadMs() + 0.1);
  assert.equal((await house.measure(0.5)).rooms.Room.peak, 1);
});

test('a write with less notice than the output buffer is lost', async () => {
  const { house, writeImpulse } = await openOutput({ output: { bufferMs: 10 } });
  writeImpulse(9);
  assert.equal((await house.measure(0.5)).rooms.Room.peak, 0);
});

test('closing a ring that is sounding is a click', async () => {
  const { house, ring } = await openOutput();
  ring.write(0, new Float32Array(4 * ring.sampleRate).fill(0.5));
  await house.run(0.2);
  ring.close();
  assert.equal((await house.measure(0.1)).rooms.Room.clickCount, 1);
});

test('a microphone hears a frame at its timestamp plus the hidden latency', async () => {
  const { house, machine, writeImpulse } = await openOutput({
    output: { reportedLatencyMs: 50, hiddenLatencyMs: 120, timestampNoiseUs: 0 },
    microphone: { timestampNoiseUs: 0 },
  });
  let heardUs = null;
  await machine.ports.microphone.start(({ samples, sampleRate, timeUs }) => {
    const index = samples.findIndex((sample) => sample > 0.6);
    if (index >= 0) heardUs = machine.clock.toTrueUs(timeUs + (index * 1e6) / sampleRate);
  });
  const stampedUs = writeImpulse(100);
  await house.run(0.5);
  assertNear(heardUs - stampedUs, 120_000, 21);
});
