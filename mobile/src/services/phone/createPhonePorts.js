import { createCipherPort } from './ports/cipher.js';
import { createClockPort } from './ports/clock.js';
import { createDiscoveryPort } from './ports/discovery.js';
import { createNetworkPort } from './ports/network.js';
import { createSocketPort } from './ports/socket.js';
import { createSoundPorts } from './ports/sound.js';
import { createAndroidSystemPort, createIosSystemPort } from './ports/system.js';

function createSecretsPort(SecureStore) {
  // Readable while the screen is locked, and absent from backups.
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  return {
    getItem: (key) => SecureStore.getItemAsync(key, options),
    setItem: (key, text) => SecureStore.setItemAsync(key, text, options),
    removeItem: (key) => SecureStore.deleteItemAsync(key, options),
  };
}

/**
 * Builds the ports of docs/ports.md from a phone's native-backed `modules`, which `phoneModules.js` lists. The result
 * also has the sound ports' `trimStore`, and a `close` to call after the device has closed.
 */
export async function createPhonePorts(modules) {
  const { info, native, udp, Zeroconf, Network, Crypto, AsyncStorage, SecureStore, Audio, Battery, Linking } = modules;
  const clock = createClockPort(native.clock);
  const socket = createSocketPort({ udp, clock });
  const network = await createNetworkPort({ nativeWifi: native.wifi, Network, Linking, clock, socket });
  const soundPorts = createSoundPorts({ native, clock, Audio, AsyncStorage });
  const zeroconf = new Zeroconf();

  return {
    ...soundPorts,
    info,
    clock,
    socket,
    network,
    cipher: createCipherPort(native.cipher, Crypto),
    discovery: createDiscoveryPort({ zeroconf, clock }),
    storage: AsyncStorage,
    secrets: createSecretsPort(SecureStore),
    system: native.background
      ? createAndroidSystemPort({ nativeBackground: native.background, Battery, Linking })
      : createIosSystemPort({ zeroconf, Linking }),
    close() {
      network.setActive(false);
      soundPorts.output.close();
      zeroconf.removeDeviceListeners();
    },
  };
}
