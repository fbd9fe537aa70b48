import { getReactNativePersistence } from 'firebase/auth';

export function createAuthPersistence(asyncStorage) {
  return getReactNativePersistence(asyncStorage);
}
