import { FirebaseError } from 'firebase/app';
import {
  createUserWithEmailAndPassword,
  onAuthStateChanged,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  signOut,
} from 'firebase/auth';
import { httpsCallable } from 'firebase/functions';

import { convertFirebaseError } from './firebaseErrors.js';

/** Long enough for a cold start on a slow connection. The SDK's default is 70 s. */
const CALL_TIMEOUT_MS = 30_000;

const pickUserFields = (firebaseUser) => ({ id: firebaseUser.uid, email: firebaseUser.email });

function wrapErrors(request) {
  return async (...args) => {
    try {
      return await request(...args);
    } catch (error) {
      throw convertFirebaseError(error);
    }
  };
}

/** The app's whole interface to Firebase. `auth` and `functions` are initialized SDK instances. */
export function createFirebaseApi({ auth, functions }) {
  async function callFunction(name, data) {
    await auth.authStateReady();
    if (!auth.currentUser) throw new FirebaseError('auth/null-user', `${name} requires a signed-in user.`);
    const callable = httpsCallable(functions, name, { timeout: CALL_TIMEOUT_MS });
    try {
      return (await callable(data)).data;
    } catch (error) {
      if (error.code !== 'functions/unauthenticated' || !auth.currentUser) throw error;
      // A wall-clock change can leave an expired token in the cache. The refresh rejects if the session has ended.
      await auth.currentUser.getIdToken(/* forceRefresh */ true);
      return (await callable(data)).data;
    }
  }

  async function signIn({ email, password }) {
    const { user } = await signInWithEmailAndPassword(auth, email, password);
    return pickUserFields(user);
  }

  async function signUp({ email, password }) {
    const { user } = await createUserWithEmailAndPassword(auth, email, password);
    return pickUserFields(user);
  }

  async function resetPassword({ email, language }) {
    auth.languageCode = language;
    try {
      await sendPasswordResetEmail(auth, email);
    } catch (error) {
      // The result must not reveal whether the address has an account.
      if (error.code !== 'auth/user-not-found') throw error;
    }
  }

  return {
    signIn: wrapErrors(signIn),
    signUp: wrapErrors(signUp),
    resetPassword: wrapErrors(resetPassword),
    signOut: wrapErrors(() => signOut(auth)),
    loadBackup: wrapErrors(async () => (await callFunction('loadBackup')).backup),
    saveBackup: wrapErrors((backup) => callFunction('saveBackup', { backup })),
    deleteAccount: wrapErrors(() => callFunction('deleteAccount')),
    subscribeToUserId: (listener) => onAuthStateChanged(auth, (user) => listener(user?.uid ?? null)),
  };
}
