import { fireEvent, screen, within } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import {
  buildPeer,
  buildRoom,
  buildRoomStats,
  buildSourceState,
  indexById,
  pressButton,
  pressControl,
  SELF_ID,
} from '../support';
import { renderApp } from './renderApp';

jest.useFakeTimers();

const renderSource = ({ room, peer, roomStats, source, stats, ...states } = {}) =>
  renderApp({
    session: buildSourceState([buildRoom(room)], source),
    peers: { byId: indexById([buildPeer({ state: 'playing', ...peer }), buildPeer({ id: 'hall', name: 'Hall' })]) },
    stats: { byId: { kitchen: buildRoomStats(roomStats) }, ...stats },
    ...states,
  });

const getKitchenCard = () => within(screen.getByTestId('room-kitchen'));

test("a speaker's card has its health, sync error, latency and buffer", async () => {
  await renderSource({ roomStats: { syncErrorUs: 140, latencyMs: 42, bufferMs: 400 } });
  const card = getKitchenCard();

  expect(card.getByRole('button', { name: 'Sync details: Kitchen, In sync' })).toHaveTextContent('0.2 ms');
  expect(card.getByText('Latency 42 ms')).toBeOnTheScreen();
  expect(card.getByText('Buffer 400 ms')).toBeOnTheScreen();
});

test('a room without stats is not shown as in sync', async () => {
  await renderSource({ stats: { byId: {} } });

  expect(getKitchenCard().getByTestId('health-unknown')).toBeOnTheScreen();
});

test.each([
  [{ roomStats: { problem: 'noReports' } }, /Not answering/],
  [{ roomStats: { problem: 'audioBlocked' } }, /no sound gets through/],
  [{ roomStats: { problem: 'weakNetwork' } }, /Weak Wi-Fi/],
  [{ roomStats: { problem: 'outputDrift' } }, /too fast or slow/],
  [{ roomStats: { health: 'red' } }, /Out of sync/],
  [{ stats: { slowRoomId: 'kitchen' } }, /This output is slow/],
  [{ room: { pauseReason: 'interrupted' } }, /Paused for a call/],
  [{ room: { pauseReason: 'routeDropped' } }, /was disconnected/],
  [{ room: { pauseReason: 'outputUnavailable' } }, /output won’t open/],
  [{ peer: { state: 'lost' }, roomStats: { problem: 'noReports' } }, /Connection lost/],
])('the card explains %j', async (states, expectedText) => {
  await renderSource(states);

  expect(getKitchenCard().getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  [{ source: { state: 'captureBlocked' } }, 'This app blocks sound capture'],
  [{ source: { state: 'captureBlocked' }, identity: { platform: 'mac' } }, 'macOS blocks sound capture'],
  [{ source: { isWaitingForNetwork: true }, network: { isConnected: false } }, 'Waiting for Wi-Fi'],
  [{ source: { state: 'starting', rooms: {}, speakerIds: [] } }, 'Starting…'],
  [{ system: { notifications: 'denied' } }, 'Notifications are off'],
])('with %j the screen says "%s"', async (states, expectedText) => {
  await renderSource(states);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['Test sync', 'testSync'],
  ['Stop sharing', 'stopSharing'],
])('"%s" runs its command with haptic feedback', async (buttonName, commandName) => {
  const { commands } = await renderSource();
  impactAsync.mockClear();

  await pressButton(buttonName);

  expect(commands[commandName]).toHaveBeenCalled();
  expect(impactAsync).toHaveBeenCalledTimes(1);
});

test.each([
  ['Master volume', 'setMasterVolume', [90]],
  ['Volume: Kitchen', 'updateRoom', ['kitchen', { volume: 90 }]],
])('the slider "%s" calls %s', async (label, commandName, expectedArguments) => {
  const { commands } = await renderSource();

  fireEvent(screen.getByLabelText(label), 'keyDown', { key: 'PageDown', preventDefault: jest.fn() });

  expect(commands[commandName]).toHaveBeenCalledWith(...expectedArguments);
});

test("a card's controls change only their own field", async () => {
  const { commands } = await renderSource();

  await pressButton('Mute: Kitchen');
  await pressButton('Adjust: Kitchen');
  await pressControl('radio', 'Left');
  await pressButton('1 ms earlier');

  expect(commands.updateRoom.mock.calls).toEqual([
    ['kitchen', { muted: true }],
    ['kitchen', { channel: 'left' }],
    ['kitchen', { manualOffsetMs: 1 }],
  ]);
});

test.each([
  ['Identify', 'identifyRoom'],
  ['Remove', 'removeSpeaker'],
])('"%s" acts on that room', async (buttonName, commandName) => {
  const { commands } = await renderSource();

  await pressButton('Adjust: Kitchen');
  await pressButton(buttonName);

  expect(commands[commandName]).toHaveBeenCalledWith('kitchen');
});

test('only devices outside the session can be added', async () => {
  await renderSource();

  expect(screen.getByTestId('peer-hall')).toBeOnTheScreen();
  expect(screen.queryByTestId('peer-kitchen')).toBeNull();
});

test('a silent source has no card of its own', async () => {
  await renderSource({ source: { sourcePlaysAlong: false } });

  expect(screen.queryByTestId(`room-${SELF_ID}`)).toBeNull();
});

test.each([
  ['More', 'Tune rooms'],
  ['More', 'Groups'],
  ['More', 'Stereo pair'],
  ['More', 'Sleep timer'],
  ['More', 'Measure output delay'],
  ['Adjust: Kitchen', 'Tone'],
  ['Adjust: Kitchen', 'Sleep timer'],
  ['Adjust: Kitchen', 'Sync details: Kitchen, In sync'],
])('the sheet behind "%s", "%s" closes when the session ends', async (firstButtonName, secondButtonName) => {
  const device = await renderSource();
  await pressButton(firstButtonName);
  await pressButton(secondButtonName);
  expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();

  device.setState('session', { role: 'idle', source: null });

  expect(screen.getByTestId('role-badge')).toHaveTextContent('Idle');
});
