import { createTicker } from './ticker.js';

// A busy network loses 2 % of datagrams, and holds all of them for up to 150 ms about once a second.
const LOSS_PROBABILITY = 0.02;
const MAX_STALL_MS = 150;
const TICK_INTERVAL_MS = 5;
const STALL_PROBABILITY_PER_TICK = TICK_INTERVAL_MS / 1000;

/** One phone's radio. `transmit(deliver)` calls `deliver` now, later or never, in either direction. */
export function createWifiLink(store) {
  const queue = [];
  let stallEndMs = 0;

  function flushQueue() {
    for (const deliver of queue.splice(0)) deliver();
  }

  const ticker = createTicker(() => {
    if (performance.now() < stallEndMs) return;
    flushQueue();
    if (Math.random() < STALL_PROBABILITY_PER_TICK) stallEndMs = performance.now() + Math.random() * MAX_STALL_MS;
  });

  store.subscribe(
    (state) => state.isNetworkBusy,
    (isNetworkBusy) => {
      if (isNetworkBusy) return ticker.start(TICK_INTERVAL_MS);
      ticker.stop();
      return flushQueue();
    },
  );

  function transmit(deliver) {
    const { isWifiOn, isNetworkBusy } = store.getState();
    if (!isWifiOn) return;
    if (!isNetworkBusy) deliver();
    else if (Math.random() >= LOSS_PROBABILITY) queue.push(deliver);
  }

  return { transmit };
}
