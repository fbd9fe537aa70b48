import { once } from 'node:events';
import { rm } from 'node:fs/promises';
import { connect, createServer } from 'node:net';

import { UserError } from '../userError.js';
import { enterSocketDirectory } from './socketPath.js';

const MAX_REQUEST_LENGTH = 65_536;

async function isListening(socketPath) {
  const socket = connect(socketPath);
  const [{ status }] = await Promise.allSettled([once(socket, 'connect')]);
  socket.destroy();
  return status === 'fulfilled';
}

function listenPrivately(server, socketPath) {
  const previousMask = process.umask(0o177);
  server.listen(socketPath);
  process.umask(previousMask);
  return once(server, 'listening');
}

async function runRequest(handlers, requestText) {
  try {
    const { name, args } = JSON.parse(requestText);
    if (!Object.hasOwn(handlers, name)) return { error: 'The running Roomchoir is another version. Restart it.' };
    return { value: await handlers[name](...args) };
  } catch (error) {
    return { error: error.message };
  }
}

/**
 * Listens on the data directory's Unix socket, which only the user can open. Resolves to null when another instance
 * has it. A connection carries one JSON request and one reply; requests wait until `setHandlers` has been called.
 */
export async function claimControlSocket(dataDirectory) {
  const socketPath = enterSocketDirectory(dataDirectory);
  let setHandlers;
  const pendingHandlers = new Promise((resolve) => (setHandlers = resolve));

  const server = createServer({ allowHalfOpen: true }, (socket) => {
    let requestText = '';
    socket.setEncoding('utf8');
    socket.on('error', () => socket.destroy());
    socket.on('data', (chunk) => {
      requestText += chunk;
      if (requestText.length > MAX_REQUEST_LENGTH) socket.destroy();
    });
    socket.on('end', async () => socket.end(JSON.stringify(await runRequest(await pendingHandlers, requestText))));
  });

  try {
    await listenPrivately(server, socketPath);
  } catch (cause) {
    if (cause.code !== 'EADDRINUSE') {
      const message = `Cannot create a socket in ${dataDirectory} (${cause.code}). Choose another --data-dir.`;
      throw new UserError(message, { cause });
    }
    if (await isListening(socketPath)) return null;
    await rm(socketPath, { force: true });
    await listenPrivately(server, socketPath);
  }
  return { setHandlers, close: () => server.close() };
}
