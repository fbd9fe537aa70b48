import nacl from 'tweetnacl';

import { concatBytes, createView, encodeText, splitBytes } from './bytes.js';
import { DatagramType, HEADER_BYTES } from './datagram.js';
import { INSTANCE_ID_BYTES } from './heartbeat.js';
import { PROTOCOL_VERSION } from './version.js';

const TIME_BYTES = 8;
const TAG_BYTES = 32;
const TAG_LABEL = encodeText('Roomchoir clone proof');

/** A truncated SHA-512 with a secret prefix is a MAC: truncation rules out length extension. */
function computeTag(secretKey, recipientInstanceId, signedBytes) {
  return nacl.hash(concatBytes(TAG_LABEL, secretKey, recipientInstanceId, signedBytes)).subarray(0, TAG_BYTES);
}

/** Proves to one running instance that another holds the same secret key. It is void after either restarts. */
export function encodeCloneProof({ secretKey, instanceId, startedAt }, recipientInstanceId) {
  const time = new Uint8Array(TIME_BYTES);
  createView(time).setFloat64(0, startedAt);
  const signedBytes = concatBytes([PROTOCOL_VERSION, DatagramType.cloneProof], instanceId, time);
  return concatBytes(signedBytes, computeTag(secretKey, recipientInstanceId, signedBytes));
}

/** Returns the sender's `{ instanceId, startedAt }`, or null unless the proof was made for this recipient. */
export function decodeCloneProof(bytes, recipient) {
  const [header, instanceId, time, tag] = splitBytes(bytes, HEADER_BYTES, INSTANCE_ID_BYTES, TIME_BYTES);
  const expectedTag = computeTag(recipient.secretKey, recipient.instanceId, concatBytes(header, instanceId, time));
  return nacl.verify(tag, expectedTag) ? { instanceId, startedAt: createView(time).getFloat64(0) } : null;
}
