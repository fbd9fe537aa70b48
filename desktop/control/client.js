import { connect } from 'node:net';
import { text } from 'node:stream/consumers';

import { UserError } from '../userError.js';
import { enterSocketDirectory } from './socketPath.js';

/** Calls a handler of the app that runs on `dataDirectory`, and resolves to its result. */
export async function sendRequest(dataDirectory, name, args = []) {
  let reply;
  try {
    const socket = connect(enterSocketDirectory(dataDirectory));
    socket.end(JSON.stringify({ name, args }));
    reply = JSON.parse(await text(socket));
  } catch (cause) {
    const message =
      cause.code === 'EACCES'
        ? `${dataDirectory} belongs to another user. Run the command as that user.`
        : 'Roomchoir is not running. Start it with npm run desktop, or name its --data-dir.';
    throw new UserError(message, { cause });
  }
  if (reply.error) throw new UserError(reply.error);
  return reply.value;
}
