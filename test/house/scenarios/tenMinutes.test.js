import { test } from 'node:test';

import { assertAtMost, assertSteady, startMonitoredSession } from '../index.js';

test('three rooms with wandering clocks play for ten minutes within 50 us, with no glitch', async () => {
  const clock = { wanderPpm: 2 };
  const machine = { clock, output: { clock }, capture: { clock } };
  const { house } = await startMonitoredSession({ source: machine, speakers: [machine, machine] });
  const sound = await house.measure(600);
  assertSteady(sound);
  assertAtMost(sound.spreadUs.p95, 50, 'spreadUs.p95');
});
