import { isStreamDatagram } from '../stream/datagram.js';
import { DatagramType, HEADER_BYTES, MAX_DATAGRAM_BYTES } from './datagram.js';

export function routeDatagram({ output, presence, links }, bytes, endpoint, receiveTimeUs) {
  if (isStreamDatagram(bytes)) {
    output.getStream()?.handleDatagram(bytes, endpoint, receiveTimeUs);
    return;
  }
  if (bytes.length <= HEADER_BYTES || bytes.length > MAX_DATAGRAM_BYTES || !presence.isActive()) return;
  // A copy, because it is kept, and a socket may reuse its object or add fields to it.
  const sender = { address: endpoint.address, port: endpoint.port };
  if (bytes[1] === DatagramType.heartbeat) presence.handleHeartbeat(bytes, sender);
  else if (bytes[1] === DatagramType.cloneProof) presence.handleCloneProof(bytes, sender);
  else links.handleDatagram(bytes, sender);
}
