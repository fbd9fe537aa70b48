import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { IconTile, Text } from '../ui';

export function StepList({ steps }) {
  return (
    <View role="list" style={styles.list}>
      {steps.map(({ icon, text }) => (
        <View key={icon} role="listitem" style={styles.step}>
          <IconTile icon={icon} tone="neutral" diameter={38} />
          <Text style={styles.text}>{text}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, paddingHorizontal: SPACING.xs },
  step: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
