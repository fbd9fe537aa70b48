import AsyncStorage from '@react-native-async-storage/async-storage';

import { createAccount } from './createAccount.js';

const FIREBASE_OPTIONS = {
  apiKey: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
  projectId: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
  appId: process.env.EXPO_PUBLIC_FIREBASE_APP_ID,
};

async function connectApi() {
  // Imported on demand, so that a signed-out launch does not evaluate the SDK.
  const { createFirebaseApi, initializeFirebase } = await import('./initializeFirebase.js');
  return createFirebaseApi(initializeFirebase({ options: FIREBASE_OPTIONS, storage: AsyncStorage }));
}

/** Creates the account for the Firebase project that this build was configured with, if any. */
export function createConfiguredAccount(device) {
  const isConfigured = Boolean(FIREBASE_OPTIONS.apiKey && FIREBASE_OPTIONS.projectId);
  return createAccount({ device, storage: AsyncStorage, connectApi: isConfigured ? connectApi : null });
}
