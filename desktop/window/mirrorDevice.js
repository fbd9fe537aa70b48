import { createError } from '@roomchoir/core/model/errors.js';
import { updateStore } from '@roomchoir/core/stores/updateStore.js';
import { createStore } from 'zustand/vanilla';

async function sendCommand(socket, name, args) {
  if (!socket.connected) throw createError('unreachable', `Cannot send ${name}: the socket is not connected`);
  // JSON would turn an omitted argument into null.
  const argumentCount = args.findLastIndex((arg) => arg !== undefined) + 1;
  const { value, error } = await socket.emitWithAck('command', name, args.slice(0, argumentCount));
  if (error) throw createError(error.code, error.message);
  return value;
}

/** Resolves to a device whose stores and commands are those of the device behind `socket`: see server/serveDevice.js. */
export function createMirrorDevice(socket) {
  const stores = {};

  function setState(name, state) {
    stores[name] ??= createStore(() => state);
    updateStore(stores[name], state);
  }

  socket.on('state', setState);
  return new Promise((resolve) => {
    // Each reconnection brings another snapshot, for the same stores.
    socket.on('snapshot', ({ capabilities, states, commandNames }) => {
      Object.entries(states).forEach(([name, state]) => setState(name, state));
      const commandEntries = commandNames.map((name) => [name, (...args) => sendCommand(socket, name, args)]);
      resolve({ capabilities, stores, commands: Object.fromEntries(commandEntries) });
    });
  });
}
