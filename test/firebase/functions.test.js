import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { MAX_BACKUP_ENTRY_COUNT, MAX_BACKUP_SIZE_BYTES } from '@roomchoir/core/backup/schema.js';
import { createUserWithEmailAndPassword } from 'firebase/auth';

import {
  buildBackup,
  buildDeviceId,
  buildHost,
  buildProfile,
  buildSettings,
  HOST_ID,
} from '../../core/__tests__/backup/builders.js';
import { DEMO_OPTIONS } from '../../dev/firebase/demoProject.mjs';
import {
  adminAuth,
  createClient,
  createCredentials,
  getBackupDocument,
  readBackupDocument,
} from './support/emulators.js';

const UNAUTHENTICATED = { status: 'UNAUTHENTICATED' };
const TOO_LARGE = { status: 'INVALID_ARGUMENT', details: { reason: 'backupTooLarge' } };

/** Uses the callable protocol directly, so that a test chooses the token. Rejects with the response's `error`. */
async function callFunction(name, idToken, data = null) {
  const url = `http://${process.env.FUNCTIONS_EMULATOR_HOST}/${DEMO_OPTIONS.projectId}/us-central1/${name}`;
  const headers = { 'Content-Type': 'application/json', ...(idToken && { Authorization: `Bearer ${idToken}` }) };
  const response = await fetch(url, { method: 'POST', headers, body: JSON.stringify({ data }) });
  const { result, error } = await response.json();
  if (error) throw Object.assign(new Error(), error);
  return result;
}

async function createUser(context) {
  const { email, password } = createCredentials();
  const { user } = await createUserWithEmailAndPassword(createClient(context).auth, email, password);
  const idToken = await user.getIdToken();
  return {
    id: user.uid,
    saveBackup: (backup) => callFunction('saveBackup', idToken, { backup }),
    loadBackup: async () => (await callFunction('loadBackup', idToken)).backup,
    deleteAccount: () => callFunction('deleteAccount', idToken),
  };
}

describe('token verification', () => {
  for (const name of ['saveBackup', 'loadBackup', 'deleteAccount']) {
    it(`${name} refuses a request without a token`, async () => {
      await assert.rejects(callFunction(name, null, { backup: buildBackup() }), UNAUTHENTICATED);
    });

    it(`${name} refuses a malformed token`, async () => {
      await assert.rejects(callFunction(name, 'not-a-token', { backup: buildBackup() }), UNAUTHENTICATED);
    });

    it(`${name} refuses a disabled user's token`, async (context) => {
      const user = await createUser(context);
      await adminAuth.updateUser(user.id, { disabled: true });
      await assert.rejects(user[name](buildBackup()), UNAUTHENTICATED);
    });
  }

  it("loadBackup refuses a deleted user's token", async (context) => {
    const user = await createUser(context);
    await user.deleteAccount();
    await assert.rejects(user.loadBackup(), UNAUTHENTICATED);
  });

  it("saveBackup refuses a deleted user's token and stores nothing", async (context) => {
    const user = await createUser(context);
    await user.deleteAccount();
    await assert.rejects(user.saveBackup(buildBackup()), UNAUTHENTICATED);
    assert.equal(await readBackupDocument(user.id), undefined);
  });
});

describe('saveBackup and loadBackup', () => {
  it('return what was saved', async (context) => {
    const user = await createUser(context);
    const backup = buildBackup({
      settings: buildSettings({ language: 'fr', updatedAt: 1000 }),
      trustedHosts: [buildHost({ hostName: 'Zoë’s <b>Mac</b> 🎵' })],
      routeProfiles: [buildProfile({ routeKey: 'bluez_sink.AA_BB/a2dp', measuredLatencyMs: null })],
      deletedRoutes: [{ key: '__wired__', removedAt: 1000 }],
    });
    await user.saveBackup(backup);
    assert.deepEqual(await user.loadBackup(), backup);
  });

  it("never return another user's backup", async (context) => {
    const [firstUser, secondUser] = [await createUser(context), await createUser(context)];
    await firstUser.saveBackup(buildBackup());
    assert.equal(await secondUser.loadBackup(), null);
  });

  it('keep the entries of two concurrent saves', async (context) => {
    const user = await createUser(context);
    const hosts = [1, 2].map((index) => buildHost({ hostId: buildDeviceId(index) }));
    await Promise.all(hosts.map((host) => user.saveBackup(buildBackup({ trustedHosts: [host] }))));
    assert.deepEqual((await user.loadBackup()).trustedHosts, hosts);
  });

  it('keep a host revoked when a stale copy is saved', async (context) => {
    const user = await createUser(context);
    await user.saveBackup(buildBackup({ revokedHosts: [{ key: HOST_ID, removedAt: 2000 }] }));
    await user.saveBackup(buildBackup({ trustedHosts: [buildHost({ grantedAt: 1000 })] }));
    assert.deepEqual((await user.loadBackup()).trustedHosts, []);
  });

  it('neither change nor return server fields', async (context) => {
    const user = await createUser(context);
    await getBackupDocument(user.id).set({ role: 'member' });
    await user.saveBackup(buildBackup());
    assert.deepEqual(await user.loadBackup(), buildBackup());
    assert.deepEqual(await readBackupDocument(user.id), buildBackup({ role: 'member' }));
  });

  for (const [description, storedBackup, status] of [
    ['of a later version', buildBackup({ version: 2 }), 'FAILED_PRECONDITION'],
    ['that is damaged', buildBackup({ trustedHosts: [{}] }), 'DATA_LOSS'],
  ]) {
    it(`do not overwrite a stored backup ${description}`, async (context) => {
      const user = await createUser(context);
      await getBackupDocument(user.id).set(storedBackup);
      await assert.rejects(user.saveBackup(buildBackup()), { status });
      assert.deepEqual(await readBackupDocument(user.id), storedBackup);
    });
  }
});

