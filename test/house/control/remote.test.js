import assert from 'node:assert/strict';
import { test } from 'node:test';

import { REMOTE_COMMANDS } from '@roomchoir/core';

import { getSpeakerSession } from '../index.js';
import { startShortSession } from './support.js';

async function startWithRemote(options) {
  const session = await startShortSession(options);
  await session.source.commands.updatePreferences({ allowRemote: true });
  await session.house.run(0.2);
  return session;
}

test('the remote is off by default', async () => {
  const { speaker } = await startShortSession();
  await assert.rejects(speaker.commands.sendRemoteCommand('pause'), { code: 'unsupported' });
});

test('a source that cannot control its player offers no remote', async () => {
  const { speaker } = await startWithRemote({ source: { hasMedia: false } });
  assert.equal(getSpeakerSession(speaker).canUseRemote, false);
});

test('commands reach the player once each and in order, under loss, duplication and reordering', async () => {
  const { house, source, speaker } = await startWithRemote();
  house.network.setConditions({ lossRate: 0.3, duplicateRate: 0.3, reorderRate: 0.3 });
  const commands = [...REMOTE_COMMANDS, ...REMOTE_COMMANDS, 'next', 'next'];
  for (const command of commands) await speaker.commands.sendRemoteCommand(command);
  await house.run(2);
  assert.deepEqual(source.mediaCommands, commands);
});

test('a command that was sent before the host switched the remote off is ignored', async () => {
  const { house, source, speaker } = await startWithRemote();
  await speaker.commands.sendRemoteCommand('next');
  await source.commands.updatePreferences({ allowRemote: false });
  await house.run(0.5);
  assert.deepEqual(source.mediaCommands, []);
});
