import { createError, parseInput } from '@roomchoir/core/model/errors.js';
import { createStore } from 'zustand/vanilla';

import { startBackupSync } from './backupSync.js';
import { resetPasswordSchema, signInSchema, signUpSchema } from './credentials.js';
import { createSessionRecord, readSessionRecord, removeSessionRecord, writeSessionRecord } from './sessionRecord.js';

const SIGNED_OUT_STATE = { user: null, lastBackupAt: null, isSyncing: false, errorCode: null };

/**
 * Creates the optional account of `device`. `connectApi` resolves to the result of createFirebaseApi, and is null in
 * a build without a Firebase project. It is not called until someone signs in, or was signed in at the last launch.
 */
export function createAccount({ device, storage, connectApi }) {
  const store = createStore(() => SIGNED_OUT_STATE);
  let apiPromise = null;
  let unsubscribeFromUserId = null;
  let backupSync = null;

  async function openApi() {
    if (!connectApi) throw createError('unsupported', 'This build has no Firebase project.');
    const api = await connectApi();
    unsubscribeFromUserId = api.subscribeToUserId(handleUserId);
    return api;
  }

  function getApi() {
    apiPromise ??= openApi().catch((error) => {
      apiPromise = null;
      throw error;
    });
    return apiPromise;
  }

  function startSession(record) {
    backupSync?.stop();
    store.setState({ ...SIGNED_OUT_STATE, user: record.user, lastBackupAt: record.lastBackupAt, isSyncing: true });
    backupSync = startBackupSync({ device, storage, getApi, initialRecord: record, onStatus: handleSyncStatus });
    backupSync.syncBackup();
  }

  async function endSession(errorCode) {
    backupSync?.stop();
    backupSync = null;
    store.setState({ ...SIGNED_OUT_STATE, errorCode });
    await removeSessionRecord(storage);
    const api = await getApi();
    await api.signOut();
  }

  function expireSession() {
    endSession('sessionExpired').catch((error) => console.warn('Failed to clear the expired session.', error));
  }

  function handleUserId(userId) {
    const { user } = store.getState();
    if (user && user.id !== userId) expireSession();
  }

  function handleSyncStatus(status) {
    if (status.errorCode === 'sessionExpired') expireSession();
    else store.setState(status);
  }

  async function resumeSession() {
    const record = await readSessionRecord(storage);
    if (record) startSession(record);
  }

  async function completeSignIn(user) {
    const record = createSessionRecord(user, device.stores.settings.getState());
    await writeSessionRecord(storage, record);
    startSession(record);
  }

  const commands = {
    async signIn(input) {
      const credentials = parseInput(signInSchema, input);
      const api = await getApi();
      await completeSignIn(await api.signIn(credentials));
    },
    async signUp(input) {
      const credentials = parseInput(signUpSchema, input);
      const api = await getApi();
      await completeSignIn(await api.signUp(credentials));
    },
    async resetPassword(input) {
      const { email } = parseInput(resetPasswordSchema, input);
      const api = await getApi();
      await api.resetPassword({ email, language: device.stores.settings.getState().language });
    },
    signOut: () => endSession(null),
    async deleteAccount() {
      const api = await getApi();
      await api.deleteAccount();
      await endSession(null);
    },
    async syncBackup() {
      await backupSync?.syncBackup();
    },
  };

  function close() {
    backupSync?.stop();
    unsubscribeFromUserId?.();
  }

  if (connectApi) {
    // Signing in again replaces an unreadable record.
    resumeSession().catch(() => store.setState({ errorCode: 'sessionExpired' }));
  }
  return { isAvailable: Boolean(connectApi), store, commands, close };
}
