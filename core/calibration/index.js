import { createError } from '../model/errors.js';
import { createMeasurement } from './measurement.js';
import { createMusicSuppressor } from './musicSuppressor.js';
import { createTuning } from './tuning.js';
import { createTuningResponder } from './tuningResponder.js';

/** The commands that use the microphone: "Measure output delay" and "Tune rooms". See docs/calibration.md. */
export function createCalibration(context) {
  const { ports, stores } = context;
  const musicSuppressor = createMusicSuppressor(context);
  const measurement = createMeasurement(context, musicSuppressor);
  const tuning = createTuning(context);
  const tuningResponder = createTuningResponder(context, musicSuppressor);

  function assertMicrophoneIsFree(competingStore) {
    if (!ports.microphone) throw createError('unsupported', 'This device has no microphone port.');
    if (competingStore.getState().state === 'running') {
      throw createError('wrongRole', 'A measurement and a tuning cannot run at the same time.');
    }
  }

  function endTuning() {
    tuning.reset();
    tuningResponder.endRun();
  }

  const unsubscribe = stores.session.subscribe((session, previousSession) => {
    if (session.role !== previousSession.role) endTuning();
  });

  const commands = {
    measureOutputDelay() {
      assertMicrophoneIsFree(stores.tuning);
      measurement.start();
    },
    tuneRooms() {
      assertMicrophoneIsFree(stores.measurement);
      tuning.start();
    },
    resetMeasurement: measurement.reset,
    resetTuning: tuning.reset,
    undoTuning: tuning.undo,
  };

  function close() {
    unsubscribe();
    measurement.reset();
    endTuning();
    musicSuppressor.close();
  }

  return { commands, close };
}
