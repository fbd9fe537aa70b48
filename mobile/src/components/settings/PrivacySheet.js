import { useTranslation } from 'react-i18next';

import { useIsComputer } from '../../hooks/useIsComputer';
import { Card, Row, Sheet } from '../ui';

const TOPIC_ICONS = {
  audio: 'wifi-outline',
  capture: 'eye-off-outline',
  microphone: 'mic-outline',
  location: 'location-outline',
  account: 'cloud-outline',
};

export function PrivacySheet({ onClose }) {
  const { t } = useTranslation('settings');
  const isComputer = useIsComputer();
  // A computer never asks for the location permission.
  const topics = Object.entries(TOPIC_ICONS).filter(([topic]) => topic !== 'location' || !isComputer);

  return (
    <Sheet title={t('privacy.title')} description={t('privacy.summary')} onClose={onClose}>
      <Card isList>
        {topics.map(([topic, icon]) => (
          <Row key={topic} icon={icon} label={t(`privacy.${topic}.title`)} description={t(`privacy.${topic}.text`)} />
        ))}
      </Card>
    </Sheet>
  );
}
