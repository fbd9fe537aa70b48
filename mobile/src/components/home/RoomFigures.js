import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useDeviceStore } from '../../hooks/useDeviceStore';
import { formatMs, formatSyncError, roundSyncErrorUs } from '../../lib/format';
import { RADIUS, SPACING } from '../../theme';
import { HEALTH_TONES, HealthDot } from '../art/HealthDot';
import { Text, Touchable } from '../ui';

// Stats arrive four times a second on the thread that renders audio. Each figure subscribes to its own value alone.

function SyncError({ roomId, tone }) {
  const { t } = useTranslation('home');
  const errorUs = useDeviceStore('stats', ({ byId }) => roundSyncErrorUs(byId[roomId]?.syncErrorUs));
  return (
    <Text testID="sync-error" variant="captionStrong" tone={tone} isTabular>
      {formatSyncError(t, errorUs)}
    </Text>
  );
}

function Figure({ roomId, name, field }) {
  const { t } = useTranslation('home');
  const valueMs = useDeviceStore('stats', ({ byId }) => byId[roomId]?.[field]);
  return (
    <Text testID={name} variant="caption" tone="secondary" isTabular style={styles.figure}>
      {t(`room.figure.${name}`, { value: formatMs(t, valueMs) })}
    </Text>
  );
}

export function RoomFigures({ roomId, style }) {
  return (
    <View style={[styles.figures, style]}>
      <Figure roomId={roomId} name="latency" field="latencyMs" />
      <Figure roomId={roomId} name="buffer" field="bufferMs" />
    </View>
  );
}

/** The health dot and the sync error, which open the room's sync details. */
export function HealthButton({ roomId, name, onPress }) {
  const { t } = useTranslation('home');
  const { colors } = useTheme();
  const health = useDeviceStore('stats', ({ byId }) => byId[roomId]?.health ?? 'unknown');
  const tone = HEALTH_TONES[health];

  return (
    <Touchable
      aria-label={t('room.syncDetails', { name, health: t(`common:health.${health}`) })}
      onPress={onPress}
      style={styles.healthButton}
    >
      <View style={[styles.healthPill, { backgroundColor: colors.tints[tone] }]}>
        <HealthDot health={health} />
        <SyncError roomId={roomId} tone={tone} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md },
  figure: { maxWidth: '100%' },
  healthButton: { justifyContent: 'center', borderRadius: RADIUS.pill },
  healthPill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingLeft: SPACING.sm,
    paddingRight: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.pill,
  },
});
