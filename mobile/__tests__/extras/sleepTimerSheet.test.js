import { fireEventAsync, screen } from '@testing-library/react-native';

import { SleepTimerSheet } from '../../src/components/extras/SleepTimerSheet';
import {
  buildRoom,
  buildSourceState,
  buildSpeakerState,
  createScriptedDevice,
  pressButton,
  renderWithDevice,
  SELF_ID,
} from '../support';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

async function renderSheet(roomId, session = buildSourceState([buildRoom()])) {
  const device = createScriptedDevice({ session });
  await renderWithDevice(<SleepTimerSheet roomId={roomId} onClose={jest.fn()} />, device);
  return device;
}

test.each([null, 'kitchen'])('a preset starts the timer of roomId %s', async (roomId) => {
  const { commands } = await renderSheet(roomId);

  await pressButton('30 min');

  expect(commands.setSleepTimer).toHaveBeenCalledWith({ roomId, minutes: 30 });
});

test('a typed number of minutes starts the timer', async () => {
  const { commands } = await renderSheet(null);

  await pressButton('Other…');
  await fireEventAsync.changeText(screen.getByLabelText('Minutes'), '20 min');
  await pressButton('Start timer');

  expect(commands.setSleepTimer).toHaveBeenCalledWith({ roomId: null, minutes: 20 });
});

test.each([
  ['all rooms', '1:30:00', null, buildSourceState([], { sleepEndsAt: 5_400_000 })],
  ['one room', '1:05', 'kitchen', buildSourceState([buildRoom({ sleepEndsAt: 65_000 })])],
  ['a speaker', '0:09', SELF_ID, buildSpeakerState({ sleepEndsAt: 9000 })],
])('the timer of %s shows that %s is left', async (_, expectedText, roomId, session) => {
  await renderSheet(roomId, session);

  expect(screen.getByTestId('sleep-countdown')).toHaveTextContent(expectedText);
});

test('a running timer can be turned off', async () => {
  const { commands } = await renderSheet(null, buildSourceState([], { sleepEndsAt: 60_000 }));

  await pressButton('Turn timer off');

  expect(commands.setSleepTimer).toHaveBeenCalledWith({ roomId: null, minutes: null });
});
