import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertAtMost, assertNear, assertNoClicks, assertSilent, assertSteady, createHouse } from '../index.js';
import { renderProbe } from './probe.js';

const DELAY_US = 120_000;
const FAULT_FRAME = 12_000;
const FADE_FRAMES = 480;

/** Opens a machine's output and writes one second of the probe, delayed by `delayUs` and passed through `editPcm`. */
async function playProbe(house, name, { delayUs = DELAY_US, speed = 1, editPcm = (pcm) => pcm, output } = {}) {
  const machine = house.addMachine(name, { output });
  const ring = await machine.createPorts().output.open({});
  const { getTrueTimeUs } = machine.output.getRecording();
  const stepUs = (speed * (getTrueTimeUs(ring.sampleRate) - getTrueTimeUs(0))) / ring.sampleRate;
  const renderDelayed = (probeDelayUs) =>
    Float32Array.from(
      renderProbe({ startUs: getTrueTimeUs(0) - probeDelayUs, stepUs, frameCount: ring.sampleRate }),
    ).map((sample) => sample / 32_768);
  ring.setGain(1, 0);
  ring.write(0, editPcm(renderDelayed(delayUs), renderDelayed));
}

async function measureRooms(optionsByName) {
  const house = createHouse();
  for (const [name, options] of Object.entries(optionsByName)) await playProbe(house, name, options);
  await house.run(0.1);
  return house.measure(0.5);
}

const measureRoom = async (options) => (await measureRooms({ Room: options })).rooms.Room;
const getRamp = (frame, startFrame, frameCount = FADE_FRAMES) =>
  Math.min(1, Math.max(0, (frame - startFrame) / frameCount));
const applyEnvelope = (getGain) => (pcm) => pcm.map((sample, index) => sample * getGain(index >> 1));
/** Frames whose phases in the probe's tones, and positions in the judge's windows, all differ. */
const FAULT_FRAMES = Array.from({ length: 40 }, (_, index) => FAULT_FRAME + 79 * index);

test('the untouched probe is steady', async () => {
  assertSteady(await measureRooms({ First: {}, Second: {} }), { maxSpreadUs: 0.1 });
});

test('a planted spread of 208 us is read across different sample rates', async () => {
  const sound = await measureRooms({ First: {}, Second: { delayUs: DELAY_US + 208, output: { sampleRate: 44_100 } } });
  assertNear(sound.spreadUs.p50, 208, 0.5);
  assertNear(sound.spreadUs.max, 208, 0.5);
});

for (const delayMs of [0.5, 60, 400.123, 2000]) {
  test(`a delay of ${delayMs} ms is read to a microsecond`, async () => {
    const room = await measureRoom({ delayUs: delayMs * 1000 });
    assertNear(room.delayMs.min, delayMs, 0.001);
    assertNear(room.delayMs.max, delayMs, 0.001);
  });
}

test('one dropped frame is a click and a jump, wherever it falls', async () => {
  for (const frame of FAULT_FRAMES) {
    const room = await measureRoom({ editPcm: (pcm) => pcm.copyWithin(2 * frame, 2 * frame + 2) });
    assert.deepEqual([room.clickCount, room.eventKinds], [1, ['jump']], `frame ${frame}`);
  }
});

test('one repeated frame is a click at a tenth of the level too', async () => {
  const editPcm = (pcm) => pcm.copyWithin(2 * FAULT_FRAME + 2, 2 * FAULT_FRAME).map((sample) => sample / 10);
  assert.equal((await measureRoom({ editPcm })).clickCount, 1);
});

test('a cut to silence is a click', async () => {
  const room = await measureRoom({ editPcm: (pcm) => pcm.fill(0, 2 * FAULT_FRAME) });
  assert.deepEqual([room.clickCount, room.eventKinds], [1, ['fadeOut']]);
});

