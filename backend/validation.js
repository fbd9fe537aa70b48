import {
  BACKUP_VERSION,
  backupSchema,
  MAX_BACKUP_ENTRY_COUNT,
  MAX_BACKUP_SIZE_BYTES,
} from '@roomchoir/core/backup/schema.js';
import { HttpsError } from 'firebase-functions/https';

// Strips the server's own fields from a stored document.
const storedBackupSchema = backupSchema.strip();

export function assertWithinLimits(backup) {
  const sizeBytes = Buffer.byteLength(JSON.stringify(backup));
  if (sizeBytes > MAX_BACKUP_SIZE_BYTES) {
    throw createTooLargeError(`backup is ${sizeBytes} bytes; the limit is ${MAX_BACKUP_SIZE_BYTES}.`);
  }
  for (const field of ['trustedHosts', 'routeProfiles']) {
    if (backup[field]?.length > MAX_BACKUP_ENTRY_COUNT) {
      throw createTooLargeError(`backup.${field} has more than ${MAX_BACKUP_ENTRY_COUNT} entries.`);
    }
  }
}

export function parseIncomingBackup(backup) {
  if (!backup) throw new HttpsError('invalid-argument', 'data.backup is required.');
  assertWithinLimits(backup);
  const result = backupSchema.safeParse(backup);
  if (!result.success) throw new HttpsError('invalid-argument', describeFirstIssue(result.error));
  return result.data;
}

/** Returns null when `documentData` holds no backup. An unreadable one throws, so that it is never overwritten. */
export function parseStoredBackup(documentData) {
  if (documentData?.version === undefined) return null;
  if (documentData.version > BACKUP_VERSION) {
    const message = `The stored backup has version ${documentData.version}; this server reads ${BACKUP_VERSION}.`;
    throw new HttpsError('failed-precondition', message, { reason: 'updateNeeded' });
  }
  const result = storedBackupSchema.safeParse(documentData);
  if (!result.success) throw new HttpsError('data-loss', `Stored ${describeFirstIssue(result.error)}`);
  return result.data;
}

function createTooLargeError(message) {
  return new HttpsError('invalid-argument', message, { reason: 'backupTooLarge' });
}

function describeFirstIssue({ issues: [issue] }) {
  return `${['backup', ...issue.path].join('.')}: ${issue.message}`;
}
