function createRegistry() {
  const entries = new Map();

  function register(type, schema, handler) {
    entries.set(type, { schema, handler });
  }

  function dispatch({ type, body }, senderId) {
    const entry = entries.get(type);
    const result = entry?.schema.safeParse(body);
    if (result?.success) entry.handler(result.data, senderId);
  }

  return { register, dispatch };
}

/** Typed messages of features, between a source and the rooms that have agreed. Its own room's loop back at once. */
export function createRoomMessages(context) {
  const fromHost = createRegistry();
  const fromRooms = createRegistry();
  const { sessions, getSelfId } = context;

  /** Returns false where `roomId` is not a room of this source. */
  function sendToRoom(roomId, type, body) {
    if (!sessions.source?.hasRoom(roomId)) return false;
    if (roomId === getSelfId()) fromHost.dispatch({ type, body });
    else sessions.source.sendFeatureMessage(roomId, { type, body });
    return true;
  }

  /** Returns false while this device is idle. */
  function sendToHost(type, body) {
    if (sessions.source) fromRooms.dispatch({ type, body }, getSelfId());
    else if (sessions.speaker) sessions.speaker.sendFeatureMessage({ type, body });
    else return false;
    return true;
  }

  return {
    sendToRoom,
    sendToHost,
    onHostMessage: fromHost.register,
    onRoomMessage: fromRooms.register,
    dispatchHostMessage: fromHost.dispatch,
    dispatchRoomMessage: fromRooms.dispatch,
  };
}
