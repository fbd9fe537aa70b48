import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import { createRooms } from '../index.js';
import { startShortSession } from './support.js';

const UNKNOWN_ID = '5f1effad-b1c8-43b9-ba5e-5e6b9e71d1f8';
const ERROR_CODES = [
  'invalidInput',
  'notConnected',
  'wrongRole',
  'unknownDevice',
  'unreachable',
  'limitReached',
  'unsupported',
];

for (const [command, args, code] of [
  ['renameSelf', ['   '], 'invalidInput'],
  ['renameSelf', ['x'.repeat(41)], 'invalidInput'],
  ['updateSettings', [{ theme: 'dark', language: 'es' }], 'invalidInput'],
  ['updateSettings', [{ updatedAt: 1 }], 'invalidInput'],
  ['updatePreferences', [{ volumeLimit: 101 }], 'invalidInput'],
  ['updateRouteProfile', ['builtin', { manualOffsetMs: 201 }], 'invalidInput'],
  ['updateRouteProfile', ['__proto__', { manualOffsetMs: 1 }], 'invalidInput'],
  ['addDeviceByAddress', ['kitchen.local'], 'invalidInput'],
  ['trustHost', ['kitchen'], 'invalidInput'],
  ['inviteSpeaker', [UNKNOWN_ID], 'unknownDevice'],
  ['setMasterVolume', [50], 'wrongRole'],
  ['saveGroup', ['Dinner'], 'wrongRole'],
  ['openSystemSettings', [], 'unsupported'],
]) {
  test(`${command}(${JSON.stringify(args).slice(1, -1)}) on an idle device is ${code}, and saves nothing`, async () => {
    const { house, source } = await createRooms({ speakers: [] });
    await assert.rejects(source.commands[command](...args), { code });
    await house.run(1);
    assert.deepEqual(source.storage.getSnapshot(), {});
  });
}

for (const role of ['source', 'speaker']) {
  test(`on a ${role}, any command with any arguments succeeds or rejects with a documented code`, async () => {
    const session = await startShortSession();
    const { commands } = session[role];
    const names = Object.keys(commands).filter((name) => !name.startsWith('stop') && name !== 'removeSpeaker');
    const argumentArbitrary = fc.oneof(fc.jsonValue(), fc.constantFrom(...session.rooms.map(({ id }) => id)));
    const property = fc.asyncProperty(
      fc.constantFrom(...names),
      fc.array(argumentArbitrary, { maxLength: 2 }),
      (name, args) =>
        session.house.waitFor(commands[name](...args)).then(
          () => true,
          (error) => assert.ok(ERROR_CODES.includes(error.code), error.stack),
        ),
    );
    await fc.assert(property, { seed: 1, numRuns: 600, endOnFailure: true });
  });
}
