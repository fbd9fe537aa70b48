import { SLEEP_TIMER_RANGE_MINUTES } from '@roomchoir/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCountdownSeconds } from '../../hooks/useCountdownSeconds';
import { useDeviceStore } from '../../hooks/useDeviceStore';
import { useRunCommand } from '../../hooks/useRunCommand';
import { SPACING } from '../../theme';
import { Button, Sheet } from '../ui';
import { FigureCard } from './FigureCard';
import { NumberDialog } from './NumberDialog';

const PRESET_MINUTES = [15, 30, 45, 60, 90];

function formatCountdown(totalSeconds) {
  const padNumber = (value) => String(value).padStart(2, '0');
  const hours = Math.floor(totalSeconds / 3600);
  const minutes = Math.floor(totalSeconds / 60) % 60;
  const seconds = padNumber(totalSeconds % 60);
  return hours > 0 ? `${hours}:${padNumber(minutes)}:${seconds}` : `${minutes}:${seconds}`;
}

function selectSleepEndsAt({ source, speaker }, roomId) {
  const owner = speaker ?? (roomId === null ? source : source?.rooms[roomId]);
  return owner?.sleepEndsAt ?? null;
}

function Countdown({ endsAt }) {
  const { t } = useTranslation('extras');
  const seconds = useCountdownSeconds(endsAt);
  return (
    <FigureCard icon="moon" figure={formatCountdown(seconds)} caption={t('sleep.remaining')} testID="sleep-countdown" />
  );
}

/** `roomId` is null for all rooms. */
export function SleepTimerSheet({ roomId, onClose }) {
  const { t } = useTranslation('extras');
  const runCommand = useRunCommand();
  const selfName = useDeviceStore('identity', (identity) => identity.name);
  const roomName = useDeviceStore('session', (session) => session.source?.rooms[roomId]?.name);
  const endsAt = useDeviceStore('session', (session) => selectSleepEndsAt(session, roomId));
  const [isEnteringMinutes, setIsEnteringMinutes] = useState(false);

  const setTimer = (minutes) => runCommand('setSleepTimer', { roomId, minutes });
  const description = roomId === null ? t('sleep.allRooms') : t('sleep.oneRoom', { name: roomName ?? selfName });
  const footer = endsAt !== null && (
    <Button variant="danger" label={t('sleep.cancel')} onPress={() => setTimer(null)} />
  );

  return (
    <>
      <Sheet title={t('sleep.title')} description={description} footer={footer} onClose={onClose}>
        {endsAt !== null && <Countdown endsAt={endsAt} />}
        <View style={styles.presets}>
          {PRESET_MINUTES.map((minutes) => (
            <Button
              key={minutes}
              variant="secondary"
              label={t('sleep.minutes', { value: minutes })}
              onPress={() => setTimer(minutes)}
              style={styles.preset}
            />
          ))}
          <Button
            variant="secondary"
            label={t('sleep.custom')}
            onPress={() => setIsEnteringMinutes(true)}
            style={styles.preset}
          />
        </View>
      </Sheet>
      {isEnteringMinutes && (
        <NumberDialog
          title={t('sleep.customTitle')}
          label={t('sleep.customLabel')}
          range={SLEEP_TIMER_RANGE_MINUTES}
          confirmLabel={t('sleep.start')}
          onSubmit={setTimer}
          onClose={() => setIsEnteringMinutes(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  presets: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  preset: { flexGrow: 1, flexBasis: '30%', paddingHorizontal: SPACING.xs },
});
