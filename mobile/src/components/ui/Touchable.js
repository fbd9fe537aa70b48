import { Pressable, StyleSheet } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { TOUCH_TARGET } from '../../theme';

/** The base of every control: a full-size target with a role and pressed and disabled states. */
export function Touchable({ role = 'button', isDisabled = false, onPress, style, ...pressableProps }) {
  const { colors } = useTheme();

  // react-native-web activates only buttons with the space bar; switches, radios and tabs need it too.
  function handleKeyDown(event) {
    if (event.key !== ' ' || role === 'button' || isDisabled) return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      onPress={() => onPress?.()}
      onKeyDown={handleKeyDown}
      style={({ pressed, hovered }) => [
        styles.target,
        hovered && { backgroundColor: colors.field },
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.62 },
  disabled: { opacity: 0.42 },
});
