import { createHouse } from '../simulation/house.js';
import { getPeer } from './selectors.js';

const SOURCE_NAME = 'Lounge';
const SPEAKER_NAMES = ['Kitchen', 'Bedroom', 'Study'];

/** For a test that runs once for each end of a session. */
export const ROOM_SELECTORS = {
  'the source': ({ source }) => source,
  'a speaker': ({ speakers }) => speakers[0],
};

/** An idle source and idle speakers that have discovered each other. */
export async function createRooms(options = {}) {
  const house = createHouse(options);
  const source = await house.addRoom(SOURCE_NAME, options.source);
  const speakers = [];
  for (const [index, speakerOptions] of (options.speakers ?? [{}, {}]).entries()) {
    speakers.push(await house.addRoom(SPEAKER_NAMES[index] ?? `Room ${index + 1}`, speakerOptions));
  }

  const isListedBy = (room, peer) => getPeer(room, peer)?.state === 'available';
  await house.waitUntil(() => speakers.every((speaker) => isListedBy(source, speaker) && isListedBy(speaker, source)));
  if (options.bufferMode) await house.waitFor(source.commands.updateSettings({ bufferMode: options.bufferMode }));

  const startSharing = () => house.waitFor(source.commands.startSharing({ speakerIds: speakers.map(({ id }) => id) }));
  return { house, source, speakers, rooms: [source, ...speakers], startSharing };
}

/** `createRooms`, where every speaker always allows the source. */
export async function createTrustedRooms(options) {
  const session = await createRooms(options);
  for (const speaker of session.speakers) await session.house.waitFor(speaker.commands.trustHost(session.source.id));
  return session;
}

/** A live session in which every room has played for `settleSeconds`. Unless `isTrusted`, speakers allow it once. */
export async function startSession({ settleSeconds = 5, isTrusted = true, ...options } = {}) {
  const session = await (isTrusted ? createTrustedRooms(options) : createRooms(options));
  const { house, speakers, rooms } = session;
  await session.startSharing();
  for (const speaker of isTrusted ? [] : speakers) {
    await house.waitUntil(() => speaker.getState('prompts').consent);
    await speaker.commands.answerConsent('allow');
  }
  await house.waitUntil(() => rooms.every(house.isPlaying));
  await house.run(settleSeconds);
  return session;
}
