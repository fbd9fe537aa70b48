import { VOLUME_RANGE } from '@roomchoir/core';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../contexts/DeviceContext';
import { useDeviceStore } from '../../hooks/useDeviceStore';
import { useRunCommand } from '../../hooks/useRunCommand';
import { Card, Row, Section, Slider, SwitchRow } from '../ui';
import { ControlRow } from './ControlRow';

function BatteryRow({ permission }) {
  const { t } = useTranslation('settings');
  const runCommand = useRunCommand();
  const rowProps = { icon: 'battery-charging-outline', tone: 'good', label: t('battery.label') };

  function requestExemption() {
    if (permission === 'blocked') runCommand('openSystemSettings');
    else runCommand('requestSystemPermission', 'batteryExemption');
  }

  if (permission === 'granted') return <Row {...rowProps} description={t('battery.granted')} />;
  return <Row {...rowProps} description={t('battery.offer')} onPress={requestExemption} />;
}

export function SpeakerSection() {
  const { t } = useTranslation('settings');
  const runCommand = useRunCommand();
  const { canStartOnBoot } = useDevice().capabilities;
  const startOnBoot = useDeviceStore('settings', (settings) => settings.startOnBoot);
  const volumeLimit = useDeviceStore('preferences', (preferences) => preferences.volumeLimit);
  const { batteryExemption, notifications } = useDeviceStore('system');

  async function setStartOnBoot(isEnabled) {
    const { isOk } = await runCommand('updateSettings', { startOnBoot: isEnabled });
    // In the background, a host's request is visible only as a notification.
    const needsNotifications = isEnabled && ['unknown', 'denied'].includes(notifications);
    if (isOk && needsNotifications) await runCommand('requestSystemPermission', 'notifications');
  }

  return (
    <Section title={t('asSpeaker')}>
      <Card isList>
        <ControlRow
          icon="volume-medium-outline"
          tone="good"
          label={t('volumeLimit.label')}
          description={t('volumeLimit.hint')}
        >
          <Slider
            label={t('volumeLimit.label')}
            value={volumeLimit}
            {...VOLUME_RANGE}
            onChange={(value) => runCommand('updatePreferences', { volumeLimit: value })}
          />
        </ControlRow>
        {canStartOnBoot && (
          <SwitchRow
            icon="power-outline"
            tone="good"
            label={t('boot.label')}
            description={t('boot.hint')}
            value={startOnBoot}
            onValueChange={setStartOnBoot}
          />
        )}
        {Boolean(batteryExemption) && <BatteryRow permission={batteryExemption} />}
      </Card>
    </Section>
  );
}
