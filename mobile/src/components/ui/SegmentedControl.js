import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../contexts/ThemeContext';
import { RADIUS, SPACING } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export function SegmentedControl({ label, options, value, onChange, isDisabled }) {
  const styles = useStyles(createStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={isSelected}
            isDisabled={isDisabled}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <Text variant="captionStrong" tone={isSelected ? 'onButton' : 'neutral'} isCentered>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    group: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      padding: 2,
      borderRadius: RADIUS.tile + 2,
      backgroundColor: colors.field,
    },
    segment: {
      flexGrow: 1,
      maxWidth: '100%',
      justifyContent: 'center',
      paddingHorizontal: SPACING.sm,
      borderRadius: RADIUS.tile,
    },
    selected: { backgroundColor: colors.selected },
  });
