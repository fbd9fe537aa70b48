import { screen } from '@testing-library/react-native';

import { TuneRoomsSheet } from '../../src/components/extras/TuneRoomsSheet';
import { createScriptedDevice, pressButton, renderWithDevice } from '../support';

const buildResult = (name, beforeUs = null) => ({
  id: name,
  name,
  wasHeard: beforeUs !== null,
  beforeUs,
  afterUs: beforeUs === null ? null : 0,
});

const FINISHED_TUNING = {
  state: 'done',
  canUndo: true,
  rooms: [
    buildResult('Pixel 8', 0),
    buildResult('Kitchen', 182_400),
    buildResult('Study', -12_000),
    buildResult('Attic'),
  ],
};

async function renderSheet(tuning) {
  const device = createScriptedDevice({ tuning });
  await renderWithDevice(<TuneRoomsSheet onClose={jest.fn()} />, device);
  return device;
}

test('one tap starts tuning', async () => {
  const { commands } = await renderSheet();

  await pressButton('Start tuning');

  expect(commands.tuneRooms).toHaveBeenCalledTimes(1);
});

test("a run shows each room's progress", async () => {
  const rooms = [buildResult('Pixel 8', 0), buildResult('Kitchen'), buildResult('Study'), buildResult('Attic')];
  await renderSheet({ state: 'running', progress: 0.6, currentRoomId: 'Study', rooms });

  const statuses = screen.getAllByText(/^(Heard|Not heard|Listening…|Waiting)$/).map((text) => text.props.children);

  expect(statuses).toEqual(['Heard', 'Not heard', 'Listening…', 'Waiting']);
  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 60 });
});

test('the result says how far off each room was', async () => {
  await renderSheet(FINISHED_TUNING);

  const descriptions = screen.getAllByText(/^was /).map((text) => text.props.children);

  expect(descriptions).toEqual(['was on time', 'was 182 ms late', 'was 12 ms early']);
  expect(screen.getByText(/were up to 194 ms apart/)).toBeOnTheScreen();
});

test('the result names a speaker that was not heard', async () => {
  await renderSheet(FINISHED_TUNING);

  expect(screen.getByText('Not heard: Attic')).toBeOnTheScreen();
});

test('the result admits a gap that could not be closed', async () => {
  const rooms = [buildResult('Pixel 8', 0), { ...buildResult('Kitchen', 850_000), afterUs: 50_000 }];
  await renderSheet({ ...FINISHED_TUNING, rooms });

  expect(screen.getByText(/A gap of 50 ms is left/)).toBeOnTheScreen();
});

test('Undo undoes the tuning', async () => {
  const { commands } = await renderSheet(FINISHED_TUNING);

  await pressButton('Undo');

  expect(commands.undoTuning).toHaveBeenCalled();
});

test('closing the sheet cancels a run', async () => {
  const { commands } = await renderSheet({ state: 'running' });

  await screen.unmountAsync();

  expect(commands.resetTuning).toHaveBeenCalled();
});

test('closing the sheet keeps a finished result, so that it can still be undone', async () => {
  const { commands } = await renderSheet(FINISHED_TUNING);

  await screen.unmountAsync();

  expect(commands.resetTuning).not.toHaveBeenCalled();
});

test.each([
  ['microphoneBlocked', 'Microphone access is off'],
  ['unavailable', 'The measurement was interrupted'],
  ['onlyOneHeard', 'Only one room was heard'],
  ['notInSync', 'A room isn’t in sync yet'],
  ['tooFewRooms', 'This takes two rooms'],
])('the failure %s is explained', async (failure, title) => {
  await renderSheet({ state: 'failed', failure });

  expect(screen.getByText(title)).toBeOnTheScreen();
});
