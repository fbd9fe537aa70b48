import { spawn } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import readline from 'node:readline';

import getPort from 'get-port';

import { DEMO_OPTIONS, EMULATOR_HOST } from './demoProject.mjs';
import { createCliEnvironment, stageProject } from './stageProject.mjs';

// The CLI starts the last four by itself, on fixed ports unless they are configured.
const PORT_NAMES = ['auth', 'functions', 'firestore', 'firestoreWebsocket', 'hub', 'logging', 'eventarc', 'tasks'];
const CLI_ARGUMENTS = ['emulators:start', '--only', 'auth,firestore,functions', '--project', DEMO_OPTIONS.projectId];
const READY_MESSAGE = 'All emulators ready';

async function findFreePorts() {
  const ports = {};
  for (const name of PORT_NAMES) ports[name] = await getPort({ host: EMULATOR_HOST });
  return ports;
}

function waitUntilReady(cliProcess) {
  return new Promise((resolve, reject) => {
    let lastLine = '';
    function handleLine(line) {
      if (line.trim()) lastLine = line.trim();
      if (line.includes(READY_MESSAGE)) resolve();
    }
    readline.createInterface({ input: cliProcess.stdout }).on('line', handleLine);
    readline.createInterface({ input: cliProcess.stderr }).on('line', handleLine);
    cliProcess.once('error', reject);
    cliProcess.once('close', (code) => reject(new Error(`The Firebase CLI exited with code ${code}: ${lastLine}`)));
  });
}

/**
 * Starts the Auth, Firestore and Functions emulators on free ports, with their logs in a temporary directory.
 * Resolves before they are up; `ready` settles when they are, or when the CLI has exited.
 */
export async function startEmulators() {
  const ports = await findFreePorts();
  const projectDirectory = await mkdtemp(path.join(os.tmpdir(), 'rc-fb-'));
  await stageProject(projectDirectory, ports);

  // Detached, so that Ctrl-C does not reach the CLI as well as stop(): a second signal would orphan its Java process.
  const cliProcess = spawn('firebase', CLI_ARGUMENTS, {
    cwd: projectDirectory,
    env: await createCliEnvironment(projectDirectory),
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });
  const closed = new Promise((resolve) => cliProcess.once('close', resolve));

  function requestShutdown() {
    if (!cliProcess.killed) cliProcess.kill('SIGINT');
  }
  process.once('exit', requestShutdown);

  async function stop() {
    requestShutdown();
    await closed;
    await rm(projectDirectory, { recursive: true, force: true });
  }

  return { ports, ready: waitUntilReady(cliProcess), stop };
}
