import { fireEventAsync, screen } from '@testing-library/react-native';

import { MeasureDelaySheet } from '../../src/components/extras/MeasureDelaySheet';
import { createScriptedDevice, pressButton, renderWithDevice } from '../support';

async function renderSheet(states) {
  const device = createScriptedDevice(states);
  await renderWithDevice(<MeasureDelaySheet onClose={jest.fn()} />, device);
  return device;
}

async function enterDelay(text) {
  await pressButton('Enter it yourself');
  await fireEventAsync.changeText(screen.getByLabelText('Delay in milliseconds'), text);
  await pressButton('Save');
}

test('Measure starts a measurement', async () => {
  const { commands } = await renderSheet();

  await pressButton('Measure');

  expect(commands.measureOutputDelay).toHaveBeenCalledTimes(1);
});

test('a finished measurement shows the delay', async () => {
  await renderSheet({ measurement: { state: 'done', latencyMs: 182 } });

  expect(screen.getByTestId('measured-delay')).toHaveTextContent('182 ms');
});

test.each(['microphoneDenied', 'microphoneBlocked', 'nothingHeard'])(
  '%s leads to the system Settings',
  async (failure) => {
    const { commands } = await renderSheet({ measurement: { state: 'failed', failure } });

    await pressButton('Open Settings');

    expect(commands.openSystemSettings).toHaveBeenCalled();
  },
);

test('a device that cannot open the system Settings does not offer them', async () => {
  await renderSheet({
    capabilities: { canOpenSystemSettings: false },
    measurement: { state: 'failed', failure: 'nothingHeard' },
  });

  expect(screen.queryByRole('button', { name: 'Open Settings' })).toBeNull();
});

test('after a refusal, a typed delay is saved for the current route', async () => {
  const { commands } = await renderSheet({ measurement: { state: 'failed', failure: 'microphoneDenied' } });

  await enterDelay(' 179,6 ms');

  expect(commands.updateRouteProfile).toHaveBeenCalledWith('builtin', { measuredLatencyMs: 180 });
});

test('a typed delay that is out of range is refused beside the field', async () => {
  const { commands } = await renderSheet();

  await enterDelay('501');

  expect(screen.getByText('Enter a number from 0 to 500.')).toBeOnTheScreen();
  expect(commands.updateRouteProfile).not.toHaveBeenCalled();
});

test('a device with no microphone offers only manual entry', async () => {
  await renderSheet({ capabilities: { canRecord: false } });

  expect(screen.queryByRole('button', { name: 'Measure' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Enter it yourself' })).toBeOnTheScreen();
});

test('closing the sheet cancels a measurement', async () => {
  const { commands } = await renderSheet({ measurement: { state: 'running' } });

  await screen.unmountAsync();

  expect(commands.resetMeasurement).toHaveBeenCalled();
});
