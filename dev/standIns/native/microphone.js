import { getFrameTimeUs } from '../../audio/audioContext.js';
import { createEventModule } from '../eventModule.js';

export function createMicrophoneModule(hardware) {
  const { context } = hardware;
  const { addListener, emit } = createEventModule();
  let stopMicrophone = null;

  function emitBlock({ frame, pcm }) {
    const pageTimeUs = getFrameTimeUs(context, frame);
    if (pageTimeUs === null) return;
    const timeUs = hardware.toDeviceTimeUs(pageTimeUs);
    emit('onSamples', { bytes: new Uint8Array(pcm.buffer), sampleRate: context.sampleRate, timeUs });
  }

  async function start() {
    stopMicrophone ??= hardware.acoustics.startMicrophone(hardware.position, emitBlock);
    await context.resume();
  }

  async function stop() {
    stopMicrophone?.();
    stopMicrophone = null;
  }

  return { addListener, start, stop };
}
