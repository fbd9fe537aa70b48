import base64 from 'base64-js';
import { v5 as createNameBasedUuid } from 'uuid';
import { z } from 'zod';

import { deriveKeyPair, generateKey } from '../protocol/box.js';
import { INSTANCE_ID_BYTES } from '../protocol/heartbeat.js';

/** The version is part of the key, so that another format never overwrites this one. */
const SECRET_STORAGE_KEY = 'roomchoir.secretKey.v1';
/** Chosen at random, once. Changing it would change every device's id. */
const DEVICE_ID_NAMESPACE = '6f1d0b52-7c3e-4a89-9d41-b2e85a7c30f6';

/** 32 bytes in base64. */
const secretKeyTextSchema = z
  .string()
  .trim()
  .regex(/^[A-Za-z0-9+/]{43}=$/);

export const deriveDeviceId = (publicKey) => createNameBasedUuid(publicKey, DEVICE_ID_NAMESPACE);

function deriveIdentity(secretKey) {
  const keyPair = deriveKeyPair(secretKey);
  return { id: deriveDeviceId(keyPair.publicKey), keyPair };
}

async function generateIdentity({ secrets, cipher }) {
  const secretKey = generateKey(cipher);
  await secrets.setItem(SECRET_STORAGE_KEY, base64.fromByteArray(secretKey));
  return deriveIdentity(secretKey);
}

/**
 * Resolves to `{ id, keyPair, wasDamaged }`, and creates the key on first use. Rejects when `secrets` does: a locked
 * keychain must not cost a device its identity.
 */
export async function loadIdentity({ secrets, cipher }) {
  const text = (await secrets.getItem(SECRET_STORAGE_KEY)) ?? null;
  const { success, data } = secretKeyTextSchema.safeParse(text);
  if (success) return { ...deriveIdentity(base64.toByteArray(data)), wasDamaged: false };
  if (text !== null) await secrets.setItem(`${SECRET_STORAGE_KEY}.damaged`, text);
  return { ...(await generateIdentity({ secrets, cipher })), wasDamaged: text !== null };
}

/** Holds the key pair, which stays out of the stores, and what tells this run of the device from any other. */
export function createIdentity({ ports, stores }, initialKeyPair) {
  let keyPair = initialKeyPair;

  function getMetadata() {
    const { name, platform } = stores.identity.getState();
    return { name, platform };
  }

  async function replaceKeyPair() {
    const replacement = await generateIdentity(ports);
    keyPair = replacement.keyPair;
    stores.identity.setState({ id: replacement.id });
  }

  return {
    instanceId: ports.cipher.getRandomBytes(INSTANCE_ID_BYTES),
    startedAt: ports.clock.getWallTimeMs(),
    getKeyPair: () => keyPair,
    getMetadata,
    replaceKeyPair,
  };
}
