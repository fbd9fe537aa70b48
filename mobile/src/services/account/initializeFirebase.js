import { initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';

import { createAuthPersistence } from './authPersistence';

export { createFirebaseApi } from './firebaseApi.js';

export function initializeFirebase({ options, storage, appName }) {
  const app = initializeApp(options, appName);
  return {
    auth: initializeAuth(app, { persistence: createAuthPersistence(storage) }),
    functions: getFunctions(app),
  };
}
