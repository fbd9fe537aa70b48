import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import getPort from 'get-port';

import { LOOPBACK_ADDRESS } from './loopback.mjs';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const READY_POLL_INTERVAL_MS = 200;

const EXPO_OPTIONS = {
  cwd: fileURLToPath(new URL('..', import.meta.url)),
  env: {
    ...process.env,
    BROWSER: 'none',
    // These three keep Expo off the network. Unless headless, it advertises itself by mDNS and downloads its debugger.
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
    // Headless mode would skip the check of the web dependencies, with a warning.
    EXPO_NO_WEB_SETUP: '0',
  },
};

/** Writes a production web build of the dev pages to `outputDirectory`. */
export async function exportPages(outputDirectory) {
  const args = [EXPO_CLI_PATH, 'export', '--platform', 'web', '--output-dir', outputDirectory];
  await promisify(execFile)(process.execPath, args, EXPO_OPTIONS);
}

const isListening = (url) =>
  fetch(`${url}/status`).then(
    (response) => response.ok,
    () => false,
  );

/** Starts Metro on a free loopback port. `waitUntilReady()` is false if it exits first; `exited` gives its exit code. */
export async function startMetro() {
  const port = await getPort({ host: LOOPBACK_ADDRESS });
  const url = `http://${LOOPBACK_ADDRESS}:${port}`;
  const args = [EXPO_CLI_PATH, 'start', '--web', '--localhost', '--port', String(port)];
  const child = spawn(process.execPath, args, { ...EXPO_OPTIONS, stdio: ['ignore', 'pipe', 'inherit'] });
  const exited = once(child, 'exit').then(([exitCode]) => exitCode);
  const isRunning = () => child.exitCode === null && child.signalCode === null;

  // Metro's own address has no relay behind it, so lines that offer it are dropped.
  createInterface({ input: child.stdout }).on('line', (line) => {
    if (!line.includes(`:${port}`)) console.log(line);
  });

  async function waitUntilReady() {
    while (isRunning() && !(await isListening(url))) await sleep(READY_POLL_INTERVAL_MS);
    return isRunning();
  }

  function stop() {
    child.kill();
    return exited;
  }

  return { url, exited, waitUntilReady, stop };
}
