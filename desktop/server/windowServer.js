import { createHash, randomBytes, timingSafeEqual } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';

import sirv from 'sirv';
import { Server } from 'socket.io';

import { serveDevice } from './serveDevice.js';
import { BUILD_DIRECTORY } from './windowPaths.js';

const LOOPBACK_ADDRESS = '127.0.0.1';
const PORT_KEY = 'windowPort';
const SECRET_BYTES = 32;
const FIREBASE_ORIGINS =
  'https://identitytoolkit.googleapis.com https://securetoken.googleapis.com https://*.cloudfunctions.net';

const getSecurityHeaders = (host) => ({
  'Content-Security-Policy':
    "default-src 'self'; style-src 'self' 'unsafe-inline'; img-src 'self' data:; frame-ancestors 'none'; " +
    `connect-src 'self' ws://${host} ${FIREBASE_ORIGINS}`,
  'Cross-Origin-Resource-Policy': 'same-origin',
  'X-Content-Type-Options': 'nosniff',
});

const hashText = (text) => createHash('sha256').update(text).digest();

/** Keeps the port of the last run where it is free, because a browser keeps the account's sign-in by origin. */
async function listenOnSavedPort(httpServer, storage) {
  const savedPort = Number(await storage.getItem(PORT_KEY));
  try {
    await once(httpServer.listen(savedPort, LOOPBACK_ADDRESS), 'listening');
  } catch (error) {
    if (!['EADDRINUSE', 'EACCES', 'ERR_SOCKET_BAD_PORT'].includes(error.code)) throw error;
    await once(httpServer.listen(0, LOOPBACK_ADDRESS), 'listening');
  }
  const { port } = httpServer.address();
  if (port !== savedPort) await storage.setItem(PORT_KEY, String(port));
  return port;
}

/**
 * Serves the screens and the device on loopback. Every request must name this server as its host, which defeats DNS
 * rebinding. The device is reached only from this origin, and with the secret in the fragment of `url`.
 */
export async function startWindowServer({ device, storage }) {
  const secret = randomBytes(SECRET_BYTES).toString('base64url');
  const httpServer = createServer();
  const host = `${LOOPBACK_ADDRESS}:${await listenOnSavedPort(httpServer, storage)}`;
  const origin = `http://${host}`;
  // `dev` looks a file up at each request, since the build can finish after the server has started.
  const serveFile = sirv(BUILD_DIRECTORY, { dev: true, etag: true });

  httpServer.on('request', (request, response) => {
    response.setHeaders(new Map(Object.entries(getSecurityHeaders(host))));
    if (request.headers.host === host) serveFile(request, response);
    else response.writeHead(403).end();
  });

  const io = new Server(httpServer, {
    serveClient: false,
    transports: ['websocket'],
    allowRequest: ({ headers }, decide) => decide(null, headers.host === host && headers.origin === origin),
  });
  io.use(({ handshake: { auth } }, next) => {
    const hasSecret = typeof auth.secret === 'string' && timingSafeEqual(hashText(auth.secret), hashText(secret));
    next(hasSecret ? undefined : new Error('The secret is wrong'));
  });
  io.on('connection', (socket) => socket.on('visibility', (isVisible) => (socket.data.isVisible = isVisible)));
  serveDevice(io, device);

  return {
    url: `${origin}/#${secret}`,
    hasVisibleWindow: () => [...io.sockets.sockets.values()].some((socket) => socket.data.isVisible),
    close: () => io.close(),
  };
}
