import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useStyles } from '../../contexts/ThemeContext';
import { RADIUS, SPACING } from '../../theme';

export function StepDots({ stepIndex, stepCount }) {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View accessible role="img" aria-label={t('step', { number: stepIndex + 1, total: stepCount })} style={styles.dots}>
      {Array.from({ length: stepCount }, (_, dotIndex) => (
        <View key={dotIndex} style={[styles.dot, dotIndex === stepIndex && styles.currentDot]} />
      ))}
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    dots: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm },
    dot: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.track },
    currentDot: { width: 24, backgroundColor: colors.brand },
  });
