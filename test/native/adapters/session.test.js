import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startSession } from '../support/phones.js';
import { BLUETOOTH_SPEAKER, LOUDSPEAKER } from '../support/scriptedModules.js';

function setDevices(phone, devices) {
  phone.state.devices = devices;
  phone.emit('onDevicesChange');
}

const SPEAKER_CASES = {
  'an iPhone at 44.1 kHz': { platform: 'ios', sampleRate: 44_100 },
  'an Android with no timestamps': { hasTimestamps: false },
};
for (const [name, options] of Object.entries(SPEAKER_CASES)) {
  test(`${name} plays an Android's sound`, async () => {
    const { speaker, time } = await startSession(options);
    await time.advance(1000);
    assert.equal(speaker.getState('session').speaker.state, 'playing');
  });
}

for (const [name, stateKey] of Object.entries({ 'a call': 'isInCall', 'another player': 'isPlayerActive' })) {
  test(`${name} pauses a speaker for as long as it lasts`, async () => {
    const { speaker, time } = await startSession();
    speaker.state[stateKey] = true;
    speaker.emit('onFocusChange', { hasFocus: false });
    await time.advance(8000);
    assert.deepEqual([speaker.isSounding(), speaker.getState('output').pauseReason], [false, 'interrupted']);
    speaker.state[stateKey] = false;
    await time.waitUntil(speaker.isSounding, 5000);
  });
}

test('Resume takes the output back from another player', async () => {
  const { speaker, time } = await startSession();
  Object.assign(speaker.state, { isPlayerActive: true, hasFocus: false });
  speaker.emit('onFocusChange', { hasFocus: false });
  await time.advance(1000);
  await speaker.commands.resumeOutput();
  await time.waitUntil(speaker.isSounding, 1000);
  assert.equal(speaker.state.hasFocus, true);
});

test('a dropped Bluetooth speaker leaves the loudspeaker silent, and resumes with its offset', async () => {
  const { speaker, time } = await startSession({ devices: [LOUDSPEAKER, BLUETOOTH_SPEAKER] });
  await speaker.commands.updateRoom(speaker.id, { manualOffsetMs: 35 });
  setDevices(speaker, [LOUDSPEAKER]);
  await time.advance(2000);
  assert.deepEqual([speaker.isSounding(), speaker.state.service.text], [false, 'Paused: Boombox disconnected']);
  setDevices(speaker, [LOUDSPEAKER, { ...BLUETOOTH_SPEAKER, id: '9' }]);
  await time.waitUntil(speaker.isSounding, 2000);
  assert.equal(speaker.getState('saved').routeProfiles[speaker.getState('output').route.key].manualOffsetMs, 35);
});

test("the volume keys set the source's own volume and no other room's", async () => {
  const { host, speaker, time } = await startSession();
  assert.equal(host.state.areVolumeKeysHeld, true);
  host.emit('onVolumeKey', { direction: -1 });
  await time.advance(500);
  const { rooms } = host.getState('session').source;
  assert.deepEqual([rooms[host.id].volume, rooms[speaker.id].volume], [95, 100]);
});

test('a call on the source silences it and frees the volume keys, and the session goes on', async () => {
  const { host, speaker, time } = await startSession();
  host.state.isInCall = true;
  await time.advance(8000);
  assert.deepEqual([host.isSounding(), host.state.areVolumeKeysHeld], [false, false]);
  assert.equal(speaker.getState('session').speaker.state, 'playing');
  host.state.isInCall = false;
  await time.waitUntil(host.isSounding, 2000);
});
