import { BUFFER_MODES } from '@roomchoir/core';
import { useTranslation } from 'react-i18next';

import { useDevice } from '../../contexts/DeviceContext';
import { useDeviceStore } from '../../hooks/useDeviceStore';
import { useRunCommand } from '../../hooks/useRunCommand';
import { Card, Section, SegmentedControl, SwitchRow } from '../ui';
import { ControlRow } from './ControlRow';

export function SourceSection() {
  const { t } = useTranslation('settings');
  const runCommand = useRunCommand();
  const { canControlMedia } = useDevice().capabilities;
  const bufferMode = useDeviceStore('settings', (settings) => settings.bufferMode);
  const allowRemote = useDeviceStore('preferences', (preferences) => preferences.allowRemote);

  return (
    <Section title={t('asSource')}>
      <Card isList>
        <ControlRow
          icon="pulse-outline"
          tone="accent"
          label={t('buffer.label')}
          description={t(`buffer.${bufferMode}Hint`)}
        >
          <SegmentedControl
            label={t('buffer.label')}
            options={BUFFER_MODES.map((value) => ({ value, label: t(`buffer.${value}`) }))}
            value={bufferMode}
            onChange={(value) => runCommand('updateSettings', { bufferMode: value })}
          />
        </ControlRow>
        {canControlMedia && (
          <SwitchRow
            icon="play-skip-forward-outline"
            tone="accent"
            label={t('remote.label')}
            description={t('remote.hint')}
            value={allowRemote}
            onValueChange={(value) => runCommand('updatePreferences', { allowRemote: value })}
          />
        )}
      </Card>
    </Section>
  );
}
