import { fireEventAsync, screen } from '@testing-library/react-native';

import LICENSES from '../../assets/licenses.json';
import { SettingsScreen } from '../../src/screens/SettingsScreen';
import { createScriptedDevice, pressButton, pressControl, renderWithDevice } from '../support';

async function renderSettings(deviceOptions) {
  const device = createScriptedDevice(deviceOptions);
  await renderWithDevice(<SettingsScreen />, device);
  return device;
}

test.each([
  ['radio', 'Light', 'updateSettings', { theme: 'light' }],
  ['radio', 'Extra stable', 'updateSettings', { bufferMode: 'extraStable' }],
  ['switch', 'Start speaker mode on boot', 'updateSettings', { startOnBoot: true }],
  ['switch', 'Allow remote control', 'updatePreferences', { allowRemote: true }],
])('the %s "%s" saves its value', async (role, name, commandName, expectedChanges) => {
  const { commands } = await renderSettings();
  await pressControl(role, name);
  expect(commands[commandName]).toHaveBeenCalledWith(expectedChanges);
});

test('the device can be renamed', async () => {
  const { commands } = await renderSettings();
  await pressButton(/Device name/);
  await fireEventAsync.changeText(screen.getByDisplayValue('Pixel 8'), ' Attic ');
  await pressButton('Save');
  expect(commands.renameSelf).toHaveBeenCalledWith('Attic');
});

test('a language is chosen by its own name', async () => {
  const { commands } = await renderSettings();
  await pressButton(/Language/);
  await pressControl('radio', 'Deutsch');
  expect(commands.updateSettings).toHaveBeenCalledWith({ language: 'de' });
});

test('the volume limit is saved as a preference', async () => {
  const { commands } = await renderSettings();
  await fireEventAsync(screen.getByLabelText('Volume limit'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  expect(commands.updatePreferences).toHaveBeenCalledWith({ volumeLimit: 95 });
});

test('starting on boot asks for the notification permission', async () => {
  const { commands } = await renderSettings({ system: { notifications: 'denied' } });
  await pressControl('switch', 'Start speaker mode on boot');
  expect(commands.requestSystemPermission).toHaveBeenCalledWith('notifications');
});

test('the battery exemption is offered until it is granted', async () => {
  const device = await renderSettings({ system: { batteryExemption: 'denied' } });
  await pressButton(/Battery optimization/);
  expect(device.commands.requestSystemPermission).toHaveBeenCalledWith('batteryExemption');
  device.setState('system', { batteryExemption: 'granted' });
  expect(screen.queryByRole('button', { name: /Battery optimization/ })).toBeNull();
});

test('a computer has no rows for boot and battery', async () => {
  await renderSettings({ capabilities: { canStartOnBoot: false } });
  expect(screen.queryByText(/on boot|Battery/)).toBeNull();
});

test.each([
  ['android', 1],
  ['linux', 0],
])('Privacy on %s has %i rows about the location permission', async (platform, expectedRowCount) => {
  await renderSettings({ identity: { platform } });
  await pressButton(/Privacy/);
  expect(screen.queryAllByText('Your location is not read')).toHaveLength(expectedRowCount);
});

test('a device that cannot be the source has no source settings', async () => {
  await renderSettings({ capabilities: { canCapture: false } });
  expect(screen.queryByText(/Buffer mode|remote control/)).toBeNull();
});

test('a package in the licences opens its text', async () => {
  await renderSettings();
  await pressButton(/Licences/);
  await fireEventAsync.press(screen.getByText('@expo-google-fonts/inter'));
  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeOnTheScreen();
});

test('the licences can be paged to the last package', async () => {
  await renderSettings();
  await pressButton(/Licences/);
  while (screen.queryByText('Show more')) await fireEventAsync.press(screen.getByText('Show more'));
  expect(screen.getByText(LICENSES.packages.at(-1).name)).toBeOnTheScreen();
});
