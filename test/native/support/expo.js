import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

import { MOBILE_DIRECTORY } from './paths.js';

export const requireFromMobile = createRequire(path.join(MOBILE_DIRECTORY, 'package.json'));

async function runExpoProgram(programName, args, cwd) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const programPath = requireFromMobile.resolve(`expo/bin/${programName}`);
  return (await promisify(execFile)(process.execPath, [programPath, ...args], { cwd, env })).stdout;
}

export const runExpo = (args, projectDirectory = MOBILE_DIRECTORY) => runExpoProgram('cli', args, projectDirectory);

export async function runAutolinking(command, platform) {
  return JSON.parse(await runExpoProgram('autolinking', [command, '--platform', platform, '--json'], MOBILE_DIRECTORY));
}
