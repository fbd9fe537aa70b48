import { Animated, StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { interpolateRange, useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useLayout } from '../../hooks/useLayout';
import { RADIUS, SPACING } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function Banner({ tone = 'warning', icon = 'alert-circle', title, message, action }) {
  const { colors } = useTheme();
  const { isTextOnly } = useLayout();
  const visibility = useAnimatedNumber(1, { initialValue: 0 });
  const transition = { opacity: visibility, transform: [{ translateY: interpolateRange(visibility, -16, 0) }] };

  return (
    <Animated.View
      role="alert"
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors.tints[tone] }, transition]}
    >
      {!isTextOnly && <Icon name={icon} tone={tone} />}
      <View style={styles.body}>
        {Boolean(title) && (
          <Text variant="label" tone={tone}>
            {title}
          </Text>
        )}
        {Boolean(message) && <Text variant="caption">{message}</Text>}
        {action && (
          <Touchable onPress={action.onPress} style={[styles.action, { borderColor: colors.inks[tone] }]}>
            <Text variant="captionStrong" tone={tone} isCentered>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.lg, borderRadius: RADIUS.card },
  body: { flex: 1, gap: 2 },
  action: {
    alignSelf: 'flex-start',
    justifyContent: 'center',
    maxWidth: '100%',
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADIUS.pill,
  },
});
