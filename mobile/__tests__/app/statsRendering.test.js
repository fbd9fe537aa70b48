import { fireEvent, screen } from '@testing-library/react-native';

import { buildPeer, buildRoom, buildRoomStats, buildSourceState, indexById } from '../support';
import { renderApp } from './renderApp';

jest.useFakeTimers();

const ROOMS = Array.from({ length: 8 }, (_, index) => buildRoom({ id: `room${index}`, name: `Room ${index}` }));

/** Every object is new, as it is after a trip through the desktop window's link. */
const buildStats = (changesById = {}, level = 0.5) => ({
  level,
  byId: Object.fromEntries(ROOMS.map(({ id }) => [id, buildRoomStats(changesById[id])])),
});

const buildPeers = (lastSeenAt) => ({
  byId: indexById([...ROOMS, { id: 'hall', name: 'Hall' }].map(({ id, name }) => buildPeer({ id, name, lastSeenAt }))),
});

/** A host element gets a new props object exactly when the component that returns it renders. */
function findRenderedElements(update) {
  const findHostElements = () => screen.UNSAFE_root.findAll((element) => typeof element.type === 'string');
  const previousProps = new Set(findHostElements().map((element) => element.props));
  update();
  return findHostElements().filter((element) => !previousProps.has(element.props));
}

const findNearestTestId = (element) => element && (element.props.testID ?? findNearestTestId(element.parent));

let device;

const listRenderedTestIds = (storeName, state) =>
  findRenderedElements(() => device.setState(storeName, state)).map(findNearestTestId);

beforeEach(async () => {
  device = await renderApp({ session: buildSourceState(ROOMS), stats: buildStats(), peers: buildPeers(0) });
});

test('with eight speakers, a stats update renders only the figures that changed', () => {
  const stats = buildStats({ room2: { syncErrorUs: 900 }, room5: { bufferMs: 160 } });

  expect(listRenderedTestIds('stats', stats)).toEqual(['sync-error', 'buffer']);
});

test('a change too small to show renders nothing', () => {
  const stats = buildStats({ room2: { syncErrorUs: 180, roundTripUs: 9000, driftPpm: 40 } });

  expect(listRenderedTestIds('stats', stats)).toEqual([]);
});

test('with reduced motion, a change of level renders nothing', () => {
  expect(listRenderedTestIds('stats', buildStats({}, 0.9))).toEqual([]);
});

test('a heartbeat from every device renders nothing', () => {
  expect(listRenderedTestIds('peers', buildPeers(2000))).toEqual([]);
});

test('the saving of volumes during a drag renders nothing on any tab', () => {
  expect(listRenderedTestIds('saved', { speakerConfigs: { room2: { volume: 40 } } })).toEqual([]);
  expect(listRenderedTestIds('preferences', { masterVolume: 40, localVolume: 40 })).toEqual([]);
});

test('switching tabs renders no room card', () => {
  const settingsTab = screen.getByRole('tab', { name: 'Settings' });

  const testIds = findRenderedElements(() => fireEvent.press(settingsTab)).map(findNearestTestId);

  expect(testIds).toContain('now-playing');
  expect(testIds).not.toContainEqual(expect.stringMatching(/^room-/));
});
