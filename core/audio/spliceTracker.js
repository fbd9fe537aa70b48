/** A full pipe of 64 KiB holds this much, depending on how the writes fill its pages. */
const FULL_PIPE_US = { min: 250_000, max: 342_000 };
/** A writer that was blocked on the full pipe follows up with far more than real time. */
const FOLLOW_UP = { windowUs: 30_000, minDurationUs: 80_000 };

/**
 * Finds the positions where piped audio may be spliced: a live writer drops what a full pipe cannot take, and playing
 * across that point would click. Positions count samples from the start of the input.
 */
export function createSpliceTracker() {
  const splices = [];

  function addBlock({ endPosition, durationUs, isPaced }, nowUs) {
    const last = splices[splices.length - 1];
    if (last && nowUs - last.timeUs < FOLLOW_UP.windowUs) {
      last.followUpUs += durationUs;
      if (last.followUpUs >= FOLLOW_UP.minDurationUs) splices.pop();
    }
    const wasFull = durationUs >= FULL_PIPE_US.min && durationUs <= FULL_PIPE_US.max;
    if (isPaced) splices.length = 0;
    else if (wasFull) splices.push({ position: endPosition, timeUs: nowUs, followUpUs: 0 });
  }

  /** Removes the first splice if it lies before `position`, and returns its position, or else null. */
  function takeSpliceBefore(position) {
    return splices.length > 0 && splices[0].position < position ? splices.shift().position : null;
  }

  return { addBlock, takeSpliceBefore };
}
