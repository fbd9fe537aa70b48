import { LATENCY_RANGE_MS } from '@roomchoir/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDevice } from '../../contexts/DeviceContext';
import { useDeviceStore } from '../../hooks/useDeviceStore';
import { useRunCommand } from '../../hooks/useRunCommand';
import { formatMs, formatRouteName } from '../../lib/format';
import { getRouteIcon } from '../../lib/icons';
import { Button, Card, EmptyState, Row, Sheet } from '../ui';
import { CalibrationFailure } from './CalibrationFailure';
import { FigureCard } from './FigureCard';
import { NumberDialog } from './NumberDialog';
import { StepList } from './StepList';

function MeasurementStatus({ measurement, canRecord }) {
  const { t } = useTranslation('extras');

  if (!canRecord) {
    return (
      <EmptyState icon="mic-off-outline" title={t('measure.noMicrophone')} message={t('measure.noMicrophoneHint')} />
    );
  }
  switch (measurement.state) {
    case 'running':
      return <EmptyState icon="mic" title={t('measure.running')} message={t('keepQuiet')} />;
    case 'done':
      return (
        <FigureCard
          icon="checkmark"
          tone="good"
          figure={formatMs(t, measurement.latencyMs)}
          caption={t('measure.saved')}
          testID="measured-delay"
        />
      );
    case 'failed':
      return <CalibrationFailure failure={measurement.failure} />;
    default:
      return (
        <StepList
          steps={[
            { icon: 'locate-outline', text: t('measure.positionStep') },
            { icon: 'musical-note-outline', text: t('measure.chirpStep') },
            { icon: 'lock-closed-outline', text: t('privacyStep') },
          ]}
        />
      );
  }
}

export function MeasureDelaySheet({ onClose }) {
  const { t } = useTranslation('extras');
  const { capabilities, commands } = useDevice();
  const runCommand = useRunCommand();
  const measurement = useDeviceStore('measurement');
  const route = useDeviceStore('output', (output) => output.route);
  const savedLatencyMs = useDeviceStore('saved', (saved) => saved.routeProfiles[route.key]?.measuredLatencyMs ?? null);
  const [isEnteringDelay, setIsEnteringDelay] = useState(false);

  useEffect(() => () => void commands.resetMeasurement().catch(console.error), [commands]);

  async function saveEnteredDelay(measuredLatencyMs) {
    const result = await runCommand('updateRouteProfile', route.key, { measuredLatencyMs });
    if (result.isOk) await runCommand('resetMeasurement');
    return result;
  }

  function listButtons() {
    const startMeasurement = () => runCommand('measureOutputDelay');
    const enterButton = { label: t('measure.enter'), onPress: () => setIsEnteringDelay(true) };
    if (!capabilities.canRecord) return [enterButton];
    return {
      idle: [{ label: t('measure.start'), icon: 'mic', onPress: startMeasurement }, enterButton],
      running: [
        { label: t('measure.busy'), isLoading: true },
        { label: t('common:cancel'), onPress: () => runCommand('resetMeasurement') },
      ],
      done: [
        { label: t('common:done'), onPress: onClose },
        { label: t('measure.repeat'), onPress: startMeasurement },
      ],
      failed: [{ label: t('common:retry'), onPress: startMeasurement }, enterButton],
    }[measurement.state];
  }

  const [primaryButton, secondaryButton] = listButtons();
  const footer = (
    <>
      <Button {...primaryButton} />
      {secondaryButton && <Button variant="ghost" {...secondaryButton} />}
    </>
  );

  return (
    <>
      <Sheet title={t('measure.title')} footer={footer} onClose={onClose}>
        <Card isList>
          <Row
            icon={getRouteIcon(route.kind)}
            label={formatRouteName(t, route)}
            value={savedLatencyMs === null ? t('measure.notMeasured') : formatMs(t, savedLatencyMs)}
          />
        </Card>
        <View aria-live="polite">
          <MeasurementStatus measurement={measurement} canRecord={capabilities.canRecord} />
        </View>
      </Sheet>
      {isEnteringDelay && (
        <NumberDialog
          title={t('measure.enterTitle')}
          label={t('measure.enterLabel')}
          hint={t('measure.enterHint')}
          range={LATENCY_RANGE_MS}
          initialValue={savedLatencyMs}
          confirmLabel={t('common:save')}
          onSubmit={saveEnteredDelay}
          onClose={() => setIsEnteringDelay(false)}
        />
      )}
    </>
  );
}
