import assert from 'node:assert/strict';
import { createReadStream } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { createRig } from './rig/index.js';
import { assertAllPlaying, startTrustedApps } from './rig/session.js';
import { waitForSound, writeProbeFile } from './rig/sound.js';

test('a named pipe plays in sync from a writer that runs ahead, and again from the next writer', async (t) => {
  const rig = await createRig({ roomCount: 2 });
  t.after(rig.close);
  const pipePath = path.join(rig.directory, 'music.pcm');
  await rig.runProgram(['mkfifo', pipePath]);
  await startTrustedApps(rig, ['--input', pipePath]);
  const writerCommand = ['dd', `if=${await writeProbeFile(rig)}`, `of=${pipePath}`, 'bs=1001'];

  const firstWriter = rig.startProcess(writerCommand);
  await waitForSound(rig, assertAllPlaying);
  await firstWriter.stop();
  await rig.apps[1].waitForStatus('waits for sound', ({ rooms }) => rooms[0].state === 'hostSilent');

  rig.startProcess(writerCommand);
  await waitForSound(rig, assertAllPlaying);
});

test('standard input plays in sync, and its end ends the app', async (t) => {
  const rig = await createRig({ roomCount: 2 });
  t.after(rig.close);
  await startTrustedApps(rig, ['--input', '-']);
  const { child, exited } = rig.apps[0].process;
  const probeStream = createReadStream(await writeProbeFile(rig));
  probeStream.pipe(child.stdin);
  await waitForSound(rig, assertAllPlaying);

  probeStream.unpipe().destroy();
  child.stdin.end();
  assert.equal(await exited, 0);
});

test('an MP3 on standard input ends the app with one line that names the cure', async (t) => {
  const rig = await createRig({ roomCount: 1 });
  t.after(rig.close);
  const [app] = rig.apps;
  await app.start(['--input', '-', '--share', 'Kitchen']);
  app.process.child.stdin.write(Buffer.concat([Buffer.from('ID3\x04'), Buffer.alloc(4000, 0x55)]));

  assert.equal(await app.process.exited, 1);
  assert.match(app.process.getOutput(), /^The input is MP3.*ffmpeg.*$/m);
});
