import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createApp } from './app.js';
import { createHosts } from './hosts.js';
import { runProgram, startProcess } from './processes.js';
import { startRecording } from './recording.js';
import { createSoundServer } from './soundServers.js';

/** An environment that leads to the rig's own sound server and session bus, and to nothing of the user's. */
const createEnvironment = (directory) => ({
  PATH: process.env.PATH,
  HOME: directory,
  LANG: 'C.UTF-8',
  XDG_RUNTIME_DIR: directory,
  XDG_CONFIG_HOME: path.join(directory, 'config'),
  PULSE_SERVER: `unix:${directory}/pulse/native`,
  DBUS_SESSION_BUS_ADDRESS: `unix:path=${directory}/bus`,
  DBUS_SYSTEM_BUS_ADDRESS: `unix:path=${directory}/bus`,
});

/**
 * Builds a house of `roomCount` computers: a private sound server and session bus, and an app for each room, not yet
 * started. Each app has a network namespace of its own, or stays on loopback when `hasNamespaces` is false.
 */
export async function createRig({ roomCount, soundServerKind = 'pulseaudio', hasNamespaces = true, linkKind }) {
  const directory = await mkdtemp(path.join(tmpdir(), 'roomchoir-rig-'));
  const env = createEnvironment(directory);
  const cleanUps = [() => rm(directory, { recursive: true, force: true, maxRetries: 5 })];
  const defer = (cleanUp) => cleanUps.unshift(cleanUp);

  const rig = {
    directory,
    env,
    defer,
    soundServer: createSoundServer({ kind: soundServerKind, env, roomCount }),
    runProgram: (command) => runProgram(command, { env }),
    startProcess(command, options) {
      const startedProcess = startProcess(command, { env, ...options });
      defer(startedProcess.stop);
      return startedProcess;
    },
    startRecording: () => startRecording({ env, roomCount, defer }),
    async record(durationMs) {
      const recording = await rig.startRecording();
      await recording.extend(durationMs);
      return recording.stop();
    },
    async close() {
      for (const cleanUp of cleanUps.splice(0)) await cleanUp();
    },
  };

  try {
    const busFlags = ['--session', '--print-address', `--address=${env.DBUS_SESSION_BUS_ADDRESS}`];
    await rig.startProcess(['dbus-daemon', ...busFlags]).waitForOutput(/unix:/);
    defer(rig.soundServer.stop);
    await rig.soundServer.start();
    rig.hosts = hasNamespaces ? await createHosts({ hostCount: roomCount, linkKind, defer }) : [];
  } catch (error) {
    await rig.close();
    throw error;
  }
  rig.apps = Array.from({ length: roomCount }, (_, room) =>
    createApp({
      name: `room${room}`,
      dataDirectory: path.join(directory, `data${room}`),
      env,
      host: rig.hosts[room],
      defer,
    }),
  );
  return rig;
}
