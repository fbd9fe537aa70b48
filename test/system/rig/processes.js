import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';

const POLL_INTERVAL_MS = 50;
const TIMEOUT_MS = 60_000;

/** Polls `getValue` until it gives a truthy value, and returns that. `getContext()` adds text to a timeout's error. */
export async function waitUntil(description, getValue, getContext = () => '') {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    const value = await getValue();
    if (value) return value;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting until ${description}\n${await getContext()}`);
}

/** Runs `[program, ...args]` to its end and returns its standard output. Rejects when it fails. */
export async function runProgram([program, ...args], options = {}) {
  const { stdout } = await promisify(execFile)(program, args, options);
  return stdout.trim();
}

/** Starts `[program, ...args]` and collects what it prints. With `isOutputBinary`, the caller reads `child.stdout`. */
export function startProcess([program, ...args], { isOutputBinary = false, ...options } = {}) {
  const child = spawn(program, args, options);
  // A child whose IPC channel was disconnected emits no 'close', so its exit and its output are awaited separately.
  const outputEnds = [child.stdout, child.stderr].filter(Boolean).map((stream) => once(stream, 'close'));
  const exited = Promise.all([once(child, 'exit'), ...outputEnds]).then(([[exitCode]]) => exitCode);
  let output = '';
  const appendOutput = (text) => (output += text);
  child.stderr?.on('data', appendOutput);
  child.stdin?.on('error', (error) => appendOutput(`stdin: ${error.code}\n`));
  if (!isOutputBinary) child.stdout?.on('data', appendOutput);
  const getOutput = () => output;

  return {
    child,
    exited,
    getOutput,
    waitForOutput: (pattern) => waitUntil(`${program} prints ${pattern}`, () => pattern.exec(output), getOutput),
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return exited;
    },
  };
}
