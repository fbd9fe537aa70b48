import { screen } from '@testing-library/react-native';

import { buildPlotPaths, roundUpScale } from '../../src/components/extras/plotGeometry';
import { SyncDetailsSheet } from '../../src/components/extras/SyncDetailsSheet';
import { buildRoom, buildRoomStats, buildSourceState, createScriptedDevice, renderWithDevice } from '../support';

const buildEntry = (overrides) => ({ ageSeconds: 30, syncErrorUs: 200, bufferMs: 120, lossPercent: 0, ...overrides });

async function renderSheet({ roomStats, history = [buildEntry()], settings } = {}) {
  const device = createScriptedDevice({
    session: buildSourceState([buildRoom()]),
    stats: { byId: { kitchen: buildRoomStats(roomStats) } },
    settings,
  });
  device.commands.getSyncHistory.mockResolvedValue(history);
  await renderWithDevice(<SyncDetailsSheet roomId="kitchen" onClose={jest.fn()} />, device);
  return device;
}

test('each plot states its current value and its peak', async () => {
  await renderSheet({ history: [buildEntry({ syncErrorUs: 3400, bufferMs: 160, lossPercent: 1.5 })] });

  for (const name of ['Sync error: 0.2 ms, peak 3.4 ms', 'Buffer: 120 ms, peak 160 ms', 'Lost audio: 0%, peak 1.5%']) {
    expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  }
});

test('the plots follow the history while the sheet is open', async () => {
  const { commands } = await renderSheet();

  commands.getSyncHistory.mockResolvedValue([buildEntry({ bufferMs: 240 })]);

  expect(await screen.findByText('peak 240 ms')).toBeOnTheScreen();
});

test('a healthy room gets no advice', async () => {
  await renderSheet();

  expect(screen.queryByText(/, so /)).toBeNull();
});

test.each([
  [/isn’t answering/, { roomStats: { problem: 'noReports', health: 'unknown', syncErrorUs: null, lossPercent: null } }],
  [/VPN or firewall/, { roomStats: { problem: 'audioBlocked' } }],
  [/choose Extra stable/, { roomStats: { problem: 'weakNetwork' } }],
  [/nearer to the router\.$/, { roomStats: { problem: 'weakNetwork' }, settings: { bufferMode: 'extraStable' } }],
  [/isn’t keeping time/, { roomStats: { problem: 'outputDrift' } }],
  [/use a cable/, { roomStats: { problem: 'slowOutput' } }],
  [/still settling/, { roomStats: { health: 'amber' } }],
  [/a moment ago/, { history: [buildEntry({ lossPercent: 8 })] }],
])('the advice %s is given for %j', async (advice, scene) => {
  await renderSheet(scene);

  expect(screen.getByText(advice)).toBeOnTheScreen();
});

test('a plot has now at its right edge, and a gap where a value is unknown', () => {
  const points = [10, 5, null, 0, 10].map((value, index) => ({ ageSeconds: 120 - 30 * index, value }));

  const { linePath } = buildPlotPaths(points, { width: 100, height: 40, maxValue: 10 });

  expect(linePath).toBe('M0.0 0.0L25.0 20.0M75.0 40.0L100.0 0.0');
});

test("a plot's axis ends at a round number that holds the peak", () => {
  expect([5, 5.1, 130, 1000].map(roundUpScale)).toEqual([5, 10, 200, 1000]);
});
