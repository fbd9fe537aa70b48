import { useTranslation } from 'react-i18next';

import { useCountdownSeconds } from './useCountdownSeconds';

/** Returns the minutes left on a sleep timer as text, or null when none is set. */
export function useSleepTimerLabel(sleepEndsAt) {
  const { t } = useTranslation('home');
  const remainingSeconds = useCountdownSeconds(sleepEndsAt);
  return remainingSeconds === null
    ? null
    : t('sleepTimer.remaining', { minutes: Math.max(1, Math.ceil(remainingSeconds / 60)) });
}
