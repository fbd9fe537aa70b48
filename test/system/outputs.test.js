import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertNear, assertSilent } from '../house/support/assertions.js';
import { createRig } from './rig/index.js';
import { waitUntil } from './rig/processes.js';
import { assertAllPlaying, startPlayingRig } from './rig/session.js';
import { playProbe, waitForSound } from './rig/sound.js';

const BLUETOOTH_ADDRESS = '00:1A:7D:DA:71:13';
const BLUETOOTH_SINK = 'bluez_sink.00_1A_7D_DA_71_13.a2dp_sink';

/** Adds a sink named as PulseAudio names a Bluetooth speaker's, which sounds in room1. Resolves to its module. */
const connectBluetoothSink = (rig) =>
  rig.runProgram(['pactl', 'load-module', 'module-remap-sink', `sink_name=${BLUETOOTH_SINK} master=room1`]);

test('a Bluetooth output that drops leaves the room silent, and resumes with its offset', async (t) => {
  const rig = await startPlayingRig(t);
  const speaker = rig.apps[1];
  const assertOffset = ({ rooms }) => assertNear(rooms.room0.delayMs.last - rooms.room1.delayMs.last, 35, 1, 'offset');
  const moduleIndex = await connectBluetoothSink(rig);
  await speaker.runCommand('call', 'updatePreferences', JSON.stringify({ outputDeviceId: BLUETOOTH_SINK }));
  await speaker.waitForStatus('is on Bluetooth', ({ route }) => route.key === BLUETOOTH_ADDRESS);
  await speaker.runCommand('call', 'updateRouteProfile', `"${BLUETOOTH_ADDRESS}"`, '{"manualOffsetMs":35}');
  await waitForSound(rig, assertOffset);

  await rig.runProgram(['pactl', 'unload-module', moduleIndex]);
  await speaker.waitForStatus('is paused', ({ rooms }) => rooms[0].state === 'paused');
  await waitForSound(rig, ({ rooms }) => {
    assertSilent(rooms.room1);
    assertNear(rooms.room0.level, 1, 0.01, "the default sink's level");
  });

  await connectBluetoothSink(rig);
  await waitForSound(rig, assertOffset);
});

test("without --output, a device follows the system's default sink", async (t) => {
  const rig = await createRig({ roomCount: 2 });
  t.after(rig.close);
  const [app] = rig.apps;
  await Promise.all([app.start([], { output: null }), playProbe(rig)]);
  await app.runCommand('share');
  await app.waitForStatus('captures the player', ({ level }) => level > 0);

  await rig.runProgram(['pactl', 'set-default-sink', 'room1']);
  await waitForSound(rig, ({ rooms }) => {
    assertSilent(rooms.room0);
    assertNear(rooms.room1.level, 1, 0.01, "room1's level");
  });
  assert.ok((await app.getStatus()).level > 0);
});

test('the rooms are back in sync after their sink was suspended', async (t) => {
  const rig = await startPlayingRig(t);
  const listStreams = () => rig.runProgram(['pactl', 'list', 'short', 'sink-inputs']);
  const initialStreams = await listStreams();
  await rig.runProgram(['pactl', 'suspend-sink', 'house', '1']);
  await waitUntil('a stream has been opened anew', async () => (await listStreams()) !== initialStreams);

  await rig.runProgram(['pactl', 'suspend-sink', 'house', '0']);
  await waitForSound(rig, assertAllPlaying);
});
