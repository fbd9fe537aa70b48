import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase/app';
import { initializeAuth } from 'firebase/auth';
import { getFunctions } from 'firebase/functions';
import { initializeApp as initializeAdminApp } from 'firebase-admin/app';
import { getAuth as getAdminAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';

import { connectEmulators } from '../../../dev/firebase/connectEmulators.mjs';
import { DEMO_OPTIONS } from '../../../dev/firebase/demoProject.mjs';

function getEmulatorPort(variableName) {
  if (!process.env[variableName]) throw new Error(`${variableName} is not set. Run: npm test -- firebase`);
  return Number(process.env[variableName].split(':')[1]);
}

export const EMULATORS = {
  authPort: getEmulatorPort('FIREBASE_AUTH_EMULATOR_HOST'),
  functionsPort: getEmulatorPort('FUNCTIONS_EMULATOR_HOST'),
};

const adminApp = initializeAdminApp({ projectId: DEMO_OPTIONS.projectId });

export const adminAuth = getAdminAuth(adminApp);

export function getBackupDocument(userId) {
  return getFirestore(adminApp).doc(`backups/${userId}`);
}

export async function readBackupDocument(userId) {
  return (await getBackupDocument(userId).get()).data();
}

/** Each test has its own user, so test files can share the emulators concurrently. */
export function createCredentials() {
  return { email: `user-${randomUUID().slice(0, 13)}@example.test`, password: 'test-password' };
}

/** Returns client SDK instances on the emulators, which are deleted when the node:test `context` ends. */
export function createClient(context) {
  const app = initializeApp(DEMO_OPTIONS, randomUUID());
  const client = { auth: initializeAuth(app), functions: getFunctions(app) };
  connectEmulators(client, EMULATORS);
  context.after(() => deleteApp(app));
  return client;
}
