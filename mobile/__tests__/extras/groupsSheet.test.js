import { fireEventAsync, screen } from '@testing-library/react-native';

import { GroupsSheet } from '../../src/components/extras/GroupsSheet';
import {
  buildRoom,
  buildSourceState,
  createScriptedDevice,
  indexById,
  pressButton,
  renderWithDevice,
} from '../support';

const SAVED = {
  devices: indexById([
    { id: 'kitchen', name: 'Galaxy S10', alias: 'Kitchen' },
    { id: 'study', name: 'Study', alias: null },
  ]),
  groups: indexById([{ id: 'group', name: 'Downstairs', speakers: [{ deviceId: 'kitchen' }, { deviceId: 'study' }] }]),
};

async function renderSheet(states) {
  const device = createScriptedDevice({ session: buildSourceState([buildRoom()]), ...states });
  await renderWithDevice(<GroupsSheet onClose={jest.fn()} />, device);
  return device;
}

test('the playing speakers are saved under the typed name', async () => {
  const { commands } = await renderSheet();

  await pressButton('Save playing speakers');
  await fireEventAsync.changeText(screen.getByLabelText('Group name'), ' Dinner ');
  await pressButton('Save');

  expect(commands.saveGroup).toHaveBeenCalledWith('Dinner');
});

test('nothing can be saved while no speaker plays', async () => {
  await renderSheet({ session: buildSourceState() });

  expect(screen.getByRole('button', { name: 'Save playing speakers' })).toBeDisabled();
});

test('a group lists its speakers by the names that the user gave them', async () => {
  await renderSheet({ saved: SAVED });

  expect(screen.getByText('Kitchen, Study')).toBeOnTheScreen();
});

test('one tap starts a group', async () => {
  const { commands } = await renderSheet({ saved: SAVED });

  await pressButton('Play group: Downstairs');

  expect(commands.startGroup).toHaveBeenCalledWith('group');
});
