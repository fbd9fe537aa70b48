// Each action imports what it needs when it runs, so that a subcommand starts quickly and a speaker stays small.
import { access, constants, mkdir } from 'node:fs/promises';

import { sendRequest } from '../control/client.js';
import { claimControlSocket } from '../control/server.js';
import { UserError } from '../userError.js';

async function prepareDataDirectory(dataDirectory) {
  try {
    await mkdir(dataDirectory, { recursive: true, mode: 0o700 });
    await access(dataDirectory, constants.W_OK);
  } catch (cause) {
    const message = `Cannot write to the directory ${dataDirectory} (${cause.code}). Choose another with --data-dir.`;
    throw new UserError(message, { cause });
  }
}

export async function printDeviceId(dataDirectory) {
  await prepareDataDirectory(dataDirectory);
  const { loadIdentity } = await import('@roomchoir/core');
  const { cipher } = await import('../ports/cipher.js');
  const { createStoragePorts } = await import('../ports/storage.js');
  const { id } = await loadIdentity({ ...createStoragePorts(dataDirectory), cipher });
  console.log(id);
}

export async function buildWindow() {
  const { ensureWindowBuild } = await import('../server/windowBuild.js');
  await ensureWindowBuild({ printLine: console.error });
}

export async function printWindowUrl(dataDirectory) {
  const url = await sendRequest(dataDirectory, 'getWindowUrl');
  await buildWindow();
  console.log(url);
}

export async function openRunningWindow(dataDirectory) {
  const url = await sendRequest(dataDirectory, 'getWindowUrl');
  const { checkDisplay, launchWindow } = await import('../server/launchWindow.js');
  checkDisplay();
  await buildWindow();
  await launchWindow({ url, dataDirectory });
  console.log('Roomchoir is already running. Opening its window.');
}

export async function startApp(options) {
  const { dataDir, window, ...startOnlyOptions } = options;
  await prepareDataDirectory(dataDir);
  const controlServer = await claimControlSocket(dataDir);
  if (controlServer) {
    const { runApp } = await import('../app/runApp.js');
    await runApp(options, controlServer);
  } else if (window && Object.keys(startOnlyOptions).length === 0) {
    await openRunningWindow(dataDir);
  } else {
    throw new UserError(
      'Roomchoir is already running. End it with npm run desktop -- quit, or use another --data-dir.',
    );
  }
}
