import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceStore } from '../../hooks/useDeviceStore';
import { useRunCommand } from '../../hooks/useRunCommand';
import { ConfirmDialog, RenameDialog, Section } from '../ui';
import { SavedList } from './SavedList';
import { SavedRow } from './SavedRow';

function GroupRow({ group }) {
  const { t } = useTranslation('devices');
  const runCommand = useRunCommand();
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);

  return (
    <>
      <SavedRow
        icon="albums-outline"
        name={group.name}
        description={t('groups.speakerCount', { count: group.speakers.length })}
        actions={[
          { label: t('common:rename'), icon: 'create-outline', onPress: () => setOpenDialog('rename') },
          { label: t('common:delete'), icon: 'trash-outline', onPress: () => setOpenDialog('delete') },
        ]}
      />
      {openDialog === 'rename' && (
        <RenameDialog
          title={t('groups.renameTitle')}
          label={t('name')}
          initialName={group.name}
          onSubmit={(name) => runCommand('renameGroup', group.id, name)}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'delete' && (
        <ConfirmDialog
          title={t('deleteTitle', { name: group.name })}
          message={t('groups.deleteMessage')}
          confirmLabel={t('common:delete')}
          isDestructive
          onConfirm={() => runCommand('deleteGroup', group.id)}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

export function GroupsSection() {
  const { t } = useTranslation('devices');
  const groups = useDeviceStore('saved', (saved) => Object.values(saved.groups));

  return (
    <Section title={t('groups.title')}>
      <SavedList
        items={groups}
        getName={(group) => group.name}
        renderRow={(group) => <GroupRow key={group.id} group={group} />}
        emptyMessage={t('groups.empty')}
      />
    </Section>
  );
}
