import { createBackgroundModule } from './background.js';
import { createCaptureModule } from './capture.js';
import { cipherModule } from './cipher.js';
import { createClockModule } from './clock.js';
import { createMicrophoneModule } from './microphone.js';
import { createOutputModule } from './output.js';
import { createWifiModule } from './wifi.js';

/** Stand-ins for the local Expo modules, as listed in mobile/modules/roomchoir/contract.js. */
export function createNativeModules(hardware) {
  const isAndroid = hardware.platform === 'android';
  return {
    clock: createClockModule(hardware),
    cipher: cipherModule,
    output: createOutputModule(hardware),
    microphone: createMicrophoneModule(hardware),
    wifi: createWifiModule(hardware),
    capture: isAndroid ? createCaptureModule(hardware) : null,
    background: isAndroid ? createBackgroundModule(hardware) : null,
  };
}
