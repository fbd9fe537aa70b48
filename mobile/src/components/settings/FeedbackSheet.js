import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_FEEDBACK_LENGTH } from '@roomchoir/core';
import { useMutation } from '@tanstack/react-query';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { useDeviceStore } from '../../hooks/useDeviceStore';
import { countCharacters, feedbackSchema, openFeedbackComposer } from '../../services/feedback';
import { EmailField } from '../account/EmailField';
import { Banner, Button, FormField, Sheet } from '../ui';

export function FeedbackSheet({ onClose }) {
  const { t } = useTranslation('settings');
  const { appVersion, platform } = useDeviceStore('identity');
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(feedbackSchema),
    defaultValues: { message: '', replyAddress: '' },
  });
  const characterCount = countCharacters(useWatch({ control, name: 'message' }));
  const composer = useMutation({ mutationFn: openFeedbackComposer });

  // The system does not report whether a message was sent, so the sheet stays open with its text.
  const sendFeedback = handleSubmit(({ message, replyAddress }) => {
    const paragraphs = [
      message,
      replyAddress && t('feedback.replyTo', { address: replyAddress }),
      `Roomchoir ${appVersion} (${platform})`,
    ];
    Keyboard.dismiss();
    composer.mutate({ subject: t('feedback.subject'), body: paragraphs.filter(Boolean).join('\n\n') });
  });

  return (
    <Sheet
      title={t('feedback.title')}
      description={t('feedback.description')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          {composer.isError && <Banner tone="bad" message={t('feedback.failed')} />}
          {composer.data === 'opened' && (
            <Banner
              tone="good"
              icon="checkmark-circle"
              message={t('feedback.opened')}
              action={{ label: t('common:done'), onPress: onClose }}
            />
          )}
          <Button
            label={t('feedback.send')}
            icon="paper-plane-outline"
            isLoading={composer.isPending}
            onPress={sendFeedback}
          />
        </>
      }
    >
      <FormField
        control={control}
        name="message"
        label={t('feedback.message')}
        hint={t('feedback.counter', { length: characterCount, max: MAX_FEEDBACK_LENGTH })}
        errorMessage={({ type }) =>
          type === 'too_small' ? t('feedback.required') : t('feedback.tooLong', { max: MAX_FEEDBACK_LENGTH })
        }
        multiline
        onFocus={composer.reset}
      />
      <EmailField control={control} name="replyAddress" label={t('feedback.replyAddress')} onFocus={composer.reset} />
    </Sheet>
  );
}
