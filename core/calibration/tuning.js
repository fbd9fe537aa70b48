import { createError } from '../model/errors.js';
import { alignRooms } from './alignment.js';
import { MAX_CHIRP_DURATION_US, createChirp } from './chirp.js';
import { startChirpTimer } from './chirpTimer.js';
import { createRunController } from './run.js';
import { APPLY_MESSAGE, END_MESSAGE, READY_MESSAGE, START_MESSAGE } from './tuningMessages.js';

/** From a system that overstates its latency by 100 ms, to 500 ms of unreported latency and 20 m of air. */
export const ROOM_DELAY_RANGE_US = { min: -100_000, max: 560_000 };
const SLOT_US = MAX_CHIRP_DURATION_US + ROOM_DELAY_RANGE_US.max;
/** Time for a resent start message, a Bluetooth output's lead, and the music's reverberation to die away. */
const LEAD_IN_US = 1_000_000;
/** Rooms wait this long past the last slot for the end message, then bring the music back by themselves. */
const END_MARGIN_MS = 1000;
/** A room's clock error is stored as part of its tuned delay, so it must be within what a green health dot allows. */
const MAX_SYNC_ERROR_US = 5000;
const PROGRESS_INTERVAL_MS = 250;

function buildRoomResult({ id, name }, alignment) {
  return {
    id,
    name,
    wasHeard: Boolean(alignment),
    beforeUs: alignment?.beforeUs ?? null,
    afterUs: alignment?.afterUs ?? null,
  };
}

/** The source's side of "Tune rooms": each room chirps in a time slot of its own, and this device's microphone times it. */
export function createTuning(context) {
  const { ports, stores, scheduler, messages } = context;
  const readyMessageByRoomId = new Map();
  let previousTimings = [];

  /** The source goes first, because its start message needs no network. A silent source takes no part. */
  function listRooms() {
    const { rooms, speakerIds, sourcePlaysAlong } = stores.session.getState().source;
    return [...(sourcePlaysAlong ? [context.getSelfId()] : []), ...speakerIds].map((id) => rooms[id]);
  }

  const isOutOfSync = (room) => stores.stats.getState().byId[room.id]?.syncErrorUs >= MAX_SYNC_ERROR_US;

  function sendTunedDelay({ roomId, routeKey, tunedDelayUs }) {
    messages.sendToRoom(roomId, APPLY_MESSAGE.type, { routeKey, tunedDelayUs });
  }

  /** Tells each room when to chirp, reports progress until the run ends, and returns the chirps' times. */
  function scheduleChirps(run, rooms) {
    const startTimeUs = ports.clock.getTimeUs();
    const durationUs = LEAD_IN_US + rooms.length * SLOT_US;

    function publishProgress() {
      stores.tuning.setState({ progress: Math.min(1, (ports.clock.getTimeUs() - startTimeUs) / durationUs) });
    }
    run.addCleanup(scheduler.startInterval(publishProgress, PROGRESS_INTERVAL_MS));

    return rooms.map((room, slotIndex) => {
      const chirpTimeUs = Math.round(startTimeUs + LEAD_IN_US + slotIndex * SLOT_US);
      const durationMs = durationUs / 1000 + END_MARGIN_MS;
      run.addCleanup(() => messages.sendToRoom(room.id, END_MESSAGE.type, {}));
      messages.sendToRoom(room.id, START_MESSAGE.type, { chirpTimeUs, slotIndex, durationMs });
      return chirpTimeUs;
    });
  }

  function markHeard(roomId) {
    stores.tuning.setState(({ rooms }) => ({
      rooms: rooms.map((room) => (room.id === roomId ? { ...room, wasHeard: true } : room)),
    }));
  }

  function applyAlignment(rooms, timings) {
    const alignments = alignRooms(timings).map((alignment, index) => ({ ...timings[index], ...alignment }));
    alignments.forEach(sendTunedDelay);
    previousTimings = timings;
    const findAlignment = (room) => alignments.find(({ roomId }) => roomId === room.id);
    return { progress: 1, canUndo: true, rooms: rooms.map((room) => buildRoomResult(room, findAlignment(room))) };
  }

  async function tuneRooms(run) {
    if (listRooms().length < 2) return { state: 'failed', failure: 'tooFewRooms' };
    if (listRooms().some(isOutOfSync)) return { state: 'failed', failure: 'notInSync' };
    const measureDelayUs = await startChirpTimer(context, run);
    const rooms = listRooms();
    stores.tuning.setState({ rooms: rooms.map((room) => buildRoomResult(room, null)) });
    const chirpTimesUs = scheduleChirps(run, rooms);

    const timings = [];
    run.addCleanup(() => stores.tuning.setState({ currentRoomId: null }));
    for (const [slotIndex, { id: roomId }] of rooms.entries()) {
      stores.tuning.setState({ currentRoomId: roomId });
      const delayUs = await measureDelayUs(createChirp(slotIndex), chirpTimesUs[slotIndex], ROOM_DELAY_RANGE_US);
      const readyMessage = readyMessageByRoomId.get(roomId);
      if (delayUs === null || readyMessage?.chirpTimeUs !== chirpTimesUs[slotIndex]) continue;
      if (isOutOfSync(rooms[slotIndex])) return { state: 'failed', failure: 'notInSync' };
      timings.push({ ...readyMessage, roomId, delayUs });
      markHeard(roomId);
    }

    if (timings.length === 0) return { state: 'failed', failure: 'nothingHeard' };
    if (timings.length === 1) return { state: 'failed', failure: 'onlyOneHeard' };
    return applyAlignment(rooms, timings);
  }

  const controller = createRunController(context, stores.tuning, tuneRooms);

  function start() {
    const { role } = stores.session.getState();
    if (role !== 'source') throw createError('wrongRole', `tuneRooms needs the role source, not ${role}.`);
    controller.start();
  }

  function undo() {
    if (!stores.tuning.getState().canUndo) return;
    previousTimings.forEach(sendTunedDelay);
    controller.reset();
  }

  messages.onRoomMessage(READY_MESSAGE.type, READY_MESSAGE.schema, (body, roomId) =>
    readyMessageByRoomId.set(roomId, body),
  );

  return { start, undo, reset: controller.reset };
}
