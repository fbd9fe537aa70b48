import { useTranslation } from 'react-i18next';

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

  return (
    <Sheet title={t('privacy.title')} description={t('privacy.summary')} onClose={onClose}>
      <Card isList>
        {Object.entries(TOPIC_ICONS).map(([topic, icon]) => (
          <Row key={topic} icon={icon} label={t(`privacy.${topic}.title`)} description={t(`privacy.${topic}.text`)} />
        ))}
      </Card>
    </Sheet>
  );
}
