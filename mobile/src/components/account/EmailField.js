import { useTranslation } from 'react-i18next';

import { FormField } from '../ui';

export function EmailField(fieldProps) {
  const { t } = useTranslation('account');
  return (
    <FormField
      errorMessage={t('errors.invalidEmail')}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}
