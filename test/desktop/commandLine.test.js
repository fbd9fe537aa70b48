import assert from 'node:assert/strict';
import { readdir, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { test } from 'node:test';

import { deviceIdSchema } from '@roomchoir/core';

import { APP_COMMAND } from '../system/rig/app.js';
import { runProgram } from '../system/rig/processes.js';
import { createTemporaryDirectory } from './support/temporaryDirectory.js';

const LOOPBACK_INTERFACE = process.platform === 'darwin' ? 'lo0' : 'lo';

/** No case here gets as far as a sound server or a network; the flags and variables make sure of it. */
async function createCommandLine(t) {
  const directory = await createTemporaryDirectory(t);
  const flags = ['--data-dir', 'data', '--no-window', '--interface', LOOPBACK_INTERFACE];
  const env = { INIT_CWD: directory, PULSE_SERVER: `unix:${directory}/none` };
  return { directory, runApp: (...args) => runProgram([...APP_COMMAND, ...flags, ...args], { env, timeout: 60_000 }) };
}

test('--help names every flag and subcommand', async (t) => {
  const { runApp } = await createCommandLine(t);
  const help = await runApp('--help');
  const flags = 'no-window name data-dir output interface print-id trust share input buffer'.split(' ');
  for (const word of [...flags.map((flag) => `--${flag}`), 'status', 'share', 'stop', 'volume']) {
    assert.match(help, new RegExp(`^  ${word} `, 'm'));
  }
});

test('--print-id prints an id alone, and the same one the next time', async (t) => {
  const { runApp } = await createCommandLine(t);
  const id = await runApp('--print-id');
  assert.equal(deviceIdSchema.parse(id), id);
  assert.equal(await runApp('--print-id'), id);
});

test('the data directory is relative to where npm was called, and is private with its key', async (t) => {
  const { directory, runApp } = await createCommandLine(t);
  await runApp('--print-id');
  const dataDirectory = path.join(directory, 'data');
  const getMode = async (name) => (await stat(path.join(dataDirectory, name))).mode & 0o777;
  assert.equal(await getMode('.'), 0o700);
  assert.deepEqual(await Promise.all((await readdir(dataDirectory)).map(getMode)), [0o600]);
});

const ERROR_CASES = [
  [['--shar', 'Kitchen'], /^Unknown option '--shar' \(Did you mean --share\?\)\. See .*--help/],
  [['--name'], /argument missing\. See .*--help/],
  [['play'], /^Unknown command 'play'\. See .*--help/],
  [['volume'], /^Missing required argument/],
  [['--buffer', '400'], /Use adaptive or extraStable/],
  [['--name', ' '], /Use 1 to 40 characters/],
  [['--name', 'x'.repeat(41)], /Use 1 to 40 characters/],
  [['--trust', 'Kitchen'], /not a device id\. Run --print-id/],
  [['--share', ''], /cannot be a speaker/],
  [['--interface', 'wlan99'], /no network interface "wlan99"\. Use one of: .*lo/],
  [['--input', 'song.mp3'], /song\.mp3 is not a pipe.*ffmpeg/],
  [['--input', 'missing.pcm'], /does not exist.*mkfifo/],
  [['--data-dir', 'song.mp3/data'], /^Cannot write to the directory .* --data-dir/],
  [['status'], /^Roomchoir is not running\. Start it/],
];

for (const [args, expectedMessage] of ERROR_CASES) {
  test(`"${args.join(' ')}" gets one line with the cause and the cure`, async (t) => {
    const { directory, runApp } = await createCommandLine(t);
    await writeFile(path.join(directory, 'song.mp3'), 'ID3');
    await assert.rejects(runApp(...args), ({ code, stdout, stderr }) => {
      assert.match(stderr, expectedMessage);
      assert.deepEqual(
        { code, stdout, lineCount: stderr.trim().split('\n').length },
        { code: 1, stdout: '', lineCount: 1 },
      );
      return true;
    });
  });
}
