import { useTranslation } from 'react-i18next';

import { Banner } from '../ui';

export function AccountErrorBanner({ code, ...bannerProps }) {
  const { t } = useTranslation('account');
  return <Banner tone="bad" message={t([`errors.${code}`, 'errors.unknown'])} {...bannerProps} />;
}
