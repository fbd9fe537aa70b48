import assert from 'node:assert/strict';
import { readFile, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { before, test } from 'node:test';

import { assertAtLeast, assertAtMost, assertNear, assertSilent } from '../house/support/assertions.js';
import { APP_COMMAND } from './rig/app.js';
import { addDelayedSink } from './rig/delayedSink.js';
import { createRig } from './rig/index.js';
import { runProgram, waitUntil } from './rig/processes.js';
import { assertAllPlaying } from './rig/session.js';
import { playProbe, waitForSound } from './rig/sound.js';
import { openWindow, tapButton } from './rig/window.js';

before(() => runProgram([...APP_COMMAND, 'build-window']));

/** Makes the default browser a script that only notes its command line. */
async function installBrowserScript(rig) {
  const logPath = path.join(rig.directory, 'browser.log');
  const scriptPath = path.join(rig.directory, 'browser');
  await writeFile(logPath, '');
  await writeFile(scriptPath, `#!/bin/sh\necho "$@" >> ${logPath}\n`, { mode: 0o755 });
  const readCommandLine = async (index) => (await readFile(logPath, 'utf8')).split('\n')[index];
  return {
    env: { BROWSER: scriptPath, WAYLAND_DISPLAY: 'none', XDG_DATA_DIRS: rig.directory },
    waitForLaunch: (index) => waitUntil(`browser launch ${index} has happened`, () => readCommandLine(index)),
  };
}

test('sharing from one window and allowing in another', async (t) => {
  const rig = await createRig({ roomCount: 2 });
  t.after(rig.close);
  await Promise.all([...rig.apps.map((app) => app.start()), playProbe(rig)]);
  const [sourcePage, speakerPage] = await Promise.all(rig.apps.map((app) => openWindow(t, rig, app)));
  const speakerCard = sourcePage.getByRole('group', { name: 'room1', exact: true });
  await tapButton(sourcePage, 'Skip');
  await tapButton(speakerPage, 'Skip');

  await t.test('offers nothing that only a phone has', async () => {
    await sourcePage.getByRole('button', { name: 'Make this device the source' }).waitFor();
    assert.equal(await sourcePage.getByText(/this phone|battery/i).count(), 0);
    await sourcePage.getByRole('tab', { name: 'Settings' }).click();
    await sourcePage.getByText('Send feedback').waitFor();
    assert.equal(await sourcePage.getByText(/this phone|battery|on boot/i).count(), 0);
    await sourcePage.getByRole('tab', { name: 'Home' }).click();
  });

  await t.test('plays in sync', async () => {
    await tapButton(sourcePage, 'Make this device the source');
    await tapButton(sourcePage, 'Use as speaker: room1');
    await tapButton(speakerPage.getByRole('dialog', { name: 'room0 wants to play here' }), 'Allow');
    await waitForSound(rig, assertAllPlaying);
  });

  await t.test('plays the left channel on both sides of a speaker set to Left', async () => {
    await tapButton(speakerCard, 'Adjust: room1');
    await speakerCard.getByRole('radio', { name: 'Left' }).click();
    await waitForSound(rig, ({ rooms: { room1 } }) => {
      const expectedGains = { leftFromLeft: 1, rightFromLeft: 1, leftFromRight: 0, rightFromRight: 0 };
      Object.entries(expectedGains).forEach(([name, gain]) => assertNear(room1.gains[name], gain, 0.01, name));
    });
    await speakerCard.getByRole('radio', { name: 'Stereo' }).click();
  });

  await t.test('keeps the speaker playing while the source is silent', async () => {
    const playsAlongSwitch = sourcePage.getByRole('switch', { name: 'Source plays along' });
    await playsAlongSwitch.click();
    await waitForSound(rig, ({ rooms }) => {
      assertSilent(rooms.room0);
      assertNear(rooms.room1.level, 1, 0.01, "room1's level");
    });
    await playsAlongSwitch.click();
  });

  await t.test("lowers only the speaker with the speaker's slider", async () => {
    await speakerCard.getByRole('slider', { name: 'Volume: room1' }).press('PageDown');
    await waitForSound(rig, ({ rooms }) => {
      assertNear(rooms.room0.level, 1, 0.01, "room0's level");
      assertAtLeast(rooms.room1.level, 0.5, "room1's level");
      assertAtMost(rooms.room1.level, 0.9, "room1's level");
    });
  });

  await t.test('plays on after both windows are closed', async () => {
    await speakerCard.getByRole('slider', { name: 'Volume: room1' }).press('End');
    await rig.apps[1].waitForStatus('is at full volume', ({ rooms }) => rooms[0].volume === 100);
    await Promise.all([sourcePage.close(), speakerPage.close()]);
    await waitForSound(rig, assertAllPlaying);
  });
});

test('the chirp measures a planted delay of 180 ms to within 1 ms, and the rooms then play in sync', async (t) => {
  const rig = await createRig({ roomCount: 2 });
  t.after(rig.close);
  const [source, speaker] = rig.apps;
  await rig.runProgram(['pactl', 'set-default-source', 'room1.monitor']);
  await speaker.start(['--trust', await source.getId()], { output: await addDelayedSink(rig, 'room1', 180) });
  await source.start(['--share', 'room1']);
  const page = await openWindow(t, rig, speaker);
  await tapButton(page, 'Measure output delay');
  await tapButton(page.getByRole('dialog'), 'Measure');

  const hasResult = ({ measurement }) => ['done', 'failed'].includes(measurement.state);
  const { measurement } = await speaker.waitForStatus('has measured', hasResult);
  t.diagnostic(JSON.stringify(measurement));
  assertNear(measurement.latencyMs, 180, 1, 'latencyMs');
  await playProbe(rig);
  await waitForSound(rig, assertAllPlaying);
});

test('an app started with its window', async (t) => {
  const rig = await createRig({ roomCount: 2 });
  t.after(rig.close);
  const [source, app] = rig.apps;
  const browserScript = await installBrowserScript(rig);
  await Promise.all([source.start(), app.start([], { hasWindow: true, env: browserScript.env })]);

  await t.test('gives the browser a private file, and not the secret', async () => {
    const commandLine = await browserScript.waitForLaunch(0);
    const secret = new URL(await app.runCommand('window', '--print-url')).hash.slice(1);
    assert.ok(!commandLine.includes(secret));
    assert.ok(!app.process.getOutput().includes(secret));
    assert.equal((await stat(new URL(commandLine, 'file://'))).mode & 0o777, 0o600);
  });

  await t.test('has its window opened by a second start', async () => {
    const env = { ...rig.env, ...browserScript.env };
    assert.match(await runProgram([...APP_COMMAND, '--data-dir', app.dataDirectory], { env }), /already running/);
    await browserScript.waitForLaunch(1);
  });

  let page;
  await t.test('opens a window for a request to play when none is open', async () => {
    page = await openWindow(t, rig, app, 'about:blank');
    await source.runCommand('share', app.name);
    await page.goto(new URL(await browserScript.waitForLaunch(2), 'file://').href, { waitUntil: 'commit' });
    await tapButton(page.getByRole('dialog', { name: 'room0 wants to play here' }), 'Allow');
    await app.waitForStatus('is a speaker', ({ role }) => role === 'speaker');
  });

  await t.test('keeps the window connected across a reload, with no secret in its address', async () => {
    assert.equal(new URL(page.url()).hash, '');
    await page.reload();
    await page.getByTestId('speaker-state').waitFor();
  });

  await t.test('says in the window that it has stopped', async () => {
    await app.runCommand('quit');
    await page.getByText('This window is not connected').waitFor();
    assert.equal(await app.process.exited, 0);
  });
});
