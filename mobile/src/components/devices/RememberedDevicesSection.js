import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceStore } from '../../hooks/useDeviceStore';
import { useRunCommand } from '../../hooks/useRunCommand';
import { getPlatformIcon } from '../../lib/icons';
import { ConfirmDialog, RenameDialog, Section } from '../ui';
import { SavedList } from './SavedList';
import { SavedRow } from './SavedRow';

const getDeviceName = (savedDevice) => savedDevice.alias ?? savedDevice.name;

function RememberedDeviceRow({ savedDevice }) {
  const { t } = useTranslation('devices');
  const runCommand = useRunCommand();
  const [openDialog, setOpenDialog] = useState(null);
  const { id, platform, lastSeenAt } = savedDevice;
  const isOnline = useDeviceStore('peers', ({ byId }) => Boolean(byId[id]) && byId[id].state !== 'lost');
  const name = getDeviceName(savedDevice);
  const closeDialog = () => setOpenDialog(null);

  return (
    <>
      <SavedRow
        icon={getPlatformIcon(platform)}
        tone={isOnline ? 'brand' : 'neutral'}
        name={name}
        description={isOnline ? t('remembered.online') : t('remembered.lastSeen', { date: new Date(lastSeenAt) })}
        actions={[
          { label: t('common:rename'), icon: 'create-outline', onPress: () => setOpenDialog('rename') },
          { label: t('remembered.forget'), icon: 'trash-outline', onPress: () => setOpenDialog('forget') },
        ]}
      />
      {openDialog === 'rename' && (
        <RenameDialog
          title={t('remembered.renameTitle')}
          label={t('name')}
          hint={t('remembered.renameHint', { name: savedDevice.name })}
          initialName={name}
          canBeEmpty
          onSubmit={(alias) => runCommand('renameDevice', id, alias === savedDevice.name ? null : alias)}
          onClose={closeDialog}
        />
      )}
      {openDialog === 'forget' && (
        <ConfirmDialog
          title={t('remembered.forgetTitle', { name })}
          message={t('remembered.forgetMessage')}
          confirmLabel={t('remembered.forget')}
          isDestructive
          onConfirm={() => runCommand('forgetDevice', id)}
          onClose={closeDialog}
        />
      )}
    </>
  );
}

export function RememberedDevicesSection() {
  const { t } = useTranslation('devices');
  const savedDevices = useDeviceStore('saved', (saved) => Object.values(saved.devices));

  return (
    <Section title={t('remembered.title')}>
      <SavedList
        items={savedDevices}
        getName={getDeviceName}
        renderRow={(savedDevice) => <RememberedDeviceRow key={savedDevice.id} savedDevice={savedDevice} />}
        emptyMessage={t('remembered.empty')}
      />
    </Section>
  );
}
