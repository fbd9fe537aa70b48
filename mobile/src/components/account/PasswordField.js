import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MIN_PASSWORD_LENGTH } from '../../services/account/credentials';
import { FormField, IconButton } from '../ui';

export function PasswordField({ isNewPassword, ...fieldProps }) {
  const { t } = useTranslation('account');
  const [isVisible, setIsVisible] = useState(false);
  const lengthLimit = { min: MIN_PASSWORD_LENGTH };

  return (
    <FormField
      label={t('password.label')}
      placeholder={isNewPassword ? t('password.hint', lengthLimit) : undefined}
      errorMessage={isNewPassword ? t('password.tooShort', lengthLimit) : t('password.required')}
      secureTextEntry={!isVisible}
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? t('password.hide') : t('password.show')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
