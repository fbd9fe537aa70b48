import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '../../contexts/AccountContext';
import { Card, Row } from '../ui';
import { AccountErrorBanner } from './AccountErrorBanner';

function formatStatus(t, { isSyncing, lastBackupAt }) {
  if (isSyncing) return t('backup.syncing');
  return lastBackupAt === null ? t('backup.never') : t('backup.last', { date: new Date(lastBackupAt) });
}

/** The signed-in address, the time of the last backup, and the reason when the latest attempt failed. */
export function BackupStatus({ email, onPress }) {
  const { t } = useTranslation('account');
  const { store, commands } = useAccount();
  const state = useStore(store);
  const hasFailed = Boolean(state.errorCode) && !state.isSyncing;

  return (
    <>
      <Card isList>
        <Row
          icon={hasFailed ? 'cloud-offline-outline' : 'cloud-done-outline'}
          tone={hasFailed ? 'warning' : 'good'}
          label={email}
          description={formatStatus(t, state)}
          onPress={onPress}
        />
      </Card>
      {hasFailed && (
        <AccountErrorBanner
          code={state.errorCode}
          tone="warning"
          title={t('backup.failed')}
          action={{ label: t('common:retry'), onPress: commands.syncBackup }}
        />
      )}
    </>
  );
}
