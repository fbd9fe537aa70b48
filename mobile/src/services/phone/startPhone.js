import { createDevice } from '@roomchoir/core';

import { createI18n } from '../../i18n';
import { connectBackground } from './background/connectBackground.js';
import { createPhonePorts } from './createPhonePorts.js';
import { followAppState } from './followAppState.js';

/** Starts a device on a phone's native-backed `modules`. It runs with or without screens until `close()`. */
export async function startPhone(modules) {
  const ports = await createPhonePorts(modules);
  const device = await createDevice(ports).catch((error) => {
    ports.close();
    throw error;
  });
  const { phoneStore, stopFollowing } = followAppState({ device, ports, AppState: modules.AppState });
  const nativeBackground = modules.native.background;
  const disconnectBackground =
    nativeBackground &&
    connectBackground({ device, ports, phoneStore, nativeBackground, translate: createI18n('en').t });

  async function close() {
    disconnectBackground?.();
    stopFollowing();
    await device.close();
    ports.close();
    await nativeBackground?.stopService();
  }

  return { device, close };
}
