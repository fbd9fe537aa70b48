import { setTimeout as sleep } from 'node:timers/promises';

import { createDevice } from '@roomchoir/core';

import { STANDARD_INPUT } from '../ports/pipeCapture.js';
import { attachTerminal } from '../terminal/attachTerminal.js';
import { createScreen } from '../terminal/screen.js';
import { createAutoShare } from './autoShare.js';
import { createControlHandlers } from './controlHandlers.js';
import { createPorts } from './createPorts.js';
import { attachShell } from './shellChannel.js';
import { applyStartOptions, findOutputId, parseStartOptions } from './startOptions.js';
import { createWindowHost } from './windowHost.js';

const QUIT_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
/** Time for the fade to sound, and for the other devices to hear that this one leaves. */
const FADE_OUT_MS = 300;
/** Longer than the largest buffer, so that the end of the input is heard. */
const INPUT_DRAIN_MS = 1500;
const SHUTDOWN_TIMEOUT_MS = 10_000;

/** Runs the device until a signal, the `quit` subcommand or the end of its input, and then exits the process. */
export async function runApp(commandLineOptions, controlServer) {
  const options = parseStartOptions(commandLineOptions);
  const screen = createScreen(process.stdout);
  const { printLine } = screen;
  const onError = (error) => printLine(`Warning: ${error.message}`);

  let requestQuit;
  /** Resolves to the error that ends the app, if any. */
  const quitRequest = new Promise((resolve) => (requestQuit = resolve));
  const quitApp = () => requestQuit(null);
  process.stdout.on('error', quitApp);

  const { ports, close: closePorts } = await createPorts(options, {
    printLine,
    onError,
    onInputEnd: () => setTimeout(quitApp, INPUT_DRAIN_MS),
    onInputError: requestQuit,
  });
  const outputId = options.output && findOutputId(ports.output.getState().devices, options.output);
  const device = await createDevice(ports);
  await applyStartOptions(device, { ...options, outputId });
  QUIT_SIGNALS.forEach((signal) => process.on(signal, quitApp));

  const autoShare = await createAutoShare({ device, storage: ports.storage, printLine, onError });
  const windowHost = createWindowHost({ device, storage: ports.storage, dataDirectory: options.dataDir, printLine });
  const handlers = createControlHandlers({ device, autoShare, windowHost, quitApp });
  controlServer.setHandlers(handlers);

  const { id, name } = device.stores.identity.getState();
  printLine(`Roomchoir is running as ${name} (${id}).`);
  const getInput = options.input === STANDARD_INPUT ? null : () => process.stdin;
  attachTerminal({ device, screen, getInput, getMissingNames: autoShare.getMissingNames });
  if (process.connected) attachShell({ device, windowHost, quitApp, onError });
  if (options.share.length > 0) autoShare.shareWith(options.share).catch(onError);
  if (options.window) windowHost.openForPrompts();
  // A shell decides by itself whether to show the window at start.
  if (options.window && !process.connected) windowHost.openWindow();

  const fatalError = await quitRequest;
  setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
  if (device.stores.session.getState().role !== 'idle') {
    await handlers.stopSession();
    await sleep(FADE_OUT_MS);
  }
  await device.close();
  await closePorts();
  controlServer.close();
  screen.setLiveLines([]);
  if (fatalError) throw fatalError;
  process.exit(0);
}
