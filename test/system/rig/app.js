import { fileURLToPath } from 'node:url';

import { runProgram, startProcess, waitUntil } from './processes.js';

export const APP_COMMAND = [process.execPath, fileURLToPath(new URL('../../../desktop/main.js', import.meta.url))];

/** Drives the computer app with one data directory: on `host`, or on loopback when there is none. */
export function createApp({ name, dataDirectory, env, host, defer }) {
  const dataFlags = ['--data-dir', dataDirectory];
  const runCommand = (...args) => runProgram([...APP_COMMAND, ...dataFlags, ...args], { env });
  const getStatus = async () => JSON.parse(await runCommand('status', '--json'));

  const app = {
    name,
    dataDirectory,
    host,
    process: null,
    runCommand,
    getStatus,
    getId: () => runCommand('--print-id'),

    /** Resolves once the app runs. It plays into the sink that has its name, unless `output` is null. */
    async start(flags = [], { output = name, hasWindow = false, env: extraEnv } = {}) {
      const command = [...APP_COMMAND, ...dataFlags, '--name', name, ...flags];
      if (output) command.push('--output', output);
      if (!hasWindow) command.push('--no-window');
      const isolatedCommand = host ? host.wrapCommand(command) : [...command, '--interface', 'lo'];
      app.process = startProcess(isolatedCommand, { env: { ...env, ...extraEnv } });
      defer(app.process.stop);
      await app.process.waitForOutput(/is running/);
    },

    waitForStatus(description, isExpected) {
      const getExpectedStatus = async () => [await getStatus()].find(isExpected);
      return waitUntil(`${name} ${description}`, getExpectedStatus, app.process.getOutput);
    },
  };
  return app;
}
