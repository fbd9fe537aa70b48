import { createClickFilter } from './clickFilter.js';
import { createWindowAnalyzer, WINDOW_US } from './windowAnalyzer.js';

/** Enough silent windows after a recording's end for its last event to close. */
const TAIL_US = 5 * WINDOW_US;

/** Cuts a recording into consecutive windows, and calls `onWindow(window, sharpness)` for each that has sounded. */
export function createRecordingReader(recording, onWindow) {
  const { frameCount, analyzeWindow } = createWindowAnalyzer(recording.sampleRate);
  const { measureSharpness } = createClickFilter(recording.sampleRate, frameCount);
  const pcm = new Float32Array(2 * frameCount);
  let frame = 0;

  function readUntil(trueUs) {
    const endFrame = recording.getFrame(Math.min(trueUs, recording.getEndUs() + TAIL_US));
    for (; frame + frameCount <= endFrame; frame += frameCount) {
      recording.read(frame, pcm);
      // The cut of a kill, a sleep or a route change is the system's click, not the app's.
      const sharpness = frame + frameCount > recording.getSystemStopFrame() ? 0 : measureSharpness(pcm);
      onWindow(analyzeWindow(pcm, recording.getTrueTimeUs(frame + (frameCount - 1) / 2)), sharpness);
    }
  }

  return { readUntil };
}
