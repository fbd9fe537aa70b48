import { EMPTY_STATS } from '../stores/createStores.js';
import { updateStore } from '../stores/updateStore.js';

const HISTORY_SECONDS = 120;

/** Keeps the `stats` store, and one sample a second of each room's last two minutes. */
export function createSessionStats({ stores, scheduler }) {
  let samples = [];

  const getSecond = () => Math.floor(scheduler.getTimeMs() / 1000);
  const isRecent = (sample, second) => second - sample.second < HISTORY_SECONDS;

  function publish(stats) {
    updateStore(stores.stats, stats);
    const second = getSecond();
    if (samples[samples.length - 1]?.second === second) return;
    samples.push({ second, byId: stores.stats.getState().byId });
    while (!isRecent(samples[0], second)) samples.shift();
  }

  function getHistory(roomId) {
    const second = getSecond();
    return samples
      .filter((sample) => isRecent(sample, second) && roomId in sample.byId)
      .map((sample) => {
        const { syncErrorUs, bufferMs, lossPercent } = sample.byId[roomId];
        return { ageSeconds: second - sample.second, syncErrorUs, bufferMs, lossPercent };
      });
  }

  function reset() {
    samples = [];
    updateStore(stores.stats, EMPTY_STATS);
  }

  return { publish, getHistory, reset };
}
