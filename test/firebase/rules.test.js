import { randomUUID } from 'node:crypto';
import { after, describe, it } from 'node:test';

import { assertFails, assertSucceeds, initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { BACKUP_VERSION, MAX_BACKUP_ENTRY_COUNT, MAX_BACKUP_REMOVAL_COUNT } from '@roomchoir/core/backup/schema.js';
import { BUFFER_MODES, LANGUAGES, THEMES } from '@roomchoir/core/model/limits.js';
import { deleteField, setLogLevel } from 'firebase/firestore';

import { buildBackup, buildHost, buildSettings } from '../../core/__tests__/backup/builders.js';
import { DEMO_OPTIONS } from '../../dev/firebase/demoProject.mjs';
import { getBackupDocument } from './support/emulators.js';

// The SDK logs each denied write.
setLogLevel('silent');

const environment = await initializeTestEnvironment({ projectId: DEMO_OPTIONS.projectId });
after(() => environment.cleanup());

const OWNER_ID = randomUUID();
const DOCUMENT_PATH = `backups/${OWNER_ID}`;
const ownerFirestore = environment.authenticatedContext(OWNER_ID).firestore();
const ownerDocument = ownerFirestore.doc(DOCUMENT_PATH);
const serverDocument = getBackupDocument(OWNER_ID);

describe('the owner', () => {
  it('creates the document', async () => {
    await serverDocument.delete();
    await assertSucceeds(ownerDocument.set(buildBackup()));
  });

  it('reads the document', async () => {
    await serverDocument.set(buildBackup());
    await assertSucceeds(ownerDocument.get());
  });

  it('updates a backup field beside server fields', async () => {
    await serverDocument.set(buildBackup({ role: 'member', isPaid: false }));
    await assertSucceeds(ownerDocument.update({ trustedHosts: [buildHost()] }));
  });

  it('deletes a document that holds only the backup', async () => {
    await serverDocument.set(buildBackup());
    await assertSucceeds(ownerDocument.delete());
  });

  it('can write every value that the settings schema allows', async () => {
    await serverDocument.set(buildBackup());
    for (const [field, values] of Object.entries({ language: LANGUAGES, theme: THEMES, bufferMode: BUFFER_MODES })) {
      for (const value of values) {
        await assertSucceeds(ownerDocument.update({ settings: buildSettings({ [field]: value }) }));
      }
    }
  });

  const listLimits = {
    trustedHosts: MAX_BACKUP_ENTRY_COUNT,
    routeProfiles: MAX_BACKUP_ENTRY_COUNT,
    revokedHosts: MAX_BACKUP_REMOVAL_COUNT,
    deletedRoutes: MAX_BACKUP_REMOVAL_COUNT,
  };
  for (const [field, maxCount] of Object.entries(listLimits)) {
    it(`can write ${field} up to the schema's limit and no further`, async () => {
      await serverDocument.set(buildBackup());
      await assertSucceeds(ownerDocument.update({ [field]: Array(maxCount).fill({}) }));
      await assertFails(ownerDocument.update({ [field]: Array(maxCount + 1).fill({}) }));
    });
  }

  const invalidChanges = {
    'another version': { version: BACKUP_VERSION + 1 },
    'an unknown theme': { settings: buildSettings({ theme: 'sepia' }) },
    'a paid flag inside the settings': { settings: buildSettings({ isPaid: true }) },
    'a string in place of a list': { routeProfiles: 'none' },
  };
  for (const [description, changes] of Object.entries(invalidChanges)) {
    it(`cannot write ${description}`, async () => {
      await serverDocument.set(buildBackup());
      await assertFails(ownerDocument.update(changes));
    });
  }

  it('cannot list the collection', async () => {
    await assertFails(ownerFirestore.collection('backups').get());
  });

  it('cannot read or write any other path', async () => {
    for (const path of [`users/${OWNER_ID}`, `roles/${OWNER_ID}`, `${DOCUMENT_PATH}/billing/plan`]) {
      await assertFails(ownerFirestore.doc(path).get());
      await assertFails(ownerFirestore.doc(path).set(buildBackup()));
    }
  });
});

for (const [field, storedValue, changedValue] of [
  ['role', 'member', 'admin'],
  ['isPaid', false, true],
]) {
  describe(`the server field ${field}`, () => {
    it('cannot be set when the owner creates the document', async () => {
      await serverDocument.delete();
      await assertFails(ownerDocument.set(buildBackup({ [field]: changedValue })));
    });

    it('cannot be added by the owner', async () => {
      await serverDocument.set(buildBackup());
      await assertFails(ownerDocument.update({ [field]: changedValue }));
    });

    it('cannot be changed by the owner', async () => {
      await serverDocument.set(buildBackup({ [field]: storedValue }));
      await assertFails(ownerDocument.update({ [field]: changedValue }));
    });

    it('cannot be removed by the owner', async () => {
      await serverDocument.set(buildBackup({ [field]: storedValue }));
      await assertFails(ownerDocument.update({ [field]: deleteField() }));
      await assertFails(ownerDocument.set(buildBackup()));
      await assertFails(ownerDocument.delete());
    });
  });
}

for (const [description, firestore] of [
  ['another user', environment.authenticatedContext(randomUUID()).firestore()],
  ['a signed-out client', environment.unauthenticatedContext().firestore()],
]) {
  describe(description, () => {
    const document = firestore.doc(DOCUMENT_PATH);

    it('cannot create the document', async () => {
      await serverDocument.delete();
      await assertFails(document.set(buildBackup()));
    });

    it('cannot read, update or delete the document', async () => {
      await serverDocument.set(buildBackup());
      await assertFails(document.get());
      await assertFails(document.update({ trustedHosts: [buildHost()] }));
      await assertFails(document.delete());
    });

    it('cannot list the collection', async () => {
      await assertFails(firestore.collection('backups').get());
    });
  });
}
