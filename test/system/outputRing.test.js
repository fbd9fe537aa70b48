import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertNear, assertNoClicks } from '../house/support/assertions.js';
import { createRig } from './rig/index.js';
import { assertAllPlaying, startTrustedApps } from './rig/session.js';
import { playProbe, waitForSound } from './rig/sound.js';

for (const soundServerKind of ['pulseaudio', 'pipewire']) {
  test(`a speaker's output on ${soundServerKind}`, async (t) => {
    const rig = await createRig({ roomCount: 2, soundServerKind });
    t.after(rig.close);
    await playProbe(rig);
    await startTrustedApps(rig, ['--buffer', 'extraStable']);
    await waitForSound(rig, assertAllPlaying);
    const speaker = rig.apps[1];

    const createStall = (durationMs) => async (recording) => {
      speaker.process.child.kill('SIGSTOP');
      await recording.extend(durationMs).finally(() => speaker.process.child.kill('SIGCONT'));
    };

    function assertFadedOutAndIn(sound) {
      const { room0, room1 } = sound.rooms;
      assert.deepEqual(room1.eventKinds, ['fadeOut', 'fadeIn']);
      assertNoClicks(sound);
      assertNear(room1.delayMs.last, room0.delayMs.last, 1, "room1's delayMs");
    }

    await t.test('plays through a stall that is shorter than the buffer', async () => {
      await waitForSound(rig, assertAllPlaying, { runAction: createStall(200) });
    });

    await t.test('fades out in a longer stall, and back in, in sync', async () => {
      await waitForSound(rig, assertFadedOutAndIn, { runAction: createStall(1000) });
    });

    await t.test('is turned down and up again without a click', async () => {
      async function runAction(recording) {
        await speaker.runCommand('volume', '0');
        await recording.extend(300);
        await speaker.runCommand('volume', '100');
      }
      await waitForSound(rig, assertFadedOutAndIn, { runAction });
    });
  });
}
