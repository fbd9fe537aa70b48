import { spawn } from 'node:child_process';
import { EventEmitter } from 'node:events';

import { createMessageDecoder, encodeMessage } from './framing.js';
import { createHostClock } from './hostClock.js';

/** The fastest of this many round trips through a pipe bounds the clock offset to well under 0.1 ms. */
const SYNC_PING_COUNT = 20;
/** About 2.5 s of sound. The helper stops reading while a permission prompt is open. */
const MAX_QUEUED_BYTES = 1_000_000;

/**
 * Talks to the sound helper, which it starts at the first request, and again at the first one after an exit. `events`
 * emits the helper's events with `(header, samples)`, `exit` when it is gone and `wake` when the Mac has slept.
 */
export function createHelperConnection({ command: [program, ...args], clock }) {
  const events = new EventEmitter();
  const hostClock = createHostClock();
  const pendingRequests = new Map();
  let lastRequestId = 0;
  let child = null;
  let isClosed = false;

  function handleMessage(header, samples) {
    if (header.event) return events.emit(header.event, header, samples);
    const { resolve, reject, sendTimeUs } = pendingRequests.get(header.id);
    pendingRequests.delete(header.id);
    const exchange = { sendTimeUs, hostTimeUs: header.hostTimeUs, receiveTimeUs: clock.getTimeUs() };
    if (hostClock.addExchange(exchange)) events.emit('wake');
    return header.error ? reject(new Error(header.error)) : resolve(header.result);
  }

  function startHelper() {
    let failure;
    const recordFailure = (error) => (failure ??= error);
    // In its own process group, so that Ctrl-C lets the app fade out first. It exits when its input closes.
    child = spawn(program, args, { stdio: ['pipe', 'pipe', 'inherit'], detached: true });
    child.stdout.on('data', createMessageDecoder(handleMessage));
    child.on('error', recordFailure);
    child.stdin.on('error', recordFailure);
    child.on('close', (exitCode, signal) => {
      child = null;
      const error = new Error(`The sound helper exited with ${signal ?? `code ${exitCode}`}.`, { cause: failure });
      pendingRequests.forEach(({ reject }) => reject(error));
      pendingRequests.clear();
      events.emit('exit', error);
    });
  }

  function request(method, parameters) {
    return new Promise((resolve, reject) => {
      if (isClosed) throw new Error(`${method} was requested after the sound helper was closed.`);
      if (!child) startHelper();
      lastRequestId += 1;
      pendingRequests.set(lastRequestId, { resolve, reject, sendTimeUs: clock.getTimeUs() });
      child.stdin.write(encodeMessage({ ...parameters, method, id: lastRequestId }));
    });
  }

  /** Sends a request that needs no reply, and has no meaning to a helper that is not running. */
  function notify(method, parameters, samples) {
    if (!child || (samples && child.stdin.writableLength > MAX_QUEUED_BYTES)) return;
    child.stdin.write(encodeMessage({ ...parameters, method }, samples));
  }

  async function synchronizeClock() {
    for (let index = 0; index < SYNC_PING_COUNT; index += 1) await request('ping');
  }

  async function stopHelper() {
    if (!child) return;
    child.kill();
    await new Promise((resolve) => child.once('close', resolve));
  }

  async function restart() {
    await stopHelper();
    await request('ping');
  }

  function close() {
    isClosed = true;
    events.removeAllListeners();
    return stopHelper();
  }

  return { events, request, notify, synchronizeClock, toLocalTimeUs: hostClock.toLocalTimeUs, restart, close };
}
