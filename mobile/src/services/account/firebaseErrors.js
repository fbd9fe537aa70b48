const ACCOUNT_CODES_BY_FIREBASE_CODE = {
  'auth/invalid-credential': 'invalidCredentials',
  'auth/user-not-found': 'invalidCredentials',
  'auth/wrong-password': 'invalidCredentials',
  'auth/invalid-email': 'invalidEmail',
  'auth/email-already-in-use': 'emailInUse',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'tooManyRequests',
  'auth/user-disabled': 'userDisabled',
  'auth/invalid-refresh-token': 'sessionExpired',
  'auth/invalid-user-token': 'sessionExpired',
  'auth/null-user': 'sessionExpired',
  'auth/user-token-expired': 'sessionExpired',
  'auth/network-request-failed': 'unreachable',
  'auth/timeout': 'unreachable',
  'functions/deadline-exceeded': 'unreachable',
  // The SDK reports a failed fetch as `internal`.
  'functions/internal': 'unreachable',
  'functions/unavailable': 'unreachable',
  'functions/resource-exhausted': 'tooManyRequests',
  'functions/data-loss': 'backupDamaged',
};

/** Converts a Firebase SDK error to one whose `code` has a translation under `account:errors`. */
export function convertFirebaseError(error) {
  const code = error.details?.reason ?? ACCOUNT_CODES_BY_FIREBASE_CODE[error.code] ?? 'unknown';
  return Object.assign(new Error(error.message, { cause: error }), { code });
}
