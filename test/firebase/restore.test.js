import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { buildDeviceId, HOST_ID } from '../../core/__tests__/backup/builders.js';
import { BLUETOOTH_ROUTE } from '../house/index.js';
import { createPhone, createSignedUpPhone } from './support/phones.js';

const YEAR_MS = 365 * 24 * 3600 * 1000;
const CHOSEN_SETTINGS = { language: 'nl', theme: 'dark', bufferMode: 'extraStable' };

const pickChosenFields = ({ language, theme, bufferMode }) => ({ language, theme, bufferMode });

async function syncInOrder(...phones) {
  for (const phone of phones) await phone.syncBackup();
}

for (const [clockDescription, clockErrorMs] of [
  ['a correct clock', 0],
  ['a clock that is a year behind', -YEAR_MS],
  ['a clock that is a year ahead', YEAR_MS],
]) {
  /** `oldPhone` has backed up CHOSEN_SETTINGS, HOST_ID and a Bluetooth offset. `newPhone` is signed out. */
  async function createPhonePair(context) {
    const { phone: oldPhone, credentials } = await createSignedUpPhone(context);
    await oldPhone.room.commands.updateSettings(CHOSEN_SETTINGS);
    await oldPhone.room.commands.trustHost(HOST_ID);
    await oldPhone.updateBluetoothProfile({ manualOffsetMs: 35 });
    await oldPhone.syncBackup();
    return { oldPhone, newPhone: await createPhone(context, { clockErrorMs }), credentials };
  }

  async function createSignedInPair(context) {
    const pair = await createPhonePair(context);
    await pair.newPhone.signIn(pair.credentials);
    return pair;
  }

  describe(`a new phone with ${clockDescription}`, () => {
    it('restores settings, trusted hosts and route profiles', async (context) => {
      const { newPhone } = await createSignedInPair(context);
      assert.deepEqual(pickChosenFields(newPhone.room.getState('settings')), CHOSEN_SETTINGS);
      assert.deepEqual(newPhone.getHostIds(), [HOST_ID]);
      assert.equal(newPhone.getProfile(BLUETOOTH_ROUTE.key).manualOffsetMs, 35);
    });

    it('does not overwrite the backup with defaults after one setting was changed before signing in', async (context) => {
      const { newPhone, credentials } = await createPhonePair(context);
      await newPhone.room.commands.updateSettings({ theme: 'light' });
      await newPhone.signIn(credentials);
      assert.deepEqual(pickChosenFields((await newPhone.readStoredBackup()).settings), CHOSEN_SETTINGS);
    });

    it('saves nothing while loading fails', async (context) => {
      const { oldPhone, newPhone, credentials } = await createPhonePair(context);
      const expectedBackup = await oldPhone.readStoredBackup();
      context.mock.method(newPhone.api, 'loadBackup', () => Promise.reject(new Error('Load failed')));
      await newPhone.signIn(credentials);
      await newPhone.room.commands.updateSettings({ theme: 'light' });
      await newPhone.syncBackup({ expectedErrorCode: 'unknown' });
      assert.deepEqual(await newPhone.readStoredBackup(), expectedBackup);
    });

    it('restores at the next launch after a failed first load, and keeps a change made in between', async (context) => {
      const { newPhone, credentials } = await createPhonePair(context);
      newPhone.setFunctionsReachable(false);
      await newPhone.signIn(credentials);
      await newPhone.room.commands.updateSettings({ theme: 'light' });
      newPhone.setFunctionsReachable(true);
      await newPhone.relaunchApp();
      await newPhone.waitForSync();
      assert.deepEqual(pickChosenFields((await newPhone.readStoredBackup()).settings), {
        ...CHOSEN_SETTINGS,
        theme: 'light',
      });
    });

    it("combines its settings change with the other phone's", async (context) => {
      const { oldPhone, newPhone } = await createSignedInPair(context);
      await oldPhone.room.commands.updateSettings({ language: 'fr' });
      await newPhone.room.commands.updateSettings({ theme: 'light' });
      await syncInOrder(newPhone, oldPhone, newPhone);
      for (const phone of [oldPhone, newPhone]) {
        assert.deepEqual(pickChosenFields(phone.room.getState('settings')), {
          ...CHOSEN_SETTINGS,
          language: 'fr',
          theme: 'light',
        });
      }
    });

    it("does not erase the other phone's hosts", async (context) => {
      const { oldPhone, newPhone } = await createSignedInPair(context);
      await oldPhone.room.commands.trustHost(buildDeviceId(2));
      await newPhone.room.commands.trustHost(buildDeviceId(3));
      await syncInOrder(oldPhone, newPhone, oldPhone);
      for (const phone of [oldPhone, newPhone]) {
        assert.deepEqual(phone.getHostIds(), [HOST_ID, buildDeviceId(2), buildDeviceId(3)]);
      }
    });

    it('and the other phone each keep the delays that they measured', async (context) => {
      const { oldPhone, newPhone } = await createSignedInPair(context);
      await oldPhone.room.commands.updateRouteProfile(BLUETOOTH_ROUTE.key, { measuredLatencyMs: 180 });
      await newPhone.room.commands.updateRouteProfile(BLUETOOTH_ROUTE.key, { measuredLatencyMs: 230 });
      await syncInOrder(oldPhone, newPhone, oldPhone, newPhone);
      assert.equal(oldPhone.getProfile(BLUETOOTH_ROUTE.key).measuredLatencyMs, 180);
      assert.equal(newPhone.getProfile(BLUETOOTH_ROUTE.key).measuredLatencyMs, 230);
    });

    it('revokes a host on both phones', async (context) => {
      const { oldPhone, newPhone } = await createSignedInPair(context);
      await newPhone.room.commands.revokeHost(HOST_ID);
      await syncInOrder(oldPhone, newPhone, oldPhone, newPhone);
      assert.deepEqual([oldPhone.getHostIds(), newPhone.getHostIds()], [[], []]);
    });

    it('does not get back a host that it revoked before signing in', async (context) => {
      const { oldPhone, newPhone, credentials } = await createPhonePair(context);
      await newPhone.room.commands.trustHost(HOST_ID);
      await newPhone.room.commands.revokeHost(HOST_ID);
      await newPhone.signIn(credentials);
      await syncInOrder(oldPhone, newPhone);
      assert.deepEqual(newPhone.getHostIds(), []);
    });

    it('can trust a host again that the other phone revoked', async (context) => {
      const { oldPhone, newPhone } = await createSignedInPair(context);
      await oldPhone.room.commands.revokeHost(HOST_ID);
      await syncInOrder(oldPhone, newPhone);
      await newPhone.room.commands.trustHost(HOST_ID);
      await syncInOrder(newPhone, oldPhone);
      assert.deepEqual([oldPhone.getHostIds(), newPhone.getHostIds()], [[HOST_ID], [HOST_ID]]);
    });

    it('does not get back a profile that it deleted and the other phone measured', async (context) => {
      const { oldPhone, newPhone } = await createSignedInPair(context);
      await oldPhone.room.commands.updateRouteProfile(BLUETOOTH_ROUTE.key, { measuredLatencyMs: 180 });
      await oldPhone.syncBackup();
      await newPhone.room.commands.deleteRouteProfile(BLUETOOTH_ROUTE.key);
      await newPhone.relaunchApp();
      await newPhone.waitForSync();
      await syncInOrder(oldPhone, newPhone);
      assert.equal(newPhone.getProfile(BLUETOOTH_ROUTE.key), undefined);
    });
  });
}

it('a restored built-in delay is not marked as measured on the new phone', async (context) => {
  const { phone: oldPhone, credentials } = await createSignedUpPhone(context);
  await oldPhone.room.commands.updateRouteProfile('builtin', { measuredLatencyMs: 40 });
  await oldPhone.syncBackup();
  const newPhone = await createPhone(context);
  await newPhone.signIn(credentials);
  const { measuredLatencyMs, measuredBy } = newPhone.getProfile('builtin');
  assert.deepEqual({ measuredLatencyMs, measuredBy }, { measuredLatencyMs: 40, measuredBy: null });
});
