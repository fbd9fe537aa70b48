import { createCapture } from '../ports/capture.js';
import { createCipherPort } from '../ports/cipher.js';
import { createMicrophone } from '../ports/microphone.js';
import { createNetworkInterface } from '../ports/networkInterface.js';
import { createOutput } from '../ports/output.js';
import { createStorage } from '../ports/storage.js';
import { createSystemServices } from '../ports/system.js';
import { createSystemClock } from '../ports/systemClock.js';
import { createThread } from './thread.js';

/** A phone or computer: hardware and storage that outlive the one process that runs on it at a time. */
export function createMachine({ scheduler, random, network, name, getHouseSound }, options) {
  const systemClock = createSystemClock({ scheduler, random: random.fork('clock') }, options.clock);
  const createContext = (label) => ({ scheduler, systemClock, random: random.fork(label) });
  const wifi = createNetworkInterface({ ...createContext('wifi'), network, name }, options);
  const output = createOutput(createContext('output'), options.output);
  const capture = createCapture(createContext('capture'), options.capture);
  const microphone = createMicrophone(
    { ...createContext('microphone'), resetOutput: output.controls.reset },
    { getSound: getHouseSound, ...options.microphone },
  );
  const system = options.system && createSystemServices(options.system);
  const storage = createStorage(options.storage);
  const secrets = createStorage(options.secrets);
  const cipherRandom = random.fork('cipher');
  const mediaCommands = [];
  let thread = null;

  async function sendCommand(command) {
    mediaCommands.push(command);
  }

  /** Kills the running process, if any, and returns the ports of a new one. */
  function createPorts() {
    thread?.kill();
    thread = createThread(scheduler);
    const clock = systemClock.createPort(thread);
    machine.ports = {
      info: { platform: 'android', appVersion: '1.0.0', modelName: name, systemLanguage: 'en-GB', ...options.info },
      clock,
      cipher: createCipherPort({ random: cipherRandom, thread }, options.cipher),
      ...wifi.createPorts(thread, clock),
      storage: storage.createPort(thread),
      secrets: secrets.createPort(thread),
      output: output.createPort(thread),
      capture: capture.createPort(thread),
      ...(options.microphone !== null && { microphone: microphone.createPort(thread) }),
      ...(options.hasMedia !== false && { media: { sendCommand } }),
      ...(system && { system: system.createPort(thread) }),
    };
    return machine.ports;
  }

  function setSuspended(isSuspended) {
    thread.setSuspended(isSuspended);
    wifi.setSuspended(isSuspended);
  }

  function sleep({ seconds, isClockRunning }) {
    setSuspended(true);
    output.controls.reset();
    scheduler.scheduleAfter(seconds * 1e6, () => {
      if (!isClockRunning) systemClock.excludeInterval(seconds * 1e6);
      setSuspended(false);
    });
  }

  const machine = {
    name,
    ports: null,
    createPorts,
    sleep,
    stall: (durationMs) => thread.stall(durationMs),
    kill: () => thread.kill(),
    isRunning: () => thread !== null && thread.isAlive() && !thread.isBlocked(),
    clock: { toLocalUs: systemClock.toLocalUs, toTrueUs: systemClock.toTrueUs },
    stepWallClock: systemClock.stepWallClock,
    getEndpoint: wifi.getEndpoint,
    wifi: wifi.controls,
    output: output.controls,
    capture: capture.controls,
    microphone: microphone.controls,
    storage: storage.controls,
    secrets: secrets.controls,
    mediaCommands,
  };
  return machine;
}
