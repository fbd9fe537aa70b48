/** The share of late or lost audio at which the adaptive buffer grows, and at which listeners notice gaps. */
const NOTICEABLE_LOSS_PERCENT = 2;

/** The key of the one piece of advice that fits a room best, or null when nothing is wrong. */
export function chooseSyncAdvice({ roomStats, history, bufferMode }) {
  if (!roomStats) return null;
  if (roomStats.problem === 'weakNetwork' && bufferMode === 'extraStable') return 'weakNetworkExtraStable';
  if (roomStats.problem) return roomStats.problem;
  if (roomStats.health === 'amber' || roomStats.health === 'red') return 'settling';
  return history.some((entry) => entry.lossPercent > NOTICEABLE_LOSS_PERCENT) ? 'recentLoss' : null;
}
