import assert from 'node:assert/strict';
import { test } from 'node:test';

import dbus from '@jellybrick/dbus-next';

import { createRig } from './rig/index.js';
import { waitUntil } from './rig/processes.js';
import { startTrustedApps } from './rig/session.js';

/** Puts an MPRIS player on the rig's session bus, and returns the list of the methods called on it. */
async function addPlayer(rig, name, initialStatus) {
  const bus = dbus.sessionBus({ busAddress: rig.env.DBUS_SESSION_BUS_ADDRESS });
  rig.defer(() => bus.disconnect());
  const calls = [];
  let status = initialStatus;

  bus.addMethodHandler((message) => {
    if (message.member === 'Get') {
      bus.send(dbus.Message.newMethodReturn(message, 'v', [new dbus.Variant('s', status)]));
      return true;
    }
    if (message.path !== '/org/mpris/MediaPlayer2' || message.interface !== 'org.mpris.MediaPlayer2.Player')
      return false;
    calls.push(message.member);
    status = { Play: 'Playing', Pause: 'Paused' }[message.member] ?? status;
    bus.send(dbus.Message.newMethodReturn(message));
    return true;
  });
  await bus.requestName(`org.mpris.MediaPlayer2.${name}`);
  return calls;
}

test("a speaker's remote drives the source's playing MPRIS player, and no other", async (t) => {
  const rig = await createRig({ roomCount: 2 });
  t.after(rig.close);
  const [source, speaker] = rig.apps;
  const videoCalls = await addPlayer(rig, 'video', 'Paused');
  const musicCalls = await addPlayer(rig, 'music', 'Playing');
  await source.start();
  await source.runCommand('call', 'updatePreferences', '{"allowRemote":true}');
  await source.process.stop();
  await startTrustedApps(rig);
  await speaker.waitForStatus('has joined', ({ rooms }) => rooms[0]?.state === 'hostSilent');

  for (const [index, command] of ['pause', 'play', 'next', 'previous'].entries()) {
    await speaker.runCommand('call', 'sendRemoteCommand', `"${command}"`);
    await waitUntil(`the player gets ${command}`, () => musicCalls.length > index, source.process.getOutput);
  }
  assert.deepEqual(musicCalls, ['Pause', 'Play', 'Next', 'Previous']);
  assert.deepEqual(videoCalls, []);
});
