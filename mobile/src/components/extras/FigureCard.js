import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme';
import { Card, IconTile, Text } from '../ui';

export function FigureCard({ icon, tone, figure, caption, testID }) {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} diameter={48} />
      <Text variant="display" isTabular testID={testID}>
        {figure}
      </Text>
      <Text variant="caption" tone="secondary" isCentered>
        {caption}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: SPACING.sm },
});
