import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceStore } from '../../hooks/useDeviceStore';
import { useRunCommand } from '../../hooks/useRunCommand';
import { ConfirmDialog, Section } from '../ui';
import { SavedList } from './SavedList';
import { SavedRow } from './SavedRow';

function TrustedHostRow({ host, name }) {
  const { t } = useTranslation('devices');
  const runCommand = useRunCommand();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <SavedRow
        icon="shield-checkmark-outline"
        tone="good"
        name={name}
        description={t('hosts.since', { date: new Date(host.grantedAt) })}
        actions={[{ label: t('hosts.revoke'), onPress: () => setIsConfirming(true) }]}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('hosts.revokeTitle')}
          message={t('hosts.revokeMessage', { name })}
          confirmLabel={t('hosts.revoke')}
          isDestructive
          onConfirm={() => runCommand('revokeHost', host.hostId)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function TrustedHostsSection() {
  const { t } = useTranslation('devices');
  const hosts = useDeviceStore('saved', (saved) => Object.values(saved.trustedHosts));
  const savedDevices = useDeviceStore('saved', (saved) => saved.devices);
  const getHostName = ({ hostId, hostName }) => savedDevices[hostId]?.alias ?? savedDevices[hostId]?.name ?? hostName;

  return (
    <Section title={t('hosts.title')} description={t('hosts.description')}>
      <SavedList
        items={hosts}
        getName={getHostName}
        renderRow={(host) => <TrustedHostRow key={host.hostId} host={host} name={getHostName(host)} />}
        emptyMessage={t('hosts.empty')}
      />
    </Section>
  );
}
