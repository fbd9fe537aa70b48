// Bluetooth speakers delay sound by 150 to 300 ms.
const BLUETOOTH_SPEAKERS = [
  { label: 'Party speaker', address: '02:00:00:00:00:01', delayMs: 150 },
  { label: 'Shelf speaker', address: '02:00:00:00:00:02', delayMs: 180 },
  { label: 'Soundbar', address: '02:00:00:00:00:03', delayMs: 260 },
];

const NEIGHBOURS = [
  { id: 'kitchen', modelName: 'Kitchen', platform: 'android' },
  { id: 'livingRoom', modelName: 'Living room', platform: 'ios' },
  { id: 'bedroom', modelName: 'Bedroom', platform: 'android' },
  { id: 'study', modelName: 'Study', platform: 'ios' },
  { id: 'bathroom', modelName: 'Bathroom', platform: 'android' },
  { id: 'hall', modelName: 'Hall', platform: 'android' },
  { id: 'attic', modelName: 'Attic', platform: 'android' },
  { id: 'garden', modelName: 'Garden', platform: 'android' },
];

/** Rooms measure 4 by 3 metres, and lie three to a row. */
const getRoomPosition = (index) => ({ x: 4 * (index % 3), y: 3 * Math.floor(index / 3) });

/** No two phones booted together, and their crystals differ by tens of ppm, so the engine has clocks to align. */
const getClockError = (index) => ({ offsetUs: (index + 1) * 1_234_567_890, driftPpm: (-1) ** index * 6 * index });

const completeModels = (phones) =>
  phones.map((phone, index) => ({
    ...phone,
    position: getRoomPosition(index),
    clock: getClockError(index),
    bluetoothSpeaker: BLUETOOTH_SPEAKERS[index % BLUETOOTH_SPEAKERS.length],
  }));

export const [OWN_PHONE_MODEL, ...NEIGHBOUR_MODELS] = completeModels([
  { id: 'phone', modelName: 'Pixel 8', platform: 'android' },
  ...NEIGHBOURS,
]);

export const HOUSE_MODELS = completeModels([
  { id: 'a', modelName: 'Pixel 8', platform: 'android' },
  { id: 'b', modelName: 'Galaxy S10', platform: 'android' },
  { id: 'c', modelName: 'iPhone 13', platform: 'ios' },
]);
