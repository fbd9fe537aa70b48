import assert from 'node:assert/strict';
import { test } from 'node:test';

import { BUILTIN_ROUTE, createHouse } from '../index.js';

const OLD_VALUES = { name: 'Old name', manualOffsetMs: 10, theme: 'light' };
const NEW_VALUES = { name: 'New name', manualOffsetMs: 35, theme: 'dark' };

function saveValues(room, { name, manualOffsetMs, theme }) {
  room.commands.renameSelf(name);
  room.commands.updateRouteProfile(BUILTIN_ROUTE.key, { manualOffsetMs });
  room.commands.updateSettings({ theme });
}

const readValues = (room) => ({
  name: room.getState('identity').name,
  manualOffsetMs: room.getState('saved').routeProfiles[BUILTIN_ROUTE.key]?.manualOffsetMs,
  theme: room.getState('settings').theme,
});

for (const completedWriteCount of [0, 1, 2]) {
  test(`an app that dies after ${completedWriteCount} of its writes restarts with each value old or new`, async () => {
    const house = createHouse();
    const room = await house.addRoom('Kitchen');
    const expectedId = room.id;
    saveValues(room, OLD_VALUES);
    await house.run(2);

    let writeCount = 0;
    room.storage.setBeforeWrite(() => {
      if (writeCount === completedWriteCount) room.kill();
      writeCount += 1;
    });
    saveValues(room, NEW_VALUES);
    await house.waitUntil(() => !room.isRunning());
    await room.restart();

    for (const [field, value] of Object.entries(readValues(room))) {
      assert.ok([OLD_VALUES[field], NEW_VALUES[field]].includes(value), `${field} is ${value}.`);
    }
    assert.equal(room.id, expectedId);
    assert.equal(room.getState('notices').latest, null);
  });
}
