import assert from 'node:assert/strict';
import { test } from 'node:test';

import {
  assertAtMost,
  assertNoClicks,
  assertSteady,
  IN_SYNC_US,
  ROOM_SELECTORS,
  startMonitoredSession,
} from '../index.js';

for (const [roleName, selectRoom] of Object.entries(ROOM_SELECTORS)) {
  for (const stepHours of [1, -1]) {
    test(`nothing is heard when the wall clock of ${roleName} steps by ${stepHours} h`, async () => {
      const session = await startMonitoredSession();
      selectRoom(session).stepWallClock(stepHours * 3_600_000);
      assertSteady(await session.house.measure(12));
    });
  }

  test(`when the thread of ${roleName} stalls for 150 ms every 3 s, the buffer grows until nothing is heard`, async () => {
    const session = await startMonitoredSession();
    const { house } = session;
    house.repeat(3.003, () => selectRoom(session).stall(150));
    assertNoClicks(await house.measure(20));
    assertSteady(await house.measure(60));
  });

  test(`a 2 s stall of the thread of ${roleName} is one fade out and one fade in`, async () => {
    const session = await startMonitoredSession();
    selectRoom(session).stall(2000);
    const sound = await session.house.measure(8);
    assert.deepEqual(sound.rooms.Kitchen.eventKinds, ['fadeOut', 'fadeIn']);
    assertNoClicks(sound);
    assertAtMost(sound.spreadUs.max, IN_SYNC_US, 'spreadUs.max');
  });

  test(`a stall of ${roleName} that the buffer covers is not heard`, async () => {
    const session = await startMonitoredSession({ bufferMode: 'extraStable' });
    selectRoom(session).stall(300);
    assertSteady(await session.house.measure(3));
  });
}

const DISORDER = { duplicateRate: 0.2, reorderRate: 0.2 };

test('duplicated and reordered datagrams are not heard', async () => {
  const { house } = await startMonitoredSession({ wifi: DISORDER });
  assertSteady(await house.measure(15));
});

for (const [description, wifi] of Object.entries({ 'in order': {}, 'duplicated and reordered': DISORDER })) {
  test(`a 2 s stall of the Wi-Fi, then everything at once, ${description}, is one fade out and one fade in`, async () => {
    const { house, speakers } = await startMonitoredSession({ wifi });
    speakers[0].wifi.stall(2000);
    const sound = await house.measure(8);
    assert.deepEqual(
      Object.values(sound.rooms).map((room) => room.eventKinds),
      [[], ['fadeOut', 'fadeIn'], []],
    );
    assertNoClicks(sound);
    assertAtMost(sound.spreadUs.max, IN_SYNC_US, 'spreadUs.max');
  });
}

for (const exponent of [31, 32]) {
  test(`nothing is heard when the counters pass 2^${exponent} under loss`, async () => {
    // The stream's counters start at a random 32-bit number, and advance by 100 to 200 a second.
    const startBytes = new Uint8Array(4);
    new DataView(startBytes.buffer).setUint32(0, 2 ** exponent - 600);
    const cipher = { getRandomBytes: (count) => (count === 4 ? startBytes.slice() : undefined) };
    const { house } = await startMonitoredSession({
      wifi: { lossRate: 0.05 },
      bufferMode: 'extraStable',
      source: { cipher },
      speakers: [{ cipher }],
      settleSeconds: 0.5,
    });
    assertSteady(await house.measure(40));
  });
}
