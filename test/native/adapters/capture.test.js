import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createScriptedPorts, startScriptedPhone } from '../support/phones.js';
import { BLOCKED, DENIED } from '../support/scriptedModules.js';

async function startCapture(options) {
  const phone = await createScriptedPorts({ isPlayerActive: true, ...options });
  const calls = { onPcm: [], onBlocked: [], onVolumeKey: [], onEnded: [] };
  const listeners = Object.entries(calls).map(([name, values]) => [name, (value) => values.push(value)]);
  await phone.ports.capture.start(Object.fromEntries(listeners));
  await phone.time.advance(1000);
  phone.state.originalAudibleMs = 0;
  return { ...phone, calls };
}

async function revokeDuringCall() {
  const phone = await startCapture();
  Object.assign(phone.state, { isInCall: true, isPlayerActive: false });
  phone.emit('onEnded', { reason: 'revoked' });
  await phone.time.advance(10_000);
  return phone;
}

test('an iPhone and an old Android say why they cannot capture', async () => {
  assert.equal((await createScriptedPorts({ platform: 'ios' })).ports.capture.unsupportedReason, 'speakerOnly');
  assert.equal((await createScriptedPorts({ isCaptureSupported: false })).ports.capture.unsupportedReason, 'osTooOld');
});

const REFUSAL_CASES = {
  'a refused consent': [{ isCaptureAllowed: false }, 'captureRefused'],
  'a refused recording permission': [{ recordingPermission: DENIED }, 'captureRefused'],
  'a blocked recording permission': [{ recordingPermission: BLOCKED }, 'capturePermissionBlocked'],
  'a recorder that does not start': [{ captureError: new Error('No AudioRecord') }, 'captureUnavailable'],
};
for (const [name, [options, code]] of Object.entries(REFUSAL_CASES)) {
  test(`${name} rejects with ${code}`, () => assert.rejects(startCapture(options), { code }));
}

test('blocks reach the core as 16-bit PCM with their capture time', async () => {
  const { calls, emit, time } = await startCapture();
  const pcm = Int16Array.of(1, -2, 32767, -32768);
  emit('onPcm', { bytes: new Uint8Array(pcm.buffer), timeUs: time.getTimeUs() - 5 });
  assert.deepEqual(calls.onPcm.at(-1), { pcm, timeUs: time.getTimeUs() - 5 });
});

test('a missing or implausible capture time becomes null', async () => {
  const { calls, emit } = await startCapture();
  for (const timeUs of [null, undefined, 0]) {
    emit('onPcm', { bytes: new Uint8Array(4), timeUs });
    assert.equal(calls.onPcm.at(-1).timeUs, null);
  }
});

test('the original is muted only once sound has been captured', async () => {
  const { state, time } = await startCapture({ isPlayerActive: false });
  assert.equal(state.isMuted, false);
  state.isPlayerActive = true;
  await time.advance(10);
  assert.equal(state.isMuted, true);
});

test('a pause is not taken for blocked capture', async () => {
  const { state, time, calls } = await startCapture();
  state.isPlayerActive = false;
  await time.advance(20_000);
  assert.deepEqual([calls.onBlocked, state.isMuted], [[], true]);
});

test('an app that blocks capture is reported and given its sound back, until another app plays', async () => {
  const { state, time, calls } = await startCapture();
  state.isCaptureBlocked = true;
  await time.advance(5500);
  assert.deepEqual([calls.onBlocked, state.isMuted, state.areVolumeKeysHeld], [[true], false, false]);
  state.isCaptureBlocked = false;
  await time.advance(10);
  assert.deepEqual([calls.onBlocked, state.isMuted], [[true, false], true]);
});

test('a phone whose mute silences the capture shares unmuted, and does not play along', async () => {
  const { state, time, calls, ports } = await startCapture({ doesMuteSilenceCapture: true });
  await time.advance(10_000);
  assert.deepEqual([state.isMuted, calls.onBlocked], [false, []]);
  assert.deepEqual(ports.trimStore.getState(), { gain: 0, isMuteUnsupported: true });
});

test('a phone that ignores the mute keeps its volume keys, and does not play along', async () => {
  const { state, time, ports } = await startCapture({ doesIgnoreMute: true });
  await time.advance(1000);
  assert.equal(state.areVolumeKeysHeld, false);
  assert.deepEqual(ports.trimStore.getState(), { gain: 0, isMuteUnsupported: true });
});

test('short sounds with silence between them are not blamed on the mute', async () => {
  const { state, time, ports } = await startCapture({ isCaptureBlocked: true });
  for (let soundCount = 0; soundCount < 5; soundCount += 1) {
    state.isCaptureBlocked = false;
    await time.advance(100);
    state.isCaptureBlocked = true;
    await time.advance(3000);
  }
  assert.equal(ports.trimStore.getState().isMuteUnsupported, false);
});

test('a mute that the system lifts is set again', async () => {
  const { state, time } = await startCapture();
  state.isMuted = false;
  await time.advance(250);
  assert.equal(state.isMuted, true);
});

