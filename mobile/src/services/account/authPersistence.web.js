import { browserLocalPersistence } from 'firebase/auth';

/** The web build of firebase/auth has no AsyncStorage adapter. Both use localStorage there. */
export function createAuthPersistence() {
  return browserLocalPersistence;
}
