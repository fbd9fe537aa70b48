import { cp, mkdir, readFile, symlink, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { bundleFunctions } from '@roomchoir/backend/scripts/bundleFunctions.js';

import { EMULATOR_HOST } from './demoProject.mjs';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

function createEmulatorConfig(ports) {
  const { firestoreWebsocket, ...emulatorPorts } = ports;
  const emulators = Object.fromEntries(
    Object.entries(emulatorPorts).map(([name, port]) => [name, { host: EMULATOR_HOST, port }]),
  );
  emulators.firestore.websocketPort = firestoreWebsocket;
  return { ...emulators, ui: { enabled: false } };
}

/** Writes what `firebase deploy` would upload to `projectDirectory`, with a firebase.json that uses `ports`. */
export async function stageProject(projectDirectory, ports) {
  const config = JSON.parse(await readFile(path.join(ROOT_DIRECTORY, 'firebase.json'), 'utf8'));
  const stagedConfig = { ...config, emulators: createEmulatorConfig(ports) };
  await writeFile(path.join(projectDirectory, 'firebase.json'), JSON.stringify(stagedConfig));
  await cp(path.join(ROOT_DIRECTORY, config.firestore.rules), path.join(projectDirectory, config.firestore.rules));
  await symlink(path.join(ROOT_DIRECTORY, 'node_modules'), path.join(projectDirectory, 'node_modules'));
  await bundleFunctions(path.join(projectDirectory, config.functions.source));
}

/** Returns an environment in which the CLI shares no state with other runs or the developer's login, and stays offline. */
export async function createCliEnvironment(projectDirectory) {
  // The CLI fetches its message of the day unless its config store holds a recent one.
  const configStoreDirectory = path.join(projectDirectory, 'configstore');
  await mkdir(configStoreDirectory);
  await writeFile(
    path.join(configStoreDirectory, 'firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );

  return {
    ...process.env,
    XDG_CONFIG_HOME: projectDirectory,
    TMPDIR: projectDirectory,
    METADATA_SERVER_DETECTION: 'none',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    // Seconds. The default of 10 is too short while Metro is bundling.
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  };
}
