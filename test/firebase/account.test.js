import assert from 'node:assert/strict';
import { once, EventEmitter } from 'node:events';
import { describe, it } from 'node:test';

import { HOST_ID } from '../../core/__tests__/backup/builders.js';
import { DEMO_OPTIONS } from '../../dev/firebase/demoProject.mjs';
import { adminAuth, createCredentials, readBackupDocument } from './support/emulators.js';
import { createPhone, createSignedUpPhone } from './support/phones.js';

async function getSentMailTypes(email) {
  const url = `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/emulator/v1/projects/${DEMO_OPTIONS.projectId}/oobCodes`;
  const { oobCodes } = await (await fetch(url)).json();
  return oobCodes.filter((mail) => mail.email === email).map((mail) => mail.requestType);
}

describe('signing in', () => {
  it('is the first thing that connects to Firebase', async (context) => {
    const phone = await createPhone(context);
    await phone.room.commands.updateSettings({ theme: 'dark' });
    await phone.relaunchApp();
    await phone.syncBackup();
    assert.equal(phone.connectApi.mock.callCount(), 0);
  });

  it('accepts an address with capitals and surrounding spaces', async (context) => {
    const { credentials } = await createSignedUpPhone(context);
    const phone = await createPhone(context);
    const { user } = await phone.signIn({ ...credentials, email: ` ${credentials.email.toUpperCase()} ` });
    assert.equal(user.email, credentials.email);
  });

  it('gives the same error for a wrong password and an unknown address', async (context) => {
    const { credentials } = await createSignedUpPhone(context);
    const phone = await createPhone(context);
    await assert.rejects(phone.signIn({ ...credentials, password: 'mistyped' }), { code: 'invalidCredentials' });
    await assert.rejects(phone.signIn(createCredentials()), { code: 'invalidCredentials' });
  });

  it("is asked for again when Firebase's own session is gone at launch", async (context) => {
    const { phone } = await createSignedUpPhone(context);
    phone.account.close();
    await phone.api.signOut();
    await phone.relaunchApp();
    const { user, errorCode } = await phone.waitForAccount((state) => state.errorCode);
    assert.deepEqual({ user, errorCode }, { user: null, errorCode: 'sessionExpired' });
  });

  it('persists across a relaunch', async (context) => {
    const { phone, userId } = await createSignedUpPhone(context);
    await phone.relaunchApp();
    assert.equal((await phone.waitForSync()).user.id, userId);
  });
});

it('creating an account refuses an address that has one', async (context) => {
  const { credentials } = await createSignedUpPhone(context);
  const phone = await createPhone(context);
  await assert.rejects(phone.account.commands.signUp(credentials), { code: 'emailInUse' });
});

describe('resetting a password', () => {
  it('sends the reset mail', async (context) => {
    const { phone, credentials } = await createSignedUpPhone(context);
    await phone.account.commands.resetPassword({ email: `${credentials.email.toUpperCase()} ` });
    assert.deepEqual(await getSentMailTypes(credentials.email), ['PASSWORD_RESET']);
  });

  it('does not reveal that an address has no account', async (context) => {
    const phone = await createPhone(context);
    await assert.doesNotReject(phone.account.commands.resetPassword(createCredentials()));
  });
});

describe('saving', () => {
  it('follows a change without being asked', async (context) => {
    const { phone } = await createSignedUpPhone(context);
    const { lastBackupAt } = phone.account.store.getState();
    await phone.room.commands.updateSettings({ theme: 'dark' });
    await phone.waitForAccount((state) => state.lastBackupAt > lastBackupAt);
    assert.equal((await phone.readStoredBackup()).settings.theme, 'dark');
  });

  it('stores only settings, trusted hosts and route profiles', async (context) => {
    const { phone } = await createSignedUpPhone(context);
    await phone.room.commands.updatePreferences({ volumeLimit: 60 });
    await phone.room.commands.trustHost(HOST_ID);
    await phone.updateBluetoothProfile({ measuredLatencyMs: 180 });
    await phone.syncBackup();

    const document = await phone.readStoredBackup();
    const listFields = (record) => Object.keys(record).sort().join(' ');
    assert.deepEqual(
      [document, document.settings, ...document.trustedHosts, ...document.routeProfiles].map(listFields),
      [
        'deletedRoutes revokedHosts routeProfiles settings trustedHosts version',
        'bufferMode language startOnBoot theme updatedAt',
        'grantedAt hostId hostName',
        'label manualOffsetMs measuredLatencyMs routeKey updatedAt',
      ],
    );
  });

  it('is skipped when the backup is up to date', async (context) => {
    const { phone } = await createSignedUpPhone(context);
    const saveBackup = context.mock.method(phone.api, 'saveBackup');
    await phone.syncBackup();
    assert.equal(saveBackup.mock.callCount(), 0);
  });

  it('is retried at the next launch after Firebase was unreachable', async (context) => {
    const { phone } = await createSignedUpPhone(context);
    phone.setFunctionsReachable(false);
    await phone.room.commands.updateSettings({ theme: 'dark' });
    await phone.syncBackup({ expectedErrorCode: 'unreachable' });

    phone.setFunctionsReachable(true);
    await phone.relaunchApp();
    await phone.waitForSync();
    assert.equal((await phone.readStoredBackup()).settings.theme, 'dark');
  });

  it('keeps a setting that was changed back after the response to a save was lost', async (context) => {
    const { phone } = await createSignedUpPhone(context);
    const { saveBackup } = phone.api;
    async function saveAndTimeOut(backup) {
      await saveBackup(backup);
      throw Object.assign(new Error('Timeout'), { code: 'unreachable' });
    }
    context.mock.method(phone.api, 'saveBackup', saveAndTimeOut, { times: 1 });
    await phone.room.commands.updateSettings({ theme: 'dark' });
    await phone.syncBackup({ expectedErrorCode: 'unreachable' });

    await phone.room.commands.updateSettings({ theme: 'system' });
    await phone.syncBackup();
    assert.equal((await phone.readStoredBackup()).settings.theme, 'system');
  });
});

