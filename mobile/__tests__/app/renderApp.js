import { renderAsync } from '@testing-library/react-native';

import App from '../../App';
import { createScriptedDevice } from '../support';

/** Renders the whole app on a scripted device with these store states, and returns the device. */
export async function renderApp(states) {
  const device = createScriptedDevice(states);
  await renderAsync(<App device={device} account={null} />);
  return device;
}
