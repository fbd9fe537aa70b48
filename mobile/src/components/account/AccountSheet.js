import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '../../contexts/AccountContext';
import { Card, Dialog, Row, Sheet, useToast } from '../ui';
import { AccountErrorBanner } from './AccountErrorBanner';
import { BackupStatus } from './BackupStatus';

/** `commandName` is `signOut` or `deleteAccount`. A failure is shown in the dialog, which stays open. */
function ConfirmCommandDialog({ commandName, onClose }) {
  const { t } = useTranslation('account');
  const { commands } = useAccount();
  const showToast = useToast();
  const request = useMutation({
    mutationFn: () => commands[commandName](),
    onSuccess: () => showToast(t(`${commandName}.done`), { tone: 'good' }),
  });

  const actions = [
    {
      label: t(`${commandName}.label`),
      variant: commandName === 'deleteAccount' ? 'danger' : 'primary',
      isLoading: request.isPending,
      onPress: () => request.mutate(),
    },
    { label: t('common:cancel'), variant: 'ghost', onPress: onClose },
  ];

  return (
    <Dialog title={t(`${commandName}.title`)} message={t(`${commandName}.message`)} actions={actions} onClose={onClose}>
      {request.isError && <AccountErrorBanner code={request.error.code} />}
    </Dialog>
  );
}

export function AccountSheet({ email, onClose }) {
  const { t } = useTranslation('account');
  const { store, commands } = useAccount();
  const isSyncing = useStore(store, (state) => state.isSyncing);
  const [pendingCommandName, setPendingCommandName] = useState(null);

  return (
    <>
      <Sheet title={t('title')} description={t('backup.description')} onClose={onClose}>
        <BackupStatus email={email} />
        <Card isList>
          <Row
            icon="sync-outline"
            label={t('backup.now')}
            indicator={null}
            isDisabled={isSyncing}
            onPress={commands.syncBackup}
          />
          <Row
            icon="log-out-outline"
            label={t('signOut.label')}
            indicator={null}
            onPress={() => setPendingCommandName('signOut')}
          />
          <Row
            icon="trash-outline"
            label={t('deleteAccount.label')}
            indicator={null}
            isDestructive
            onPress={() => setPendingCommandName('deleteAccount')}
          />
        </Card>
      </Sheet>
      {pendingCommandName && (
        <ConfirmCommandDialog commandName={pendingCommandName} onClose={() => setPendingCommandName(null)} />
      )}
    </>
  );
}