test('the source starts as loud as its music was, and the volume key can raise it to the alarm volume', async () => {
  const { ports, state, time, emit } = await startCapture({ mediaDb: -20 });
  const ring = await time.waitFor(ports.output.open({ usage: 'source', onReset: assert.fail }));
  ring.setGain(0.5, 50);
  assert.equal(state.rings.get(ring.id).gain, 0.05);
  for (let pressCount = 0; pressCount < 10; pressCount += 1) emit('onVolumeKey', { direction: 1 });
  assert.equal(state.rings.get(ring.id).gain, 0.5);
});

test("the user's Stop restores the sound and the volume keys, and leaves the player playing", async () => {
  const { ports, state } = await startCapture();
  await ports.capture.stop({ shouldPausePlayer: false });
  assert.deepEqual([state.isMuted, state.isCapturing, state.areVolumeKeysHeld], [false, false, false]);
  assert.equal(state.isPlayerActive, true);
});

const PLAYER_CASES = {
  'a player that the pause key does not reach': { doesPlayerIgnoreKeys: true },
  'a player that ignores the audio focus': { doesPlayerIgnoreFocus: true },
};
for (const [name, options] of Object.entries(PLAYER_CASES)) {
  test(`a revocation pauses ${name} before it restores the sound`, async () => {
    const { state, time, emit, calls } = await startCapture(options);
    emit('onEnded', { reason: 'revoked' });
    await time.waitUntil(() => calls.onEnded.length > 0);
    assert.deepEqual([calls.onEnded, state.isMuted], [['revoked'], false]);
    await time.advance(1000);
    assert.equal(state.originalAudibleMs, 0);
  });
}

test('a revocation during a call pauses the player that resumes after the call', async () => {
  const { state, time, calls } = await revokeDuringCall();
  Object.assign(state, { isInCall: false, isPlayerActive: true });
  await time.advance(2000);
  assert.deepEqual([calls.onEnded, state.isMuted, state.originalAudibleMs], [['revoked'], false, 0]);
});

test('a player that plays through a call is paused by its key, so that the call keeps the focus', async () => {
  const { ports, state, time } = await startCapture({ isInCall: true });
  await time.waitFor(ports.capture.stop({ shouldPausePlayer: true }));
  assert.deepEqual([state.mediaKeys, state.isMuted, state.hasFocus], [['pause'], false, undefined]);
});

test("the user's Stop does not wait for the end of a call", async () => {
  const { ports, state, time } = await revokeDuringCall();
  await time.waitFor(ports.capture.stop({ shouldPausePlayer: false }));
  assert.deepEqual([state.isMuted, state.isCapturing], [false, false]);
});

test('pausing the player gives the audio focus back', async () => {
  const { ports, state, time } = await startCapture();
  await time.waitFor(ports.capture.stop({ shouldPausePlayer: true }));
  assert.equal(state.hasFocus, false);
});

test('a source that becomes a speaker while it pauses its player keeps the audio focus', async () => {
  const { ports, state, time } = await startCapture();
  const stopped = ports.capture.stop({ shouldPausePlayer: true });
  await time.waitFor(Promise.all([stopped, ports.output.open({ usage: 'speaker', onReset: assert.fail })]));
  assert.deepEqual([state.hasFocus, state.isMuted], [true, false]);
});

test("a headset's media key is passed on to the player", async () => {
  const { state, time, emit } = await startCapture();
  emit('onMediaKey', { command: 'next' });
  await time.advance(1000);
  assert.deepEqual([state.mediaKeys, state.areVolumeKeysHeld], [['next'], true]);
});

test('a player that ignores both the focus and the pause key does not leave the phone muted', async () => {
  const { ports, state, time } = await startCapture({ doesPlayerIgnoreKeys: true, doesPlayerIgnoreFocus: true });
  await time.waitFor(ports.capture.stop({ shouldPausePlayer: true }));
  assert.equal(state.isMuted, false);
});

test('the start after a crash pauses the player and restores the sound', async () => {
  const { state, time } = await createScriptedPorts({ isPlayerActive: true, isMuted: true, isMutedByApp: true });
  await time.advance(3000);
  assert.deepEqual([state.isMuted, state.originalAudibleMs], [false, 0]);
});

test('a mute that cannot be lifted in the background is lifted when the app opens', async () => {
  const phone = await startScriptedPhone({ isMuted: true, isMutedByApp: true, isVolumeRestricted: true });
  await phone.time.advance(3000);
  phone.state.isVolumeRestricted = false;
  phone.setAppState('active');
  await phone.time.advance(10);
  assert.equal(phone.state.isMuted, false);
});

test("a start leaves the user's own mute alone", async () => {
  const { state, time } = await createScriptedPorts({ isPlayerActive: true, isMuted: true });
  await time.advance(3000);
  assert.deepEqual([state.isMuted, state.mediaKeys], [true, []]);
});
