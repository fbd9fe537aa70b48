import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useStyles, useTheme } from '../../contexts/ThemeContext';
import { useLayout } from '../../hooks/useLayout';
import { getTextColor, SPACING, TOUCH_TARGET } from '../../theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const LABEL_TONES = { primary: 'onButton', secondary: 'brand', danger: 'bad', ghost: 'brand' };
const HEIGHT = 52;

export function Button({
  label,
  icon,
  variant = 'primary',
  isCompact,
  isDisabled,
  isLoading,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const styles = useStyles(createStyles);
  const { isNarrow } = useLayout();
  const tone = LABEL_TONES[variant];

  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      isDisabled={Boolean(isDisabled || isLoading)}
      style={[styles.button, styles[variant], isCompact && styles.compact, style]}
      {...touchableProps}
    >
      {variant === 'primary' && (
        <LinearGradient colors={colors.buttonGradient} start={[0, 0]} end={[1, 0]} style={styles.gradient} />
      )}
      {isLoading && <ActivityIndicator aria-hidden color={getTextColor(colors, tone)} />}
      {icon && !isLoading && !isNarrow && (
        <Icon name={icon} size={isCompact ? 16 : 20} tone={tone} style={styles.icon} />
      )}
      <Text variant={isCompact ? 'captionStrong' : 'label'} tone={tone} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    button: {
      minHeight: HEIGHT,
      maxWidth: '100%',
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACING.sm,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.sm,
      borderRadius: HEIGHT / 2,
    },
    compact: { minHeight: TOUCH_TARGET, gap: 6, paddingHorizontal: 14, paddingVertical: SPACING.xs },
    primary: { backgroundColor: colors.selected, boxShadow: `0 6px 20px ${colors.glow}` },
    secondary: { backgroundColor: colors.tints.brand },
    danger: { backgroundColor: colors.tints.bad },
    gradient: { position: 'absolute', inset: 0, borderRadius: HEIGHT / 2 },
    icon: { position: 'relative' },
    label: { position: 'relative', flexShrink: 1 },
  });
