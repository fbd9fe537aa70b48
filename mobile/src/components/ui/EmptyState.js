import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { Button } from './Button';
import { Icon, IconTile } from './Icon';
import { Text } from './Text';

export function EmptyState({ icon, tone = 'brand', title, message, tips = [], action }) {
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} diameter={80} />
      <View style={styles.texts}>
        <Text variant="heading" isCentered>
          {title}
        </Text>
        {Boolean(message) && (
          <Text tone="secondary" isCentered>
            {message}
          </Text>
        )}
      </View>
      {tips.length > 0 && (
        <View style={styles.texts}>
          {tips.map((tip) => (
            <View key={tip} style={styles.tip}>
              <Icon name="checkmark" size={18} tone={tone} />
              <Text variant="caption" tone="secondary" style={styles.tipText}>
                {tip}
              </Text>
            </View>
          ))}
        </View>
      )}
      {action && <Button variant="secondary" isCompact {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: SPACING.lg, paddingVertical: SPACING.sm },
  texts: { width: '100%', maxWidth: 360, gap: SPACING.sm },
  tip: { flexDirection: 'row', gap: SPACING.sm },
  tipText: { flex: 1 },
});
