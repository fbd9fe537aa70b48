import { LinearGradient } from 'expo-linear-gradient';
import { Animated, StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { interpolateRange, useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useDeviceStore } from '../../hooks/useDeviceStore';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { RADIUS } from '../../theme';

/** Sizes are fractions of the meter's. `lagIndex` picks one of the three animated levels. */
const BAR_WIDTH = 0.08;
const BARS = [
  { height: 0.26, lagIndex: 2 },
  { height: 0.48, lagIndex: 1 },
  { height: 0.68, lagIndex: 0 },
  { height: 0.48, lagIndex: 1 },
  { height: 0.26, lagIndex: 2 },
];

/** The stream's level from 0 to 1, followed at three speeds. With reduced motion it is only on or off. */
function useAnimatedLevels() {
  const isMotionReduced = useReducedMotion();
  // The square root keeps quiet music visible.
  const level = useDeviceStore('stats', (stats) => (isMotionReduced ? Math.sign(stats.level) : Math.sqrt(stats.level)));
  return [
    useAnimatedNumber(level, { durationMs: 120 }),
    useAnimatedNumber(level, { durationMs: 300 }),
    useAnimatedNumber(level, { durationMs: 600 }),
  ];
}

function Halo({ level, restScale, peakScale, opacity }) {
  const { colors } = useTheme();
  const transform = [{ scale: interpolateRange(level, restScale, peakScale) }];
  return <Animated.View style={[styles.halo, { backgroundColor: colors.brand, opacity, transform }]} />;
}

/** Shows that sound is flowing. The text beside it says the same for screen readers. */
export function LevelMeter({ size, hasHalo }) {
  const { colors } = useTheme();
  const levels = useAnimatedLevels();
  const tileShape = { gap: size * 0.06, borderRadius: hasHalo ? size / 2 : size * 0.3 };

  return (
    <View aria-hidden testID="level-meter" style={{ width: size, height: size }}>
      {hasHalo && <Halo level={levels[2]} restScale={1.28} peakScale={1.66} opacity={0.08} />}
      {hasHalo && <Halo level={levels[1]} restScale={1.14} peakScale={1.33} opacity={0.14} />}
      <LinearGradient colors={colors.buttonGradient} start={[0, 1]} end={[1, 0]} style={[styles.tile, tileShape]}>
        {BARS.map(({ height, lagIndex }, barIndex) => (
          <Animated.View
            key={barIndex}
            style={{
              width: size * BAR_WIDTH,
              height: size * height,
              borderRadius: size * BAR_WIDTH,
              backgroundColor: colors.onButton,
              transform: [{ scaleY: interpolateRange(levels[lagIndex], 0.35, 1) }],
              opacity: interpolateRange(levels[lagIndex], 0.6, 1),
            }}
          />
        ))}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center' },
  halo: { position: 'absolute', inset: 0, borderRadius: RADIUS.pill },
});
