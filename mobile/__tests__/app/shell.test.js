import { readFileSync } from 'node:fs';
import path from 'node:path';

import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';

import { StartupErrorScreen } from '../../App';
import { RESOURCES } from '../../src/i18n';
import { buildSpeakerState, pressButton, pressControl } from '../support';
import { renderApp } from './renderApp';

jest.useFakeTimers();

describe('the first run', () => {
  const FIRST_RUN = { preferences: { hasSeenIntro: false } };

  test('can be skipped', async () => {
    const { commands } = await renderApp(FIRST_RUN);

    await pressButton('Skip');

    expect(commands.updatePreferences).toHaveBeenCalledWith({ hasSeenIntro: true });
  });

  test('ends on its third page', async () => {
    const { commands } = await renderApp(FIRST_RUN);

    fireEvent.scroll(screen.getByTestId('intro-pager'), { nativeEvent: { contentOffset: { x: 2 * 390 } } });
    await pressButton('Get started');

    expect(commands.updatePreferences).toHaveBeenCalledWith({ hasSeenIntro: true });
  });

  test('does not hide Stop from a device that is already playing', async () => {
    await renderApp({ ...FIRST_RUN, session: buildSpeakerState() });

    expect(screen.getByRole('button', { name: 'Stop' })).toBeOnTheScreen();
  });
});

describe('prompts', () => {
  const buildPrompt = () => ({
    hostName: 'Study',
    sourceName: 'Study',
    peerName: 'Study',
    expiresAt: Date.now() + 30_000,
  });

  test.each([
    ['consent', 'Allow', 'answerConsent', 'allow'],
    ['consent', 'Always allow', 'answerConsent', 'always'],
    ['consent', 'Decline', 'answerConsent', 'decline'],
    ['takeover', 'Take over', 'answerTakeover', true],
    ['takeover', 'Cancel', 'answerTakeover', false],
    ['yieldRequest', 'Keep sharing', 'answerYieldRequest', false],
    ['yieldRequest', 'Hand over', 'answerYieldRequest', true],
  ])('in the %s dialog, "%s" calls %s(%j)', async (promptName, buttonName, commandName, expectedAnswer) => {
    const { commands } = await renderApp({ prompts: { [promptName]: buildPrompt() } });

    await pressButton(buttonName);

    expect(commands[commandName]).toHaveBeenCalledWith(expectedAnswer);
  });

  test('consent counts down', async () => {
    await renderApp({ prompts: { consent: buildPrompt() } });

    act(() => jest.advanceTimersByTime(12_000));

    expect(screen.getByRole('progressbar', { name: 'Declines by itself in 18 s' })).toBeOnTheScreen();
  });

  test('consent appears over another tab', async () => {
    const device = await renderApp();
    await pressControl('tab', 'Settings');

    device.setState('prompts', { consent: buildPrompt() });

    expect(screen.getByText('Study wants to play here')).toBeOnTheScreen();
  });

  test('consent appears over an open sheet, which keeps its typed text', async () => {
    const device = await renderApp();
    await pressButton('Add by address');
    await act(async () => fireEvent.changeText(screen.getByLabelText('Address of the other device'), '192.168'));

    device.setState('prompts', { consent: buildPrompt() });
    expect(screen.getByText('Study wants to play here')).toBeOnTheScreen();
    device.setState('prompts', { consent: null });

    expect(screen.getByDisplayValue('192.168')).toBeOnTheScreen();
  });
});

describe('notices', () => {
  test.each([
    ['Notice codes', RESOURCES.en.app.notices],
    ['Error codes', RESOURCES.en.common.errors],
  ])("each of the device's documented %s has a text", (paragraphStart, texts) => {
    const paragraphs = readFileSync(path.join(__dirname, '../../../docs/device-api.md'), 'utf8').split('\n\n');
    const codeList = paragraphs.find((paragraph) => paragraph.startsWith(paragraphStart)).split(':')[1];

    expect(Object.keys(texts)).toEqual(expect.arrayContaining(codeList.match(/(?<=\s`)\w+/g)));
  });

  test('a notice is shown as a toast with its parameters', async () => {
    const device = await renderApp();

    device.setState('notices', { latest: { id: 1, code: 'speakerDeclined', params: { name: 'Kitchen' } } });

    expect(screen.getByTestId('toast')).toHaveTextContent('Kitchen declined.');
  });

  test('a blocked capture permission leads to Settings', async () => {
    const device = await renderApp();
    device.setState('notices', { latest: { id: 1, code: 'capturePermissionBlocked', params: {} } });

    await pressButton('Open Settings');

    expect(device.commands.openSystemSettings).toHaveBeenCalled();
  });

  test('a notice from before the app was opened is not shown', async () => {
    await renderApp({ notices: { latest: { id: 1, code: 'hostStopped', params: { name: 'Study' } } } });

    expect(screen.queryByTestId('toast')).toBeNull();
  });

  test('damage found while the device started is shown', async () => {
    await renderApp({ notices: { latest: { id: 1, code: 'storageDamaged', params: {} } } });

    expect(screen.getByTestId('toast')).toHaveTextContent(/couldn’t be read/);
  });
});

describe('the now-playing bar', () => {
  test('stops the session from another tab', async () => {
    const { commands } = await renderApp({ session: buildSpeakerState() });
    await pressControl('tab', 'Devices');

    expect(screen.getByTestId('now-playing')).toHaveTextContent(/Playing.*from Study/);
    await pressButton('Stop');

    expect(commands.stopPlaying).toHaveBeenCalled();
  });

  test('is absent while idle', async () => {
    await renderApp();
    await pressControl('tab', 'Devices');

    expect(screen.queryByTestId('now-playing')).toBeNull();
  });
});

test('the screens follow a change of language', async () => {
  const device = await renderApp();

  device.setState('settings', { language: 'nl' });

  expect(screen.getByRole('button', { name: 'Maak dit apparaat de bron' })).toBeOnTheScreen();
});

test('after a render error, Try again brings the app back', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const device = await renderApp({ peers: { byId: null } });
  consoleError.mockRestore();
  expect(screen.getByText('This screen stopped working')).toBeOnTheScreen();

  device.setState('peers', { byId: {} });
  await pressButton('Try again');

  expect(screen.getByTestId('role-badge')).toBeOnTheScreen();
});

test('the startup error screen names the cause and retries, with no device', async () => {
  const onRetry = jest.fn();
  await renderAsync(<StartupErrorScreen error={new Error('The keychain is locked.')} onRetry={onRetry} />);

  await pressButton('Try again');

  expect(screen.getByText('Details: The keychain is locked.')).toBeOnTheScreen();
  expect(onRetry).toHaveBeenCalled();
});
