export const LOOPBACK_ADDRESS = '127.0.0.1';

const getOwnHosts = (request) => [LOOPBACK_ADDRESS, 'localhost'].map((name) => `${name}:${request.socket.localPort}`);

/** False for a request that reached this server under another name, as in DNS rebinding. */
export const hasOwnHost = (request) => getOwnHosts(request).includes(request.headers.host);

/** True only for a request made by a page that this server delivered. */
export const hasOwnOrigin = (request) =>
  hasOwnHost(request) && request.headers.origin === `http://${request.headers.host}`;
