/** Keeps the music out of this device's output while anyone holds it, also across a reset of the output. */
export function createMusicSuppressor({ output }) {
  const holds = new Set();
  const applyHolds = () => output.getPlayer()?.setMusicSuppressed(holds.size > 0);

  /** Returns the function that releases this hold; calling it again does nothing. */
  function suppressMusic() {
    const hold = {};
    holds.add(hold);
    applyHolds();
    return () => {
      holds.delete(hold);
      applyHolds();
    };
  }

  return { suppressMusic, close: output.subscribe(applyHolds) };
}
