import { reportError } from '../reportError.js';
import { getPermissionState } from './permissions.js';

export function createMicrophonePort(nativeMicrophone, Audio) {
  let subscription = null;

  function stop() {
    if (!subscription) return;
    subscription.remove();
    subscription = null;
    nativeMicrophone.stop().catch(reportError('stop the microphone'));
  }

  async function start(onSamples) {
    stop();
    subscription = nativeMicrophone.addListener('onSamples', ({ bytes, sampleRate, timeUs }) => {
      const sampleCount = bytes.byteLength / Float32Array.BYTES_PER_ELEMENT;
      onSamples({ samples: new Float32Array(bytes.buffer, bytes.byteOffset, sampleCount), sampleRate, timeUs });
    });
    try {
      await nativeMicrophone.start();
    } catch (error) {
      stop();
      throw error;
    }
  }

  const requestPermission = async () => getPermissionState(await Audio.requestRecordingPermissionsAsync());

  return { requestPermission, start, stop };
}
