import { screen } from '@testing-library/react-native';

import { DevicesScreen } from '../../src/screens/DevicesScreen';
import { createScriptedDevice, renderWithDevice } from '../support';

test('Devices shows how much earlier tuning makes an output play', async () => {
  const builtin = {
    routeKey: 'builtin',
    kind: 'builtin',
    label: 'Speaker',
    measuredLatencyMs: null,
    manualOffsetMs: 0,
    tunedDelayUs: -191_660,
  };

  await renderWithDevice(<DevicesScreen />, createScriptedDevice({ saved: { routeProfiles: { builtin } } }));

  expect(screen.getByText(/Tuned \+192 ms/)).toBeOnTheScreen();
});
