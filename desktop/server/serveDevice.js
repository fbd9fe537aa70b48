async function runCommand(commands, name, args) {
  if (typeof name !== 'string' || !Object.hasOwn(commands, name) || !Array.isArray(args)) {
    return { error: { code: 'invalidInput', message: 'Expected the name of a command and an array of arguments' } };
  }
  try {
    return { value: await commands[name](...args) };
  } catch ({ code, message }) {
    return { error: { code, message } };
  }
}

/** Offers the device's stores and commands to each client of the socket.io server `io`: see window/mirrorDevice.js. */
export function serveDevice(io, { capabilities, stores, commands }) {
  const storeEntries = Object.entries(stores);
  for (const [name, store] of storeEntries) store.subscribe((state) => io.emit('state', name, state));

  io.on('connection', (socket) => {
    const states = Object.fromEntries(storeEntries.map(([name, store]) => [name, store.getState()]));
    socket.emit('snapshot', { capabilities, states, commandNames: Object.keys(commands) });
    socket.on('command', async (name, args, acknowledge) => {
      if (typeof acknowledge === 'function') acknowledge(await runCommand(commands, name, args));
    });
  });
}
