import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../components/ui';
import { useDevice } from '../contexts/DeviceContext';
import { useOpenSettingsAction } from './useOpenSettingsAction';

/** Any other notice is a warning. */
const NOTICE_TONES = {
  alreadySource: 'brand',
  takenOver: 'brand',
  speakerLeft: 'brand',
  hostStopped: 'brand',
  sleepTimerEnded: 'brand',
  captureUnavailable: 'bad',
  saveFailed: 'bad',
};

/** Storage is read before any screen exists, so these notices are shown even if they were posted before mounting. */
const STARTUP_NOTICE_CODES = ['storageDamaged', 'saveFailed'];
const shownNotices = new WeakSet();

export function useNoticeToasts() {
  const { notices } = useDevice().stores;
  const { t } = useTranslation('app');
  const showToast = useToast();
  const openSettingsAction = useOpenSettingsAction();

  const showNotice = useEffectEvent((notice) => {
    shownNotices.add(notice);
    showToast(t(`notices.${notice.code}`, { ...notice.params }), {
      tone: NOTICE_TONES[notice.code] ?? 'warning',
      action: notice.code === 'capturePermissionBlocked' ? openSettingsAction : undefined,
    });
  });

  useEffect(() => {
    const { latest: initialNotice } = notices.getState();
    if (STARTUP_NOTICE_CODES.includes(initialNotice?.code) && !shownNotices.has(initialNotice))
      showNotice(initialNotice);

    return notices.subscribe(({ latest }, previous) => {
      if (latest && latest.id !== previous.latest?.id) showNotice(latest);
    });
  }, [notices]);
}
