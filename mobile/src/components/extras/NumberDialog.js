import { zodResolver } from '@hookform/resolvers/zod';
import { createIntegerSchema } from '@roomchoir/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { createTypedIntegerSchema } from '../../lib/validation';
import { Dialog, FormField } from '../ui';

/** Asks for an integer in `range`. Closes after `onSubmit(value)`, unless that resolves to `{ isOk: false }`. */
export function NumberDialog({ title, label, hint, range, initialValue, confirmLabel, onSubmit, onClose }) {
  const { t } = useTranslation();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { value: String(initialValue ?? '') },
    resolver: zodResolver(z.object({ value: createTypedIntegerSchema(createIntegerSchema(range)) })),
  });

  const submitValue = handleSubmit(async ({ value }) => {
    const { isOk } = await onSubmit(value);
    if (isOk) onClose();
  });

  const actions = [
    { label: confirmLabel, isLoading: formState.isSubmitting, onPress: submitValue },
    { label: t('cancel'), variant: 'ghost', onPress: onClose },
  ];

  // Once the value is edited, a stray tap outside the dialog must not discard it.
  return (
    <Dialog title={title} actions={actions} onClose={formState.isDirty ? undefined : onClose}>
      <FormField
        control={control}
        name="value"
        label={label}
        hint={hint}
        errorMessage={t('validation.range', range)}
        inputMode="numeric"
        autoFocus
        selectTextOnFocus
        returnKeyType="done"
        onSubmitEditing={() => submitValue()}
      />
    </Dialog>
  );
}
