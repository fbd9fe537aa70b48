import { useTranslation } from 'react-i18next';

import { useDevice } from '../contexts/DeviceContext';
import { useRunCommand } from './useRunCommand';

/** Returns `{ label, onPress }` that opens the system's settings for the app, or undefined where it cannot. */
export function useOpenSettingsAction() {
  const { t } = useTranslation();
  const { canOpenSystemSettings } = useDevice().capabilities;
  const runCommand = useRunCommand();
  return canOpenSystemSettings
    ? { label: t('openSettings'), onPress: () => runCommand('openSystemSettings') }
    : undefined;
}
