export const getRole = (room) => room.getState('session').role;
export const getSourceSession = (room) => room.getState('session').source;
export const getSpeakerSession = (room) => room.getState('session').speaker;
export const getBufferMs = (room) => room.getState('stats').bufferMs;

/** What `viewer` shows about `room`: its entry in the device list, its card, and the figures on that card. */
export const getPeer = (viewer, room) => viewer.getState('peers').byId[room.id];
export const getCard = (viewer, room) => getSourceSession(viewer)?.rooms[room.id];
export const getRoomStats = (viewer, room) => viewer.getState('stats').byId[room.id];

/** A live array of the successive values that `selectValue` takes in one of the room's stores. */
export function trackValues(room, storeName, selectValue) {
  const values = [selectValue(room.getState(storeName))];
  room.device.stores[storeName].subscribe((state) => {
    if (selectValue(state) !== values.at(-1)) values.push(selectValue(state));
  });
  return values;
}
