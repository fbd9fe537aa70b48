import { createEventDetector } from './eventDetector.js';
import { createRecordingReader } from './recordingReader.js';

/** Follows one machine's output across the rings that it opens, and passes each verdict to the `reports`. */
export function createRoomJudge(output) {
  const detector = createEventDetector();
  const reports = new Set();
  let recording = null;
  let reader = null;
  let lastVerdict = null;
  let delayUs = null;

  function addWindow(window, sharpness) {
    lastVerdict = detector.addWindow(window, sharpness);
    for (const report of reports) report.addVerdict(lastVerdict);
  }

  function advanceTo(trueUs) {
    if (output.getRecording() !== recording) {
      reader?.readUntil(Infinity);
      recording = output.getRecording();
      reader = createRecordingReader(recording, addWindow);
    }
    reader?.readUntil(trueUs);

    // Rooms' windows are not aligned, so each delay is extrapolated to the same instant.
    delayUs = lastVerdict?.isPlaying
      ? lastVerdict.window.delayUs + lastVerdict.delaySlope * (trueUs - lastVerdict.window.timeUs)
      : null;
    for (const report of reports) report.addPoll(delayUs !== null);
  }

  return { reports, advanceTo, getDelayUs: () => delayUs };
}
