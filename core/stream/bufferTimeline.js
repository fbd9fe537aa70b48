/** A room that is delayed renders up to a second in the past, where an older change still applies. */
const MAX_CHANGE_COUNT = 8;

/** A cosine ramp's steepest slope over its mean slope. */
export const RAMP_PEAK_RATIO = Math.PI / 2;

/**
 * The session's buffer as a function of source time, from the changes that the source announces. A change is
 * `{ startUs, fromMs, toMs, durationSeconds }`: a step when the duration is 0, and otherwise a cosine ramp.
 */
export function createBufferTimeline() {
  const changes = [];

  const getNewestChange = () => changes[changes.length - 1];

  function addChange(change) {
    if (changes.length > 0 && change.startUs <= getNewestChange().startUs) return;
    changes.push(change);
    if (changes.length > MAX_CHANGE_COUNT) changes.shift();
  }

  function findChangeIndex(timeUs) {
    let index = changes.length - 1;
    while (index >= 0 && changes[index].startUs > timeUs) index -= 1;
    return index;
  }

  const getProgress = (change, timeUs) => (timeUs - change.startUs) / (change.durationSeconds * 1e6);

  function getBufferUs(timeUs) {
    const index = findChangeIndex(timeUs);
    if (index < 0) return changes[0].fromMs * 1000;
    const { fromMs, toMs } = changes[index];
    const progress = getProgress(changes[index], timeUs);
    return 1000 * (progress < 1 ? fromMs + ((toMs - fromMs) * (1 - Math.cos(Math.PI * progress))) / 2 : toMs);
  }

  /** The buffer's change for each unit of time. */
  function getSlope(timeUs) {
    const index = findChangeIndex(timeUs);
    if (index < 0) return 0;
    const { fromMs, toMs, durationSeconds } = changes[index];
    const progress = getProgress(changes[index], timeUs);
    const meanSlope = (toMs - fromMs) / (durationSeconds * 1000);
    return progress < 1 ? meanSlope * RAMP_PEAK_RATIO * Math.sin(Math.PI * progress) : 0;
  }

  function getNextStepTimeUs(timeUs) {
    for (let index = findChangeIndex(timeUs) + 1; index < changes.length; index += 1) {
      if (changes[index].durationSeconds === 0) return changes[index].startUs;
    }
    return null;
  }

  return { addChange, getNewestChange, getBufferUs, getSlope, getNextStepTimeUs };
}
