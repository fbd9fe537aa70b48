import { StyleSheet, View } from 'react-native';

import { useLayout } from '../../hooks/useLayout';
import { SPACING } from '../../theme';

/** Puts `leading` beside `children` in a wide window, and above them otherwise. */
export function Columns({ leading, children }) {
  const { isWide } = useLayout();
  const columnStyle = [styles.stack, isWide && styles.column];
  return (
    <View style={isWide ? styles.row : styles.stack}>
      <View style={columnStyle}>{leading}</View>
      <View style={columnStyle}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.xl },
  column: { flex: 1 },
});
