import { recordDatagrams } from './datagrams.js';
import { monitorHealth } from './healthMonitor.js';
import { createTrustedRooms } from './session.js';

const BATCH_INTERVAL_SECONDS = 0.01;
const BATCH_COUNT = 50;
const SAMPLES_PER_TYPE = 16;
const MAX_DATAGRAM_BYTES = 1472;
const BOUNDARY_BYTES = [0x00, 0x01, 0x7f, 0x80, 0xff];
const STRANGER_ADDRESS = '192.168.1.250';

const pickIndex = (random, bytes) => random.getInteger(0, bytes.length - 1);

function flipBit(random, bytes, index) {
  bytes[index] ^= 1 << random.getInteger(0, 7);
  return bytes;
}

/** Each takes a copy that it may change, and another sample. */
const MUTATIONS = [
  (random, bytes) => flipBit(random, bytes, pickIndex(random, bytes)),
  (random, bytes) => flipBit(random, bytes, pickIndex(random, bytes.subarray(0, 16))),
  (random, bytes) => bytes.slice(0, pickIndex(random, bytes)),
  (random, bytes) => Buffer.concat([bytes, random.getBytes(random.getInteger(1, 64))]),
  (random, bytes) => Buffer.concat([bytes.subarray(0, 2), random.getBytes(random.getInteger(0, 256))]),
  (random, bytes, other) => bytes.fill(other[1], 1, 2),
  (random, bytes, other) =>
    Buffer.concat([bytes.subarray(0, pickIndex(random, bytes)), other.subarray(pickIndex(random, other))]),
  (random, bytes) => {
    const index = pickIndex(random, bytes);
    return bytes.fill(random.pickItem(BOUNDARY_BYTES), index, index + random.getInteger(1, 8));
  },
];

/** The newest few datagrams of each type, so that rare types are mutated as often as audio. */
function createCorpus(random) {
  const samplesByType = new Map();
  return {
    addSample(datagram) {
      const type = datagram.bytes[1];
      samplesByType.set(type, [...(samplesByType.get(type) ?? []), datagram].slice(-SAMPLES_PER_TYPE));
    },
    pickSample: () => random.pickItem(random.pickItem([...samplesByType.values()])),
  };
}

/**
 * A source, a playing speaker, and an idle speaker that trusts the source. `injectDatagrams(count)` sends all three
 * mutated copies of an earlier session's datagrams and of the live one's, at 5,000 a second.
 */
export async function startMutationSession(options) {
  const session = await createTrustedRooms(options);
  const { house, source, speakers, rooms } = session;
  const random = house.createRandom('mutations');
  const corpus = createCorpus(random);

  const earlierDatagrams = await recordDatagrams(house, async () => {
    await session.startSharing();
    await house.run(3);
    await source.commands.stopSharing();
    await house.run(1);
  });
  earlierDatagrams.forEach(corpus.addSample);
  house.network.addTap((datagram) => datagram.toName && corpus.addSample(datagram));
  await source.commands.inviteSpeaker(speakers[0].id);
  await house.run(3);
  monitorHealth(session);

  function injectDatagram() {
    const sample = corpus.pickSample();
    const mutate = random.pickItem(MUTATIONS);
    const mutated = mutate(random, sample.bytes.slice(), corpus.pickSample().bytes);
    house.network.inject({
      bytes: new Uint8Array(mutated.subarray(0, MAX_DATAGRAM_BYTES)),
      from: random.getBoolean(0.5) ? sample.from : { address: STRANGER_ADDRESS, port: random.getInteger(1, 65_535) },
      to: random.pickItem(rooms).getEndpoint(),
    });
  }

  async function injectDatagrams(count) {
    let remainingCount = count;
    const stopBatches = house.repeat(BATCH_INTERVAL_SECONDS, () => {
      for (let index = 0; index < BATCH_COUNT && remainingCount > 0; index += 1, remainingCount -= 1) injectDatagram();
    });
    await house.waitUntil(() => remainingCount === 0, { timeoutSeconds: Infinity });
    stopBatches();
  }

  return { ...session, playingSpeaker: speakers[0], idleSpeaker: speakers[1], injectDatagrams };
}
