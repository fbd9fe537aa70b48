import { createStore } from 'zustand/vanilla';

import { createCapturePort } from './capture.js';
import { createMediaKeys } from './mediaKeys.js';
import { createMicrophonePort } from './microphone.js';
import { createOutputPort } from './output.js';

/**
 * The output, capture, microphone and media ports. `trimStore` holds the gain that the capture sets for the source's
 * own playback, and whether this phone turned out unable to mute the original.
 */
export function createSoundPorts({ native, clock, Audio, AsyncStorage }) {
  const trimStore = createStore(() => ({ gain: 1, isMuteUnsupported: false }));
  const mediaKeys = createMediaKeys({ native, clock });
  const output = createOutputPort({ nativeOutput: native.output, clock, AsyncStorage, trimStore });
  const capture = createCapturePort({ native, clock, Audio, output, mediaKeys, trimStore });
  return {
    trimStore,
    capture,
    output,
    microphone: createMicrophonePort(native.microphone, Audio),
    media: capture.unsupportedReason === null ? { sendCommand: mediaKeys.sendCommand } : undefined,
  };
}
