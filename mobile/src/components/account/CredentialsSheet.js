import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { useAccount } from '../../contexts/AccountContext';
import { resetPasswordSchema, signInSchema, signUpSchema } from '../../services/account/credentials';
import { Banner, Button, Sheet } from '../ui';
import { AccountErrorBanner } from './AccountErrorBanner';
import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';

/** Keyed by the account command that the form submits to. */
const MODES = {
  signIn: { schema: signInSchema, linkedModes: ['resetPassword', 'signUp'] },
  signUp: { schema: signUpSchema, linkedModes: ['signIn'] },
  resetPassword: { schema: resetPasswordSchema, linkedModes: ['signIn'] },
};

/** Signing in, creating an account and resetting a password share one form, so the typed address carries over. */
export function CredentialsSheet({ onClose }) {
  const { t } = useTranslation('account');
  const { commands } = useAccount();
  const [mode, setMode] = useState('signIn');
  const hasPassword = mode !== 'resetPassword';
  const { control, handleSubmit, clearErrors, setFocus, formState } = useForm({
    resolver: zodResolver(MODES[mode].schema),
    defaultValues: { email: '', password: '' },
  });
  const request = useMutation({
    mutationFn: (values) => commands[mode](values),
    onSuccess: hasPassword ? onClose : undefined,
  });

  const submitForm = handleSubmit((values) => {
    Keyboard.dismiss();
    if (!request.isPending) request.mutate(values);
  });

  // On a small phone, the result's banner and the keyboard together would cover the fields.
  function clearResult() {
    if (!request.isPending) request.reset();
  }

  function switchMode(nextMode) {
    request.reset();
    clearErrors();
    setMode(nextMode);
  }

  return (
    <Sheet
      title={t(`${mode}.title`)}
      description={t(`${mode}.description`)}
      isDirty={formState.isDirty && !request.isSuccess}
      onClose={onClose}
      footer={
        <>
          {request.isError && <AccountErrorBanner code={request.error.code} />}
          {request.isSuccess && !hasPassword && (
            <Banner
              tone="good"
              icon="mail-outline"
              message={t('resetPassword.sent', { email: request.variables.email })}
            />
          )}
          <Button label={t(`${mode}.submit`)} isLoading={request.isPending} onPress={submitForm} />
        </>
      }
    >
      <EmailField
        control={control}
        name="email"
        onFocus={clearResult}
        label={t('email')}
        returnKeyType={hasPassword ? 'next' : 'send'}
        submitBehavior={hasPassword ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={() => (hasPassword ? setFocus('password') : submitForm())}
      />
      {hasPassword && (
        <PasswordField
          control={control}
          name="password"
          onFocus={clearResult}
          isNewPassword={mode === 'signUp'}
          returnKeyType="go"
          onSubmitEditing={() => submitForm()}
        />
      )}
      <View style={styles.links}>
        {MODES[mode].linkedModes.map((linkedMode) => (
          <Button
            key={linkedMode}
            variant="ghost"
            isCompact
            isDisabled={request.isPending}
            label={t(`${linkedMode}.link`)}
            onPress={() => switchMode(linkedMode)}
          />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});
