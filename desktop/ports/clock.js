import { performance } from 'node:perf_hooks';

export const clock = {
  getTimeUs: () => performance.now() * 1000,
  getWallTimeMs: () => Date.now(),
  startTicks(intervalMs, onTick) {
    const timer = setInterval(onTick, intervalMs);
    return () => clearInterval(timer);
  },
};
