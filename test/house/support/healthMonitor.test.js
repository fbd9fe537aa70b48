import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startMonitoredSession } from '../index.js';

test('a green dot on a room that is 30 ms late fails the run', async () => {
  const speakers = [{ output: { hiddenLatencyMs: 30 } }];
  await assert.rejects(startMonitoredSession({ speakers }), /a green dot at a true error of (29|30)\d{3} us/);
});

test('a green dot on a room that should sound and does not fails the run', async () => {
  const { house, speakers } = await startMonitoredSession({ speakers: [{}], settleSeconds: 1 });
  speakers[0].output.getRecording().stopAt(house.getTrueTimeUs(), { isSystemStop: true });
  await assert.rejects(house.run(3), /a green dot over silence/);
});
