import { WIFI_PRESETS } from '../../index.js';
import { createRandom } from '../../simulation/random.js';
import { startAudibleSession } from './listeningPosition.js';

const SPEAKER_COUNT = 4;

/** Tunes a source and four speakers, with drawn delays, distances and rates, at 0 dB signal to noise on busy Wi-Fi. */
export async function tuneRandomHouse(seed) {
  const random = createRandom(seed, 'tuning');
  const drawSpeaker = () => ({
    hiddenLatencyMs: random.getUniform(0, 400),
    distanceMeters: random.getUniform(1, 10),
    sampleRate: random.pickItem([44_100, 48_000]),
  });
  const { rooms, tuneRooms, measureSpreadUs } = await startAudibleSession({
    seed,
    wifi: WIFI_PRESETS.busy,
    speakers: Array.from({ length: SPEAKER_COUNT }, drawSpeaker),
    microphone: { sampleRate: random.pickItem([16_000, 44_100, 48_000]), timestampNoiseUs: 200 },
  });
  const tuning = await tuneRooms();
  const heardRooms = rooms.filter((room) => tuning.rooms.find(({ id }) => id === room.id).wasHeard);
  const spreadUs = await measureSpreadUs(heardRooms);
  return { seconds: tuning.seconds, unheardCount: rooms.length - heardRooms.length, spreadUs };
}
