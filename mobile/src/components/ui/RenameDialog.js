import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_NAME_LENGTH } from '@roomchoir/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { nameFormSchema, optionalNameFormSchema } from '../../lib/validation';
import { Dialog } from './Dialog';
import { FormField } from './FormField';

/** Closes after `onSubmit(name)`, unless that resolves to `{ isOk: false }`. With `canBeEmpty`, no text is null. */
export function RenameDialog({ title, label, hint, initialName, confirmLabel, canBeEmpty, onSubmit, onClose }) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { name: initialName ?? '' },
    resolver: zodResolver(canBeEmpty ? optionalNameFormSchema : nameFormSchema),
  });

  const submitName = handleSubmit(async ({ name }) => {
    const result = await onSubmit(name);
    if (result?.isOk !== false) onClose();
  });

  const actions = [
    { label: confirmLabel ?? t('save'), isLoading: formState.isSubmitting, onPress: submitName },
    { label: t('cancel'), variant: 'ghost', onPress: onClose },
  ];

  // Once the name is edited, a stray tap outside the dialog must not discard it.
  return (
    <Dialog title={title} actions={actions} onClose={formState.isDirty ? undefined : onClose}>
      <FormField
        control={control}
        name="name"
        label={label}
        hint={hint}
        errorMessage={t('validation.name', { max: MAX_NAME_LENGTH })}
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => submitName()}
      />
    </Dialog>
  );
}
