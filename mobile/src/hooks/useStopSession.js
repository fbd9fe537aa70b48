import { useTranslation } from 'react-i18next';

import { playHaptic } from '../services/haptics';
import { useDeviceStore } from './useDeviceStore';
import { useRunCommand } from './useRunCommand';

export function useStopSession() {
  const { t } = useTranslation('home');
  const runCommand = useRunCommand();
  const isSource = useDeviceStore('session', (session) => session.role === 'source');

  function stopSession() {
    playHaptic('heavy');
    runCommand(isSource ? 'stopSharing' : 'stopPlaying');
  }

  return { stopLabel: isSource ? t('source.stop') : t('common:stop'), stopSession };
}
