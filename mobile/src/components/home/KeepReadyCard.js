import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceStore } from '../../hooks/useDeviceStore';
import { useRunCommand } from '../../hooks/useRunCommand';
import { Card, SwitchRow } from '../ui';
import { KeepReadySheet } from './KeepReadySheet';
import { NotificationsBanner } from './NotificationsBanner';

export function KeepReadyCard() {
  const { t } = useTranslation('home');
  const runCommand = useRunCommand();
  const [isSettingUp, setIsSettingUp] = useState(false);
  const keepReady = useDeviceStore('preferences', (preferences) => preferences.keepReady);

  async function changeKeepReady(isOn) {
    const { isOk } = await runCommand('updatePreferences', { keepReady: isOn });
    setIsSettingUp(isOk && isOn);
  }

  return (
    <>
      <Card isList>
        <SwitchRow
          icon="flash-outline"
          tone="good"
          label={t('keepReady.label')}
          description={keepReady ? t('keepReady.descriptionOn') : t('keepReady.descriptionOff')}
          value={keepReady}
          onValueChange={changeKeepReady}
        />
      </Card>
      {keepReady && !isSettingUp && <NotificationsBanner message={t('banners.notifications.whileReady')} />}
      {isSettingUp && <KeepReadySheet onClose={() => setIsSettingUp(false)} />}
    </>
  );
}
