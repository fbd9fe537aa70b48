import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  assertAtMost,
  assertNoClicks,
  assertSilent,
  assertSteady,
  getRole,
  getSourceSession,
  ROOM_SELECTORS,
  startMonitoredSession,
} from '../index.js';

/** The buffer never exceeds this, so an older sample is stale. */
const MAX_DELAY_MS = 500;

for (const isClockRunning of [true, false]) {
  const clockState = isClockRunning ? 'running' : 'stopped';

  for (const [roleName, selectRoom] of Object.entries(ROOM_SELECTORS)) {
    test(`${roleName} that sleeps for 20 s, its clock ${clockState}, is in sync within 2 s of waking`, async () => {
      const session = await startMonitoredSession({ speakers: [{}] });
      selectRoom(session).sleep({ seconds: 20, isClockRunning });
      assertNoClicks(await session.house.measure(22));
      assertSteady(await session.house.measure(8));
    });

    test(`${roleName} that sleeps for 20 s, its clock ${clockState}, plays no stale sound`, async () => {
      const session = await startMonitoredSession({ speakers: [{}], bufferMode: 'extraStable' });
      selectRoom(session).sleep({ seconds: 20, isClockRunning });
      // The radio takes longer to wake than the output does.
      selectRoom(session).wifi.setReachable(false);
      session.house.schedule(20.8, () => selectRoom(session).wifi.setReachable(true));
      await session.house.run(19);
      for (const room of Object.values((await session.house.measure(4)).rooms)) {
        assert.deepEqual(
          room.eventKinds.filter((kind) => kind !== 'fadeIn'),
          [],
        );
        assertAtMost(room.delayMs.max, MAX_DELAY_MS, 'delayMs.max');
      }
    });

    test(`when ${roleName} sleeps for 5 min, its clock ${clockState}, the speaker ends up silent and idle`, async () => {
      const session = await startMonitoredSession({ speakers: [{}] });
      const { house, speakers } = session;
      selectRoom(session).sleep({ seconds: 300, isClockRunning });
      await house.run(299);
      assertSilent((await house.measure(3)).rooms.Kitchen);
      assert.equal(getRole(speakers[0]), 'idle');
      assert.deepEqual(getSourceSession(session.source)?.speakerIds ?? [], []);
      assert.equal(speakers[0].output.isOpen(), false);
    });
  }

  test(`a speaker that sleeps, its clock ${clockState}, does not disturb the others`, async () => {
    const { house, source, speakers } = await startMonitoredSession();
    speakers[0].sleep({ seconds: 20, isClockRunning });
    assertSteady(await house.measure(28, [source, speakers[1]]));
  });
}
