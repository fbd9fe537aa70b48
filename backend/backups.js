import { mergeBackups } from '@roomchoir/core/backup/mergeBackups.js';
import { getFirestore } from 'firebase-admin/firestore';

import { assertWithinLimits, parseStoredBackup } from './validation.js';

const getBackupDocument = (userId) => getFirestore().collection('backups').doc(userId);

export async function readBackup(userId) {
  const snapshot = await getBackupDocument(userId).get();
  return parseStoredBackup(snapshot.data());
}

/** `verifyUser` runs while the document is locked, so a concurrent deleteAccount cannot leave a document behind. */
export async function writeBackup(userId, incoming, verifyUser) {
  const document = getBackupDocument(userId);
  await getFirestore().runTransaction(async (transaction) => {
    const snapshot = await transaction.get(document);
    await verifyUser();
    const stored = parseStoredBackup(snapshot.data());
    const merged = stored ? mergeBackups(stored, incoming) : incoming;
    assertWithinLimits(merged);
    // mergeFields leaves the server's own fields in place.
    transaction.set(document, merged, { mergeFields: Object.keys(merged) });
  });
}

export async function deleteBackup(userId) {
  await getBackupDocument(userId).delete();
}
