import { createDriftingClock } from '../simulation/driftingClock.js';

const WALL_EPOCH_MS = Date.UTC(2026, 0, 1);
/** Wall clocks in one home commonly disagree by a few seconds. */
const WALL_ERROR_LIMIT_MS = 3000;
const MAX_UPTIME_US = 30 * 86_400e6;
/** The mean lateness of a timer callback on an idle event loop. */
const TICK_JITTER_US = 300;

/** A machine's monotonic and wall clocks, behind the `clock` port. */
export function createSystemClock({ scheduler, random }, options) {
  const clock = createDriftingClock(random, { offsetUs: random.getUniform(0, MAX_UPTIME_US), ...options });
  let wallOffsetMs = WALL_EPOCH_MS + random.getUniform(-WALL_ERROR_LIMIT_MS, WALL_ERROR_LIMIT_MS);
  let uncountedUs = 0;

  const toLocalUs = (trueUs) => clock.toLocalUs(trueUs - uncountedUs);

  function createPort(thread) {
    function startTicks(intervalMs, onTick) {
      const intervalUs = intervalMs * 1000;
      let dueUs = scheduler.getTimeUs();
      let isStopped = false;
      const postTick = () => thread.post(runTick);

      // As with setInterval, the ticks that a blocked thread missed collapse into one.
      function scheduleTick() {
        dueUs += intervalUs;
        if (dueUs <= scheduler.getTimeUs()) dueUs = scheduler.getTimeUs() + intervalUs;
        scheduler.scheduleAt(dueUs + random.getExponential(TICK_JITTER_US), postTick);
      }
      function runTick() {
        if (isStopped) return;
        scheduleTick();
        onTick();
      }

      scheduleTick();
      return () => {
        isStopped = true;
      };
    }

    return {
      getTimeUs: () => toLocalUs(scheduler.getTimeUs()),
      getWallTimeMs: () => Math.floor(wallOffsetMs + scheduler.getTimeUs() / 1000),
      startTicks,
    };
  }

  return {
    createPort,
    toLocalUs,
    toTrueUs: (localUs) => clock.toTrueUs(localUs) + uncountedUs,
    /** Makes the monotonic clock skip an interval that has just ended, as it does over a suspend. */
    excludeInterval(durationUs) {
      uncountedUs += durationUs;
    },
    stepWallClock(stepMs) {
      wallOffsetMs += stepMs;
    },
  };
}
