import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceStore } from '../../hooks/useDeviceStore';
import { Card, Row, Section } from '../ui';
import { FeedbackSheet } from './FeedbackSheet';
import { LicensesSheet } from './LicensesSheet';
import { PrivacySheet } from './PrivacySheet';

export function AboutSection() {
  const { t } = useTranslation('settings');
  const appVersion = useDeviceStore('identity', (identity) => identity.appVersion);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Section title={t('about')}>
      <Card isList>
        <Row icon="chatbubble-ellipses-outline" label={t('feedback.title')} onPress={() => setOpenSheet('feedback')} />
        <Row icon="lock-closed-outline" label={t('privacy.title')} onPress={() => setOpenSheet('privacy')} />
        <Row icon="document-text-outline" label={t('licenses.title')} onPress={() => setOpenSheet('licenses')} />
        <Row icon="information-circle-outline" tone="neutral" label={t('version')} value={appVersion} />
      </Card>
      {openSheet === 'feedback' && <FeedbackSheet onClose={closeSheet} />}
      {openSheet === 'privacy' && <PrivacySheet onClose={closeSheet} />}
      {openSheet === 'licenses' && <LicensesSheet onClose={closeSheet} />}
    </Section>
  );
}
