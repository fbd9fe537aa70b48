import { startProcess, waitUntil } from './processes.js';
import { getChannelMap, withPriority } from './soundServers.js';

export const SAMPLE_RATE = 48_000;

function splitRooms(bytes, roomCount) {
  const channelCount = 2 * roomCount;
  const frameCount = Math.floor(bytes.length / Float32Array.BYTES_PER_ELEMENT / channelCount);
  const samples = new Float32Array(bytes.buffer, bytes.byteOffset, frameCount * channelCount);
  const getChannel = (channel) =>
    new Float32Array(frameCount).map((_, frame) => samples[frame * channelCount + channel]);
  return Array.from({ length: roomCount }, (_, room) => ({
    left: getChannel(2 * room),
    right: getChannel(2 * room + 1),
  }));
}

/** Records all rooms on one clock. Resolves once samples arrive; `stop()` gives `[{ left, right }]`, one a room. */
export async function startRecording({ env, roomCount, defer }) {
  const layout = [`--channels=${2 * roomCount}`, `--channel-map=${getChannelMap(roomCount)}`];
  const format = ['--raw', '--format=float32le', `--rate=${SAMPLE_RATE}`, '--latency-msec=10', ...layout];
  const recorder = startProcess(withPriority(['parec', '--device=house.monitor', ...format]), {
    env,
    isOutputBinary: true,
  });
  defer(recorder.stop);
  const chunks = [];
  let durationMs = 0;
  let startMs = Infinity;
  recorder.child.stdout.on('data', (chunk) => {
    chunks.push(chunk);
    // A monitor delivers each block as it begins to sound.
    startMs = Math.min(startMs, performance.now() - durationMs);
    durationMs += (1000 * chunk.length) / (Float32Array.BYTES_PER_ELEMENT * 2 * roomCount * SAMPLE_RATE);
  });

  /** Waits until another `additionalMs` of sound is recorded. */
  function extend(additionalMs) {
    const targetMs = durationMs + additionalMs;
    return waitUntil(`${targetMs} ms are recorded`, () => durationMs > targetMs, recorder.getOutput);
  }

  async function stop() {
    await recorder.stop();
    return splitRooms(Buffer.concat(chunks), roomCount);
  }

  await extend(0);
  return { extend, stop, getStartMs: () => startMs };
}
