import { assertNear, assertSteady } from '../../house/support/assertions.js';
import { createRig } from './index.js';
import { playProbe, waitForSound } from './sound.js';

/** Every room plays the probe in sync, once and at its own level: an original that still sounded would add to it. */
export function assertAllPlaying(sound) {
  assertSteady(sound);
  for (const [name, room] of Object.entries(sound.rooms)) assertNear(room.level, 1, 0.01, `${name}'s level`);
}

/** Starts room0 as the source, and every other room as a speaker that trusts it. */
export async function startTrustedApps({ apps: [source, ...speakers] }, sourceFlags = []) {
  const sourceId = await source.getId();
  await Promise.all(speakers.map((speaker) => speaker.start(['--trust', sourceId])));
  await source.start([...sourceFlags, ...speakers.flatMap(({ name }) => ['--share', name])]);
}

/** Resolves to a rig, closed after the test `t`, in which all rooms play what an ordinary player plays on room0. */
export async function startPlayingRig(t, rigOptions = {}) {
  const rig = await createRig({ roomCount: 2, ...rigOptions });
  t.after(rig.close);
  await playProbe(rig);
  await startTrustedApps(rig);
  await waitForSound(rig, assertAllPlaying);
  return rig;
}
