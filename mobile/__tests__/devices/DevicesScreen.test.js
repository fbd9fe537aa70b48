import { fireEventAsync, screen } from '@testing-library/react-native';

import { DevicesScreen } from '../../src/screens/DevicesScreen';
import { buildPeer, createScriptedDevice, indexById, pressButton, renderWithDevice, SELF_ID } from '../support';

const KITCHEN = {
  id: 'kitchen',
  name: 'Kitchen',
  alias: null,
  platform: 'android',
  lastSeenAt: new Date(2026, 2, 14).getTime(),
};
const SOUNDBAR = {
  routeKey: 'AA:BB',
  kind: 'bluetooth',
  label: 'Soundbar',
  measuredLatencyMs: 180,
  measuredBy: null,
  manualOffsetMs: 35,
};
const SAVED = {
  devices: indexById([KITCHEN]),
  trustedHosts: { study: { hostId: 'study', hostName: 'Study', grantedAt: 0 } },
  routeProfiles: { [SOUNDBAR.routeKey]: SOUNDBAR },
  groups: indexById([{ id: 'group', name: 'Downstairs', speakers: [{ deviceId: 'kitchen' }] }]),
};

async function renderDevices(savedOverrides) {
  const device = createScriptedDevice({ saved: { ...SAVED, ...savedOverrides } });
  await renderWithDevice(<DevicesScreen />, device);
  return device;
}

function renderWithProfile(kind, measuredBy) {
  return renderDevices({ routeProfiles: { [kind]: { ...SOUNDBAR, routeKey: kind, kind, measuredBy } } });
}

const typeText = (label, text) => fireEventAsync.changeText(screen.getByLabelText(label), text);

test('the empty state leads to Home', async () => {
  const navigation = { navigate: jest.fn() };
  await renderWithDevice(<DevicesScreen navigation={navigation} />);
  await pressButton('Find devices');
  expect(navigation.navigate).toHaveBeenCalledWith('Home');
});

describe('a remembered device', () => {
  test('shows when it was last seen until it is on the network', async () => {
    const device = await renderDevices();
    expect(screen.getByText('Last seen Mar 14, 2026')).toBeOnTheScreen();
    device.setState('peers', { byId: indexById([buildPeer()]) });
    expect(screen.getByText('On this Wi-Fi')).toBeOnTheScreen();
  });

  test.each([
    ['  Back  kitchen ', 'Back kitchen'],
    ['', null],
    ['Kitchen', null],
  ])('renamed to "%s" gets the alias %s', async (text, expectedAlias) => {
    const { commands } = await renderDevices();
    await pressButton('Rename: Kitchen');
    await typeText('Name', text);
    await pressButton('Save');
    expect(commands.renameDevice).toHaveBeenCalledWith('kitchen', expectedAlias);
  });
});

test.each([
  ['Forget', 'Kitchen', 'forgetDevice', 'kitchen'],
  ['Revoke', 'Study', 'revokeHost', 'study'],
  ['Delete', 'Soundbar', 'deleteRouteProfile', 'AA:BB'],
  ['Delete', 'Downstairs', 'deleteGroup', 'group'],
])('"%s: %s" takes effect only after confirmation', async (action, name, commandName, key) => {
  const { commands } = await renderDevices();
  await pressButton(`${action}: ${name}`);
  expect(commands[commandName]).not.toHaveBeenCalled();
  await pressButton(action);
  expect(commands[commandName]).toHaveBeenCalledWith(key);
});

test('a group can be renamed', async () => {
  const { commands } = await renderDevices();
  await pressButton('Rename: Downstairs');
  await typeText('Name', 'Party');
  await pressButton('Save');
  expect(commands.renameGroup).toHaveBeenCalledWith('group', 'Party');
});

describe('editing an output', () => {
  async function saveField(label, text) {
    await pressButton('Edit: Soundbar');
    await typeText(label, text);
    await pressButton('Save');
  }

  test.each([
    ['Timing offset (ms)', ' −12,4 ms', { manualOffsetMs: -12 }],
    ['Output delay (ms)', '', { measuredLatencyMs: null }],
    ['Name', 'Patio ', { label: 'Patio' }],
  ])('saves only the edited field %s', async (label, text, expectedChanges) => {
    const { commands } = await renderDevices();
    await saveField(label, text);
    expect(commands.updateRouteProfile).toHaveBeenCalledWith('AA:BB', expectedChanges);
  });

  test('names the range of a delay that is too long', async () => {
    const { commands } = await renderDevices();
    await saveField('Output delay (ms)', '501');
    expect(screen.getByText('Enter a number from 0 to 500.')).toBeOnTheScreen();
    expect(commands.updateRouteProfile).not.toHaveBeenCalled();
  });

  test('keeps the typed text when saving fails', async () => {
    const { commands } = await renderDevices();
    commands.updateRouteProfile.mockRejectedValue({ code: 'invalidInput' });
    await saveField('Name', 'Patio');
    expect(await screen.findByText(/can’t be used/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('Patio')).toBeOnTheScreen();
  });
});

describe('the offer to measure again', () => {
  test('opens the measurement for a restored delay of the current output', async () => {
    await renderWithProfile('builtin', null);
    await pressButton('Measure again');
    expect(screen.getByRole('heading', { name: 'Measure output delay' })).toBeOnTheScreen();
  });

  test('asks to switch first for an output that is not in use', async () => {
    await renderWithProfile('wired', null);
    expect(screen.getByText(/Switch to this output/)).toBeOnTheScreen();
    expect(screen.queryByText('Measure again')).toBeNull();
  });

  test.each([
    ['a delay that this device measured', 'builtin', SELF_ID],
    ['a restored Bluetooth delay', 'bluetooth', null],
  ])('is absent for %s', async (description, kind, measuredBy) => {
    await renderWithProfile(kind, measuredBy);
    expect(screen.queryByText(/restored delay/)).toBeNull();
  });
});
