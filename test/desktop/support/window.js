import { io } from 'socket.io-client';

import { startWindowServer } from '../../../desktop/server/windowServer.js';
import { createHouse } from '../../house/index.js';

/** Serves a real device of the simulated house. `connectSocket` connects as the window does, but for `changes`. */
export async function startWindow(t) {
  const room = await createHouse().addRoom('Study');
  const server = await startWindowServer({ device: room.device, storage: room.ports.storage });
  t.after(server.close);
  const url = new URL(server.url);

  function connectSocket(changes = {}) {
    const { secret, extraHeaders } = { secret: url.hash.slice(1), extraHeaders: { origin: url.origin }, ...changes };
    const socket = io(url.origin, { transports: ['websocket'], forceNew: true, auth: { secret }, extraHeaders });
    t.after(() => socket.close());
    return socket;
  }

  return { room, server, url, connectSocket };
}
