/** Fixed by the Web Audio specification. */
export const RENDER_QUANTUM_FRAMES = 128;

/**
 * Returns a function to call once in each `process`, which gives that quantum's first frame. Chromium leaves
 * `currentFrame` stale while the main thread changes the graph, which would repeat a quantum with a click.
 */
export function createFrameCounter() {
  let frame = -Infinity;
  return function advanceFrame() {
    frame = Math.max(frame + RENDER_QUANTUM_FRAMES, currentFrame);
    return frame;
  };
}
