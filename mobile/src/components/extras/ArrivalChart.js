import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import { formatMs } from '../../lib/format';
import { SPACING } from '../../theme';
import { Card, Text } from '../ui';

const STRIP_HEIGHT = 24;
const CENTER_Y = STRIP_HEIGHT / 2;
/** The farthest marker stands this far from the centre, which leaves room for its radius. */
const HALF_WIDTH_PERCENT = 45;
/** Keeps differences that nobody can hear from looking large. */
const MIN_SCALE_US = 10_000;

function describeArrival(t, offsetUs) {
  const offsetMs = Math.round(Math.abs(offsetUs) / 1000);
  if (offsetMs === 0) return t('tune.wasOnTime');
  const duration = formatMs(t, offsetMs);
  return offsetUs > 0 ? t('tune.wasLate', { duration }) : t('tune.wasEarly', { duration });
}

function BeforeMarker({ x }) {
  const { colors } = useTheme();
  return <Circle cx={x} cy={CENTER_Y} r={8} fill={colors.surface} stroke={colors.accent} strokeWidth={2} />;
}

function AfterMarker({ x }) {
  const { colors } = useTheme();
  return <Circle cx={x} cy={CENTER_Y} r={5.5} fill={colors.good} />;
}

function ArrivalStrip({ room, scaleUs }) {
  const { colors } = useTheme();
  const [beforeX, afterX] = [room.beforeUs, room.afterUs].map(
    (offsetUs) => `${50 + (HALF_WIDTH_PERCENT * offsetUs) / scaleUs}%`,
  );

  return (
    <Svg aria-hidden width="100%" height={STRIP_HEIGHT}>
      <Line x1="0%" x2="100%" y1={CENTER_Y} y2={CENTER_Y} stroke={colors.track} />
      <Line x1="50%" x2="50%" y1={0} y2={STRIP_HEIGHT} stroke={colors.good} />
      <Line x1={beforeX} x2={afterX} y1={CENTER_Y} y2={CENTER_Y} stroke={colors.accent} strokeWidth={3} />
      <BeforeMarker x={beforeX} />
      <AfterMarker x={afterX} />
    </Svg>
  );
}

function LegendItem({ label, children }) {
  return (
    <View style={styles.legendItem}>
      <Svg width={STRIP_HEIGHT} height={STRIP_HEIGHT}>
        {children}
      </Svg>
      <Text variant="captionStrong">{label}</Text>
    </View>
  );
}

/** When each room's sound reached the listener before tuning, and when it does now, on one shared time axis. */
export function ArrivalChart({ rooms }) {
  const { t } = useTranslation('extras');
  const offsetsUs = rooms.flatMap((room) => [room.beforeUs, room.afterUs]);
  const scaleUs = Math.max(MIN_SCALE_US, ...offsetsUs.map(Math.abs));

  return (
    <Card style={styles.card}>
      <View aria-hidden style={styles.legend}>
        <LegendItem label={t('tune.before')}>
          <BeforeMarker x="50%" />
        </LegendItem>
        <LegendItem label={t('tune.after')}>
          <AfterMarker x="50%" />
        </LegendItem>
      </View>
      {rooms.map((room) => (
        <View key={room.id} accessible>
          <View style={styles.labels}>
            <Text variant="label" style={styles.name}>
              {room.name}
            </Text>
            <Text variant="caption" tone="secondary" isTabular>
              {describeArrival(t, room.beforeUs)}
            </Text>
          </View>
          <ArrivalStrip room={room} scaleUs={scaleUs} />
        </View>
      ))}
      <View aria-hidden style={styles.labels}>
        <Text variant="caption" tone="secondary">
          {t('tune.early')}
        </Text>
        <Text variant="caption" tone="secondary">
          {t('tune.late')}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: SPACING.lg },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  name: { maxWidth: '100%' },
});
