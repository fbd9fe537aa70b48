import { initializeApp } from 'firebase-admin/app';
import { onCall } from 'firebase-functions/https';

import { deleteBackup, readBackup, writeBackup } from './backups.js';
import { deleteUser, getUserId, verifyActiveUser } from './users.js';
import { parseIncomingBackup } from './validation.js';

// Each instance serves 80 concurrent requests; the limit bounds the bill.
const CALLABLE_OPTIONS = { maxInstances: 10 };

initializeApp();

/** Merges `data.backup` into the caller's document. */
export const saveBackup = onCall(CALLABLE_OPTIONS, async (request) => {
  const userId = getUserId(request);
  const backup = parseIncomingBackup(request.data?.backup);
  await writeBackup(userId, backup, () => verifyActiveUser(request));
});

/** Returns `{ backup }`, which is null until the caller has saved one. */
export const loadBackup = onCall(CALLABLE_OPTIONS, async (request) => {
  const userId = getUserId(request);
  await verifyActiveUser(request);
  return { backup: await readBackup(userId) };
});

/** Deletes the caller and the caller's document. A repeated call succeeds, and completes an interrupted one. */
export const deleteAccount = onCall(CALLABLE_OPTIONS, async (request) => {
  const userId = getUserId(request);
  await verifyActiveUser(request, { allowDeleted: true });
  await deleteBackup(userId);
  await deleteUser(userId);
  // Another device may have saved between the two steps above.
  await deleteBackup(userId);
});
