import { screen } from '@testing-library/react-native';

import { ScaledView } from '../../src/components/art/ScaledView';
import { buildSpeakerState, pressButton, SELF_ID } from '../support';
import { renderApp } from './renderApp';

jest.useFakeTimers();

const BLUETOOTH_ROUTE = { key: '00:11:22:33:44:55', kind: 'bluetooth', label: 'Flip 6' };

const renderSpeaker = (speaker, states) => renderApp({ session: buildSpeakerState(speaker), ...states });

test.each([
  ['connecting', 'Connecting…'],
  ['buffering', 'Buffering…'],
  ['playing', 'Playing'],
  ['hostSilent', 'Waiting for music'],
  ['captureBlocked', 'Sound is blocked'],
  ['audioBlocked', 'No sound arrives'],
  ['paused', 'Paused'],
  ['reconnecting', 'Reconnecting…'],
])('the state %s reads "%s"', async (state, expectedText) => {
  await renderSpeaker({ state });

  expect(screen.getByTestId('speaker-state')).toHaveTextContent(expectedText);
});

test('the host and a Bluetooth output are named', async () => {
  await renderSpeaker({}, { output: { route: BLUETOOTH_ROUTE } });

  expect(screen.getByText('from Study')).toBeOnTheScreen();
  expect(screen.getByText('Flip 6')).toBeOnTheScreen();
});

test('the level meter grows when sound starts', async () => {
  const device = await renderSpeaker();
  const getScale = () => screen.UNSAFE_getAllByType(ScaledView)[0].props.scale;
  const silentScale = getScale();

  device.setState('stats', { level: 0.4 });

  expect(getScale()).toBeGreaterThan(silentScale);
});

test('a speaker can unmute itself', async () => {
  const { commands } = await renderSpeaker({ muted: true });

  await pressButton('Unmute: Pixel 8');

  expect(commands.updateRoom).toHaveBeenCalledWith(SELF_ID, { muted: false });
});

test('Stop ends playback and leaves readiness alone', async () => {
  const { commands } = await renderSpeaker({}, { preferences: { keepReady: true } });

  await pressButton('Stop');

  expect(commands.stopPlaying).toHaveBeenCalled();
  expect(commands.updatePreferences).not.toHaveBeenCalled();
});

test.each([
  ['routeDropped', 'Flip 6 disconnected', 'Play on the built-in speaker'],
  ['interrupted', 'Paused for a call or another app', 'Resume now'],
])('a pause for %s is explained, with an offer to resume', async (pauseReason, expectedTitle, buttonName) => {
  const { commands } = await renderSpeaker(
    { state: 'paused' },
    { output: { pauseReason, droppedRoute: BLUETOOTH_ROUTE } },
  );

  await pressButton(buttonName);

  expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  expect(commands.resumeOutput).toHaveBeenCalled();
});

test('the remote is absent unless the host allows it', async () => {
  await renderSpeaker({ canUseRemote: false });

  expect(screen.queryByRole('button', { name: 'Pause' })).toBeNull();
});

test('each remote button sends its command', async () => {
  const { commands } = await renderSpeaker({ canUseRemote: true });

  for (const name of ['Previous', 'Play', 'Pause', 'Next']) await pressButton(name);

  expect(commands.sendRemoteCommand.mock.calls).toEqual([['previous'], ['play'], ['pause'], ['next']]);
});
