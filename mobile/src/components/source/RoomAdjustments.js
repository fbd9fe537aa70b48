import { CHANNELS, MANUAL_OFFSET_RANGE_MS, VOLUME_RANGE } from '@roomchoir/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useDeviceStore } from '../../hooks/useDeviceStore';
import { useRunCommand } from '../../hooks/useRunCommand';
import { formatRouteName } from '../../lib/format';
import { getRouteIcon } from '../../lib/icons';
import { SPACING } from '../../theme';
import { Note } from '../home/Note';
import { Button, SegmentedControl, Stepper, Text } from '../ui';

export function RoomAdjustments({ roomId, isOwnRoom, onOpenSheet }) {
  const { t } = useTranslation('home');
  const { colors } = useTheme();
  const runCommand = useRunCommand();
  const room = useDeviceStore('session', ({ source }) => source?.rooms[roomId]);
  if (!room) return null;

  const actionProps = { variant: 'secondary', isCompact: true, style: styles.action };
  return (
    <View style={[styles.panel, { borderColor: colors.hairline }]}>
      <View style={styles.field}>
        <Text variant="captionStrong" tone="secondary">
          {t('common:channel.label')}
        </Text>
        <SegmentedControl
          label={t('common:channel.label')}
          options={CHANNELS.map((channel) => ({ value: channel, label: t(`common:channel.${channel}`) }))}
          value={room.channel}
          onChange={(channel) => runCommand('updateRoom', roomId, { channel })}
        />
      </View>
      <View style={styles.field}>
        <Text variant="captionStrong" tone="secondary">
          {t('common:offset.label')}
        </Text>
        <Stepper
          label={t('common:offset.label')}
          value={room.manualOffsetMs}
          {...MANUAL_OFFSET_RANGE_MS}
          unit="ms"
          decrementLabel={t('common:offset.later')}
          incrementLabel={t('common:offset.earlier')}
          onChange={(manualOffsetMs) => runCommand('updateRoom', roomId, { manualOffsetMs })}
        />
        <Text variant="caption" tone="secondary" isCentered>
          {t('common:offset.hint')}
        </Text>
      </View>
      <View style={styles.actions}>
        <Button {...actionProps} icon="musical-note" label={t('room.tone')} onPress={() => onOpenSheet('tone')} />
        <Button
          {...actionProps}
          icon="notifications"
          label={t('room.identify')}
          onPress={() => runCommand('identifyRoom', roomId)}
        />
        <Button {...actionProps} icon="moon" label={t('sleepTimer.title')} onPress={() => onOpenSheet('sleepTimer')} />
        {!isOwnRoom && (
          <Button
            {...actionProps}
            variant="danger"
            icon="close"
            label={t('common:remove')}
            onPress={() => runCommand('removeSpeaker', roomId)}
          />
        )}
      </View>
      {room.route && (
        <Note
          icon={getRouteIcon(room.route.kind)}
          text={t('common:namedAction', { action: t('output.title'), name: formatRouteName(t, room.route) })}
        />
      )}
      {room.volumeLimit < VOLUME_RANGE.max && <Note text={t('room.volumeLimit', { limit: room.volumeLimit })} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACING.lg, padding: SPACING.lg, borderTopWidth: 1 },
  field: { gap: 6 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1, minWidth: '45%' },
});
