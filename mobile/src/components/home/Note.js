import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme';
import { Icon, Text } from '../ui';

/** One line of explanation inside a card. */
export function Note({ text, icon, tone = 'neutral', style }) {
  const defaultIcon = tone === 'neutral' ? 'information-circle-outline' : 'alert-circle';
  return (
    <View style={[styles.note, style]}>
      <Icon name={icon ?? defaultIcon} size={18} tone={tone} />
      <Text variant="caption" tone={tone} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', gap: SPACING.sm },
  text: { flex: 1 },
});
