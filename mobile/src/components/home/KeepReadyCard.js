import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDeviceStore } from '../../hooks/useDeviceStore';
import { usePermissionAction } from '../../hooks/usePermissionAction';
import { useRunCommand } from '../../hooks/useRunCommand';
import { Banner, Card, SwitchRow } from '../ui';
import { KeepReadySheet } from './KeepReadySheet';

export function KeepReadyCard() {
  const { t } = useTranslation('home');
  const runCommand = useRunCommand();
  const [isSettingUp, setIsSettingUp] = useState(false);
  const keepReady = useDeviceStore('preferences', (preferences) => preferences.keepReady);
  const notificationsAction = usePermissionAction('notifications', t('keepReady.notifications.action'));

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
      {keepReady && notificationsAction && !isSettingUp && (
        <Banner
          icon="notifications-off"
          title={t('banners.notifications.title')}
          message={t('banners.notifications.message')}
          action={notificationsAction}
        />
      )}
      {isSettingUp && <KeepReadySheet onClose={() => setIsSettingUp(false)} />}
    </>
  );
}
