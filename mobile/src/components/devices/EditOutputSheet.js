import { zodResolver } from '@hookform/resolvers/zod';
import {
  LATENCY_RANGE_MS,
  latencySchema,
  MANUAL_OFFSET_RANGE_MS,
  manualOffsetSchema,
  MAX_NAME_LENGTH,
  nameSchema,
} from '@roomchoir/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { z } from 'zod';

import { useRunCommand } from '../../hooks/useRunCommand';
import { formatRouteName } from '../../lib/format';
import { blankTextSchema, createTypedIntegerSchema } from '../../lib/validation';
import { Button, FormField, Sheet } from '../ui';

const outputFormSchema = z.object({
  label: nameSchema,
  measuredLatencyMs: z.union([createTypedIntegerSchema(latencySchema), blankTextSchema]),
  manualOffsetMs: createTypedIntegerSchema(manualOffsetSchema),
});

// iOS's numeric keyboards have no minus key.
const SIGNED_KEYBOARD_TYPE = Platform.select({ ios: 'numbers-and-punctuation', default: 'numeric' });

export function EditOutputSheet({ profile, onClose }) {
  const { t } = useTranslation('devices');
  const runCommand = useRunCommand();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(outputFormSchema),
    defaultValues: {
      label: profile.label,
      measuredLatencyMs: String(profile.measuredLatencyMs ?? ''),
      manualOffsetMs: String(profile.manualOffsetMs),
    },
  });
  const { dirtyFields, isDirty, isSubmitting } = formState;

  const saveProfile = handleSubmit(async (values) => {
    // Sending an unedited delay would mark a restored one as measured on this device.
    const changes = Object.fromEntries(Object.entries(values).filter(([field]) => dirtyFields[field]));
    if (isDirty) {
      const { isOk } = await runCommand('updateRouteProfile', profile.routeKey, changes);
      if (!isOk) return;
    }
    onClose();
  });

  return (
    <Sheet
      title={formatRouteName(t, profile)}
      isDirty={isDirty}
      onClose={onClose}
      footer={<Button label={t('common:save')} isLoading={isSubmitting} onPress={saveProfile} />}
    >
      {profile.kind === 'bluetooth' && (
        <FormField
          control={control}
          name="label"
          label={t('name')}
          errorMessage={t('common:validation.name', { max: MAX_NAME_LENGTH })}
        />
      )}
      <FormField
        control={control}
        name="measuredLatencyMs"
        label={t('outputs.delayField')}
        hint={t('outputs.delayHint')}
        errorMessage={t('common:validation.range', LATENCY_RANGE_MS)}
        keyboardType="number-pad"
      />
      <FormField
        control={control}
        name="manualOffsetMs"
        label={t('outputs.offsetField')}
        hint={t('common:offset.hint')}
        errorMessage={t('common:validation.range', MANUAL_OFFSET_RANGE_MS)}
        keyboardType={SIGNED_KEYBOARD_TYPE}
        returnKeyType="done"
        onSubmitEditing={() => saveProfile()}
      />
    </Sheet>
  );
}
