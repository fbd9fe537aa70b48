import { fireEventAsync, screen } from '@testing-library/react-native';

import { ToneSheet } from '../../src/components/extras/ToneSheet';
import {
  buildRoom,
  buildSourceState,
  createScriptedDevice,
  pressButton,
  pressControl,
  renderWithDevice,
} from '../support';

async function renderSheet(room) {
  const device = createScriptedDevice({ session: buildSourceState([buildRoom(room)]) });
  await renderWithDevice(<ToneSheet roomId="kitchen" onClose={jest.fn()} />, device);
  return device;
}

test.each([
  ['Bass', { bassDb: 1 }],
  ['Treble', { trebleDb: 1 }],
])('the %s slider changes the room', async (name, changes) => {
  const { commands } = await renderSheet();

  await fireEventAsync(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });

  expect(commands.updateRoom).toHaveBeenCalledWith('kitchen', changes);
});

test('the switch turns the small speaker preset on', async () => {
  const { commands } = await renderSheet();

  await pressControl('switch', 'Small speaker');

  expect(commands.updateRoom).toHaveBeenCalledWith('kitchen', { isSmallSpeaker: true });
});

test('Reset makes the tone flat', async () => {
  const { commands } = await renderSheet({ bassDb: 4 });

  await pressButton('Reset tone');

  expect(commands.updateRoom).toHaveBeenCalledWith('kitchen', { bassDb: 0, trebleDb: 0, isSmallSpeaker: false });
});
