import { LATENCY_RANGE_MS } from '@roomchoir/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDevice } from '../../contexts/DeviceContext';
import { useRunCommand } from '../../hooks/useRunCommand';
import { EmptyState } from '../ui';

const FAILURE_ICONS = {
  microphoneDenied: 'mic-off-outline',
  microphoneBlocked: 'mic-off-outline',
  nothingHeard: 'ear-outline',
  onlyOneHeard: 'ear-outline',
  unavailable: 'alert-circle-outline',
  delayTooLong: 'hourglass-outline',
  notInSync: 'pulse-outline',
  tooFewRooms: 'add-circle-outline',
};
/** A system-wide microphone switch delivers silence instead of a refusal, so Settings can cure `nothingHeard` too. */
const SETTINGS_FAILURES = ['microphoneDenied', 'microphoneBlocked', 'nothingHeard'];

/** Why a measurement or a tuning failed, and what to do about it. */
export function CalibrationFailure({ failure }) {
  const { t } = useTranslation('extras');
  const { capabilities } = useDevice();
  const runCommand = useRunCommand();
  const hasSettingsAction = capabilities.canOpenSystemSettings && SETTINGS_FAILURES.includes(failure);
  const settingsAction = {
    label: t('common:openSettings'),
    icon: 'settings-outline',
    onPress: () => runCommand('openSystemSettings'),
  };

  return (
    <View role="alert" aria-live="polite">
      <EmptyState
        icon={FAILURE_ICONS[failure]}
        tone="warning"
        title={t(`failure.${failure}.title`)}
        message={t(`failure.${failure}.message`, { max: LATENCY_RANGE_MS.max })}
        action={hasSettingsAction ? settingsAction : null}
      />
    </View>
  );
}
