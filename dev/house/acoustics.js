import { CHANNEL_COUNT } from '@roomchoir/core/audio/format.js';
import { createStore } from 'zustand/vanilla';

import { rampGain } from '../audio/rampGain.js';
import { startRecorder } from '../audio/recorder.js';

const SOUND_METRES_PER_SECOND = 343;
/** Each room reaches a microphone directly, and by one reflection. */
const SOUND_PATHS = [
  { extraMetres: 0, gain: 1 },
  { extraMetres: 4, gain: 0.3 },
];
/** About -60 dBFS, a quiet room. */
const NOISE_AMPLITUDE = 0.002;

function createNoiseSource(context) {
  const buffer = new AudioBuffer({ length: context.sampleRate, sampleRate: context.sampleRate });
  const samples = Float32Array.from({ length: buffer.length }, () => (Math.random() * 2 - 1) * NOISE_AMPLITUDE);
  buffer.copyToChannel(samples, 0);
  return new AudioBufferSourceNode(context, { buffer, loop: true });
}

/** Carries each room's loudspeaker to the computer's output and to the phones' microphones. */
export function createAcoustics(context) {
  const rooms = [];
  const output = new GainNode(context);
  output.connect(context.destination);
  /** `soloRoomId` is the one room that the computer plays, or null for all. It does not affect the microphones. */
  const store = createStore(() => ({ soloRoomId: null }));

  function updateMonitorGains() {
    const { soloRoomId } = store.getState();
    for (const { id, monitor } of rooms) {
      if (soloRoomId === null) rampGain(monitor, 1 / rooms.length);
      else rampGain(monitor, id === soloRoomId ? 1 : 0);
    }
  }
  store.subscribe(updateMonitorGains);

  function addRoom({ id, position, loudspeaker }) {
    const monitor = new GainNode(context, { gain: 0 });
    loudspeaker.connect(monitor).connect(output);
    rooms.push({ id, position, loudspeaker, monitor });
    updateMonitorGains();
  }

  /** Calls `onBlock({ frame, pcm })` with the mono sound at `position`, in metres. Returns a function that stops it. */
  function startMicrophone(position, onBlock) {
    const input = new GainNode(context);
    const noise = createNoiseSource(context);
    noise.connect(input);
    noise.start();

    const connections = rooms.flatMap((room) =>
      SOUND_PATHS.map(({ extraMetres, gain }) => {
        const distanceMetres = Math.hypot(room.position.x - position.x, room.position.y - position.y);
        const delay = new DelayNode(context, { delayTime: (distanceMetres + extraMetres) / SOUND_METRES_PER_SECOND });
        const attenuation = new GainNode(context, { gain: gain / (1 + distanceMetres) });
        room.loudspeaker.connect(delay).connect(attenuation).connect(input);
        return { loudspeaker: room.loudspeaker, delay };
      }),
    );
    const stopRecorder = startRecorder(input, 1, onBlock);

    return function stopMicrophone() {
      stopRecorder();
      noise.stop();
      for (const { loudspeaker, delay } of connections) loudspeaker.disconnect(delay);
    };
  }

  /** Calls `onBlock(roomId, { frame, pcm })` with the stereo output of every loudspeaker. Returns a function that stops it. */
  function recordLoudspeakers(onBlock) {
    const stopFunctions = rooms.map(({ id, loudspeaker }) =>
      startRecorder(loudspeaker, CHANNEL_COUNT, (block) => onBlock(id, block)),
    );
    return () => stopFunctions.forEach((stopRecorder) => stopRecorder());
  }

  return { store, output, addRoom, startMicrophone, recordLoudspeakers };
}
