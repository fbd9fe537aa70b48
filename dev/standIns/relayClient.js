/** Opens one of the relay's channels, `udp` or `discovery`, on the server that delivered this page. */
export function connectToRelay(channel, houseId) {
  const query = new URLSearchParams({ house: houseId });
  const connection = new WebSocket(`ws://${window.location.host}/relay/${channel}?${query}`);
  connection.binaryType = 'arraybuffer';
  return connection;
}

/** Drops `message` when the connection is not open, as a network would. */
export function sendToRelay(connection, message) {
  if (connection.readyState === WebSocket.OPEN) connection.send(message);
}
