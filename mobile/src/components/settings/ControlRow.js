import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { Row } from '../ui';

/** A row with a full-width control under its label. */
export function ControlRow({ children, ...rowProps }) {
  return (
    <View>
      <Row {...rowProps} />
      <View style={styles.control}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  control: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