describe('while a load is slow', () => {
  /** Signs a new phone in to an account whose language is French. Its first load completes at `finishLoad()`. */
  async function signInWithSlowLoad(context) {
    const { phone: oldPhone, credentials } = await createSignedUpPhone(context);
    await oldPhone.room.commands.updateSettings({ language: 'fr' });
    await oldPhone.syncBackup();

    const phone = await createPhone(context);
    const events = new EventEmitter();
    const { loadBackup } = phone.api;
    async function loadSlowly() {
      const backup = await loadBackup();
      events.emit('loaded');
      await once(events, 'finish');
      return backup;
    }
    context.mock.method(phone.api, 'loadBackup', loadSlowly, { times: 1 });
    await Promise.all([phone.account.commands.signIn(credentials), once(events, 'loaded')]);
    const nextSync = phone.account.commands.syncBackup();
    function finishLoad() {
      events.emit('finish');
      return nextSync;
    }
    return { phone, finishLoad };
  }

  it('a changed setting applies at once and survives the restore', async (context) => {
    const { phone, finishLoad } = await signInWithSlowLoad(context);
    await phone.room.commands.updateSettings({ theme: 'dark' });
    await finishLoad();
    const { language, theme } = phone.room.getState('settings');
    assert.deepEqual({ language, theme }, { language: 'fr', theme: 'dark' });
  });

  it('signing out discards its result', async (context) => {
    const { phone, finishLoad } = await signInWithSlowLoad(context);
    await phone.account.commands.signOut();
    await finishLoad();
    assert.equal(phone.room.getState('settings').language, 'en');
  });
});

describe('signing out', () => {
  it('stops saving', async (context) => {
    const { phone, userId } = await createSignedUpPhone(context);
    await phone.account.commands.signOut();
    await phone.room.commands.updateSettings({ theme: 'dark' });
    await phone.syncBackup();
    assert.equal((await readBackupDocument(userId)).settings.theme, 'system');
  });

  it('leaves no address in storage', async (context) => {
    const { phone, credentials } = await createSignedUpPhone(context);
    await phone.account.commands.signOut();
    assert.doesNotMatch(JSON.stringify(phone.room.storage.getSnapshot()), new RegExp(credentials.email));
  });
});

describe('deleting the account', () => {
  it('removes the user and keeps the local settings', async (context) => {
    const { phone, userId } = await createSignedUpPhone(context);
    await phone.room.commands.updateSettings({ theme: 'dark' });
    await phone.account.commands.deleteAccount();
    await assert.rejects(adminAuth.getUser(userId), { code: 'auth/user-not-found' });
    assert.equal(phone.account.store.getState().user, null);
    assert.equal(phone.room.getState('settings').theme, 'dark');
  });

  it('stays signed in when Firebase is unreachable', async (context) => {
    const { phone, userId } = await createSignedUpPhone(context);
    phone.setFunctionsReachable(false);
    await assert.rejects(phone.account.commands.deleteAccount(), { code: 'unreachable' });
    assert.equal(phone.account.store.getState().user.id, userId);
  });

  it('signs another phone out at its next sync, which stores nothing', async (context) => {
    const { phone, credentials, userId } = await createSignedUpPhone(context);
    const otherPhone = await createPhone(context);
    await otherPhone.signIn(credentials);
    await phone.account.commands.deleteAccount();
    await otherPhone.syncBackup({ expectedErrorCode: 'sessionExpired' });
    assert.equal(otherPhone.account.store.getState().user, null);
    assert.equal(await readBackupDocument(userId), undefined);
  });
});
