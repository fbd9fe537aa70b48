// eslint-disable-next-line import/named -- exported only under the package's react-native condition
import { getReactNativePersistence } from 'firebase/auth';

export function createAuthPersistence(asyncStorage) {
  return getReactNativePersistence(asyncStorage);
}
