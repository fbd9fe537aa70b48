import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HouseScene } from '../components/art/HouseScene';
import { Wordmark } from '../components/art/Wordmark';
import { Button, Page, StepDots, Text } from '../components/ui';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { useRunCommand } from '../hooks/useRunCommand';
import { clamp } from '../lib/clamp';
import { SPACING } from '../theme';

const PAGES = [
  { key: 'rooms', scene: { speakerCount: 3, emblem: 'note' } },
  { key: 'source', scene: { speakerCount: 1, emblem: 'wifi' } },
  { key: 'privacy', scene: { speakerCount: 3, emblem: 'lock' } },
];
const TEXT_MAX_WIDTH = 380;

function IntroPage({ page, width, isCurrent }) {
  const { t } = useTranslation('app');
  const sceneWidth = Math.min(width - 2 * SPACING.xl, useWindowDimensions().height * 0.42, TEXT_MAX_WIDTH);

  return (
    <ScrollView
      aria-hidden={!isCurrent}
      tabIndex={isCurrent ? 0 : -1}
      style={{ width }}
      contentContainerStyle={styles.page}
    >
      <HouseScene width={sceneWidth} {...page.scene} />
      <View style={styles.texts}>
        <Text role="heading" aria-level={1} variant="display" isCentered>
          {t(`intro.${page.key}.title`)}
        </Text>
        <Text tone="secondary" isCentered>
          {t(`intro.${page.key}.message`)}
        </Text>
      </View>
    </ScrollView>
  );
}

export function IntroScreen() {
  const { t } = useTranslation('app');
  const runCommand = useRunCommand();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const pageWidth = useWindowDimensions().width - insets.left - insets.right;
  const pagerRef = useRef(null);
  const [pageIndex, setPageIndex] = useState(0);
  const isLastPage = pageIndex === PAGES.length - 1;

  const finishIntro = () => runCommand('updatePreferences', { hasSeenIntro: true });
  const showNextPage = () => pagerRef.current.scrollTo({ x: (pageIndex + 1) * pageWidth, animated: !isMotionReduced });
  const handleScroll = ({ nativeEvent }) =>
    setPageIndex(clamp(Math.round(nativeEvent.contentOffset.x / pageWidth), 0, PAGES.length - 1));

  return (
    <Page>
      <View style={styles.header}>
        <Wordmark />
        <Button label={t('common:skip')} variant="ghost" isCompact onPress={finishIntro} />
      </View>
      <ScrollView
        ref={pagerRef}
        testID="intro-pager"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={handleScroll}
      >
        {PAGES.map((page, index) => (
          <IntroPage key={page.key} page={page} width={pageWidth} isCurrent={index === pageIndex} />
        ))}
      </ScrollView>
      <View style={[styles.footer, { marginBottom: insets.bottom }]}>
        <StepDots stepIndex={pageIndex} stepCount={PAGES.length} />
        <Button
          label={isLastPage ? t('intro.start') : t('common:next')}
          onPress={isLastPage ? finishIntro : showNextPage}
        />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: 20,
    paddingRight: SPACING.sm,
    paddingTop: SPACING.md,
  },
  page: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.xl, paddingHorizontal: SPACING.xl },
  texts: { width: '100%', maxWidth: TEXT_MAX_WIDTH, gap: SPACING.md },
  footer: { alignSelf: 'center', width: '100%', maxWidth: 420, gap: 20, padding: SPACING.xl, paddingTop: SPACING.md },
});
