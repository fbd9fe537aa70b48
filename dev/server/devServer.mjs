import { once } from 'node:events';
import { createServer, STATUS_CODES } from 'node:http';
import { fileURLToPath } from 'node:url';

import express from 'express';
import { createProxyMiddleware } from 'http-proxy-middleware';

import { hasOwnHost, hasOwnOrigin, LOOPBACK_ADDRESS } from './loopback.mjs';
import { createRelay } from './relay.mjs';

/** Workers and audio worklets load as plain ES modules, outside Metro's bundle. */
const UNBUNDLED_DIRECTORIES = ['dev/workers', 'core/audio'];

/** Cross-origin isolation refines performance.now() from 100 µs to 5 µs. */
const ISOLATION_HEADERS = {
  'Cross-Origin-Opener-Policy': 'same-origin',
  'Cross-Origin-Embedder-Policy': 'require-corp',
};

function createStaticPages(pagesDirectory) {
  return express
    .Router()
    .use(express.static(pagesDirectory))
    .get(['/house', '/frame'], (request, response) => response.sendFile('index.html', { root: pagesDirectory }));
}

function createApp(pages, config) {
  const app = express();
  app.use((request, response, next) => {
    if (!hasOwnHost(request)) return response.sendStatus(403);
    response.set(ISOLATION_HEADERS);
    return next();
  });
  app.get('/dev/config.json', (request, response) => response.json(config));
  for (const directory of UNBUNDLED_DIRECTORIES) {
    app.use(`/unbundled/${directory}`, express.static(fileURLToPath(new URL(`../../${directory}`, import.meta.url))));
  }
  return app.use(pages);
}

function refuseUpgrade(socket, statusCode) {
  socket.on('error', () => socket.destroy());
  socket.end(`HTTP/1.1 ${statusCode} ${STATUS_CODES[statusCode]}\r\nConnection: close\r\n\r\n`);
}

/**
 * Serves the dev pages, their `config` and the relay from one loopback origin. The pages come from Metro at `metroUrl`,
 * or else from the export in `pagesDirectory`.
 */
export async function startDevServer({ metroUrl, pagesDirectory, config = { emulators: null }, port = 0 }) {
  const relay = createRelay();
  const metroProxy = metroUrl && createProxyMiddleware({ target: metroUrl });
  const server = createServer(createApp(metroProxy ?? createStaticPages(pagesDirectory), config));

  // server.closeAllConnections() omits upgraded sockets.
  const connections = new Set();
  server.on('connection', (socket) => {
    connections.add(socket);
    socket.on('close', () => connections.delete(socket));
  });

  server.on('upgrade', (request, socket, head) => {
    if (!hasOwnOrigin(request)) return refuseUpgrade(socket, 403);
    const url = URL.parse(request.url, request.headers.origin);
    if (url && relay.isRelayUrl(url)) return relay.handleUpgrade(url, request, socket, head);
    return metroProxy ? metroProxy.upgrade(request, socket, head) : refuseUpgrade(socket, 404);
  });

  await once(server.listen(port, LOOPBACK_ADDRESS), 'listening');

  async function close() {
    relay.close();
    server.close();
    for (const socket of connections) socket.destroy();
    await once(server, 'close');
  }

  return { url: `http://${LOOPBACK_ADDRESS}:${server.address().port}`, relay, close };
}
