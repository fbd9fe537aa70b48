import { createError, parseInput } from '../model/errors.js';
import { deviceIdSchema } from '../model/schemas.js';

export function requireNetwork({ stores }) {
  if (!stores.network.getState().isConnected) throw createError('notConnected', 'This device has no local network.');
}

/** Returns the listed peer, or else the remembered device. */
export function requireDevice({ stores }, unparsedId) {
  const id = parseInput(deviceIdSchema, unparsedId, 'id');
  const device = stores.peers.getState().byId[id] ?? stores.saved.getState().devices[id];
  if (!device) throw createError('unknownDevice', `Device ${id} is neither on the network nor remembered.`);
  return device;
}

export function requireSource({ sessions }) {
  if (!sessions.source) throw createError('wrongRole', 'This command needs a live source.');
  return sessions.source;
}

/** Returns the parsed id of a room that this device controls: any room on a source, and its own on a speaker. */
export function requireRoomId(context, unparsedId) {
  const id = parseInput(deviceIdSchema, unparsedId, 'roomId');
  if (context.sessions.speaker && id === context.getSelfId()) return id;
  if (!requireSource(context).hasRoom(id)) throw createError('unknownDevice', `Device ${id} is not in this session.`);
  return id;
}
