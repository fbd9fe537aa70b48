import { z } from 'zod';

import { ROLES } from '../model/limits.js';
import { KEY_BYTES } from './box.js';
import { concatBytes, decodeJson, encodeJson, splitBytes } from './bytes.js';
import { DatagramType } from './datagram.js';
import { deviceMetadataSchema } from './messages.js';
import { PROTOCOL_VERSION } from './version.js';

export const INSTANCE_ID_BYTES = 8;
const FLAGS_INDEX = 2;
const REPLY_REQUESTED_FLAG = 1;

const descriptionSchema = deviceMetadataSchema.extend({ role: z.enum(ROLES).catch('idle') });

/** The part of a heartbeat that stays the same for as long as its sender does not change. */
export const getHeartbeatBody = (bytes) => bytes.subarray(FLAGS_INDEX + 1);

export const hasReplyRequest = (bytes) => (bytes[FLAGS_INDEX] & REPLY_REQUESTED_FLAG) !== 0;

/** Every protocol version keeps this layout, so that two devices can tell which of them needs an update. */
export function encodeHeartbeat({ version = PROTOCOL_VERSION, publicKey, instanceId, isReplyRequested, ...sender }) {
  const flags = isReplyRequested ? REPLY_REQUESTED_FLAG : 0;
  const description = encodeJson({ name: sender.name, platform: sender.platform, role: sender.role });
  return concatBytes([version, DatagramType.heartbeat, flags], publicKey, instanceId, description);
}

export function decodeHeartbeat(bytes) {
  if (bytes[1] !== DatagramType.heartbeat) return null;
  const [publicKey, instanceId, json] = splitBytes(getHeartbeatBody(bytes), KEY_BYTES, INSTANCE_ID_BYTES);
  const description = decodeJson(json, descriptionSchema);
  if (!description) return null;
  return { version: bytes[0], publicKey, instanceId, isReplyRequested: hasReplyRequest(bytes), ...description };
}
