import getPort, { portNumbers } from 'get-port';

import { startDevFirebase } from '../firebase/startDevFirebase.mjs';
import { startDevServer } from './devServer.mjs';
import { startMetro } from './expo.mjs';
import { LOOPBACK_ADDRESS } from './loopback.mjs';

/** The browser keeps the phones' storage by origin, so each run takes the same port where it can. */
const PREFERRED_PORTS = portNumbers(8470, 8489);
const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

// The handlers stay installed: Ctrl-C arrives twice, from the terminal and from npm.
const stopRequested = new Promise((resolve) => STOP_SIGNALS.forEach((signal) => process.on(signal, resolve)));

const metro = await startMetro();
const firebase = await startDevFirebase({ log: console.log });

async function serveUntilStopped() {
  const port = await getPort({ host: LOOPBACK_ADDRESS, port: PREFERRED_PORTS });
  const server = await startDevServer({ metroUrl: metro.url, config: { emulators: firebase.emulators }, port });
  console.log(`\nRoomchoir is at ${server.url}\nPress Ctrl-C to stop.\n`);
  await Promise.race([stopRequested, metro.exited]);
  await server.close();
}

try {
  const isMetroReady = await Promise.race([metro.waitUntilReady(), stopRequested.then(() => false)]);
  if (isMetroReady) await serveUntilStopped();
} finally {
  const [metroExitCode] = await Promise.all([metro.stop(), firebase.stop()]);
  process.exitCode = metroExitCode ?? 0;
}
