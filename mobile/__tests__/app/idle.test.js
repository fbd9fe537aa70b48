import { fireEventAsync, screen, within } from '@testing-library/react-native';

import { buildPeer, indexById, pressButton, pressControl } from '../support';
import { renderApp } from './renderApp';

jest.useFakeTimers();

const withPeer = (overrides) => ({ peers: { byId: indexById([buildPeer(overrides)]) } });
const getButton = (name) => screen.getByRole('button', { name });

test("the header has the device's name, role and network", async () => {
  await renderApp();

  expect(screen.getByRole('heading', { name: 'Pixel 8' })).toBeOnTheScreen();
  expect(screen.getByTestId('role-badge')).toHaveTextContent('Idle');
  expect(screen.getByText('Home network')).toBeOnTheScreen();
});

test('a tap asks for the Wi-Fi name where that needs a permission', async () => {
  const { commands } = await renderApp({ network: { name: null, canRequestName: true } });

  await pressButton('Show name');

  expect(commands.requestNetworkName).toHaveBeenCalled();
});

test('the empty state gives way to a device that appears', async () => {
  const device = await renderApp();
  expect(screen.getByText('No other devices found on this Wi-Fi')).toBeOnTheScreen();

  device.setState('peers', withPeer().peers);

  expect(screen.queryByText('No other devices found on this Wi-Fi')).toBeNull();
  expect(getButton('Use as speaker: Kitchen')).toBeEnabled();
});

test('without Wi-Fi a banner shows and the buttons are disabled', async () => {
  await renderApp({ ...withPeer(), network: { isConnected: false } });

  expect(screen.getByText('Connect to Wi-Fi')).toBeOnTheScreen();
  expect(getButton('Make this device the source')).toBeDisabled();
  expect(getButton('Use as speaker: Kitchen')).toBeDisabled();
});

test.each([
  ['available', 'Use as speaker: Kitchen', 'inviteSpeaker'],
  ['declined', 'Ask again: Kitchen', 'inviteSpeaker'],
  ['requested', 'Cancel: Kitchen', 'removeSpeaker'],
])('a device that is %s offers "%s"', async (state, buttonName, commandName) => {
  const { commands } = await renderApp(withPeer({ state }));

  await pressButton(buttonName);

  expect(commands[commandName]).toHaveBeenCalledWith('kitchen');
});

test.each([
  [{ state: 'lost' }, /Out of reach/],
  [{ updateNeeded: 'self' }, /Update Roomchoir on this device/],
  [{ updateNeeded: 'peer' }, /Update Roomchoir on Kitchen/],
])('a device with %j is explained and has no button', async (overrides, expectedText) => {
  await renderApp(withPeer(overrides));
  const row = within(screen.getByTestId('peer-kitchen'));

  expect(row.getByText(expectedText)).toBeOnTheScreen();
  expect(row.queryByRole('button')).toBeNull();
});

describe('one tap', () => {
  const saved = {
    devices: indexById([{ id: 'kitchen', name: 'Galaxy S7', alias: 'Kitchen' }]),
    lastSpeakerIds: ['kitchen', 'forgotten'],
    groups: indexById([{ id: 'dinner', name: 'Dinner', speakers: [{ deviceId: 'kitchen' }] }]),
  };

  test('starts the last speakers that are still remembered', async () => {
    const { commands } = await renderApp({ saved });

    await pressButton('Play again: Kitchen');

    expect(commands.startSharing).toHaveBeenCalledWith({ speakerIds: ['kitchen'] });
  });

  test('starts a group', async () => {
    const { commands } = await renderApp({ saved });

    await pressButton('Play group: Dinner');

    expect(commands.startGroup).toHaveBeenCalledWith('dinner');
  });
});

test.each([
  [{ captureUnsupportedReason: 'osTooOld' }, /takes Android 10/],
  [{ captureUnsupportedReason: 'speakerOnly', isReadyOnlyWhileOpen: true }, /only while Roomchoir is open/],
])('a device with %j says so and cannot start sharing', async (capabilities, expectedText) => {
  await renderApp({ ...withPeer(), capabilities: { canCapture: false, ...capabilities } });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /the source|Use as speaker/ })).toBeNull();
});

test.each([
  ['local network access', { system: { localNetwork: 'denied' } }],
  ['notifications', { system: { notifications: 'blocked' }, preferences: { keepReady: true } }],
])('a refusal of %s leads to Settings', async (_, states) => {
  const { commands } = await renderApp(states);

  await pressButton('Open Settings');

  expect(commands.openSystemSettings).toHaveBeenCalled();
});

test('a computer can choose its output device', async () => {
  const output = { devices: [{ id: 'hdmi', label: 'HDMI', kind: 'wired' }] };
  const { commands } = await renderApp({ capabilities: { canSelectOutput: true }, output });

  await pressButton('Output');
  await pressControl('radio', 'HDMI');

  expect(commands.updatePreferences).toHaveBeenCalledWith({ outputDeviceId: 'hdmi' });
});

describe('adding by address', () => {
  async function submitAddress(text) {
    await pressButton('Add by address');
    await fireEventAsync.changeText(screen.getByLabelText('Address of the other device'), text);
    await pressButton('Add device');
  }

  test('explains a malformed address and sends nothing', async () => {
    const { commands } = await renderApp();

    await submitAddress('192.168.1');

    expect(screen.getByText('Enter an address like 192.168.1.20.')).toBeOnTheScreen();
    expect(commands.addDeviceByAddress).not.toHaveBeenCalled();
  });

  test('keeps the address when no device answers', async () => {
    const { commands } = await renderApp();
    commands.addDeviceByAddress.mockRejectedValue(Object.assign(new Error('Timed out.'), { code: 'unreachable' }));

    await submitAddress('192.168.1.20');

    expect(screen.getByText(/^No answer/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('192.168.1.20')).toBeOnTheScreen();
  });
});

describe('keeping the phone ready', () => {
  async function switchOn(states) {
    const device = await renderApp({ system: { notifications: 'unknown', batteryExemption: 'denied' }, ...states });
    await pressControl('switch', 'Keep this phone ready as a speaker');
    return device;
  }

  test('takes effect before the walk-through ends', async () => {
    const { commands } = await switchOn();

    expect(commands.updatePreferences).toHaveBeenCalledWith({ keepReady: true });
  });

  test('walks through the name, both permissions and start on boot', async () => {
    const device = await switchOn();

    await pressButton('Bedroom');
    await pressButton('Next');
    await pressButton('Allow notifications');
    device.setState('system', { notifications: 'granted' });
    await pressButton('Next');
    await pressButton('Allow background use');
    await pressButton('Not now');
    await pressControl('switch', 'Start speaker mode on boot');

    expect(device.commands.renameSelf).toHaveBeenCalledWith('Bedroom');
    expect(device.commands.requestSystemPermission.mock.calls).toEqual([['notifications'], ['batteryExemption']]);
    expect(device.commands.updateSettings).toHaveBeenCalledWith({ startOnBoot: true });
  });

  test('leaves out the steps that the phone does not have', async () => {
    await switchOn({ system: {}, capabilities: { canStartOnBoot: false } });

    expect(screen.getByLabelText('Step 1 of 1')).toBeOnTheScreen();
  });
});
