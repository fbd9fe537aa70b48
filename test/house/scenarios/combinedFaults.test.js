import { test } from 'node:test';

import {
  assertAtMost,
  assertNoClicks,
  assertNoDropouts,
  BLUETOOTH_ROUTE,
  IN_SYNC_US,
  startMonitoredSession,
  WIFI_PRESETS,
} from '../index.js';

const FAULTS = {
  stallThread: ({ room, random }) => room.stall(random.pickItem([15, 60, 95, 150, 400, 1200])),
  stallWifi: ({ room, random }) => room.wifi.stall(random.pickItem([60, 95, 150, 400, 1200])),
  resetOutput: ({ room }) => room.output.reset(),
  stepWallClock: ({ room, random }) => room.stepWallClock(random.getUniform(-3.6e6, 3.6e6)),
  changeRoute: ({ room, random }) =>
    room.output.changeRoute({
      route: BLUETOOTH_ROUTE,
      reportedLatencyMs: random.pickItem([40, 150, 300]),
      sampleRate: random.pickItem([44_100, 48_000]),
    }),
  changeBufferMode: ({ source, random }) =>
    source.commands.updateSettings({ bufferMode: random.pickItem(['adaptive', 'extraStable']) }),
  disconnectWifi({ house, room, random }) {
    room.wifi.setConnected(false);
    house.schedule(random.getUniform(0.05, 3), () => room.wifi.setConnected(true));
  },
  interruptOutput({ house, room, random }) {
    room.output.setInterrupted(true);
    house.schedule(random.getUniform(0.01, 1), () => room.output.setInterrupted(false));
  },
  pauseCapture({ house, source, random }) {
    source.capture.setDelivering(false);
    house.schedule(random.getUniform(0.05, 0.2), () => source.capture.setDelivering(true));
  },
};

/** Applies 60 random faults, many of which overlap, to a session of phones on busy Wi-Fi. */
async function runFaults(seed) {
  const phone = { cipher: { isAsync: true } };
  const session = await startMonitoredSession({ seed, wifi: WIFI_PRESETS.busy, source: phone, speakers: [phone] });
  const { house, source, rooms } = session;
  const random = house.createRandom('faults');
  const measurement = house.startMeasurement();
  for (let count = 0; count < 60; count += 1) {
    await random.pickItem(Object.values(FAULTS))({ house, source, random, room: random.pickItem(rooms) });
    await house.run(random.getUniform(0.2, 0.8));
  }
  // A slow output is the one fault that does not end by itself. In Extra stable it leaves busy Wi-Fi too little time.
  for (const room of rooms) room.output.changeRoute({ route: BLUETOOTH_ROUTE });
  await house.run(6);
  return { house, sound: measurement.stop() };
}

test('overlapping faults make no click', async () => {
  assertNoClicks((await runFaults(1)).sound);
});

test('all rooms play in sync again after overlapping faults', async () => {
  const { house } = await runFaults(2);
  const sound = await house.measure(5);
  for (const room of Object.values(sound.rooms)) assertNoDropouts(room);
  assertAtMost(sound.spreadUs.max, IN_SYNC_US, 'spreadUs.max');
});
