import assert from 'node:assert/strict';
import { test } from 'node:test';

import { LANGUAGES } from '@roomchoir/core/model/limits.js';

import { createMenuTemplate } from '../../../desktop/shell/menu.js';
import { STRINGS } from '../../../desktop/shell/strings.js';

const IDLE_STATUS = { language: 'en', role: 'idle', hostName: null, lastSpeakerIds: [], opensAtLogin: false };

function clickItem(label, status) {
  const calls = [];
  const actions = { runCommand: (...args) => calls.push(args), openWindow: () => calls.push(['openWindow']) };
  createMenuTemplate({ ...IDLE_STATUS, ...status }, actions)
    .find((item) => item.label === label)
    .click();
  return calls;
}

test('Start Sharing resumes the last speakers without opening the window', () => {
  assert.deepEqual(clickItem('Start Sharing', { lastSpeakerIds: ['a'] }), [['startSharing', { speakerIds: ['a'] }]]);
});

test('Start Sharing opens the window when there are no speakers to resume', () => {
  assert.deepEqual(clickItem('Start Sharing').at(-1), ['openWindow']);
});

test('a source and a speaker can each be stopped', () => {
  assert.deepEqual(clickItem('Stop Sharing', { role: 'source' }), [['stopSharing']]);
  assert.deepEqual(clickItem('Stop Playing', { role: 'speaker', hostName: 'Den' }), [['stopPlaying']]);
});

test("a host's name is shown as it was typed", () => {
  const [statusItem] = createMenuTemplate({ ...IDLE_STATUS, role: 'speaker', hostName: "R&B $'" }, {});
  assert.equal(statusItem.label, "Speaker for R&&B $'");
});

test('the menu and the permission texts exist in every language', () => {
  const listKeys = ({ menu, permissions }) => Object.keys({ ...menu, ...permissions });
  for (const language of LANGUAGES) assert.deepEqual(listKeys(STRINGS[language]), listKeys(STRINGS.en));
});
