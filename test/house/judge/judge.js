import { createDistribution } from './distribution.js';
import { createRoomJudge } from './roomJudge.js';
import { createRoomReport } from './roomReport.js';

const POLL_INTERVAL_US = 10_000;

/** Judges every sample that the machines' outputs play, on true time. It never reads a device's state. */
export function createJudge(scheduler) {
  const judgesByMachine = new Map();
  const pollListeners = new Set();

  scheduler.scheduleEvery(POLL_INTERVAL_US, () => {
    for (const roomJudge of judgesByMachine.values()) roomJudge.advanceTo(scheduler.getTimeUs());
    for (const listener of pollListeners) listener();
  });

  /** The time from capture to sound, or null unless the machine is playing the probe steadily. */
  const getDelayUs = (machine) => judgesByMachine.get(machine).getDelayUs();

  function startMeasurement(machines) {
    const spread = createDistribution(0.001);
    const entries = machines.map((machine) => ({ machine, report: createRoomReport() }));

    function recordSpread() {
      const delaysUs = machines.map(getDelayUs).filter((delayUs) => delayUs !== null);
      if (delaysUs.length > 1) spread.addValue(Math.max(...delaysUs) - Math.min(...delaysUs));
    }

    function stop() {
      pollListeners.delete(recordSpread);
      for (const { machine, report } of entries) judgesByMachine.get(machine).reports.delete(report);
      return {
        spreadUs: spread.getSummary(),
        rooms: Object.fromEntries(entries.map(({ machine, report }) => [machine.name, report.getSummary()])),
      };
    }

    pollListeners.add(recordSpread);
    for (const { machine, report } of entries) judgesByMachine.get(machine).reports.add(report);
    return { stop };
  }

  return {
    addMachine: (machine) => judgesByMachine.set(machine, createRoomJudge(machine.output)),
    getDelayUs,
    startMeasurement,
  };
}
