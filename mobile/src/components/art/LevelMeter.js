import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { useStyles, useTheme } from '../../contexts/ThemeContext';
import { useDeviceStore } from '../../hooks/useDeviceStore';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { RADIUS } from '../../theme';
import { ScaledView } from './ScaledView';

/** The outer bars and halos follow the level more slowly, so that a change spreads from the centre. */
const BARS = [
  { height: '26%', durationMs: 600 },
  { height: '48%', durationMs: 300 },
  { height: '68%', durationMs: 120 },
  { height: '48%', durationMs: 300 },
  { height: '26%', durationMs: 600 },
];
const HALOS = [
  { restScale: 1.28, peakScale: 1.66, opacity: 0.08, durationMs: 600 },
  { restScale: 1.14, peakScale: 1.33, opacity: 0.14, durationMs: 300 },
];
/** A twentieth of the tallest bar is about one point; a finer change is not worth a render. */
const LEVEL_STEP_COUNT = 20;

/** The square root keeps quiet music visible. */
const quantizeLevel = (level) => Math.round(Math.sqrt(level) * LEVEL_STEP_COUNT) / LEVEL_STEP_COUNT;

/** Scales with the stream's level. With reduced motion the level is only on or off. */
function LevelShape({ restScale, peakScale, ...viewProps }) {
  const getShownLevel = useReducedMotion() ? Math.sign : quantizeLevel;
  const level = useDeviceStore('stats', (stats) => getShownLevel(stats.level));
  return <ScaledView scale={restScale + (peakScale - restScale) * level} {...viewProps} />;
}

/** Shows that sound is flowing. The text beside it says the same for screen readers. */
export function LevelMeter({ size, hasHalo }) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const tileShape = { gap: size * 0.06, borderRadius: hasHalo ? size / 2 : size * 0.3 };

  return (
    <View aria-hidden testID="level-meter" style={{ width: size, height: size }}>
      {hasHalo &&
        HALOS.map(({ opacity, ...halo }, haloIndex) => (
          <LevelShape key={haloIndex} transformName="scale" style={[styles.halo, { opacity }]} {...halo} />
        ))}
      <LinearGradient colors={colors.buttonGradient} start={[0, 1]} end={[1, 0]} style={[styles.tile, tileShape]}>
        {BARS.map(({ height, durationMs }, barIndex) => (
          <LevelShape
            key={barIndex}
            transformName="scaleY"
            restScale={0.3}
            peakScale={1}
            durationMs={durationMs}
            style={[styles.bar, { height }]}
          />
        ))}
      </LinearGradient>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    tile: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
    bar: { width: '8%', borderRadius: RADIUS.pill, backgroundColor: colors.onButton },
    halo: { position: 'absolute', inset: 0, borderRadius: RADIUS.pill, backgroundColor: colors.brand },
  });
