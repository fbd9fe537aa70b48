import { createDriftingClock } from '../simulation/driftingClock.js';
import { startInputStream } from './inputStream.js';

/** A microphone that records `getSound({ startUs, stepUs, frameCount })` on true time, behind the `microphone` port. */
export function createMicrophone({ resetOutput, ...context }, options) {
  const { getSound, sampleRate = 48_000, blockFrames = 960, timestampNoiseUs = 20, shouldResetOutput } = options;
  const converterClock = createDriftingClock(context.random, options.clock);
  let permission = options.permission ?? 'granted';
  let stopStream = null;

  const readBlock = (span, timeUs) => ({ samples: getSound(span), sampleRate, timeUs });

  async function stop() {
    stopStream?.();
    stopStream = null;
  }

  function createPort(thread) {
    async function start(onSamples) {
      if (permission !== 'granted') throw new Error(`microphone.start() was called with permission "${permission}".`);
      if (stopStream) throw new Error('microphone.start() was called while the microphone is active.');
      if (shouldResetOutput) resetOutput();
      stopStream = startInputStream(
        { ...context, converterClock, thread },
        { sampleRate, blockFrames, timestampNoiseUs, readBlock, onBlock: onSamples },
      );
    }
    thread.addExitListener(stop);
    return { requestPermission: async () => permission, start: thread.guardCall(start), stop: thread.guardCall(stop) };
  }

  const controls = {
    isActive: () => stopStream !== null,
    setPermission(answer) {
      permission = answer;
    },
  };

  return { createPort, controls };
}
