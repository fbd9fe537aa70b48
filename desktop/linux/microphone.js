import { SAMPLE_RATE } from '@roomchoir/core/audio/format.js';

import { SAMPLE_FORMAT } from './libpulse.js';
import { startRecorder } from './recorder.js';

/** Records from the sound server's default source. Linux has no microphone permission. */
export function createMicrophonePort({ soundServer, onError }) {
  let generation = 0;
  let stopRecorder = null;

  function stop() {
    generation += 1;
    stopRecorder?.();
    stopRecorder = null;
  }

  async function start(onSamples) {
    stop();
    const startGeneration = generation;
    const stopNewRecorder = await startRecorder({
      serverState: soundServer.getState(),
      sourceName: null,
      format: SAMPLE_FORMAT.float32le,
      SampleArray: Float32Array,
      channelCount: 1,
      onBlock: (samples, timeUs) => onSamples({ samples, sampleRate: SAMPLE_RATE, timeUs }),
      onFailure: () => onError(new Error('The microphone stream ended')),
    });
    if (generation === startGeneration) stopRecorder = stopNewRecorder;
    else stopNewRecorder();
  }

  return { requestPermission: async () => 'granted', start, stop };
}
