import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { runProgram, startProcess, waitUntil } from './processes.js';

// Both servers have a stereo sink `room<i>` for each room, which feeds channels 2i and 2i + 1 of the sink `house`.
// A recording of `house.monitor` therefore holds all rooms on one clock.

/** PipeWire's defaults for real hardware, which it would otherwise replace by long cycles in a virtual machine. */
const PIPEWIRE_SETTINGS = {
  'pipewire/pipewire.conf.d/rig.conf': 'context.properties = { vm.overrides = { } }',
  'pipewire/pipewire-pulse.conf.d/rig.conf': 'pulse.properties = { vm.overrides = { } }',
  'wireplumber/main.lua.d/89-no-hardware.lua':
    'alsa_monitor.enabled = false\nv4l2_monitor.enabled = false\nlibcamera_monitor.enabled = false',
  'wireplumber/bluetooth.lua.d/90-enable-all.lua': '',
};

const listIndexes = (count) => [...Array(count).keys()];
const isSuccessful = (command, env) => runProgram(command, { env }).then(Boolean, () => false);

export const getChannelMap = (roomCount) => listIndexes(2 * roomCount).map((channel) => `aux${channel}`);

const getHouseOptions = (roomCount) =>
  `sink_name=house rate=48000 format=float32le channels=${2 * roomCount} channel_map=${getChannelMap(roomCount)}`;

/** Gives a part of the rig real-time priority, so that it is not the one that waits for a core. */
export const withPriority = (command) => ['chrt', '--fifo', '20', ...command];

async function startPulseAudio({ env, roomCount, addProcess }) {
  const modules = [
    `module-null-sink ${getHouseOptions(roomCount)} norewinds=1`,
    ...listIndexes(roomCount).map(
      (room) =>
        `module-remap-sink sink_name=room${room} sink_properties=device.description=Room-${room} master=house ` +
        `remix=no channels=2 master_channel_map=aux${2 * room},aux${2 * room + 1} channel_map=front-left,front-right`,
    ),
    'module-native-protocol-unix auth-anonymous=1',
  ];
  const flags = ['-n', '--exit-idle-time=-1', '--use-pid-file=no', ...modules.map((module) => `--load=${module}`)];
  const server = addProcess(startProcess(withPriority(['pulseaudio', ...flags]), { env }));
  await waitUntil('PulseAudio answers', () => isSuccessful(['pactl', 'info'], env), server.getOutput);
}

async function startPipeWire({ env, roomCount, addProcess }) {
  for (const [name, text] of Object.entries(PIPEWIRE_SETTINGS)) {
    const filePath = path.join(env.XDG_CONFIG_HOME, name);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, text);
  }
  const server = addProcess(startProcess(withPriority(['pipewire']), { env }));
  await waitUntil('PipeWire answers', () => isSuccessful(['pw-cli', 'info', '0'], env), server.getOutput);
  addProcess(startProcess(['wireplumber'], { env }));
  const pulseServer = addProcess(startProcess(withPriority(['pipewire-pulse']), { env }));
  await waitUntil('pipewire-pulse answers', () => isSuccessful(['pactl', 'info'], env), pulseServer.getOutput);

  const loadNullSink = (options) => runProgram(['pactl', 'load-module', 'module-null-sink', options], { env });
  await loadNullSink(getHouseOptions(roomCount));
  for (const room of listIndexes(roomCount)) {
    await loadNullSink(`sink_name=room${room} rate=48000 sink_properties=device.description=Room-${room}`);
    for (const [index, side] of ['FL', 'FR'].entries()) {
      const ports = [`room${room}:monitor_${side}`, `house:playback_AUX${2 * room + index}`];
      await waitUntil(`the ports ${ports} exist`, async () => {
        const portList = await runProgram(['pw-link', '--input', '--output'], { env });
        return ports.every((port) => portList.includes(port));
      });
      await runProgram(['pw-link', ...ports], { env });
    }
  }
}

/** Returns `{ start, stop }` for a private `pulseaudio` or `pipewire`, whose default sink is room0. */
export function createSoundServer({ kind, env, roomCount }) {
  const processes = [];

  function addProcess(serverProcess) {
    processes.unshift(serverProcess);
    return serverProcess;
  }

  return {
    async start() {
      await (kind === 'pipewire' ? startPipeWire : startPulseAudio)({ env, roomCount, addProcess });
      await runProgram(['pactl', 'set-default-sink', 'room0'], { env });
    },
    async stop() {
      for (const serverProcess of processes.splice(0)) await serverProcess.stop();
    },
  };
}
