import { Animated, StyleSheet, View } from 'react-native';

import { useStyles } from '../../contexts/ThemeContext';
import { interpolateRange, useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { RADIUS } from '../../theme';
import { Row } from './Row';

function Toggle({ isOn }) {
  const styles = useStyles(createStyles);
  const position = useAnimatedNumber(isOn ? 1 : 0);
  return (
    <View style={[styles.track, isOn && styles.trackOn]}>
      <Animated.View style={[styles.thumb, { transform: [{ translateX: interpolateRange(position, 0, 18) }] }]} />
    </View>
  );
}

/** The whole row is the switch. */
export function SwitchRow({ label, value, onValueChange, ...rowProps }) {
  return (
    <Row
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={rowProps.description}
      label={label}
      onPress={() => onValueChange(!value)}
      indicator={<Toggle isOn={value} />}
      {...rowProps}
    />
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    track: { width: 46, height: 28, padding: 3, borderRadius: RADIUS.pill, backgroundColor: colors.outline },
    trackOn: { backgroundColor: colors.selected },
    thumb: { width: 22, height: 22, borderRadius: RADIUS.pill, backgroundColor: colors.onButton },
  });
