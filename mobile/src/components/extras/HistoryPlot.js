import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { G, Line, Path } from 'react-native-svg';

import { useTheme } from '../../contexts/ThemeContext';
import { SPACING } from '../../theme';
import { Text } from '../ui';
import { buildPlotPaths, roundUpScale } from './plotGeometry';

const PLOT_HEIGHT = 48;
const STROKE_WIDTH = 2;

/** One figure over the last two minutes. The axis reaches at least `minScale`, so that a healthy value looks small. */
export function HistoryPlot({ label, tone, points, currentValue, minScale, formatValue }) {
  const { t } = useTranslation('extras');
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const values = points.map((point) => point.value).filter((value) => value !== null);
  const peakValue = values.length > 0 ? Math.max(...values, currentValue ?? 0) : null;
  const maxValue = roundUpScale(Math.max(minScale, ...values));
  const { linePath, areaPath } = buildPlotPaths(points, { width, height: PLOT_HEIGHT, maxValue });
  const peakText = t('sync.peak', { value: formatValue(peakValue) });

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}: ${formatValue(currentValue)}, ${peakText}`}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.plot}
    >
      <View style={styles.header}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        <Text variant="caption" tone="secondary" isTabular>
          {peakText}
        </Text>
        <Text variant="label" tone={tone} isTabular>
          {formatValue(currentValue)}
        </Text>
      </View>
      <Svg width="100%" height={PLOT_HEIGHT + 2 * STROKE_WIDTH}>
        <G transform={`translate(0 ${STROKE_WIDTH})`}>
          <Line x1={0} x2={width} y1={0} y2={0} stroke={colors.track} strokeDasharray="2 4" />
          <Line x1={0} x2={width} y1={PLOT_HEIGHT} y2={PLOT_HEIGHT} stroke={colors.track} />
          <Path d={areaPath} fill={colors.tints[tone]} />
          <Path d={linePath} fill="none" stroke={colors.inks[tone]} strokeWidth={STROKE_WIDTH} strokeLinejoin="round" />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { gap: SPACING.xs },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: SPACING.sm },
  label: { flexGrow: 1 },
});
