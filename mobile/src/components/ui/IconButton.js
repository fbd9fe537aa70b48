import { StyleSheet } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { RADIUS } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, label, tone = 'neutral', isFilled, style, ...touchableProps }) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, isFilled && { backgroundColor: colors.tints[tone] }, style]}
      {...touchableProps}
    >
      <Icon name={icon} size={22} tone={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