test('a gap between 10 ms fades is a fade out and a fade in, and no click', async () => {
  for (const start of FAULT_FRAMES) {
    const editPcm = applyEnvelope((frame) => 1 - getRamp(frame, start) + getRamp(frame, start + 4801));
    const room = await measureRoom({ editPcm });
    assert.deepEqual([room.clickCount, room.eventKinds], [0, ['fadeOut', 'fadeIn']], `frame ${start}`);
  }
});

test('a 10 ms crossfade to a later position is a jump of that size, and no click', async () => {
  for (const start of FAULT_FRAMES) {
    function editPcm(pcm, renderDelayed) {
      const laterPcm = renderDelayed(DELAY_US + 40_500);
      return pcm.map((sample, index) => sample + (laterPcm[index] - sample) * getRamp(index >> 1, start));
    }
    const room = await measureRoom({ editPcm });
    assert.deepEqual([room.clickCount, room.eventKinds], [0, ['jump']], `frame ${start}`);
    assertNear(room.events[0].jumpUs, 40_500, 1);
  }
});

test('a brief dip of 1 dB is a glitch', async () => {
  const getGain = (frame) => 1 - 0.1 * (getRamp(frame, FAULT_FRAME) - getRamp(frame, FAULT_FRAME + FADE_FRAMES));
  assert.deepEqual((await measureRoom({ editPcm: applyEnvelope(getGain) })).eventKinds, ['glitch']);
});

test('a ramp to half the gain is a level change', async () => {
  const editPcm = applyEnvelope((frame) => 1 - getRamp(frame, FAULT_FRAME, 1440) / 2);
  const sound = await measureRooms({ Room: { editPcm } });
  assert.deepEqual(sound.rooms.Room.eventKinds, ['levelChange']);
  assertNear(sound.rooms.Room.level, 0.5, 0.001);
  assertNoClicks(sound);
});

test('sound between two silences is a burst, timed by its center', async () => {
  const createBurst = (start) => (pcm) =>
    pcm.map((_, index) => getRamp(index >> 1, start) - getRamp(index >> 1, start + FADE_FRAMES));
  const output = { clock: { driftPpm: 0 } };
  const { rooms } = await measureRooms({
    First: { output, editPcm: createBurst(FAULT_FRAME) },
    Second: { output, editPcm: createBurst(FAULT_FRAME + 4.8) },
  });
  assert.deepEqual(rooms.First.eventKinds, ['burst']);
  assertNear(rooms.Second.events[0].centerUs - rooms.First.events[0].centerUs, 100, 1);
});

test('swapped channels show in the gains', async () => {
  const { gains } = await measureRoom({ editPcm: (pcm) => pcm.map((_, index) => pcm[index ^ 1]) });
  assert.deepEqual(Object.values(gains).map(Math.round), [0, 1, 1, 0]);
});

test('16-bit rounding alone reads under -90 dB THD+N', async () => {
  assertAtMost((await measureRoom()).thdnDb.p95, -90);
});

test('noise 70 dB below the probe reads as -70 dB THD+N', async () => {
  const random = createHouse().createRandom('noise');
  function editPcm(pcm) {
    const rms = Math.sqrt(pcm.reduce((sum, sample) => sum + sample ** 2, 0) / pcm.length);
    return pcm.map((sample) => sample + random.getGaussian(rms * 10 ** (-70 / 20)));
  }
  assertNear((await measureRoom({ editPcm })).thdnDb.p50, -70, 0.6);
});

test('playing 500 ppm fast reads as that pitch error, and not as distortion', async () => {
  const room = await measureRoom({ speed: 1.0005 });
  assertNear(room.pitchErrorPpm.p50, 500, 2);
  assertAtMost(room.thdnDb.p95, -86);
});

test('48 kHz audio played at 44.1 kHz never counts as playing', async () => {
  assert.equal((await measureRoom({ speed: 44_100 / 48_000 })).playingShare, 0);
});

test('an output that plays zeros is silent', async () => {
  const room = await measureRoom({ editPcm: (pcm) => pcm.fill(0) });
  assertSilent(room);
  assert.equal(room.playingShare, 0);
});
