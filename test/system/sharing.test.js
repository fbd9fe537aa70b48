import assert from 'node:assert/strict';
import { describe, test } from 'node:test';

import { assertAtMost, assertNear, assertSilent } from '../house/support/assertions.js';
import { createRig } from './rig/index.js';
import { assertAllPlaying, startPlayingRig, startTrustedApps } from './rig/session.js';
import { playProbe, waitForSound } from './rig/sound.js';

const listSinks = (rig) => rig.runProgram(['pactl', 'list', 'short', 'sinks']);

async function assertSoundRestored(rig) {
  await waitForSound(rig, ({ rooms }) => {
    assertNear(rooms.room0.level, 1, 0.01, "room0's level");
    assertSilent(rooms.room1);
  });
  assert.doesNotMatch(await listSinks(rig), /roomchoir/);
  assert.equal(await rig.runProgram(['pactl', 'get-default-sink']), 'room0');
}

for (const soundServerKind of ['pulseaudio', 'pipewire']) {
  describe(`on ${soundServerKind}`, () => {
    test('what an ordinary player plays comes out of three hosts in sync, found over mDNS', async (t) => {
      const rig = await createRig({ roomCount: 3, soundServerKind });
      t.after(rig.close);
      await startTrustedApps(rig);
      await rig.apps[0].waitForStatus('has three rooms', ({ rooms }) => rooms.length === 3);
      await playProbe(rig);

      const { spreadUs } = await waitForSound(rig, assertAllPlaying, { durationMs: 3000 });
      t.diagnostic(`spread p95: ${spreadUs.p95.toFixed(0)} us`);
    });

    test("the system's volume and mute change the source's room and no other", async (t) => {
      const rig = await startPlayingRig(t, { soundServerKind });

      await rig.runProgram(['pactl', 'set-sink-volume', '@DEFAULT_SINK@', '50%']);
      await waitForSound(rig, ({ rooms }) => {
        assertNear(rooms.room0.level, 0.5 ** 3, 0.01, "room0's level");
        assertNear(rooms.room1.level, 1, 0.01, "room1's level");
      });

      await rig.runProgram(['pactl', 'set-sink-mute', '@DEFAULT_SINK@', '1']);
      await waitForSound(rig, ({ rooms }) => {
        assertAtMost(rooms.room0.peak, 0, "room0's peak");
        assertNear(rooms.room1.level, 1, 0.01, "room1's level");
      });
    });

    test("the machine's sound is restored after the source is killed", async (t) => {
      const rig = await startPlayingRig(t, { soundServerKind });
      await rig.apps[0].process.stop('SIGKILL');
      await assertSoundRestored(rig);
    });

    test('the source and a speaker play on after the sound server restarts', async (t) => {
      const rig = await startPlayingRig(t, { soundServerKind });
      await rig.soundServer.stop();
      await rig.soundServer.start();
      await playProbe(rig);
      await waitForSound(rig, assertAllPlaying);
    });
  });
}

test("the machine's sound is restored by the stop subcommand", async (t) => {
  const rig = await startPlayingRig(t);
  await rig.apps[0].runCommand('stop');
  await assertSoundRestored(rig);
});

test("Ctrl-C restores the machine's sound, frees the speaker and exits with 0", async (t) => {
  const rig = await startPlayingRig(t);
  const [source, speaker] = rig.apps;
  assert.equal(await source.process.stop('SIGINT'), 0);
  await speaker.process.waitForOutput(/room0 stopped sharing/);
  await assertSoundRestored(rig);
});

test('a capture sink that was left behind is removed at the next start', async (t) => {
  const rig = await createRig({ roomCount: 1 });
  t.after(rig.close);
  const [app] = rig.apps;
  await app.start();
  await app.runCommand('share');
  const [sinkName] = /roomchoir\w+/.exec(await listSinks(rig));
  await app.process.stop();
  await rig.runProgram(['pactl', 'load-module', 'module-null-sink', `sink_name=${sinkName}`]);

  await app.start();
  assert.doesNotMatch(await listSinks(rig), /roomchoir/);
});
