import { updateStore } from '../../stores/updateStore.js';
import { LOCAL_ROOM_ID } from '../../stream/sender.js';

function describeRoom({ latencyMs, ...status }, fields) {
  return { ...status, ...fields };
}

/** Writes a source's rooms to the `session`, `stats` and `peers` stores. */
export function createSourceView(context, { sender, members, room }) {
  const { stores, peerList, sessionStats, getSelfId } = context;
  let streamStatsById = {};

  const isPlaying = (id) => streamStatsById[id]?.isPlaying ?? false;

  function describeRooms() {
    const { id: selfId, platform } = stores.identity.getState();
    const sleepEndsAt = room.sleepTimer.getEndsAt();
    const rooms = { [selfId]: describeRoom(room.getStatus(), { id: selfId, platform, sleepEndsAt }) };
    for (const member of members.getJoined()) {
      rooms[member.id] = describeRoom(member.getStatus(), {
        id: member.id,
        name: peerList.getDisplayName(member.id),
        platform: member.getPlatform(),
        sleepEndsAt: member.getSleepEndsAt(),
      });
    }
    return rooms;
  }

  function publishSession(fields) {
    peerList.setSessionOverrides(members.describePeers(isPlaying));
    const speakerIds = members.getJoined().map((member) => member.id);
    const source = { ...fields, speakerIds, rooms: describeRooms() };
    updateStore(stores.session, { role: 'source', source, speaker: null });
  }

  function publishStats() {
    const { level, bufferMs, slowRoomId, byId: statsById } = sender.getStats();
    const toRoomId = (id) => (id === LOCAL_ROOM_ID ? getSelfId() : id);
    const byId = {};
    for (const [id, { isPlaying, ...stats }] of Object.entries(statsById)) {
      const { latencyMs } = (id === LOCAL_ROOM_ID ? room : members.get(id)).getStatus();
      byId[toRoomId(id)] = { ...stats, latencyMs };
    }
    streamStatsById = statsById;
    sessionStats.publish({ level, bufferMs, slowRoomId: toRoomId(slowRoomId), byId });
    peerList.setSessionOverrides(members.describePeers(isPlaying));
  }

  return { publishSession, publishStats };
}
