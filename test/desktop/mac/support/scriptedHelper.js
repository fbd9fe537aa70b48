import { once } from 'node:events';
import { createServer } from 'node:net';
import { fileURLToPath } from 'node:url';

import { createMessageDecoder, encodeMessage } from '../../../../desktop/macos/framing.js';
import { clock } from '../../../../desktop/ports/clock.js';

export const SPEAKERS = { id: 'BuiltInSpeakerDevice', label: 'MacBook Speakers', kind: 'builtin', isDefault: false };
export const BOOMBOX = { id: '0A-1B-2C-3D-4E-5F:output', label: 'Boombox', kind: 'bluetooth', isDefault: false };
export const MICROPHONE = { id: 'BuiltInMicrophoneDevice', label: 'Microphone', kind: 'builtin', isDefault: false };
const BUFFER_FRAMES = 512;

const getHostTimeUs = (mac) => clock.getTimeUs() + mac.hostOffsetUs;

function readPosition(mac) {
  const headTimeUs = mac.ring.stallTimeUs ?? getHostTimeUs(mac);
  const headFrame = ((headTimeUs - mac.ring.startTimeUs) * mac.sampleRate) / 1e6;
  return {
    deviceSampleRate: mac.sampleRate,
    renderedFrame: headFrame + BUFFER_FRAMES,
    headFrame,
    headTimeUs,
    presentedFrame: headFrame,
    presentedTimeUs: headTimeUs + mac.latencyMs * 1000,
  };
}

/** Each method of the helper, as `(mac, header, samples) -> result`. */
export const SCRIPTED_METHODS = {
  ping() {},
  listDevices: (mac) => ({ outputs: mac.devices, inputs: mac.inputs }),
  openRing(mac, { deviceId }) {
    mac.ring = { deviceId, startTimeUs: getHostTimeUs(mac), gain: 0, writes: [] };
    return { sampleRate: mac.sampleRate, safetyOffsetUs: mac.safetyOffsetUs };
  },
  writeRing(mac, { frame }, samples) {
    mac.ring.writes.push({ frame, samples });
  },
  setGain(mac, { gain }) {
    mac.ring.gain = gain;
  },
  readPosition,
  closeRing(mac) {
    mac.ring = null;
  },
  startCapture(mac, { deviceId, isMuted }) {
    if (mac.tapError) throw new Error(mac.tapError);
    mac.tap = { deviceId, isMuted };
  },
  muteOriginal(mac) {
    mac.tap.isMuted = true;
  },
  getAudioActivity: (mac) => ({ isPlayerActive: mac.isPlayerActive }),
  stopCapture(mac) {
    mac.tap = null;
  },
  requestMicrophone: (mac) => ({ isGranted: mac.isMicrophoneAllowed }),
  startMicrophone(mac, { deviceId }) {
    mac.recordingDeviceId = deviceId;
  },
  stopMicrophone(mac) {
    mac.recordingDeviceId = null;
  },
};

/** Answers as the Swift helper does, from `mac`, which a test reads and changes. `command` starts its process. */
export async function startScriptedHelper(overrides) {
  const mac = {
    devices: [{ ...SPEAKERS, isDefault: true }],
    inputs: [{ ...MICROPHONE, isDefault: true }],
    sampleRate: 48_000,
    latencyMs: 10,
    safetyOffsetUs: 0,
    helperStartCount: 0,
    hostOffsetUs: 86_400e6,
    isPlayerActive: true,
    isMicrophoneAllowed: true,
    ring: null,
    tap: null,
    ...overrides,
  };
  let socket = null;

  function handleRequest(header, samples) {
    let reply;
    try {
      reply = { result: SCRIPTED_METHODS[header.method](mac, header, samples) ?? {} };
    } catch (error) {
      reply = { error: error.message };
    }
    if (header.id) socket.write(encodeMessage({ ...reply, id: header.id, hostTimeUs: getHostTimeUs(mac) }));
  }

  const server = createServer({ noDelay: true }, (newSocket) => {
    const handleExit = () => Object.assign(mac, { isHelperRunning: false, ring: null, tap: null });
    mac.isHelperRunning = true;
    mac.helperStartCount += 1;
    socket = newSocket.on('data', createMessageDecoder(handleRequest)).on('error', handleExit).on('close', handleExit);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    mac,
    command: [
      process.execPath,
      fileURLToPath(new URL('helperProcess.js', import.meta.url)),
      `${server.address().port}`,
    ],
    sendEvent: (event, fields, samples) => socket.write(encodeMessage({ event, ...fields }, samples)),
    killHelper: () => socket.destroy(),
    closeServer: () => server.close(),
  };
}
