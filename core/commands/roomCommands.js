import { z } from 'zod';

import { createError, parseChanges, parseInput } from '../model/errors.js';
import { REMOTE_COMMANDS } from '../model/limits.js';
import { deviceIdSchema, roomChangesSchema, sleepMinutesSchema, volumeSchema } from '../model/schemas.js';
import { updateStore } from '../stores/updateStore.js';
import { requireRoomId, requireSource } from './guards.js';

const sleepMessageSchema = z.object({ minutes: sleepMinutesSchema.nullable() });
const sleepOptionsSchema = sleepMessageSchema.extend({ roomId: deviceIdSchema.nullable().default(null) });
const remoteCommandSchema = z.enum(REMOTE_COMMANDS);

const convertMinutesToMs = (minutes) => (minutes === null ? null : minutes * 60_000);

export function createRoomCommands(context) {
  const { ports, stores, sessions, messages, sessionStats, getSelfId } = context;

  function updateRoom(id, unparsedChanges) {
    const changes = parseChanges(roomChangesSchema, unparsedChanges);
    const roomId = requireRoomId(context, id);
    if (sessions.source) sessions.source.updateRoom(roomId, changes);
    else sessions.speaker.updateRoom(changes);
  }

  /** It is a preference, so that Resume or the tile never starts louder than the house was left. */
  function setMasterVolume(volume) {
    requireSource(context);
    updateStore(stores.preferences, { masterVolume: parseInput(volumeSchema, volume, 'volume') });
  }

  function pairStereo(unparsedLeftId, unparsedRightId) {
    const source = requireSource(context);
    const [leftId, rightId] = [unparsedLeftId, unparsedRightId].map((id) => requireRoomId(context, id));
    if (leftId === rightId) throw createError('invalidInput', 'leftId and rightId must be two different rooms.');
    source.updateRoom(leftId, { channel: 'left' });
    source.updateRoom(rightId, { channel: 'right' });
  }

  function setOwnSleepTimer({ minutes }) {
    (sessions.source ?? sessions.speaker).setOwnSleepRemainingMs(convertMinutesToMs(minutes));
  }

  function setSleepTimer(options) {
    const { roomId, minutes } = parseInput(sleepOptionsSchema, options, 'options');
    if (sessions.speaker && (roomId === null || roomId === getSelfId())) setOwnSleepTimer({ minutes });
    else if (roomId === null) requireSource(context).setSleepRemainingMs(convertMinutesToMs(minutes));
    else messages.sendToRoom(requireRoomId(context, roomId), 'room.sleep', { minutes });
  }

  function sendRemoteCommand(unparsedCommand) {
    const command = parseInput(remoteCommandSchema, unparsedCommand, 'command');
    const { speaker } = stores.session.getState();
    if (!speaker) throw createError('wrongRole', 'Only a speaker sends remote commands.');
    if (!speaker.canUseRemote) throw createError('unsupported', 'The host does not accept remote commands.');
    // Commands that were queued during an outage would all skip tracks when it ends.
    if (speaker.state === 'reconnecting') throw createError('unreachable', 'The host does not answer.');
    messages.sendToHost('host.remote', { command });
  }

  messages.onHostMessage('room.sleep', sleepMessageSchema, setOwnSleepTimer);
  messages.onRoomMessage('host.remote', z.object({ command: remoteCommandSchema }), ({ command }) => {
    if (stores.preferences.getState().allowRemote) ports.media?.sendCommand(command);
  });

  return {
    updateRoom,
    pairStereo,
    setSleepTimer,
    sendRemoteCommand,
    setMasterVolume,
    getSyncHistory: (roomId) => sessionStats.getHistory(parseInput(deviceIdSchema, roomId, 'roomId')),
    resumeOutput: context.output.resume,
  };
}
