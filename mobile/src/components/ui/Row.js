import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { RADIUS, SPACING } from '../../theme';
import { Icon, IconTile } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CHEVRON = <Icon name="chevron-forward" size={18} tone="secondary" />;

/** `indicator` is drawn inside the pressable area; `trailing` is for controls of their own, beside it. */
export function Row({
  icon,
  tone = 'brand',
  label,
  description,
  value,
  onPress,
  indicator = onPress && CHEVRON,
  trailing,
  isDestructive,
  isDisabled,
  ...containerProps
}) {
  const { isTextOnly } = useLayout();
  const mainStyle = [styles.main, trailing && styles.mainBeforeTrailing];
  const content = (
    <>
      {icon && !isTextOnly && <IconTile icon={icon} tone={isDestructive ? 'bad' : tone} />}
      <View style={styles.texts}>
        <View style={styles.labelLine}>
          <Text variant="label" tone={isDestructive ? 'bad' : 'primary'} style={styles.wrapping}>
            {label}
          </Text>
          {Boolean(value) && (
            <Text tone="secondary" style={styles.wrapping}>
              {value}
            </Text>
          )}
        </View>
        {Boolean(description) && (
          <Text variant="caption" tone="secondary">
            {description}
          </Text>
        )}
      </View>
      {indicator}
    </>
  );

  return (
    <View style={!isTextOnly && styles.row}>
      {onPress ? (
        <Touchable onPress={onPress} isDisabled={isDisabled} style={mainStyle} {...containerProps}>
          {content}
        </Touchable>
      ) : (
        <View style={mainStyle} {...containerProps}>
          {content}
        </View>
      )}
      {trailing && <View style={[styles.trailing, isTextOnly && styles.trailingBelow]}>{trailing}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
  mainBeforeTrailing: { paddingRight: SPACING.sm },
  texts: { flex: 1, gap: 2 },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  wrapping: { maxWidth: '100%' },
  trailing: { flexDirection: 'row', alignItems: 'center', maxWidth: '50%', paddingRight: SPACING.sm },
  trailingBelow: { maxWidth: '100%', justifyContent: 'flex-end', paddingBottom: SPACING.sm },
});
