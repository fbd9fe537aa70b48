import { useId, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { useStyles, useTheme } from '../../contexts/ThemeContext';
import { FONTS, RADIUS, SPACING } from '../../theme';
import { MAX_FONT_SCALE, Text } from './Text';

/**
 * A `value` reaches a sheet's layer one render late, and a native TextInput moves its cursor when it renders with
 * stale text. The field therefore keeps the typed text itself, and adopts `value` whenever that changes.
 */
function useImmediateText(value) {
  const [text, setText] = useState(value);
  const [adoptedValue, setAdoptedValue] = useState(value);
  if (value !== adoptedValue) {
    setAdoptedValue(value);
    setText(value);
  }
  return [text, setText];
}

export function TextField({
  label,
  value,
  onChangeText,
  onFocus,
  onBlur,
  error,
  hint,
  trailing,
  style,
  ...inputProps
}) {
  const { colors, isDark } = useTheme();
  const styles = useStyles(createStyles);
  const [text, setText] = useImmediateText(value);
  const [isFocused, setIsFocused] = useState(false);
  const errorId = useId();

  return (
    <View style={styles.field}>
      <Text variant="captionStrong" tone="secondary">
        {label}
      </Text>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error ? errorId : undefined}
          value={text}
          onChangeText={(nextText) => {
            setText(nextText);
            onChangeText(nextText);
          }}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.brand}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[styles.input, inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {trailing}
      </View>
      {Boolean(error) && (
        <Text id={errorId} role="alert" aria-live="polite" variant="caption" tone="bad">
          {error}
        </Text>
      )}
      {Boolean(hint) && (
        <Text variant="caption" tone="secondary" isTabular>
          {hint}
        </Text>
      )}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    field: { gap: 6 },
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      borderRadius: RADIUS.tile,
      borderWidth: 1,
      borderColor: colors.outline,
      backgroundColor: colors.card,
    },
    focused: { borderColor: colors.brand, boxShadow: `0 0 0 2px ${colors.glow}` },
    invalid: { borderColor: colors.bad },
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 48,
      padding: SPACING.md,
      color: colors.text,
      fontFamily: FONTS.regular,
      fontSize: 16,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
    multiline: { minHeight: 132, maxHeight: 220, textAlignVertical: 'top' },
  });
