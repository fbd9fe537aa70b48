import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';

import { useStyles } from '../../contexts/ThemeContext';
import { interpolateRange, useAnimatedNumber } from '../../hooks/useAnimatedNumber';
import { useSessionSummary } from '../../hooks/useSessionSummary';
import { useStopSession } from '../../hooks/useStopSession';
import { RADIUS, SPACING } from '../../theme';
import { LevelMeter } from '../art/LevelMeter';
import { IconButton, Text, Touchable } from '../ui';
import { CONTENT_MAX_WIDTH } from '../ui/Screen';

/** Keeps the bar within the clearance that Screen leaves for it. */
const MAX_FONT_SCALE = 1.4;

export function NowPlayingBar({ onPress }) {
  const { t } = useTranslation('app');
  const styles = useStyles(createStyles);
  const { title, detail } = useSessionSummary();
  const { stopLabel, stopSession } = useStopSession();
  const visibility = useAnimatedNumber(1, { initialValue: 0 });
  const transition = { opacity: visibility, transform: [{ translateY: interpolateRange(visibility, 24, 0) }] };

  return (
    <View style={styles.dock}>
      <Animated.View role="region" aria-label={t('nowPlaying')} testID="now-playing" style={[styles.bar, transition]}>
        <Touchable onPress={onPress} style={styles.summary}>
          <LevelMeter size={44} />
          <View style={styles.texts}>
            <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {title}
            </Text>
            <Text variant="caption" tone="neutral" numberOfLines={1} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {detail}
            </Text>
          </View>
        </Touchable>
        <IconButton icon="stop" tone="bad" isFilled label={stopLabel} onPress={stopSession} />
      </Animated.View>
    </View>
  );
}

const createStyles = (colors) =>
  StyleSheet.create({
    dock: {
      position: 'absolute',
      left: SPACING.sm,
      right: SPACING.sm,
      bottom: SPACING.sm,
      alignItems: 'center',
      pointerEvents: 'box-none',
    },
    bar: {
      width: '100%',
      maxWidth: CONTENT_MAX_WIDTH - SPACING.lg,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      padding: 10,
      borderRadius: RADIUS.card,
      borderWidth: 1,
      borderColor: colors.hairline,
      backgroundColor: colors.raised,
      boxShadow: `0 6px 24px ${colors.shadow}`,
    },
    summary: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md, borderRadius: RADIUS.tile },
    texts: { flex: 1 },
  });