describe('saveBackup validation', () => {
  const invalidCases = [
    ['a role', { role: 'admin' }, /role/],
    ['a paid flag in the settings', { settings: buildSettings({ isPaid: true }) }, /isPaid/],
    ['an unknown version', { version: 2 }, /backup\.version/],
    ['an unknown language', { settings: buildSettings({ language: 'es' }) }, /settings\.language/],
    ['a missing list', { trustedHosts: undefined }, /backup\.trustedHosts/],
    ['a host id that is not a UUID', { trustedHosts: [buildHost({ hostId: '42' })] }, /trustedHosts\.0\.hostId/],
    ['a host name of 41 characters', { trustedHosts: [buildHost({ hostName: 'x'.repeat(41) })] }, /hostName/],
    ['a duplicate host', { trustedHosts: [buildHost(), buildHost()] }, /Duplicate hostId/],
    ['a latency of 501 ms', { routeProfiles: [buildProfile({ measuredLatencyMs: 501 })] }, /measuredLatencyMs/],
    ['an offset of -201 ms', { routeProfiles: [buildProfile({ manualOffsetMs: -201 })] }, /manualOffsetMs/],
    ['a tuned delay', { routeProfiles: [buildProfile({ tunedDelayUs: 5 })] }, /tunedDelayUs/],
    ['the route key __proto__', { routeProfiles: [buildProfile({ routeKey: '__proto__' })] }, /routeKey/],
    ['a negative removal time', { revokedHosts: [{ key: HOST_ID, removedAt: -1 }] }, /removedAt/],
  ];
  for (const [description, overrides, message] of invalidCases) {
    it(`refuses ${description} and names the field`, async (context) => {
      const user = await createUser(context);
      await assert.rejects(user.saveBackup(buildBackup(overrides)), { status: 'INVALID_ARGUMENT', message });
    });
  }

  it('refuses a backup that is not an object', async (context) => {
    const user = await createUser(context);
    for (const backup of [undefined, null, 'text', 7, []]) {
      await assert.rejects(user.saveBackup(backup), { status: 'INVALID_ARGUMENT' });
    }
  });

  it('refuses a backup over the size limit', async (context) => {
    const user = await createUser(context);
    const trustedHosts = [buildHost({ hostName: 'x'.repeat(MAX_BACKUP_SIZE_BYTES) })];
    await assert.rejects(user.saveBackup(buildBackup({ trustedHosts })), TOO_LARGE);
  });

  it('refuses a save whose merge would exceed the entry limit, and keeps the stored backup', async (context) => {
    const user = await createUser(context);
    const [extraHost, ...trustedHosts] = Array.from({ length: MAX_BACKUP_ENTRY_COUNT + 1 }, (_, index) =>
      buildHost({ hostId: buildDeviceId(index) }),
    );
    await user.saveBackup(buildBackup({ trustedHosts }));
    await assert.rejects(user.saveBackup(buildBackup({ trustedHosts: [extraHost] })), TOO_LARGE);
    assert.deepEqual((await user.loadBackup()).trustedHosts, trustedHosts);
  });
});

describe('deleteAccount', () => {
  it('removes the document and the user', async (context) => {
    const user = await createUser(context);
    await user.saveBackup(buildBackup());
    await user.deleteAccount();
    assert.equal(await readBackupDocument(user.id), undefined);
    await assert.rejects(adminAuth.getUser(user.id), { code: 'auth/user-not-found' });
  });

  it('succeeds when it runs twice', async (context) => {
    const user = await createUser(context);
    await user.deleteAccount();
    await assert.doesNotReject(user.deleteAccount());
  });

  it('removes a document whose user is already deleted', async (context) => {
    const user = await createUser(context);
    await user.saveBackup(buildBackup());
    await adminAuth.deleteUser(user.id);
    await user.deleteAccount();
    assert.equal(await readBackupDocument(user.id), undefined);
  });
});
