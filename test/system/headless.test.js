import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';

import { assertAtMost, assertNear } from '../house/support/assertions.js';
import { createRig } from './rig/index.js';
import { assertAllPlaying, startPlayingRig, startTrustedApps } from './rig/session.js';
import { playProbe, waitForSound } from './rig/sound.js';

const UNIT_PATH = fileURLToPath(new URL('../../desktop/systemd/roomchoir.service', import.meta.url));

async function startRig(t, roomCount) {
  const rig = await createRig({ roomCount });
  t.after(rig.close);
  return rig;
}

test('a speaker asks at the terminal, and plays once "yes" is typed', async (t) => {
  const rig = await startRig(t, 2);
  const [source, speaker] = rig.apps;
  await Promise.all([source.start(), speaker.start(), playProbe(rig)]);
  await source.runCommand('share', 'ROOM1');
  await speaker.process.waitForOutput(/room0 wants to play here/);
  assert.equal((await speaker.getStatus()).role, 'idle');

  speaker.process.child.stdin.write('Yes\n');
  await waitForSound(rig, assertAllPlaying);
  await source.process.waitForOutput(/^room1: playing, sync ±[\d.]+ ms, buffer \d+ ms/m);
});

test('a name that no device has gets a status line of its own', async (t) => {
  const [app] = (await startRig(t, 1)).apps;
  await app.start(['--share', 'Atic']);
  await app.process.waitForOutput(/^Atic: not found yet$/m);
});

test('the volume subcommand lowers the room that it names', async (t) => {
  const rig = await startPlayingRig(t);
  await rig.apps[0].runCommand('volume', '50 %', 'room1');
  await waitForSound(rig, ({ rooms }) => {
    assertNear(rooms.room0.level, 1, 0.01, "room0's level");
    assertNear(rooms.room1.playingShare, 1, 0, "room1's playingShare");
    assertAtMost(rooms.room1.level, 0.5, "room1's level");
  });
});

test('a speaker plays on after its address changes', async (t) => {
  const rig = await startPlayingRig(t);
  await rig.hosts[1].setAddress('10.88.0.77');
  await rig.apps[0].waitForStatus('knows the new address', ({ peers }) => peers[0]?.address === '10.88.0.77');
  await waitForSound(rig, assertAllPlaying);
});

for (const signal of ['SIGTERM', 'SIGKILL']) {
  test(`--share invites a speaker again after it is ended by ${signal} and restarted`, async (t) => {
    const rig = await startPlayingRig(t);
    await rig.apps[1].process.stop(signal);
    await rig.apps[1].start();
    await waitForSound(rig, assertAllPlaying);
  });
}

test('apps that start before their network is up play once it is', async (t) => {
  const rig = await startRig(t, 2);
  await Promise.all(rig.hosts.map((host) => host.setLinkState('down')));
  await Promise.all([startTrustedApps(rig, ['--interface', 'wlan0']), playProbe(rig)]);
  await rig.apps[0].process.waitForOutput(/Waiting for Wi-Fi/);

  await Promise.all(rig.hosts.map((host) => host.setLinkState('up')));
  await waitForSound(rig, assertAllPlaying);
});

test('a wrong sink gets one line that lists the sinks', async (t) => {
  const rig = await startRig(t, 1);
  await assert.rejects(rig.apps[0].runCommand('--no-window', '--interface', 'lo', '--output', 'attic'), {
    code: 1,
    stderr: 'There is no sound output "attic". Use one of: default, house, room0.\n',
  });
});

test('a missing sound server gets one line that says how to start one', async (t) => {
  const rig = await startRig(t, 1);
  await rig.soundServer.stop();
  await assert.rejects(rig.apps[0].runCommand('--no-window', '--interface', 'lo'), {
    code: 1,
    stderr: /^No sound server is running\. Start PipeWire .*\n$/,
  });
});

test('systemd accepts the user unit', async (t) => {
  const rig = await startRig(t, 1);
  const verifier = rig.startProcess(['systemd-analyze', '--user', 'verify', UNIT_PATH]);
  assert.equal(await verifier.exited, 0, verifier.getOutput());
  assert.doesNotMatch(verifier.getOutput(), /roomchoir\.service/);
});
