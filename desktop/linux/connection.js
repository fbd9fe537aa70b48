import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import koffi from 'koffi';

import {
  CALLBACK_TYPE,
  CONTEXT_NO_AUTOSPAWN,
  CONTEXT_STATE,
  FACILITY,
  FACILITY_MASK,
  libpulse,
  OPERATION_STATE,
} from './libpulse.js';

/** How soon a server event is noticed while no stream drives the main loop. */
const IDLE_DISPATCH_INTERVAL_MS = 250;
const REPLY_POLL_INTERVAL_MS = 1;

/**
 * Connects to PulseAudio or PipeWire. libpulse's main loop has no thread here: it runs, without blocking, in
 * `dispatch()`. `events` emits the names of FACILITY when such an object changes, and `close` when the server is gone.
 */
export async function connectToSoundServer() {
  const mainloop = libpulse.pa_mainloop_new();
  const context = libpulse.pa_context_new(libpulse.pa_mainloop_get_api(mainloop), 'Roomchoir');
  const events = new EventEmitter();
  let isClosed = false;

  const eventCallback = koffi.register((eventContext, type) => {
    const facilityName = Object.keys(FACILITY).find((name) => FACILITY[name] === (type & FACILITY_MASK));
    // The main loop is not re-entrant, so listeners run after it has returned.
    queueMicrotask(() => events.emit(facilityName));
  }, CALLBACK_TYPE.event);

  const isConnected = () => !isClosed && libpulse.pa_context_get_state(context) <= CONTEXT_STATE.ready;

  function createError() {
    const reason = isClosed ? 'Connection closed' : libpulse.pa_strerror(libpulse.pa_context_errno(context));
    return new Error(`The sound server request failed: ${reason}`);
  }

  /** One pass of the main loop, which is enough to send a short message. Returns whether it did anything. */
  const flush = () => !isClosed && libpulse.pa_mainloop_iterate(mainloop, 0, null) > 0;

  /** Sends and receives all that is ready. */
  function dispatch() {
    let hasMoreEvents = true;
    while (hasMoreEvents) hasMoreEvents = flush();
  }

  /** Needs no timeout of its own: libpulse fails a request that the server leaves unanswered. */
  async function waitUntil(isDone) {
    for (dispatch(); isConnected(); dispatch()) {
      if (isDone()) return;
      await sleep(REPLY_POLL_INTERVAL_MS);
    }
    throw createError();
  }

  /** Calls `operationFunction(context, ...args, callback, null)` and waits for the server's reply. */
  async function runOperation(operationFunction, args, callback = null) {
    const operation = isClosed ? null : operationFunction(context, ...args, callback, null);
    if (!operation) throw createError();
    try {
      await waitUntil(() => libpulse.pa_operation_get_state(operation) !== OPERATION_STATE.running);
    } finally {
      libpulse.pa_operation_unref(operation);
    }
  }

  function close() {
    if (isClosed) return;
    isClosed = true;
    clearInterval(idleTimer);
    libpulse.pa_context_disconnect(context);
    libpulse.pa_context_unref(context);
    libpulse.pa_mainloop_free(mainloop);
    koffi.unregister(eventCallback);
    events.emit('close');
  }

  const idleTimer = setInterval(() => {
    dispatch();
    if (!isConnected()) close();
  }, IDLE_DISPATCH_INTERVAL_MS);

  try {
    if (libpulse.pa_context_connect(context, null, CONTEXT_NO_AUTOSPAWN, null) < 0) throw createError();
    await waitUntil(() => libpulse.pa_context_get_state(context) === CONTEXT_STATE.ready);
    libpulse.pa_context_set_subscribe_callback(context, eventCallback, null);
    const subscriptionMask = Object.values(FACILITY).reduce((mask, facility) => mask | (1 << facility), 0);
    await runOperation(libpulse.pa_context_subscribe, [subscriptionMask]);
  } catch (error) {
    close();
    throw error;
  }

  return { context, events, isConnected, createError, flush, dispatch, waitUntil, runOperation, close };
}
