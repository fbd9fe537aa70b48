import { useTranslation } from 'react-i18next';

import { getSourceActivity } from '../lib/sessionStatus';
import { useDeviceStore } from './useDeviceStore';

/** Returns the running session's `{ title, detail }` in the user's words. */
export function useSessionSummary() {
  const { t } = useTranslation('home');
  const hasSound = useDeviceStore('stats', (stats) => stats.level > 0);

  return useDeviceStore('session', ({ source, speaker }) => {
    if (speaker) {
      return { title: t(`speaker.state.${speaker.state}`), detail: t('speaker.host', { name: speaker.hostName }) };
    }
    if (!source) return {};
    const count = source.speakerIds.length;
    return {
      title: count > 0 ? t('source.speakerCount', { count }) : t('source.noSpeakers'),
      detail: t(`source.activity.${getSourceActivity(source, hasSound)}`),
    };
  });
}
