import { createDevice } from '@roomchoir/core';

import { connectBackground } from './background/connectBackground.js';
import { createPhonePorts } from './createPhonePorts.js';
import { followAppState } from './followAppState.js';

/** Builds the ports and the device, and connects it to the system. `translate` is i18next's `t`. */
export async function createPhone(modules, translate) {
  const ports = await createPhonePorts(modules);
  const device = await createDevice(ports).catch((error) => {
    ports.close();
    throw error;
  });
  const { phoneStore, stopFollowing } = followAppState({ device, ports, AppState: modules.AppState });
  const nativeBackground = modules.native.background;
  const disconnectBackground =
    nativeBackground && connectBackground({ device, ports, phoneStore, nativeBackground, translate });

  async function close() {
    disconnectBackground?.();
    stopFollowing();
    await device.close();
    ports.close();
    await nativeBackground?.stopService();
  }

  return { device, close };
}
