/** Rises over `attackSeconds`, decays exponentially and reaches exactly zero at `durationSeconds`. */
function getEnvelope(timeSeconds, attackSeconds, durationSeconds) {
  if (timeSeconds <= 0 || timeSeconds >= durationSeconds) return 0;
  const attack = Math.sin((Math.PI / 2) * Math.min(1, timeSeconds / attackSeconds)) ** 2;
  const progress = timeSeconds / durationSeconds;
  return attack * Math.exp(-4 * progress) * (1 - progress);
}

const getSine = (frequencyHz, timeSeconds) => Math.sin(2 * Math.PI * frequencyHz * timeSeconds);

/** One tick of Test sync. Its 1 ms attack makes a few milliseconds between rooms audible. */
export const TICK_CUE = {
  durationUs: 30_000,
  getSample: (timeSeconds) => 0.5 * getEnvelope(timeSeconds, 0.001, 0.03) * getSine(2000, timeSeconds),
};

const getChimeNote = (frequencyHz, timeSeconds) =>
  0.25 * getEnvelope(timeSeconds, 0.008, 0.55) * getSine(frequencyHz, timeSeconds);

/** Two rising notes, E5 and B5, by which a room identifies itself. */
export const CHIME_CUE = {
  durationUs: 700_000,
  getSample: (timeSeconds) => getChimeNote(659.26, timeSeconds) + getChimeNote(987.77, timeSeconds - 0.15),
};
