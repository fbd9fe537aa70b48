import { useTranslation } from 'react-i18next';

import { AccountSection } from '../components/account/AccountSection';
import { AboutSection } from '../components/settings/AboutSection';
import { GeneralSection } from '../components/settings/GeneralSection';
import { SourceSection } from '../components/settings/SourceSection';
import { SpeakerSection } from '../components/settings/SpeakerSection';
import { Screen } from '../components/ui';
import { useDevice } from '../contexts/DeviceContext';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { canCapture } = useDevice().capabilities;

  return (
    <Screen title={t('tabs.settings')}>
      <GeneralSection />
      {canCapture && <SourceSection />}
      <SpeakerSection />
      <AccountSection />
      <AboutSection />
    </Screen>
  );
}
