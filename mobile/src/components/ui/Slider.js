import NativeSlider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { useDraftValue } from '../../hooks/useDraftValue';
import { clamp } from '../../lib/clamp';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../theme';
import { Text } from './Text';

/** The WAI-ARIA slider pattern's keys, in steps. */
const KEY_STEP_COUNTS = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 10,
  PageDown: -10,
  End: Infinity,
  Home: -Infinity,
};
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
/** A screen reader crosses the range in at most this many swipes, as with Android's own sliders. */
const MAX_SWIPE_COUNT = 20;

/** react-native-web cancels a drag when an ancestor, such as a sheet, loses focus after the drag has begun. */
const focusBeforeDrag = (event) => event.currentTarget.focus({ preventScroll: true, focusVisible: false });

export function Slider({
  label,
  value,
  min = 0,
  max = 100,
  step = 1,
  onChange,
  formatValue = String,
  isDisabled,
  isDimmed,
  style,
}) {
  const { colors } = useTheme();
  const [shownValue, changeValue] = useDraftValue(value, onChange);
  const activeColor = isDimmed || isDisabled ? colors.inks.neutral : colors.brand;

  function moveTo(nextValue) {
    if (!isDisabled && nextValue !== shownValue) changeValue(nextValue);
  }

  const moveBySteps = (stepCount) => moveTo(clamp(shownValue + stepCount * step, min, max));

  function handleKeyDown(event) {
    if (!(event.key in KEY_STEP_COUNTS)) return;
    event.preventDefault();
    moveBySteps(KEY_STEP_COUNTS[event.key]);
  }

  function handleAccessibilityAction({ nativeEvent }) {
    const stepCount = Math.ceil((max - min) / step / MAX_SWIPE_COUNT);
    moveBySteps(nativeEvent.actionName === 'increment' ? stepCount : -stepCount);
  }

  return (
    <View style={[styles.row, style]}>
      <View
        accessible
        accessibilityRole="adjustable"
        accessibilityActions={ADJUST_ACTIONS}
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={shownValue}
        aria-valuetext={formatValue(shownValue)}
        aria-disabled={isDisabled}
        tabIndex={isDisabled ? -1 : 0}
        onAccessibilityAction={handleAccessibilityAction}
        onKeyDown={handleKeyDown}
        onPointerDown={focusBeforeDrag}
        style={[styles.control, (isDimmed || isDisabled) && styles.dimmed]}
      >
        <View aria-hidden>
          {/* The library reads a value of 0 as "unset" and shows the minimum, so its range must start at 0. */}
          <NativeSlider
            value={shownValue - min}
            minimumValue={0}
            maximumValue={max - min}
            step={step}
            disabled={Boolean(isDisabled)}
            onValueChange={(distanceFromMin) => moveTo(min + distanceFromMin)}
            minimumTrackTintColor={activeColor}
            maximumTrackTintColor={colors.track}
            thumbTintColor={activeColor}
            style={styles.slider}
          />
        </View>
      </View>
      <Text aria-hidden variant="captionStrong" tone="secondary" isTabular style={styles.value}>
        {formatValue(shownValue)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  control: { flex: 1, borderRadius: RADIUS.tile },
  dimmed: { opacity: 0.5 },
  slider: { height: TOUCH_TARGET, cursor: 'pointer' },
  value: { minWidth: TOUCH_TARGET, textAlign: 'center' },
});
