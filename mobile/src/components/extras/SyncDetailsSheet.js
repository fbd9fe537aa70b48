import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDeviceStore } from '../../hooks/useDeviceStore';
import { formatMs, formatSyncError } from '../../lib/format';
import { translateError } from '../../lib/translateError';
import { SPACING } from '../../theme';
import { HEALTH_TONES } from '../art/HealthDot';
import { Badge, Banner, Card, Sheet, Text } from '../ui';
import { HistoryPlot } from './HistoryPlot';
import { chooseSyncAdvice } from './syncAdvice';
import { useSyncHistory } from './useSyncHistory';

const formatPercent = (t, value) => (Number.isFinite(value) ? t('sync.percent', { value }) : '–');

const PLOTS = [
  { field: 'syncErrorUs', minScale: 2000, format: formatSyncError },
  { field: 'bufferMs', tone: 'brand', minScale: 500, format: formatMs },
  { field: 'lossPercent', tone: 'accent', minScale: 5, format: formatPercent },
];

export function SyncDetailsSheet({ roomId, onClose }) {
  const { t } = useTranslation('extras');
  const selfName = useDeviceStore('identity', (identity) => identity.name);
  const roomName = useDeviceStore('session', (session) => session.source?.rooms[roomId]?.name);
  const roomStats = useDeviceStore('stats', (stats) => stats.byId[roomId]);
  const bufferMode = useDeviceStore('settings', (settings) => settings.bufferMode);
  const { history, error } = useSyncHistory(roomId);
  const health = roomStats?.health ?? 'unknown';
  const advice = chooseSyncAdvice({ roomStats, history, bufferMode });

  return (
    <Sheet title={t('sync.title')} onClose={onClose}>
      <View style={[styles.line, styles.inset]}>
        <Text tone="secondary" style={styles.name}>
          {roomName ?? selfName}
        </Text>
        <Badge tone={HEALTH_TONES[health]} label={t(`common:health.${health}`)} />
      </View>
      {advice && <Banner icon="bulb-outline" message={t(`sync.advice.${advice}`)} />}
      {error && <Banner tone="bad" message={translateError(t, error)} />}
      <Card>
        {PLOTS.map(({ field, tone = HEALTH_TONES[health], minScale, format }) => (
          <HistoryPlot
            key={field}
            label={t(`sync.plot.${field}`)}
            points={history.map((entry) => ({ ageSeconds: entry.ageSeconds, value: entry[field] }))}
            currentValue={roomStats?.[field]}
            formatValue={(value) => format(t, value)}
            tone={tone}
            minScale={minScale}
          />
        ))}
        <View style={[styles.line, styles.timeAxis]}>
          <Text variant="caption" tone="secondary">
            {t('sync.twoMinutesAgo')}
          </Text>
          <Text variant="caption" tone="secondary">
            {t('sync.now')}
          </Text>
        </View>
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
  },
  inset: { paddingHorizontal: SPACING.xs },
  name: { maxWidth: '100%' },
  timeAxis: { marginTop: -SPACING.md },
});
