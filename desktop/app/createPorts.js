import { existsSync } from 'node:fs';
import { hostname, networkInterfaces } from 'node:os';

import { APP_VERSION } from '../appVersion.js';
import { getNetworkName } from '../linux/networkName.js';
import { cipher } from '../ports/cipher.js';
import { clock } from '../ports/clock.js';
import { createDiscoveryPort } from '../ports/discovery.js';
import { createNetworkPort, isLoopbackAddress } from '../ports/network.js';
import { createPipeCapture } from '../ports/pipeCapture.js';
import { createSocketPort } from '../ports/socket.js';
import { createStoragePorts } from '../ports/storage.js';
import { UserError } from '../userError.js';

const PLATFORMS = {
  linux: {
    name: 'linux',
    getNetworkName,
    // Intl would page in megabytes of ICU data, only to read these variables.
    getLanguage: ({ LC_ALL, LC_MESSAGES, LANG }) => /^[a-z]{2}/.exec(LC_ALL || LC_MESSAGES || LANG || '')?.[0] ?? 'en',
    createSoundPorts: async (options) => (await import('../linux/index.js')).createLinuxSoundPorts(options),
  },
  darwin: {
    name: 'mac',
    // macOS gives the Wi-Fi name only with the location permission.
    getNetworkName: async () => null,
    getLanguage: () => Intl.DateTimeFormat().resolvedOptions().locale,
    createSoundPorts: async (options) => (await import('../macos/index.js')).createMacSoundPorts(options),
  },
};

function checkInterfaceName(interfaceName) {
  const names = Object.keys(networkInterfaces());
  // Node does not list an interface that has no address yet, as happens at boot.
  if (names.includes(interfaceName) || existsSync(`/sys/class/net/${interfaceName}/address`)) return;
  throw new UserError(`There is no network interface "${interfaceName}". Use one of: ${names.join(', ')}.`);
}

/** Builds this computer's ports from the command line's options. Resolves to `{ ports, close }`. */
export async function createPorts(options, { printLine, onError, onInputEnd, onInputError }) {
  const platform = PLATFORMS[process.platform];
  if (!platform) throw new UserError(`Roomchoir does not run on ${process.platform}. Use Linux or macOS.`);
  if (options.interface) checkInterfaceName(options.interface);

  const dataDirectory = options.dataDir;
  const pipeCapture =
    options.input && createPipeCapture({ inputPath: options.input, onEnd: onInputEnd, onError: onInputError });
  const soundOptions = { clock, dataDirectory, printLine, onError };
  const { close: closeSoundPorts, ...soundPorts } = await platform.createSoundPorts(soundOptions);
  const network = createNetworkPort({ interfaceName: options.interface, getNetworkName: platform.getNetworkName });
  const bindAddress = network.getState().addresses.find(isLoopbackAddress) ?? '0.0.0.0';

  const ports = {
    info: {
      platform: platform.name,
      appVersion: APP_VERSION,
      modelName: hostname().split('.')[0],
      systemLanguage: platform.getLanguage(process.env),
    },
    clock,
    cipher,
    network,
    socket: createSocketPort({ bindAddress, onError }),
    discovery: createDiscoveryPort({ network, onError }),
    ...createStoragePorts(dataDirectory),
    ...soundPorts,
    capture: pipeCapture ?? soundPorts.capture,
  };

  async function close() {
    pipeCapture?.close();
    await closeSoundPorts();
  }

  return { ports, close };
}
