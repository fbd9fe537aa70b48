import { Animated, StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { clamp } from '../../lib/clamp';
import { RADIUS } from '../../theme';

export function ProgressBar({ label, progress, tone = 'brand' }) {
  const { colors } = useTheme();
  const fraction = clamp(progress, 0, 1);
  const scaleX = useAnimatedNumber(fraction);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(fraction * 100)}
      style={[styles.track, { backgroundColor: colors.track }]}
    >
      <Animated.View style={[styles.fill, { backgroundColor: colors.inks[tone], transform: [{ scaleX }] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { alignSelf: 'stretch', height: 6, borderRadius: RADIUS.pill, overflow: 'hidden' },
  fill: { flex: 1, transformOrigin: 'left' },
});
