import { createDriftingClock } from '../simulation/driftingClock.js';
import { openOutputStream } from './outputStream.js';
import { createPortError } from './portError.js';
import { createSystemState } from './systemState.js';

export const BUILTIN_ROUTE = { key: 'builtin', kind: 'builtin', label: 'Speaker' };
export const BLUETOOTH_ROUTE = { key: '00:11:22:33:44:55', kind: 'bluetooth', label: 'Soundbar' };

const ROUTE_DEFAULTS = { route: BUILTIN_ROUTE, reportedLatencyMs: 0, hiddenLatencyMs: 0 };
const DEFAULTS = {
  ...ROUTE_DEFAULTS,
  sampleRate: 48_000,
  blockFrames: 480,
  bufferMs: 10,
  startupMs: 20,
  hasTimestamps: true,
  timestampNoiseUs: 20,
};

/** A machine's sound hardware, behind the `output` port. */
export function createOutput({ scheduler, random, systemClock }, initialOptions) {
  let options = { ...DEFAULTS, ...initialOptions };
  let converterClock = createDriftingClock(random, options.clock);
  const state = createSystemState({ route: options.route, devices: [], isInterrupted: false });
  let stream = null;
  let notifyReset = null;
  let isAvailable = true;

  const isOpen = () => stream !== null && !stream.isStopped();

  function createPort(thread) {
    async function open({ onReset }) {
      if (!isAvailable) throw createPortError('outputUnavailable');
      if (isOpen()) throw new Error('output.open() was called while a ring is open.');
      stream = openOutputStream({ scheduler, random, systemClock, converterClock }, options);
      notifyReset = () => thread.postAfter(0, onReset);
      return stream.ring;
    }
    thread.addExitListener(() => stream?.abort());
    return {
      ...state.createPort(thread),
      open: thread.guardCall(open),
      reclaim: async () => state.setState({ isInterrupted: false }),
    };
  }

  function reset() {
    if (!isOpen()) return;
    stream.abort();
    notifyReset();
  }

  const controls = {
    isOpen,
    reset,
    getRecording: () => stream?.recording ?? null,
    /** Delays all later frames, as a sound server's underrun does. The timestamps show the step. */
    insertDelay: (durationMs) => stream.insertDelay(durationMs),
    setInterrupted: (isInterrupted) => state.setState({ isInterrupted }),
    setHasTimestamps(hasTimestamps) {
      options.hasTimestamps = hasTimestamps;
    },
    setAvailable(shouldBeAvailable) {
      isAvailable = shouldBeAvailable;
      if (!isAvailable) reset();
    },
    changeRoute(changes) {
      options = { ...options, ...ROUTE_DEFAULTS, ...changes };
      converterClock = createDriftingClock(random, options.clock);
      state.setState({ route: options.route });
      reset();
    },
    readSound({ startUs, stepUs, frameCount }) {
      const samples = new Float32Array(frameCount);
      stream?.recording.mixInto(samples, startUs, stepUs);
      return samples;
    },
  };

  return { createPort, controls };
}
