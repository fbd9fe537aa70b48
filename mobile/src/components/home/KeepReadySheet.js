import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_NAME_LENGTH } from '@roomchoir/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDevice } from '../../contexts/DeviceContext';
import { useDeviceStore } from '../../hooks/useDeviceStore';
import { usePermissionAction } from '../../hooks/usePermissionAction';
import { useRunCommand } from '../../hooks/useRunCommand';
import { nameFormSchema } from '../../lib/validation';
import { SPACING } from '../../theme';
import { Badge, Button, Card, EmptyState, FormField, Sheet, StepDots, SwitchRow } from '../ui';

const PERMISSION_STEPS = ['notifications', 'batteryExemption'];
const SUGGESTED_ROOMS = ['kitchen', 'livingRoom', 'bedroom', 'bathroom', 'office'];
const STEP_ICONS = {
  notifications: 'notifications-outline',
  batteryExemption: 'battery-charging-outline',
  boot: 'power',
};

function NameStep({ control, onSuggest, onSubmit }) {
  const { t } = useTranslation('home');
  const suggestions = SUGGESTED_ROOMS.map((room) => t(`keepReady.name.rooms.${room}`));
  return (
    <>
      <FormField
        control={control}
        name="name"
        label={t('keepReady.name.label')}
        errorMessage={t('common:validation.name', { max: MAX_NAME_LENGTH })}
        selectTextOnFocus
        returnKeyType="next"
        onSubmitEditing={() => onSubmit()}
      />
      <View style={styles.suggestions}>
        {suggestions.map((name) => (
          <Button key={name} label={name} variant="secondary" isCompact onPress={() => onSuggest(name)} />
        ))}
      </View>
    </>
  );
}

function BootSwitch() {
  const { t } = useTranslation('home');
  const runCommand = useRunCommand();
  const startOnBoot = useDeviceStore('settings', (settings) => settings.startOnBoot);
  return (
    <Card isList>
      <SwitchRow
        label={t('settings:boot.label')}
        value={startOnBoot}
        onValueChange={(isOn) => runCommand('updateSettings', { startOnBoot: isOn })}
      />
    </Card>
  );
}

function PermissionButtons({ permissionName, continueLabel, onContinue }) {
  const { t } = useTranslation('home');
  const action = usePermissionAction(permissionName, t(`keepReady.${permissionName}.action`));
  if (!action) return <Button label={continueLabel} onPress={onContinue} />;
  return (
    <>
      <Button {...action} />
      <Button label={t('keepReady.notNow')} variant="ghost" onPress={onContinue} />
    </>
  );
}

/** Walks through a room name, the permissions that this phone has, and start on boot. Each step saves by itself. */
export function KeepReadySheet({ onClose }) {
  const { t } = useTranslation('home');
  const runCommand = useRunCommand();
  const { canStartOnBoot } = useDevice().capabilities;
  const system = useDeviceStore('system');
  const deviceName = useDeviceStore('identity', (identity) => identity.name);
  const [stepIndex, setStepIndex] = useState(0);
  const { control, handleSubmit, setValue, formState } = useForm({
    defaultValues: { name: deviceName },
    resolver: zodResolver(nameFormSchema),
  });

  const steps = ['name', ...PERMISSION_STEPS.filter((name) => system[name]), ...(canStartOnBoot ? ['boot'] : [])];
  const step = steps[stepIndex];
  const isNameStep = step === 'name';
  const isLastStep = stepIndex === steps.length - 1;
  const continueLabel = isLastStep ? t('common:done') : t('common:next');

  const advanceStep = () => (isLastStep ? onClose() : setStepIndex(stepIndex + 1));
  const suggestName = (name) => setValue('name', name, { shouldDirty: true, shouldValidate: true });
  const submitName = handleSubmit(async ({ name }) => {
    const { isOk } = await runCommand('renameSelf', name);
    if (isOk) advanceStep();
  });

  const footer = PERMISSION_STEPS.includes(step) ? (
    <PermissionButtons permissionName={step} continueLabel={continueLabel} onContinue={advanceStep} />
  ) : (
    <Button label={continueLabel} onPress={isNameStep ? submitName : advanceStep} />
  );

  return (
    <Sheet
      title={t('keepReady.title')}
      description={isNameStep && t('keepReady.name.message')}
      isDirty={formState.isDirty && isNameStep}
      footer={footer}
      onClose={onClose}
    >
      {isNameStep ? (
        <NameStep control={control} onSuggest={suggestName} onSubmit={submitName} />
      ) : (
        <EmptyState
          icon={STEP_ICONS[step]}
          title={t(`keepReady.${step}.title`)}
          message={t(`keepReady.${step}.message`)}
        />
      )}
      {system[step] === 'granted' && (
        <View style={styles.centered}>
          <Badge icon="checkmark-circle" tone="good" label={t('keepReady.allowed')} />
        </View>
      )}
      {step === 'boot' && <BootSwitch />}
      <StepDots stepIndex={stepIndex} stepCount={steps.length} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  suggestions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  centered: { alignItems: 'center' },
});
