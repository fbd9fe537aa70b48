import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../contexts/ThemeContext';
import { getTextColor, RADIUS } from '../../theme';

/** Icons are decorative: the text or control beside one carries its meaning. */
export function Icon({ name, size = 20, tone = 'primary', color, style }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={color ?? getTextColor(colors, tone)} style={style} />;
}

/** A tinted square for rows, or with `diameter`, a circle for dialogs and empty states. */
export function IconTile({ icon, tone = 'brand', diameter }) {
  const { colors } = useTheme();
  const circle = diameter && { width: diameter, height: diameter, borderRadius: RADIUS.pill };
  return (
    <View style={[styles.tile, circle, { backgroundColor: colors.tints[tone] }]}>
      <Icon name={icon} tone={tone} size={diameter ? diameter / 2 : 20} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 38, height: 38, borderRadius: RADIUS.tile, alignItems: 'center', justifyContent: 'center' },
});
