import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

import { connectSoundPorts } from '../../../../desktop/macos/index.js';
import { clock } from '../../../../desktop/ports/clock.js';
import { startScriptedHelper } from './scriptedHelper.js';

const TIMEOUT_MS = 30_000;
/** Half the fastest round trip on a loaded machine. hostClock.test.js checks the exact arithmetic. */
const TIME_TOLERANCE_US = 50_000;

export async function waitUntil(predicate) {
  const deadlineMs = performance.now() + TIMEOUT_MS;
  while (!predicate()) {
    assert.ok(performance.now() < deadlineMs, `Timed out waiting for ${predicate}`);
    await sleep(5);
  }
}

export function assertTimeNear(actualUs, expectedUs) {
  assert.ok(Math.abs(actualUs - expectedUs) < TIME_TOLERANCE_US, `The time is off by ${actualUs - expectedUs} µs.`);
}

/** The Mac's real sound ports on a scripted helper. Their timers fire only in `fireTicks`. */
export async function startMacPorts(context, macOverrides) {
  const helper = await startScriptedHelper(macOverrides);
  const tickListeners = new Set();
  const printedLines = [];
  const errors = [];

  function startTicks(intervalMs, onTick) {
    tickListeners.add(onTick);
    return () => tickListeners.delete(onTick);
  }

  const ports = await connectSoundPorts({
    command: helper.command,
    clock: { ...clock, startTicks },
    printLine: (line) => printedLines.push(line),
    onError: (error) => errors.push(error),
  });
  context.after(() => ports.close().then(helper.closeServer));

  /** Resolves once the helper has answered every earlier request, and the ports have handled every earlier event. */
  const flushMessages = () => ports.microphone.requestPermission();

  async function fireTicks(count) {
    for (let index = 0; index < count; index += 1) tickListeners.forEach((listener) => listener());
    await flushMessages();
  }

  return { ...helper, ...ports, printedLines, errors, flushMessages, fireTicks };
}
