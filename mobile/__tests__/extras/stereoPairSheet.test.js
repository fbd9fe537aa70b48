import { fireEventAsync, screen, within } from '@testing-library/react-native';

import { StereoPairSheet } from '../../src/components/extras/StereoPairSheet';
import { buildRoom, buildSourceState, createScriptedDevice, pressButton, renderWithDevice, SELF_ID } from '../support';

const UNPAIRED_ROOMS = [buildRoom(), buildRoom({ id: 'study', name: 'Study' })];
const PAIRED_ROOMS = [buildRoom({ channel: 'right' }), buildRoom({ id: 'study', name: 'Study', channel: 'left' })];

async function renderSheet(rooms, sourceOverrides) {
  const device = createScriptedDevice({ session: buildSourceState(rooms, sourceOverrides) });
  await renderWithDevice(<StereoPairSheet onClose={jest.fn()} />, device);
  return device;
}

const chooseRoom = (side, name) =>
  fireEventAsync.press(within(screen.getByLabelText(side)).getByRole('radio', { name }));

test('one tap pairs the first two speakers', async () => {
  const { commands } = await renderSheet(UNPAIRED_ROOMS);

  await pressButton('Make stereo pair');

  expect(commands.pairStereo).toHaveBeenCalledWith('kitchen', 'study');
});

test('the source can be one side of the pair', async () => {
  const { commands } = await renderSheet(UNPAIRED_ROOMS);

  await chooseRoom('Right speaker', 'Pixel 8');
  await pressButton('Make stereo pair');

  expect(commands.pairStereo).toHaveBeenCalledWith('kitchen', SELF_ID);
});

test("choosing the other side's room swaps the sides", async () => {
  const { commands } = await renderSheet(UNPAIRED_ROOMS);

  await chooseRoom('Left speaker', 'Study');
  await pressButton('Make stereo pair');

  expect(commands.pairStereo.mock.calls).toEqual([['study', 'kitchen']]);
});

test('swapping an active pair takes effect at once', async () => {
  const { commands } = await renderSheet(PAIRED_ROOMS);

  await pressButton('Swap left and right');

  expect(commands.pairStereo).toHaveBeenCalledWith('kitchen', 'study');
});

test('separating the pair puts both rooms back to stereo', async () => {
  const { commands } = await renderSheet(PAIRED_ROOMS);

  await pressButton('Separate the pair');

  expect(commands.updateRoom.mock.calls).toEqual(['study', 'kitchen'].map((id) => [id, { channel: 'stereo' }]));
});

test('tapping a side makes its speaker chime', async () => {
  const { commands } = await renderSheet(PAIRED_ROOMS);

  await pressButton('Left: Study. Play a chime');

  expect(commands.identifyRoom).toHaveBeenCalledWith('study');
});

test('a silent source with one speaker is told that it needs another', async () => {
  await renderSheet([buildRoom()], { sourcePlaysAlong: false });

  expect(screen.getByText('This takes two rooms')).toBeOnTheScreen();
});
