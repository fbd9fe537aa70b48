import { useTranslation } from 'react-i18next';
import { useDebounce } from 'use-debounce';

import { getSourceActivity } from '../lib/sessionStatus';
import { useDeviceStore } from './useDeviceStore';

/** Longer than the usual two-second gap between tracks. */
const SILENCE_DELAY_MS = 3000;

/** Returns the running session's `{ title, detail }` in the user's words. */
export function useSessionSummary() {
  const { t } = useTranslation('home');
  const hasSound = useDeviceStore('stats', (stats) => stats.level > 0);
  const [hadSound] = useDebounce(hasSound, SILENCE_DELAY_MS);

  return useDeviceStore('session', ({ source, speaker }) => {
    if (speaker) {
      return { title: t(`speaker.state.${speaker.state}`), detail: t('speaker.host', { name: speaker.hostName }) };
    }
    if (!source) return {};
    const count = source.speakerIds.length;
    return {
      title: count > 0 ? t('source.speakerCount', { count }) : t('source.noSpeakers'),
      detail: t(`source.activity.${getSourceActivity(source, hasSound || hadSound)}`),
    };
  });
}
