import { readCounter } from './datagram.js';

/** Work in a batch this long costs a quarter less CPU time, because caches go cold between wake-ups. */
const MAX_HOLD_US = 45_000;
/** Datagrams are held only while this much audio, more than a tick, is written ahead of the output's lead. */
const RESERVE_US = 30_000;
/** Audio arrives every 10 ms. A longer pause than this is a stall of the network or of this thread. */
const STALL_US = 25_000;
/** After a stall, the whole buffer is needed again for this long. */
const STALL_HOLDOFF_US = 10e6;

/**
 * Holds a speaker's datagrams, already stamped, for as long as that risks nothing, and passes them to
 * `processBatch([{ bytes, receiveTimeUs }])`. `getSlackUs()` is the time until the player runs out of written audio.
 */
export function createDatagramBatcher({ getSlackUs, processBatch }) {
  let batch = [];
  let dueUs = Infinity;
  let expectedCounter = -1;
  let lastReceiveUs = -Infinity;
  let holdoffUntilUs = -Infinity;

  function flushIfDue(nowUs) {
    if (nowUs < dueUs) return;
    const dueBatch = batch;
    batch = [];
    dueUs = Infinity;
    processBatch(dueBatch);
  }

  function addDatagram(bytes, receiveTimeUs) {
    const counter = readCounter(bytes);
    if (receiveTimeUs - lastReceiveUs > STALL_US) holdoffUntilUs = receiveTimeUs + STALL_HOLDOFF_US;
    // A skipped counter may be a loss, which must be reported at once.
    if (receiveTimeUs < holdoffUntilUs || counter !== expectedCounter) dueUs = receiveTimeUs;
    else if (batch.length === 0) dueUs = receiveTimeUs + Math.min(MAX_HOLD_US, getSlackUs() - RESERVE_US);
    lastReceiveUs = receiveTimeUs;
    expectedCounter = counter + 1;
    batch.push({ bytes, receiveTimeUs });
    flushIfDue(receiveTimeUs);
  }

  return { addDatagram, flushIfDue };
}
