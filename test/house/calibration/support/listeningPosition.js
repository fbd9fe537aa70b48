import { BLUETOOTH_ROUTE, startSession } from '../../index.js';
import { createAcousticPath, drawAcoustics } from './acousticPath.js';
import { NOISE_KINDS, NOISE_RMS, createNoise } from './noise.js';

const SOUND_TRAVEL_US_PER_METER = 1e6 / 343;

/**
 * What a microphone hears at one position. `getSound` is the microphone's option of that name; the loudspeakers are
 * placed afterwards, because their machines do not exist yet when that option is needed.
 */
export function createListeningPosition(sampleRate) {
  let loudspeakers = [];
  let getNoiseSample = () => 0;

  function placeLoudspeakers(random, placements) {
    getNoiseSample = createNoise(random, { kind: random.pickItem(NOISE_KINDS), sampleRate });
    loudspeakers = placements.map(({ room, distanceMeters, snrDb = 0 }) => ({
      room,
      travelUs: distanceMeters * SOUND_TRAVEL_US_PER_METER,
      processSample: createAcousticPath(drawAcoustics(random), {
        sampleRate,
        chirpRms: NOISE_RMS * 10 ** (snrDb / 20),
      }),
    }));
  }

  function getSound(span) {
    const samples = new Float32Array(span.frameCount).map(getNoiseSample);
    for (const { room, travelUs, processSample } of loudspeakers) {
      const emitted = room.output.readSound({ ...span, startUs: span.startUs - travelUs });
      emitted.forEach((sample, index) => (samples[index] += processSample(sample)));
    }
    return samples;
  }

  /** The time between the first and the last of `rooms` to reach this position with the same music. */
  function getSpreadUs(sound, rooms) {
    const arrivalsUs = loudspeakers
      .filter(({ room }) => rooms.includes(room))
      .map(({ room, travelUs }) => sound.rooms[room.name].delayMs.last * 1000 + travelUs);
    return Math.max(...arrivalsUs) - Math.min(...arrivalsUs);
  }

  return { placeLoudspeakers, getSound, getSpreadUs };
}

/**
 * A live session whose source stands among its speakers. A speaker is `{ hiddenLatencyMs, distanceMeters, snrDb }`,
 * with any other options of its output.
 */
export async function startAudibleSession({ seed, wifi, speakers, microphone }) {
  const sampleRate = microphone?.sampleRate ?? 16_000;
  const position = createListeningPosition(sampleRate);
  const session = await startSession({
    seed,
    wifi,
    settleSeconds: 3,
    source: { microphone: { sampleRate, getSound: position.getSound, ...microphone } },
    speakers: speakers.map((output) => ({ output: { route: BLUETOOTH_ROUTE, ...output } })),
  });
  const { house, source } = session;
  position.placeLoudspeakers(house.createRandom('acoustics'), [
    { room: source, distanceMeters: 0.1 },
    ...speakers.map((speaker, index) => ({ distanceMeters: 3, ...speaker, room: session.speakers[index] })),
  ]);

  /** Resolves to the `tuning` store at the run's end, and the seconds that the run took. */
  async function tuneRooms() {
    await source.commands.tuneRooms();
    const seconds = await house.waitUntil(() => source.getState('tuning').state !== 'running', { timeoutSeconds: 60 });
    return { ...source.getState('tuning'), seconds };
  }

  /** Lets the buffer adapt to the new delays, then judges the music. */
  async function measureSpreadUs(rooms = session.rooms) {
    await house.run(2);
    return position.getSpreadUs(await house.measure(1), rooms);
  }

  return { ...session, tuneRooms, measureSpreadUs };
}
