import { getAuth } from 'firebase-admin/auth';
import { HttpsError } from 'firebase-functions/https';

const USER_NOT_FOUND = 'auth/user-not-found';
const REFUSED_TOKEN_CODES = [
  USER_NOT_FOUND,
  'auth/user-disabled',
  'auth/id-token-revoked',
  'auth/id-token-expired',
  'auth/argument-error',
];

/** Returns the uid of the ID token in the Authorization header, whose signature onCall has verified. */
export function getUserId(request) {
  if (!request.auth?.uid) throw new HttpsError('unauthenticated', 'The request has no valid ID token.');
  return request.auth.uid;
}

/** An ID token stays valid for up to an hour after its user is deleted, disabled or given a new password. */
export async function verifyActiveUser(request, { allowDeleted = false } = {}) {
  try {
    await getAuth().verifyIdToken(request.auth.rawToken, /* checkRevoked */ true);
  } catch (error) {
    if (allowDeleted && error.code === USER_NOT_FOUND) return;
    if (!REFUSED_TOKEN_CODES.includes(error.code)) throw error;
    throw new HttpsError('unauthenticated', `The ID token was refused (${error.code}).`);
  }
}

export async function deleteUser(userId) {
  try {
    await getAuth().deleteUser(userId);
  } catch (error) {
    if (error.code !== USER_NOT_FOUND) throw error;
  }
}
