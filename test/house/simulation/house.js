import { createJudge } from '../judge/judge.js';
import { createMachine } from './machine.js';
import { createNetwork } from './network.js';
import { WIFI_PRESETS } from './networkPath.js';
import { createRandom } from './random.js';
import { startRoom } from './room.js';
import { createScheduler } from './scheduler.js';

const FIRST_HOST_NUMBER = 10;

/** Machines on one network and one virtual timeline. `HOUSE_SEED` in the environment varies every seed. */
export function createHouse({ seed = 1, wifi } = {}) {
  const random = createRandom(seed, process.env.HOUSE_SEED ?? '');
  const scheduler = createScheduler();
  const conditions = { ...WIFI_PRESETS.quiet, ...wifi };
  const network = createNetwork({ scheduler, random: random.fork('network'), conditions });
  const judge = createJudge(scheduler);
  const machines = [];

  function getHouseSound(span) {
    const samples = new Float32Array(span.frameCount);
    for (const machine of machines) machine.output.getRecording()?.mixInto(samples, span.startUs, span.stepUs);
    return samples;
  }

  function addMachine(name, options) {
    if (machines.some((machine) => machine.name === name)) {
      throw new Error(`Machine name "${name}" is in use. Set info.modelName to give two devices one name.`);
    }
    const machine = createMachine(
      { scheduler, random: random.fork(name), network, name, getHouseSound },
      { addresses: [`192.168.1.${FIRST_HOST_NUMBER + machines.length}`], ...options },
    );
    machines.push(machine);
    judge.addMachine(machine);
    return machine;
  }

  const run = (seconds, isDone) => scheduler.runUntil(scheduler.getTimeUs() + seconds * 1e6, isDone);

  /** Resolves to the seconds that passed until `condition()` held. */
  async function waitUntil(condition, { timeoutSeconds = 10 } = {}) {
    const startUs = scheduler.getTimeUs();
    if (!(await run(timeoutSeconds, condition))) throw new Error(`Timed out after ${timeoutSeconds} s: ${condition}`);
    return (scheduler.getTimeUs() - startUs) / 1e6;
  }

  async function waitFor(promise, { timeoutSeconds = 60 } = {}) {
    let isPromiseSettled = false;
    Promise.allSettled([promise]).then(() => {
      isPromiseSettled = true;
    });
    await waitUntil(() => isPromiseSettled, { timeoutSeconds });
    return promise;
  }

  const startMeasurement = (rooms = machines) => judge.startMeasurement([...rooms]);

  async function measure(seconds, rooms) {
    const measurement = startMeasurement(rooms);
    await run(seconds);
    return measurement.stop();
  }

  const createTask = (callback) => () => {
    scheduler.requestMicrotaskDrain();
    callback();
  };

  return {
    machines,
    network: network.controls,
    addMachine,
    addRoom: (name, options) => startRoom(addMachine(name, options)),
    getTrueTimeUs: scheduler.getTimeUs,
    createRandom: (label) => random.fork(`test/${label}`),
    schedule: (seconds, callback) => scheduler.scheduleAfter(seconds * 1e6, createTask(callback)),
    repeat: (seconds, callback) => scheduler.scheduleEvery(seconds * 1e6, createTask(callback)),
    run: (seconds) => run(seconds),
    waitUntil,
    waitFor,
    startMeasurement,
    measure,
    getDelayUs: judge.getDelayUs,
    isPlaying: (machine) => judge.getDelayUs(machine) !== null,
  };
}
