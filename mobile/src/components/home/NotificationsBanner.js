import { useTranslation } from 'react-i18next';

import { usePermissionAction } from '../../hooks/usePermissionAction';
import { Banner } from '../ui';

/** Shown while the phone's notifications are not allowed. `message` says what the user would miss. */
export function NotificationsBanner({ message }) {
  const { t } = useTranslation('home');
  const action = usePermissionAction('notifications', t('keepReady.notifications.action'));
  if (!action) return null;
  return <Banner icon="notifications-off" title={t('banners.notifications.title')} message={message} action={action} />;
}
