import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccount } from '../../contexts/AccountContext';
import { Card, Row, Section } from '../ui';
import { AccountErrorBanner } from './AccountErrorBanner';
import { AccountSheet } from './AccountSheet';
import { BackupStatus } from './BackupStatus';
import { CredentialsSheet } from './CredentialsSheet';

function UnavailableAccount() {
  const { t } = useTranslation('account');
  return (
    <Card isList>
      <Row
        icon="cloud-offline-outline"
        tone="neutral"
        label={t('unavailable.label')}
        description={t('unavailable.hint')}
      />
    </Card>
  );
}

function SignedOutAccount({ errorCode }) {
  const { t } = useTranslation('account');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Card isList>
        <Row
          icon="cloud-upload-outline"
          label={t('signIn.title')}
          description={t('signIn.hint')}
          onPress={() => setIsSheetOpen(true)}
        />
      </Card>
      {errorCode && <AccountErrorBanner code={errorCode} tone="warning" />}
      {isSheetOpen && <CredentialsSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function SignedInAccount({ email }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <BackupStatus email={email} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <AccountSheet email={email} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

export function AccountSection() {
  const { t } = useTranslation('account');
  const { isAvailable, store } = useAccount();
  const { user, errorCode } = useStore(store);

  return (
    <Section title={t('title')}>
      {!isAvailable && <UnavailableAccount />}
      {isAvailable && !user && <SignedOutAccount errorCode={errorCode} />}
      {user && <SignedInAccount email={user.email} />}
    </Section>
  );
}
