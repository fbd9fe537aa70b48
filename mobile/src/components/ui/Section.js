import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { Text } from './Text';

export function Section({ title, description, action, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <View style={styles.texts}>
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
          {Boolean(description) && (
            <Text variant="caption" tone="secondary">
              {description}
            </Text>
          )}
        </View>
        {action}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.xs,
  },
  texts: { flex: 1, gap: 2 },
});
