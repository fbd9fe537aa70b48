import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../contexts/ThemeContext';
import { RADIUS, SPACING } from '../../theme';

/** With `isList`, the children are rows that run edge to edge with a hairline between them. */
export function Card({ isList, style, children, ...viewProps }) {
  const styles = useStyles(createStyles);
  const renderRow = (row, index) => (
    <View key={row.key} style={index > 0 && styles.divider}>
      {row}
    </View>
  );

  return (
    <View style={[styles.card, !isList && styles.padded, style]} {...viewProps}>
      {isList ? Children.toArray(children).map(renderRow) : children}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    card: { backgroundColor: colors.card, borderColor: colors.hairline, borderWidth: 1, borderRadius: RADIUS.card },
    padded: { padding: SPACING.lg, gap: SPACING.lg },
    divider: { borderTopColor: colors.hairline, borderTopWidth: 1 },
  });
