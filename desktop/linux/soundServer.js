import { createStore } from 'zustand/vanilla';

import { UserError } from '../userError.js';
import { connectToSoundServer } from './connection.js';
import { getServerInfo, listSinks } from './introspection.js';

const RECONNECT_INTERVAL_MS = 500;

/**
 * Keeps a connection to the sound server across the server's restarts. The state is
 * `{ connection, sinks, defaultSinkName, isPipeWire }`; while the server is away, `connection` is null and the rest
 * keeps its last value, so that a restart does not look like a change of route.
 */
export async function watchSoundServer({ onError }) {
  const store = createStore(() => ({ connection: null, sinks: [], defaultSinkName: null, isPipeWire: false }));
  let reconnectTimer;
  let isClosed = false;

  async function refreshState(connection) {
    const [serverInfo, sinks] = await Promise.all([getServerInfo(connection), listSinks(connection)]);
    store.setState({ connection, sinks, ...serverInfo });
  }

  function scheduleReconnect() {
    clearTimeout(reconnectTimer);
    if (!isClosed) reconnectTimer = setTimeout(() => connect().catch(scheduleReconnect), RECONNECT_INTERVAL_MS);
  }

  async function connect() {
    const connection = await connectToSoundServer();
    // A query that fails because the server has gone is followed by the `close` event.
    const handleChange = () => refreshState(connection).catch((error) => connection.isConnected() && onError(error));
    connection.events.on('sink', handleChange).on('server', handleChange);
    connection.events.on('close', () => {
      store.setState({ connection: null });
      scheduleReconnect();
    });
    await refreshState(connection);
  }

  function close() {
    isClosed = true;
    clearTimeout(reconnectTimer);
    store.getState().connection?.close();
  }

  try {
    await connect();
  } catch (cause) {
    throw new UserError(
      'No sound server is running. Start PipeWire (systemctl --user start pipewire-pulse) or PulseAudio (pulseaudio --start).',
      { cause },
    );
  }
  return { getState: store.getState, subscribe: store.subscribe, close };
}
