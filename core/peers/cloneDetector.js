import { areBytesEqual } from '../protocol/bytes.js';
import { decodeCloneProof, encodeCloneProof } from '../protocol/cloneProof.js';

/** The same as for a failed write to `storage`. */
const RETRY_DELAY_MS = 5000;

/**
 * Finds another running device with our key, as after copying a disk image. The one that started later takes a new
 * key. A heartbeat alone, which anyone can copy, changes nothing.
 */
export function createCloneDetector({ ports, scheduler, identity, postNotice }) {
  const { instanceId, startedAt } = identity;
  let isReplacingKey = false;
  let hasFailed = false;

  const getSelf = () => ({ secretKey: identity.getKeyPair().secretKey, instanceId, startedAt });

  function sendProof(recipientInstanceId, endpoint) {
    if (areBytesEqual(recipientInstanceId, instanceId)) return;
    ports.socket.send(encodeCloneProof(getSelf(), recipientInstanceId), [endpoint]);
  }

  function hasStartedBefore(other) {
    if (startedAt !== other.startedAt) return startedAt < other.startedAt;
    return instanceId.join() < other.instanceId.join();
  }

  async function replaceKey() {
    isReplacingKey = true;
    try {
      await identity.replaceKeyPair();
      isReplacingKey = false;
    } catch {
      if (!hasFailed) postNotice('saveFailed');
      hasFailed = true;
      scheduler.startTimeout(replaceKey, RETRY_DELAY_MS);
    }
  }

  function handleProof(bytes, endpoint) {
    const other = decodeCloneProof(bytes, getSelf());
    if (!other || isReplacingKey) return;
    if (hasStartedBefore(other)) sendProof(other.instanceId, endpoint);
    else replaceKey();
  }

  return { sendProof, handleProof };
}
