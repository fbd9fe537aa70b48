import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDevice } from '../../contexts/DeviceContext';
import { useDeviceStore } from '../../hooks/useDeviceStore';
import { useRunCommand } from '../../hooks/useRunCommand';
import { Button, Sheet, useToast } from '../ui';
import { CalibrationFailure } from './CalibrationFailure';
import { StepList } from './StepList';
import { TuningProgress, TuningRoomList } from './TuningProgress';
import { TuningResult } from './TuningResult';

const FAILURES_WITH_ROOM_LIST = ['nothingHeard', 'onlyOneHeard'];

function TuningStatus({ tuning }) {
  const { t } = useTranslation('extras');

  switch (tuning.state) {
    case 'running':
      return <TuningProgress tuning={tuning} />;
    case 'done':
      return <TuningResult rooms={tuning.rooms} />;
    case 'failed':
      return (
        <>
          <CalibrationFailure failure={tuning.failure} />
          {FAILURES_WITH_ROOM_LIST.includes(tuning.failure) && (
            <TuningRoomList rooms={tuning.rooms} currentIndex={tuning.rooms.length} />
          )}
        </>
      );
    default:
      return (
        <StepList
          steps={[
            { icon: 'locate-outline', text: t('tune.positionStep') },
            { icon: 'musical-note-outline', text: t('tune.chirpStep') },
            { icon: 'lock-closed-outline', text: t('privacyStep') },
          ]}
        />
      );
  }
}

function TuningButtons({ tuning, onClose }) {
  const { t } = useTranslation('extras');
  const runCommand = useRunCommand();
  const showToast = useToast();
  const startTuning = () => runCommand('tuneRooms');

  async function undoTuning() {
    const { isOk } = await runCommand('undoTuning');
    if (isOk) showToast(t('tune.undone'));
  }

  switch (tuning.state) {
    case 'running':
      return <Button variant="secondary" label={t('common:cancel')} onPress={() => runCommand('resetTuning')} />;
    case 'done':
      return (
        <>
          <Button label={t('common:done')} onPress={onClose} />
          <View style={styles.buttonRow}>
            {tuning.canUndo && (
              <Button variant="ghost" isCompact icon="arrow-undo" label={t('common:undo')} onPress={undoTuning} />
            )}
            <Button variant="ghost" isCompact icon="refresh" label={t('tune.repeat')} onPress={startTuning} />
          </View>
        </>
      );
    case 'failed':
      return <Button label={t('common:retry')} onPress={startTuning} />;
    default:
      return <Button icon="mic" label={t('tune.start')} onPress={startTuning} />;
  }
}

export function TuneRoomsSheet({ onClose }) {
  const { t } = useTranslation('extras');
  const { stores, commands } = useDevice();
  const tuning = useDeviceStore('tuning');

  // Closing cancels a run. A finished one is kept, so that Undo is still there after the user has listened.
  useEffect(
    () => () => {
      if (stores.tuning.getState().state !== 'done') commands.resetTuning().catch(console.error);
    },
    [stores, commands],
  );

  return (
    <Sheet
      title={t('tune.title')}
      description={tuning.state === 'idle' ? t('tune.description') : null}
      footer={<TuningButtons tuning={tuning} onClose={onClose} />}
      onClose={onClose}
    >
      <TuningStatus tuning={tuning} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  buttonRow: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly' },
});
