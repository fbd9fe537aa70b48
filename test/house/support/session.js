import { createHouse } from '../simulation/house.js';

const SOURCE_NAME = 'Lounge';
const SPEAKER_NAMES = ['Kitchen', 'Bedroom', 'Study'];

/** An idle source and idle speakers that have discovered each other. Every speaker trusts the source. */
export async function createTrustedRooms(options = {}) {
  const house = createHouse(options);
  const source = await house.addRoom(SOURCE_NAME, options.source);
  const speakers = [];
  for (const [index, speakerOptions] of (options.speakers ?? [{}, {}]).entries()) {
    speakers.push(await house.addRoom(SPEAKER_NAMES[index] ?? `Room ${index + 1}`, speakerOptions));
  }

  const isListedBy = (room, peer) => room.getState('peers').byId[peer.id]?.state === 'available';
  await house.waitUntil(() => speakers.every((speaker) => isListedBy(source, speaker) && isListedBy(speaker, source)));
  for (const speaker of speakers) await house.waitFor(speaker.commands.trustHost(source.id));
  if (options.bufferMode) await house.waitFor(source.commands.updateSettings({ bufferMode: options.bufferMode }));

  const startSharing = () => house.waitFor(source.commands.startSharing({ speakerIds: speakers.map(({ id }) => id) }));
  return { house, source, speakers, rooms: [source, ...speakers], startSharing };
}

/** A live session in which every room has been playing for `settleSeconds`. */
export async function startSession({ settleSeconds = 5, ...options } = {}) {
  const session = await createTrustedRooms(options);
  const { house, rooms, startSharing } = session;
  await startSharing();
  await house.waitUntil(() => rooms.every(house.isPlaying));
  await house.run(settleSeconds);
  return session;
}
