import assert from 'node:assert/strict';

import { getRole, startSession } from '../index.js';

export const getPrompt = (room, name) => room.getState('prompts')[name];
export const getSaved = (room) => room.getState('saved');

export function assertNotice(room, code, params = {}) {
  const { id, ...notice } = room.getState('notices').latest ?? {};
  assert.deepEqual(notice, { code, params });
}

export const waitForRole = (house, room, role, options) => house.waitUntil(() => getRole(room) === role, options);

/** Lounge plays to Kitchen, and to further speakers if `options` has them. */
export async function startShortSession(options) {
  const session = await startSession({ speakers: [{}], settleSeconds: 0.6, ...options });
  return { ...session, speaker: session.speakers[0] };
}

/** Lets time pass with the player stopped, which simulates many times faster. */
export async function runWithoutMusic({ house, source }, seconds) {
  source.capture.setDelivering(false);
  await house.run(seconds);
  source.capture.setDelivering(true);
}

/** The room's level against the captured signal's. */
export async function measureLevel(house, room) {
  await house.run(0.4);
  return (await house.measure(0.3, [room])).rooms[room.name].level;
}

export const measurePeak = async (house, room, seconds) => (await house.measure(seconds, [room])).rooms[room.name].peak;
